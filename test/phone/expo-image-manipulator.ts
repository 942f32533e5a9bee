import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { loadPicture } from '../support/node-images';
import { phoneDisk } from './phone-disk';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

type Bitmap = { data: Buffer; info: { width: number; height: number } };

const bitmapOf = (picture: ReturnType<typeof sharp>): Promise<Bitmap> =>
  picture.toColourspace('srgb').ensureAlpha().raw().toBuffer({ resolveWithObject: true });

const pictureOf = ({ data, info: { width, height } }: Bitmap) =>
  sharp(data, { raw: { width, height, channels: 4 } });

class SharedObject<Value> {
  constructor(private held: Value | null) {}

  get value() {
    if (!this.held) throw new Error('Cannot use a shared object that was already released');
    return this.held;
  }

  set value(value) {
    this.held = value;
  }

  release() {
    this.held = null;
  }
}

class ImageRef extends SharedObject<Bitmap> {
  get width() {
    return this.value.info.width;
  }

  get height() {
    return this.value.info.height;
  }

  async saveAsync({ format = 'jpeg', compress = 1 }) {
    if (phoneDisk.isFull) throw new Error('Cannot write the image: No space left on device');
    const picture = pictureOf(this.value);
    // Android drops the alpha of premultiplied pixels. iOS lays them on white.
    const background = Platform.OS === 'android' ? 'black' : 'white';
    if (format === 'png') picture.png();
    else picture.flatten({ background }).jpeg({ quality: Math.round(compress * 100) });

    const folder = join(phoneDisk.cache, 'ImageManipulator');
    const path = join(folder, `${randomUUID()}.${format}`);
    mkdirSync(folder, { recursive: true });
    writeFileSync(path, await picture.toBuffer());
    return { uri: pathToFileURL(path).href, width: this.width, height: this.height };
  }
}

class Context extends SharedObject<Promise<Bitmap>> {
  resize({ width, height }) {
    this.value = this.value.then((bitmap) =>
      bitmapOf(pictureOf(bitmap).resize(width, height, { fit: 'fill' })),
    );
    return this;
  }

  crop({ originX: left, originY: top, width, height }) {
    this.value = this.value.then((bitmap) =>
      bitmapOf(pictureOf(bitmap).extract({ left, top, width, height })),
    );
    return this;
  }

  async renderAsync() {
    return new ImageRef(await this.value);
  }
}

export const ImageManipulator = {
  manipulate(source: string | ImageRef, { maxWidth, maxHeight }: Record<string, number> = {}) {
    if (source instanceof ImageRef) return new Context(Promise.resolve(source.value));
    return new Context(
      loadPicture(source).then((picture) =>
        bitmapOf(picture.resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true })),
      ),
    );
  },
};
