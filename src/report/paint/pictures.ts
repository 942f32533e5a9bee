import type { FileKey } from '../../domain/file-key';
import { Problem } from '../../domain/problem';
import type { FileStore } from '../../platform/files/types';
import type { PictureMark } from '../layout/marks';
import type { Image, ReportDocument } from './document';
import type { ReadAhead } from './read-ahead';

const TILE_FILES_KEPT = 4;
const FREED_AT_ONCE = 16;

/** Copies JPEGs into the report as they are, each once. */
export class Pictures {
  private readonly embedded = new Map<string, Image>();
  /** Read whole, which is quicker than a few of their pieces. The last one used comes last. */
  private readonly tileFiles = new Map<FileKey, Uint8Array>();
  private readonly spent: Uint8Array[] = [];

  constructor(
    private readonly doc: ReportDocument,
    private readonly files: FileStore,
    private readonly photos: ReadAhead,
  ) {}

  async paint(mark: PictureMark): Promise<void> {
    const { key, range, x, y, width, height } = mark;
    const name = range ? `${key} ${range.offset}` : key;
    if (!this.embedded.has(name)) this.embedded.set(name, await this.embed(mark));
    this.doc.image(this.embedded.get(name)!, x, y, { width, height });
  }

  private async embed({ key, range, owner }: PictureMark): Promise<Image> {
    try {
      if (range) {
        const tiles = await this.tileFile(key);
        return this.doc.writeJpeg(tiles.subarray(range.offset, range.offset + range.length));
      }
      const jpeg = await this.photos.take(key);
      const image = this.doc.writeJpeg(jpeg);
      this.free(jpeg);
      return image;
    } catch {
      throw new Problem(
        'not-found',
        `${owner} can't be read.`,
        'Remove it or add it again, then create the report.',
      );
    }
  }

  private async tileFile(key: FileKey): Promise<Uint8Array> {
    const { tileFiles } = this;
    const file = tileFiles.get(key) ?? (await this.files.read(key));
    tileFiles.delete(key);
    tileFiles.set(key, file);
    if (tileFiles.size > TILE_FILES_KEPT) tileFiles.delete(tileFiles.keys().next().value!);
    return file;
  }

  private free(bytes: Uint8Array): void {
    if (this.spent.push(bytes) < FREED_AT_ONCE) return;
    const spent = this.spent.splice(0);
    this.files.free?.(...spent);
  }
}
