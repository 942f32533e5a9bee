import type { CalendarDay } from '../domain/dates';
import type { Item } from '../domain/item';
import { photosOf } from '../domain/photo';
import type { Plan } from '../domain/plan';
import { itemsInOrder, type ProjectSnapshot, type ReportOptions } from '../domain/report';
import type { ReportPart } from '../domain/report-batch';
import {
  checklistWith,
  chooseChecklist,
  hasEntries,
  reportedPhotos,
  type ReportedChecklist,
} from '../domain/report-checklist';
import { describeChoice, keepsEveryPlace } from '../domain/report-choice';
import { tradeToAsk } from '../domain/report-form';
import { readTiles, type Tiles } from '../domain/tiles';
import { earlierWording, overdueDay } from '../domain/visit';
import type { FileStore } from '../platform/files/types';

/** All that a report may show. Layout never sees the snapshot, so a left-out item cannot leak. */
export interface ReportContent extends Omit<ProjectSnapshot, 'checklist'> {
  checklist: ReportedChecklist;
  options: ReportOptions;
  part?: ReportPart;
  overdueOn: CalendarDay;
  /** What all the parts hold between them. */
  whole: { items: Item[]; checklist: ReportedChecklist };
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

function withChosenPicture(plan: Plan, { planPictures }: ReportOptions): Plan {
  const pictureKey = planPictures?.[plan.id];
  return pictureKey ? { ...plan, pictureKey, fileKey: null } : plan;
}

/** Its items are in the order in which they print. */
export function chooseContent(
  snapshot: ProjectSnapshot,
  options: ReportOptions,
  now: Date,
  part?: ReportPart,
): ReportContent {
  const overdueOn = overdueDay(snapshot.visit, now);
  const chosen = itemsInOrder(snapshot.items, options, overdueOn);
  const whole = { items: chosen, checklist: chooseChecklist(snapshot, options, chosen) };
  const isHere = ({ id }: { id: string }): boolean => !part || part.holders.get(id) === part.number;
  const items = chosen.filter(isHere).map((item) => withEarlierPhotos(item, options));
  const narrowing = describeChoice(options, snapshot.plans, snapshot.project.kind);
  const removedItems = narrowing.length > 0 ? [] : snapshot.removedItems;
  if (options.includeChecklist === false && snapshot.checklist)
    narrowing.push('The checklist is left out');

  const keepsEveryPlan = keepsEveryPlace(options);
  const pinnedOn = new Set(items.map(({ placement }) => placement?.planId));
  return {
    ...snapshot,
    plans: snapshot.plans
      .filter((plan) => pinnedOn.has(plan.id) || (keepsEveryPlan && isHere(plan)))
      .map((plan) => withChosenPicture(plan, options)),
    items,
    checklist: checklistWith(whole.checklist, isHere),
    whole,
    options,
    part,
    overdueOn,
    narrowing,
    removedItems,
    askedTrade: tradeToAsk({ ...snapshot, items }, options),
  };
}

/** By the plan's id. */
export async function tilesFor(
  { plans }: ReportContent,
  files: FileStore,
): Promise<Map<string, Tiles>> {
  const tiled = plans.filter(({ tilesKey }) => tilesKey);
  const read = tiled.map(async ({ id, tilesKey }) => {
    const file = await files.open(tilesKey!);
    return [id, await readTiles(file.read).finally(() => file.release())] as const;
  });
  return new Map(await Promise.all(read));
}

/** Any part may name what another holds. */
function checklistTexts({ whole: { checklist, items } }: ReportContent): string[] {
  if (!hasEntries(checklist)) return [];
  return [
    ...checklist.rooms.flatMap(({ name, notes, parts }) => [
      name,
      ...notes,
      ...parts.map((part) => part.name),
    ]),
    ...checklist.readings.flatMap(({ name, values }) => [name, ...values]),
    ...reportedPhotos(checklist).flatMap(({ markup }) => markup?.caption ?? []),
    ...items.flatMap(({ title, locationNote }) => [title, locationNote]),
  ];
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
    ...checklistTexts(content),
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
