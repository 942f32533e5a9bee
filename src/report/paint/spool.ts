import { joinBytes } from '../../domain/bytes';
import type { FileWriter } from '../../platform/files/types';
import type { Doc } from './pdf-objects';

const BATCH_BYTES = 2 * 1024 * 1024;

/** Gathers pdfkit's many small chunks into large writes, one at a time. */
export class Spool {
  sizeBytes = 0;
  private chunks: Uint8Array[] = [];
  private heldBytes = 0;
  private writing: Promise<void> = Promise.resolve();
  private readonly ended: Promise<void>;

  constructor(
    doc: Doc,
    private readonly output: FileWriter,
  ) {
    this.ended = new Promise((resolve) => doc.on('end', resolve));
    doc.on('data', (chunk: Uint8Array) => {
      this.chunks.push(chunk);
      this.heldBytes += chunk.length;
    });
  }

  /** Waits while the disk is behind, which keeps memory flat. */
  async keepUp(): Promise<void> {
    if (this.heldBytes >= BATCH_BYTES) await this.startWrite();
  }

  /** Writes the rest, once the document has ended. */
  async drain(): Promise<void> {
    await this.ended;
    await this.startWrite();
    await this.writing;
  }

  /** Resolves when no write is under way, whatever became of it. */
  settle(): Promise<void> {
    return this.writing.catch(() => {});
  }

  private async startWrite(): Promise<void> {
    await this.writing;
    const batch = joinBytes(this.chunks);
    this.chunks = [];
    this.heldBytes = 0;
    this.sizeBytes += batch.length;
    // Painting goes on meanwhile, and the next wait for this write reports its failure.
    this.writing = this.output.write(batch);
    void this.settle();
  }
}
