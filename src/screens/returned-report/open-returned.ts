import { useCallback } from 'react';
import { cancelled } from '../../domain/problem';
import { showCounts } from '../../domain/project';
import type { PickedFile } from '../../platform/pickers/types';
import { useReturnedReportActions } from '../../queries/returned-reports';
import { useDialogs } from '../../ui/dialogs';
import { useProgressDialog } from '../../ui/progress-dialog';
import type { Routes } from '../routes';

type OpenReturned = (file: PickedFile, fromProjectId?: string) => Promise<Routes['ReturnedReport']>;

/** Reads a returned report, settles which project it is for, and gives the place that shows it. */
export function useOpenReturned(): OpenReturned {
  const { read } = useReturnedReportActions();
  const withProgress = useProgressDialog();
  const { choose } = useDialogs();

  return useCallback(
    async (file, fromProjectId) => {
      const { readingId, projects } = await withProgress('Reading the report', (watcher) =>
        read(file, watcher),
      );
      const meant = fromProjectId ?? (projects.length === 1 ? projects[0]!.id : undefined);
      if (meant && projects.some(({ id }) => id === meant)) return { projectId: meant, readingId };

      const projectId = await choose(
        fromProjectId
          ? { title: 'This report is from another project.', detail: 'You can open it there.' }
          : {
              title: 'Which copy is this report for?',
              detail:
                'Its project has been restored from a backup. Only the copy that you choose is changed.',
            },
        projects.map(({ id, name, counts }) => ({
          label: projects.length > 1 ? `${name} · ${showCounts(counts)}` : `Open in ${name}`,
          value: id,
        })),
      );
      if (!projectId) throw cancelled();
      return { projectId, readingId };
    },
    [read, withProgress, choose],
  );
}
