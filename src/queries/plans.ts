import { useCallback } from 'react';
import type { Plan } from '../domain/plan';
import { BLANK_PLAN } from '../domain/sketch';
import { openPlanDetail, type PlanDetail } from '../media/plan-detail';
import type { PlanFile } from '../media/plan-file';
import type { PickedFile } from '../platform/pickers/types';
import { useHeld } from './held';
import { useServices } from './services';
import { useChange, useDeletion, useStored } from './stored';

export type { PlanFile };

export function usePlans(projectId: string): Plan[] | undefined {
  return useStored(['plans', projectId], (store) => store.listPlans(projectId));
}

/** Undefined while the plan's file is opening, and where nothing is sharper than its picture. */
export function usePlanDetail({
  fileKey,
  pictureKey,
  pdfPage,
}: Plan): PlanDetail['draw'] | undefined {
  const { media } = useServices();
  const open = useCallback(async () => {
    const detail = await openPlanDetail({ fileKey, pictureKey, pdfPage }, media);
    return detail ? { draw: detail.draw, release: detail.close } : undefined;
  }, [fileKey, pictureKey, pdfPage, media]);
  return useHeld(open).value?.draw;
}

interface PlanActions {
  openFile(file: PickedFile): Promise<PlanFile>;
  importPage(file: PlanFile, page: number): Promise<Plan>;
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
    openFile: async (file) =>
      (await import('../media/plan-file')).openPlanFile(file, services.media),
    importPage: (file, page) =>
      change(async (store) => store.addPlan(projectId, await file.importPage(page))),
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
