import { fontsContract } from '../../../test/contracts/app-files';
import { fonts } from './fonts';

test.each(Object.entries(fontsContract))('the fonts %s', async (_, { observe, expected }) => {
  expect(await observe(fonts)).toEqual(expected);
});
