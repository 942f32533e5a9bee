import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { databaseContract } from '../../test/contracts/database';
import { filesContract } from '../../test/contracts/files';
import { contentUriOf } from '../../test/phone/expo-file-system';
import { phoneDisk } from '../../test/phone/phone-disk';
import { openDatabase } from './database/database.native';
import { openFileStore } from './files/files.native';
import { openUri } from './files/open-uri.native';

beforeEach(phoneDisk.wipe);

test.each(Object.entries(filesContract))('the file store %s', async (_, { observe, expected }) => {
  expect(await observe(await openFileStore())).toEqual(expected);
});

test.each(Object.entries(databaseContract))('the database %s', async (_, { observe, expected }) => {
  expect(await observe(openDatabase)).toEqual(expected);
});

test('data lives where the user’s file manager cannot reach it', async () => {
  await openFileStore();
  await (await openDatabase()).close();

  const folder = Platform.OS === 'ios' ? 'Library/Application Support/data' : 'files/data';
  expect(readdirSync(join(phoneDisk.root, folder))).toEqual(['files', 'projects.sqlite']);
});

test('a full disk is storage-full whether it stops a new file or one half written', async () => {
  const files = await openFileStore();
  const writer = await files.create('a.pdf');
  phoneDisk.isFull = true;

  await expect(writer.write(new Uint8Array(1))).rejects.toMatchObject({ kind: 'storage-full' });
  await expect(files.write('b.jpg', new Uint8Array(1))).rejects.toMatchObject({
    kind: 'storage-full',
  });
  await writer.abort();
  expect(await files.list()).toEqual([]);
});

test('a file opens by its own address or by a document provider’s', async () => {
  const files = await openFileStore();
  await files.write('a.pdf', Uint8Array.of(1, 2, 3));
  const own = (await files.open('a.pdf')).uri;

  for (const uri of [own, contentUriOf(fileURLToPath(own))]) {
    expect([...(await openUri(uri).read(1, 2))]).toEqual([2, 3]);
  }
});
