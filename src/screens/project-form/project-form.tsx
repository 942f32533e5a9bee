import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { projectFieldsSchema, type ProjectFields } from '../../domain/project';
import { WORDS } from '../../domain/words';
import { useDevice } from '../../queries/services';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { Stack } from '../../ui/stack';
import { FormTextField } from '../../ui/text-field';
import { useAttempt } from '../attempt';
import { DayField } from '../day-field';
import { useLeaveGuard } from '../leave-guard';
import { useAppNavigation } from '../routes';

const KINDS = { defects: WORDS.defects.kind, rental: WORDS.rental.kind };
const RENTAL_HINT = 'A room-by-room checklist for moving in, to compare when you move out.';

interface Props {
  title: string;
  initial: ProjectFields;
  offersKind: boolean;
  /** Resolves with a function that leaves the screen. */
  onSave(fields: ProjectFields): Promise<() => void>;
}

export function ProjectForm({ title, initial, offersKind, onSave }: Props): ReactElement {
  const { installation } = useDevice();
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(projectFieldsSchema),
    defaultValues: initial,
    mode: 'onChange',
  });
  const { value: kind = 'defects', onChange: setKind } = useController({
    control,
    name: 'kind',
  }).field;
  const { isDirty } = formState;
  const allowLeavingAfter = useLeaveGuard(isDirty);
  useEffect(
    () => (isDirty ? installation.warnBeforeLeaving() : undefined),
    [isDirty, installation],
  );

  const save = handleSubmit((fields) =>
    attempt(async () => {
      const leave = await allowLeavingAfter(onSave(fields));
      if (navigation.isFocused()) leave();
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
        {offersKind && (
          <Field label="Kind" hint={kind === 'rental' ? RENTAL_HINT : undefined}>
            <Segmented label="Kind" options={KINDS} value={kind} onChange={setKind} />
          </Field>
        )}
        {(['address', 'client', 'preparedBy'] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={WORDS[kind][name]}
            autoCapitalize="words"
          />
        ))}
        <DayField control={control} name="inspectionDate" label="Inspection date" />
        <FormTextField control={control} name="notes" label="Notes" multiline />
      </Stack>
    </Screen>
  );
}
