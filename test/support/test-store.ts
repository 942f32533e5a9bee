import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { point } from '../../src/domain/coordinates';
import { BLANK_ITEM, type ItemDraft, type ItemFields } from '../../src/domain/item';
import type { Photo } from '../../src/domain/photo';
import type { NewPlan } from '../../src/domain/plan';
import type { ProjectFields } from '../../src/domain/project';
import { openStore, type StoreParts } from '../../src/storage/store';
import { nodeDatabase } from './node-database';
import { nodeFiles } from './node-files';

const cleanUps: (() => unknown)[] = [];

afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

/** Removed when the test file ends. */
export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'store-'));
  cleanUps.push(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const databaseIn = (folder: string) => join(folder, 'projects.sqlite');

export const PROJECT: ProjectFields = {
  name: 'Unit 3 Entry',
  address: '',
  client: '',
  preparedBy: '',
  inspectionDate: '2027-01-06',
  notes: '',
};

export const pinAt = (planId: string, x = 0.25, y = 0.75) => ({ planId, at: point(x, y) });

/**
 * A store on real SQLite and real files, with makers for what it stores. Their files hold only
 * their own key. The clock moves a second at each action.
 */
export async function testStore(folder = tempFolder(), wrap = (parts: StoreParts) => parts) {
  const files = nodeFiles(join(folder, 'files'));
  const connection = await nodeDatabase(databaseIn(folder))();
  cleanUps.push(() => connection.close());
  let time = Date.parse('2027-01-06T09:00:00Z');
  const store = await openStore(
    wrap({
      openDatabase: async () => connection,
      files,
      now: () => new Date((time += 1000)),
      newId: randomUUID,
    }),
  );
  // No test cuts the power, so none needs to wait for the disk.
  await connection.execute('pragma synchronous = off');

  async function newFile(extension: 'jpg' | 'pdf' = 'jpg') {
    const key = store.newFileKey(extension);
    await files.write(key, new TextEncoder().encode(key));
    return key;
  }

  return {
    store,
    files,
    folder,
    connection,
    newFile,
    newPhoto: async (): Promise<Photo> => ({
      id: store.newId(),
      fileKey: await newFile(),
      printKey: await newFile(),
      printBytes: 40,
      thumbnailKey: await newFile(),
      widthPx: 2048,
      heightPx: 1536,
      takenAt: null,
    }),
    newPlan: async (plan: Partial<NewPlan> = {}): Promise<NewPlan> => ({
      name: 'Ground floor',
      source: 'pdf',
      fileKey: plan.fileKey ?? (await newFile('pdf')),
      pdfPage: 1,
      pictureKey: await newFile(),
      thumbnailKey: await newFile(),
      sheet: { x: 0, y: 0, width: 842, height: 595.5 },
      metresPerUnit: null,
      ...plan,
    }),
    newExport: async (projectId: string) => ({
      projectId,
      fileKey: await newFile('pdf'),
      label: '',
      fileName: 'Unit 3 Entry.pdf',
      sizeBytes: 40,
      itemCount: 2,
      includedComplete: true,
    }),
    newDraft: (
      projectId: string,
      fields: Partial<ItemFields> = {},
      rest: Partial<ItemDraft> = {},
    ): ItemDraft => ({
      itemId: store.newId(),
      projectId,
      fields: { ...BLANK_ITEM, title: 'Cracked tile', ...fields },
      placement: null,
      photos: [],
      ...rest,
    }),
  };
}

export type TestStore = Awaited<ReturnType<typeof testStore>>;
