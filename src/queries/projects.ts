import type { ProjectFields, ProjectSummary } from '../domain/project';
import { useChange, useDeletion, useStored } from './stored';

export function useProjects(): ProjectSummary[] | undefined {
  return useStored(['projects'], (store) => store.listProjects());
}

export function useProject(id: string): ProjectSummary | null | undefined {
  return useStored(['project', id], (store) => store.getProject(id));
}

interface ProjectActions {
  create(fields: ProjectFields): Promise<string>;
  update(id: string, fields: ProjectFields): Promise<void>;
  remove(id: string): Promise<void>;
}

export function useProjectActions(): ProjectActions {
  const change = useChange();
  const deletion = useDeletion();
  return {
    create: (fields) => change((store) => store.createProject(fields)),
    update: (id, fields) => change((store) => store.updateProject(id, fields)),
    remove: (id) => deletion((store) => store.deleteProject(id)),
  };
}
