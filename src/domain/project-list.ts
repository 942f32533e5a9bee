import type { Project } from './project';
import { byName, searchable } from './text';

export type ProjectOrder = 'updated' | 'name';

/** The projects whose name holds every word of the search, whatever its case or accents. */
export function findProjects<P extends Project>(
  projects: readonly P[],
  search: string,
  order: ProjectOrder,
): P[] {
  const words = searchable(search).split(' ');
  return projects
    .filter((project) => {
      const name = searchable(project.name);
      return words.every((word) => name.includes(word));
    })
    .sort((a, b) =>
      order === 'name'
        ? byName.compare(a.name, b.name)
        : Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
    );
}
