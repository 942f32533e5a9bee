import type { Logo } from '../domain/company';
import type { Change, Db } from './tables';

export async function getLogo(db: Db): Promise<Logo | null> {
  const logo = db.selectFrom('logos').select(['fileKey', 'widthPx', 'heightPx']);
  return (await logo.executeTakeFirst()) ?? null;
}

export async function setLogo({ db }: Change, logo: Logo | null): Promise<void> {
  await db.deleteFrom('logos').execute();
  if (logo)
    await db
      .insertInto('logos')
      .values({ id: 1, ...logo })
      .execute();
}
