import type { RoomOutline } from '../domain/checklist';
import type { TemplateEdit } from '../domain/room-templates';
import { useChange, useStored } from './stored';

export function useTemplates(): RoomOutline[] | undefined {
  return useStored(['room templates'], (store) => store.listTemplates());
}

interface TemplateActions {
  edit(edits: TemplateEdit[]): Promise<void>;
  reset(): Promise<void>;
}

export function useTemplateActions(): TemplateActions {
  const change = useChange();
  return {
    edit: (edits) => change((store) => store.editTemplates(edits)),
    reset: () => change((store) => store.resetTemplates()),
  };
}
