import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { countOf } from '../../domain/text';
import type { PlanFile } from '../../queries/plans';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CORNER, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PagePicture } from '../page-picture';

const THUMBNAIL_PX = 560;

interface Props {
  file: PlanFile;
  onBack(): void;
  onImport(page: number): Promise<void>;
}

export function PageChooser({ file, onBack, onImport }: Props): ReactElement {
  const theme = useTheme();
  const [chosen, setChosen] = useState(1);
  const pages = useMemo(() => Array.from({ length: file.pageCount }, (_, at) => at + 1), [file]);
  const draw = useCallback((page: number) => file.drawThumbnail(page, THUMBNAIL_PX), [file]);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const listening = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => listening.remove();
    }, [onBack]),
  );

  return (
    <Screen
      fixed
      title="Choose a page"
      subtitle={countOf(file.pageCount, 'page')}
      onBack={onBack}
      footer={<Button label="Import" tone="main" onPress={() => onImport(chosen)} />}
    >
      <FlashList
        data={pages}
        extraData={chosen}
        numColumns={2}
        contentContainerStyle={styles.grid}
        renderItem={({ item: page }) => (
          <Touchable
            role="radio"
            label={`Page ${page}`}
            aria-checked={page === chosen}
            onPress={() => setChosen(page)}
            style={[styles.page, { backgroundColor: page === chosen ? theme.tape : theme.surface }]}
          >
            <View style={[styles.picture, { backgroundColor: theme.desk }]}>
              <PagePicture page={page} draw={draw} />
            </View>
            <Text variant="label" colour={page === chosen ? 'onTape' : 'ink'} centred>
              {`Page ${page}`}
            </Text>
          </Touchable>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { padding: 10 },
  page: { gap: 6, margin: 6, padding: 4, paddingBottom: 6, borderRadius: CORNER },
  picture: { aspectRatio: 1.2, justifyContent: 'center' },
});
