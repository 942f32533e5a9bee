import type { Instant } from './dates';
import type { Item } from './item';
import type { ProjectSnapshot, ReportOptions } from './report';

export const REPORT_CREATOR = 'Property Defect Checklist';
/** Starts the permanent id of a PDF that has a form. Most viewers keep that id when they save. */
export const FORM_ID_START = 'pdc-form';

/** The trade that is asked to fill the report in, or null for a report with no form. */
export function tradeToAsk(
  { project, visit, items }: ProjectSnapshot,
  { trades }: ReportOptions,
): string | null {
  const hasForm =
    project.kind !== 'rental' &&
    visit.closedAt === null &&
    trades.length === 1 &&
    items.some(({ status }) => status === 'open');
  return (hasForm && trades[0]) || null;
}

/**
 * What a field's name says. It holds no id, because a project that is restored as a copy gets new
 * ones. A number alone would not do: a restored project can give it to another item.
 */
export interface FieldAddress {
  projectCreatedAt: Instant;
  issuedAt: Instant;
  item: Pick<Item, 'number' | 'createdAt'>;
  part: 'fixed' | 'note';
}

const FIELD_NAME = /^pdc_(\d{1,9})_(fixed|note)_([\da-z]{1,9})_([\da-z]{1,9})_([\da-z]{1,9})$/;

/** Reports stay in use after an update, so every name that a release has written must stay readable. */
export function nameOfField({ projectCreatedAt, issuedAt, item, part }: FieldAddress): string {
  const stamps = [item.createdAt, projectCreatedAt, issuedAt].map((at) =>
    Date.parse(at).toString(36),
  );
  return ['pdc', item.number, part, ...stamps].join('_');
}

/** Null for a field that this app did not write. */
export function addressOfField(name: string): FieldAddress | null {
  const [, number, part, ...stamps] = FIELD_NAME.exec(name) ?? [];
  if (!number) return null;
  const [createdAt, projectCreatedAt, issuedAt] = stamps.map((stamp) =>
    new Date(parseInt(stamp, 36)).toISOString(),
  ) as [Instant, Instant, Instant];
  return {
    projectCreatedAt,
    issuedAt,
    item: { number: Number(number), createdAt },
    part: part as FieldAddress['part'],
  };
}

/** As much of a PDF as tells what was filled in. */
export interface FilledPdf {
  /** A report's is the name of its project. */
  subject: string;
  /** A report's is the trade that it asks. */
  keywords: string;
  /** By name: whether a box is ticked, or a field's text. */
  fields: Map<string, boolean | string>;
}
