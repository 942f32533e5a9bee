import { holdsFiles } from '../holds-files';

const placementColumns = `
  planId text,
  x real check (x between 0 and 1),
  y real check (y between 0 and 1)`;

const placementRules = `
  foreign key (planId, visitId) references planRevisions,
  check ((planId is null) = (x is null) and (planId is null) = (y is null))`;

const photoColumns = `
  sortOrder integer not null check (sortOrder between 0 and 3),
  id text not null,
  fileKey text not null,
  printKey text not null,
  printBytes integer not null,
  thumbnailKey text not null,
  widthPx integer not null check (widthPx > 0),
  heightPx integer not null check (heightPx > 0),
  takenAt text`;

const photoFiles = ['fileKey', 'printKey', 'thumbnailKey'];

const count = (sign: '+' | '-', row: 'new' | 'old'): string => `
  update visits
  set itemCount = itemCount ${sign} 1, openCount = openCount ${sign} (${row}.status = 'open')
  where id = ${row}.visitId;`;

export const items = [
  `create table items (
    id text primary key,
    projectId text not null references projects on delete cascade,
    number integer not null check (number >= 1),
    createdAt text not null,
    unique (projectId, number),
    unique (id, number)
  ) strict`,

  // The number is repeated here so that each filter of the list has an index in number order.
  `create table itemRecords (
    itemId text not null,
    visitId text not null references visits on delete cascade,
    number integer not null,
    title text not null check (title <> ''),
    locationNote text not null,
    trade text not null,
    foldedTrade text not null,
    priority text not null check (priority in ('low', 'normal', 'high')),
    dueDate text check (dueDate is date(dueDate)),
    status text not null check (status in ('open', 'complete')),
    completedAt text,
    updatedAt text not null,
    ${placementColumns},
    description text not null,
    primary key (itemId, visitId),
    foreign key (itemId, number) references items (id, number) on delete cascade,
    check ((status = 'complete') = (completedAt is not null)),
    ${placementRules}
  ) strict`,
  `create unique index itemRecordsByNumber on itemRecords (visitId, number)`,
  `create index itemRecordsByStatus on itemRecords (visitId, status, number)`,
  `create index itemRecordsByTrade on itemRecords (visitId, foldedTrade, number)`,
  `create index itemRecordsByTradeAndStatus on itemRecords (visitId, foldedTrade, status, number)`,
  `create index itemRecordsByPlan on itemRecords (planId, visitId, number)`,

  `create trigger countNewRecord after insert on itemRecords begin ${count('+', 'new')} end`,
  `create trigger countDeletedRecord after delete on itemRecords begin ${count('-', 'old')} end`,
  `create trigger countChangedRecord after update of status on itemRecords
  when old.status <> new.status begin ${count('-', 'old')} ${count('+', 'new')} end`,

  `create trigger itemGoesWithLastRecord after delete on itemRecords
  when not exists (select 1 from itemRecords where itemId = old.itemId) begin
    delete from items where id = old.itemId;
  end`,

  `create table photos (
    itemId text not null,
    visitId text not null,
    ${photoColumns},
    primary key (itemId, visitId, sortOrder),
    foreign key (itemId, visitId) references itemRecords on delete cascade
  ) strict, without rowid`,
  ...holdsFiles('photos', photoFiles),

  // A new item has a draft before it has a row, so no foreign key can join the two.
  `create table drafts (
    sequence integer primary key,
    itemId text not null unique,
    visitId text not null references visits on delete cascade,
    fieldsJson text not null check (json_valid(fieldsJson)),
    ${placementColumns},
    ${placementRules}
  ) strict`,
  `create trigger draftGoesWithRecord after delete on itemRecords begin
    delete from drafts where itemId = old.itemId and visitId = old.visitId;
  end`,

  `create table draftPhotos (
    itemId text not null references drafts (itemId) on delete cascade,
    ${photoColumns},
    primary key (itemId, sortOrder)
  ) strict, without rowid`,
  ...holdsFiles('draftPhotos', photoFiles),
];
