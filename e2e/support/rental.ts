import type { App } from './app';

/** From Projects to the choice of rooms. */
export async function startRental(app: App, fields: Record<string, string> = {}) {
  // Small frames, because 4K ones would take most of a story's time.
  await app.page.evaluate(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = () => open({ video: { width: 320, height: 240 } });
  });
  await app.tap('New project');
  await app.fill({ Name: 'Flat 4' });
  await app.radio('Rental record').tap();
  await tapAndFill(app, fields);
  await app.tap('Save');
}

/** With the tap that a finger needs to reach each field. */
export async function tapAndFill(app: App, fields: Record<string, string>) {
  for (const [name, value] of Object.entries(fields)) {
    await app.field(name).tap();
    await app.field(name).fill(value);
  }
}

/** The shutter never moves, so it is found once. */
export async function shoot({ page }: App, count: number) {
  const finding = await page.waitForFunction(() =>
    document
      .querySelector('[aria-label=Shutter]:not([aria-disabled=true])')
      ?.getBoundingClientRect()
      .toJSON(),
  );
  const { x, y, width, height } = await finding.jsonValue();
  for (let shot = 0; shot < count; shot++)
    await page.touchscreen.tap(x + width / 2, y + height / 2);
}

/** Waits until the room shows what was taken, because that moves the buttons under it. */
export async function closeCamera(app: App, button: 'Done' | 'Save', nameEnding: string) {
  await app.tap(button);
  await app.page.waitForFunction(
    (ending) => document.querySelector(`button[aria-label$="${ending}"]`)?.checkVisibility(),
    nameEnding,
  );
}
