import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Standing } from '../../domain/claim';
import { PRIORITY_LABELS, STATUS_LABELS, type ItemRow, type Status } from '../../domain/item';
import { Checkbox } from '../../ui/checkbox';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { RowFrame } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { CORNER, useTheme } from '../../ui/theme';
import { spokenStanding, StandingLines } from '../returned-report/standing-lines';
import { StoredPicture } from '../stored-picture';

export interface PlanLinks {
  onShow(itemId: string, planId: string): void;
  /** Left out while the project has no plan. */
  onPlace?(itemId: string): void;
}

interface Props extends PlanLinks {
  item: ItemRow;
  standing?: Standing;
  onOpen(): void;
  onStatus(status: Status): void;
}

export function ItemListRow({
  item,
  standing,
  onOpen,
  onStatus,
  onShow,
  onPlace,
}: Props): ReactElement {
  const theme = useTheme();
  const { id, number, title, status, priority, placement } = item;
  const heading = `#${number} ${title}`;
  const urgency = `${PRIORITY_LABELS[priority]} priority`;
  const context = [item.trade, item.locationNote, !placement && 'No plan'].filter(Boolean);

  return (
    <RowFrame
      label={heading}
      hint={[STATUS_LABELS[status], urgency, ...context, ...spokenStanding(standing)].join('. ')}
      onPress={onOpen}
      before={
        <Checkbox
          bare
          label={`Mark item ${number} complete`}
          checked={status === 'complete'}
          onChange={(checked) => onStatus(checked ? 'complete' : 'open')}
        />
      }
      after={
        placement ? (
          <IconButton
            label="Show on plan"
            icon="pin"
            colour="accent"
            onPress={() => onShow(id, placement.planId)}
          />
        ) : (
          onPlace && (
            <IconButton
              label="Place on plan"
              icon="place"
              colour="faint"
              onPress={() => onPlace(id)}
            />
          )
        )
      }
    >
      <View style={[styles.thumbnail, { backgroundColor: theme.ground }]}>
        {!item.thumbnailKey && <Icon name="photo" colour="edge" />}
        <StoredPicture fileKey={item.thumbnailKey} fit="cover" />
      </View>
      <Stack grow gap={2}>
        <Text variant="strong" numberOfLines={2}>
          {heading}
        </Text>
        <Text variant="note" colour="faint">
          <Text variant="label" colour={status === 'open' ? 'red' : 'green'}>
            {STATUS_LABELS[status]}
          </Text>
          {' · '}
          {priority === 'high' ? <Text variant="label">{urgency}</Text> : urgency}
        </Text>
        {context.length > 0 && (
          <Text variant="note" colour="faint" numberOfLines={1}>
            {context.join(' · ')}
          </Text>
        )}
        {standing && <StandingLines brief standing={standing} />}
      </Stack>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER,
    overflow: 'hidden',
  },
});
