import sharp from 'sharp';
import { sourceOf } from '../../src/domain/bytes';
import { BLANK_ITEM, type Item } from '../../src/domain/item';
import type { Photo } from '../../src/domain/photo';
import type { Plan } from '../../src/domain/plan';
import type { ProjectSnapshot, ReportOptions } from '../../src/domain/report';
import { EVERY_ITEM } from '../../src/domain/report-choice';
import { cutTiles } from '../../src/media/plan-tiles';
import type { FileStore, FileWriter } from '../../src/platform/files/types';
import { writeReport, type ReportJob } from '../../src/report/write-report';
import { holdTemporary, nodeImages } from './node-images';
import { nodeFonts } from './node-fonts';
import { readPdf } from './read-pdf';

const CREATED = '2027-01-05T02:00:00.000Z';

export const REPORT_OPTIONS: ReportOptions = {
  title: 'Defect report',
  ...EVERY_ITEM,
  order: 'number',
  paper: 'a4',
  photoSize: 'small',
};

export function anItem(number: number, fields: Partial<Item> = {}): Item {
  return {
    ...BLANK_ITEM,
    id: `item-${number}`,
    projectId: 'project',
    number,
    title: `Defect ${number}`,
    placement: null,
    photos: [],
    outcome: null,
    completedAt: null,
    createdAt: CREATED,
    updatedAt: CREATED,
    ...fields,
  };
}

export function aPhoto(printKey: string, widthPx: number, heightPx: number, takenAt = null): Photo {
  return {
    id: printKey,
    fileKey: '',
    printKey,
    printBytes: 0,
    thumbnailKey: '',
    widthPx,
    heightPx,
    takenAt,
  };
}

export function aPlan(fields: Partial<Plan> = {}): Plan {
  return {
    id: 'plan',
    projectId: 'project',
    name: 'Ground floor',
    source: 'image',
    fileKey: 'plan.jpg',
    pdfPage: null,
    pictureKey: 'plan.jpg',
    thumbnailKey: 'plan.jpg',
    tilesKey: null,
    sheet: { x: 0, y: 0, width: 600, height: 400 },
    metresPerUnit: null,
    sortOrder: 0,
    createdAt: CREATED,
    ...fields,
  };
}

export function aSnapshot(items: Item[], plans: Plan[] = [], fields = {}): ProjectSnapshot {
  const project = {
    id: 'project',
    kind: 'defects',
    name: 'Unit 3 Entry',
    address: '',
    client: '',
    preparedBy: '',
    inspectionDate: '2027-01-05',
    notes: '',
    createdAt: CREATED,
    updatedAt: CREATED,
    ...fields,
  };
  return {
    project,
    visit: {
      id: 'visit',
      number: 1,
      inspectionDate: project.inspectionDate,
      preparedBy: '',
      closedAt: null,
    },
    baseline: null,
    removedItems: [],
    plans,
    items,
    shapes: {},
    units: 'm',
    company: { details: '', logo: null },
    signatures: [],
  };
}

export function filesIn(stored: Record<string, Uint8Array>): FileStore {
  const read = async (key) => stored[key] ?? Promise.reject(new Error(`No file ${key}`));
  return {
    read,
    open: async (key) => ({ ...sourceOf(await read(key)), uri: key, release() {} }),
    write: async (key, bytes) => void (stored[key] = bytes),
  } as FileStore;
}

/** Cuts the plan's picture into tiles, which join the stored files. */
export async function withTiles(plan: Plan, stored: Record<string, Uint8Array>): Promise<Plan> {
  const held = holdTemporary(stored[plan.pictureKey]);
  const images = { decode: (_, ...rest) => nodeImages.decode(held.uri, ...rest) };
  const tools = { files: filesIn(stored), images, newFileKey: () => `${plan.pictureKey}.tiles` };
  return { ...plan, tilesKey: await cutTiles(plan.pictureKey, tools).finally(held.release) };
}

/** Writes a report from files held in memory, and gives its bytes. */
export async function reportOf(
  snapshot: ProjectSnapshot,
  stored: Record<string, Uint8Array> = {},
  options: Partial<ReportOptions> = {},
  job: Partial<ReportJob> = {},
) {
  const chunks: Uint8Array[] = [];
  const files = filesIn(stored);
  const output: FileWriter = {
    write: async (bytes) => void chunks.push(bytes.slice()),
    finish: async () => {},
    abort: async () => {},
  };
  const written = await writeReport(
    snapshot,
    { ...REPORT_OPTIONS, ...options },
    { files, fonts: nodeFonts, output, now: new Date(2027, 0, 6, 9), ...job },
  );
  return { ...written, bytes: new Uint8Array(Buffer.concat(chunks)) };
}

export async function plainJpeg(width: number, height: number): Promise<Uint8Array> {
  const picture = sharp({ create: { width, height, channels: 3, background: '#d8d8d8' } });
  return new Uint8Array(await picture.jpeg().toBuffer());
}

export async function readReport(...request: Parameters<typeof reportOf>) {
  return readPdf((await reportOf(...request)).bytes);
}
