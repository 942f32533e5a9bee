import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ORDER_LABELS } from '../../domain/item-search';
import { ChipStrip } from '../../ui/chip';
import { useDialogs } from '../../ui/dialogs';
import { BarText } from '../../ui/large-text';
import { Stack } from '../../ui/stack';
import { GUTTER } from '../../ui/theme';
import { ToolButton } from '../../ui/tool-button';
import { FilterChips, ItemSearch } from './filters';
import type { ListView } from './list-view';
import type { Selection } from './selection';

interface Props {
  view: ListView;
  selection: Selection;
}

export function ListTools({ view, selection }: Props): ReactElement {
  const { choose } = useDialogs();

  async function askOrder(): Promise<void> {
    const order = await choose(
      { title: 'Sort by' },
      view.orders.map((value) => ({
        label: ORDER_LABELS[value],
        value,
        ...(value === view.order && ({ icon: 'check', tone: 'main' } as const)),
      })),
    );
    if (order) view.setOrder(order);
  }

  return (
    <BarText>
      <View style={styles.tools}>
        <Stack grow>
          <ItemSearch view={view} />
        </Stack>
        <Stack across gap={4}>
          <ToolButton
            label="Sort"
            icon="sort"
            pressed={view.order !== 'number'}
            onPress={askOrder}
          />
          <ToolButton
            label="Select items"
            short="Select"
            icon="selectMany"
            pressed={selection.isOn}
            onPress={() => selection.pick(selection.isOn ? null : [])}
          />
        </Stack>
      </View>
      <ChipStrip padded>
        <FilterChips view={view} />
      </ChipStrip>
    </BarText>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: GUTTER,
    paddingRight: 8,
  },
});
