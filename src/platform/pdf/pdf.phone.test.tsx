import { render } from '@testing-library/react-native';
import { phonePictures } from '../../../test/phone/phone-pictures';
import { pdfContract } from '../../../test/support/media-contracts';
import { fonts } from '../fonts/fonts';
import { createPdfEngine } from './pdf.native';

test.each(Object.entries(pdfContract))('%s', async (_name, check) => {
  const { engine, Host } = createPdfEngine(fonts);
  await render(<Host />);
  await phonePictures.check((access) => check({ ...access, pdf: engine }));
});

test('starts no web view until a PDF is opened', async () => {
  const { Host } = createPdfEngine(fonts);
  expect((await render(<Host />)).toJSON()).toBeNull();
});
