import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { showDay } from '../../domain/dates';
import { reportOptionsSchema, type ProjectSnapshot, type ReportOptions } from '../../domain/report';
import { changesReport } from '../../domain/report-batch';
import { chooseChecklist, hasEntries } from '../../domain/report-checklist';
import { chooseItems, describeChoice, EVERY_ITEM, groupItems } from '../../domain/report-choice';
import { tradeToAsk } from '../../domain/report-form';
import type { Settings } from '../../domain/settings';
import { countOf, showBytes } from '../../domain/text';
import { overdueDay } from '../../domain/visit';
import { statusWord, WORDS } from '../../domain/words';
import { useEstimate } from '../../queries/report-estimate';
import { Button } from '../../ui/button';
import { FormCheckbox } from '../../ui/checkbox';
import { Fold } from '../../ui/fold';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { FormSegmented } from '../../ui/segmented';
import { Stack } from '../../ui/stack';
import { SectionTape } from '../../ui/tape';
import { FormTextField } from '../../ui/text-field';
import { OpenReturnedRow } from '../returned-report/open-returned-row';
import { EmailAdvice } from './email-advice';
import { ItemChoice } from './item-choice';
import { LayoutFold } from './layout-fold';
import { PastExports } from './past-exports';
import { useReportRun } from './report-run';
import { RunProgress } from './run-progress';
import { SignaturesFold } from './signatures-fold';

interface Props {
  snapshot: ProjectSnapshot;
  settings: Settings;
}

export function ReportForm({ snapshot, settings }: Props): ReactElement {
  const { project, plans, items, visit, baseline } = snapshot;
  const isClosed = visit.closedAt !== null;
  const { paper, emailLimitMegabytes } = settings;
  const { kind } = project;
  const [advisesEmail, setAdvisesEmail] = useState(false);
  const { progress, ...run } = useReportRun(project.id, emailLimitMegabytes, () =>
    setAdvisesEmail(kind === 'rental'),
  );
  const { control, handleSubmit } = useForm<ReportOptions>({
    resolver: zodResolver(reportOptionsSchema),
    defaultValues: {
      ...EVERY_ITEM,
      title: WORDS[kind].reportTitle,
      photoSize: 'large',
      order: 'number',
      visitId: isClosed ? visit.id : undefined,
      compare: baseline !== null,
      includeChecklist: true,
      paper,
    },
    mode: 'onChange',
  });
  const options = useWatch({ control, compute: (values: ReportOptions) => values });
  const chosen = useMemo(
    () => chooseItems(items, options, overdueDay(visit, new Date())),
    [items, options, visit],
  );
  const checklist = useMemo(
    () => chooseChecklist(snapshot, { ...options, includeChecklist: true }, chosen),
    [snapshot, options, chosen],
  );
  const roomCount = options.includeChecklist ? checklist.rooms.length : 0;
  const isEmpty = chosen.length === 0 && !(options.includeChecklist && hasEntries(checklist));
  const trades = useMemo(() => groupItems(chosen, 'trade').map(({ name }) => name), [chosen]);
  const tradeCount = trades.length;
  const onlyTrade = tradeToAsk({ ...snapshot, items: chosen }, { ...options, trades });
  const estimate = useEstimate(snapshot, options);
  const rooms = roomCount > 0 ? `${countOf(roomCount, 'room')} · ` : '';
  const size = estimate ? ` · about ${showBytes(estimate.sizeBytes)}` : '';

  return (
    <Screen
      title={isClosed ? `Report of visit ${visit.number}` : 'Report'}
      subtitle={`${rooms}${countOf(chosen.length, 'item')}${size}`}
      footer={
        <>
          {advisesEmail && <EmailAdvice onDismiss={() => setAdvisesEmail(false)} />}
          <RunProgress ref={progress} onCancel={run.cancel}>
            <Stack across wrap gap={8}>
              <Button grow label="Preview" icon="preview" onPress={handleSubmit(run.preview)} />
              <Button
                grow
                label="Share"
                icon="share"
                tone="main"
                onPress={handleSubmit(run.share)}
              />
            </Stack>
          </RunProgress>
        </>
      }
    >
      <Stack padded>
        {isEmpty && <Notice warning message="Report has no items." />}
        {estimate && changesReport(estimate) && (
          <Notice
            message={`Too large for your ${emailLimitMegabytes} MB email limit`}
            detail={
              estimate.parts.length > 1
                ? `Share offers it in ${estimate.parts.length} parts that each fit.`
                : 'Share offers a smaller copy that fits.'
            }
          />
        )}
        <FormTextField control={control} name="title" label="Cover page title" />
        <FormSegmented
          control={control}
          name="photoSize"
          label="Photo size"
          options={{ small: 'Small', large: 'Large' }}
        />
        {baseline && (
          <FormCheckbox
            control={control}
            name="compare"
            label={`Compare with the visit of ${showDay(baseline.inspectionDate)}`}
          />
        )}
        {hasEntries(checklist) && (
          <FormCheckbox control={control} name="includeChecklist" label="Include the checklist" />
        )}
        <FormCheckbox
          control={control}
          name="includeComplete"
          label={`Include ${statusWord(kind, 'complete')} items`}
        />
      </Stack>
      <Fold
        label="Choose items"
        icon="filter"
        detail={describeChoice(options, plans, kind).join(' · ') || 'Every item'}
      >
        <ItemChoice control={control} snapshot={snapshot} />
      </Fold>
      <LayoutFold control={control} kind={kind} />
      {!isClosed && <SignaturesFold projectId={project.id} kind={kind} />}
      {!isEmpty && <SectionTape>Other ways to send</SectionTape>}
      {tradeCount > 1 && (
        <Row
          label="One report per trade"
          detail={`${tradeCount} reports, each with only that trade’s items`}
          icon="trades"
          onPress={handleSubmit(run.shareByTrade)}
        />
      )}
      {onlyTrade && (
        <Row
          label={`Report for ${onlyTrade}`}
          detail="With boxes to tick and send back"
          icon="trades"
          onPress={handleSubmit(run.shareByTrade)}
        />
      )}
      {!isEmpty && (
        <Row
          label="Spreadsheet"
          detail={`The same ${roomCount > 0 ? 'record' : 'items'} as XLSX or CSV, without photos`}
          icon="spreadsheet"
          onPress={handleSubmit(run.shareList)}
        />
      )}
      <OpenReturnedRow snapshot={snapshot} />
      <PastExports projectId={project.id} />
    </Screen>
  );
}
