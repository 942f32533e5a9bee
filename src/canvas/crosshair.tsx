import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { point, pointIn, type ScreenPoint } from '../domain/coordinates';
import { dragged, FIT, zoomed, type Viewport } from '../domain/viewport';
import { FloatingHint } from '../ui/floating';
import { useTheme } from '../ui/theme';
import type { Camera } from './use-camera';
import type { Tool } from './use-touch-gesture';

/** In screen points. */
const STEP = { usual: 24, fine: 3 };
const SIZE = 48;
const CROSS = 'M24 4V19M24 29V44M4 24H19M29 24H44';
const ZOOM_STEP = 2;

const placeOf = ({ centre: { x, y } }: Viewport): string =>
  `${Math.round(x * 100)}% across, ${Math.round(y * 100)}% down`;

interface Props {
  label: string;
  camera: Camera;
  tool: Tool;
}

/**
 * A finger for keyboards and screen readers. It stays in the middle of the view while the sheet
 * moves under it, and is seen only while it is in use.
 */
export function Crosshair({ label, camera, tool }: Props): ReactElement {
  const { stage, live, settled } = camera;
  const theme = useTheme();
  const [isInUse, setIsInUse] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const at = pointIn<ScreenPoint>(stage.fit, FIT.centre);

  function show(viewport: Viewport): void {
    camera.jumpTo(viewport);
    if (isDragging) tool.onPointer('move', at);
    AccessibilityInfo.announceForAccessibility(placeOf(viewport));
  }

  const panBy = (x: number, y: number) => (step: number) => {
    const from = point<ScreenPoint>(at.x + x * step, at.y + y * step);
    show(dragged(stage, live.get(), { at: from, spread: 1 }, { at, spread: 1 }));
  };

  function tap(): void {
    if (!isDragging) tool.onPointer('down', at);
    setIsDragging(false);
    tool.onPointer('up', at);
  }

  function startDrag(): void {
    tool.onPointer('down', at);
    setIsDragging(true);
  }

  function cancelDrag(): void {
    if (isDragging) tool.onPointer('cancel', at);
    setIsDragging(false);
  }

  const canStartDrag = tool.draws && !isDragging;
  const commands = [
    { name: 'Move left', keys: ['ArrowLeft'], run: panBy(-1, 0) },
    { name: 'Move right', keys: ['ArrowRight'], run: panBy(1, 0) },
    { name: 'Move up', keys: ['ArrowUp'], run: panBy(0, -1) },
    { name: 'Move down', keys: ['ArrowDown'], run: panBy(0, 1) },
    ...(canStartDrag ? [{ name: 'Start a drag', keys: [' '], run: startDrag }] : []),
    { name: isDragging ? 'End the drag' : 'Tap here', keys: ['Enter', ' '], run: tap },
    ...(isDragging ? [{ name: 'Cancel the drag', keys: ['Escape'], run: cancelDrag }] : []),
    { name: 'Zoom in', keys: ['+', '='], run: () => show(zoomed(live.get(), ZOOM_STEP)) },
    { name: 'Zoom out', keys: ['-'], run: () => show(zoomed(live.get(), 1 / ZOOM_STEP)) },
  ];
  const help = isDragging
    ? 'Arrows drag. Space lets go.'
    : `Arrows move. Enter taps.${canStartDrag ? ' Space drags.' : ''}`;

  return (
    <View style={styles.layer}>
      <View
        accessible
        tabIndex={0}
        // With any other role, a desktop screen reader keeps the arrow keys for itself.
        role="application"
        aria-label={`${label}: crosshair`}
        accessibilityActions={commands.map(({ name }) => ({ name, label: name }))}
        onAccessibilityAction={({ nativeEvent }) => {
          setIsInUse(true);
          commands.find(({ name }) => name === nativeEvent.actionName)?.run(STEP.usual);
        }}
        onKeyDown={(event) => {
          const { key, shiftKey, ctrlKey, metaKey, altKey } = event.nativeEvent;
          const command = commands.find(({ keys }) => keys.includes(key));
          if (!command || ctrlKey || metaKey || altKey) return;
          event.preventDefault();
          command.run(shiftKey ? STEP.fine : STEP.usual);
        }}
        onFocus={() => setIsInUse(true)}
        onBlur={() => {
          cancelDrag();
          setIsInUse(false);
        }}
        style={[styles.cross, { left: at.x - SIZE / 2, top: at.y - SIZE / 2 }]}
      >
        {isInUse && (
          <Svg aria-hidden width={SIZE} height={SIZE}>
            <Path d={CROSS} stroke={theme.tape} strokeWidth={6} strokeLinecap="round" />
            <Path d={CROSS} stroke={theme.onTape} strokeWidth={2} />
          </Svg>
        )}
      </View>
      {isInUse && (
        <View style={[styles.help, { top: at.y + SIZE }]}>
          <FloatingHint>{`${placeOf(settled)}\n${help}`}</FloatingHint>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, zIndex: 1, pointerEvents: 'none' },
  cross: { position: 'absolute', width: SIZE, height: SIZE },
  help: { position: 'absolute', left: 8, right: 8 },
});
