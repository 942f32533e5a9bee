import type { Installation } from './types';

const nothing = (): void => {};

export const installation: Installation = {
  start: nothing,
  keepStorage: async () => true,
  onUpdateReady: () => nothing,
  warnBeforeLeaving: () => nothing,
};
