import type { Reserve } from './types';

/** A browser's reserve is the journal file itself, which is always at hand: see `journal-room.ts`. */
export const reserve: Reserve = {
  keep: async () => {},
  lendTo: (deletion) => deletion(),
};
