import { filesContract } from '../../../test/contracts/files';
import { nodeFiles } from '../../../test/support/node-files';
import { tempFolder } from '../../../test/support/test-store';

test.each(Object.entries(filesContract))('%s', async (_, { observe, expected }) => {
  expect(await observe(nodeFiles(tempFolder()))).toEqual(expected);
});
