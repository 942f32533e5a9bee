import fc from 'fast-check';
import { markupSchema, NO_MARKUP } from '../domain/markup';
import { MarkupEditor } from './markup-editor';

function start() {
  const write = jest.fn();
  const editor = new MarkupEditor({ x: 0, y: 0, width: 1000, height: 500 }, NO_MARKUP, write);
  function draw(tool, [first, ...rest], end = 'up') {
    if (editor.getState().tool !== tool) editor.toggleTool(tool);
    const spots = [first, ...rest].map(([x, y]) => ({ x, y }));
    editor.down(spots[0], 2);
    for (const spot of spots.slice(1)) editor.move(spot);
    editor[end](spots.at(-1));
  }
  return { editor, write, draw, marks: () => editor.getState().markup.marks };
}

test('an arrow keeps its two ends, and freehand its trail, clamped to the photo', () => {
  const { draw, marks, write } = start();
  draw('arrow', [
    [100, 100],
    [150, 300],
    [500, 250],
  ]);
  draw('freehand', [
    [900, 0],
    [950, 100],
    [1200, 100],
  ]);
  expect(marks()).toEqual([
    {
      kind: 'arrow',
      points: [
        [0.1, 0.2],
        [0.5, 0.5],
      ],
    },
    {
      kind: 'freehand',
      points: [
        [0.9, 0],
        [0.95, 0.2],
        [1, 0.2],
      ],
    },
  ]);
  expect(write).toHaveBeenCalledTimes(2);
});

test.each(['arrow', 'circle', 'freehand'])('a tap, or a second finger, leaves no %s', (tool) => {
  const { editor, draw, write } = start();
  draw(tool, [
    [100, 100],
    [104, 103],
  ]);
  draw(
    tool,
    [
      [100, 100],
      [400, 400],
    ],
    'cancel',
  );
  expect(write).not.toHaveBeenCalled();
  expect(editor.getState().inHand).toBeUndefined();
});

test('the eraser takes the mark whose line is tapped', () => {
  const { draw, marks } = start();
  draw('circle', [
    [100, 100],
    [500, 400],
  ]);
  draw('arrow', [
    [700, 100],
    [900, 100],
  ]);
  draw('erase', [[300, 250]]);
  expect(marks()).toHaveLength(2);
  draw('erase', [[505, 250]]);
  expect(marks()).toMatchObject([{ kind: 'arrow' }]);
});

test('any gestures give markup that can be stored, and undo and redo retrace them', () => {
  const coordinate = fc.integer({ min: -200, max: 1200 });
  const trail = fc.array(fc.tuple(coordinate, coordinate), { minLength: 1, maxLength: 5 });
  const gesture = fc.tuple(fc.constantFrom('arrow', 'circle', 'freehand', 'erase'), trail);
  fc.assert(
    fc.property(fc.array(gesture), (gestures) => {
      const { editor, draw, marks } = start();
      for (const [tool, spots] of gestures) draw(tool, spots);
      const last = markupSchema.parse(editor.getState().markup);
      gestures.forEach(() => editor.travel('past'));
      expect(marks()).toEqual([]);
      gestures.forEach(() => editor.travel('future'));
      expect(marks()).toEqual(last.marks);
    }),
    { seed: 5, numRuns: 60 },
  );
});
