import fc from 'fast-check';
import { aPlan } from '../../test/support/report-fixtures';
import { PROJECT, testStore } from '../../test/support/test-store';
import { fractionIn, pointIn } from '../domain/coordinates';
import { BLANK_PLAN } from '../domain/sketch';
import { Editor } from './editor';

/** About what a phone shows at first: a screen point is 3 cm. */
const UNIT = 3;
const IMPORTED = aPlan({
  source: 'pdf',
  sheet: { x: 0, y: 0, width: 1000, height: 800 },
  metresPerUnit: null,
});
const at = ([x, y]) => ({ x, y });

function start(plan = aPlan(BLANK_PLAN), write = jest.fn()) {
  let count = 0;
  const editor = new Editor({ plan, shapes: [], newId: () => `shape-${++count}`, write });
  const drag = (tool, from, to = from) => {
    if (tool !== editor.getState().tool) editor.chooseTool(tool);
    editor.down(at(from), UNIT);
    editor.move(at(to));
    return editor.up(at(to));
  };
  const shapes = () => editor.getState().sketch.shapes;
  const ends = (index = -1) =>
    ['x1', 'y1', 'x2', 'y2'].map((key) => +shapes().at(index)[key].toFixed(6) + 0);
  return { editor, write, drag, shapes, ends };
}

test('a wall takes the grid and a right angle, or without the grid whole centimetres', () => {
  const { editor, drag, ends } = start();
  drag('wall', [203, 196], [611, 228]);
  expect(ends()).toEqual([200, 200, 600, 200]);
  editor.toggleGrid();
  drag('wall', [303.2, 796.7], [310, 1111.4]);
  expect(ends()).toEqual([303, 797, 303, 1111]);
});

test('an end snaps to an end, to a wall, and square to a slanted wall, with a guide', () => {
  const { editor, drag, ends } = start();
  editor.toggleGrid();
  drag('wall', [203, 207], [803, 207]);
  drag('wall', [830, 230], [810, 700]);
  expect(ends()).toEqual([803, 207, 803, 700]);
  drag('wall', [500, 600], [505, 235]);
  expect(ends()).toEqual([500, 600, 500, 207]);

  drag('wall', [200, 900], [500, 1200]);
  editor.down(at([352, 1048]), UNIT);
  editor.move(at([560, 860]));
  expect(editor.getState().hand.edit.guides).not.toEqual([]);
  editor.up(at([560, 860]));
  const [x1, y1, x2, y2] = ends();
  const [left, top, right, bottom] = ends(-2);
  expect((x1 - left) / (y1 - top)).toBeCloseTo((right - left) / (bottom - top));
  expect((x2 - x1) * (right - left) + (y2 - y1) * (bottom - top)).toBeCloseTo(0);
});

test('in feet the grid is six inches', () => {
  const { editor, drag, ends } = start();
  editor.surround({ pins: [], units: 'ft' });
  drag('room', [150, 150], [672, 712]);
  const [x1, y1, x2, y2] = ends();
  expect([(x2 - x1) / 30.48, (y2 - y1) / 30.48]).toEqual([
    expect.closeTo(17),
    expect.closeTo(18.5),
  ]);
});

test('what is shorter than 5 points on screen is discarded', () => {
  const { editor, drag, write } = start();
  editor.toggleGrid();
  drag('wall', [200, 200], [214, 200]);
  drag('room', [200, 200], [600, 210]);
  expect(write).not.toHaveBeenCalled();
  drag('wall', [200, 200], [216, 200]);
  expect(write).toHaveBeenCalledTimes(1);
});

test.each(['wall', 'room', 'door', 'window', 'label', 'select', 'scale'])(
  'a cancelled %s gesture leaves no mark',
  (tool) => {
    const { editor, drag, shapes, write } = start();
    drag('room', [200, 200], [600, 500]);
    const before = shapes();
    editor.chooseTool(tool);
    editor.down(at([400, 200]), UNIT);
    editor.move(at([550, 350]));
    editor.cancel();
    editor.move(at([560, 360]));

    expect(editor.up(at([560, 360]))).toBeUndefined();
    expect(shapes()).toBe(before);
    expect(write).toHaveBeenCalledTimes(1);
  },
);

test('a door or window sits in the nearest wall, inside its ends, and goes where the wall goes', () => {
  const { editor, drag, shapes, ends } = start();
  drag('room', [200, 200], [600, 500]);
  drag('door', [215, 480]);
  expect(ends()).toEqual([200, 500, 200, 418]);
  drag('window', [300, 230], [500, 190]);
  expect(ends()).toEqual([300, 200, 500, 200]);

  drag('select', [400, 350], [500, 550]);
  expect([ends(0), ends(1), ends(2)]).toEqual([
    [300, 400, 700, 700],
    [300, 700, 300, 618],
    [400, 400, 600, 400],
  ]);
  editor.retype(shapes()[0], 'Store', [150, 300]);
  expect(ends(2)).toEqual([300, 400, 450, 400]);
  editor.remove(shapes()[0]);
  expect(shapes()).toEqual([]);
});

test('a door is dragged into another wall, and flipped through its four swings', () => {
  const { editor, drag, shapes, ends } = start();
  drag('room', [200, 200], [600, 500]);
  drag('door', [400, 210]);
  drag('select', [400, 200], [590, 350]);
  expect(ends()).toEqual([600, 309, 600, 391]);
  const swings = [0, 1, 2, 3].map(() => {
    editor.flip(shapes()[1]);
    return shapes()[1].swing;
  });
  expect(swings).toEqual([1, 2, 3, 0]);
});

test('each handle resizes about the opposite corner, and empty sheet is left to pan', () => {
  const { editor, drag, ends } = start();
  drag('room', [200, 200], [600, 500]);
  editor.chooseTool('select');
  drag('select', [610, 190], [710, 140]);
  expect(ends()).toEqual([200, 150, 700, 500]);
  drag('select', [200, 500], [300, 600]);
  expect(ends()).toEqual([300, 150, 700, 600]);
  expect(editor.down(at([1000, 1400]), UNIT)).toBe(false);
});

test('a moved room clicks on to its neighbour', () => {
  const { editor, drag, shapes, ends } = start();
  drag('room', [200, 200], [600, 500]);
  editor.retype(shapes()[0], null, [363, 300]);
  drag('room', [700, 800], [900, 1000]);
  drag('select', [800, 900], [680, 310]);
  expect(ends()).toEqual([563, 200, 763, 400]);
});

test('a label is asked for, moved and reworded', () => {
  const { editor, drag, shapes, ends } = start();
  const question = drag('label', [300, 300]);
  expect(question).toEqual({ ask: 'label', at: { x: 300, y: 300 } });
  editor.addLabel(question.at, 'Meter');
  drag('select', [320, 300], [420, 410]);
  editor.retype(shapes()[0], 'Meter box', []);
  expect([shapes()[0].text, ends()]).toEqual(['Meter box', [400, 410, 400, 410]]);
});

test('an imported plan is scaled by a drag or two taps, and keeps shapes on its sheet', () => {
  const { editor, drag, shapes, ends } = start(IMPORTED);
  expect(drag('scale', [100, 100], [400, 500])).toEqual({ ask: 'scale', lengthUnits: 500 });
  expect(drag('scale', [100, 100])).toBeUndefined();
  expect(drag('scale', [300, 100])).toEqual({ ask: 'scale', lengthUnits: 200 });
  editor.setScale(0.02);

  drag('wall', [800, 400], [1300, 400]);
  expect(ends()).toEqual([800, 400, 1000, 400]);
  expect(() => editor.retype(shapes()[0], null, [300])).toThrow('off the plan');
  expect(editor.getState().sketch).toMatchObject({ sheet: IMPORTED.sheet, metresPerUnit: 0.02 });
});

test('undo reaches back 50 steps', () => {
  const { editor, shapes } = start();
  for (let count = 0; count < 53; count++) editor.addLabel(at([300, 300]), 'Note');
  while (editor.getState().canUndo) editor.travel('past');
  expect(shapes()).toHaveLength(3);
});

describe('with real storage', () => {
  async function stored() {
    const { store, newDraft } = await testStore();
    const projectId = await store.createProject(PROJECT);
    return async function open() {
      const plan = await store.addPlan(projectId, BLANK_PLAN);
      const writes = [];
      const hands = start(plan, (change) => writes.push(store.changeSketch(plan.id, change)));
      async function read() {
        await Promise.all(writes);
        const { sheet, metresPerUnit } = await store.getPlan(plan.id);
        const pins = (await store.listPins(plan.id)).map((pin) => ({
          ...pin,
          at: pointIn(sheet, pin.at),
        }));
        hands.editor.surround({ pins, units: 'm' });
        const spots = pins.map(({ at }) =>
          [at.x, at.y].map((value) => Math.round(value * 1000) / 1000),
        );
        return { sketch: { sheet, metresPerUnit, shapes: await store.listShapes(plan.id) }, spots };
      }
      async function pin([x, y]) {
        const { sheet } = (await read()).sketch;
        const fraction = fractionIn(sheet, { x, y });
        await store.saveItem(
          newDraft(projectId, {}, { placement: { planId: plan.id, at: fraction } }),
        );
        await read();
      }
      async function movePin(number, [x, y]) {
        const { sheet } = (await read()).sketch;
        const { itemId } = (await store.listPins(plan.id))[number - 1];
        await store.placeItem(itemId, { planId: plan.id, at: fractionIn(sheet, { x, y }) });
        await read();
      }
      return { ...hands, read, pin, movePin };
    };
  }

  test('a room takes its pins along, and other pins stay put as the sheet grows and shrinks', async () => {
    const { editor, drag, read, pin } = await (await stored())();
    drag('room', [200, 200], [600, 500]);
    await pin([300, 300]);
    await pin([900, 900]);
    drag('select', [400, 350], [-600, 350]);
    expect(await read()).toMatchObject({
      sketch: { sheet: { x: -1200, width: 2400 } },
      spots: [
        [-700, 300],
        [900, 900],
      ],
    });

    await pin([-300, 1000]);
    editor.travel('past');
    expect(await read()).toMatchObject({
      sketch: { sheet: { x: -400 } },
      spots: [
        [300, 300],
        [900, 900],
        [-300, 1000],
      ],
    });
  });

  test('undo takes the pins that are in the room by then, but not one that it was put down on', async () => {
    const { editor, drag, read, pin, movePin } = await (await stored())();
    drag('room', [200, 200], [600, 500]);
    for (const spot of [
      [300, 300],
      [350, 300],
      [300, 900],
    ])
      await pin(spot);
    drag('select', [400, 350], [400, 950]);
    await movePin(2, [1000, 100]);
    await pin([500, 1000]);

    editor.travel('past');
    expect((await read()).spots).toEqual([
      [300, 300],
      [1000, 100],
      [300, 900],
      [500, 400],
    ]);
    editor.travel('future');
    expect((await read()).spots).toEqual([
      [300, 900],
      [1000, 100],
      [300, 900],
      [500, 1000],
    ]);
  });

  test('quick moves and undos carry a pin although storage has not caught up', async () => {
    const { editor, drag, read, pin } = await (await stored())();
    drag('room', [200, 200], [600, 500]);
    await pin([300, 300]);
    drag('select', [400, 350], [400, 750]);
    editor.surround({ pins: [{ ...editor.book.pins[0], at: at([300, 300]) }], units: 'm' });
    drag('select', [400, 750], [400, 1150]);
    editor.travel('past');
    expect((await read()).spots).toEqual([[300, 700]]);
  });

  test('any edits, undone and redone, give the same shapes, and what is stored is what is shown', async () => {
    const open = await stored();
    const spot = fc.tuple(fc.integer({ min: -100, max: 700 }), fc.integer({ min: -100, max: 700 }));
    const tool = fc.constantFrom('wall', 'room', 'door', 'window', 'select', 'select');
    const act = fc.oneof(
      { weight: 5, arbitrary: fc.tuple(tool, spot, fc.option(spot, { nil: undefined })) },
      fc.tuple(fc.constantFrom('remove', 'retype', 'label', 'past', 'future'), spot),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(act, { minLength: 8, maxLength: 30 }), async (acts) => {
        const { editor, drag, shapes, read, pin } = await open();
        await pin([300, 300]);
        const first = await read();
        for (const [name, from, to] of acts) {
          const { selected } = editor.getState();
          if (name === 'past' || name === 'future') editor.travel(name);
          else if (name === 'label') editor.addLabel(at(from), 'Note');
          else if (name !== 'remove' && name !== 'retype') drag(name, from, to);
          else if (name === 'remove' && selected) editor.remove(selected);
          else if (selected?.kind === 'rect')
            editor.retype(
              selected,
              'Room',
              from.map((side) => side + 200),
            );
          const { sketch } = await read();
          expect(JSON.parse(JSON.stringify(editor.getState().sketch))).toEqual(sketch);
        }

        const last = { shapes: shapes(), spots: (await read()).spots };
        const travel = (into) => {
          editor.travel(into);
          return read();
        };
        let steps = 0;
        for (; editor.getState().canUndo; steps++) await travel('past');
        expect(await read()).toEqual(first);
        for (; steps > 0; steps--) await travel('future');
        expect({ shapes: shapes(), spots: (await read()).spots }).toEqual(last);
      }),
      { seed: 44, numRuns: 12 },
    );
  });
});

test('a moved room leaves the pins of the rooms inside it', () => {
  const { editor, drag, write } = start();
  drag('room', [200, 200], [1000, 1000]);
  drag('room', [300, 300], [500, 500]);
  const pins = [
    { itemId: 'inner', at: at([400, 400]) },
    { itemId: 'outer', at: at([800, 800]) },
  ];
  editor.surround({ pins, units: 'm' });
  drag('select', [700, 800], [700, 1000]);
  expect(write.mock.lastCall[0].carry).toMatchObject({ itemIds: ['outer'], dy: 200 });
});

test('a room moved over an imported plan leaves every pin on its spot of the picture', () => {
  const { editor, drag, write } = start(IMPORTED);
  drag('room', [200, 200], [600, 500]);
  editor.surround({ pins: [{ itemId: 'inside', at: at([400, 400]) }], units: 'm' });
  drag('select', [400, 350], [400, 450]);
  expect(write.mock.lastCall[0]).toMatchObject({ put: [{ y1: expect.closeTo(300) }], carry: null });
});
