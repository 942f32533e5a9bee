import type { Glyph } from 'fontkit';
import type { Face, GlyphUse } from './face';

/** Glyphs of one face, left to right, ready for a page. Lengths are thousandths of the font size. */
export interface Run {
  face: Face;
  width: number;
  /** The inside of a PDF `TJ` array. */
  codes: string;
  /** Accents and dots that sit on other glyphs, as a PDF path with y growing upwards. */
  marks: string;
}

/** One glyph for each character, which is all that most text needs, at a hundredth of the cost. */
export function plainRun(face: Face, uses: readonly GlyphUse[]): Run {
  let width = 0;
  let codes = '';
  for (const use of uses) {
    width += use.width;
    codes += use.code;
  }
  return { face, width, codes: `<${codes}>`, marks: '' };
}

/**
 * Shaping joins, splits and reorders glyphs, which would garble a search. So the run holds exactly
 * one code for each typed character, in typed order: the glyphs that take room carry them in turn,
 * blanks carry the rest, and a glyph left with no character is drawn as a path.
 */
export function shapedRun(face: Face, text: string, rightToLeft: boolean): Run {
  const { glyphs, positions } = face.font.layout(text, [], null, null, rightToLeft ? 'rtl' : 'ltr');
  const characters = rightToLeft ? [...text].reverse() : [...text];
  const carriers: { id: number; x: number }[] = [];
  let marks = '';
  let width = 0;

  positions.forEach(({ xAdvance, xOffset, yOffset }, index) => {
    const glyph = glyphs[index]!;
    const x = width + xOffset * face.scale;
    if (xAdvance > 0 && yOffset === 0 && carriers.length < characters.length) {
      carriers.push({ id: glyph.id, x });
    } else {
      marks += outlineOf(glyph, face.scale, x, yOffset * face.scale);
    }
    width += xAdvance * face.scale;
  });

  let codes = '';
  let pen = 0;
  let drawn = 0;
  const moveTo = (x: number): void => {
    const back = Math.round(pen - x);
    if (back !== 0) codes += ` ${back} `;
    pen -= back;
  };
  characters.forEach((character, index) => {
    const isDue = drawn * characters.length <= index * carriers.length;
    const carrier = isDue ? carriers[drawn++] : undefined;
    if (carrier) moveTo(carrier.x);
    const use = face.use(carrier?.id ?? null, character);
    codes += `<${use.code}>`;
    pen += use.width;
  });
  moveTo(width);

  return { face, width: pen, codes, marks };
}

function outlineOf(glyph: Glyph, scale: number, x: number, y: number): string {
  let path = '';
  let [penX, penY] = [0, 0];
  const add = (operator: string, ...values: number[]): void => {
    const placed = values.map((value, index) => Math.round(value * scale + (index % 2 ? y : x)));
    path += `${placed.join(' ')} ${operator} `;
    [penX, penY] = [values.at(-2)!, values.at(-1)!];
  };
  const towards = (end: number, control: number): number => (end + 2 * control) / 3;

  glyph.path.toFunction()({
    moveTo: (...values) => add('m', ...values),
    lineTo: (...values) => add('l', ...values),
    bezierCurveTo: (...values) => add('c', ...values),
    quadraticCurveTo(controlX, controlY, endX, endY) {
      const first = [towards(penX, controlX), towards(penY, controlY)];
      add('c', ...first, towards(endX, controlX), towards(endY, controlY), endX, endY);
    },
    closePath: () => (path += 'h '),
  });
  return path;
}
