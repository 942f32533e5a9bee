import type { Item } from '../../domain/item';
import { groupItems, NO_NAME } from '../../domain/report-choice';
import { countOf } from '../../domain/text';
import type { Breathe } from '../breathe';
import type { ReportContent } from '../content';
import { instructionRows, withAnswerRow } from '../form/answer-rows';
import { comparisonGroups } from './comparison';
import { layOutCover } from './cover';
import { Flow, gap, keptWithNext, type Row } from './flow';
import { continuedRow, itemBlock } from './item-block';
import { itemTable } from './item-table';
import { TYPE } from './look';
import { anchor, textEndingAt, type Page } from './marks';
import { layOutPlanPages } from './plan-page';
import type { PinnedItem } from './plan-picture';
import { pageHeading, type Setting } from './setting';
import { signOffRows } from './sign-off';

/** The items in the order in which they print, under their headings. */
export function itemGroups(content: ReportContent): { name: string; items: Item[] }[] {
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

/** Hands over each page once it is full, so that a long report is never held whole. */
export async function layOut(
  setting: Setting,
  onPage: (page: Page) => Promise<void>,
  breathe: Breathe,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { plans, items } = setting.content;
  for (const page of layOutCover(setting)) await onPage(page);
  const flow = new Flow(setting.body);
  const handOver = async (): Promise<void> => {
    for (const page of flow.takeFullPages()) await onPage(page);
    await breathe();
  };

  const pinned = new Map<string | undefined, Item[]>(plans.map(({ id }) => [id, []]));
  for (const item of items) pinned.get(item.placement?.planId)?.push(item);
  for (const plan of plans) {
    layOutPlanPages(setting, flow, plan, pinned.get(plan.id) as PinnedItem[]);
    await handOver();
  }
  if (setting.hasSummary) await layOutSummary(setting, flow, handOver);

  flow.endPage();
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
          countedHeading(setting, `group-${groupIndex}`, group.name, group.items.length),
        );
      }
      flow.add(withAnswerRow(setting, item, block), () => continuedRow(setting, item));
      onProgress(done++ / items.length);
      await handOver();
    }
  }
  if (items.length > 0) flow.add(signOffRows(setting));
  for (const page of flow.pages) await onPage(page);
}

function countedHeading(
  setting: Setting,
  anchorName: string,
  title: string,
  itemCount: number,
): Row {
  const { type, body } = setting;
  const count = type.line(countOf(itemCount, 'item'), TYPE.fact);
  const heading = pageHeading(setting, title, {
    marks: [textEndingAt(count, body.x + body.width, 6.5)],
    width: count.width,
  });
  return { ...heading, marks: [anchor(anchorName, 0, { title, level: 0 }), ...heading.marks] };
}

/** It starts in the room under the last plan, if a few of its lines fit there. */
async function layOutSummary(
  setting: Setting,
  flow: Flow,
  handOver: () => Promise<void>,
): Promise<void> {
  const { items } = setting.content;
  const { head, row } = itemTable(setting);
  const top = [countedHeading(setting, 'summary', 'Summary', items.length), gap(4), head()];
  const first = items.slice(0, 6).map(row);
  flow.add([...keptWithNext([...top, ...first.slice(0, -1)]), ...first.slice(-1)], head);
  for (const item of items.slice(first.length)) {
    flow.add([row(item)], head, true);
    await handOver();
  }
}
