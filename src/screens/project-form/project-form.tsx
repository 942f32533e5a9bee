import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { projectFieldsSchema, type ProjectFields } from '../../domain/project';
import { useDevice } from '../../queries/services';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { FormTextField } from '../../ui/text-field';
import { useAttempt } from '../attempt';
import { DayField } from '../day-field';
import { useLeaveGuard } from '../leave-guard';

interface Props {
  title: string;
  initial: ProjectFields;
  /** Resolves with a function that leaves the screen. */
  onSave(fields: ProjectFields): Promise<() => void>;
}

export function ProjectForm({ title, initial, onSave }: Props): ReactElement {
  const { installation } = useDevice();
  const attempt = useAttempt();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(projectFieldsSchema),
    defaultValues: initial,
    mode: 'onChange',
  });
  const { isDirty } = formState;
  const allowLeaving = useLeaveGuard(isDirty);
  useEffect(
    () => (isDirty ? installation.warnBeforeLeaving() : undefined),
    [isDirty, installation],
  );

  const save = handleSubmit((fields) =>
    attempt(async () => {
      const leave = await onSave(fields);
      allowLeaving();
      leave();
    }),
  );

  return (
    <Screen title={title} footer={<Button label="Save" tone="main" onPress={save} />}>
      <Stack padded>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoFocus={initial.name === ''}
        />
        <FormTextField
          control={control}
          name="address"
          label="Site address"
          autoCapitalize="words"
        />
        <FormTextField control={control} name="client" label="Client" autoCapitalize="words" />
        <FormTextField
          control={control}
          name="preparedBy"
          label="Prepared by"
          autoCapitalize="words"
        />
        <DayField control={control} name="inspectionDate" label="Inspection date" />
        <FormTextField control={control} name="notes" label="Notes" multiline />
      </Stack>
    </Screen>
  );
}
