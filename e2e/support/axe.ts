import { AxeBuilder } from '@axe-core/playwright';
import { expect, type App } from './app';

export async function expectAccessible({ page }: App) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }
}
