import { spellDay } from '../../domain/dates';
import { countOf } from '../../domain/text';
import type { Breathe } from '../breathe';
import { layOutCover } from './cover';
import { Flow, type Row } from './flow';
import { continuedRow, itemBlock } from './item-block';
import { TYPE } from './look';
import { text, textEndingAt, type Mark, type Page } from './marks';
import { layOutPlanPage, type PinnedItem } from './plan-page';
import { pageHeading, type Setting } from './setting';

/** Places everything without reading a picture, so every page number is known before painting. */
export async function layOut(
  setting: Setting,
  breathe: Breathe,
  onProgress: (fraction: number) => void,
): Promise<Page[]> {
  const { plans, items } = setting.content;
  const pages = layOutCover(setting);
  const firstItemPage = pages.length + plans.length + 1;

  const planNames = new Map(plans.map((plan) => [plan.id, plan.name]));
  const pinned = new Map<string, PinnedItem[]>(plans.map((plan) => [plan.id, []]));
  const pageOfItem = new Map<string, number>();
  const flow = new Flow(setting.body);

  for (const [index, item] of items.entries()) {
    const { placement } = item;
    const block = itemBlock(setting, item, placement ? planNames.get(placement.planId) : undefined);
    if (index === 0) {
      // The heading's own rule takes the place of the first block's.
      block[0]!.marks = [];
      block.unshift(itemsHeading(setting));
    }
    pageOfItem.set(item.id, firstItemPage + flow.add(block, () => continuedRow(setting, item)));
    if (placement) pinned.get(placement.planId)?.push({ ...item, placement });
    onProgress(index / items.length);
    await breathe();
  }

  for (const plan of plans) {
    pages.push(layOutPlanPage(setting, plan, pinned.get(plan.id)!, pageOfItem));
    await breathe();
  }

  const all = [...pages, ...flow.pages];
  const footer = footerFor(setting, all.length);
  all.forEach((page, index) => page.push(...footer(index + 1)));
  return all;
}

function itemsHeading(setting: Setting): Row {
  const { content, type, body } = setting;
  const count = type.line(countOf(content.items.length, 'item'), TYPE.fact);
  const marks = [textEndingAt(count, body.x + body.width, 6.5)];
  return pageHeading(setting, 'Items', { marks, width: count.width });
}

function footerFor(
  { content: { project }, type, body }: Setting,
  pageCount: number,
): (pageNumber: number) => Mark[] {
  const top = body.y + body.height + 16;
  const name = type.line(project.name, TYPE.label, body.width / 2);
  const date = type.line(`·  Inspected ${spellDay(project.inspectionDate)}`, TYPE.label);
  return (pageNumber) => [
    ...(pageNumber > 1 ? [text(name, body.x, top), text(date, body.x + name.width + 4, top)] : []),
    textEndingAt(
      type.line(`Page ${pageNumber} of ${pageCount}`, TYPE.label),
      body.x + body.width,
      top,
    ),
  ];
}
