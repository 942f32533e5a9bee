import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import fs from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { App } from '../../src/app/app';
import { contentUriOf } from './expo-file-system';
import { otherApps } from './other-apps';
import { phoneDisk } from './phone-disk';
import { phonePickers } from './phone-pickers';
import { tapPlan } from './touch';

const PATIENCE = { timeout: 20_000, interval: 100 };

export const eventually = (check: () => unknown) => waitFor(check, PATIENCE);

/** The whole app on the phone's adapters, driven by the names of its controls. */
export const app = {
  /** A fresh install. */
  async install() {
    phoneDisk.wipe();
    phonePickers.reset();
    await app.launch();
  },

  /** `url` is a file that another app opens in this one. */
  async launch(url: string | null = null) {
    otherApps.launch(url);
    // Files, SQLite and PDFium answer in their own time, so tests wait for what is shown.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    await render(<App />);
  },

  /** Nothing in the app saves on its way out, so this stands for a kill. */
  async relaunch(url: string | null = null) {
    await screen.unmount();
    await app.launch(url);
  },

  find: (role: string, name: string | RegExp) => screen.findByRole(role, { name }, PATIENCE),
  text: (text: string | RegExp) => screen.findByText(text, {}, PATIENCE),
  field: (name: string) => screen.findByLabelText(name, {}, PATIENCE),

  async press(role: string, name: string | RegExp) {
    await fireEvent(await app.find(role, name), 'click', {});
  },

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await app.press('button', name);
  },

  async answer(name: string) {
    const button = await eventually(() =>
      within(screen.getByTestId('dialog')).getByRole('button', { name }),
    );
    await fireEvent(button, 'click', {});
    await eventually(() => expect(button).not.toBeOnTheScreen());
  },

  async backTo(heading: string | RegExp) {
    await app.tap('Back');
    await app.find('heading', heading);
  },

  async fill(fields: Record<string, string>) {
    for (const [name, text] of Object.entries(fields)) {
      await fireEvent.changeText(await app.field(name), text);
    }
  },

  /** From Projects to Plan Setup. */
  async startProject(name: string) {
    await app.tap('New project');
    await app.fill({ Name: name });
    await app.tap('Save');
    await app.find('button', 'Import PDF or JPG');
  },

  /** From Projects to a new Item Editor, with no plan. */
  async startItem() {
    await app.startProject('Unit 1');
    await app.tap('Skip for now', 'Item list', 'Add item');
  },

  async importPlan(name: string, bytes: Uint8Array) {
    phonePickers.files.push({ name, bytes });
    await app.tap('Import PDF or JPG');
    await screen.findByTestId('plan-picture', {}, PATIENCE);
  },

  async shoot() {
    await eventually(() => expect(screen.getByRole('button', { name: 'Shutter' })).toBeEnabled());
    await app.tap('Shutter');
  },

  async takePhoto(bytes: Uint8Array, place = 1) {
    phonePickers.camera.push(bytes);
    await app.tap('Take photo');
    await app.shoot();
    await app.tap('Details');
    await app.find('button', `Photo ${place}`);
  },

  async pinItem(at: { x: number; y: number }, title: string, photo?: Uint8Array) {
    await tapPlan(at);
    await app.fill({ Title: title });
    if (photo) await app.takePhoto(photo);
    await app.tap('Save');
    await app.find('button', 'Fit');
  },

  /** What another app is handed after these steps. */
  async handedOver(steps: () => Promise<unknown>) {
    const count = otherApps.received.length;
    await steps();
    await eventually(() => expect(otherApps.received).toHaveLength(count + 1));
    return otherApps.received[count];
  },
};

/** The address by which another app offers a file. */
export function offered(name: string, bytes: Uint8Array) {
  const folder = join(phoneDisk.root, 'other app');
  fs.mkdirSync(folder, { recursive: true });
  const path = join(folder, name);
  fs.writeFileSync(path, bytes);
  return Platform.OS === 'ios' ? pathToFileURL(path).href : contentUriOf(path);
}

/** In the app's sandbox, caches included. */
export function filesOnDisk(pattern: RegExp) {
  return fs.readdirSync(phoneDisk.root, { recursive: true }).filter((path) => pattern.test(path));
}

export const picturesOnDisk = () => filesOnDisk(/\.(jpe?g|png|pdf)$|picked$/);
