import { PDF, PdfDict, PdfStream } from '@libpdf/core';
import type { FileKey } from '../../domain/file-key';
import type { Plan } from '../../domain/plan';
import type { FileStore } from '../../platform/files/types';
import type { Breathe } from '../breathe';
import { ContentCopier } from './content-copier';
import { Copy } from './copy';
import { IDENTITY, multiply, overlap, transformed, upright, type Bounds } from './geometry';
import { Sight } from './sight';
import { Source } from './source';
import { Unsafe } from './unsafe';

/** How far the page's shape may differ from the sheet on which the pins were placed. */
const SHAPE_TOLERANCE = 0.001;

export class PageCopier {
  /** The sheets of a set share one file, and usually follow each other. */
  private last: { key: FileKey; source: Source } | undefined;

  constructor(
    private readonly files: FileStore,
    private readonly breathe: Breathe,
  ) {}

  /** A PDF plan's page as a form the size of its sheet. It rejects unless the copy is safe. */
  async copy({ fileKey, pdfPage, sheet }: Plan): Promise<Copy> {
    const source = await this.open(fileKey!);
    const page = source.pdf.getPage(pdfPage! - 1)?.dict;
    if (!page) throw new Unsafe('a missing page');
    if (source.list(source.get(page, 'Annots')).some((note) => isDrawn(source, note))) {
      throw new Unsafe('annotations');
    }

    const box = visibleBox(source, page);
    const turn = upright(box, source.numbers(source.inherited(page, 'Rotate'))[0] ?? 0);
    const [, , width, height] = transformed(box, turn);
    const [scaleX, scaleY] = [sheet.width / width, sheet.height / height];
    if (!(Math.abs(scaleX / scaleY - 1) <= SHAPE_TOLERANCE)) throw new Unsafe('a different shape');

    const streams = source.list(source.get(page, 'Contents'));
    if (streams.length === 0 || !streams.every((stream) => stream instanceof PdfStream)) {
      throw new Unsafe('unreadable content');
    }
    const resources = source.inherited(page, 'Resources');
    const copier = new ContentCopier(source, this.breathe);
    const sight = new Sight(box);
    const { dictionary, stream } = await copier.content(
      streams,
      resources instanceof PdfDict ? resources : undefined,
      sight,
    );
    await sight.coats.requireAllSeen(this.breathe);

    const form = {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [...box],
      Matrix: [...multiply(turn, [scaleX, 0, 0, scaleY, 0, 0])],
      ...(page.has('Group') && { Group: copier.objects.value(page.get('Group')) }),
    };
    return new Copy({ ...form, ...dictionary }, stream);
  }

  private async open(key: FileKey): Promise<Source> {
    if (this.last?.key !== key) {
      this.last = undefined;
      const pdf = await PDF.load(await this.files.read(key));
      if (pdf.isEncrypted && !pdf.isAuthenticated) throw new Unsafe('encryption');
      // Two readers may mend a broken file differently, and so disagree on what a page holds.
      if (pdf.recoveredViaBruteForce) throw new Unsafe('a damaged file');
      this.last = { key, source: new Source(pdf) };
    }
    return this.last.source;
  }
}

/** Links and pop-ups paint nothing unless they bring an appearance of their own. */
function isDrawn(source: Source, note: unknown): boolean {
  if (!(note instanceof PdfDict)) return false;
  return note.has('AP') || !['Link', 'Popup'].includes(source.name(note, 'Subtype') ?? '');
}

function visibleBox(source: Source, page: PdfDict): Bounds {
  const read = (key: string): Bounds | undefined => {
    const corners = source.numbers(source.inherited(page, key));
    // Any two opposite corners may be given; transforming puts them in order.
    return corners.length === 4 ? transformed(corners as unknown as Bounds, IDENTITY) : undefined;
  };
  const media = read('MediaBox');
  if (!media) throw new Unsafe('no page size');
  return overlap(media, read('CropBox') ?? media);
}
