import type { FileStore } from '../../src/platform/files/types';
import { outcomeOf, type Contract } from './contract';

const bytes = (...values: number[]) => Uint8Array.from(values);

export const filesContract: Contract<FileStore> = {
  'reads back what was written, an empty file too': {
    async observe(files) {
      await files.write('-a_1.jpg', bytes(0, 255, 7));
      await files.write('empty.pdf', bytes());
      return [[...(await files.read('-a_1.jpg'))], [...(await files.read('empty.pdf'))]];
    },
    expected: [[0, 255, 7], []],
  },
  'writes only the part of a buffer that it is given, and leaves the buffer usable': {
    async observe(files) {
      const buffer = bytes(1, 2, 3, 4);
      await files.write('a.jpg', buffer.subarray(1, 3));
      return [[...(await files.read('a.jpg'))], [...buffer]];
    },
    expected: [
      [2, 3],
      [1, 2, 3, 4],
    ],
  },
  'writes two files in pieces at once': {
    async observe(files) {
      const [first, second] = [await files.create('a.pdf'), await files.create('b.pdf')];
      for (const value of [1, 2, 3]) {
        await Promise.all([first.write(bytes(value)), second.write(bytes(value * 10))]);
      }
      await Promise.all([first.finish(), second.finish()]);
      return [[...(await files.read('a.pdf'))], [...(await files.read('b.pdf'))]];
    },
    expected: [
      [1, 2, 3],
      [10, 20, 30],
    ],
  },
  'reads several pieces at once, and stops at the end of the file': {
    async observe(files) {
      await files.write('a.pdf', bytes(0, 1, 2, 3, 4));
      const file = await files.open('a.pdf');
      const pieces = await Promise.all([file.read(3, 9), file.read(0, 2), file.read(8, 1)]);
      file.release();
      return [file.sizeBytes, ...pieces.map((piece) => [...piece])];
    },
    expected: [5, [3, 4], [0, 1], []],
  },
  'leaves nothing of an aborted file, even a finished one': {
    async observe(files) {
      const [partial, finished] = [await files.create('a.pdf'), await files.create('b.pdf')];
      await partial.write(bytes(1));
      await finished.finish();
      await Promise.all([partial.abort(), finished.abort()]);
      await partial.abort();
      return files.list();
    },
    expected: [],
  },
  'lists keys, and removes them whether or not they have a file': {
    async observe(files) {
      for (const key of ['a.jpg', 'b.jpg', 'c.pdf']) await files.write(key, bytes(1));
      await files.remove(['missing.jpg', 'b.jpg', 'b.jpg']);
      return (await files.list()).sort();
    },
    expected: ['a.jpg', 'c.pdf'],
  },
  'says which keys have a file': {
    async observe(files) {
      await files.write('a.jpg', bytes());
      return [await files.has('a.jpg'), await files.has('missing.jpg'), await files.list()];
    },
    expected: [true, false, ['a.jpg']],
  },
  'rejects a key with no file, and does not create one': {
    observe: async (files) => [
      await outcomeOf(files.open('missing.jpg')),
      await outcomeOf(files.read('missing.jpg')),
      await files.list(),
    ],
    expected: ['rejected', 'rejected', []],
  },
};
