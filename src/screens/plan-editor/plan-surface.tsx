import { useEffect, useMemo, useSyncExternalStore, type ReactElement } from 'react';
import { PlanCanvas, type PlanCanvasProps } from '../../canvas/plan-canvas';
import { fractionIn, pointIn, type PlanPoint } from '../../domain/coordinates';
import type { Plan } from '../../domain/plan';
import type { Units } from '../../domain/settings';
import { useFileUri } from '../../queries/held';
import { usePlanDetail, usePlanPictures, usePlanPreview } from '../../queries/plans';
import type { Editor, Question } from '../../sketch/editor';
import { useSketchScenes } from './sketch-scenes';

type Drawn =
  | 'sheet'
  | 'pictureUri'
  | 'previewUri'
  | 'drawDetail'
  | 'drawShapes'
  | 'drawAids'
  | 'pen'
  | 'magnified';

interface Props extends Omit<PlanCanvasProps, Drawn> {
  /** As stored, with the sheet that `pins` are fractions of. */
  plan: Plan;
  /** These pins are not drawn, but still move with their room and keep the sheet around them. */
  hiddenIds: ReadonlySet<string>;
  editor: Editor;
  units: Units;
  isSketching: boolean;
  onQuestion(question: Question): void;
}

/** The canvas with all that is drawn on it. Only this renders again while a finger draws. */
export function PlanSurface({
  plan,
  editor,
  units,
  isSketching,
  onQuestion,
  pins,
  hiddenIds,
  ...canvas
}: Props): ReactElement {
  const state = useSyncExternalStore(editor.subscribe, editor.getState);
  const { sheet } = state.sketch;
  const { hand } = state;

  const spots = useMemo(
    () => pins.map((pin) => ({ ...pin, at: pointIn<PlanPoint>(plan.sheet, pin.at) })),
    [pins, plan.sheet],
  );
  useEffect(() => editor.surround({ pins: spots, units }), [editor, spots, units]);
  // The sheet grows on screen a moment before the stored pins have been rewritten for it.
  const shownPins = useMemo(
    () =>
      spots
        .filter(({ itemId }) => !hiddenIds.has(itemId))
        .map((pin) => ({ ...pin, at: fractionIn(sheet, pin.at) })),
    [spots, sheet, hiddenIds],
  );

  function up(at: PlanPoint): void {
    const question = editor.up(at);
    if (question) onQuestion(question);
  }

  return (
    <PlanCanvas
      {...canvas}
      {...useSketchScenes(state, plan, units, isSketching)}
      sheet={sheet}
      pins={shownPins}
      pictureUri={useFileUri(usePlanPictures(plan).pictureKey)}
      previewUri={usePlanPreview(plan)}
      drawDetail={usePlanDetail(plan)}
      magnified={hand.state === 'dragging' ? hand.edit?.at : undefined}
      pen={
        isSketching
          ? {
              down: (at, unit) => editor.down(at, unit),
              move: (at) => editor.move(at),
              up,
              cancel: () => editor.cancel(),
            }
          : undefined
      }
    />
  );
}
