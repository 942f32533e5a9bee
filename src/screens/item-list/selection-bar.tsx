import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ItemEdit } from '../../domain/item';
import { WORDS } from '../../domain/words';
import { useItemIds } from '../../queries/items';
import { Button } from '../../ui/button';
import { BarText, useIsCramped } from '../../ui/large-text';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { GUTTER, useTheme } from '../../ui/theme';
import { ToolButton } from '../../ui/tool-button';
import { useSystemBack } from '../system-back';
import { EditSheet } from './edit-sheet';
import type { ListView } from './list-view';
import type { Selection } from './selection';

const FIELDS = [
  { field: 'trade', label: 'Trade', icon: 'trades', needsTrades: true },
  { field: 'priority', label: 'Priority', icon: 'flag', needsTrades: false },
  { field: 'dueDate', label: 'Due date', icon: 'calendar', needsTrades: true },
  { field: 'status', label: 'Status', icon: 'check', needsTrades: false },
] as const;

interface Props {
  view: ListView;
  selection: Selection;
  onEdit(itemIds: string[], edit: ItemEdit): void;
}

export function SelectionBar({ view, selection: { picked, pick }, onEdit }: Props): ReactElement {
  const theme = useTheme();
  const isCramped = useIsCramped();
  const [asked, setAsked] = useState<keyof ItemEdit | null>(null);
  const listed = useItemIds(view.projectId, view.filter);
  // An item that the filter hides is never changed.
  const selected = listed.filter((id) => picked?.has(id));
  const isAll = selected.length > 0 && selected.length === listed.length;
  const finish = useCallback(() => pick(null), [pick]);
  useSystemBack(finish);

  function answer(edit: ItemEdit | null): void {
    setAsked(null);
    if (edit) onEdit(selected, edit);
  }

  return (
    <View style={[styles.bar, { borderColor: theme.rule }]}>
      <BarText>
        <View style={styles.count}>
          <View style={styles.total}>
            <Text
              role="status"
              variant={isCramped ? 'label' : 'strong'}
            >{`${selected.length} selected`}</Text>
          </View>
          <Button
            label={isAll ? 'Select none' : 'Select all'}
            tone="plain"
            disabled={listed.length === 0}
            onPress={() => pick(isAll ? [] : listed)}
          />
          <Button label="Done" tone="plain" onPress={finish} />
        </View>
      </BarText>
      <Stack across gap={0}>
        {FIELDS.filter(({ needsTrades }) => WORDS[view.kind].hasTrades || !needsTrades).map(
          ({ field, label, icon }) => (
            <ToolButton
              key={field}
              label={label}
              icon={icon}
              disabled={selected.length === 0}
              onPress={() => setAsked(field)}
            />
          ),
        )}
      </Stack>
      {asked && <EditSheet view={view} field={asked} itemCount={selected.length} answer={answer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 4, paddingBottom: 4, borderTopWidth: 1 },
  total: { flexGrow: 1 },
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: GUTTER - 4 },
});
