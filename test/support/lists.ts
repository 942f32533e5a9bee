import { writeXlsx } from 'hucre/xlsx';
import { sourceOf } from '../../src/domain/bytes';
import type { ListChoices } from '../../src/domain/list-import';
import { openList } from '../../src/exchange/list-import/open-list';

export async function previewOf(content: string | Uint8Array, choices: ListChoices = {}) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return (await openList(sourceOf(bytes))).preview(choices);
}

export const itemsOf = async (content: string | Uint8Array, choices?: ListChoices) =>
  (await previewOf(content, choices)).items;

/** The numbers of the rows under each remark. */
export const remarksOf = ({ remarks }) =>
  Object.fromEntries(
    Object.entries(remarks).map(([kind, rows]) => [kind, rows.map(({ number }) => number)]),
  );

export const workbook = (...sheets) => writeXlsx({ sheets });
