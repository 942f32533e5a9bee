import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';
import {
  layOutCanvas,
  nextFrames,
  sheetPoint,
  tapAt,
  tapPlan,
  touch,
} from '../../test/phone/touch';
import { EMPTY_SCENE } from '../domain/scene';
import { PlanCanvas } from './plan-canvas';

const PIN = { itemId: 'crack', number: 3, status: 'open', at: { x: 0.5, y: 0.5 } };

const near = ({ x, y }) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });
const shifted = (spot, x, y) => ({ x: spot.x + x, y: spot.y + y });

async function openCanvas(overrides = {}) {
  const props = {
    ref: createRef(),
    sheet: { x: 0, y: 0, width: 1000, height: 500 },
    pictureUri: null,
    drawShapes: () => EMPTY_SCENE,
    drawAids: () => EMPTY_SCENE,
    pins: [PIN],
    insets: { top: 0, bottom: 0, left: 0, right: 0 },
    onTap: jest.fn(),
    onPinPress: jest.fn(),
    onPinLift: jest.fn(),
    onPinMove: jest.fn(async () => {}),
    ...overrides,
  };
  await render(<PlanCanvas {...props} />, { wrapper: GestureHandlerRootView });
  await layOutCanvas();
  return props;
}

async function pickUpPin() {
  const grab = shifted(sheetPoint(PIN.at), 5, -20);
  await touch('down', [grab]);
  await act(() => new Promise((done) => setTimeout(done, 400)));
  return grab;
}

async function dragPinRight(points) {
  const drop = shifted(await pickUpPin(), points, 0);
  await touch('move', [drop]);
  await touch('up', [drop]);
}

test('reports a tap as a fraction of the sheet, and ignores one beside the sheet', async () => {
  const { onTap } = await openCanvas();
  await tapPlan({ x: 0.2, y: 0.9 });
  await tapAt({ x: 200, y: 20 });
  expect(onTap.mock.calls).toEqual([[near({ x: 0.2, y: 0.9 })]]);
});

test('pinches about the fingers and pans on with one, without dropping a pin', async () => {
  const { onTap } = await openCanvas();
  const spot = { x: 0.3, y: 0.4 };
  const middle = sheetPoint(spot);
  const apart = (reach) => [shifted(middle, -reach, 0), shifted(middle, reach, 0)];

  await touch('down', apart(20).slice(0, 1));
  await touch('down', apart(20));
  const [first, second] = apart(80);
  await touch('move', [first, second]);
  await touch('up', [first, second], [second]);
  await touch('move', [shifted(first, 30, 0)]);
  await touch('up', [shifted(first, 30, 0)]);

  expect(sheetPoint(spot)).toEqual(near(shifted(middle, 30, 0)));
  expect(sheetPoint({ x: 1, y: 0 }).x - sheetPoint({ x: 0, y: 0 }).x).toBeCloseTo(4 * 390);
  expect(onTap).not.toHaveBeenCalled();
});

test('a flick glides on, and the touch that stops it drops no pin', async () => {
  const { onTap } = await openCanvas({ initialFocus: PIN.at, pins: [] });
  const now = jest.spyOn(Date, 'now');
  await touch('down', [{ x: 300, y: 400 }]);
  for (const x of [280, 260]) {
    now.mockReturnValue(Date.now() + 10);
    await touch('move', [{ x, y: 400 }]);
  }
  const lifted = sheetPoint(PIN.at);
  await touch('up', [{ x: 260, y: 400 }]);
  now.mockRestore();
  await nextFrames();
  await tapAt({ x: 200, y: 400 });
  const stopped = sheetPoint(PIN.at);
  await nextFrames();

  expect(stopped.x).toBeLessThan(lifted.x);
  expect(sheetPoint(PIN.at)).toEqual(stopped);
  expect(onTap).not.toHaveBeenCalled();
});

test('drops no pin when the system takes the touch', async () => {
  const { onTap } = await openCanvas();
  await touch('down', [{ x: 50, y: 400 }]);
  await touch('cancel', [{ x: 50, y: 400 }]);
  expect(onTap).not.toHaveBeenCalled();
});

test('opens a pin once for a tap, and once for a screen reader', async () => {
  const { onTap, onPinPress } = await openCanvas();
  await tapPlan(PIN.at);
  await fireEvent(screen.getByRole('button', { name: 'Pin 3, open' }), 'accessibilityTap');
  expect(onPinPress.mock.calls).toEqual([[['crack']], [['crack']]]);
  expect(onTap).not.toHaveBeenCalled();
});

test('moves a pin as far as the finger went, and keeps it there while it is saved', async () => {
  const { onPinMove, onPinPress } = await openCanvas();
  await dragPinRight(78);
  expect(onPinMove.mock.calls).toEqual([['crack', near({ x: 0.7, y: 0.5 })]]);

  await tapPlan({ x: 0.7, y: 0.5 });
  expect(onPinPress).toHaveBeenCalledWith(['crack']);
});

test('puts a pin back when its move cannot be saved', async () => {
  const { onPinMove, onPinPress } = await openCanvas();
  onPinMove.mockRejectedValue(new Error('The disk is full.'));
  await dragPinRight(500);
  expect(onPinMove).toHaveBeenCalledWith('crack', near({ x: 1, y: 0.5 }));

  await tapPlan(PIN.at);
  expect(onPinPress).toHaveBeenCalledWith(['crack']);
});

test('abandons a drag when a second finger lands', async () => {
  const { onPinMove, onPinPress } = await openCanvas();
  const finger = shifted(await pickUpPin(), 60, 0);
  await touch('move', [finger]);
  await touch('down', [finger, { x: 20, y: 20 }]);
  await touch('up', [finger, { x: 20, y: 20 }]);
  expect(onPinMove).not.toHaveBeenCalled();
  expect(onPinPress).not.toHaveBeenCalled();
});

test('keeps the same spot in the middle when the phone is turned', async () => {
  await openCanvas({ initialFocus: { x: 0.9, y: 0.1 } });
  await layOutCanvas({ width: 844, height: 390 });
  expect(sheetPoint({ x: 0.9, y: 0.1 })).toEqual(near({ x: 422, y: 195 }));
});

test('names every pin of a crowded plan, and keeps them near their size in a pinch', async () => {
  const pins = Array.from({ length: 60 }, (_, n) => ({
    ...PIN,
    itemId: `${n}`,
    number: n + 1,
    at: { x: (n % 10) / 10, y: Math.floor(n / 10) / 5 },
  }));
  await openCanvas({ pins, sheet: { x: 0, y: 0, width: 1000, height: 1000 } });
  expect(screen.getAllByRole('button', { name: /^Pin \d+, open$/ })).toHaveLength(60);

  const apart = (reach) => [-reach, reach].map((x) => ({ x: 195 + x, y: 100 }));
  await touch('down', apart(20));
  await touch('move', apart(120));
  const crowd = getAnimatedStyle(screen.getByRole('button', { name: 'Pin 1, open' }).parent);
  const { scaleX } = Object.assign({}, ...crowd.transform);
  expect(crowd.width * scaleX).toBeCloseTo(6 * 390);
  expect(Math.abs(scaleX - 1)).toBeLessThan(0.27);
});

test('draws one detail at a time, skips views already left, and releases every picture', async () => {
  const requests = [];
  const drawDetail = (region) =>
    new Promise((resolve) => {
      const release = jest.fn();
      requests.push({ region, release, finish: () => resolve({ uri: 'file:///a.png', release }) });
    });
  const { ref } = await openCanvas({ drawDetail });

  await act(() => ref.current.zoomBy(2));
  await act(() => ref.current.zoomBy(2));
  expect(requests).toHaveLength(1);

  requests[0].finish();
  await nextFrames();
  expect(requests[0].release).toHaveBeenCalledTimes(1);
  expect(requests.map(({ region }) => Math.round(region.width))).toEqual([1000, 250]);

  requests[1].finish();
  await nextFrames();
  expect(requests[1].release).not.toHaveBeenCalled();
  await screen.unmount();
  expect(requests[1].release).toHaveBeenCalledTimes(1);
});
