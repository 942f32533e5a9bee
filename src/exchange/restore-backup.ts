import { extensionOf, type FileKey } from '../domain/file-key';
import { Problem, stopIfCancelled } from '../domain/problem';
import { MAX_PROJECT_NAME_CHARACTERS } from '../domain/project';
import { firstCharacters } from '../domain/text';
import { writeWhole } from '../domain/write-whole';
import type { SqlValue } from '../platform/database/types';
import type { ByteSource, FileStore } from '../platform/files/types';
import type { Rows } from '../storage/archive';
import type { Store } from '../storage/store';
import { damagedBackup, isFileColumn, type Manifest } from './manifest';
import { asProblem, openBackup } from './open-backup';
import type { Watcher } from './write-backup';
import { readingAhead } from './zip/reading-ahead';
import { readEntry, type ZipEntry } from './zip/zip-reader';

/** Each file waits for the disk, so several are under way at once. */
const FILES_AT_ONCE = 6;
/** Each takes this many neighbours at a time, so that it reads on from where it was. */
const RUN_LENGTH = 60;
const COPY_MARK = ' (copy)';

export interface Restored {
  projectCount: number;
  /** Of those, how many were here already. */
  copyCount: number;
}

function mapValues(tables: Rows, map: (value: string, column: string) => SqlValue): Rows {
  const mapped = Object.entries(tables).map(([table, rows]) => [
    table,
    rows.map((row) =>
      Object.fromEntries(
        Object.entries(row).map(([column, value]) => [
          column,
          typeof value === 'string' ? map(value, column) : value,
        ]),
      ),
    ),
  ]);
  return Object.fromEntries(mapped);
}

function copyOf(project: Rows, newId: () => string): Rows {
  const ids = new Map<string, string>();
  const copy = mapValues(project, (value, column) => {
    if (column !== 'id' && !column.endsWith('Id')) return value;
    if (!ids.has(value)) ids.set(value, newId());
    return ids.get(value)!;
  });
  const row = copy.projects![0]!;
  row.name =
    firstCharacters(String(row.name), MAX_PROJECT_NAME_CHARACTERS - COPY_MARK.length) + COPY_MARK;
  return copy;
}

async function extract(
  zip: ByteSource,
  entry: ZipEntry,
  files: FileStore,
  key: FileKey,
  signal?: AbortSignal,
): Promise<void> {
  await writeWhole(await files.create(key), (writer) =>
    readEntry(zip, entry, (bytes) => {
      stopIfCancelled(signal);
      return writer.write(bytes);
    }),
  ).catch(asProblem);
}

async function addRows(
  store: Store,
  manifest: Manifest,
  keys: Map<FileKey, FileKey>,
): Promise<Restored> {
  const rekeyed = (tables: Rows): Rows =>
    mapValues(tables, (value, column) => (isFileColumn(column) ? keys.get(value)! : value));
  const existing = new Set<unknown>((await store.listProjects()).map(({ id }) => id));
  const isHere = (project: Rows): boolean => existing.has(project.projects![0]!.id);

  const projects = manifest.projects
    .map(rekeyed)
    .map((project) => (isHere(project) ? copyOf(project, store.newId) : project));
  for (const project of projects) project.projects![0]!.backedUpAt = manifest.createdAt;
  await store.addArchive({ projects, app: rekeyed(manifest.app) }).catch((error: unknown) => {
    // Anything but a known problem is the database refusing a row.
    throw error instanceof Problem ? error : damagedBackup();
  });
  return { projectCount: projects.length, copyCount: manifest.projects.filter(isHere).length };
}

/**
 * Every file is unpacked under a new key and checked, and only then do the rows go in, in one
 * transaction. So it adds all or nothing, and changes nothing that is already there.
 */
export async function restoreBackup(
  { store, files }: { store: Store; files: FileStore },
  zip: ByteSource,
  { signal, onProgress }: Watcher = {},
): Promise<Restored> {
  const { manifest, entries } = await openBackup(zip);
  const keys = new Map<FileKey, FileKey>();
  const waiting = [...entries].sort(([, a], [, b]) => a.headerOffset - b.headerOffset);
  let hasFailed = false;

  async function extractInTurn(): Promise<void> {
    const source = readingAhead(zip);
    while (waiting.length > 0) {
      for (const [oldKey, entry] of waiting.splice(0, RUN_LENGTH)) {
        if (hasFailed) return;
        const key = store.newFileKey(extensionOf(oldKey));
        keys.set(oldKey, key);
        await extract(source, entry, files, key, signal).catch((error: unknown) => {
          hasFailed = true;
          throw error;
        });
        onProgress?.(keys.size / entries.size);
      }
    }
  }

  try {
    const outcomes = await Promise.allSettled(Array.from({ length: FILES_AT_ONCE }, extractInTurn));
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
    stopIfCancelled(signal);
    return await addRows(store, manifest, keys);
  } finally {
    // Those that got a row stay. If this fails, the next start sweeps the rest.
    await store.discardFiles([...keys.values()]).catch(() => {});
  }
}
