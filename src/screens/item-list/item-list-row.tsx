import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Standing } from '../../domain/claim';
import { showDay, type CalendarDay } from '../../domain/dates';
import { PRIORITY_LABELS, type ItemRow, type Status } from '../../domain/item';
import type { ProjectKind } from '../../domain/project';
import { isOverdue } from '../../domain/report-choice';
import { shownAs, WORDS } from '../../domain/words';
import { Checkbox } from '../../ui/checkbox';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { useIsCramped } from '../../ui/large-text';
import { RowFrame } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { CORNER, useTheme } from '../../ui/theme';
import { spokenStanding, StandingLines } from '../returned-report/standing-lines';
import { StoredPicture } from '../stored-picture';

export interface ItemLinks {
  onOpen(itemId: string): void;
  onShow(itemId: string, planId: string): void;
  /** Left out while the project has no plan. */
  onPlace?(itemId: string): void;
}

interface Props extends ItemLinks {
  item: ItemRow;
  kind: ProjectKind;
  today: CalendarDay;
  standing?: Standing;
  /** Left out unless the user is selecting. */
  isSelected?: boolean;
  onSelect(): void;
  onStatus(status: Status): void;
}

export function ItemListRow(props: Props): ReactElement {
  const { kind, today, standing, isSelected, onOpen, onSelect, onStatus, onShow, onPlace } = props;
  const theme = useTheme();
  const isCramped = useIsCramped();
  const item = shownAs(kind, props.item);
  const { id, number, title, status, priority, dueDate, placement } = item;
  const isSelecting = isSelected !== undefined;
  const heading = `#${number} ${title}`;
  const state = WORDS[kind].status[status];
  const urgency = `${PRIORITY_LABELS[priority]} priority`;
  const isLate = isOverdue(item, today);
  const due = dueDate && `${isLate ? 'Overdue since' : 'Due'} ${showDay(dueDate)}`;
  const context = [item.trade, item.locationNote, !placement && 'No plan'].filter(Boolean);

  return (
    <RowFrame
      label={heading}
      hint={[state, urgency, ...context, due, ...spokenStanding(standing)]
        .filter(Boolean)
        .join('. ')}
      isMarked={isSelected}
      onPress={isSelecting ? onSelect : () => onOpen(id)}
      onLongPress={onSelect}
      before={
        isSelecting ? (
          <Checkbox
            bare
            tone="tape"
            label={`Select item ${number}`}
            checked={isSelected}
            onChange={onSelect}
          />
        ) : (
          <Checkbox
            bare
            label={`Mark item ${number} complete`}
            checked={status === 'complete'}
            onChange={(checked) => onStatus(checked ? 'complete' : 'open')}
          />
        )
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
      {!isCramped && (
        <View style={[styles.thumbnail, { backgroundColor: theme.ground }]}>
          {!item.thumbnailKey && <Icon name="photo" colour="edge" />}
          <StoredPicture fileKey={item.thumbnailKey} fit="cover" />
        </View>
      )}
      <Stack grow gap={2}>
        <Text variant="strong" numberOfLines={isCramped ? 4 : 2}>
          {heading}
        </Text>
        <Text variant="note" colour="faint">
          <Text variant="label" colour={status === 'open' ? 'red' : 'green'}>
            {state}
          </Text>
          {' · '}
          {priority === 'high' ? <Text variant="label">{urgency}</Text> : urgency}
        </Text>
        {context.length > 0 && (
          <Text variant="note" colour="faint" numberOfLines={isCramped ? 3 : 1}>
            {context.join(' · ')}
          </Text>
        )}
        {!!due && (
          <Text variant={isLate ? 'label' : 'note'} colour={isLate ? 'red' : 'faint'}>
            {due}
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
