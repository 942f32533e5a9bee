import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SceneLayer } from '../../canvas/scene-layer';
import { areFarEnough } from '../../domain/alignment';
import type { PlanPoint } from '../../domain/coordinates';
import { shifted, type Segment } from '../../domain/geometry';
import type { NewPlan } from '../../domain/plan';
import { linePath, spell, type Scene } from '../../domain/scene';
import type { Shape } from '../../domain/shape';
import type { MarkedPlan } from '../../queries/plan-revisions';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useSystemBack } from '../system-back';
import { SheetView } from './sheet-view';

/** The same two spots of the drawing, on each sheet. */
export type Matches = Record<'old' | 'next', Segment>;

const NO_SHAPES: Shape[] = [];
const NAMES = { old: 'Old sheet', next: 'New sheet' } as const;
const HINTS = [
  'Tap the same spot on both sheets, such as a corner of the building. Zoom in to be exact.',
  'Now tap a second spot on both sheets, as far from the first as you can.',
];

/** Paper is white in both themes. Sizes are in points of the screen. */
const MARK = { colour: '#00679A', arm: 22, ring: 11, badge: 11, badgeOffset: 22 };

function circlePath(at: PlanPoint, radius: number): string {
  const half = (dx: number): string => `A${radius} ${radius} 0 1 0 ${spell(shifted(at, dx, 0))}`;
  return `M${spell(shifted(at, -radius, 0))}${half(radius)}${half(-radius)}`;
}

function marksScene(spots: readonly PlanPoint[], unit: number): Scene {
  const { colour } = MARK;
  const arm = MARK.arm * unit;
  const badges = spots.map((at) => shifted(at, MARK.badgeOffset * unit, -MARK.badgeOffset * unit));
  const sights = spots.map(
    (at) =>
      linePath([shifted(at, -arm, 0), shifted(at, arm, 0)]) +
      linePath([shifted(at, 0, -arm), shifted(at, 0, arm)]) +
      circlePath(at, MARK.ring * unit),
  );
  return {
    paths: [
      ...sights.map((path) => ({ path, colour: 'white', strokeWidth: 3.5 * unit })),
      ...sights.map((path) => ({ path, colour, strokeWidth: 1.5 * unit })),
      ...badges.map((at) => ({ path: circlePath(at, MARK.badge * unit), colour })),
    ],
    labels: badges.map((at, index) => ({
      text: `${index + 1}`,
      at,
      size: 14,
      angle: 0,
      colour: 'white',
      bold: true,
    })),
  };
}

interface Props {
  old: MarkedPlan;
  next: NewPlan;
  initial: Matches | undefined;
  onBack(): void;
  onDone(matches: Matches): void;
}

export function LineUp({ old, next, initial, onBack, onDone }: Props): ReactElement {
  const window = useWindowDimensions();
  const [step, setStep] = useState(0);
  const [spots, setSpots] = useState<Record<keyof Matches, readonly PlanPoint[]>>(
    initial ?? { old: [], next: [] },
  );
  const plans = { old: old.plan, next };
  const sides = ['old', 'next'] as const;
  const isMarked = sides.every((side) => spots[side][step]);
  const matches = step === 1 && isMarked ? (spots as Matches) : undefined;
  const isTooClose =
    matches && !sides.every((side) => areFarEnough(matches[side], plans[side].sheet));
  const back = (): void => (step === 0 ? onBack() : setStep(0));
  useSystemBack(back);

  function mark(side: keyof Matches, at: PlanPoint): void {
    setSpots((before) => {
      const marked = [...before[side]];
      marked[step] = at;
      return { ...before, [side]: marked };
    });
  }

  return (
    <Screen
      fixed
      fullWidth
      title="Line up"
      subtitle={`Point ${step + 1} of 2`}
      onBack={back}
      footer={
        <>
          <Text role="status" variant="note" colour={isTooClose ? 'red' : 'ink'} centred>
            {isTooClose
              ? 'The two points are too close together. Tap a second spot that is further from the first.'
              : HINTS[step]}
          </Text>
          <Button
            label={step === 0 ? 'Next point' : 'Show the pins'}
            tone="main"
            disabled={!isMarked || isTooClose}
            onPress={() => (matches ? onDone(matches) : setStep(1))}
          />
        </>
      }
    >
      <View style={[styles.sheets, window.width > window.height && styles.across]}>
        {sides.map((side) => (
          <SheetView
            // Each point starts from the whole sheet.
            key={`${side} ${step}`}
            name={NAMES[side]}
            plan={plans[side]}
            shapes={side === 'old' ? old.shapes : NO_SHAPES}
            onMark={(at) => mark(side, at)}
          >
            {(camera) => (
              <SceneLayer
                camera={camera}
                sheet={plans[side].sheet}
                spare={0}
                draw={(_region, unit) => marksScene(spots[side], unit)}
              />
            )}
          </SheetView>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sheets: { flex: 1, gap: 4 },
  across: { flexDirection: 'row' },
});
