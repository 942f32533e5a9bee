import { useState, type ReactElement } from 'react';
import { showDayOf } from '../../domain/dates';
import type { ReviewLine } from '../../domain/returned-report';
import { countOf } from '../../domain/text';
import { useClaimActions } from '../../queries/claims';
import { useReview, type ReviewedReport } from '../../queries/returned-reports';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LongList } from '../../ui/long-list';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { SectionTape } from '../../ui/tape';
import { Text } from '../../ui/text';
import { useAttempt } from '../attempt';
import { useAppNavigation, type ScreenProps } from '../routes';
import { ReviewRow } from './review-row';

const TITLE = 'Returned report';

const SECTIONS: Record<string, (line: ReviewLine) => boolean> = {
  'Ticked as fixed': ({ bearing, isFixed }) => bearing === 'new' && isFixed,
  'Notes, not ticked': ({ bearing, isFixed }) => bearing === 'new' && !isFixed,
  'Seen before': ({ bearing, claim }) => bearing !== 'new' && claim !== null,
  'Nothing to change': ({ claim }) => claim === null,
};

function Summary({ review }: { review: ReviewedReport }): ReactElement {
  const { trade, askedCount, lines, isFromEarlierVisit } = review;
  const tickCount = lines.filter(({ isFixed }) => isFixed).length;
  const hasNews = lines.some(({ bearing }) => bearing === 'new');
  const isRepeat = lines.some(({ bearing }) =>
    ['accepted', 'rejected', 'reopened'].includes(bearing),
  );
  return (
    <Stack padded gap={8}>
      <Text variant="title">{`${trade || 'The trade'} ticked ${tickCount} of ${countOf(askedCount, 'item')}`}</Text>
      <Text colour="faint">
        {`From your report of ${showDayOf(lines[0]!.issuedAt)}.`}
        {hasNews &&
          tickCount > 0 &&
          ' Ticks that you accept are flagged “Reported fixed”, and the items stay open until you check them.'}
      </Text>
      {!hasNews && (
        <Notice
          message={isRepeat ? 'You have opened this report before.' : 'There is nothing to accept.'}
          detail={
            isRepeat ? 'It has no new ticks or notes.' : 'None of these items is still open here.'
          }
        />
      )}
      {hasNews && isFromEarlierVisit && (
        <Notice
          message="This report is from an earlier visit."
          detail="What you accept goes on the same items in the current visit. The earlier visit stays as it was."
        />
      )}
    </Stack>
  );
}

function ReviewForm({
  projectId,
  review: latest,
}: {
  projectId: string;
  review: ReviewedReport;
}): ReactElement {
  const navigation = useAppNavigation();
  const { accept } = useClaimActions(projectId);
  const attempt = useAttempt();
  // Accepting would otherwise show "opened before" while the screen leaves.
  const [frozen, setFrozen] = useState<ReviewedReport>();
  const review = frozen ?? latest;
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const keyOf = ({ item, issuedAt }: ReviewLine): string => `${item.number} ${issuedAt}`;
  const isChosen = (line: ReviewLine): boolean => choices[keyOf(line)] ?? line.bearing === 'new';
  const claims = review.lines.filter(isChosen).flatMap(({ claim }) => claim ?? []);
  const rows = Object.entries(SECTIONS).flatMap(([heading, holds]) => {
    const lines = review.lines.filter(holds);
    return lines.length > 0 ? [heading, ...lines] : [];
  });

  async function acceptChosen(): Promise<void> {
    setFrozen(review);
    await accept(claims);
    if (!navigation.isFocused()) return setFrozen(undefined);
    navigation.replace(claims.some(({ isFixed }) => isFixed) ? 'ReportedFixed' : 'ItemList', {
      projectId,
    });
  }

  return (
    <Screen
      fixed
      title={TITLE}
      subtitle={review.projectName}
      footer={
        claims.length > 0 ? (
          <Button
            label={`Accept ${countOf(claims.length, 'answer')}`}
            tone="main"
            onPress={() => attempt(acceptChosen)}
          />
        ) : (
          <Button label="Close" onPress={navigation.goBack} />
        )
      }
    >
      <LongList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : keyOf(row))}
        getItemType={(row) => typeof row}
        ListHeaderComponent={<Summary review={review} />}
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <SectionTape>{row}</SectionTape>
          ) : (
            <ReviewRow
              line={row}
              isChosen={isChosen(row)}
              onChoose={(chosen) => setChoices({ ...choices, [keyOf(row)]: chosen })}
            />
          )
        }
      />
    </Screen>
  );
}

/** What a trade claims, before any of it is stored. */
export function ReturnedReportScreen({ route }: ScreenProps<'ReturnedReport'>): ReactElement {
  const { projectId, readingId } = route.params;
  const review = useReview(projectId, readingId);
  if (review) return <ReviewForm projectId={projectId} review={review} />;
  return (
    <Screen fixed title={TITLE}>
      {review === null && (
        <EmptyState
          icon="inbox"
          title="Open the file again"
          detail="The app keeps only what you accept from a returned report, and not the file."
        />
      )}
    </Screen>
  );
}
