import { Handovers } from './handovers';

const MINUTE = 60_000;
let names: Set<string>;
let now: number;

const startApp = () =>
  new Handovers(
    { list: async () => [...names], remove: async (name) => void names.delete(name) },
    () => now,
  );
const sending = async (name: string) => Boolean(names.add(name));

beforeEach(() => {
  names = new Set();
  now = Date.UTC(2027, 0, 6);
});

test('holds a larger file for longer, across a restart, and then removes it', async () => {
  await startApp().hold('-small.zip', 1000, sending);
  await startApp().hold('large.zip', 3e9, sending);
  const left = [];
  for (const minutes of [9, 2, 48, 2]) {
    now += minutes * MINUTE;
    left.push(await startApp().clear('old'));
  }
  expect([left, names.size]).toEqual([[2, 1, 1, 0], 0]);
});

test('counts from when the share sheet closes, however long it was open', async () => {
  const handovers = startApp();
  await handovers.hold('a.zip', 1000, async (name) => {
    names.add(name);
    now += 60 * MINUTE;
    return (await handovers.clear('all')) === 1;
  });
  expect(await handovers.clear('old')).toBe(1);
});

test('holds nothing whose sending failed', async () => {
  const failing = (name: string) => sending(name).then(() => Promise.reject(new Error('No')));
  await expect(startApp().hold('a.zip', 1000, failing)).rejects.toThrow('No');
  expect(names.size).toBe(0);
});

test('removes a file from when the clock was wrong, and a stray one', async () => {
  await startApp().hold('a.zip', 1000, sending);
  names.add('stray');
  now -= 365 * 24 * 60 * MINUTE;
  expect(await startApp().clear('old')).toBe(0);
});
