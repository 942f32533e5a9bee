import { z } from 'zod';
import type { CalendarDay } from './dates';
import { itemFieldsSchema, PRIORITY_LABELS, type Item } from './item';
import type { Plan } from './plan';
import type { ProjectKind } from './project';
import { byName, foldName } from './text';
import { WORDS } from './words';

/** Which items go in. An empty list allows any; the name '' stands for items that have none. */
export const reportChoiceSchema = z.object({
  includeOpen: z.boolean(),
  includeComplete: z.boolean(),
  overdueOnly: z.boolean(),
  trades: z.array(z.string()),
  rooms: z.array(z.string()),
  planIds: z.array(z.string()),
  priorities: z.array(itemFieldsSchema.shape.priority),
});

export type ReportChoice = z.infer<typeof reportChoiceSchema>;

export const EVERY_ITEM: ReportChoice = {
  includeOpen: true,
  includeComplete: true,
  overdueOnly: false,
  trades: [],
  rooms: [],
  planIds: [],
  priorities: [],
};

export const NO_NAME = { trade: 'No trade', room: 'No room', plan: 'No plan' };

export type Grouping = 'trade' | 'room';

/** "Bedroom 2, north wall" is in Bedroom 2. */
export function roomOf({ locationNote }: Pick<Item, 'locationNote'>): string {
  return locationNote.split(/[,;،，、\n]| [-–—] /)[0]!.trim();
}

export function isOverdue(item: Pick<Item, 'status' | 'dueDate'>, today: CalendarDay): boolean {
  return item.status === 'open' && item.dueDate !== null && item.dueDate < today;
}

function allows(
  names: readonly string[],
  fold: (name: string) => string,
): (name: string) => boolean {
  const allowed = new Set(names.map(fold));
  return (name) => allowed.size === 0 || allowed.has(fold(name));
}

export function chooseItems(
  items: readonly Item[],
  choice: ReportChoice,
  today: CalendarDay,
): Item[] {
  const allowsTrade = allows(choice.trades, foldName);
  const allowsRoom = allows(choice.rooms, foldName);
  const allowsPlan = allows(choice.planIds, String);
  const allowsPriority = allows(choice.priorities, String);
  return items.filter(
    (item) =>
      (item.status === 'open' ? choice.includeOpen : choice.includeComplete) &&
      (!choice.overdueOnly || isOverdue(item, today)) &&
      allowsTrade(item.trade) &&
      allowsRoom(roomOf(item)) &&
      allowsPlan(item.placement?.planId ?? '') &&
      allowsPriority(item.priority),
  );
}

export interface ItemGroup<Member = Item> {
  /** As its first item spells it, or '' for items that have none. */
  name: string;
  items: Member[];
}

/** In order of name, with the nameless group last. Items keep their order within a group. */
export function groupItems<Member extends Pick<Item, 'trade' | 'locationNote'>>(
  items: readonly Member[],
  by: Grouping,
): ItemGroup<Member>[] {
  const groups = new Map<string, ItemGroup<Member>>();
  for (const item of items) {
    const name = by === 'trade' ? item.trade : roomOf(item);
    const group = groups.get(foldName(name)) ?? { name, items: [] };
    group.items.push(item);
    groups.set(foldName(name), group);
  }
  return [...groups.values()].sort(
    (a, b) => Number(a.name === '') - Number(b.name === '') || byName.compare(a.name, b.name),
  );
}

/** A phrase for each way in which the choice narrows the list. None if it takes every item. */
export function describeChoice(
  choice: ReportChoice,
  plans: readonly Plan[],
  kind: ProjectKind = 'defects',
): string[] {
  const { status } = WORDS[kind];
  const planNames = choice.planIds.map((id) => plans.find((plan) => plan.id === id)?.name ?? '');
  const list = (label: string, names: string[], nameless: string): string | false =>
    names.length > 0 && `${label}: ${names.map((name) => name || nameless).join(', ')}`;
  return [
    list('Trade', choice.trades, NO_NAME.trade),
    list('Room', choice.rooms, NO_NAME.room),
    list('Plan', planNames, NO_NAME.plan),
    list(
      'Priority',
      choice.priorities.map((priority) => PRIORITY_LABELS[priority]),
      '',
    ),
    choice.overdueOnly && 'Overdue items only',
    !choice.includeComplete && !choice.overdueOnly && `${status.open} items only`,
    !choice.includeOpen && `${status.complete} items only`,
  ].filter((phrase) => phrase !== false);
}

/** Leaving out complete items keeps every plan and room. Any other choice keeps only its own. */
export function keepsEveryPlace(choice: ReportChoice): boolean {
  return describeChoice({ ...choice, includeComplete: true }, []).length === 0;
}
