import { useEffect, useState, type ReactElement } from 'react';
import type { NewPlan, Plan } from '../../domain/plan';
import type { Revision } from '../../domain/revision';
import { foldName } from '../../domain/text';
import { useMarkedPlan, useRevisionActions, type MarkedPlan } from '../../queries/plan-revisions';
import type { PlanFile } from '../../queries/plans';
import { Absent } from '../absent';
import { PlanPicker } from '../plan-setup/plan-picker';
import type { ScreenProps } from '../routes';
import { RevisionPreview } from './revision-preview';

/** A new issue of a set may have gained or lost sheets, so a name is surer than a number. */
function likeliestPage({ name, pdfPage }: Plan, { titles, pageCount }: PlanFile): number {
  const named = titles.findIndex((title) => title !== null && foldName(title) === foldName(name));
  return named >= 0 ? named + 1 : Math.min(pdfPage ?? 1, pageCount);
}

export function ReplacePlanScreen({ route, navigation }: ScreenProps<'ReplacePlan'>): ReactElement {
  const { projectId, planId } = route.params;
  const marked = useMarkedPlan(planId);
  const { replace, drop } = useRevisionActions();
  // The plan is held as it was, or the preview would carry its pins twice once they are saved.
  const [pair, setPair] = useState<{ old: MarkedPlan; next: NewPlan }>();
  useEffect(() => pair && (() => drop(pair.next)), [pair, drop]);

  if (!marked) return <Absent what="plan" found={marked} />;

  async function save(revision: Revision): Promise<void> {
    await replace(planId, revision);
    if (navigation.isFocused()) navigation.replace('PlanEditor', { projectId, planId });
  }

  if (pair) return <RevisionPreview {...pair} onBack={() => setPair(undefined)} onReplace={save} />;
  return (
    <PlanPicker
      projectId={projectId}
      title="Replace plan"
      subtitle={marked.plan.name}
      intro="Import the new revision. You will see the pins on it before anything changes."
      suggestPage={(file) => likeliestPage(marked.plan, file)}
      onPages={async (file, pages) => {
        const [next] = await file.importPages(pages);
        if (navigation.isFocused()) setPair({ old: marked, next: next! });
        else drop(next!);
      }}
    />
  );
}
