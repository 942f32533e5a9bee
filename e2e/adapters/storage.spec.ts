import { chromium, expect } from '@playwright/test';
import { chromiumLaunchOptions } from '../../scripts/chromium.mjs';
import { databaseContract } from '../../test/contracts/database';
import { filesContract } from '../../test/contracts/files';
import { test } from '../support/adapter-page';

const ENTRY = 'e2e/adapters/storage.page.ts';

const addProject = (page, name: string) =>
  page.evaluate(async (name) => {
    window.wasTakenOver = false;
    const { store } = await adapters.start({ onTakenOver: () => (window.wasTakenOver = true) });
    window.store = store;
    await adapters.addProject(store, name);
    return adapters.projectNames(store);
  }, name);

test.describe('in one tab', () => {
  test.beforeEach(({ page, loadAdapters }) => loadAdapters(page, ENTRY));

  for (const [promise, { expected }] of Object.entries(filesContract)) {
    test(`the file store ${promise}`, async ({ page }) => {
      const observed = await page.evaluate(
        async (promise) => adapters.filesContract[promise].observe(await adapters.openFileStore()),
        promise,
      );
      expect(observed).toEqual(expected);
    });
  }

  for (const [promise, { expected }] of Object.entries(databaseContract)) {
    test(`the database ${promise}`, async ({ page }) => {
      const observed = await page.evaluate(
        (promise) => adapters.databaseContract[promise].observe(adapters.openDatabase),
        promise,
      );
      expect(observed).toEqual(expected);
    });
  }

  test('an open file has an address of the right type until it is released', async ({ page }) => {
    const observed = await page.evaluate(async () => {
      const files = await adapters.openFileStore();
      await files.write('a.pdf', new Uint8Array(3));
      const file = await files.open('a.pdf');
      const type = (await fetch(file.uri)).headers.get('content-type');
      file.release();
      return [type, await adapters.outcomeOf(fetch(file.uri))];
    });
    expect(observed).toEqual(['application/pdf', 'rejected']);
  });

  test('a file can be written while its worker is replaced, and the old worker then ends', async ({
    page,
  }) => {
    await page.evaluate(async () => {
      window.files = await adapters.openFileStore();
      window.writer = await files.create('a.pdf');
      await writer.write(Uint8Array.of(1));
      for (let count = 0; count < 450; count++) await files.has('a.pdf');
    });
    await expect.poll(() => page.workers().length).toBe(2);
    const bytes = await page.evaluate(async () => {
      await writer.write(Uint8Array.of(2));
      await writer.finish();
      return [...(await files.read('a.pdf'))];
    });
    expect(bytes).toEqual([1, 2]);
    await expect.poll(() => page.workers().length).toBe(1);
  });

  test('a reload keeps the data, and never looks like a second tab', async ({ page }) => {
    for (const count of [1, 2, 3, 4, 5]) {
      expect(await addProject(page, `Unit ${count}`)).toHaveLength(count);
      await page.reload();
    }
  });
});

test('a second tab is refused until it takes over, and the first is told', async ({
  context,
  loadAdapters,
}) => {
  const [first, second] = [await context.newPage(), await context.newPage()];
  for (const page of [first, second]) await loadAdapters(page, ENTRY);
  await addProject(first, 'Unit 3');

  expect(await second.evaluate(() => adapters.outcomeOf(adapters.start()))).toBe('open-elsewhere');
  expect(await first.evaluate(() => adapters.projectNames(store))).toEqual(['Unit 3']);

  const names = await second.evaluate(async () =>
    adapters.projectNames((await adapters.start({ takeOver: true })).store),
  );
  expect(names).toEqual(['Unit 3']);
  expect(
    await first.evaluate(async () => [
      wasTakenOver,
      await adapters.outcomeOf(store.listProjects()),
    ]),
  ).toEqual([true, 'open-elsewhere']);
});

test('copies under two paths of one site run side by side with their own data', async ({
  context,
  loadAdapters,
}) => {
  for (const name of ['one', 'two']) {
    const page = await context.newPage();
    await loadAdapters(page, ENTRY, name);
    expect(await addProject(page, name)).toEqual([name]);
  }
});

test.describe('with a profile on disk', () => {
  async function launch(loadAdapters) {
    const profile = test.info().outputPath('profile');
    const context = await chromium.launchPersistentContext(profile, chromiumLaunchOptions());
    const page = await context.newPage();
    await loadAdapters(page, ENTRY);
    return { context, page };
  }

  async function limitStorage(page, spareBytes: number) {
    const origin = new URL(page.url()).origin;
    const session = await page.context().newCDPSession(page);
    const { usage } = await session.send('Storage.getUsageAndQuota', { origin });
    await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + spareBytes });
  }

  test('at its quota, a file and a save are storage-full and nothing is lost, and deleting works', async ({
    loadAdapters,
  }) => {
    const { context, page } = await launch(loadAdapters);
    await addProject(page, 'Unit 3');
    await page.reload();
    await limitStorage(page, 300_000);

    const observed = await page.evaluate(async () => {
      const { store, files } = await adapters.start();
      const [{ id: projectId }] = await store.listProjects();
      const fields = { ...adapters.BLANK_ITEM, title: 'Crack', description: '🧱'.repeat(2000) };
      const file = await adapters.outcomeOf(files.write('a.pdf', new Uint8Array(20e6)));
      let save = 'resolved';
      let attempts = 0;
      for (; save === 'resolved' && attempts < 2000; attempts++) {
        const draft = { itemId: store.newId(), projectId, fields, placement: null, photos: [] };
        save = await adapters.outcomeOf(store.saveItem(draft));
      }
      const { items } = await store.snapshot(projectId);
      return { file, save, files: await files.list(), unsaved: attempts - items.length };
    });
    await page.reload();
    const afterDeleting = await page.evaluate(async () => {
      const { store } = await adapters.start();
      await store.deleteProject((await store.listProjects())[0].id);
      return adapters.projectNames(store);
    });
    await context.close();

    expect(observed).toEqual({ file: 'storage-full', save: 'storage-full', files: [], unsaved: 1 });
    expect(afterDeleting).toEqual([]);
  });

  test('a browser killed in the middle of a write comes back as it was', async ({
    loadAdapters,
  }) => {
    const before = await launch(loadAdapters);
    await addProject(before.page, 'Unit 3');
    await before.page.evaluate(async () => {
      await store.close();
      const database = await adapters.openDatabase();
      // A tiny cache makes SQLite write to the file long before the commit.
      await database.execute('pragma cache_size = 1');
      await database.execute('begin');
      await database.execute(`update projects set name = 'Half', notes = hex(zeroblob(1000000))`);
    });
    const session = await before.context.browser().newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const closed = before.context.waitForEvent('close');
    for (const { id, type } of processInfo) if (type === 'renderer') process.kill(id, 'SIGKILL');
    process.kill(processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
    await closed;

    const after = await launch(loadAdapters);
    const rows = await after.page.evaluate(async () =>
      (await adapters.openDatabase()).execute(
        'select name, integrity_check from projects, pragma_integrity_check',
      ),
    );
    await after.context.close();

    expect(rows).toEqual([{ name: 'Unit 3', integrity_check: 'ok' }]);
  });
});
