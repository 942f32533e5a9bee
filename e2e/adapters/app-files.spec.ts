import { expect } from '@playwright/test';
import { fontsContract, installationContract } from '../../test/contracts/app-files';
import { test } from '../support/adapter-page';

test.beforeEach(({ page, loadAdapters }) => loadAdapters(page, 'e2e/adapters/app-files.page.ts'));

const contracts = { fonts: fontsContract, installation: installationContract };

for (const [adapter, contract] of Object.entries(contracts)) {
  for (const [promise, { expected }] of Object.entries(contract)) {
    test(`${adapter} ${promise}`, async ({ page }) => {
      const observed = await page.evaluate(
        ([adapter, promise]) => adapters[`${adapter}Contract`][promise].observe(adapters[adapter]),
        [adapter, promise],
      );
      expect(observed).toEqual(expected);
    });
  }
}
