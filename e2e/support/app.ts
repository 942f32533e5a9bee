import { expect, test as base, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { sheetBox, sheetPoint, tapAt } from './touch';
import { watchWrites, writesDone } from './writes';

export type Upload = string | { name: string; buffer: Buffer };
export type Spot = { x: number; y: number };

export interface ItemEntry {
  title: string;
  photos?: Upload[];
  fields?: Record<string, string>;
  /** Names of options to tap, such as High. */
  choices?: string[];
}

/** Runs in the page. The database's own files have no extension. */
async function readStoredFiles() {
  const files: File[] = [];
  const folders = [await navigator.storage.getDirectory()];
  for (const folder of folders) {
    for await (const entry of folder.values()) {
      if (entry.kind === 'directory') folders.push(entry);
      // A file can be removed while the folder is being read.
      else if (/\.\w{3,5}$/.test(entry.name)) files.push(await entry.getFile().catch(() => null));
    }
  }
  return files.filter(Boolean);
}

/** The app as a user meets it: every step goes through the interface, by touch. */
export class App {
  constructor(readonly page: Page) {}

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string) {
    return this.page.getByLabel(name, { exact: true }).filter({ visible: true });
  }

  checkbox(name: string) {
    return this.page.getByRole('checkbox', { name, exact: true });
  }

  radio(name: string) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  heading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  get dialog() {
    return this.page.getByRole('dialog');
  }

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await this.button(name).tap();
  }

  /** Taps a button of the dialog that is open. */
  async answer(name: string) {
    await this.dialog.getByRole('button', { name, exact: true }).tap();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).tap();
  }

  /** Goes back, and waits for the screen with this heading. */
  async backTo(heading: string | RegExp) {
    await this.tap('Back');
    await expect(this.heading(heading)).toBeVisible();
  }

  async reload() {
    await writesDone(this.page);
    await this.page.reload();
  }

  async fill(fields: Record<string, string>) {
    for (const [name, value] of Object.entries(fields)) await this.field(name).fill(value);
  }

  async pick(button: string, ...uploads: Upload[]) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    const files = uploads.map((upload) =>
      typeof upload === 'string' ? upload : { mimeType: '', ...upload },
    );
    await (await chooser).setFiles(files as string[]);
  }

  async drop(...files: { name: string; buffer: Buffer }[]) {
    const dataTransfer = await this.page.evaluateHandle(
      (files) => {
        const transfer = new DataTransfer();
        for (const { name, bytes } of files) transfer.items.add(new File([bytes], name));
        return transfer;
      },
      files.map(({ name, buffer }) => ({ name, bytes: new Uint8Array(buffer) })),
    );
    await this.page.dispatchEvent('body', 'drop', { dataTransfer });
  }

  /** From Projects to Plan Setup. */
  async startProject(name: string, fields: Record<string, string> = {}) {
    await this.tap('New project');
    await this.fill({ Name: name, ...fields });
    await this.tap('Save');
    await expect(this.button('Import PDF or JPG')).toBeVisible();
  }

  /** From Projects to Project Home. */
  async projectWithoutPlan(name: string, fields: Record<string, string> = {}) {
    await this.startProject(name, fields);
    await this.tap('Skip for now');
    await expect(this.heading(name)).toBeVisible();
  }

  /** From Plan Setup to Plan Editor. */
  async importPlan(file: Upload, page?: number) {
    await this.pick('Import PDF or JPG', file);
    if (page) {
      await this.radio(`Page ${page}`).tap();
      await this.tap('Import');
    }
    await this.page.getByTestId('plan-picture').filter({ visible: true }).waitFor();
  }

  async tapPlan(at: Spot) {
    await tapAt(this.page, await sheetPoint(this.page, at));
  }

  async addPhotos(...photos: Upload[]) {
    const count = await this.button(/^Photo \d$/).count();
    await this.pick('Choose photos', ...photos);
    await expect(this.button(`Photo ${count + photos.length}`)).toBeVisible({ timeout: 60_000 });
  }

  /** Fills in the open Item Editor and saves. */
  async saveItem({ title, photos = [], fields = {}, choices = [] }: ItemEntry) {
    await this.fill({ Title: title, ...fields });
    if (photos.length > 0) await this.addPhotos(...photos);
    for (const choice of choices) await this.radio(choice).tap();
    await this.tap('Save');
    await expect(this.field('Title')).toBeHidden();
  }

  async pinItem(at: Spot, item: ItemEntry) {
    await this.tapPlan(at);
    await this.saveItem(item);
  }

  /** From Item List. */
  async addItem(item: ItemEntry) {
    await this.tap('Add item');
    await this.saveItem(item);
  }

  async download(start: () => Promise<unknown>) {
    const downloading = this.page.waitForEvent('download', { timeout: 120_000 });
    await start();
    const download = await downloading;
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  /** From Report. */
  share() {
    return this.download(() => this.tap('Share'));
  }

  /** The size of each plan, photo and report that the browser holds for the app. */
  async storedFiles() {
    const files = await this.page.evaluateHandle(readStoredFiles);
    return files.evaluate((files) =>
      Object.fromEntries(files.map(({ name, size }) => [name, size])),
    );
  }

  async storedPictureSizes() {
    const files = await this.page.evaluateHandle(readStoredFiles);
    return files.evaluate(async (files) => {
      const pictures = files.filter(({ name }) => name.endsWith('.jpg'));
      const bitmaps = await Promise.all(pictures.map((file) => createImageBitmap(file)));
      return bitmaps.map(({ width, height }) => [width, height]);
    });
  }

  /** How far a pin's tip is from a spot, as a fraction of the sheet. */
  async missOfPin(name: string, at: Spot) {
    const sheet = await sheetBox(this.page);
    const pin = await this.button(name).boundingBox();
    const x = (pin.x + pin.width / 2 - sheet.x) / sheet.width;
    const y = (pin.y + pin.height - sheet.y) / sheet.height;
    return Math.max(Math.abs(x - at.x), Math.abs(y - at.y));
  }
}

/** Opens the app fresh, and fails the test if the page throws. */
export const test = base.extend<{ app: App }>({
  context: async ({ context }, provide) => {
    await watchWrites(context);
    await provide(context);
  },
  app: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await page.goto('./');
    await provide(new App(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
