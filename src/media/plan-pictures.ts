import { shrinkTo, type Size } from '../domain/coordinates';
import type { PagePictures } from '../domain/plan';
import type { PdfDocument } from '../platform/pdf/types';
import { PDF_PICTURE_PX, PLAN_JPEG_QUALITY, PLAN_THUMBNAIL_PX } from './plan-sizes';
import type { NewFiles } from './write-together';

/** A page has no pixels of its own, so a small one is enlarged. */
export function pixelsFor({ width, height }: Size, longestSidePx: number): Size {
  const scale = longestSidePx / Math.min(width, height);
  return shrinkTo({ width: width * scale, height: height * scale }, longestSidePx);
}

export async function writePagePictures(
  document: PdfDocument,
  page: number,
  { writeJpeg }: NewFiles,
): Promise<PagePictures> {
  const size = await document.pageSize(page);
  const requests = [PDF_PICTURE_PX, PLAN_THUMBNAIL_PX].map((longestSidePx) => ({
    sizePx: pixelsFor(size, longestSidePx),
    quality: PLAN_JPEG_QUALITY,
  }));
  const [picture, thumbnail] = await document.toJpegs(page, requests);
  return { pictureKey: await writeJpeg(picture!), thumbnailKey: await writeJpeg(thumbnail!) };
}
