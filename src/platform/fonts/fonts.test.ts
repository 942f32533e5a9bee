import { fontsContract } from '../../../test/contracts/app-files';
import { nodeFonts } from '../../../test/support/node-fonts';

test.each(Object.entries(fontsContract))('the fonts %s', async (_, { observe, expected }) => {
  expect(await observe(nodeFonts)).toEqual(expected);
});
