import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import type { Box, Size } from '../../domain/coordinates';
import { clamp, holds, widened } from '../../domain/geometry';
import { findRooms } from '../../domain/rooms/find-rooms';
import type { Glyph, Steps } from '../../domain/rooms/page';
import type { RoomMap } from '../../domain/rooms/room-map';
import { boxRound } from '../../domain/rooms/text-lines';
import { readText } from './page-text';

/** Enough to tell whether a letter leaves a mark. */
const FONT_SIZE_PX = 8;
const MAX_LINE_PX = 1024;

type Draw = (region: Box, sizePx: Size) => Uint8ClampedArray;

/** The page must stay loaded until the steps end. It is as it was between any two of them. */
export function* readRooms(
  library: WrappedPdfiumModule,
  page: number,
  size: Size,
  draw: Draw,
): Steps<RoomMap> {
  const { glyphs, objects } = yield* readText(library, page);
  const allText = new Set(objects.values());

  function drawWithout(left: ReadonlySet<number>, ...request: Parameters<Draw>): Uint8ClampedArray {
    for (const object of left) library.FPDFPageObj_SetIsActive(object, false);
    try {
      return draw(...request);
    } finally {
      for (const object of left) library.FPDFPageObj_SetIsActive(object, true);
    }
  }

  /** Layers, clips and covers can all hide text. What settles it is whether the picture changes. */
  function visibleOf(line: readonly Glyph[]): Glyph[] {
    const region = boxRound(line);
    if (!(region.width > 0 && region.height > 0)) return [];
    const scale = Math.min(
      FONT_SIZE_PX / line[0]!.size,
      MAX_LINE_PX / Math.max(region.width, region.height),
    );
    const [width, height] = [Math.ceil(region.width * scale), Math.ceil(region.height * scale)];
    const request = [
      { ...region, width: width / scale, height: height / scale },
      { width, height },
    ] as const;
    const objectOf = ({ index }: Glyph): number => objects.get(index)!;
    const shown = new Uint32Array(draw(...request).buffer);
    const bare = new Uint32Array(drawWithout(new Set(line.map(objectOf)), ...request).buffer);

    function leavesMark(glyph: Glyph): boolean {
      // The edge of its box may catch a neighbour's ink.
      const box = widened(glyph.box, -0.1 * glyph.size);
      const [left, top] = [(box.x - region.x) * scale, (box.y - region.y) * scale];
      for (let y = Math.floor(top); y < top + box.height * scale; y++) {
        for (let x = Math.floor(left); x <= left + box.width * scale; x++) {
          const at = y * width + clamp(x, 0, width - 1);
          if (shown[at] !== bare[at]) return true;
        }
      }
      return false;
    }
    return line.filter((glyph) => glyph.text.trim() === '' || leavesMark(glyph));
  }

  return yield* findRooms({
    size,
    glyphs: glyphs.filter(({ at }) => holds({ x: 0, y: 0, ...size }, at)),
    visibleOf,
    drawWithoutText: (...request) => drawWithout(allText, ...request),
  });
}
