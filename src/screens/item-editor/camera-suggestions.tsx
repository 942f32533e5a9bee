import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ItemFields } from '../../domain/item';
import type { ProjectKind } from '../../domain/project';
import { WORDS } from '../../domain/words';
import { Chip } from '../../ui/chip';
import { FloatingHint } from '../../ui/floating';
import { LastRoomChip } from './room-name';
import { useTitleSuggestions } from './title-suggestions';

const ROWS = [0, 1];
const MAX_CHIPS = 32;

interface Props {
  projectId: string;
  kind: ProjectKind;
}

/** What the item says so far, and the likeliest titles in two rows that scroll together. */
export function CameraSuggestions({ projectId, kind }: Props): ReactElement {
  const { control } = useFormContext<ItemFields>();
  const [title, trade, location] = useWatch({ control, name: ['title', 'trade', 'locationNote'] });
  const { suggestions, pick } = useTitleSuggestions(kind);
  const summary = [title || 'What is wrong?', WORDS[kind].hasTrades && trade, location]
    .filter(Boolean)
    .join(' · ');

  return (
    <View>
      <FloatingHint maxLines={2}>{summary}</FloatingHint>
      <LastRoomChip projectId={projectId} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="group" aria-label="Suggested titles">
          {ROWS.map((row) => (
            <View key={row} style={styles.row}>
              {suggestions
                .slice(0, MAX_CHIPS)
                .filter((_, index) => index % ROWS.length === row)
                .map((one) => (
                  <Chip
                    key={one.title}
                    label={one.title}
                    selected={one.title === title}
                    onPress={() => pick(one)}
                  />
                ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 } });
