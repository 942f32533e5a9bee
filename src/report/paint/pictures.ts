import { Problem } from '../../domain/problem';
import type { FileStore } from '../../platform/files/types';
import type { PictureMark } from '../layout/marks';
import type { Doc } from './pdf-objects';

const READ_AHEAD = 8;

/** pdfkit's `openImage` gives something that `image` takes in place of bytes. Its types omit both. */
type Image = PDFKit.Mixins.ImageSrc;
type OpensImages = Doc & { openImage(bytes: Uint8Array): Image };

const nameOf = ({ key, range }: PictureMark): string => `${key} ${range?.offset}`;

/** Copies JPEGs into the report as they are, each once, with only a few in memory at a time. */
export class Pictures {
  private readonly upcoming: Iterator<[string, PictureMark]>;
  private readonly reading = new Map<string, Promise<Uint8Array>>();
  private readonly embedded = new Map<string, Image>();

  constructor(
    private readonly doc: Doc,
    private readonly files: FileStore,
    marksInOrder: readonly PictureMark[],
  ) {
    this.upcoming = new Map(marksInOrder.map((mark) => [nameOf(mark), mark])).entries();
    this.readAhead();
  }

  async paint(mark: PictureMark): Promise<void> {
    const { x, y, width, height } = mark;
    const image = this.embedded.get(nameOf(mark)) ?? (await this.open(mark));
    this.doc.image(image, x, y, { width, height });
  }

  private async read({ key, range }: PictureMark): Promise<Uint8Array> {
    if (!range) return this.files.read(key);
    const file = await this.files.open(key);
    return file.read(range.offset, range.length).finally(() => file.release());
  }

  private async open(mark: PictureMark): Promise<Image> {
    const name = nameOf(mark);
    const bytes = this.reading.get(name) ?? this.read(mark);
    this.reading.delete(name);
    this.readAhead();
    try {
      const image = (this.doc as OpensImages).openImage(await bytes);
      this.embedded.set(name, image);
      return image;
    } catch {
      throw new Problem(
        'not-found',
        `${mark.owner} can't be read.`,
        'Remove it or add it again, then create the report.',
      );
    }
  }

  private readAhead(): void {
    while (this.reading.size < READ_AHEAD) {
      const next = this.upcoming.next();
      if (next.done) return;
      const [name, mark] = next.value;
      const bytes = this.read(mark);
      // A failure is reported when the picture's turn comes, and not at all after a cancel.
      bytes.catch(() => {});
      this.reading.set(name, bytes);
    }
  }
}
