import { useCallback, useEffect } from 'react';
import { undrawnPageOf, type NewPlan, type Plan } from '../domain/plan';
import { BLANK_PLAN } from '../domain/sketch';
import type { PlanDetail } from '../media/plan-detail';
import { whilePlanOpens } from '../media/plan-opening';
import type { PlanFile } from '../media/plan-types';
import type { PickedFile } from '../platform/pickers/types';
import { useHeld } from './held';
import { useServices } from './services';
import { useChange, useDeletion, useStored } from './stored';

export type { PlanFile };

export function usePlans(projectId: string): Plan[] | undefined {
  return useStored(['plans', projectId], (store) => store.listPlans(projectId));
}

interface PlanPictures extends Pick<Plan, 'pictureKey' | 'thumbnailKey'> {
  isPreparing: boolean;
  error: unknown;
}

/**
 * Has them made, ahead of the rest of the set, if they are not there yet. This is not a query,
 * because every change waits for the queries that are under way.
 */
export function usePlanPictures(plan: NewPlan | undefined): PlanPictures {
  const { preparer } = useServices();
  const { fileKey, pdfPage } = (plan && undrawnPageOf(plan)) ?? {};
  const prepare = useCallback(async () => {
    if (!fileKey || !pdfPage) return undefined;
    return { pictures: await preparer.picturesOf({ fileKey, pdfPage }), release() {} };
  }, [preparer, fileKey, pdfPage]);
  const { value, error } = useHeld(prepare);
  const { pictureKey = null, thumbnailKey = null } = value?.pictures ?? plan ?? {};
  return { pictureKey, thumbnailKey, isPreparing: !!fileKey && !value && !error, error };
}

/** Undefined where nothing is sharper than the plan's picture. */
export function usePlanDetail({
  fileKey,
  pictureKey,
  pdfPage,
}: NewPlan): PlanDetail['draw'] | undefined {
  const { sheets } = useServices();
  const hasDetail = fileKey !== null && fileKey !== pictureKey;
  const open = useCallback(async () => {
    if (!hasDetail) return undefined;
    const { value: detail, release } = sheets.hold({ fileKey, pdfPage });
    const draw: PlanDetail['draw'] = async (...part) => (await detail).draw(...part);
    return { draw, release };
  }, [hasDetail, fileKey, pdfPage, sheets]);
  return useHeld(open).value?.draw;
}

/** What was drawn of a plan that has just been imported, to show until it has its picture. */
export function usePlanPreview({ fileKey, pdfPage }: NewPlan): string | undefined {
  const { sheets } = useServices();
  const take = useCallback(
    async () => sheets.takePreview({ fileKey, pdfPage }),
    [sheets, fileKey, pdfPage],
  );
  return useHeld(take).value?.uri;
}

/** Loads what an import needs while the user is still looking for the file. */
export function usePrepareImport(): void {
  const { pdf } = useServices().media;
  useEffect(() => {
    import('../media/plan-file').catch(() => {});
    return pdf.warmUp();
  }, [pdf]);
}

interface PlanActions {
  openFile(file: PickedFile): Promise<PlanFile>;
  /** Resolves with the first plan. A PDF's pages get their pictures in the background. */
  importPages(file: PlanFile, pages: readonly number[]): Promise<Plan>;
  addBlank(): Promise<Plan>;
  countPins(id: string): Promise<number>;
  rename(id: string, name: string): Promise<void>;
  reorder(plans: Plan[]): Promise<void>;
  remove(id: string, items: 'keep-items' | 'delete-items'): Promise<void>;
}

export function usePlanActions(projectId: string): PlanActions {
  const services = useServices();
  const change = useChange();
  const deletion = useDeletion();
  return {
    async openFile(file) {
      const { openPlanFile } = await import('../media/plan-file');
      const plans = await services.store.listPlans(projectId);
      const pdfs = plans.flatMap(({ source, fileKey }) => (source === 'pdf' ? [fileKey!] : []));
      return openPlanFile(file, services.media, pdfs);
    },
    async importPages(file, pages) {
      const { sheets, preparer } = services;
      const { plans, preview } = await file.importUndrawn(pages);
      try {
        return (await change((store) => store.addPlans(projectId, plans)))[0]!;
      } finally {
        const opening = whilePlanOpens();
        if (preview) sheets.leavePreview(plans[0]!, preview, opening);
        preparer.pauseFor(opening);
        void preparer.prepareAll().then(() => sheets.takePreview(plans[0]!)?.release());
      }
    },
    addBlank: () => change((store) => store.addPlan(projectId, BLANK_PLAN)),
    countPins: async (id) => (await services.store.listPins(id)).length,
    rename: (id, name) => change((store) => store.renamePlan(id, name)),
    reorder: (plans) =>
      change((store) =>
        store.reorderPlans(
          projectId,
          plans.map((plan) => plan.id),
        ),
      ),
    remove: (id, items) => deletion((store) => store.deletePlan(id, items)),
  };
}
