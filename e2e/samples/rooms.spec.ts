import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { CONVENTIONS } from '../../test/support/floor-conventions';
import { floorPlan } from '../../test/support/floor-plans';
import { RoomScore, roomsOf } from '../../test/support/room-scores';
import { samplePath } from './answers';

/** Model-labelled: by file, page and room, as "x,y" in points from the page's top left corner. */
type Points = Record<string, Record<string, Record<string, string>>>;

async function scoreOf(pointsFile: string) {
  const points: Points = JSON.parse(readFileSync(`e2e/samples/${pointsFile}`, 'utf8'));
  const score = new RoomScore();
  for (const [file, pages] of Object.entries(points)) {
    for (const [page, rooms] of Object.entries(pages)) {
      const spots = Object.entries(rooms).flatMap(([name, list]) =>
        [...list.matchAll(/(\d+),(\d+)/g)].map(([, x, y]) => ({ name, x: +x, y: +y })),
      );
      score.add(await roomsOf(readFileSync(samplePath(file)), Number(page)), spots);
    }
  }
  return score;
}

function expectFloors(score: RoomScore, leastRight: number, mostWrong: number) {
  const { right, wrong, blank, misses } = score;
  console.log(test.info().title, { right, wrong, blank });
  expect(score.shareOf('right'), misses.join('\n')).toBeGreaterThanOrEqual(leastRight);
  expect(score.shareOf('wrong'), misses.join('\n')).toBeLessThan(mostWrong);
}

test('rooms of the plans that the rules were tuned on', async () => {
  expectFloors(await scoreOf('room-points.json'), 0.9, 0.05);
});

test('rooms of the held-out plans', async () => {
  expectFloors(await scoreOf('room-points-held-out.json'), 0.9, 0.05);
});

test('rooms of generated plans with other conventions', async () => {
  const score = new RoomScore();
  let seed = 1000;
  for (const conventions of Object.values(CONVENTIONS).flatMap((one) => [one, one])) {
    const { bytes, spots } = floorPlan(seed++, conventions);
    score.add(await roomsOf(bytes), spots);
  }
  expectFloors(score, 0.9, 0.05);
});
