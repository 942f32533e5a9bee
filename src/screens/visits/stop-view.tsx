import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PinCloseUp } from '../../canvas/pin-close-up';
import { clamp } from '../../domain/geometry';
import type { Item, Placement } from '../../domain/item';
import type { ProjectKind } from '../../domain/project';
import { countOf } from '../../domain/text';
import { shownAs, WORDS } from '../../domain/words';
import { useFileUri } from '../../queries/held';
import { usePlanPictures, usePlans } from '../../queries/plans';
import { useSettings } from '../../queries/settings';
import { useShapes } from '../../queries/sketches';
import { useItem } from '../../queries/visits';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { CORNER, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ItemStanding } from '../returned-report/standing-lines';
import { useAppNavigation } from '../routes';
import { EarlierPhotos } from './earlier-photos';

function Spot({
  item,
  placement: { planId, at },
}: {
  item: Item;
  placement: Placement;
}): ReactElement {
  const { id, projectId, number, status } = item;
  const navigation = useAppNavigation();
  const plan = usePlans(projectId)?.find((one) => one.id === planId);
  const shapes = useShapes(planId);
  const units = useSettings()?.units;
  const pictureUri = useFileUri(usePlanPictures(plan).pictureKey);
  const height = clamp(useWindowDimensions().width / 3, 120, 200);
  return (
    <Touchable
      label="Show on plan"
      onPress={() => navigation.navigate('PlanEditor', { projectId, planId, show: id })}
      style={[styles.spot, { height, borderColor: useTheme().rule }]}
    >
      {plan && shapes && units && (
        <PinCloseUp
          {...{ plan, shapes, units, pictureUri }}
          pin={{ itemId: id, number, status, at }}
        />
      )}
    </Touchable>
  );
}

/** An item as it was, and where to find it. */
export function StopView({
  itemId,
  kind,
}: {
  itemId: string;
  kind: ProjectKind;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const item = useItem(itemId);
  const { height } = useWindowDimensions();
  if (!item) return null;

  const { projectId, number, title, description, locationNote, trade, placement, photos } = shownAs(
    kind,
    item,
  );
  const context = [locationNote, trade, photos.length > 0 && countOf(photos.length, 'new photo')];
  return (
    <Stack padded gap={12}>
      <Stack gap={2}>
        <Text role="heading" aria-level={2} aria-live="polite" variant="strong">
          {`#${number} ${title}`}
        </Text>
        <Text variant="note" colour="faint">
          {context.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      {WORDS[kind].hasTrades && <ItemStanding item={item} />}
      <EarlierPhotos item={item} height={clamp(height - 430, 140, 280)} />
      <View style={styles.beside}>
        {placement && <Spot item={item} placement={placement} />}
        <Stack grow gap={8}>
          <Button
            label="Take photo"
            icon="camera"
            onPress={() => navigation.navigate('ItemEditor', { projectId, itemId, camera: true })}
          />
          <Button
            label="Edit item"
            icon="edit"
            onPress={() => navigation.navigate('ItemEditor', { projectId, itemId })}
          />
        </Stack>
      </View>
      {description !== '' && <Text>{description}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', gap: 12 },
  spot: {
    flex: 1,
    borderWidth: 1,
    borderRadius: CORNER,
    backgroundColor: 'white',
    overflow: 'hidden',
  },
});
