import type { Box, Size } from '../../domain/coordinates';
import type { HeldUri } from '../files/types';

export type PictureFormat = 'jpeg' | 'png' | 'heic' | 'webp' | 'gif' | 'avif';

export interface JpegRequest {
  sizePx: Size;
  /** From 0 to 1. */
  quality: number;
}

/** An upright picture in memory. Whatever is made from it lies on white and has no metadata. */
export interface DecodedPicture {
  sizePx: Size;
  /** Of the whole picture, or of a region of a JPEG. */
  toJpeg(request: JpegRequest, region?: Box): Promise<Uint8Array>;
  /** For the screen. The region is in the picture's pixels, and inside it. */
  draw(region: Box, sizePx: Size): Promise<HeldUri>;
  close(): Promise<void>;
}

export interface Images {
  /** Shrinks a larger picture to the limit. Rejects if the file can't be decoded. */
  decode(uri: string, format: PictureFormat, longestSidePx: number): Promise<DecodedPicture>;
}
