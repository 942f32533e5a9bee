import { installationContract } from '../../../test/contracts/app-files';
import { installation } from './installation';

it.each(Object.entries(installationContract))('%s', async (_, { observe, expected }) => {
  expect(await observe(installation)).toEqual(expected);
});

it('keeps storage without asking', async () => {
  expect(await installation.keepStorage()).toBe(true);
});
