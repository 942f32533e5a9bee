import { chromium } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import which from 'which';
import { installDebianPackage } from './debian.mjs';

const commandNames = ['chromium', 'chromium-browser', 'google-chrome'];

/** Without these, Chromium keeps calling home, which is slow on a closed network. */
const quietNetwork = [
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function findChromium() {
  const chosen = process.env.CHROMIUM_PATH;
  if (chosen && !existsSync(chosen)) throw new Error(`CHROMIUM_PATH names no file: ${chosen}`);

  const onPath = commandNames.map((name) => which.sync(name, { nothrow: true }));
  return [chosen, ...onPath, chromium.executablePath()].find((path) => path && existsSync(path));
}

function installChromium() {
  console.log('No Chromium was found. Installing one; set CHROMIUM_PATH to use your own.');
  if (!installDebianPackage('chromium')) {
    spawnSync('npx playwright install --no-shell chromium', { shell: true, stdio: 'inherit' });
  }
  return findChromium();
}

/** Options for Playwright's `launch`. Installs Chromium if this machine has none. */
export function chromiumLaunchOptions() {
  const executablePath = findChromium() ?? installChromium();
  if (!executablePath) throw new Error('Install Chromium or Chrome, and set CHROMIUM_PATH to it.');
  return { executablePath, args: [...quietNetwork, '--use-fake-device-for-media-stream'] };
}
