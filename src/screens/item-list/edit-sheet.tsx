import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { showDay } from '../../domain/dates';
import {
  itemFieldsSchema,
  PRIORITY_LABELS,
  type ItemEdit,
  type ItemFields,
  type Status,
} from '../../domain/item';
import type { ProjectKind } from '../../domain/project';
import { countOf } from '../../domain/text';
import { statusWord, WORDS } from '../../domain/words';
import { Button } from '../../ui/button';
import { Chip, ChipGroup } from '../../ui/chip';
import { Sheet } from '../../ui/sheet';
import { FormTextField } from '../../ui/text-field';
import { DayField } from '../day-field';
import type { ListView } from './list-view';

const NAMES = { trade: 'trade', priority: 'priority', dueDate: 'due date', status: 'status' };
const NONE: Pick<ItemFields, 'trade' | 'dueDate'> = { trade: '', dueDate: null };

interface FormProps {
  field: keyof typeof NONE;
  trades: string[];
  answer(edit: ItemEdit | null): void;
}

function EditForm({ field, trades, answer }: FormProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: NONE,
    resolver: zodResolver(itemFieldsSchema.pick({ trade: true, dueDate: true })),
  });
  return (
    <>
      {field === 'trade' ? (
        <>
          <ChipGroup label="In this project">
            {trades.map((trade) => (
              <Chip key={trade} label={trade} onPress={() => answer({ trade })} />
            ))}
          </ChipGroup>
          <FormTextField
            control={control}
            name="trade"
            label="Trade"
            placeholder="Who will fix them"
          />
        </>
      ) : (
        <DayField control={control} name="dueDate" label="Due date" />
      )}
      <Button
        label="Save"
        tone="main"
        disabled={!formState.isDirty}
        onPress={handleSubmit((values) => answer({ [field]: values[field] }))}
      />
      <Button label={`No ${NAMES[field]}`} onPress={() => answer({ [field]: NONE[field] })} />
    </>
  );
}

interface Props extends Pick<FormProps, 'answer'> {
  view: ListView;
  field: keyof ItemEdit;
  itemCount: number;
}

export function EditSheet({ view, field, itemCount, answer }: Props): ReactElement {
  const labels = field === 'status' ? WORDS[view.kind].status : PRIORITY_LABELS;
  return (
    <Sheet
      title={`Set ${NAMES[field]} for ${countOf(itemCount, 'item')}`}
      onCancel={() => answer(null)}
    >
      {field === 'trade' || field === 'dueDate' ? (
        <EditForm field={field} trades={view.trades} answer={answer} />
      ) : (
        Object.entries(labels).map(([value, label]) => (
          <Button key={value} label={label} onPress={() => answer({ [field]: value })} />
        ))
      )}
      <Button label="Cancel" tone="plain" onPress={() => answer(null)} />
    </Sheet>
  );
}

function describeStatus(kind: ProjectKind, status: Status): string {
  if (kind === 'rental') return `marked ${statusWord(kind, status)}`;
  return status === 'open' ? 'reopened' : 'completed';
}

/** What follows "3 items" once they have been changed. */
export function describeEdit(
  kind: ProjectKind,
  { status, priority, trade, dueDate }: ItemEdit,
): string {
  if (status) return describeStatus(kind, status);
  if (priority) return `set to ${priority} priority`;
  if (trade !== undefined) return `set to ${trade || 'no trade'}`;
  return dueDate ? `due ${showDay(dueDate)}` : 'set to no due date';
}
