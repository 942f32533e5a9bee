import { useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { alignmentOfPoints, alignmentOfSheets, haveSameShape } from '../../domain/alignment';
import type { Fraction } from '../../domain/coordinates';
import type { Pin } from '../../domain/item';
import type { NewPlan } from '../../domain/plan';
import {
  carriedPin,
  carriedShapes,
  isStray,
  keepsRooms,
  type Revision,
} from '../../domain/revision';
import { countOf } from '../../domain/text';
import type { MarkedPlan } from '../../queries/plan-revisions';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/checkbox';
import { useDialogs } from '../../ui/dialogs';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useAttempt } from '../attempt';
import { useSystemBack } from '../system-back';
import { LineUp, type Matches } from './line-up';
import { CarriedPins, Tracing } from './preview-layers';
import { SheetView } from './sheet-view';

const MOST_NAMED = 8;

interface Props {
  old: MarkedPlan;
  next: NewPlan;
  onBack(): void;
  onReplace(revision: Revision): Promise<void>;
}

/** The pins that miss the sheet, by name, with those of unfinished items. */
function straysAmong(pins: Pin[], draftPins: MarkedPlan['draftPins']): string[] {
  const strays = pins.filter(({ at }) => isStray(at));
  const drafts = draftPins.filter(
    ({ itemId, at }) => isStray(at) && !strays.some((pin) => pin.itemId === itemId),
  );
  return [...strays.map(({ number }) => `#${number}`), ...drafts.map(() => 'an unfinished item')];
}

function listOf(names: string[]): string {
  const more = names.length - MOST_NAMED;
  return names.slice(0, MOST_NAMED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

/** Far enough out to show the pins that lie beside the sheet. */
function zoomFor(pins: Pin[]): number {
  const reach = pins.reduce(
    (most, { at }) => Math.max(most, Math.abs(at.x - 0.5), Math.abs(at.y - 0.5)),
    0,
  );
  return pins.some(({ at }) => isStray(at)) ? 0.45 / reach : 1;
}

export function RevisionPreview({ old, next, onBack, onReplace }: Props): ReactElement {
  const { choose } = useDialogs();
  const attempt = useAttempt();
  const [matches, setMatches] = useState<Matches>();
  const [isLiningUp, setIsLiningUp] = useState(false);
  const [isTracing, setIsTracing] = useState(false);
  useSystemBack(isLiningUp ? undefined : onBack);

  const { alignment, pins, shapes, strays } = useMemo(() => {
    const alignment = matches
      ? alignmentOfPoints(matches.old, matches.next)
      : alignmentOfSheets(old.plan.sheet, next.sheet);
    const carry = <Spot extends { at: Fraction }>(spot: Spot): Spot => ({
      ...spot,
      at: carriedPin(spot.at, old.plan.sheet, next.sheet, alignment),
    });
    const pins = old.pins.map(carry);
    const strays = straysAmong(pins, old.draftPins.map(carry));
    return { alignment, pins, strays, shapes: carriedShapes(old.shapes, alignment) };
  }, [old, next, matches]);
  const missing = `${countOf(strays.length, 'pin')} would be off the new sheet`;

  function notice(): ComponentProps<typeof Notice> {
    if (strays.length > 0) return { warning: true, message: missing, detail: listOf(strays) };
    if (pins.length + old.draftPins.length + shapes.length === 0) {
      return { message: 'No items are pinned on this plan' };
    }
    if (!matches && !haveSameShape(old.plan.sheet, next.sheet)) {
      const detail = 'The pins may not be on their spots until you line it up.';
      return { warning: true, message: 'The new sheet is a different shape', detail };
    }
    return {
      message: 'Are the pins on their spots?',
      detail: matches ? 'If not, move the two points.' : 'If the drawing has moved, line it up.',
    };
  }

  async function replace(): Promise<void> {
    const revision = { plan: next, alignment };
    if (strays.length === 0) return onReplace({ ...revision, strays: null });
    const detail = `${listOf(strays)}. An item without a pin can be placed again from the item list.`;
    const s = strays.length === 1 ? '' : 's';
    const choice = await choose({ title: missing, detail }, [
      { label: `Remove the pin${s}, keep the item${s}`, value: 'unpin' },
      { label: `Move the pin${s} to the edge`, value: 'move-to-edge' },
    ]);
    if (choice) await onReplace({ ...revision, strays: choice });
  }

  if (isLiningUp) {
    return (
      <LineUp
        old={old}
        next={next}
        initial={matches}
        onBack={() => setIsLiningUp(false)}
        onDone={(marked) => {
          setMatches(marked);
          setIsLiningUp(false);
        }}
      />
    );
  }

  return (
    <Screen
      fixed
      fullWidth
      title="Check the pins"
      subtitle={old.plan.name}
      onBack={onBack}
      footer={
        <>
          <Notice {...notice()} />
          {!keepsRooms(alignment) && old.shapes.some(({ kind }) => kind === 'rect') && (
            <Text variant="note" colour="faint">
              At this angle, drawn rooms become separate walls.
            </Text>
          )}
          {old.plan.source !== 'sketch' && (
            <Checkbox
              label="Lay the old sheet over it"
              checked={isTracing}
              onChange={setIsTracing}
            />
          )}
          <Stack across wrap gap={8}>
            <Button grow label="Line up" icon="mark" onPress={() => setIsLiningUp(true)} />
            <Button grow label="Replace plan" tone="main" onPress={() => attempt(replace)} />
          </Stack>
        </>
      }
    >
      <SheetView name="New sheet" plan={next} shapes={shapes} zoom={zoomFor(pins)}>
        {(camera) => (
          <>
            {isTracing && (
              <Tracing camera={camera} old={old.plan} onto={next.sheet} alignment={alignment} />
            )}
            <CarriedPins camera={camera} pins={pins} />
          </>
        )}
      </SheetView>
    </Screen>
  );
}
