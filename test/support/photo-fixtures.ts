import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

/** An upright photo's quarters, in reading order. */
export const QUARTERS = ['red', 'green', 'blue', 'yellow'];

export interface PhotoOptions {
  /** When upright. */
  width?: number;
  height?: number;
  /** EXIF orientation, 1 to 8. The pixels are stored turned so that it sets them upright. */
  orientation?: number;
  /** As EXIF writes it: `2026:03:14 09:26:53`. */
  takenAt?: string;
  offset?: string;
  gps?: boolean;
}

/** For each orientation: the upright quarter that each stored quarter holds. */
const STORED_QUARTERS = ['0123', '1032', '3210', '2301', '0213', '1302', '3120', '2031'];
const FILLS = ['#f00', '#0f0', '#00f', '#ff0'];

export function photoJpeg(options: PhotoOptions = {}): Promise<Buffer> {
  const { width = 1200, height = 900, orientation = 1, takenAt, offset, gps } = options;
  const [storedWidth, storedHeight] = orientation < 5 ? [width, height] : [height, width];
  const quarters = [...STORED_QUARTERS[orientation - 1]].map(
    (quarter, at) =>
      `<rect x="${at % 2}" y="${at >> 1}" width="1" height="1" fill="${FILLS[Number(quarter)]}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${storedWidth}"
    height="${storedHeight}" viewBox="0 0 2 2" preserveAspectRatio="none">${quarters.join('')}</svg>`;

  const position = {
    GPSLatitudeRef: 'S',
    GPSLatitude: '27/1 28/1 0/1',
    GPSLongitudeRef: 'E',
    GPSLongitude: '153/1 1/1 0/1',
  };
  return sharp(Buffer.from(svg))
    .withExif({
      IFD0: { Make: 'Test camera', DateTime: '2030:01:01 00:00:00' },
      IFD2: {
        ...(takenAt && { DateTimeOriginal: takenAt }),
        ...(offset && { OffsetTimeOriginal: offset }),
      },
      ...(gps && { IFD3: position }),
    })
    .withMetadata({ orientation })
    .jpeg({ quality: 90 })
    .toBuffer();
}

/**
 * `QUARTERS` at 96 x 128 pixels, taken 2026-03-14 09:26:53+10:00. It is kept as a
 * file, made with libheif's heif-enc, because sharp can't write HEIC.
 */
export function photoHeic(): Buffer {
  return readFileSync(join(__dirname, 'quarters.heic'));
}
