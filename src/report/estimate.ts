import type { FileKey } from '../domain/file-key';
import type { Item } from '../domain/item';
import type { Photo } from '../domain/photo';
import type { Plan } from '../domain/plan';
import type { ProjectSnapshot, ReportOptions } from '../domain/report';
import type { Fitting } from '../domain/report-batch';
import { hasEntries, NO_CHECKLIST } from '../domain/report-checklist';
import { checklistPieces } from './checklist-pieces';
import { chooseContent, tilesFor, type ReportContent } from './content';
import { tilesUnder } from './layout/close-up';
import type { PinnedItem } from './layout/plan-picture';
import { bytesOf, split, sum, type Need, type Piece } from './split';
import { writeContent, type ReportJob } from './write-report';

export interface EstimateJob extends Pick<ReportJob, 'files' | 'fonts' | 'now' | 'signal'> {
  limitBytes: number;
  /** What each plan's sheet adds to a report. Keep it between calls: finding out copies the plan. */
  sheetSizes: Map<string, number>;
}

export interface Estimate extends Fitting {
  sizeBytes: number;
}

/** The text of this many items is really written, and stands for the rest. */
const SAMPLE_SIZE = 60;
/** A picture's object, and the commands that place it. */
const PICTURE_OVERHEAD = 330;
/** An item's structure weighs about as much as this many characters. */
const ITEM_CHARACTERS = 700;
/** And so do its box and its note field. */
const FIELD_CHARACTERS = 800;
const PART_SAFETY = 0.95;
const NOWHERE = { write: async () => {}, finish: async () => {}, abort: async () => {} };

const textWeightOf = ({ title, description, locationNote, trade, closingNote }: Item): number =>
  ITEM_CHARACTERS +
  title.length +
  description.length +
  locationNote.length +
  trade.length +
  closingNote.length;
const needOf = ({ printKey, printBytes }: Photo): Need => [printKey, printBytes + PICTURE_OVERHEAD];

export async function estimateReport(
  snapshot: ProjectSnapshot,
  options: ReportOptions,
  job: EstimateJob,
): Promise<Estimate> {
  const { files, sheetSizes, limitBytes } = job;
  const content = chooseContent(snapshot, options, job.now);
  const { items, plans, company } = content;
  const weightOf = (item: Item): number =>
    textWeightOf(item) + (content.askedTrade && item.status === 'open' ? FIELD_CHARACTERS : 0);
  const bare = {
    ...content,
    checklist: NO_CHECKLIST,
    whole: { items: [], checklist: NO_CHECKLIST },
  };
  const sizeOf = async (changes: Partial<ReportContent>, withPictures = false): Promise<number> =>
    (await writeContent({ ...bare, ...changes }, { ...job, output: NOWHERE }, withPictures))
      .sizeBytes;
  const fileSize = async (key: FileKey | null | undefined): Promise<number> => {
    const file = key ? await files.open(key) : null;
    file?.release();
    return file ? file.sizeBytes + PICTURE_OVERHEAD : 0;
  };

  // Text: a line through two real reports. The smaller has enough items to have paid for the fonts.
  const sample = items.filter((_, index) => index % Math.ceil(items.length / SAMPLE_SIZE) === 0);
  const few = sample.filter((_, index) => index % 4 === 0);
  const sampleBytes = await sizeOf({ items: sample });
  const weights = [few, sample].map((some) => sum(some.map(weightOf))) as [number, number];
  const perWeight =
    weights[1] > weights[0]
      ? (sampleBytes - (await sizeOf({ items: few }))) / (weights[1] - weights[0])
      : 0;
  const checklistBytes = hasEntries(content.checklist)
    ? (await sizeOf({ ...content, items: sample })) - sampleBytes
    : 0;

  const planBytes = new Map<string, { sheet: number; thumbnail: number }>();
  for (const plan of plans) {
    const key = `${plan.pictureKey}`;
    if (plan.pictureKey && !sheetSizes.has(key)) {
      const alone = {
        items: [],
        plans: [{ ...plan, thumbnailKey: null }],
        company: { details: '', logo: null },
      };
      sheetSizes.set(key, (await sizeOf(alone, true)) - (await sizeOf(alone)));
    }
    planBytes.set(plan.id, {
      sheet: sheetSizes.get(key) ?? 0,
      thumbnail: await fileSize(plan.thumbnailKey),
    });
  }

  const tiles = await tilesFor(content, files);
  const plansById = new Map(plans.map((plan) => [plan.id, plan]));
  const sheetOf = (plan: Plan): Need => [`sheet ${plan.pictureKey}`, planBytes.get(plan.id)!.sheet];
  function pieceOf(item: Item): Piece {
    const plan = plansById.get(item.placement?.planId ?? '');
    const cut = plan && tiles.get(plan.id);
    const under = cut ? tilesUnder(plan, item as PinnedItem, cut) : [];
    const needs = [
      ...item.photos.map(needOf),
      ...(plan ? [sheetOf(plan)] : []),
      ...under.map(({ key, range }): Need => [
        `${key} ${range!.offset}`,
        range!.length + PICTURE_OVERHEAD,
      ]),
    ];
    return { ids: [item.id], textBytes: perWeight * weightOf(item), needs };
  }

  const pinnedOn = new Set(items.map(({ placement }) => placement?.planId));
  const groups = (): Piece[][] => [
    ...checklistPieces(content, checklistBytes, needOf),
    ...plans
      .filter(({ id }) => !pinnedOn.has(id))
      .map((plan) => [{ ids: [plan.id], textBytes: 0, needs: [sheetOf(plan)] }]),
    ...items.map((item) => [pieceOf(item)]),
  ];
  const fixed = sampleBytes - perWeight * weights[1] + (await fileSize(company.logo?.fileKey));
  const thumbnails = [...planBytes.values()].map(({ thumbnail }) => thumbnail);
  const sizeBytes = Math.round(fixed + (thumbnails[0] ?? 0) + bytesOf(groups().flat()));
  const safeBytes = limitBytes * PART_SAFETY;
  if (sizeBytes <= safeBytes) return { sizeBytes, parts: [], planPictures: {} };

  const partBytes = safeBytes - fixed - Math.max(0, ...thumbnails);
  const planPictures: Fitting['planPictures'] = {};
  for (const plan of plans) {
    const { sheet, thumbnail } = planBytes.get(plan.id)!;
    const others = items.reduce(
      (most, item) =>
        item.placement?.planId === plan.id
          ? Math.max(most, bytesOf([pieceOf(item)]) - sheet)
          : most,
      0,
    );
    const lighter = lighterSheet(
      sheet,
      [plan.pictureKey, await fileSize(plan.pictureKey)],
      [plan.thumbnailKey, thumbnail],
      partBytes - others,
    );
    if (!lighter) continue;
    planPictures[plan.id] = lighter[0]!;
    planBytes.set(plan.id, { sheet: lighter[1], thumbnail });
  }
  return { sizeBytes, parts: split(groups(), partBytes), planPictures };
}

type Picture = [key: FileKey | null, bytes: number];

/** Null if the sheet itself will do. The thumbnail is soft, so it is a last resort. */
function lighterSheet(
  sheetBytes: number,
  picture: Picture,
  thumbnail: Picture,
  room: number,
): Picture | null {
  if (Math.min(sheetBytes, picture[1]) > room)
    return thumbnail[0] && thumbnail[1] < sheetBytes ? thumbnail : null;
  // Every part repeats it, so a sheet that only just fits would make a great many.
  return sheetBytes > room / 2 && picture[1] < sheetBytes ? picture : null;
}
