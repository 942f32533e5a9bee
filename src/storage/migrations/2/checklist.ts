import { holdsFiles } from '../holds-files';

const ofVisit = 'visitId text not null references visits on delete cascade';
const inRoom = 'foreign key (visitId, roomId) references checklistRooms on delete cascade';

export const checklist = [
  `create table checklistRooms (
    ${ofVisit},
    id text not null,
    name text not null check (name <> ''),
    note text not null,
    sortOrder integer not null,
    primary key (visitId, id)
  ) strict, without rowid`,

  // Null faults: it was not inspected. Empty: it is fine.
  `create table checklistParts (
    visitId text not null,
    roomId text not null,
    name text not null check (name <> ''),
    faults text check (faults in (
      '', 'dirty', 'damaged', 'broken',
      'dirty damaged', 'dirty broken', 'damaged broken', 'dirty damaged broken'
    )),
    sortOrder integer not null,
    primary key (visitId, roomId, name),
    ${inRoom}
  ) strict, without rowid`,

  `create table readings (
    ${ofVisit},
    id text not null,
    kind text not null check (kind in ('meter', 'key', 'alarm')),
    name text not null check (name <> ''),
    value text not null,
    sortOrder integer not null,
    primary key (visitId, id),
    check (kind <> 'alarm' or value in ('', 'working', 'broken')),
    check (kind <> 'key' or value not glob '*[^0-9]*')
  ) strict, without rowid`,

  // One without a room shows meters, keys or alarms.
  `create table overviewPhotos (
    sequence integer primary key,
    ${ofVisit},
    roomId text,
    id text not null,
    fileKey text not null,
    printKey text not null,
    printBytes integer not null,
    thumbnailKey text not null,
    widthPx integer not null check (widthPx > 0),
    heightPx integer not null check (heightPx > 0),
    takenAt text,
    markupJson text,
    ${inRoom}
  ) strict`,
  `create index overviewPhotosByRoom on overviewPhotos (visitId, roomId)`,
  `create index undevelopedOverviews on overviewPhotos (fileKey) where printKey = fileKey`,
  ...holdsFiles('overviewPhotos', ['fileKey', 'printKey', 'thumbnailKey']),

  // The id is the folded name.
  `create table roomTemplates (
    id text primary key,
    name text not null check (name <> ''),
    parts text not null,
    isHidden integer not null check (isHidden in (0, 1))
  ) strict`,

  `alter table signatures add column party text check (party in ('tenant', 'landlord'))`,
];
