import PDFDocument from 'pdfkit';
import { raw, type Ref } from './pdf-objects';
import type { Spool } from './spool';

type Options = PDFKit.PDFDocumentOptions & { spool: Spool };

/** Operators, or a function that gives them once every page is known. */
type Piece = string | (() => string);

export type Image = PDFKit.Mixins.ImageSrc;

/** What pdfkit's types leave out. */
interface Internals {
  _offset: number;
  _root: Ref;
  _refEnd(ref: { id: number; offset: number }): void;
  openImage(bytes: Uint8Array): Jpeg;
}

interface Jpeg {
  data: Uint8Array | null;
  width: number;
  height: number;
  bits: number;
  colorSpace: string | undefined;
  obj: object | null;
}

const internalsOf = (doc: PDFKit.PDFDocument): Internals => doc as unknown as Internals;

const encoder = new TextEncoder();

/**
 * pdfkit makes a buffer for each operator and each line of the file, which is most of its work.
 * This takes both as text, and lets the end of each page wait for the page numbers.
 */
export class ReportDocument extends PDFDocument {
  private pieces: Piece[] = [];
  private readonly endings: { ref: Ref; pieces: Piece[] }[] = [];
  /** Shared by all pages, since the fonts are written last. */
  private readonly fonts: Record<string, Ref> = {};
  private readonly fontsRef = this.ref(this.fonts);

  // eslint-disable-next-line @typescript-eslint/no-useless-constructor -- It asks for the spool.
  constructor(options: Options) {
    super(options);
  }

  /** pdfkit calls this from its constructor, when only its own fields are set. */
  _write(data: Uint8Array | string | number): void {
    const { spool } = this.options as Options;
    const line = data instanceof Uint8Array ? data : `${data}\n`;
    if (typeof line === 'string') spool.addText(line);
    else spool.addBytes(line);
    internalsOf(this)._offset += line.length;
  }

  /** pdfkit would take the structure tree for its own, and write it again. */
  endMarkings(): void {}

  override addContent(piece: Piece): this {
    this.pieces.push(piece);
    return this;
  }

  /** The operators that `paint` makes, which are not added to the page. */
  record(paint: () => void): string {
    const { pieces } = this;
    const recorded: Piece[] = (this.pieces = []);
    paint();
    this.pieces = pieces;
    return recorded.join('\n');
  }

  /** For an object that `writeRaw` will write. */
  newId(): number {
    return this.ref({}).id;
  }

  /** For the objects that come by the thousand, on which pdfkit would spend time and memory. */
  writeRaw(id: number, ...lines: (string | Uint8Array)[]): void {
    const internals = internalsOf(this);
    const offset = internals._offset;
    for (const line of [`${id} 0 obj`, ...lines, 'endobj']) this._write(line);
    internals._refEnd({ id, offset });
  }

  /** Gives what `image` takes. pdfkit's own embedding would copy the bytes once more. */
  writeJpeg(bytes: Uint8Array): Image {
    const jpeg = internalsOf(this).openImage(bytes);
    const { width, height, bits, colorSpace } = jpeg;
    if (!colorSpace) throw new Error('Not a JPEG.');
    const id = this.newId();
    const decode = colorSpace === 'DeviceCMYK' ? '/Decode[1 0 1 0 1 0 1 0]' : '';
    this.writeRaw(
      id,
      `<</Type/XObject/Subtype/Image/Width ${width}/Height ${height}/BitsPerComponent ${bits}` +
        `/ColorSpace/${colorSpace}${decode}/Filter/DCTDecode/Length ${bytes.length}>>stream`,
      bytes,
      '\nendstream',
    );
    return Object.assign(jpeg, { data: null, obj: raw(`${id} 0 R`) }) as unknown as Image;
  }

  /** Deflating is half of a phone's work, and beside a photo it saves only a few bytes in a hundred. */
  startPage(isCompressed: boolean): void {
    this.compress = isCompressed;
    this.addPage();
    this.compress = true;
  }

  endPage(): void {
    const [start, ...ending] = joinedRuns(this.pieces.splice(0));
    const { content, dictionary, resources } = this.page as PDFKit.PDFPage & { resources: Ref };
    // A footer alone is too short to be worth deflating.
    this.compress = ending.length > 2;
    const ref = this.ref({});
    this.compress = true;
    this.endings.push({ ref, pieces: ending });

    content.write(encoder.encode(`${start}\n`));
    const page = Object.assign(dictionary.data, {
      Contents: raw(`[${content} ${ref}]`),
      Tabs: 'S',
    });
    Object.assign(resources.data, { Font: this.fontsRef });
    this.flushPages();
    // pdfkit holds every page's dictionary to the end, and with it all that the page refers to.
    Object.assign(page, { Annots: undefined, Resources: undefined });
  }

  async writeEndings(breathe: () => Promise<void>): Promise<void> {
    for (const { ref, pieces } of this.endings.splice(0)) {
      const texts = pieces.map((piece) => (typeof piece === 'string' ? piece : piece()));
      ref.end(encoder.encode(texts.join('\n')));
      await breathe();
    }
  }

  /** Resolves once the whole file is in the spool. `fonts` are by the names that pages use. */
  finish(fonts: Record<string, Ref>, structure: Ref): Promise<void> {
    Object.assign(internalsOf(this)._root.data, {
      StructTreeRoot: structure,
      MarkInfo: { Marked: true },
    });
    Object.assign(this.fonts, fonts);
    this.fontsRef.end(undefined);
    const ended = new Promise<void>((resolve) => this.on('end', resolve).resume());
    this.end();
    return ended;
  }
}

/** Text, and then a function and text in turn. */
function joinedRuns(pieces: readonly Piece[]): Piece[] {
  const runs: Piece[] = [];
  let from = 0;
  pieces.forEach((piece, at) => {
    if (typeof piece === 'string') return;
    runs.push(pieces.slice(from, at).join('\n'), piece);
    from = at + 1;
  });
  return [...runs, pieces.slice(from).join('\n')];
}
