import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { calendarDayOf, showDay } from '../../domain/dates';
import type { Project } from '../../domain/project';
import { visitFieldsSchema } from '../../domain/visit';
import { WORDS } from '../../domain/words';
import { useRoomStates } from '../../queries/checklist';
import { useProject } from '../../queries/projects';
import { useVisitActions } from '../../queries/visits';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useProgressDialog } from '../../ui/progress-dialog';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';
import { Absent } from '../absent';
import { useAttempt } from '../attempt';
import { DayField } from '../day-field';
import { useAppNavigation, type ScreenProps } from '../routes';

function NewVisitForm({ project }: { project: Project }): ReactElement {
  const navigation = useAppNavigation();
  const { start } = useVisitActions(project.id);
  const unfinished = useRoomStates(project.id).filter(({ isDone }) => !isDone);
  const words = WORDS[project.kind];
  const attempt = useAttempt();
  const withProgress = useProgressDialog();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(visitFieldsSchema),
    defaultValues: { inspectionDate: calendarDayOf(new Date()), preparedBy: project.preparedBy },
  });
  const submit = handleSubmit((fields) =>
    attempt(async () => {
      await withProgress('Starting the visit', (watcher) => start(fields, watcher));
      if (!navigation.isFocused()) return;
      if (project.kind === 'rental') navigation.replace('Checklist', { projectId: project.id });
      else navigation.goBack();
    }),
  );

  return (
    <Screen title="New visit" footer={<Button label="Start visit" tone="main" onPress={submit} />}>
      <Stack padded>
        <Text>{words.newVisitIntro}</Text>
        <Notice
          message={`This closes the record of ${showDay(project.inspectionDate)}.`}
          detail="It can then no longer be changed or signed. You can make its report again at any time."
        />
        {project.kind === 'rental' && unfinished.length > 0 && (
          <Notice
            warning
            message="Its checklist is not finished."
            detail={`Still to do: ${unfinished.map(({ room }) => room.name).join(', ')}.`}
          />
        )}
        <DayField control={control} name="inspectionDate" label="Inspection date" />
        <FormTextField
          control={control}
          name="preparedBy"
          label={words.preparedBy}
          autoCapitalize="words"
        />
      </Stack>
    </Screen>
  );
}

export function NewVisitScreen({ route }: ScreenProps<'NewVisit'>): ReactElement {
  const project = useProject(route.params.projectId);
  return project ? <NewVisitForm project={project} /> : <Absent what="project" found={project} />;
}
