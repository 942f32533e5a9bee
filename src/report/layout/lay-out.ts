import { spellDay } from '../../domain/dates';
import type { Item } from '../../domain/item';
import { groupItems, NO_NAME } from '../../domain/report-choice';
import { countOf } from '../../domain/text';
import type { Breathe } from '../breathe';
import { instructionRows, withAnswerRow } from '../form/answer-rows';
import { comparisonGroups } from './comparison';
import { layOutCover } from './cover';
import { Flow, gap, keptWithNext, type Row } from './flow';
import { continuedRow, itemBlock } from './item-block';
import { itemTable } from './item-table';
import { TYPE } from './look';
import { anchor, tagged, text, textEndingAt, type Mark, type Page } from './marks';
import { layOutPlanPages } from './plan-page';
import type { PinnedItem } from './plan-picture';
import { pageHeading, type Setting } from './setting';
import { signOffRows } from './sign-off';

/** Places everything without reading a picture, so every page number is known before painting. */
export async function layOut(
  setting: Setting,
  breathe: Breathe,
  onProgress: (fraction: number) => void,
): Promise<Page[]> {
  const { plans, items, options } = setting.content;
  const cover = layOutCover(setting);
  const flow = new Flow(setting.body);

  const pinned = new Map<string | undefined, Item[]>(plans.map(({ id }) => [id, []]));
  for (const item of items) pinned.get(item.placement?.planId)?.push(item);
  for (const plan of plans) {
    layOutPlanPages(setting, flow, plan, pinned.get(plan.id) as PinnedItem[]);
    await breathe();
  }
  if (setting.hasSummary) await layOutSummary(setting, flow, breathe);

  flow.endPage();
  flow.add(instructionRows(setting));
  const { order } = options;
  const groups = options.compare
    ? comparisonGroups(setting.content)
    : order === 'number'
      ? [{ name: 'Items', items }]
      : groupItems(items, order).map((group) => ({ ...group, name: group.name || NO_NAME[order] }));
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
      await breathe();
    }
  }
  if (items.length > 0) flow.add(signOffRows(setting));

  return numbered(setting, [...cover, ...flow.pages]);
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
async function layOutSummary(setting: Setting, flow: Flow, breathe: Breathe): Promise<void> {
  const { items } = setting.content;
  const { head, row } = itemTable(setting);
  const rows: Row[] = [];
  for (const item of items) {
    rows.push(row(item));
    await breathe();
  }
  const top = [countedHeading(setting, 'summary', 'Summary', items.length), gap(4), head()];
  flow.add([...keptWithNext([...top, ...rows.slice(0, 5)]), ...rows.slice(5)], head);
}

/** Adds footers, and fills in the page numbers that tables left open. */
function numbered({ content: { project, part }, type, body }: Setting, pages: Page[]): Page[] {
  const pageOf = new Map<string, number>();
  pages.forEach((page, index) => {
    for (const mark of page) if (mark.kind === 'anchor') pageOf.set(mark.name, index + 1);
  });
  const filledIn = (mark: Mark): Mark => {
    if (mark.kind !== 'text' || !mark.pageOf) return mark;
    const line = type.line(String(pageOf.get(mark.pageOf)), mark.line.style);
    return { ...mark, line, x: mark.x - line.width };
  };

  const top = body.y + body.height + 16;
  const name = type.line(project.name, TYPE.label, body.width / 2);
  const partName = part ? `  ·  Part ${part.number} of ${part.of}` : '';
  const date = type.line(`·  Inspected ${spellDay(project.inspectionDate)}${partName}`, TYPE.label);
  return pages.map((page, index) => {
    const footer = [
      ...(index > 0 ? [text(name, body.x, top), text(date, body.x + name.width + 4, top)] : []),
      textEndingAt(
        type.line(`Page ${index + 1} of ${pages.length}`, TYPE.label),
        body.x + body.width,
        top,
      ),
    ];
    return [...page.map(filledIn), ...tagged(null, footer)];
  });
}
