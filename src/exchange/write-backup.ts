import { calendarDayOf, type Instant } from '../domain/dates';
import type { FileKey } from '../domain/file-key';
import { safeFileName } from '../domain/file-name';
import { Problem, stopIfCancelled } from '../domain/problem';
import type { FileStore } from '../platform/files/types';
import type { Store } from '../storage/store';
import { backupPaths } from './backup-paths';
import { FORMAT, MANIFEST_NAME, type Manifest } from './manifest';
import { entryOf, writeZip, type NewEntry } from './zip/zip-writer';

export interface Watcher {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

export interface WrittenBackup {
  key: FileKey;
  name: string;
  projectIds: string[];
  createdAt: Instant;
}

export async function zipInto(
  files: FileStore,
  key: FileKey,
  entries: NewEntry[],
  { signal, onProgress }: Watcher,
): Promise<void> {
  await writeZip(entries, await files.create(key), (done) => {
    stopIfCancelled(signal);
    onProgress?.(done / entries.length);
  });
}

/** One project, or with null everything, as a zip among the app's files that no row names. */
export async function writeBackup(
  { store, files, now }: { store: Store; files: FileStore; now: Date },
  projectId: string | null,
  watcher: Watcher = {},
): Promise<WrittenBackup> {
  const archive = await store.getArchive(projectId);
  const paths = backupPaths(archive);
  const createdAt = now.toISOString();
  const manifest: Manifest = { ...FORMAT, createdAt, files: Object.fromEntries(paths), ...archive };

  const stored = [...paths].map(([key, name]) => ({
    name,
    open: () =>
      files.open(key).catch(() => {
        throw new Problem(
          'not-found',
          'A photo or plan can’t be read',
          `Remove ${name} or add it again, then back up.`,
        );
      }),
  }));
  const key = store.newFileKey('zip');
  // The manifest comes first, so that a backup that was cut short can still be told for one.
  await zipInto(files, key, [entryOf(MANIFEST_NAME, JSON.stringify(manifest)), ...stored], watcher);

  const projects = archive.projects.map(({ projects }) => projects![0]!);
  const subject = projectId === null ? 'Defect Checklist' : String(projects[0]?.name);
  const name = safeFileName([subject, `backup ${calendarDayOf(now)}`], 'zip');
  return { key, name, createdAt, projectIds: projects.map(({ id }) => String(id)) };
}
