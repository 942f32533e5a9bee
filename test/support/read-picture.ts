import sharp from 'sharp';

const COLOURS = ['black', 'blue', 'green', 'cyan', 'red', 'magenta', 'yellow', 'white'];

/** Positions are fractions of the picture. */
export async function readPicture(bytes: Uint8Array) {
  const metadata = await sharp(bytes).metadata();
  const { width, height, format } = metadata;
  const data = await sharp(bytes).toColourspace('srgb').removeAlpha().raw().toBuffer();
  const pixel = (x: number, y: number) => data.subarray((y * width + x) * 3).subarray(0, 3);

  function colourAt(x: number, y: number) {
    const [red, green, blue] = pixel(Math.floor(x * width), Math.floor(y * height));
    return COLOURS[(red >> 7) * 4 + (green >> 7) * 2 + (blue >> 7)];
  }

  return {
    format,
    size: { width, height },
    hasMetadata: Boolean(metadata.exif ?? metadata.xmp ?? metadata.iptc),
    colourAt,
    quarters: [0.25, 0.75].flatMap((y) => [0.25, 0.75].map((x) => colourAt(x, y))),
    /** How far from this point the middle of the blue ink around it lies. NaN if there is none. */
    missOfCrosshair(at: { x: number; y: number }, reach = 0.06) {
      const sum = { x: 0, y: 0, ink: 0 };
      for (let y = Math.ceil((at.y - reach) * height); y < (at.y + reach) * height; y++) {
        for (let x = Math.ceil((at.x - reach) * width); x < (at.x + reach) * width; x++) {
          const offset = (y * width + x) * 3;
          const ink = data[offset + 2] - data[offset];
          if (ink < 30) continue;
          sum.x += (x + 0.5) * ink;
          sum.y += (y + 0.5) * ink;
          sum.ink += ink;
        }
      }
      return Math.hypot(sum.x / sum.ink / width - at.x, sum.y / sum.ink / height - at.y);
    },
  };
}
