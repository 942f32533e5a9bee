import { render } from '@testing-library/react-native';
import { phonePictures } from '../../../test/phone/phone-pictures';
import { pdfContract } from '../../../test/support/media-contracts';
import { createPdfEngine } from './pdf.native';

test.each(Object.entries(pdfContract))('%s', async (_name, check) => {
  const { engine, Host } = createPdfEngine();
  await render(<Host />);
  await phonePictures.check((access) => check({ ...access, pdf: engine }));
});

test('starts no web view until a PDF is opened', async () => {
  const { Host } = createPdfEngine();
  expect((await render(<Host />)).toJSON()).toBeNull();
});
