import { Standard14Font } from '@libpdf/core';
import { seededRandom } from '../../bench/support/random';
import {
  BUILDING,
  divide,
  drawFloor,
  numbers,
  WALL_STYLES,
  type FloorStyle,
} from './floor-drawing';
import { pdfOf, streamOf, type Rotation } from './plan-fixtures';

export interface Conventions extends FloorStyle {
  /** As the app should give them. Each is one room. */
  names: string[];
  /** The lines of a room's label, and the name that it should give. */
  tag(name: string, index: number, area: string): [lines: string[], expected: string];
  notes: [string, string, string];
  title: string[];
  setting: 'whole' | 'letters' | 'spaced' | 'form';
  textDegrees: number;
  buildingDegrees: number;
  rotation: Rotation;
}

const HOME = 'Kitchen,Living Room,Bedroom,Study,Bath,Hall,Laundry,Dining,Guest Room,Store,Gym';
const FONT_SIZE = 8;
const CROP = [120, 80];
const widthOf = (text: string) => Standard14Font.of('Helvetica').widthOfTextAtSize(text, 1);

function turn(degrees: number): [number, number, number, number] {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return [cos, sin, -sin, cos];
}

/**
 * A cropped sheet with a floor plan, in which one room has no label, and spots on it with their
 * right names. The seed chooses the layout, the scale and how walls are drawn.
 */
export function floorPlan(seed: number, conventions: Partial<Conventions> = {}) {
  const random = seededRandom(seed);
  const style: Conventions = {
    walls: WALL_STYLES[seed % WALL_STYLES.length],
    pointsPerMetre: 20 + 36 * random(),
    hasSwings: random() < 0.7,
    names: HOME.split(','),
    tag: (name, index) => [[name.toUpperCase(), `${101 + index}`], `${name} ${101 + index}`],
    notes: ['SINK', 'SEE NOTE 3', 'REF.'],
    title: ['GROUND FLOOR PLAN', 'KITCHEN RENOVATION'],
    setting: 'whole',
    textDegrees: 0,
    buildingDegrees: 0,
    rotation: 0,
    ...conventions,
  };
  const scale = style.pointsPerMetre;
  const [width, height] = [32 * scale, 26 * scale];
  const [a, b, c, d] = turn(style.buildingDegrees).map((part) => part * scale);
  function onSheet(x: number, y: number): [number, number] {
    const [across, up] = [x - BUILDING.width / 2, y - BUILDING.height / 2];
    return [width / 2 + a * across + c * up, height / 2 + b * across + d * up];
  }

  const texts: string[] = [];
  function write(lines: string[], at: number[], size: number, degrees = 0) {
    const spacing = style.setting === 'spaced' ? 0.2 : 0;
    lines.forEach((line, row) => {
      const pieces = ['letters', 'spaced'].includes(style.setting) ? [...line] : [line];
      let left = -(widthOf(line) + spacing * (line.length - 1)) / 2;
      for (const piece of pieces) {
        const start = numbers(left * size, (lines.length / 2 - row - 0.8) * 1.25 * size);
        const shown = `BT /F ${size} Tf ${start} Td <${Buffer.from(piece, 'latin1').toString('hex')}> Tj ET`;
        if (piece !== ' ') texts.push(`q ${numbers(...turn(degrees), ...at)} cm ${shown} Q`);
        left += widthOf(piece) + spacing;
      }
    });
  }

  const spots: { x: number; y: number; name: string }[] = [];
  function expectAt([x, y]: number[], name: string) {
    const shown = {
      0: [x, height - y],
      90: [y, x],
      180: [width - x, y],
      270: [height - y, width - x],
    }[style.rotation];
    spots.push({ x: shown[0], y: shown[1], name });
  }

  const floor = divide(BUILDING, style.names.length + 1, random);
  floor.rooms.forEach((room, index) => {
    const inside = (x: number, y: number) =>
      onSheet(room.x + 0.25 + x * (room.width - 0.5), room.y + 0.25 + y * (room.height - 0.5));
    const name = style.names[index];
    const [lines, expected] = name
      ? style.tag(name, index, (room.width * room.height).toFixed(1))
      : [[], ''];
    write(lines, inside(0.4 + 0.2 * random(), 0.45 + 0.2 * random()), FONT_SIZE, style.textDegrees);
    write([['PT-1', 'D04', '2400', ...style.notes][index % 6]], inside(0.25, 0.04), 5.5);
    for (let spot = 0; spot < 5; spot++) expectAt(inside(random(), random()), expected);
    expectAt(inside(index % 2, Math.round(random())), expected);
  });
  for (const [index, x] of [4, 9, 14].entries()) {
    write(['ABC'[index]], onSheet(x, BUILDING.height + 2), 12);
    write(['5000'], onSheet(x + 2, -0.7), FONT_SIZE);
    expectAt(onSheet(x + 1, index === 1 ? BUILDING.height + 1.5 : -2), '');
  }
  write(style.title, [width - 110, 45], 11);
  expectAt([width - 110, 45], '');

  const frame = `20 20 ${numbers(width - 40, height - 40)} re ${numbers(width - 200)} 20 180 50 re S`;
  const drawing = `q ${numbers(a, b, c, d, ...onSheet(0, 0))} cm ${drawFloor(floor, style, random)} Q`;
  const lettering = style.setting === 'form' ? '4 0 0 4 0 0 cm /Text Do' : texts.join('\n');
  const bytes = pdfOf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /Contents 4 0 R /Rotate ${style.rotation} /MediaBox [0 0 2400 2000]
        /CropBox [${numbers(...CROP, CROP[0] + width, CROP[1] + height)}]
        /Resources << /Font << /F 5 0 R >> /XObject << /Text 6 0 R >> >> >>`,
    streamOf(`1 0 0 1 ${numbers(...CROP)} cm ${frame} ${drawing} ${lettering}`),
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    streamOf(
      texts.join('\n'),
      '/Subtype /Form /BBox [0 0 2400 2000] /Matrix [0.25 0 0 0.25 0 0] /Resources << /Font << /F 5 0 R >> >>',
    ),
  ]);
  const size = style.rotation % 180 ? { width: height, height: width } : { width, height };
  return { bytes, size, spots };
}
