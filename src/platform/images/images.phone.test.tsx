import { render } from '@testing-library/react-native';
import { phoneDisk } from '../../../test/phone/phone-disk';
import { phonePictures } from '../../../test/phone/phone-pictures';
import { imagesContract } from '../../../test/support/media-contracts';
import { photoJpeg } from '../../../test/support/photo-fixtures';
import { createImages } from './images.native';

beforeEach(phoneDisk.wipe);

async function decodePhoto() {
  const file = await phonePictures.fileOf(await photoJpeg());
  return createImages().images.decode(file.uri, 'jpeg', 100);
}

test.each(Object.entries(imagesContract))('%s', async (_name, check) => {
  const { images, Host } = createImages();
  await render(<Host />);
  await phonePictures.check((access) => check({ ...access, images }));
});

test('says so when the disk is full', async () => {
  const picture = await decodePhoto();
  phoneDisk.isFull = true;
  await expect(picture.toJpeg({ sizePx: picture.sizePx, quality: 0.8 })).rejects.toMatchObject({
    kind: 'storage-full',
  });
});

test('clears at the next start what was on screen when the app ended', async () => {
  const picture = await decodePhoto();
  await picture.draw({ x: 0, y: 0, ...picture.sizePx }, picture.sizePx);
  expect(phonePictures.cached()).toHaveLength(1);
  createImages();
  expect(phonePictures.cached()).toEqual([]);
});
