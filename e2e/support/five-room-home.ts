import { expect, type App, type Spot } from './app';
import { drag, sheetPoint, tapAt } from './touch';

/** A blank sheet is 12 m by 16 m. A thumb lands a few points from where it aims. */
async function aim(app: App, [x, y]: number[], miss = 2): Promise<Spot> {
  const spot = await sheetPoint(app.page, { x: x / 12, y: y / 16 });
  return { x: spot.x + miss, y: spot.y - miss };
}

export async function stroke(app: App, from: number[], to: number[], miss = 2) {
  await drag(app.page, await aim(app, from, miss), await aim(app, to, -miss));
}

export async function touch(app: App, at: number[]) {
  await tapAt(app.page, await aim(app, at));
}

export async function typeInto(app: App, button: string, fields: Record<string, string>) {
  await app.tap(button);
  await app.fill(fields);
  await app.answer('Save');
  await expect(app.dialog).toBeHidden();
}

/** Each room is dragged roughly from a corner of the last, and then given its measured size. */
const ROOMS = [
  ['Living', [1.25, 3], [6.5, 7.5], '5.4', '4,6'],
  ['Kitchen', [6.65, 3], [10.5, 7.6], '3900mm', '4.6'],
  ['Bedroom 1', [1.25, 7.6], [4.5, 11.5], '3.6', '4.2'],
  ['Bathroom', [4.85, 7.6], [7.4, 11.8], '2.4', '4.2'],
  ['Bedroom 2', [7.25, 7.6], [10.55, 11.8], '3.3', '4.2'],
] as const;

const DOORS = [
  [2.2, 3.15],
  [6.5, 6.6],
  [4.2, 7.75],
  [5.6, 7.75],
  [8.1, 7.75],
];
const WINDOWS = [
  [4.8, 3],
  [8.6, 3],
  [10.55, 5.2],
  [3, 11.8],
  [6, 11.8],
  [8.9, 11.8],
];

/** From Plan Setup, by touch. */
export async function drawFiveRoomHome(app: App) {
  await app.tap('Draw a plan', 'Room');
  for (const [name, from, to, Width, Depth] of ROOMS) {
    await stroke(app, from, to);
    await typeInto(app, 'Edit room', { 'Room name': name, Width, Depth });
  }
  await app.tap('Door');
  for (const at of DOORS) await touch(app, at);
  await app.tap('Window');
  for (const at of WINDOWS) await touch(app, at);
}
