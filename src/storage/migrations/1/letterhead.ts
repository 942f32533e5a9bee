import { holdsFiles } from '../holds-files';

export const letterhead = [
  `create table logos (
    id integer primary key check (id = 1),
    fileKey text not null,
    widthPx integer not null check (widthPx > 0),
    heightPx integer not null check (heightPx > 0)
  ) strict`,
  ...holdsFiles('logos', ['fileKey']),

  `create table signatures (
    sequence integer primary key,
    id text not null unique,
    visitId text not null references visits on delete cascade,
    name text not null check (name <> ''),
    path text not null check (path glob 'M*' and path not glob '*[^MLQ0-9 .]*'),
    signedOn text not null check (signedOn is date(signedOn))
  ) strict`,
  `create index signaturesByVisit on signatures (visitId)`,
];
