import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';
import { valid } from './refusals';
import type { Change, Db } from './tables';

export async function getSettings(db: Db): Promise<Settings> {
  const saved = await db.selectFrom('settings').selectAll().executeTakeFirst();
  if (!saved) return DEFAULT_SETTINGS;
  const { id, ...settings } = saved;
  return settings;
}

export async function saveSettings({ db }: Change, changes: Partial<Settings>): Promise<void> {
  const settings = valid(settingsSchema, { ...(await getSettings(db)), ...changes });
  await db
    .replaceInto('settings')
    .values({ id: 1, ...settings })
    .execute();
}
