import { useCallback, type ReactElement } from 'react';
import { FlatList, PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import { countOf } from '../../domain/text';
import type { PdfDocument } from '../../platform/pdf/types';
import { useReportDocument } from '../../queries/reports';
import { Waiting } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { COLUMN_WIDTH, useTheme } from '../../ui/theme';
import { Absent } from '../absent';
import { PagePicture } from '../page-picture';
import type { ScreenProps } from '../routes';

const GAP = 8;
/** A4. A Letter page, which is shorter, is centred in it. */
const PAGE_SHAPE = 297 / 210;
/** Enough for small print to stay legible when the browser is pinched. */
const MIN_WIDTH_PX = 1400;

function Pages({ document }: { document: PdfDocument }): ReactElement {
  const theme = useTheme();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * GAP;
  const height = width * PAGE_SHAPE;
  const widthPx = Math.max(MIN_WIDTH_PX, PixelRatio.getPixelSizeForLayoutSize(width));

  const draw = useCallback(
    async (page: number) => {
      const size = await document.pageSize(page);
      const sizePx = { width: widthPx, height: Math.round((widthPx * size.height) / size.width) };
      return document.draw(page, { x: 0, y: 0, ...size }, sizePx);
    },
    [document, widthPx],
  );

  return (
    <FlatList
      tabIndex={0}
      data={Array.from({ length: document.pageCount }, (_, at) => at + 1)}
      style={{ backgroundColor: theme.desk }}
      initialNumToRender={2}
      windowSize={3}
      getItemLayout={(_, index) => ({
        index,
        length: height + GAP,
        offset: index * (height + GAP),
      })}
      renderItem={({ item: page }) => (
        <View role="img" aria-label={`Page ${page}`} style={[styles.page, { width, height }]}>
          <PagePicture page={page} draw={draw} />
        </View>
      )}
    />
  );
}

/** A browser's preview. Phones have a viewer of their own. */
export function ReportViewerScreen({ route }: ScreenProps<'ReportViewer'>): ReactElement {
  const { value: document, error } = useReportDocument(route.params.fileKey);

  if (error) return <Absent what="report" found={null} />;
  return (
    <Screen
      fixed
      fullWidth
      title={route.params.fileName}
      subtitle={document && countOf(document.pageCount, 'page')}
    >
      {document ? <Pages document={document} /> : <Waiting label="Opening the report" />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { alignSelf: 'center', justifyContent: 'center', marginTop: GAP },
});
