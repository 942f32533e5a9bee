import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { named, roomOutlineSchema, type RoomOutline } from '../../domain/checklist';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { FormTextField } from '../../ui/text-field';
import { useAttempt } from '../attempt';
import { useLeaveGuard } from '../leave-guard';
import { useAppNavigation } from '../routes';

interface Props {
  title: string;
  initial: RoomOutline;
  /** Those whose names are taken. */
  others: readonly { name: string }[];
  /** What saving will and will not change. */
  hint: string;
  onSave(outline: RoomOutline): Promise<void>;
}

/** The name and parts of a room, or of a template. */
export function OutlineForm({ title, initial, others, hint, onSave }: Props): ReactElement {
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const schema = roomOutlineSchema.refine(({ name }) => !named(others, name), {
    path: ['name'],
    error: 'Another room has this name.',
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: initial,
  });
  const lines = useWatch({ control, name: 'parts' }).split('\n').length;
  const allowLeavingAfter = useLeaveGuard(formState.isDirty);

  async function save(outline: RoomOutline): Promise<void> {
    await allowLeavingAfter(onSave(outline));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          label="Save"
          tone="main"
          onPress={handleSubmit((outline) => attempt(() => save(outline)))}
        />
      }
    >
      <Stack padded>
        <FormTextField control={control} name="name" label="Name" autoFocus={initial.name === ''} />
        <FormTextField
          multiline
          numberOfLines={lines + 1}
          control={control}
          name="parts"
          label="Parts, one on each line"
          hint={hint}
        />
      </Stack>
    </Screen>
  );
}
