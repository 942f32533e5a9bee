import type { Fonts } from '../../src/platform/fonts/types';
import type { Installation } from '../../src/platform/installation/types';
import type { Contract } from './contract';

const TRUETYPE = [0, 1, 0, 0];

export const fontsContract: Contract<Fonts> = {
  'give each name a TrueType file of its own': {
    async observe(fonts) {
      const [sans, thai] = await Promise.all([fonts.read('sans'), fonts.read('thai')]);
      return [[...sans.subarray(0, 4)], [...thai.subarray(0, 4)], sans.length > thai.length];
    },
    expected: [TRUETYPE, TRUETYPE, true],
  },
  'give new bytes each time, so that a reader may take them over': {
    async observe(fonts) {
      (await fonts.read('thai')).fill(9);
      return [...(await fonts.read('thai')).subarray(0, 4)];
    },
    expected: TRUETYPE,
  },
};

export const installationContract: Contract<Installation> = {
  'says whether storage is kept, and offers no update when there is none': {
    async observe(installation) {
      let updateCount = 0;
      installation.start();
      const stop = installation.onUpdateReady(() => updateCount++);
      installation.warnBeforeLeaving()();
      const isKept = await installation.keepStorage();
      stop();
      return [typeof isKept, updateCount];
    },
    expected: ['boolean', 0],
  },
};
