/** What a page can do, by name. Arguments and results travel as JSON. */
export type Jobs = Record<string, (...args: never[]) => Promise<unknown>>;

export interface Job {
  name: string;
  args: unknown[];
}

export type Outcome = { result: unknown } | { error: string };

/** Stands for bytes that the page can pull. A page can't fetch a file by its address on iOS. */
export interface SharedSource {
  id: number;
  sizeBytes: number;
}

export interface Bridge {
  /** Says that the page is ready, and waits until there is work. */
  nextJob(): Promise<Job>;
  finishJob(outcome: Outcome): Promise<void>;
  /** As base64. */
  readChunk(sourceId: number, offset: number, length: number): Promise<string>;
}

export interface PageProps extends Bridge {
  /** Expo gives these to the web view, not to the page. */
  dom?: { onContentProcessDidTerminate(): void; onRenderProcessGone(): void };
}
