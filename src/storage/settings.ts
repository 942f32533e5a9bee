import { settingsSchema, type Settings } from '../domain/settings';
import { valid } from './refusals';
import type { Change, Db } from './tables';

export async function getSettings(db: Db): Promise<Settings> {
  const saved = await db
    .selectFrom('settings')
    .select(['units', 'defaultPreparedBy', 'photoQuality'])
    .executeTakeFirst();
  return { units: 'm', defaultPreparedBy: '', photoQuality: 'high', ...saved };
}

export async function saveSettings({ db }: Change, settings: Settings): Promise<void> {
  await db
    .replaceInto('settings')
    .values({ id: 1, ...valid(settingsSchema, settings) })
    .execute();
}
