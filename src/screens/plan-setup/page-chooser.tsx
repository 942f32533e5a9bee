import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_PAGES_AT_ONCE } from '../../domain/plan';
import { countOf } from '../../domain/text';
import type { PlanFile } from '../../queries/plans';
import { Button } from '../../ui/button';
import { BarText, useIsCramped } from '../../ui/large-text';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { GUTTER } from '../../ui/theme';
import { useSystemBack } from '../system-back';
import { PageTile } from './page-tile';

const AMOUNTS = { one: 'One page', some: 'Some pages', all: 'All pages' };

interface Props {
  file: PlanFile;
  /** Offers one page only, and starts on this one. */
  onlyOne?: { suggested: number };
  onBack(): void;
  /** In the file's order. */
  onImport(pages: number[]): Promise<void>;
}

function outcomeOf(count: number): string {
  if (count === 0) return 'Tap each page that you need.';
  if (count > MAX_PAGES_AT_ONCE) return `Choose up to ${MAX_PAGES_AT_ONCE} pages at a time.`;
  return `${countOf(count, 'plan')} will be added.`;
}

export function PageChooser({ file, onlyOne, onBack, onImport }: Props): ReactElement {
  const pages = useMemo(() => Array.from({ length: file.pageCount }, (_, at) => at + 1), [file]);
  const [isSeveral, setIsSeveral] = useState(false);
  const [ticked, setTicked] = useState<number[]>([]);
  const columns = useIsCramped() ? 1 : 2;
  const first = onlyOne?.suggested ?? 1;
  const chosen = isSeveral ? ticked : [ticked[0] ?? first];
  const isAllowed = chosen.length > 0 && chosen.length <= MAX_PAGES_AT_ONCE;
  const amount = !isSeveral ? 'one' : ticked.length === pages.length ? 'all' : 'some';
  const draw = useCallback(
    (page: number, unwanted: AbortSignal) => file.drawThumbnail(page, unwanted),
    [file],
  );
  useSystemBack(onBack);

  function changeAmount(next: keyof typeof AMOUNTS): void {
    if (next === amount) return;
    setIsSeveral(next !== 'one');
    setTicked(next === 'all' ? pages : amount === 'all' ? [] : ticked.slice(0, 1));
  }

  function press(page: number): void {
    if (!isSeveral) setTicked([page]);
    else if (ticked.includes(page)) setTicked(ticked.filter((other) => other !== page));
    else setTicked([...ticked, page].sort((a, b) => a - b));
  }

  return (
    <Screen
      fixed
      title={isSeveral ? 'Choose pages' : 'Choose a page'}
      subtitle={countOf(file.pageCount, 'page')}
      onBack={onBack}
      footer={
        <>
          {isSeveral && (
            <Text
              role="status"
              colour={chosen.length > MAX_PAGES_AT_ONCE ? 'red' : 'faint'}
              centred
            >
              {outcomeOf(chosen.length)}
            </Text>
          )}
          <Button
            label="Import"
            tone="main"
            disabled={!isAllowed}
            onPress={() => onImport(chosen)}
          />
        </>
      }
    >
      {!onlyOne && (
        <View style={styles.amount}>
          <BarText>
            <Segmented label="How many" options={AMOUNTS} value={amount} onChange={changeAmount} />
          </BarText>
        </View>
      )}
      <FlashList
        data={pages}
        extraData={chosen}
        numColumns={columns}
        initialScrollIndex={first > 4 ? first - 1 : undefined}
        contentContainerStyle={styles.grid}
        renderItem={({ item: page }) => (
          <PageTile
            page={page}
            title={file.titles[page - 1] ?? null}
            role={isSeveral ? 'checkbox' : 'radio'}
            isChosen={chosen.includes(page)}
            draw={draw}
            onPress={() => press(page)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  amount: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  grid: { paddingHorizontal: 10, paddingBottom: 10 },
});
