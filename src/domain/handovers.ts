import type { FileKey } from './file-key';

const SHORTEST_HOLD_MS = 10 * 60_000;
/** A slow upload: one megabyte a second. */
const BYTES_PER_MS = 1000;

/** A folder of its own, so that neither a deletion nor the sweep reaches what is in it. */
export interface HandoverFolder {
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
}

/**
 * Nothing says when a download or another app has finished reading a file, so each is held for as
 * long as that could take. Its name carries that time into later runs of the app.
 */
export class Handovers {
  private readonly underWay = new Set<string>();
  private readonly sentAt = new Map<string, number>();

  constructor(
    private readonly folder: HandoverFolder,
    private readonly now: () => number = Date.now,
  ) {}

  /** `send` moves the file into the folder under the given name, and says whether it was sent. */
  async hold(
    key: FileKey,
    sizeBytes: number,
    send: (name: string) => Promise<boolean>,
  ): Promise<boolean> {
    const name = `${this.now()}-${SHORTEST_HOLD_MS + Math.ceil(sizeBytes / BYTES_PER_MS)}-${key}`;
    let wasSent = false;
    this.underWay.add(name);
    try {
      wasSent = await send(name);
      return wasSent;
    } finally {
      this.underWay.delete(name);
      if (wasSent) this.sentAt.set(name, this.now());
      else await this.folder.remove(name);
    }
  }

  /** Gives the number that are still held. */
  async clear(which: 'old' | 'all'): Promise<number> {
    const names = await this.folder.list();
    const unwanted = names.filter(
      (name) => !this.underWay.has(name) && (which === 'all' || !this.mayBeRead(name)),
    );
    for (const name of unwanted) await this.folder.remove(name);
    return names.length - unwanted.length;
  }

  private mayBeRead(name: string): boolean {
    const [offeredAt, holdMs] = name.split('-').map(Number) as [number, number];
    // A clock that has been put back must not keep a file for years.
    return Math.abs(this.now() - (this.sentAt.get(name) ?? offeredAt)) < holdMs;
  }
}
