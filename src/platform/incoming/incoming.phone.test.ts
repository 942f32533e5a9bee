import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { incomingContract } from '../../../test/contracts/delivery';
import { contentUriOf } from '../../../test/phone/expo-file-system';
import { otherApps } from '../../../test/phone/other-apps';
import { phoneDisk } from '../../../test/phone/phone-disk';
import { createIncoming } from './incoming';

const isIos = Platform.OS === 'ios';
const addressOf = (path) => (isIos ? pathToFileURL(path).href : contentUriOf(path));
const settle = () => new Promise((resolve) => setTimeout(resolve));
const cachedFiles = () =>
  fs
    .readdirSync(phoneDisk.cache, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile());

function put(folder, name, bytes = [1, 2, 3]) {
  const path = join(folder, name);
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, Uint8Array.from(bytes));
  return path;
}

const inOtherApp = (name, bytes) => put(join(phoneDisk.root, 'other app'), name, bytes);

function listen(incoming = createIncoming()) {
  const heard = { files: [], errors: [] };
  const stop = incoming.subscribe(
    (file) => heard.files.push(file),
    (error) => heard.errors.push(error.kind ?? error),
  );
  return { ...heard, stop };
}

beforeEach(() => {
  phoneDisk.wipe();
  otherApps.launch();
});

it.each(Object.entries(incomingContract))('%s', async (_, { observe, expected }) => {
  const send = (name, bytes) => otherApps.openIn(addressOf(inOtherApp(name, bytes)));
  expect(await observe({ incoming: createIncoming(), send })).toEqual(expected);
});

it('reports the file that launched the app once, however often it subscribes', async () => {
  otherApps.launch(addressOf(inOtherApp('plan.pdf')));
  const incoming = createIncoming();
  listen(incoming).stop();
  const second = listen(incoming);
  await settle();
  second.stop();
  const third = listen(incoming);
  await settle();

  expect(second.files).toMatchObject([{ name: 'plan.pdf' }]);
  expect(third.files).toEqual([]);
});

it('deletes its own copy on release, and never the original', async () => {
  const original = inOtherApp('plan.pdf');
  const { files } = listen();
  await otherApps.openIn(addressOf(original));
  files[0].release();

  expect(cachedFiles()).toEqual([]);
  expect(fs.existsSync(original)).toBe(true);
});

it('deletes copies that an earlier run left', async () => {
  listen();
  await otherApps.openIn(addressOf(inOtherApp('plan.pdf')));
  expect(cachedFiles()).toHaveLength(1);
  listen();
  expect(cachedFiles()).toEqual([]);
});

it("ignores the development client's links", async () => {
  const { files, errors } = listen();
  await otherApps.openIn('exp+property-defect-checklist://expo-development-client/?url=x');
  expect([files, errors]).toEqual([[], []]);
});

it('explains a file that cannot be read or does not fit', async () => {
  const { errors } = listen();
  const path = inOtherApp('plan.pdf');
  await otherApps.openIn(addressOf(`${path}.gone`));
  phoneDisk.isFull = true;
  await otherApps.openIn(addressOf(path));
  expect(errors).toEqual(['bad-input', 'storage-full']);
});

describe('a large file', () => {
  const sizeBytes = 65 * 1024 * 1024;

  async function openLarge() {
    const original = inOtherApp('backup.zip');
    fs.truncateSync(original, sizeBytes);
    const { files } = listen();
    await otherApps.openIn(addressOf(original));
    expect([files[0].sizeBytes, [...(await files[0].read(1, 2))]]).toEqual([sizeBytes, [2, 3]]);
    return { original, file: files[0] };
  }

  it('is read where it is, and left there', async () => {
    const { original, file } = await openLarge();
    expect(cachedFiles()).toEqual([]);
    expect(file.name).toBe(isIos ? 'backup.zip' : 'A file from another app');
    file.release();
    expect(fs.existsSync(original)).toBe(true);
  });

  (isIos ? it.skip : it)('is copied if its provider can only stream it', async () => {
    otherApps.onlyStreams = true;
    await openLarge();
    expect(cachedFiles()).toHaveLength(1);
  });
});

if (isIos) {
  it("removes the system's copy of an attachment", async () => {
    const systemCopy = put(phoneDisk.document, 'Inbox/plan.pdf');
    const { files } = listen();
    await otherApps.openIn(addressOf(systemCopy));

    expect([...(await files[0].read(0, 3))]).toEqual([1, 2, 3]);
    expect(fs.existsSync(systemCopy)).toBe(false);
  });

  it('lists files from a computer by name, and leaves them there after use', async () => {
    for (const name of ['b.pdf', 'a 1.jpg', '.DS_Store', 'Inbox/c.pdf'])
      put(phoneDisk.document, name);
    const incoming = createIncoming();
    const [first] = await incoming.listInbox();
    const file = await first.open();
    expect([file.name, [...(await file.read(0, 3))]]).toEqual(['a 1.jpg', [1, 2, 3]]);
    file.release();

    expect(await incoming.listInbox()).toMatchObject([
      { name: 'a 1.jpg', sizeBytes: 3 },
      { name: 'b.pdf', sizeBytes: 3 },
    ]);
  });
} else {
  it('takes each file from the share sheet once, at launch and while running', async () => {
    otherApps.sharedUris = [addressOf(inOtherApp('first.pdf'))];
    const { files } = listen();
    await settle();
    await otherApps.shareTo(addressOf(inOtherApp('second.pdf')));
    await otherApps.openIn('property-defect-checklist://');
    expect(files.map(({ name }) => name)).toEqual(['first.pdf', 'second.pdf']);
  });

  it("never offers the app's own files", async () => {
    const own = put(phoneDisk.document, 'private.pdf');
    const incoming = createIncoming();
    const { files } = listen(incoming);
    await otherApps.shareTo(pathToFileURL(own).href);
    expect([files, await incoming.listInbox()]).toEqual([[], []]);
  });
}
