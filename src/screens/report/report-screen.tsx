import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { reportOptionsSchema } from '../../domain/report';
import { EVERY_ITEM } from '../../domain/report-choice';
import { countOf } from '../../domain/text';
import { useProject } from '../../queries/projects';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/checkbox';
import { Notice } from '../../ui/notice';
import { Progress } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { FormSegmented } from '../../ui/segmented';
import { Stack } from '../../ui/stack';
import { FormTextField } from '../../ui/text-field';
import { Absent } from '../absent';
import type { ScreenProps } from '../routes';
import { PastExports } from './past-exports';
import { useReportRun } from './report-run';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { projectId } = route.params;
  const project = useProject(projectId);
  const run = useReportRun(projectId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportOptionsSchema),
    defaultValues: {
      title: 'Defect report',
      ...EVERY_ITEM,
      photoSize: 'large' as const,
      order: 'number' as const,
      paper: 'a4' as const,
    },
    mode: 'onChange',
  });
  const { value: includeComplete, onChange: setIncludeComplete } = useController({
    control,
    name: 'includeComplete',
  }).field;

  if (!project) return <Absent what="project" found={project} />;
  const itemCount = includeComplete ? project.counts.total : project.counts.open;

  return (
    <Screen
      title="Report"
      subtitle={`${project.name} · ${countOf(itemCount, 'item')}`}
      footer={
        run.fraction === null ? (
          <>
            <Button label="Preview" icon="preview" onPress={handleSubmit(run.preview)} />
            <Button label="Share" icon="share" tone="main" onPress={handleSubmit(run.share)} />
          </>
        ) : (
          <Progress label="Making the report" fraction={run.fraction} onCancel={run.cancel} />
        )
      }
    >
      <Stack padded>
        {itemCount === 0 && <Notice warning message="Report has no items." />}
        <FormTextField control={control} name="title" label="Cover page title" />
        <FormSegmented
          control={control}
          name="photoSize"
          label="Photo size"
          options={{ small: 'Small', large: 'Large' }}
        />
        <Checkbox
          label="Include complete items"
          checked={includeComplete}
          onChange={setIncludeComplete}
        />
      </Stack>
      <PastExports projectId={projectId} />
    </Screen>
  );
}
