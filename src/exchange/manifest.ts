import { z } from 'zod';
import type { FileKey } from '../domain/file-key';
import { markupSchema } from '../domain/markup';
import { Problem } from '../domain/problem';
import type { SqlRow } from '../platform/database/types';
import type { Archive, Rows } from '../storage/archive';
import { MIGRATIONS } from '../storage/migrations/migrations';

export const MANIFEST_NAME = 'defect-checklist-backup.json';
export const FORMAT = { format: 'property-defect-checklist', version: MIGRATIONS.length };

export function damagedBackup(): Problem {
  return new Problem(
    'bad-input',
    'This backup is damaged.',
    'It may not have finished copying. Get another copy and try again. Nothing has been changed.',
  );
}

export function notABackup(): Problem {
  return new Problem(
    'bad-input',
    'This file is not a backup.',
    'Choose a zip file that was made with “Back up” in this app.',
  );
}

function isMarkup(json: string): boolean {
  try {
    return markupSchema.safeParse(JSON.parse(json)).success;
  } catch {
    return false;
  }
}

const rowSchema = z
  .record(z.string().regex(/^[a-z][a-zA-Z\d]*$/), z.union([z.string(), z.number(), z.null()]))
  // A screen could not show a date that is none.
  .refine((row) =>
    Object.entries(row).every(
      ([column, value]) =>
        !column.endsWith('At') || value === null || !Number.isNaN(Date.parse(String(value))),
    ),
  )
  .refine(({ markupJson }) => markupJson == null || isMarkup(String(markupJson)));
const rowsSchema = z.record(z.string(), z.array(rowSchema));

/** Which table each kind of reference leads to. */
const REFERENCES: Record<string, string> = {
  projectId: 'projects',
  visitId: 'visits',
  planId: 'plans',
  itemId: 'items',
};

/** A row that named something outside its own project would change what is already on the device. */
function standsAlone(project: Rows): boolean {
  const ids = new Map(
    Object.entries(REFERENCES).map(([column, table]) => [
      column,
      new Set(project[table]?.map(({ id }) => id)),
    ]),
  );
  const isOwn = (row: SqlRow): boolean =>
    [...ids].every(([column, own]) => (row[column] ?? null) === null || own.has(row[column]));
  const openVisits = project.visits?.filter(({ closedAt }) => closedAt === null);
  const lastNumber = Number(project.projects?.[0]?.lastItemNumber);
  return (
    project.projects?.length === 1 &&
    openVisits?.length === 1 &&
    (project.items ?? []).every(({ number }) => Number(number) <= lastNumber) &&
    Object.values(project).every((rows) => rows.every(isOwn))
  );
}

/** Each version has only added tables, and columns with defaults, so older rows go in as they are. */
const manifestSchema = z.object({
  version: z.int().min(1),
  createdAt: z.iso.datetime(),
  /** Where in the zip each stored file is, by its key. */
  files: z.record(z.string().regex(/^[\w-]+\.(jpg|tiles|pdf|csv|xlsx)$/), z.string()),
  projects: z.array(rowsSchema.refine(standsAlone)),
  app: rowsSchema,
});

export type Manifest = z.infer<typeof manifestSchema>;

export function readManifest(text: string): Manifest {
  let json: Partial<typeof FORMAT> | null;
  try {
    json = JSON.parse(text);
  } catch {
    throw damagedBackup();
  }
  if (json?.format !== FORMAT.format) throw notABackup();
  if (Number(json.version) > FORMAT.version) {
    throw new Problem(
      'bad-input',
      'This backup is from a newer version of the app.',
      'Update the app, then restore it.',
    );
  }
  const { data } = manifestSchema.safeParse(json);
  if (!data) throw damagedBackup();
  return data;
}

export const isFileColumn = (column: string): boolean => column.endsWith('Key');

export function filesOf({ projects, app }: Archive): Set<FileKey> {
  const keys = new Set<FileKey>();
  for (const row of [...projects, app].flatMap((tables) => Object.values(tables).flat())) {
    for (const [column, value] of Object.entries(row)) {
      if (isFileColumn(column) && value !== null) keys.add(String(value));
    }
  }
  return keys;
}
