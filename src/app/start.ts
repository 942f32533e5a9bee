import { loadAsync } from 'expo-font';
import { nanoid } from 'nanoid';
import type { ItemDraft } from '../domain/item';
import { isProblem } from '../domain/problem';
import type { TabOptions } from '../platform/database/types';
import type { Device } from '../platform/types';
import { Darkroom } from '../queries/darkroom';
import { PagePreparer } from '../queries/page-preparer';
import { PlanSheets } from '../queries/plan-sheets';
import type { Services } from '../queries/services';
import { openStore } from '../storage/store';
import { HEADING_FONT } from '../ui/theme';

export interface Started {
  services: Services;
  /** The item that was being written when the app last stopped. */
  draft: ItemDraft | null;
}

export function loadHeadingFont(): Promise<void> {
  return loadAsync(HEADING_FONT, require('@expo-google-fonts/archivo/700Bold/Archivo_700Bold.ttf'));
}

export async function start(device: Device, tab: TabOptions): Promise<Started> {
  const { files, images, pdf } = device;
  const store = await openStore({
    openDatabase: () => device.openDatabase(tab),
    files,
    now: () => new Date(),
    newId: () => nanoid(),
  });
  const media = { files, images, pdf, newId: store.newId, newFileKey: store.newFileKey };
  const preparer = new PagePreparer(store, media);
  const sheets = new PlanSheets(media);
  await device.sharing.forget().catch(() => {});
  const draft = await store.latestDraft();
  // With a draft, one of the copies may be a photo that Android is about to hand back.
  if (!draft) await device.pickers.forget().catch(() => {});
  const darkroom = new Darkroom(store, media);
  return {
    services: { device, store: darkroom.patientStore(), media, darkroom, preparer, sheets },
    draft,
  };
}

/**
 * Clears or finishes what earlier runs left, and sets room aside. It rejects only if it finds the
 * database damaged: any other failure loses nothing, and the next launch tries again.
 */
export async function tidy({ device, store, preparer }: Services): Promise<void> {
  await store.sweep().catch((error: unknown) => {
    if (isProblem(error, 'database-damaged')) throw error;
  });
  await device.reserve.keep().catch(() => {});
  await preparer.prepareAll();
}
