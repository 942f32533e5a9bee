import PDFDocument from 'pdfkit';
import { buffer } from 'node:stream/consumers';

/** The drawing is in metres, on an A3 sheet at 1:50. */
const SHEET = { width: 1191, height: 842 };
const ORIGIN = { x: 190, y: 130 };
const POINTS_PER_METRE = 56.7;

const ROOMS = [
  ['BEDROOM 1', 0, 0, 4, 4],
  ['ENSUITE', 4, 0, 2, 4],
  ['BATHROOM', 6, 0, 2.6, 4],
  ['BEDROOM 2', 8.6, 0, 3.6, 4],
  ['ENTRY', 0, 4, 12.2, 1.3],
  ['LAUNDRY', 0, 5.3, 2.2, 4.2],
  ['KITCHEN', 2.2, 5.3, 3.8, 4.2],
  ['LIVING', 6, 5.3, 6.2, 4.2],
  ['BALCONY', 12.2, 5.3, 2.2, 4.2],
] as const;

/** The hinge, and the angle of the wall from it. */
const DOORS = [
  [3.7, 4, 180],
  [4, 1.2, 270],
  [8.3, 4, 180],
  [9.8, 4, 180],
  [0, 5.1, 270],
  [1.1, 5.3, 0],
];
const OPENINGS = [
  [3, 5.3, 5.4, 5.3],
  [6.8, 5.3, 9.4, 5.3],
  [6, 6, 6, 8.8],
];
const WINDOWS = [
  [1, 0, 3, 0],
  [4.6, 0, 5.4, 0],
  [6.8, 0, 7.8, 0],
  [9.4, 0, 11.4, 0],
  [3.2, 9.5, 5, 9.5],
  [7.2, 9.5, 11, 9.5],
  [12.2, 6.2, 12.2, 8.6],
];
const FITTINGS = [
  [0.15, 0.9, 2, 1.7, 0.05],
  [10.05, 0.9, 2, 1.5, 0.05],
  [5, 2.95, 0.9, 0.9, 0.02],
  [5.4, 0.5, 0.5, 0.7, 0.2],
  [6.15, 0.2, 1.7, 0.75, 0.3],
  [6.15, 2.7, 0.5, 0.9, 0.1],
  [0.15, 8.7, 0.65, 0.65, 0.05],
  [0.9, 8.7, 0.65, 0.65, 0.3],
  [2.3, 8.8, 3.6, 0.6, 0],
  [3.7, 8.88, 0.8, 0.42, 0.08],
  [2.3, 6, 0.6, 2.8, 0],
  [8.6, 8.3, 2.4, 0.9, 0.12],
];

/** Where a point of the drawing lies, as a fraction of the sheet. */
export function spotAt(xMetres: number, yMetres: number) {
  return {
    x: (ORIGIN.x + xMetres * POINTS_PER_METRE) / SHEET.width,
    y: (ORIGIN.y + yMetres * POINTS_PER_METRE) / SHEET.height,
  };
}

function drawFlat(pdf) {
  const line = ([x1, y1, x2, y2], width, colour) =>
    pdf.moveTo(x1, y1).lineTo(x2, y2).lineWidth(width).stroke(colour);

  for (const [name, ...box] of ROOMS) {
    pdf
      .rect(...box)
      .lineWidth(name === 'BALCONY' ? 0.04 : 0.1)
      .stroke('#222');
  }
  pdf.rect(0, 0, 12.2, 9.5).lineWidth(0.22).stroke('#222');
  for (const opening of OPENINGS) line(opening, 0.14, 'white');
  for (const window of WINDOWS) {
    line(window, 0.19, 'white');
    line(window, 0.03, '#222');
  }
  for (const [x, y, angle] of DOORS) {
    pdf.save().translate(x, y).rotate(angle);
    line([0, 0, 0.82, 0], 0.24, 'white');
    pdf.path('M0 0V0.82A0.82 0.82 0 0 0 0.82 0').lineWidth(0.015).stroke('#222').restore();
  }
  for (const fitting of FITTINGS)
    pdf
      .roundedRect(...fitting)
      .lineWidth(0.015)
      .stroke('#666');
  line([0, -0.8, 12.2, -0.8], 0.01, '#222');
  for (const x of [0, 4, 6, 8.6, 12.2]) line([x, -0.95, x, -0.4], 0.01, '#222');
}

function letter(pdf) {
  const write = (text, xMetres, yMetres, size) => {
    const { x, y } = spotAt(xMetres, yMetres);
    const centred = { width: 200, align: 'center' };
    pdf.fontSize(size).text(text, x * SHEET.width - 100, y * SHEET.height, centred);
  };
  for (const [name, x, y, width, depth] of ROOMS) {
    const middle = name === 'BEDROOM 1' || name === 'BEDROOM 2' ? y + 3 : y + depth / 2 - 0.2;
    write(name, x + width / 2, middle, 13);
    write(`${(width * depth).toFixed(1)} m²`, x + width / 2, middle + 0.3, 9);
    if (y === 0) write(String(width * 1000), x + width / 2, -1.05, 10);
  }
  pdf.rect(24, 24, 1143, 794).rect(24, 748, 1143, 70).lineWidth(1).stroke('#222');
  pdf.fontSize(22).text('UNIT 3 FLOOR PLAN', 48, 774);
  pdf.fontSize(13).text('1:50 AT A3        A-103        REV C', 900, 778, { lineBreak: false });
}

/** A two-bedroom flat, as an architect's vector PDF. */
export function demoPlan(): Promise<Buffer> {
  const pdf = new PDFDocument({ size: [SHEET.width, SHEET.height], margin: 0 });
  pdf.save().translate(ORIGIN.x, ORIGIN.y).scale(POINTS_PER_METRE);
  drawFlat(pdf);
  pdf.restore().fillColor('#222');
  letter(pdf);
  pdf.end();
  return buffer(pdf);
}
