import { createHash } from 'node:crypto';
import { BLANK_ITEM } from '../../src/domain/item';
import { BLANK_PLAN } from '../../src/domain/sketch';
import type { FileStore } from '../../src/platform/files/types';
import type { Store } from '../../src/storage/store';
import { aShape } from './shapes';

interface Kit {
  store: Store;
  files: FileStore;
}

/** A project that has a row in every table, with a few bytes of text for each file. */
export async function fillStore({ store, files }: Kit, name = 'Café 3/4') {
  async function newFile(extension: 'jpg' | 'pdf' | 'tiles', content: string) {
    const key = store.newFileKey(extension);
    await files.write(key, new TextEncoder().encode(content));
    return key;
  }
  const newPhoto = async (content: string) => ({
    id: store.newId(),
    fileKey: await newFile('jpg', content),
    printKey: await newFile('jpg', `${content}, for print`),
    printBytes: 18,
    thumbnailKey: await newFile('jpg', `${content}, small`),
    widthPx: 2048,
    heightPx: 1536,
    takenAt: '2026-03-14T09:26:53+10:00',
  });

  await store.saveSettings({
    ...(await store.getSettings()),
    units: 'ft',
    afterPin: 'camera',
    defaultPreparedBy: 'Site office',
  });
  const details = {
    address: '1 Quay Street',
    client: 'Owners',
    preparedBy: 'Site office',
    notes: 'Keys\nat the desk',
  };
  const projectId = await store.createProject({ ...details, name, inspectionDate: '2027-01-06' });
  const plan = await store.addPlan(projectId, {
    name: 'Ground floor',
    source: 'pdf',
    fileKey: await newFile('pdf', 'A plan'),
    pdfPage: 2,
    pictureKey: await newFile('jpg', 'Its picture'),
    thumbnailKey: await newFile('jpg', 'Its thumbnail'),
    sheet: { x: 0, y: 0, width: 842, height: 595.5 },
    metresPerUnit: null,
  });
  await store.setTiles(plan.pictureKey, await newFile('tiles', 'Its tiles'));
  const sketch = await store.addPlan(projectId, BLANK_PLAN);
  const room = aShape(store.newId(), { kind: 'rect', y2: 1000 / 3, text: 'Küche' });
  const door = aShape(store.newId(), {
    kind: 'door',
    x2: 82,
    zIndex: 1,
    wallId: room.id,
    swing: 2,
  });
  await store.changeSketch(sketch.id, {
    ...sketch,
    put: [room, door],
    removedIds: [],
    carry: null,
  });

  const draft = (fields, rest = {}) => ({
    itemId: store.newId(),
    projectId,
    fields: { ...BLANK_ITEM, title: 'Cracked tile', ...fields },
    placement: null,
    photos: [],
    ...rest,
  });
  const placement = { planId: plan.id, at: { x: 0.1, y: 2 / 3 } };
  const photos = [
    await newPhoto('PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06 in a photo'),
    {
      ...(await newPhoto('A photo')),
      markup: {
        marks: [
          {
            kind: 'arrow',
            points: [
              [0.1, 0.2],
              [0.5, 0.5],
            ],
          },
        ],
        caption: 'Here',
      },
    },
  ];
  const { id: itemId } = await store.saveItem(
    draft(
      { description: '裂缝 <5 mm', trade: 'Tiler', dueDate: '2027-02-01' },
      { placement, photos },
    ),
  );
  await store.saveItem(
    draft(
      { title: '../..\\CON', status: 'complete', priority: 'high', closingNote: 'Done' },
      { photos: [{ ...(await newPhoto('Another')), isAfter: true }] },
    ),
  );
  const claim = { itemId, trade: 'Tiler', isFixed: true, issuedAt: '2027-01-06T09:00:00.000Z' };
  await store.acceptClaims(projectId, [{ ...claim, note: '' }]);
  await store.rejectClaims(projectId, itemId);
  await store.acceptClaims(projectId, [{ ...claim, note: 'Плитка заменена' }]);
  await store.restoreItemStatus(itemId, {
    status: 'complete',
    completedAt: '2026-01-01T00:00:00.000Z',
  });
  await store.setItemStatus(itemId, 'open');
  await store.deleteItem((await store.saveItem(draft({}))).id);
  await store.saveDraft(draft({ title: 'Half writ' }, { photos: [await newPhoto('In a draft')] }));
  const report = {
    fileName: 'Report.pdf',
    label: 'Tiler report',
    sizeBytes: 8,
    itemCount: 2,
    includedComplete: true,
  };
  await store.addExport({ ...report, projectId, fileKey: await newFile('pdf', 'A report') });
  await store.addSignature(projectId, {
    name: 'The tenant',
    party: 'tenant',
    path: 'M1.5 1Q2 2 3 3L9 9',
  });
  await store.setLogo({ fileKey: await newFile('jpg', 'A logo'), widthPx: 600, heightPx: 200 });
  await store.editSuggestions([{ title: 'Mould', trade: 'Roofer', isHidden: false }]);

  const cellar = { name: 'Cellar', parts: 'Walls\nFloor\nSteps' };
  await store.editTemplates([{ ...cellar, isHidden: false }]);
  await store.addRooms(projectId, [cellar]);
  const { rooms, readings } = await store.getChecklist(projectId);
  await store.answerParts(projectId, rooms[0].id, [
    { name: 'Walls', faults: ['dirty', 'damaged'] },
    { name: 'Floor', faults: [] },
  ]);
  await store.setRoomNote(projectId, rooms[0].id, 'Smells damp');
  await store.setReading(projectId, readings[0].id, '004512.5');
  await store.addOverviewPhoto(projectId, rooms[0].id, await newPhoto('A room'));
  await store.addOverviewPhoto(projectId, null, await newPhoto('A meter'));
  return projectId;
}

/** A value as JSON, with each file's key replaced by a hash of what the file holds. */
export async function withFileHashes(value: unknown, files: FileStore) {
  const hashes = new Map();
  for (const key of await files.list()) {
    hashes.set(
      key,
      createHash('sha256')
        .update(await files.read(key))
        .digest('hex')
        .slice(0, 16),
    );
  }
  const hashOf = (key) => hashes.get(key) ?? 'missing';
  return JSON.parse(
    JSON.stringify(value, (name, part) => (name.endsWith('Key') && part ? hashOf(part) : part)),
  );
}

/** All that a user can see of the stored data, apart from drafts. */
export async function contentsOf({ store, files }: Kit) {
  const projects = [];
  for (const { id, counts, lastItemNumber } of await store.listProjects()) {
    projects.push({
      counts,
      lastItemNumber,
      ...(await store.snapshot(id)),
      claims: await store.listProjectClaims(id),
      visits: await Promise.all(
        (await store.listVisits(id)).slice(0, -1).map((visit) => store.snapshot(id, visit.id)),
      ),
      checklist: await store.getChecklist(id),
      exports: await store.listExports(id),
    });
  }
  return withFileHashes(
    {
      settings: await store.getSettings(),
      templates: (await store.listTemplates()).filter(({ name }) => name === 'Cellar'),
      suggestions: (await store.getSuggestions()).edits,
      projects,
    },
    files,
  );
}
