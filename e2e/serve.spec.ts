import { expect, test } from '@playwright/test';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { addressOf, serveFolder } from '../scripts/web-server.mjs';

const command = ['scripts/serve.mjs'];
const withPort = (port) => ({ env: { ...process.env, PORT: String(port) }, encoding: 'utf8' });

test('serves on PORT, and says that projects belong to an address', async ({ request }) => {
  const probe = await serveFolder('dist', 0);
  const { port } = probe.address();
  await once(probe.close(), 'close');

  const server = spawn(process.execPath, command, withPort(port));
  try {
    let printed = '';
    server.stdout.on('data', (text) => (printed += text));
    await expect.poll(() => printed).toContain('Projects belong to the address');
    expect(printed).toContain(addressOf(port));
    expect(await (await request.get(addressOf(port))).text()).toContain('<div id="root">');
  } finally {
    server.kill();
  }
});

test('stops when its port is busy, and takes no other', ({ baseURL }) => {
  const { status, stderr } = spawnSync(process.execPath, command, withPort(new URL(baseURL).port));
  expect(status).toBe(1);
  expect(stderr).toContain('is in use');
});

test('refuses a PORT that is no port', () => {
  const { status, stderr } = spawnSync(process.execPath, command, withPort('http'));
  expect(status).toBe(1);
  expect(stderr).toContain('PORT must be a whole number');
});

test('sends the numeric address to the one host name', async ({ page, baseURL }) => {
  await page.goto(`${baseURL.replace('localhost', '127.0.0.1')}manifest.json`);
  expect(page.url()).toBe(`${baseURL}manifest.json`);
});
