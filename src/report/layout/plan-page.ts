import { fitInside, type Box } from '../../domain/coordinates';
import type { Item } from '../../domain/item';
import { pinMark } from '../../domain/pin-mark';
import type { Plan } from '../../domain/plan';
import { countItems } from '../../domain/report';
import { shownPart } from '../../domain/sketch';
import { WORDS } from '../../domain/words';
import { detailKeys, detailsIn, type Detail } from './details';
import { gap, keptWithNext, totalHeight, type Flow, type Row } from './flow';
import { itemTable } from './item-table';
import { LabelRoom } from './label-room';
import { TYPE } from './look';
import { anchor, frame, tagged, textEndingAt, type Mark } from './marks';
import { dotBox, pinLabels } from './pin-labels';
import {
  drawnMarks,
  onPage,
  SCALE_BAR_HEIGHT,
  scaleBarMarks,
  sheetMarks,
  spotOf,
  type PinnedItem,
} from './plan-picture';
import { pageHeading, type Setting } from './setting';

/** Room for the head of a pin on the sheet's top edge. */
const HEADROOM = 26;
const KEY_GAP = 18;

interface Sheet {
  title: string;
  start: Mark;
  region: Box;
  items: readonly PinnedItem[];
  /** Whether crowds of pins get details of their own. */
  mayEnlarge?: boolean;
}

function layOutSheet(
  setting: Setting,
  flow: Flow,
  plan: Plan,
  { title, start, region, items, mayEnlarge }: Sheet,
): Detail[] {
  const { type, body } = setting;
  const heading = pageHeading(setting, title, legend(setting, items), mayEnlarge ? undefined : 1);
  const barHeight = plan.metresPerUnit ? SCALE_BAR_HEIGHT : 0;
  const height = Math.floor(body.height - heading.height - HEADROOM) - barHeight;
  const box = { ...fitInside(region, { ...body, height }), y: 0 };
  const window = { plan, region, box };

  const details = mayEnlarge ? detailsIn(window, items) : [];
  const elsewhere = new Set(details.flatMap((detail) => detail.items));
  const spots = items
    .filter((item) => !elsewhere.has(item))
    .map((item) => ({ item, ...onPage(window, spotOf(plan, item)) }));
  const room = new LabelRoom({ ...body, y: 4 - HEADROOM, height: box.height + HEADROOM - 4 });
  for (const item of elsewhere) room.take(dotBox(onPage(window, spotOf(plan, item))));
  const pins = pinLabels(type, spots, room);
  const keys = detailKeys(setting, window, details, room, pins.covered);
  const figure = [
    ...sheetMarks(window),
    ...drawnMarks(setting, window),
    frame(box),
    ...scaleBarMarks(setting, window, box.height),
    ...keys.figure,
    ...pins.figure,
  ];

  flow.add([
    ...keptWithNext([{ ...heading, marks: [start, ...heading.marks] }, gap(HEADROOM)]),
    {
      height: box.height + barHeight,
      marks: [
        ...tagged({ type: 'Figure', alt: `${title}, with ${items.length} pinned` }, figure),
        ...keys.links,
        ...pins.links,
      ],
    },
    gap(KEY_GAP),
  ]);
  return details;
}

/** A short report lists a plan's items under it, if they fit. A longer one has its summary. */
function keyRows(setting: Setting, items: readonly Item[], room: number): Row[] {
  if (setting.hasSummary || items.length === 0) return [];
  const table = itemTable(setting);
  const rows = [table.head(), ...items.map(table.row)];
  return totalHeight(rows) <= room ? rows : [];
}

/** The plan's page, and then an enlarged detail of each crowd of pins on it. */
export function layOutPlanPages(
  setting: Setting,
  flow: Flow,
  plan: Plan,
  items: readonly PinnedItem[],
): void {
  const region = shownPart(
    plan,
    setting.content.shapes[plan.id] ?? [],
    items.map(({ placement }) => placement.at),
  );
  const start = anchor(`plan-${plan.id}`, 0, { title: plan.name, level: 0 });
  flow.endPage();
  const details = layOutSheet(setting, flow, plan, {
    title: plan.name,
    start,
    region,
    items,
    mayEnlarge: true,
  });

  for (const { name, anchorName, ...detail } of details) {
    const start = anchor(anchorName, 0, { title: `Detail ${name}`, level: 1 });
    layOutSheet(setting, flow, plan, { ...detail, title: `Detail ${name} of ${plan.name}`, start });
  }
  flow.add(keyRows(setting, items, flow.room));
}

function legend(
  { content, type, body }: Setting,
  items: readonly Item[],
): { marks: Mark[]; width: number } {
  const counts = countItems(items);
  const entries = (['open', 'complete'] as const)
    .filter((status) => counts[status] > 0)
    .map((status) => ({
      mark: pinMark({ number: 0, status }),
      line: type.line(
        `${WORDS[content.project.kind].status[status]} (${counts[status]})`,
        TYPE.fact,
      ),
    }));
  const symbolWidth = 28;
  const width = entries.reduce((sum, { line }) => sum + symbolWidth + line.width, 0);

  let right = body.x + body.width - width;
  const marks = entries.flatMap(({ mark, line }): Mark[] => {
    const x = right + symbolWidth - 9;
    right += symbolWidth + line.width;
    return [
      { kind: 'shape', x, y: 20, path: mark.path, scale: 0.36, fill: mark.colour },
      textEndingAt(line, right, 6.5),
    ];
  });
  return { marks, width };
}
