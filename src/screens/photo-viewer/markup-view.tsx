import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ZoomablePicture } from '../../canvas/zoomable-picture';
import {
  captionSchema,
  markupScene,
  NO_MARKUP,
  photoSheet,
  type Markup,
} from '../../domain/markup';
import type { Photo } from '../../domain/photo';
import { useFileUri } from '../../queries/held';
import { MarkupEditor, type MarkupTool } from '../../sketch/markup-editor';
import { useDialogs } from '../../ui/dialogs';
import type { IconName } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { BarText } from '../../ui/large-text';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { GUTTER } from '../../ui/theme';
import { ToolButton } from '../../ui/tool-button';

const TOOLS: [MarkupTool, string, IconName][] = [
  ['arrow', 'Arrow', 'arrow'],
  ['circle', 'Circle', 'circle'],
  ['freehand', 'Freehand', 'freehand'],
  ['erase', 'Erase', 'erase'],
];

function hintFor(tool: MarkupTool | undefined): string {
  if (!tool) return 'Marks never change the photo';
  return tool === 'erase' ? 'Tap a mark to erase it' : 'Drag on the photo';
}

interface Props {
  photo: Photo;
  label: string;
  onChange(markup: Markup): void;
  onDelete?(): void;
}

/** With no tool chosen, one finger pans. */
export function MarkupView({ photo, label, onChange, onDelete }: Props): ReactElement {
  const { prompt } = useDialogs();
  const uri = useFileUri(photo.fileKey);
  const [editor] = useState(
    () => new MarkupEditor(photoSheet(photo), photo.markup ?? NO_MARKUP, onChange),
  );
  const { markup, inHand, tool, history } = useSyncExternalStore(editor.subscribe, editor.getState);
  const marks = inHand ? [...markup.marks, inHand] : markup.marks;

  async function askForCaption(): Promise<void> {
    const check = (text: string): string | undefined =>
      captionSchema.safeParse(text).error?.issues[0]?.message;
    const typed = await prompt(
      { title: 'Caption', detail: 'It prints under the photo.', action: 'Save' },
      [{ label: 'Caption', initial: markup.caption, check }],
    );
    if (typed) editor.setCaption(captionSchema.parse(typed[0]));
  }

  return (
    <>
      <Stack grow>
        {uri && (
          <ZoomablePicture
            uri={uri}
            label={label}
            sheet={editor.sheet}
            draw={() => markupScene(marks, editor.sheet)}
            pen={tool && editor}
          />
        )}
      </Stack>
      <View style={styles.controls}>
        <View style={styles.caption}>
          <Stack grow>
            <BarText>
              <Text colour={markup.caption ? 'ink' : 'faint'} numberOfLines={3}>
                {markup.caption || hintFor(tool)}
              </Text>
            </BarText>
          </Stack>
          <IconButton
            label="Undo"
            icon="undo"
            disabled={history.past.length === 0}
            onPress={() => editor.travel('past')}
          />
          <IconButton
            label="Redo"
            icon="redo"
            disabled={history.future.length === 0}
            onPress={() => editor.travel('future')}
          />
          {onDelete && (
            <IconButton label="Delete photo" icon="delete" colour="red" onPress={onDelete} />
          )}
        </View>
        <Stack across gap={0}>
          {TOOLS.map(([name, label, icon]) => (
            <ToolButton
              key={name}
              label={label}
              icon={icon}
              pressed={tool === name}
              onPress={() => editor.toggleTool(name)}
            />
          ))}
          <ToolButton label="Caption" icon="label" onPress={askForCaption} />
        </Stack>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { alignSelf: 'center', width: '100%', maxWidth: 480, padding: 4 },
  caption: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER - 4 },
});
