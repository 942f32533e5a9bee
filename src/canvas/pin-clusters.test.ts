import fc from 'fast-check';
import { CLUSTER_SIZE, clusterPins } from './pin-clusters';

const pinsAt = (spots) =>
  spots.map(([x, y], index) => ({
    itemId: `${index}`,
    number: index + 1,
    status: 'open',
    at: { x, y },
  }));

test('a crowd opens up as the sheet grows, and the pin being shown is never in it', () => {
  const pins = pinsAt([0.01, 0.04, 0.07, 0.1, 0.13].map((x) => [x, 0.05]));
  expect(clusterPins(pins, { width: 400, height: 300 }, '2')).toMatchObject({
    pins: [{ itemId: '2' }],
    clusters: [{ count: 4 }],
  });
  expect(clusterPins(pins, { width: 1200, height: 900 })).toEqual({ pins, clusters: [] });
});

test('every pin is shown or counted once, and no two clusters overlap', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const spots = fc.array(fc.tuple(fraction, fraction), { maxLength: 500, size: 'max' });
  fc.assert(
    fc.property(spots, fc.integer({ min: 100, max: 2000 }), (spots, width) => {
      const { pins, clusters } = clusterPins(pinsAt(spots), { width, height: width });
      expect(clusters.reduce((sum, { count }) => sum + count, pins.length)).toBe(spots.length);
      for (const [index, { at }] of clusters.entries()) {
        for (const other of clusters.slice(index + 1)) {
          const gap = Math.hypot(other.at.x - at.x, other.at.y - at.y) * width;
          expect(gap).toBeGreaterThan(CLUSTER_SIZE - 0.01);
        }
      }
    }),
    { seed: 9, numRuns: 40 },
  );
});
