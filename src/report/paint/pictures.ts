import type { FileKey } from '../../domain/file-key';
import { Problem } from '../../domain/problem';
import type { FileStore } from '../../platform/files/types';
import type { PictureMark } from '../layout/marks';
import type { Doc } from './pdf-objects';

const READ_AHEAD = 8;

/** pdfkit's `openImage` gives something that `image` takes in place of bytes. Its types omit both. */
type Image = PDFKit.Mixins.ImageSrc;
type OpensImages = Doc & { openImage(bytes: Uint8Array): Image };

/** Copies JPEGs into the report as they are, each once, with only a few in memory at a time. */
export class Pictures {
  private readonly upcoming: Iterator<FileKey>;
  private readonly reading = new Map<FileKey, Promise<Uint8Array>>();
  private readonly embedded = new Map<FileKey, Image>();

  constructor(
    private readonly doc: Doc,
    private readonly files: FileStore,
    keysInOrder: readonly FileKey[],
  ) {
    this.upcoming = new Set(keysInOrder).values();
    this.readAhead();
  }

  async paint({ key, owner, x, y, width, height }: PictureMark): Promise<void> {
    const image = this.embedded.get(key) ?? (await this.open(key, owner));
    this.doc.image(image, x, y, { width, height });
  }

  private async open(key: FileKey, owner: string): Promise<Image> {
    const bytes = this.reading.get(key) ?? this.files.read(key);
    this.reading.delete(key);
    this.readAhead();
    try {
      const image = (this.doc as OpensImages).openImage(await bytes);
      this.embedded.set(key, image);
      return image;
    } catch {
      throw new Problem(
        'not-found',
        `${owner} can't be read.`,
        'Remove it or add it again, then create the report.',
      );
    }
  }

  private readAhead(): void {
    while (this.reading.size < READ_AHEAD) {
      const next = this.upcoming.next();
      if (next.done) return;
      const bytes = this.files.read(next.value);
      // A failure is reported when the picture's turn comes, and not at all after a cancel.
      bytes.catch(() => {});
      this.reading.set(next.value, bytes);
    }
  }
}
