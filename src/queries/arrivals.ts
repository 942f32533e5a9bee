import { createContext, use, useSyncExternalStore } from 'react';
import { Listeners } from '../domain/listeners';
import type { PickedFile } from '../platform/pickers/types';

/** Files that were opened in the app or dropped on it, waiting for a screen to take them. */
export class Arrivals {
  private files: readonly PickedFile[] = [];
  private readonly listeners = new Listeners();

  readonly first = (): PickedFile | undefined => this.files[0];

  readonly subscribe = this.listeners.subscribe;

  add(file: PickedFile): void {
    this.set([...this.files, file]);
  }

  /** The caller must release it. */
  take(): PickedFile | undefined {
    const [taken, ...rest] = this.files;
    this.set(rest);
    return taken;
  }

  clear(): void {
    for (const file of this.files) file.release();
    this.set([]);
  }

  private set(files: readonly PickedFile[]): void {
    this.files = files;
    this.listeners.notify();
  }
}

export const ArrivalsContext = createContext<Arrivals | null>(null);

export function useArrivals(): { waiting: PickedFile | undefined; arrivals: Arrivals } {
  const arrivals = use(ArrivalsContext);
  if (!arrivals) throw new Error('The app has not started.');
  return { waiting: useSyncExternalStore(arrivals.subscribe, arrivals.first), arrivals };
}
