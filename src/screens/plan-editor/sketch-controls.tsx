import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Shape } from '../../domain/shape';
import type { Editor, ToolName } from '../../sketch/editor';
import { Button } from '../../ui/button';
import { Floating, FloatingBar, FloatingHint } from '../../ui/floating';
import type { IconName } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { ToolButton } from '../../ui/tool-button';
import { SHAPE_NAMES } from './sketch-questions';

const TOOLS: [ToolName, string, IconName][] = [
  ['wall', 'Wall', 'wall'],
  ['room', 'Room', 'room'],
  ['door', 'Door', 'door'],
  ['window', 'Window', 'window'],
  ['label', 'Label', 'label'],
  ['select', 'Select', 'select'],
];

const HINTS: Record<ToolName, string> = {
  wall: 'Drag from one end to the other',
  room: 'Drag from corner to corner',
  door: 'Tap a wall',
  window: 'Tap a wall',
  label: 'Tap where it goes',
  select: 'Tap to choose, drag to move',
  scale: 'Drag along a known length, or tap its two ends',
};

interface Props {
  editor: Editor;
  canSetScale: boolean;
  onRetype(shape: Shape): void;
  onList(): void;
  onFit(): void;
}

export function SketchControls(props: Props): ReactElement {
  const { editor, canSetScale, onRetype, onList, onFit } = props;
  const { sketch, tool, selected, hasGrid, canUndo, canRedo } = useSyncExternalStore(
    editor.subscribe,
    editor.getState,
  );
  const hasScale = sketch.metresPerUnit !== null;
  const hasWords = selected?.kind === 'rect' || selected?.kind === 'text';
  const isTypable = selected && (hasScale || hasWords);

  return (
    <>
      {isTypable || selected?.kind === 'door' ? (
        <View style={styles.selection}>
          <Floating across>
            {isTypable && (
              <Button
                label={`Edit ${SHAPE_NAMES[selected.kind]}`}
                icon="edit"
                tone="plain"
                onPress={() => onRetype(selected)}
              />
            )}
            {selected.kind === 'door' && (
              <Button label="Flip" icon="flip" tone="plain" onPress={() => editor.flip(selected)} />
            )}
          </Floating>
        </View>
      ) : (
        <FloatingHint>{HINTS[tool]}</FloatingHint>
      )}
      <FloatingBar>
        <Floating across>
          <IconButton
            label="Undo"
            icon="undo"
            disabled={!canUndo}
            onPress={() => editor.travel('past')}
          />
          <IconButton
            label="Redo"
            icon="redo"
            disabled={!canRedo}
            onPress={() => editor.travel('future')}
          />
          <IconButton
            label="Delete"
            icon="delete"
            disabled={!selected}
            onPress={() => selected && editor.remove(selected)}
          />
        </Floating>
        <Floating across>
          {tool === 'select' && sketch.shapes.length > 0 && (
            <IconButton label="Select from a list" icon="list" onPress={onList} />
          )}
          {canSetScale && (
            <ToolButton
              bare
              label="Set scale"
              icon="scale"
              pressed={tool === 'scale'}
              onPress={() => editor.chooseTool('scale')}
            />
          )}
          {hasScale && (
            <ToolButton
              bare
              label="Grid"
              icon="grid"
              pressed={hasGrid}
              onPress={() => editor.toggleGrid()}
            />
          )}
          <IconButton label="Fit" icon="fit" onPress={onFit} />
        </Floating>
      </FloatingBar>
      <View style={styles.tools}>
        <Floating across>
          {TOOLS.map(([name, label, icon]) => (
            <ToolButton
              key={name}
              label={label}
              icon={icon}
              pressed={tool === name}
              onPress={() => editor.chooseTool(name)}
            />
          ))}
        </Floating>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  selection: { alignItems: 'center', pointerEvents: 'box-none' },
  tools: { alignSelf: 'center', width: '100%', maxWidth: 480 },
});
