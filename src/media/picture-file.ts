import { imageDimensionsFromData } from 'image-dimensions';
import type { Size } from '../domain/coordinates';
import { Problem } from '../domain/problem';
import type { DecodedPicture, Images, PictureFormat } from '../platform/images/types';

const MAX_MEGAPIXELS = 250;

interface PictureHeader extends Size {
  type: PictureFormat;
}

export function readPictureHeader(bytes: Uint8Array): PictureHeader | undefined {
  return imageDimensionsFromData(bytes);
}

export function damagedPicture(): Problem {
  return new Problem(
    'bad-input',
    "This picture can't be opened.",
    'The file is damaged or incomplete. Get a new copy and try again.',
  );
}

/** Judges the size by the header, because decoding a huge picture would end the app. */
export async function decodePicture(
  uri: string,
  header: PictureHeader,
  longestSidePx: number,
  images: Images,
): Promise<DecodedPicture> {
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6) {
    throw new Problem(
      'bad-input',
      'This picture is too large.',
      `Use one of ${MAX_MEGAPIXELS} megapixels or fewer. This is ${header.width} × ${header.height} pixels.`,
    );
  }
  try {
    return await images.decode(uri, header.type, longestSidePx);
  } catch (error) {
    throw error instanceof Problem ? error : damagedPicture();
  }
}
