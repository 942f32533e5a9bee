import { roomIn } from '../../domain/checklist';
import { restAnswers, type Verdict, type RestAnswers } from '../../domain/room-answers';
import { setOutcome } from '../item-changes';
import { getItem } from '../item-queries';
import { found } from '../refusals';
import type { Change } from '../tables';
import { getChecklist, listCheckedItems } from './queries';
import { answerParts } from './rooms';

/** Gives the answers that it added, for `takeBackRest`. */
export async function answerRest(
  change: Change,
  projectId: string,
  roomId: string,
  verdict: Verdict,
): Promise<RestAnswers> {
  const checklist = found(await getChecklist(change.db, projectId), 'project');
  const room = found(roomIn(checklist, roomId), 'room');
  const items = await listCheckedItems(change.db, projectId, room.name);
  const answers = restAnswers(verdict, room, roomIn(checklist.earlier, roomId), items);
  await answerParts(change, projectId, roomId, answers.parts);
  for (const id of answers.itemIds) await setOutcome(change, id, 'same');
  return answers;
}

/** An item that has since been repaired or deleted stays so. */
export async function takeBackRest(
  change: Change,
  projectId: string,
  roomId: string,
  { parts, itemIds }: RestAnswers,
): Promise<void> {
  const unanswered = parts.map(({ name }) => ({ name, faults: null }));
  await answerParts(change, projectId, roomId, unanswered);
  for (const id of itemIds) {
    const item = await getItem(change.db, id);
    if (item?.status === 'open' && item.outcome === 'same') await setOutcome(change, id, null);
  }
}
