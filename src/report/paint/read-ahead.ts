import type { FileKey } from '../../domain/file-key';
import type { Photo } from '../../domain/photo';
import type { FileStore } from '../../platform/files/types';

const MAX_HELD_BYTES = 6_000_000;
/** Enough to keep the disk busy between two breaths, and few enough for a plan to get its turn. */
const MAX_READING = 32;

/** Reads photos before their turn, each once, with only a few megabytes of them in memory. */
export class ReadAhead {
  /** The size of each that is still to be read, in order. */
  private readonly upcoming: Map<FileKey, number>;
  private readonly held = new Map<FileKey, { bytes: Promise<Uint8Array>; sizeBytes: number }>();
  private heldBytes = 0;
  private readingCount = 0;

  constructor(
    private readonly files: FileStore,
    photosInOrder: readonly Photo[],
  ) {
    this.upcoming = new Map(photosInOrder.map((photo) => [photo.printKey, photo.printBytes]));
    this.fill();
  }

  /** Any other file is read now. */
  take(key: FileKey): Promise<Uint8Array> {
    const { bytes, sizeBytes } = this.held.get(key) ?? {
      bytes: this.files.read(key),
      sizeBytes: 0,
    };
    this.held.delete(key);
    this.upcoming.delete(key);
    this.heldBytes -= sizeBytes;
    this.fill();
    return bytes;
  }

  stop(): void {
    this.upcoming.clear();
  }

  private fill(): void {
    for (const [key, sizeBytes] of this.upcoming) {
      if (this.readingCount >= MAX_READING || this.heldBytes >= MAX_HELD_BYTES) return;
      this.upcoming.delete(key);
      const bytes = this.files.read(key);
      this.held.set(key, { bytes, sizeBytes });
      this.heldBytes += sizeBytes;
      this.readingCount++;
      const readNext = (): void => {
        this.readingCount--;
        this.fill();
      };
      // A failure is reported when the photo's turn comes, and not at all after a cancel.
      bytes.then(readNext, readNext);
    }
  }
}
