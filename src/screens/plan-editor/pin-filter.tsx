import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isFiltered } from '../../domain/item-search';
import { countOf } from '../../domain/text';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip';
import { Floating } from '../../ui/floating';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { ToolButton } from '../../ui/tool-button';
import { describeFilter, FilterChips, ItemSearch } from '../item-list/filters';
import type { ListView } from '../item-list/list-view';
import type { ShownPins } from './shown-pins';

interface Props {
  view: ListView;
  shown: ShownPins;
}

function describeCount({ pinCount, hiddenIds }: ShownPins): string {
  return `${pinCount - hiddenIds.size} of ${countOf(pinCount, 'pin')} shown`;
}

export function PinFilterButton({ view, shown }: Props): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <ToolButton
        bare
        label="Filter pins"
        icon="filter"
        pressed={isFiltered(view.filter)}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Sheet
          title="Filter pins"
          detail={describeCount(shown)}
          onCancel={() => setIsAsking(false)}
        >
          <ItemSearch view={view} />
          <ChipGroup label="Filters">
            <FilterChips view={view} />
          </ChipGroup>
          <Button label="Done" tone="main" onPress={() => setIsAsking(false)} />
        </Sheet>
      )}
    </>
  );
}

export function PinFilterNotice({ view, shown }: Props): ReactElement | null {
  if (!isFiltered(view.filter) || shown.pinCount === 0) return null;
  const { kept } = shown;
  const extra = kept.length === 1 ? `#${kept[0]!.number}` : `${kept.length} recent pins`;
  return (
    <View style={styles.place}>
      <Floating across>
        <View role="status" style={styles.words}>
          <Text variant="label">{describeCount(shown)}</Text>
          <Text variant="note" colour="faint" numberOfLines={2}>
            {describeFilter(view) + (kept.length > 0 ? `, plus ${extra}` : '')}
          </Text>
        </View>
        <Button label="Show all" tone="plain" onPress={() => view.setFilter({})} />
      </Floating>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row', pointerEvents: 'box-none' },
  words: { flexShrink: 1, paddingLeft: 12, paddingRight: 4, paddingVertical: 4 },
});
