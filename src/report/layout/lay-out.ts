import type { Item } from '../../domain/item';
import type { Photo } from '../../domain/photo';
import { hasEntries, reportedPhotos } from '../../domain/report-checklist';
import { groupItems, NO_NAME } from '../../domain/report-choice';
import { countOf } from '../../domain/text';
import type { Breathe } from '../breathe';
import type { ReportContent } from '../content';
import { instructionRows, withAnswerRow } from '../form/answer-rows';
import { layOutChanges } from './changes';
import { layOutReadings, layOutRoom } from './checklist';
import { comparisonGroups } from './comparison';
import { layOutCover } from './cover';
import { Flow, gap, stacked, type Row } from './flow';
import { itemBlock } from './item-block';
import { itemTable } from './item-table';
import { SECTION_GAP } from './look';
import type { Page } from './marks';
import { layOutPlanPages } from './plan-page';
import type { PinnedItem } from './plan-picture';
import { continuedRow, sectionHeading, type Setting } from './setting';
import { signOffRows } from './sign-off';
import { startOfTable } from './table';

/** The items in the order in which they print, under their headings. */
function itemGroups(content: ReportContent): { name: string; items: Item[] }[] {
  const {
    items,
    options: { order, compare },
  } = content;
  if (compare) return comparisonGroups(content);
  if (order === 'number') return [{ name: 'Items', items }];
  return groupItems(items, order).map((group) => ({
    ...group,
    name: group.name || NO_NAME[order],
  }));
}

export function photosInOrder({ checklist, items }: ReportContent): Photo[] {
  return [...reportedPhotos(checklist), ...items.flatMap(({ photos }) => photos)];
}

/** Hands over each page once it is full, so that a long report is never held whole. */
export async function layOut(
  setting: Setting,
  onPage: (page: Page) => Promise<void>,
  breathe: Breathe,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { plans, items, checklist } = setting.content;
  const flow = new Flow(setting.body);
  const handOver = async (): Promise<void> => {
    for (const page of flow.takeFullPages()) await onPage(page);
    await breathe();
  };

  layOutCover(setting, flow);
  // With nothing else to print, the signatures go on the cover.
  if (items.length > 0 || hasEntries(checklist)) flow.endPage();
  layOutChanges(setting, flow);
  for (const room of checklist.rooms) {
    layOutRoom(setting, flow, room);
    await handOver();
  }
  layOutReadings(setting, flow);

  const pinned = new Map<string | undefined, Item[]>(plans.map(({ id }) => [id, []]));
  for (const item of items) pinned.get(item.placement?.planId)?.push(item);
  for (const plan of plans) {
    layOutPlanPages(setting, flow, plan, pinned.get(plan.id) as PinnedItem[]);
    await handOver();
  }
  if (setting.hasSummary) await layOutSummary(setting, flow, handOver);

  if (setting.hasSummary) flow.add([gap(SECTION_GAP)]);
  else if (items.length > 0) flow.endPage();
  flow.add(instructionRows(setting));
  const groups = itemGroups(setting.content);
  const plansById = new Map(plans.map((plan) => [plan.id, plan]));
  let done = 0;
  for (const [groupIndex, group] of groups.entries()) {
    for (const [index, item] of group.items.entries()) {
      const block = itemBlock(setting, item, plansById.get(item.placement?.planId ?? ''));
      if (index === 0) {
        // The heading's own rule takes the place of the first block's.
        block[0]!.marks = block[0]!.marks.filter(({ kind }) => kind === 'anchor');
        block.unshift(
          gap(groupIndex && 12),
          sectionHeading(
            setting,
            `group-${groupIndex}`,
            group.name,
            countOf(group.items.length, 'item'),
          ),
        );
      }
      flow.add(withAnswerRow(setting, item, block), () =>
        continuedRow(setting, `Item ${item.number}`),
      );
      onProgress(done++ / items.length);
      await handOver();
    }
  }
  flow.add(signOffRows(setting));
  for (const page of flow.pages) await onPage(page);
}

/** It starts in the room under the last plan, if a few of its lines fit there. */
async function layOutSummary(
  setting: Setting,
  flow: Flow,
  handOver: () => Promise<void>,
): Promise<void> {
  const { items, plans } = setting.content;
  const { head, row } = itemTable(setting);
  const top = [
    gap(plans.length > 0 ? 0 : SECTION_GAP),
    sectionHeading(setting, 'summary', 'Summary', countOf(items.length, 'item')),
    gap(4),
    head(),
  ];
  const continued = (): Row => stacked([continuedRow(setting, 'Summary'), head()]);
  const first = items.slice(0, 6).map(row);
  flow.add(startOfTable(top, first, first.length), continued);
  for (const item of items.slice(first.length)) {
    flow.add([row(item)], continued, true);
    await handOver();
  }
}
