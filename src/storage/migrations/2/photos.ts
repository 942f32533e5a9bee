import { holdsFiles } from '../holds-files';

const KEPT_COLUMNS =
  'sortOrder, id, fileKey, printKey, printBytes, thumbnailKey, widthPx, heightPx, takenAt';

/** SQLite cannot change a check. Dropping a table fires no trigger, so the files keep their counts. */
function rebuilt(table: string, owner: string[], parent: string): string[] {
  const key = owner.join(', ');
  return [
    `create table rebuilt (
      ${owner.map((column) => `${column} text not null`).join(', ')},
      sortOrder integer not null check (sortOrder between 0 and 7),
      id text not null,
      fileKey text not null,
      printKey text not null,
      printBytes integer not null,
      thumbnailKey text not null,
      widthPx integer not null check (widthPx > 0),
      heightPx integer not null check (heightPx > 0),
      takenAt text,
      markupJson text,
      isAfter integer not null default 0 check (isAfter in (0, 1)),
      primary key (${key}, sortOrder),
      foreign key (${key}) references ${parent} on delete cascade
    ) strict, without rowid`,
    `insert into rebuilt (${key}, ${KEPT_COLUMNS}) select ${key}, ${KEPT_COLUMNS} from ${table}`,
    `drop table ${table}`,
    `alter table rebuilt rename to ${table}`,
    ...holdsFiles(table, ['fileKey', 'printKey', 'thumbnailKey']),
  ];
}

export const photos = [
  ...rebuilt('photos', ['itemId', 'visitId'], 'itemRecords'),
  ...rebuilt('draftPhotos', ['itemId'], 'drafts (itemId)'),
  `create index undevelopedPhotos on photos (fileKey) where printKey = fileKey`,
];
