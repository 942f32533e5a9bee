import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

await import('./build-web.mjs');

const playwright = createRequire(import.meta.url).resolve('@playwright/test/cli');
const { status } = spawnSync(process.execPath, [playwright, 'test', ...process.argv.slice(2)], {
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
