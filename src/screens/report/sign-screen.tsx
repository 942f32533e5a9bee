import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { SignaturePad } from '../../canvas/signature-pad';
import { calendarDayOf, showDay } from '../../domain/dates';
import { signatureFieldsSchema } from '../../domain/signature';
import { useSignatureActions } from '../../queries/signatures';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { FormTextField } from '../../ui/text-field';
import { useAttempt } from '../attempt';
import { useLeaveGuard } from '../leave-guard';
import type { ScreenProps } from '../routes';

export function SignScreen({ route, navigation }: ScreenProps<'Sign'>): ReactElement {
  const { add } = useSignatureActions(route.params.projectId);
  const attempt = useAttempt();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(signatureFieldsSchema),
    defaultValues: { name: '', path: '' },
  });
  const { value: path, onChange: setPath } = useController({ control, name: 'path' }).field;
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const save = handleSubmit((fields) =>
    attempt(async () => {
      await add(fields);
      allowLeaving();
      navigation.goBack();
    }),
  );

  return (
    <Screen
      title="Sign"
      actions={<Button label="Clear" tone="plain" disabled={!path} onPress={() => setPath('')} />}
      footer={<Button label="Save" tone="main" onPress={save} />}
    >
      <Stack padded>
        <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
        <Field
          label="Signature"
          hint={`It prints on this project’s reports, dated ${showDay(calendarDayOf(new Date()))}.`}
          error={formState.errors.path?.message}
        >
          <SignaturePad path={path} onChange={setPath} />
        </Field>
      </Stack>
    </Screen>
  );
}
