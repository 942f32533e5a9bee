import { useMemo, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { PRIORITY_LABELS } from '../../domain/item';
import type { ProjectSnapshot, ReportOptions } from '../../domain/report';
import { groupItems, NO_NAME, type Grouping } from '../../domain/report-choice';
import { statusWord, WORDS } from '../../domain/words';
import { FormCheckbox } from '../../ui/checkbox';
import { FormChips } from '../../ui/chips-field';
import { Stack } from '../../ui/stack';

interface Props {
  control: Control<ReportOptions>;
  snapshot: ProjectSnapshot;
}

const PRIORITIES = Object.entries(PRIORITY_LABELS).map(([value, label]) => ({ value, label }));

export function ItemChoice({ control, snapshot }: Props): ReactElement {
  const { kind } = snapshot.project;
  const { trades, rooms, plans } = useMemo(() => {
    // A room of the checklist can be chosen although no item is in it.
    const checked = (snapshot.checklist?.rooms ?? []).map(({ name }) => ({
      locationNote: name,
      trade: '',
    }));
    const named = (by: Grouping): { value: string; label: string }[] =>
      groupItems([...checked, ...snapshot.items], by).map(({ name }) => ({
        value: name,
        label: name || NO_NAME[by],
      }));
    const used = new Set(snapshot.items.map((item) => item.placement?.planId ?? ''));
    return {
      trades: named('trade'),
      rooms: named('room'),
      plans: [...snapshot.plans, { id: '', name: NO_NAME.plan }]
        .filter(({ id }) => used.has(id))
        .map(({ id, name }) => ({ value: id, label: name })),
    };
  }, [snapshot]);

  return (
    <Stack padded gap={8}>
      <FormChips control={control} name="trades" label="Trade" options={trades} />
      <FormChips control={control} name="planIds" label="Plan" options={plans} />
      <FormChips control={control} name="rooms" label="Room" options={rooms} />
      <FormChips control={control} name="priorities" label="Priority" options={PRIORITIES} />
      <Stack gap={0}>
        <FormCheckbox
          control={control}
          name="includeOpen"
          label={`Include ${statusWord(kind, 'open')} items`}
        />
        {WORDS[kind].hasTrades && (
          <FormCheckbox control={control} name="overdueOnly" label="Overdue only" />
        )}
      </Stack>
    </Stack>
  );
}
