import type { Box, PlanPoint } from '../../domain/coordinates';
import { clamp, overlaps } from '../../domain/geometry';
import type { Plan } from '../../domain/plan';
import { tileBoxes, type Tiles } from '../../domain/tiles';
import type { Row } from './flow';
import { frame, link, pin, tagged, type Mark, type PictureMark } from './marks';
import { drawnMarks, onPage, spotOf, type PinnedItem, type Window } from './plan-picture';
import type { Setting } from './setting';

export const CLOSE_UP = { width: 132, height: 92 };
const PIN_SCALE = 0.5;
const DRAWN_METRES = 7;
/** In points of a PDF plan: its lettering prints at half size or more. */
const MOST_OF_PDF = 2 * CLOSE_UP.width;

function regionAround({ source, sheet, metresPerUnit }: Plan, at: PlanPoint): Box {
  const share = Math.max(sheet.width, sheet.height) / 4.5;
  const wanted = {
    sketch: DRAWN_METRES / metresPerUnit!,
    pdf: Math.min(share, MOST_OF_PDF),
    image: share,
  }[source];
  const width = Math.min(wanted, sheet.width, (sheet.height * CLOSE_UP.width) / CLOSE_UP.height);
  const height = (width * CLOSE_UP.height) / CLOSE_UP.width;
  return {
    x: clamp(at.x - width / 2, sheet.x, sheet.x + sheet.width - width),
    y: clamp(at.y - height * 0.55, sheet.y, sheet.y + sheet.height - height),
    width,
    height,
  };
}

function windowOn(plan: Plan, item: PinnedItem, x: number): Window {
  return { plan, region: regionAround(plan, spotOf(plan, item)), box: { x, y: 0, ...CLOSE_UP } };
}

/** The few tiles that an item's close-up shows. Items that are near each other share them. */
export function tilesUnder(plan: Plan, item: PinnedItem, tiles: Tiles, x = 0): PictureMark[] {
  const window = windowOn(plan, item, x);
  const { box, region } = window;
  const scale = ((box.width / region.width) * plan.sheet.width) / tiles.width;
  const scaleDown = ((box.height / region.height) * plan.sheet.height) / tiles.height;
  const origin = onPage(window, plan.sheet);

  return tileBoxes(tiles).flatMap((tile, index): PictureMark[] => {
    const placed = {
      x: origin.x + tile.x * scale,
      y: origin.y + tile.y * scaleDown,
      width: tile.width * scale,
      height: tile.height * scaleDown,
    };
    if (!overlaps(box, placed)) return [];
    const from = tiles.ends[index - 1] ?? 0;
    const range = { offset: tiles.start + from, length: tiles.ends[index]! - from };
    return [
      { kind: 'picture', key: plan.tilesKey!, range, owner: `The plan "${plan.name}"`, ...placed },
    ];
  });
}

export function hasCloseUps({ tiles }: Setting, plan: Plan): boolean {
  return plan.source === 'sketch' || tiles.has(plan.id);
}

/** The plan around an item's pin, linked to that pin on the plan's page. */
export function closeUp(setting: Setting, plan: Plan, item: PinnedItem, x: number): Row {
  const tiles = setting.tiles.get(plan.id);
  const window = windowOn(plan, item, x);
  const { box } = window;
  const tip = onPage(window, spotOf(plan, item));
  const figure: Mark[] = [
    { kind: 'clip', ...box },
    ...(tiles ? tilesUnder(plan, item, tiles, x) : []),
    ...drawnMarks(setting, window, 5),
    { kind: 'unclip', y: 0 },
    frame(box),
    // Near the top edge it hangs from its spot, to stay inside the picture.
    ...pin(setting.type, item, { ...tip, scale: PIN_SCALE, isUpsideDown: tip.y < 20 }),
  ];
  const marks = [
    ...tagged({ type: 'Figure', alt: `Where item ${item.number} is on ${plan.name}` }, figure),
    link(box, `pin-${item.number}`, 'Show on plan'),
  ];
  return { height: box.height, marks };
}
