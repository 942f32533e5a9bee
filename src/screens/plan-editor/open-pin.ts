import { useCallback } from 'react';
import { useItemReader } from '../../queries/item-drafts';
import { useDialogs } from '../../ui/dialogs';
import { useAttempt } from '../attempt';

const MAX_CHOICES = 30;

/** Opens a pin's item. Of pins that overlap, it asks which. */
export function useOpenPin(open: (itemId: string) => void): (itemIds: string[]) => void {
  const readItem = useItemReader();
  const { choose } = useDialogs();
  const attempt = useAttempt();

  return useCallback(
    (itemIds) => {
      async function ask(): Promise<string | null> {
        const items = await Promise.all(itemIds.slice(0, MAX_CHOICES).map(readItem));
        const choices = items
          .filter((item) => item !== null)
          .sort((a, b) => a.number - b.number)
          .map(({ id, number, title }) => ({ label: `#${number} ${title}`, value: id }));
        const detail = itemIds.length > MAX_CHOICES ? 'The item list has the rest.' : undefined;
        return choose({ title: 'Which item?', detail }, choices);
      }
      void attempt(async () => {
        const itemId = itemIds.length === 1 ? itemIds[0] : await ask();
        if (itemId) open(itemId);
      });
    },
    [open, readItem, choose, attempt],
  );
}
