import fc from 'fast-check';
import type { ReadPage } from './read-pdf';

const MARGIN = 40;
/** Ink may overhang its line a little, and a pin on a plan's edge by half its label. */
const OVERHANG = 6;
const FOOTER_HEIGHT = 52;
export const SHAPES = [
  [40, 30],
  [30, 40],
  [32, 32],
  [200, 10],
  [10, 200],
];

const word = fc.oneof(
  { weight: 12, arbitrary: fc.stringMatching(/^[a-zW]{1,12}$/) },
  fc.constantFrom(
    '\n',
    '\n'.repeat(70),
    '\t',
    'W'.repeat(90),
    'Трещина',
    'شرخ',
    'סדק',
    'รอยร้าว',
    'दरार',
    '👍',
    'অআ',
  ),
);
/** Awkward text of up to this many characters. */
export const text = (limit) =>
  fc
    .tuple(
      fc.array(word, { maxLength: Math.ceil(limit / 4), size: 'max' }),
      fc.constantFrom(0, 20, limit),
    )
    .map(([words, length]) => [...words.join(' ')].slice(0, length).join('').trim());

/** By more than the accents of neighbouring lines, or the joined letters of one word, touch. */
const collide = (a, b) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > 2 &&
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > 2;

/** No page is blank or misnumbered, no link is dead, and nothing strays or overlaps. */
export function expectTidy(pages: ReadPage[], showsPlan: (page: ReadPage) => boolean) {
  expect(pages.flatMap(({ links }) => links).filter(({ page }) => page < 1)).toEqual([]);
  pages.forEach((page, index) => {
    expect(page.text).toContain(`Page ${index + 1} of ${pages.length}`);
    const footerTop = page.height - FOOTER_HEIGHT;
    const boxes = [...page.texts, ...page.images];
    const body = boxes.filter((box) => box.y < footerTop && !/continued$/.test(box.text));
    expect(body).not.toEqual([]);

    const strays = boxes.filter(
      ({ x, y, width, height }) =>
        Math.min(x, y, page.width - x - width) < MARGIN - OVERHANG ||
        y + height > (y < footerTop ? footerTop : page.height - 30),
    );
    expect(strays).toEqual([]);

    // Only on a plan does text lie over a picture.
    const apart = showsPlan(page) ? page.texts : boxes;
    const collisions = apart.flatMap((a, at) =>
      apart
        .slice(at + 1)
        .filter((b) => collide(a, b))
        .map((b) => [a, b]),
    );
    expect(collisions).toEqual([]);
  });
}
