import { useEffect, useState } from 'react';
import type { SketchChange } from '../../domain/sketch';
import { useItemActions } from '../../queries/items';
import { useSketchStore } from '../../queries/sketches';
import { Editor } from '../../sketch/editor';
import { useAttempt } from '../attempt';

/** After a failed write it starts again from what is stored, so it never shows what was not kept. */
export function useSketchEditor(planId: string): Editor | undefined {
  const { read, write } = useSketchStore(planId);
  const { newId } = useItemActions();
  const attempt = useAttempt();
  const [opened, setOpened] = useState<{ planId: string; editor: Editor }>();

  useEffect(() => {
    async function open(): Promise<void> {
      const { plan, shapes } = await read();
      if (!plan) return;
      const keep = (change: SketchChange): Promise<void> =>
        write(change).catch(async (error: unknown) => {
          await open();
          throw error;
        });
      const editor = new Editor({
        plan,
        shapes,
        newId,
        write: (change) => attempt(() => keep(change)),
      });
      setOpened({ planId, editor });
    }
    void attempt(open);
  }, [planId, read, write, newId, attempt]);

  return opened?.planId === planId ? opened.editor : undefined;
}
