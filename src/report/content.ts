import type { Item } from '../domain/item';
import type { ProjectSnapshot, ReportOptions } from '../domain/report';

/** All that a report may show. Layout never sees the snapshot, so a left-out item cannot leak. */
export interface ReportContent extends ProjectSnapshot {
  options: ReportOptions;
}

export function chooseContent(snapshot: ProjectSnapshot, options: ReportOptions): ReportContent {
  const isChosen = (item: Item): boolean => options.includeComplete || item.status === 'open';
  return { ...snapshot, items: snapshot.items.filter(isChosen), options };
}

/** Every text of the user's that the report prints. Fonts are loaded for these alone. */
export function typedTexts({ project, plans, shapes, items, options }: ReportContent): string[] {
  return [
    options.title,
    project.name,
    project.address,
    project.client,
    project.preparedBy,
    project.notes,
    ...plans.flatMap(({ id, name }) => [
      name,
      ...(shapes[id] ?? []).map((shape) => shape.text ?? ''),
    ]),
    ...items.flatMap((item) => [item.title, item.description, item.locationNote, item.trade]),
  ];
}
