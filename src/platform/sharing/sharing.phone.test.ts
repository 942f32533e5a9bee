import { readdirSync } from 'node:fs';
import { REPORT, REPORT_BYTES, sharingContract } from '../../../test/contracts/delivery';
import { otherApps } from '../../../test/phone/other-apps';
import { phoneDisk } from '../../../test/phone/phone-disk';
import { openFileStore } from '../files/files';
import { createSharing } from './sharing';

let files;
let sharing;

const cachedFiles = () =>
  readdirSync(phoneDisk.cache, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );

function lastSent() {
  const { name, mimeType, bytes } = otherApps.received.at(-1);
  return { name, mimeType, bytes: [...bytes] };
}

beforeEach(async () => {
  phoneDisk.wipe();
  otherApps.launch();
  files = await openFileStore();
  sharing = createSharing(files);
});

it.each(Object.entries(sharingContract))('%s', async (_, { observe, expected }) => {
  // expo-sharing resolves alike for a dismissed sheet.
  expect(await observe({ files, sharing, lastSent, willDismiss() {} })).toEqual(expected);
});

describe('with a stored report', () => {
  beforeEach(() => files.write(REPORT.key, Uint8Array.from(REPORT_BYTES)));

  it('keeps its copy for the other app until told to forget it', async () => {
    await sharing.share(REPORT);
    expect(cachedFiles()).toHaveLength(1);
    await sharing.forget();
    expect(cachedFiles()).toEqual([]);
  });

  it('says that storage is full when the copy does not fit', async () => {
    phoneDisk.isFull = true;
    await expect(sharing.share(REPORT)).rejects.toMatchObject({ kind: 'storage-full' });
    expect(otherApps.received).toEqual([]);
  });

  it("previews in the system's viewer", async () => {
    await sharing.preview(REPORT);
    expect(otherApps.received).toMatchObject([{ by: 'viewer', name: REPORT.name }]);
  });

  it('says so when no app can show it', async () => {
    otherApps.hasViewer = false;
    await expect(sharing.preview(REPORT)).rejects.toMatchObject({ kind: 'not-found' });
  });
});
