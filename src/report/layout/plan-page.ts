import { fitInside, pointIn, type PlanPoint } from '../../domain/coordinates';
import { STATUS_LABELS, type Item, type Placement } from '../../domain/item';
import { pinMark } from '../../domain/pin-mark';
import type { Plan } from '../../domain/plan';
import { countItems } from '../../domain/report';
import { shownPart } from '../../domain/sketch';
import { Flow, gap } from './flow';
import { TYPE } from './look';
import { frame, pin, textEndingAt, type Mark, type Page } from './marks';
import { planKey } from './plan-key';
import { drawnMarks, onPage, SCALE_BAR_HEIGHT, scaleBarMarks } from './plan-picture';
import { pageHeading, type Setting } from './setting';

export type PinnedItem = Item & { placement: Placement };

const PIN_SCALE = 0.6;
/** Room for the head of a pin on the sheet's top edge. */
const HEADROOM = 26;
const KEY_GAP = 18;

export function layOutPlanPage(
  setting: Setting,
  plan: Plan,
  items: readonly PinnedItem[],
  pageOfItem: ReadonlyMap<string, number>,
): Page {
  const { type, body } = setting;
  const heading = pageHeading(setting, plan.name, legend(setting, items));
  const barHeight = plan.metresPerUnit ? SCALE_BAR_HEIGHT : 0;
  const room = Math.floor(body.height - heading.height - HEADROOM) - barHeight;
  const spots = items.map(({ placement }) => placement.at);
  const region = shownPart(plan, setting.content.shapes[plan.id] ?? [], spots);
  const box = { ...fitInside(region, { ...body, height: room }), y: 0 };
  const window = { plan, region, box };
  const sheet: Mark[] = plan.source === 'sketch' ? [] : [{ kind: 'plan', plan, ...box }];
  const drawing = [
    ...sheet,
    ...drawnMarks(setting, window),
    frame(box),
    ...scaleBarMarks(setting, window, box.height),
  ];

  // Lower pins are painted later, so that no tail crosses a number.
  const pins = [...items]
    .sort((a, b) => a.placement.at.y - b.placement.at.y)
    .flatMap((item) => {
      const { x, y } = onPage(window, pointIn<PlanPoint>(plan.sheet, item.placement.at));
      return pin(type, item, { x, y, scale: PIN_SCALE });
    });

  const flow = new Flow(body);
  flow.add([
    heading,
    gap(HEADROOM),
    { height: box.height + barHeight, marks: [...drawing, ...pins] },
    gap(KEY_GAP),
    planKey(setting, items, pageOfItem, room - box.height - KEY_GAP),
  ]);
  return flow.pages[0]!;
}

function legend({ type, body }: Setting, items: readonly Item[]): { marks: Mark[]; width: number } {
  const counts = countItems(items);
  const entries = (['open', 'complete'] as const)
    .filter((status) => counts[status] > 0)
    .map((status) => ({
      mark: pinMark({ number: 0, status }),
      line: type.line(`${STATUS_LABELS[status]} (${counts[status]})`, TYPE.fact),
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
