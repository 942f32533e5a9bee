import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { SignaturePad } from '../../canvas/signature-pad';
import { calendarDayOf, showDay } from '../../domain/dates';
import type { Project } from '../../domain/project';
import { PARTIES, signatureFieldsSchema, type Party } from '../../domain/signature';
import { PARTY_LABELS } from '../../domain/words';
import { useProject } from '../../queries/projects';
import { useSignatureActions } from '../../queries/signatures';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/checkbox';
import { Field } from '../../ui/field';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { FormTextField } from '../../ui/text-field';
import { Absent } from '../absent';
import { useAttempt } from '../attempt';
import { useLeaveGuard } from '../leave-guard';
import { useAppNavigation, type ScreenProps } from '../routes';

/** “/s/”, the usual mark of a typed signature. A report prints the name under it. */
const TYPED_MARK =
  'M60 220L100 110M170 165Q150 150 132 160Q115 176 145 186Q178 196 162 214Q142 226 120 210M190 220L230 110';

function SignForm({ project, party }: { project: Project; party?: Party }): ReactElement {
  const navigation = useAppNavigation();
  const { add } = useSignatureActions(project.id);
  const name = party ? { tenant: project.preparedBy, landlord: project.client }[party] : '';
  const attempt = useAttempt();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(signatureFieldsSchema),
    defaultValues: { party, name, path: '' },
  });
  const { value: path, onChange: setPath } = useController({ control, name: 'path' }).field;
  const allowLeavingAfter = useLeaveGuard(formState.isDirty);

  const save = handleSubmit((fields) =>
    attempt(async () => {
      await allowLeavingAfter(add(fields));
      if (navigation.isFocused()) navigation.goBack();
    }),
  );

  return (
    <Screen
      title="Sign"
      subtitle={party && PARTY_LABELS[party]}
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
        {(path === '' || path === TYPED_MARK) && (
          <Checkbox
            label="Sign with the typed name"
            checked={path === TYPED_MARK}
            onChange={(isTyped) => setPath(isTyped ? TYPED_MARK : '')}
          />
        )}
      </Stack>
    </Screen>
  );
}

export function SignScreen({ route: { params } }: ScreenProps<'Sign'>): ReactElement {
  const project = useProject(params.projectId);
  if (!project) return <Absent what="project" found={project} />;
  return <SignForm project={project} party={PARTIES.find((party) => party === params.party)} />;
}
