import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { readFile } from 'node:fs/promises';

/** By the name that a screen reader gives a field, such as "Item 3: Fixed": a tick, or text to type. */
export type Entries = Record<string, true | string>;

export interface Widget {
  label: string;
  page: number;
  /** Left, bottom, right and top, in points from the page's bottom left corner. */
  rect: number[];
}

let engine: Promise<WrappedPdfiumModule> | undefined;

async function startEngine() {
  const lib = await init({
    wasmBinary: await readFile(require.resolve('@embedpdf/pdfium/pdfium.wasm')),
  });
  lib.PDFiumExt_Init();
  return lib;
}

/** Clicks and types through the form filler that Chrome uses, and saves a copy. */
export async function fillWithPdfium(bytes: Uint8Array, entries: Entries) {
  const lib = await (engine ??= startEngine());
  const { pdfium } = lib;
  const held: number[] = [];
  const allocate = (size: number) => held[held.push(pdfium.wasmExports.malloc(size)) - 1];
  const [source, scratch] = [allocate(bytes.length), allocate(8192)];
  pdfium.HEAPU8.set(bytes, source);
  const document = lib.FPDF_LoadMemDocument(source, bytes.length, '');
  const form = lib.PDFiumExt_InitFormFillEnvironment(document, lib.PDFiumExt_OpenFormFillInfo());
  const widgets: Widget[] = [];

  function enter(page: number, [left, bottom, right, top]: number[], entry: true | string) {
    const click = [form, page, 0, (left + right) / 2, (bottom + top) / 2] as const;
    lib.FORM_OnMouseMove(...click);
    lib.FORM_OnLButtonDown(...click);
    lib.FORM_OnLButtonUp(...click);
    if (entry !== true) {
      pdfium.stringToUTF16(entry, scratch, 8192);
      lib.FORM_SelectAllText(form, page);
      lib.FORM_ReplaceSelection(form, page, scratch);
    }
    lib.FORM_ForceToKillFocus(form);
  }

  for (let index = 0; index < lib.FPDF_GetPageCount(document); index++) {
    const page = lib.FPDF_LoadPage(document, index);
    lib.FORM_OnAfterLoadPage(page, form);
    for (let at = 0; at < lib.FPDFPage_GetAnnotCount(page); at++) {
      const annotation = lib.FPDFPage_GetAnnot(page, at);
      if (lib.FPDFAnnot_GetFormFieldAlternateName(form, annotation, scratch, 8192) > 0) {
        const label = pdfium.UTF16ToString(scratch);
        lib.FPDFAnnot_GetRect(annotation, scratch);
        const rect = [0, 3, 2, 1].map((edge) => pdfium.getValue(scratch + 4 * edge, 'float'));
        widgets.push({ label, page: index + 1, rect });
        if (entries[label]) enter(page, rect, entries[label]);
      }
      lib.FPDFPage_CloseAnnot(annotation);
    }
    lib.FORM_OnBeforeClosePage(page, form);
    lib.FPDF_ClosePage(page);
  }

  const writer = lib.PDFiumExt_OpenFileWriter();
  lib.PDFiumExt_SaveAsCopy(document, writer);
  const size = lib.PDFiumExt_GetFileWriterSize(writer);
  const saved = allocate(size);
  lib.PDFiumExt_GetFileWriterData(writer, saved, size);
  const filled = pdfium.HEAPU8.slice(saved, saved + size);
  lib.PDFiumExt_CloseFileWriter(writer);
  lib.PDFiumExt_ExitFormFillEnvironment(form);
  lib.FPDF_CloseDocument(document);
  for (const address of held) pdfium.wasmExports.free(address);
  return { bytes: filled, widgets };
}
