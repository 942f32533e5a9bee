import type { HeldUri } from '../../src/platform/files/types';
import { fromBase64 } from '../../src/platform/hidden-page/base64';
import { createImages } from '../../src/platform/images/images.web';
import { createPdfEngine } from '../../src/platform/pdf/pdf.web';
import { openBlob } from '../../src/platform/files/open-blob.web';

export const { images } = createImages();
export const { engine: pdf } = createPdfEngine({
  read: async (name) => Uint8Array.fromBase64(await window.readFont(name)),
});

export const fileOf = (base64: string) => openBlob(new Blob([fromBase64(base64)]));

/** Loads the picture as an image view would, and gives it back as a PNG. */
export async function pngOf({ uri }: HeldUri) {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const canvas = new OffscreenCanvas(image.naturalWidth, image.naturalHeight);
  canvas.getContext('2d')!.drawImage(image, 0, 0);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}
