import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { showDay } from '../../domain/dates';
import type { FileKey } from '../../domain/file-key';
import type { CheckedItem } from '../../domain/room-answers';
import { FINDING_LABELS, OUTCOMES } from '../../domain/visit';
import { WORDS } from '../../domain/words';
import { useDevice } from '../../queries/services';
import { useVisitActions } from '../../queries/visits';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { CORNER, useTheme } from '../../ui/theme';
import { ToggleRow } from '../../ui/toggle-row';
import { Touchable } from '../../ui/touchable';
import { useAttempt } from '../attempt';
import { useAppNavigation } from '../routes';
import { StoredPicture } from '../stored-picture';

function Thumbnail({ fileKey }: { fileKey: FileKey }): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: useTheme().desk }]}>
      <StoredPicture fileKey={fileKey} fit="cover" />
    </View>
  );
}

interface Props {
  projectId: string;
  item: CheckedItem;
  isLaterVisit: boolean;
}

/** One from an earlier visit shows its photo from then, and asks how it is now. */
export function RoomItem({ projectId, item, isLaterVisit }: Props): ReactElement {
  const { id: itemId, number, title, status, finding, thumbnailKey, earlierThumbnailKey } = item;
  const theme = useTheme();
  const navigation = useAppNavigation();
  const { setOutcome } = useVisitActions(projectId);
  const { feel } = useDevice();
  const attempt = useAttempt();
  const labels = FINDING_LABELS.rental;
  const { isAsked, notedOn } = item;
  const noted = notedOn ? `Noted after entry, on ${showDay(notedOn)}` : 'Noted at entry';
  const standing = isLaterVisit ? labels[finding] : WORDS.rental.status[status];
  const detail = isAsked ? noted : standing;
  const leading = isAsked ? earlierThumbnailKey : (thumbnailKey ?? earlierThumbnailKey);

  return (
    <View style={[styles.item, { borderColor: theme.rule }]}>
      <Stack across gap={8}>
        <Touchable
          label={`#${number} ${title}`}
          accessibilityHint={detail}
          onPress={() => navigation.navigate('ItemEditor', { projectId, itemId })}
          style={styles.summary}
        >
          {leading && <Thumbnail fileKey={leading} />}
          <Stack grow gap={0}>
            <Text numberOfLines={2}>{`#${number} ${title}`}</Text>
            <Text variant="note" colour="faint">
              {detail}
            </Text>
          </Stack>
          {!isAsked && <Icon name="next" colour="faint" />}
        </Touchable>
        {isAsked && (
          <Touchable
            label={`Take photo of item ${number}`}
            onPress={() => navigation.navigate('ItemEditor', { projectId, itemId, camera: true })}
          >
            {thumbnailKey ? (
              <Thumbnail fileKey={thumbnailKey} />
            ) : (
              <View style={[styles.tile, styles.blank, { borderColor: theme.edge }]}>
                <Icon name="camera" colour="accent" />
              </View>
            )}
          </Touchable>
        )}
      </Stack>
      {isAsked && (
        <ToggleRow
          subject={`Item ${number}`}
          options={OUTCOMES.map((value) => ({
            label: labels[value],
            value,
            isOn: value === finding,
          }))}
          onToggle={(outcome) => {
            feel('tap');
            void attempt(() => setOutcome(itemId, outcome === finding ? null : outcome));
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 8, paddingLeft: 12, borderLeftWidth: 2 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  tile: { width: 64, height: 64, borderRadius: CORNER, overflow: 'hidden' },
  blank: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderStyle: 'dashed' },
});
