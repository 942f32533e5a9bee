import { useIsFocused } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Sketch, SketchChange } from '../../domain/sketch';
import { useItemActions } from '../../queries/items';
import { useSketchStore } from '../../queries/sketches';
import { Editor } from '../../sketch/editor';
import { useAttempt } from '../attempt';

/**
 * It starts again from what is stored after a failed write, so it never shows what was not kept,
 * and when it comes back into view to find that another editor has changed the plan.
 */
export function useSketchEditor(planId: string): Editor | undefined {
  const { read, write } = useSketchStore(planId);
  const { newId } = useItemActions();
  const attempt = useAttempt();
  const [opened, setOpened] = useState<{ planId: string; editor: Editor }>();
  const current = opened?.planId === planId ? opened.editor : undefined;
  const heldSketch = useEffectEvent(() => current?.getState().sketch);
  const isFocused = useIsFocused();

  useEffect(() => {
    async function open(held?: Sketch): Promise<void> {
      const { plan, shapes } = await read();
      if (!plan) return;
      const stored = { sheet: plan.sheet, metresPerUnit: plan.metresPerUnit, shapes };
      if (held && hashKey([held]) === hashKey([stored])) return;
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
    const held = heldSketch();
    if (isFocused || !held) void attempt(() => open(held));
  }, [planId, isFocused, read, write, newId, attempt]);

  return current;
}
