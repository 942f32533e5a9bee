import { PDF, PdfDict, PdfStream, PdfString, type PdfObject } from '@libpdf/core';
import { Problem } from '../../domain/problem';
import type { FilledPdf } from '../../domain/report-form';
import { Source } from '../vector-plan/source';

/** libpdf reads the two older encodings of text, but not the UTF-8 of PDF 2.0. */
function textOf(value: PdfObject | undefined): string {
  const text = value instanceof PdfStream ? new PdfString(value.getDecodedData()) : value;
  if (text?.type === 'name') return text.value;
  if (!(text instanceof PdfString)) return '';
  const isUtf8 = [0xef, 0xbb, 0xbf].every((byte, index) => text.bytes[index] === byte);
  return isUtf8 ? new TextDecoder().decode(text.bytes.subarray(3)) : text.asString();
}

function valueOf(source: Source, field: PdfDict): boolean | string {
  const entry = (key: string): string => textOf(source.inherited(field, key));
  if (entry('FT') !== 'Btn') return entry('V');
  // Some viewers set only the value, and some only what is shown.
  return [entry('V'), entry('AS')].some((state) => state !== '' && state !== 'Off');
}

/** Viewers can leave a field out of the form's list or off its page. What a page shows comes last, and wins. */
function fieldsOf(source: Source): PdfDict[] {
  const form = source.dictionary(source.pdf.getCatalog(), 'AcroForm');
  return [
    ...source.list(source.get(form, 'Fields')),
    ...source.pdf.getPages().flatMap(({ dict }) => source.list(source.get(dict, 'Annots'))),
  ].filter((field) => field instanceof PdfDict);
}

/** Rejects with a problem if the file needs a password, and with any error if it is damaged. */
export async function readFields(bytes: Uint8Array): Promise<FilledPdf> {
  const pdf = await PDF.load(bytes);
  if (pdf.isEncrypted && !pdf.isAuthenticated) {
    throw new Problem(
      'bad-input',
      'This PDF needs a password.',
      'Ask for a copy that is saved without one.',
    );
  }
  const source = new Source(pdf);
  const fields: FilledPdf['fields'] = new Map();
  for (const field of fieldsOf(source)) {
    const name = textOf(source.inherited(field, 'T'));
    if (name) fields.set(name, valueOf(source, field));
  }
  const info = source.dictionary(pdf.context.info.trailer, 'Info');
  const [subject, keywords] = ['Subject', 'Keywords'].map((key) => textOf(source.get(info, key)));
  return { subject: subject!, keywords: keywords!, fields };
}
