import type { ReactElement, ReactNode, RefObject } from 'react';
import type { PlanCanvasHandle } from '../../canvas/plan-canvas';
import type { Fraction } from '../../domain/coordinates';
import { Button } from '../../ui/button';
import { Floating, FloatingBar, FloatingHint } from '../../ui/floating';
import { IconButton } from '../../ui/icon-button';
import { ToolButton } from '../../ui/tool-button';

const ZOOM_STEP = 2;

interface Props {
  canvas: RefObject<PlanCanvasHandle | null>;
  hint?: string;
  filter: ReactNode;
  onPin(at: Fraction): void;
  onList(): void;
  /** What waits for its spot: an item from the list, or a duplicate. */
  placing?: 'item' | 'copy';
  onCancelPlacing(): void;
  isCameraFirst: boolean;
  onCameraFirst(isOn: boolean): void;
}

export function PinControls({
  canvas,
  hint,
  filter,
  onPin,
  onList,
  placing,
  onCancelPlacing,
  isCameraFirst,
  onCameraFirst,
}: Props): ReactElement {
  return (
    <>
      {placing ? (
        <FloatingHint>{`Tap the plan where this ${placing} is`}</FloatingHint>
      ) : (
        !!hint && <FloatingHint>{hint}</FloatingHint>
      )}
      <FloatingBar wrap>
        <Floating across>
          <IconButton
            label="Zoom out"
            icon="zoomOut"
            onPress={() => canvas.current?.zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton label="Fit" icon="fit" onPress={() => canvas.current?.fit()} />
          <IconButton
            label="Zoom in"
            icon="add"
            onPress={() => canvas.current?.zoomBy(ZOOM_STEP)}
          />
        </Floating>
        <Floating across>
          {placing ? (
            <Button label="Cancel" tone="plain" onPress={onCancelPlacing} />
          ) : (
            <>
              {filter}
              <IconButton label="Item list" icon="list" onPress={onList} />
              <ToolButton
                bare
                label="Camera first"
                icon="camera"
                pressed={isCameraFirst}
                onPress={() => onCameraFirst(!isCameraFirst)}
              />
            </>
          )}
          <IconButton
            label="Pin the middle of the view"
            icon="place"
            onPress={() => canvas.current && onPin(canvas.current.centre())}
          />
        </Floating>
      </FloatingBar>
    </>
  );
}
