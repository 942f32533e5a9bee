import { roomOutlineSchema, type RoomOutline } from '../../domain/checklist';
import { templatesWith, type TemplateEdit } from '../../domain/room-templates';
import { foldName } from '../../domain/text';
import { valid } from '../refusals';
import type { Change, Db } from '../tables';

export async function listTemplates(db: Db): Promise<RoomOutline[]> {
  const edits = await db.selectFrom('roomTemplates').selectAll().orderBy('id').execute();
  return templatesWith(
    edits.map(({ name, parts, isHidden }) => ({ name, parts, isHidden: isHidden === 1 })),
  );
}

/** Of edits to one name, the last counts. Rooms that were made from a template stay as they are. */
export async function editTemplates({ db }: Change, edits: readonly TemplateEdit[]): Promise<void> {
  for (const edit of edits) {
    const { name, parts } = valid(roomOutlineSchema, edit);
    await db
      .replaceInto('roomTemplates')
      .values({ id: foldName(name), name, parts, isHidden: edit.isHidden ? 1 : 0 })
      .execute();
  }
}

export async function resetTemplates({ db }: Change): Promise<void> {
  await db.deleteFrom('roomTemplates').execute();
}
