import { crosshairPdf, pagesPdf, type Rotation } from '../../test/support/plan-fixtures';
import { photoJpeg, type PhotoOptions } from '../../test/support/photo-fixtures';

export const plan = (name = 'Ground floor', rotation: Rotation = 0) => ({
  name: `${name}.pdf`,
  buffer: crosshairPdf(rotation),
});

export const drawingSet = (pageCount: number) => ({ name: 'Set.pdf', buffer: pagesPdf(pageCount) });

export const photo = async (options: PhotoOptions = {}) => ({
  name: 'IMG_0001.jpg',
  buffer: await photoJpeg(options),
});
