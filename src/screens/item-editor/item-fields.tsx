import type { ReactElement, ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { showDayOf } from '../../domain/dates';
import { PRIORITY_LABELS, type Item, type ItemFields as Fields } from '../../domain/item';
import type { ProjectKind } from '../../domain/project';
import { narrowed } from '../../domain/suggestions';
import { WORDS } from '../../domain/words';
import { Chip, ChipStrip } from '../../ui/chip';
import { FormSegmented } from '../../ui/segmented';
import { Stack } from '../../ui/stack';
import { FormTextField } from '../../ui/text-field';
import { DayField } from '../day-field';
import { LastRoomChip } from './room-name';
import { useTitleSuggestions } from './title-suggestions';
import { TradeField } from './trade-field';

const MAX_CHIPS = 16;

function TitleField({
  kind,
  savedTitle,
}: {
  kind: ProjectKind;
  savedTitle?: string;
}): ReactElement {
  const { control } = useFormContext<Fields>();
  const title = useWatch({ control, name: 'title' });
  const { suggestions, pick } = useTitleSuggestions(kind);
  const offered =
    title === savedTitle ? [] : narrowed(suggestions, title).filter((one) => one.title !== title);

  return (
    <Stack gap={0}>
      <FormTextField control={control} name="title" label="Title" />
      {offered.length > 0 && (
        <ChipStrip>
          {offered.slice(0, MAX_CHIPS).map((one) => (
            <Chip key={one.title} label={one.title} onPress={() => pick(one)} />
          ))}
        </ChipStrip>
      )}
    </Stack>
  );
}

interface Props {
  projectId: string;
  kind: ProjectKind;
  item: Item | null;
  /** The photos, which follow the title. */
  children: ReactNode;
}

export function ItemFields({ projectId, kind, item, children }: Props): ReactElement {
  const { hasTrades, status, completed } = WORDS[kind];
  const { control } = useFormContext<Fields>();
  return (
    <>
      <TitleField kind={kind} savedTitle={item?.title} />
      {children}
      <FormTextField control={control} name="description" label="Description" multiline />
      <Stack gap={0}>
        <FormTextField
          control={control}
          name="locationNote"
          label="Location note"
          placeholder="Bedroom 2, north wall"
        />
        {!item && <LastRoomChip projectId={projectId} />}
      </Stack>
      {hasTrades && <TradeField projectId={projectId} control={control} />}
      <FormSegmented control={control} name="priority" label="Priority" options={PRIORITY_LABELS} />
      {hasTrades && <DayField optional control={control} name="dueDate" label="Due date" />}
      <FormSegmented
        control={control}
        name="status"
        label="Status"
        options={status}
        hint={item?.completedAt ? `${completed} ${showDayOf(item.completedAt)}` : undefined}
      />
    </>
  );
}
