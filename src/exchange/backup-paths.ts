import { extensionOf, type FileKey } from '../domain/file-key';
import { safeFileName } from '../domain/file-name';
import { READINGS_TITLE } from '../domain/readings';
import { foldName } from '../domain/text';
import type { SqlRow } from '../platform/database/types';
import type { Archive } from '../storage/archive';
import { filesOf } from './manifest';

/**
 * Names that a person can find a photo by, such as `Unit 3/Photos/12.1 - Cracked tile.jpg`.
 * Files that only the app needs go in a folder of their own.
 */
export function backupPaths(archive: Archive): Map<FileKey, string> {
  const paths = new Map<FileKey, string>();
  const taken = new Set(['app files']);

  /** Windows and macOS ignore case, so names must differ in more than that. */
  function unused(make: (suffix: string) => string): string {
    for (let copy = 1; ; copy++) {
      const name = make(copy === 1 ? '' : String(copy));
      if (taken.has(foldName(name))) continue;
      taken.add(foldName(name));
      return name;
    }
  }

  for (const {
    projects = [],
    visits = [],
    itemRecords = [],
    photos = [],
    checklistRooms = [],
    overviewPhotos = [],
    planRevisions = [],
    reportExports = [],
  } of archive.projects) {
    const folder = unused((suffix) =>
      safeFileName([String(projects[0]?.name), suffix], '').slice(0, -1),
    );
    const place = (key: unknown, kind: string, parts: unknown[]): void => {
      if (typeof key !== 'string' || paths.has(key)) return;
      // Short enough that Windows can unpack the whole path.
      const words = parts.map((part) => [...String(part)].slice(0, 50).join(''));
      paths.set(
        key,
        unused(
          (suffix) => `${folder}/${kind}/${safeFileName([...words, suffix], extensionOf(key))}`,
        ),
      );
    };

    const records = new Map(
      itemRecords.map((record) => [`${record.itemId} ${record.visitId}`, record]),
    );
    const placePhoto = ({ fileKey, visitId, takenAt }: SqlRow, ...parts: unknown[]): void => {
      const visit = visits.find(({ id }) => id === visitId)!;
      const kind = visits.length > 1 ? `Photos of visit ${Number(visit.number)}` : 'Photos';
      place(fileKey, kind, [...parts, takenAt ? String(takenAt).slice(0, 10) : '']);
    };
    for (const photo of photos) {
      const { number, title } = records.get(`${photo.itemId} ${photo.visitId}`)!;
      placePhoto(photo, `${number}.${Number(photo.sortOrder) + 1}`, title);
    }
    for (const photo of overviewPhotos) {
      const room = checklistRooms.find(
        ({ id, visitId }) => id === photo.roomId && visitId === photo.visitId,
      );
      placePhoto(photo, room?.name ?? READINGS_TITLE);
    }
    for (const { fileKey, name } of planRevisions) place(fileKey, 'Plans', [name]);
    for (const { fileKey, createdAt } of reportExports)
      place(fileKey, 'Reports', [String(createdAt).slice(0, 10)]);
  }
  for (const key of filesOf(archive)) if (!paths.has(key)) paths.set(key, `App files/${key}`);
  return paths;
}
