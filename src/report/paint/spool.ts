import type { FileWriter } from '../../platform/files/types';

const BATCH_BYTES = 1024 * 1024;

/** Gathers many small pieces into large writes, one at a time, in buffers that it uses again. */
export class Spool {
  sizeBytes = 0;
  private batch: Uint8Array = new Uint8Array(BATCH_BYTES);
  private filled = 0;
  private readonly full: Uint8Array[] = [];
  private readonly spare: Uint8Array[] = [];
  private writing: Promise<void> = Promise.resolve();

  constructor(private readonly output: FileWriter) {}

  addBytes(bytes: Uint8Array): void {
    for (let from = 0; from < bytes.length;) {
      const piece = bytes.subarray(from, from + BATCH_BYTES - this.filled);
      this.batch.set(piece, this.filled);
      from += piece.length;
      if ((this.filled += piece.length) === BATCH_BYTES) this.nextBatch();
    }
  }

  /** Each character stands for one byte. */
  addText(text: string): void {
    for (let at = 0; at < text.length; at++) {
      this.batch[this.filled] = text.charCodeAt(at);
      if (++this.filled === BATCH_BYTES) this.nextBatch();
    }
  }

  /** Waits while the disk is behind, which keeps memory flat. */
  async keepUp(): Promise<void> {
    while (this.full.length > 0) {
      await this.writing;
      const batch = this.full.shift()!;
      this.sizeBytes += batch.length;
      // Painting goes on meanwhile, and the next wait for this write reports its failure.
      this.writing = this.output.write(batch).then(() => void this.spare.push(batch));
      void this.settle();
    }
  }

  /** Writes the rest, once the document has ended. */
  async drain(): Promise<void> {
    this.full.push(this.batch.subarray(0, this.filled));
    await this.keepUp();
    await this.writing;
  }

  /** Resolves when no write is under way, whatever became of it. */
  settle(): Promise<void> {
    return this.writing.catch(() => {});
  }

  private nextBatch(): void {
    this.full.push(this.batch);
    this.batch = this.spare.pop() ?? new Uint8Array(BATCH_BYTES);
    this.filled = 0;
  }
}
