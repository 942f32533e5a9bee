import { unzipSync } from 'fflate';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { contentsOf } from '../../test/support/full-store';
import { tempFolder, testStore } from '../../test/support/test-store';
import { sourceOf } from '../domain/bytes';
import { MIGRATIONS } from '../storage/migrations/migrations';
import { restoreBackup } from './restore-backup';

async function expectSearchable({ store }) {
  for (const { id } of await store.listProjects()) {
    for (const item of (await store.snapshot(id)).items) {
      expect(await store.listItemIds(id, { search: item.title })).toContain(item.id);
    }
  }
}

describe.each(MIGRATIONS.map((_, index) => index + 1))(
  'what format version %i stored',
  (version) => {
    const read = (name) => fs.readFileSync(join('test/formats', String(version), name));
    const contents = () => JSON.parse(read('contents.json').toString());

    test('opens whole, draft included, and loses no file to the sweep', async () => {
      const folder = tempFolder();
      for (const [path, bytes] of Object.entries(unzipSync(read('data-folder.zip')))) {
        fs.mkdirSync(dirname(join(folder, path)), { recursive: true });
        fs.writeFileSync(join(folder, path), bytes);
      }
      const kit = await testStore(folder);
      const before = await kit.files.list();
      await kit.store.sweep();

      expect(await contentsOf(kit)).toMatchObject(contents());
      expect(await kit.store.latestDraft()).toMatchObject({
        fields: { title: 'Half writ' },
        photos: [{}],
      });
      expect(await kit.files.list()).toEqual(before);
      await expectSearchable(kit);
    });

    test('is restored whole from its backup', async () => {
      const kit = await testStore();
      await restoreBackup(kit, sourceOf(read('backup.zip')));
      expect(await contentsOf(kit)).toMatchObject(contents());
      await expectSearchable(kit);
    });
  },
);
