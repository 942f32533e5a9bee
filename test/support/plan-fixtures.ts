import { PDF } from '@libpdf/core';
import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';

export type Rotation = 0 | 90 | 180 | 270;

/** Fractions of the page as it is shown. No turn or flip maps them onto each other. */
export const CROSSHAIRS = [
  { x: 0.2, y: 0.3 },
  { x: 0.75, y: 0.15 },
  { x: 0.6, y: 0.85 },
];

const CROP = { left: 70, bottom: 40, width: 800, height: 500 };

/** Objects are numbered from 1, and the first is the catalog. */
export function pdfOf(objects: string[]): Buffer {
  let text = '%PDF-1.7\n';
  const entries = objects.map((body, index) => {
    const entry = `${String(text.length).padStart(10, '0')} 00000 n \n`;
    text += `${index + 1} 0 obj\n${body}\nendobj\n`;
    return entry;
  });
  const size = objects.length + 1;
  const table = `xref\n0 ${size}\n0000000000 65535 f \n${entries.join('')}`;
  const trailer = `trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${text.length}\n%%EOF\n`;
  return Buffer.from(text + table + trailer, 'latin1');
}

export function streamOf(content: string, entries = '') {
  return `<< ${entries} /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

export function crosshairPageSize(rotation: Rotation) {
  const { width, height } = CROP;
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Blue crosshairs at `CROSSHAIRS`, inside an offset crop box. All that is cropped off is red. */
export function crosshairPdf(rotation: Rotation = 0): Buffer {
  const { left, bottom, width, height } = CROP;
  const marks = CROSSHAIRS.map(({ x, y }) => {
    const [across, up] = { 0: [x, 1 - y], 90: [y, x], 180: [1 - x, y], 270: [1 - y, 1 - x] }[
      rotation
    ];
    const [atX, atY] = [left + across * width, bottom + up * height];
    return `${atX - 20} ${atY} m ${atX + 20} ${atY} l ${atX} ${atY - 20} m ${atX} ${atY + 20} l S`;
  });
  return pdfOf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /Contents 4 0 R /MediaBox [0 0 1000 700] /Rotate ${rotation}
        /CropBox [${left} ${bottom} ${left + width} ${bottom + height}] >>`,
    streamOf(
      `1 0 0 rg 0 0 1000 700 re ${left - 2} ${bottom - 2} ${width + 4} ${height + 4} re f*
       0 0 1 RG 1 w ${marks.join('\n')}`,
    ),
  ]);
}

/** Page n says "Sheet n", and is 800 + n points wide, so that a test can tell which it has. */
export function pagesPdf(pageCount: number): Buffer {
  const pages = Array.from({ length: pageCount }, (_, index) => index + 1);
  const kids = pages.map((page) => `${2 + 2 * page} 0 R`).join(' ');
  return pdfOf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${kids}] /Count ${pageCount} >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pages.flatMap((page) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${800 + page} 600]
          /Resources << /Font << /F 3 0 R >> >> /Contents ${3 + 2 * page} 0 R >>`,
      streamOf(`4 w 40 40 720 520 re S BT /F 96 Tf 220 270 Td (Sheet ${page}) Tj ET`),
    ]),
  ]);
}

export const textAt = (x: number, y: number, text: string, size = 10) =>
  `BT /F ${size} Tf ${x} ${y} Td (${text}) Tj ET`;

const TWO_LABELS = [
  textAt(100, 200, 'KITCHEN'),
  textAt(113, 187, '100'),
  textAt(430, 200, 'BATH'),
  textAt(435, 187, '101'),
].join(' ');

/**
 * A page of 600 x 400 with a room from x = 50 to 400 and one from there to 540, and a doorway between.
 * `more` is drawn over it, and can use a hidden layer named /Layer.
 */
export function twoRoomsPdf({ labels = TWO_LABELS, more = '', entries = '' } = {}): Buffer {
  return pdfOf([
    '<< /Type /Catalog /Pages 2 0 R /OCProperties << /OCGs [6 0 R] /D << /OFF [6 0 R] >> >> >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 400] /Contents 4 0 R ${entries}
        /Resources << /Font << /F 5 0 R >> /Properties << /Layer 6 0 R >> >> >>`,
    streamOf(`4 w 50 50 490 300 re 400 50 m 400 180 l 400 220 m 400 350 l S ${labels} ${more}`),
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    '<< /Type /OCG /Name (Before) >>',
  ]);
}

/** A page that is one picture of 36 megapixels, black in its top left and bottom right quarters. */
export function scanPdf(): Buffer {
  const half = (left: number) =>
    Array(3000).fill(Buffer.concat([Buffer.alloc(375, left), Buffer.alloc(375, 255 - left)]));
  return pdfOf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 600] /Contents 4 0 R
        /Resources << /XObject << /Scan 5 0 R >> >> >>`,
    streamOf('600 0 0 600 0 0 cm /Scan Do'),
    streamOf(
      deflateSync(Buffer.concat([...half(0), ...half(255)])).toString('latin1'),
      '/Subtype /Image /Width 6000 /Height 6000 /BitsPerComponent 1 /ColorSpace /DeviceGray /Filter /FlateDecode',
    ),
  ]);
}

/** Quarters: a blue annotation, a green form field, a red hidden layer, and bare paper. */
export function overlaysPdf(): Buffer {
  const appearance = (colour: string) =>
    streamOf(`${colour} rg 0 0 100 100 re f`, '/Subtype /Form /BBox [0 0 100 100]');
  return pdfOf([
    `<< /Type /Catalog /Pages 2 0 R /AcroForm << /Fields [7 0 R] >>
        /OCProperties << /OCGs [9 0 R] /D << /OFF [9 0 R] >> >> >>`,
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 200 200] /Contents 4 0 R /Annots [5 0 R 7 0 R]
        /Resources << /Properties << /Layer 9 0 R >> >> >>`,
    streamOf('/OC /Layer BDC 1 0 0 rg 0 0 100 100 re f EMC'),
    '<< /Type /Annot /Subtype /Square /F 4 /Rect [0 100 100 200] /AP << /N 6 0 R >> >>',
    appearance('0 0 1'),
    `<< /Type /Annot /Subtype /Widget /FT /Tx /T (Checked by) /F 4 /Rect [100 100 200 200]
        /AP << /N 8 0 R >> >>`,
    appearance('0 1 0'),
    '<< /Type /OCG /Name (Costs) >>',
  ]);
}

/** With only an owner's password, a PDF is encrypted but opens without asking. */
export async function passwordPdf(passwords: object = { userPassword: 'secret' }) {
  const document = await PDF.load(new Uint8Array(pagesPdf(1)));
  document.setProtection(passwords);
  return Buffer.from(await document.save());
}

/** Cut inside its last page, which PDFium alone would open and leave blank. */
export function truncatedPdf(): Buffer {
  const whole = pagesPdf(3);
  return whole.subarray(0, whole.indexOf('(Sheet 3)'));
}

/** A zip that holds only a Word document's main part. */
export function docx(): Buffer {
  const name = Buffer.from('word/document.xml');
  const content = Buffer.from('<?xml version="1.0"?><document>Ground floor</document>');
  const shared = Buffer.alloc(26);
  shared.writeUInt16LE(20, 0);
  shared.writeUInt32LE(crc32(content), 10);
  shared.writeUInt32LE(content.length, 14);
  shared.writeUInt32LE(content.length, 18);
  shared.writeUInt16LE(name.length, 22);
  const entry = Buffer.concat([Buffer.from('PK\x03\x04'), shared, name, content]);
  const directory = Buffer.concat([
    Buffer.from('PK\x01\x02\x14\0'),
    shared,
    Buffer.alloc(14),
    name,
  ]);
  const end = Buffer.alloc(22);
  end.write('PK\x05\x06\0\0\0\0\x01\0\x01\0');
  end.writeUInt32LE(directory.length, 12);
  end.writeUInt32LE(entry.length, 16);
  return Buffer.concat([entry, directory, end]);
}

/** Blue crosshairs at `CROSSHAIRS` on a transparent ground. */
export function crosshairPng(width = 1600, height = 1000): Promise<Buffer> {
  const arm = width / 40;
  const marks = CROSSHAIRS.map(
    ({ x, y }) => `M${x * width - arm} ${y * height}h${2 * arm}m${-arm} ${-arm}v${2 * arm}`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <path d="${marks.join('')}" stroke="blue" stroke-width="${width / 400}"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** A small file whose header claims this size. */
export async function pngClaiming(width: number, height: number): Promise<Buffer> {
  const png = await crosshairPng(40, 40);
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

/** A large Japanese character in the left half and a Korean one in the right, in absent fonts. */
export function cjkPdf(): Buffer {
  const font = (name: string, encoding: string, ordering: string) =>
    `<< /Type /Font /Subtype /Type0 /BaseFont /${name} /Encoding /${encoding} /DescendantFonts [
      << /Type /Font /Subtype /CIDFontType2 /BaseFont /${name}
         /CIDSystemInfo << /Registry (Adobe) /Ordering (${ordering}) /Supplement 2 >>
         /FontDescriptor << /Type /FontDescriptor /FontName /${name} /Flags 4 >> >> ] >>`;
  return pdfOf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 200 100] /Contents 4 0 R
        /Resources << /Font << /J 5 0 R /K 6 0 R >> >> >>`,
    streamOf('0 0 1 rg BT /J 80 Tf 10 20 Td <7530> Tj /K 80 Tf 100 0 Td <BB34> Tj ET'),
    font('MS-Gothic', 'UniJIS-UCS2-H', 'Japan1'),
    font('Dotum', 'UniKS-UCS2-H', 'Korea1'),
  ]);
}
