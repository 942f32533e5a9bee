import type { PickedFile, Pickers } from '../../src/platform/pickers/types';
import { outcomeOf, type Contract } from './contract';

/** `willChoose` queues the user's choice, as files that hold their own names. None is Cancel. */
interface Body {
  pickers: Pickers;
  willChoose(picker: 'files' | 'library' | 'camera', names: string[]): Promise<unknown>;
}

async function described(file: PickedFile) {
  const text = new TextDecoder().decode(await file.read(0, file.sizeBytes));
  return [file.name, text, file.shutterTime ?? null];
}

const NAME = 'Level [2] #3 100% é';

export const pickersContract: Contract<Body> = {
  'give the chosen file with its name and bytes': {
    async observe({ pickers, willChoose }) {
      await willChoose('files', [NAME]);
      return described(await pickers.pickFile());
    },
    expected: [NAME, NAME, null],
  },
  'keep two files of one name apart, and let one be released twice': {
    async observe({ pickers, willChoose }) {
      const pick = () => willChoose('files', ['plan']).then(pickers.pickFile);
      const [first, second] = [await pick(), await pick()];
      second.release();
      second.release();
      return described(first);
    },
    expected: ['plan', 'plan', null],
  },
  'give library photos in the order chosen, with no shutter time': {
    async observe({ pickers, willChoose }) {
      await willChoose('library', ['b.jpg', 'a.jpg']);
      return Promise.all((await pickers.choosePhotos(4)).map(described));
    },
    expected: [
      ['b.jpg', 'b.jpg', null],
      ['a.jpg', 'a.jpg', null],
    ],
  },
  'give a camera shot the time of its shutter, with its offset': {
    async observe({ pickers, willChoose }) {
      await willChoose('camera', ['shot.jpg']);
      const before = Math.floor(Date.now() / 1000) * 1000;
      const { shutterTime, sizeBytes } = await pickers.takePhoto();
      const time = Date.parse(shutterTime);
      return [
        sizeBytes > 0,
        /[+-]\d\d:\d\d$/.test(shutterTime),
        before <= time,
        time <= Date.now(),
      ];
    },
    expected: [true, true, true, true],
  },
  'resolve with nothing when cancelled': {
    observe: async ({ pickers, willChoose }) => [
      await willChoose('files', []).then(pickers.pickFile),
      await willChoose('library', []).then(() => pickers.choosePhotos(4)),
      await willChoose('camera', []).then(pickers.takePhoto),
    ],
    expected: [null, [], null],
  },
  'have nothing to recover or forget on a first run': {
    observe: async ({ pickers }) => [
      await pickers.recoverPhotos(),
      await outcomeOf(pickers.forget()),
    ],
    expected: [[], 'resolved'],
  },
};
