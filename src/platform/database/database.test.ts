import { databaseContract } from '../../../test/contracts/database';
import { nodeDatabase } from '../../../test/support/node-database';
import { databaseIn, tempFolder } from '../../../test/support/test-store';

test.each(Object.entries(databaseContract))('%s', async (_, { observe, expected }) => {
  expect(await observe(nodeDatabase(databaseIn(tempFolder())))).toEqual(expected);
});
