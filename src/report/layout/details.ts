import type { Box } from '../../domain/coordinates';
import { boxAround, clamp, overlaps, widened } from '../../domain/geometry';
import { findCrowds } from './crowds';
import type { LabelRoom } from './label-room';
import { INK, TYPE, WHITE } from './look';
import { frame, link, text, type Mark } from './marks';
import { dot, type Spot } from './pin-labels';
import { onPage, spotOf, type PinnedItem, type Window } from './plan-picture';
import type { Setting } from './setting';

/** In points of the plan's own page, so that a detail is at least twice the size. */
const LARGEST_CROWD = { width: 198, height: 198 };
/** How many times a detail may enlarge the plan's own page. */
const MAX_ENLARGEMENT = 14;
/**
 * A small crowd gets a strip that fits under its plan. It is enlarged less, which keeps a picture
 * sharp and shows enough of the plan to tell where it is.
 */
const STRIP = { mostPins: 20, aspect: 2.4, maxEnlargement: 9, minEnlargement: 3.5 };

export interface Detail {
  name: string;
  anchorName: string;
  items: PinnedItem[];
  region: Box;
}

function letterOf(index: number): string {
  return (
    (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') +
    String.fromCharCode(65 + (index % 26))
  );
}

function detailOf({ plan, region: whole }: Window, items: PinnedItem[], index: number): Detail {
  const crowd = boxAround(items.map((item) => spotOf(plan, item)));
  const widthAt = (aspect: number, enlargement: number): number =>
    Math.max(crowd.width * 1.3, crowd.height * 1.3 * aspect, whole.width / enlargement);
  const strip = widthAt(STRIP.aspect, STRIP.maxEnlargement);
  const isStrip = items.length <= STRIP.mostPins && strip <= whole.width / STRIP.minEnlargement;
  const side = isStrip ? strip : widthAt(1, MAX_ENLARGEMENT);
  const width = Math.min(side, whole.width);
  const height = Math.min(isStrip ? side / STRIP.aspect : side, whole.height);
  const x = clamp(crowd.x + (crowd.width - width) / 2, whole.x, whole.x + whole.width - width);
  const y = clamp(crowd.y + (crowd.height - height) / 2, whole.y, whole.y + whole.height - height);
  return {
    name: letterOf(index),
    anchorName: `detail-${plan.id}-${index}`,
    items,
    region: { x, y, width, height },
  };
}

/** On the plan's own page, a crowd is dots in a lettered box that links to its detail. */
export function detailKeys(
  { type }: Setting,
  window: Window,
  details: Detail[],
  room: LabelRoom,
  pinBoxes: readonly Box[],
): { figure: Mark[]; links: Mark[] } {
  const spotsOf = ({ items }: Detail): Spot[] =>
    items.map((item) => ({ item, ...onPage(window, spotOf(window.plan, item)) }));
  const [boxes, letters, links]: [Mark[], Mark[], Mark[]] = [[], [], []];
  const taken = details.map((detail) => {
    const spots = spotsOf(detail);
    const box = widened(boxAround(spots), 4);
    boxes.push(...spots.map(dot), frame(box, { colour: INK, width: 0.75 }));
    return box;
  });
  const labels = [...pinBoxes];
  details.forEach((detail, index) => {
    const line = type.line(detail.name, { ...TYPE.tag, colour: WHITE });
    const { x, y, width, height } = taken[index]!;
    // A large box has its letter inside, over dots that the detail shows again.
    const size = { width: line.width + 6, height: TYPE.tag.leading };
    const corner = { x, y, ...size };
    const fitsInside =
      width > 3 * size.width &&
      height > 3 * size.height &&
      !labels.some((label) => overlaps(label, corner));
    const tag = fitsInside ? corner : room.takeNear(x, y, size, -Math.PI * 0.75);
    if (fitsInside) room.take(tag);
    labels.push(tag);
    letters.push({ ...frame(tag), fill: INK }, text(line, tag.x + 3, tag.y));
    links.push(link(tag, detail.anchorName, `Detail ${detail.name}`));
  });
  return { figure: [...boxes, ...letters], links };
}

export function detailsIn(window: Window, items: readonly PinnedItem[]): Detail[] {
  const spots = items.map((item) => ({ item, ...onPage(window, spotOf(window.plan, item)) }));
  return findCrowds(spots, LARGEST_CROWD).map((crowd, index) =>
    detailOf(
      window,
      crowd.map(({ item }) => item).sort((a, b) => a.number - b.number),
      index,
    ),
  );
}
