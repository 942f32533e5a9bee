import { writeFileSync } from 'node:fs';
import sharp from 'sharp';
import type { App } from '../e2e/support/app';
import { drawFiveRoomHome, touch } from '../e2e/support/five-room-home';
import { pinch } from '../e2e/support/touch';
import { readPdf } from '../test/support/read-pdf';
import { withDemoApp } from './demo/browser';
import { DEMO_NAME, enterDemoCompany, enterDemoProject, signAsDemo } from './demo/project';

/** Long enough for pictures to load and for the plan to sharpen. */
const SETTLE_MS = 1200;

function save(name: string, picture: sharp.Sharp) {
  const edge = { top: 2, bottom: 2, left: 2, right: 2, background: '#B8BDC2' };
  return picture.extend(edge).png({ palette: true }).toFile(`docs/images/${name}.png`);
}

async function screen(app: App, name: string) {
  await app.page.waitForTimeout(SETTLE_MS);
  await save(name, sharp(await app.page.screenshot()));
}

async function reportPage(bytes: Uint8Array, pageNumber: number, name: string) {
  const { data, width, height } = (await readPdf(bytes)).render(pageNumber, 1.5);
  await save(name, sharp(data, { raw: { width, height, channels: 4 } }));
}

async function tourDemoProject(app: App) {
  await enterDemoCompany(app);
  await enterDemoProject(app);
  await pinch(app.page, { x: 195, y: 380 }, 1.55);
  await screen(app, 'plan');
  await app.tap('Pin 3, open');
  await screen(app, 'item');
  await app.backTo('Floor plan');
  await app.tap('Item list');
  await screen(app, 'list');
  await app.backTo('Floor plan');
  await app.backTo(DEMO_NAME);
  await screen(app, 'project');
  await app.tap('Create report');
  await signAsDemo(app);
  const { bytes } = await app.share();
  await screen(app, 'report');

  writeFileSync('docs/sample-report.pdf', bytes);
  await reportPage(bytes, 1, 'report-cover');
  await reportPage(bytes, 2, 'report-plan');
  await reportPage(bytes, 3, 'report-items');
  await app.backTo(DEMO_NAME);
  await app.backTo('Projects');
}

async function tourSketch(app: App) {
  await app.startProject('Measured by tape');
  await drawFiveRoomHome(app);
  await app.tap('Select');
  await touch(app, [8.6, 6.5]);
  await screen(app, 'sketch');
  await app.backTo('Measured by tape');
  await app.tap('Create report');
  await reportPage((await app.share()).bytes, 2, 'sketch-report');
}

void withDemoApp(async (app) => {
  await tourDemoProject(app);
  await tourSketch(app);
});
