import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { showDay } from '../../domain/dates';
import { PRIORITY_LABELS } from '../../domain/item';
import { columnUsesOf, type ListedItem } from '../../domain/list-import';
import type { ProjectKind } from '../../domain/project';
import { WORDS } from '../../domain/words';
import { SectionTape } from '../../ui/tape';
import { Text } from '../../ui/text';
import { GUTTER, useTheme } from '../../ui/theme';

const SHOWN = 3;

function factsOf(item: ListedItem, kind: ProjectKind): string {
  const facts = [
    `${PRIORITY_LABELS[item.priority]} priority`,
    item.trade,
    item.locationNote,
    item.dueDate && `Due ${showDay(item.dueDate)}`,
    item.createdOn && `Created ${showDay(item.createdOn)}`,
    item.completedOn && `${columnUsesOf(kind).completedOn} ${showDay(item.completedOn)}`,
  ];
  return facts.filter(Boolean).join(' · ');
}

interface Props {
  kind: ProjectKind;
  items: ListedItem[];
}

export function FirstItems({ kind, items }: Props): ReactElement | null {
  const theme = useTheme();
  if (items.length === 0) return null;
  return (
    <>
      <SectionTape>How it will look</SectionTape>
      {items.slice(0, SHOWN).map((item, index) => (
        <View
          key={index}
          style={[styles.item, { backgroundColor: theme.surface, borderColor: theme.rule }]}
        >
          <Text variant="strong">{item.title}</Text>
          <Text variant="note" colour="faint">
            <Text variant="label" colour={item.status === 'open' ? 'red' : 'green'}>
              {WORDS[kind].status[item.status]}
            </Text>
            {` · ${factsOf(item, kind)}`}
          </Text>
          {!!item.description && (
            <Text variant="note" numberOfLines={8}>
              {item.description}
            </Text>
          )}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  item: { gap: 4, paddingHorizontal: GUTTER, paddingVertical: 12, borderBottomWidth: 1 },
});
