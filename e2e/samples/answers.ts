import { readdirSync } from 'node:fs';
import { join } from 'node:path';

export function samplePath(name: string) {
  const folder = process.env.SAMPLES_DIR;
  if (!folder)
    throw new Error('Set SAMPLES_DIR to the folder that holds plans/, pdf/ and photos/.');
  return join(folder, name);
}

export const sampleNames = () =>
  ['plans', 'pdf', 'photos'].flatMap((folder) =>
    readdirSync(samplePath(folder)).map((name) => `${folder}/${name}`),
  );

const A4 = [595.28, 841.89];
const A4_TURNED = [841.89, 595.28];
const LETTER = [612, 792];
const ARCH_E1 = [3024, 2160];

/** The page count, and the size in points of each page that is imported. */
export const PDFS: Record<string, [number, Record<number, number[]>]> = {
  'plans/hospital-finish-plan-arch-e1.pdf': [2, { 1: ARCH_E1 }],
  'plans/garage-floor-plan-rotate-90.pdf': [1, { 1: [2448, 1584] }],
  'plans/facility-six-sheet-set.pdf': [6, { 1: [2448, 1584], 2: [2445.75, 1589.8] }],
  'plans/scanned-site-and-floor-plans-ccitt.pdf': [3, { 1: [2581, 1730], 3: [645, 791] }],
  'plans/workshop-floor-plan-arch-e1.pdf': [1, { 1: ARCH_E1 }],
  'plans/house-two-floors-vector.pdf': [2, { 2: [1224, 792] }],
  'pdf/rotate-all-four.pdf': [4, { 1: A4_TURNED, 2: A4, 3: A4_TURNED, 4: A4 }],
  'pdf/mixed-page-sizes.pdf': [3, { 1: LETTER, 2: [649, 323], 3: [792, 612] }],
  'pdf/cropbox-offset.pdf': [1, { 1: [166.03, 54.54] }],
  'pdf/mediabox-nonzero-origin.pdf': [1, { 1: [362.84, 257.96] }],
  'pdf/userunit-3.pdf': [1, { 1: LETTER }],
  'pdf/owner-password-only.pdf': [1, { 1: LETTER }],
  'pdf/annotations-square-circle.pdf': [1, { 1: [595.32, 841.92] }],
  'pdf/optional-content-layers.pdf': [1, { 1: [340.16, 340.16] }],
  'pdf/scan-jbig2.pdf': [1, { 1: LETTER }],
  'pdf/scan-ccitt.pdf': [1, { 1: LETTER }],
  'pdf/image-jpeg2000.pdf': [1, { 1: [384, 384] }],
  'pdf/non-embedded-standard-fonts.pdf': [14, { 1: A4, 5: A4 }],
  'pdf/non-embedded-japanese-font.pdf': [1, { 1: [595, 842] }],
};

export const LOCKED_PDF = 'pdf/user-password.pdf';

/** The pixels that are stored. */
export const PLAN_PICTURES = {
  'plans/facility-plan-10200px.jpg': [6000, 3882],
  'plans/stables-floor-plan.png': [2560, 1600],
  'plans/workshop-plan-transparent.png': [3024, 2160],
};

/** The pixels that are stored at high quality, and when the photo was taken. */
export const PHOTOS: Record<string, [number, number, string?]> = {
  ...Object.fromEntries(
    [1, 2, 3, 4, 5, 6, 7, 8].map((n) => [`photos/exif-landscape-${n}.jpg`, [1800, 1200]]),
  ),
  'photos/iphone-6-gps.jpg': [2048, 1536, '10 Apr 2015, 20:12'],
  'photos/iphone-13-kitchen.heic': [1536, 2048, '16 Feb 2022, 12:55'],
  'photos/samsung-photo-of-sketch.jpg': [2048, 1536, '29 Apr 2019, 16:05'],
  'photos/cmyk.jpg': [640, 682],
  'photos/png-palette.png': [640, 682],
  'photos/png-16bit-interlaced.png': [32, 32],
  'photos/png-16bit-alpha.png': [32, 32],
  'photos/defect-cracked-retaining-wall.jpg': [900, 1200],
  'photos/defect-ceiling-water-damage.jpg': [931, 678],
  'photos/defect-leaking-valve.jpg': [697, 611],
  'photos/progressive.jpg': [697, 611],
  'photos/greyscale.jpg': [931, 678],
};
