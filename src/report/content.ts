import type { CalendarDay } from '../domain/dates';
import type { Item } from '../domain/item';
import { photosOf } from '../domain/photo';
import { itemsInOrder, type ProjectSnapshot, type ReportOptions } from '../domain/report';
import type { ReportPart } from '../domain/report-batch';
import { describeChoice } from '../domain/report-choice';
import { tradeToAsk } from '../domain/report-form';
import { readTiles, type Tiles } from '../domain/tiles';
import { earlierWording } from '../domain/visit';
import type { FileStore } from '../platform/files/types';

/** All that a report may show. Layout never sees the snapshot, so a left-out item cannot leak. */
export interface ReportContent extends ProjectSnapshot {
  options: ReportOptions;
  part?: ReportPart;
  /** The ways in which this is less than the whole list. */
  narrowing: string[];
  /** With one, each open item has a box and a note to fill in. */
  askedTrade: string | null;
}

/** An earlier visit's photos print in a comparison, and where this one took none of the defect. */
function withEarlierPhotos(item: Item, { compare }: ReportOptions): Item {
  const { earlier, photos } = item;
  if (!earlier || (!compare && photosOf(photos, false).length > 0)) return item;
  return { ...item, photos: [...earlier.photos, ...photos] };
}

/** Its items are in the order in which they print. */
export function chooseContent(
  snapshot: ProjectSnapshot,
  options: ReportOptions,
  today: CalendarDay,
  part?: ReportPart,
): ReportContent {
  const inPart = part && new Set(part.itemIds);
  const items = itemsInOrder(snapshot.items, options, today)
    .filter(({ id }) => inPart?.has(id) ?? true)
    .map((item) => withEarlierPhotos(item, options));
  const narrowing = describeChoice(options, snapshot.plans);

  // Leaving out complete items keeps every plan. Any other choice keeps only those with its pins.
  const keepsEveryPlan =
    !part && describeChoice({ ...options, includeComplete: true }, []).length === 0;
  const pinnedOn = new Set(items.map(({ placement }) => placement?.planId));
  const plans = snapshot.plans.filter(({ id }) => keepsEveryPlan || pinnedOn.has(id));
  return {
    ...snapshot,
    plans,
    items,
    options,
    part,
    narrowing,
    removedItems: narrowing.length > 0 ? [] : snapshot.removedItems,
    askedTrade: tradeToAsk({ ...snapshot, items }, options),
  };
}

/** By the plan's id. */
export async function tilesFor(
  { plans }: ProjectSnapshot,
  files: FileStore,
): Promise<Map<string, Tiles>> {
  const tiled = plans.filter(({ tilesKey }) => tilesKey);
  const read = tiled.map(async ({ id, tilesKey }) => {
    const file = await files.open(tilesKey!);
    return [id, await readTiles(file.read).finally(() => file.release())] as const;
  });
  return new Map(await Promise.all(read));
}

/** Every text of the user's that the report prints. Fonts are loaded for these alone. */
export function typedTexts(content: ReportContent): string[] {
  const { project, plans, shapes, items, options, company, signatures, narrowing } = content;
  return [
    options.title,
    project.name,
    project.address,
    project.client,
    project.preparedBy,
    project.notes,
    company.details,
    ...narrowing,
    ...signatures.map(({ name }) => name),
    ...plans.flatMap(({ id, name }) => [
      name,
      ...(shapes[id] ?? []).map((shape) => shape.text ?? ''),
    ]),
    ...items.flatMap((item) => [
      item.title,
      item.description,
      item.locationNote,
      item.trade,
      item.closingNote,
      options.compare ? earlierWording(item) : '',
      ...item.photos.flatMap(({ markup }) => markup?.caption ?? []),
    ]),
  ];
}
