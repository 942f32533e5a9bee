import { holdsFiles } from '../holds-files';

export const projects = [
  `create table settings (
    id integer primary key check (id = 1),
    units text not null check (units in ('m', 'ft')),
    defaultPreparedBy text not null,
    photoQuality text not null check (photoQuality in ('high', 'standard')),
    companyDetails text not null,
    paper text not null check (paper in ('a4', 'letter')),
    emailLimitMegabytes real not null check (emailLimitMegabytes > 0)
  ) strict`,

  `create table projects (
    id text primary key,
    name text not null check (name <> ''),
    address text not null,
    client text not null,
    notes text not null,
    lastItemNumber integer not null default 0 check (lastItemNumber >= 0),
    createdAt text not null,
    updatedAt text not null,
    backedUpAt text
  ) strict`,

  `create table visits (
    id text primary key,
    projectId text not null references projects on delete cascade,
    inspectionDate text not null check (inspectionDate is date(inspectionDate)),
    preparedBy text not null,
    startedAt text not null,
    closedAt text,
    itemCount integer not null default 0,
    openCount integer not null default 0,
    check (openCount between 0 and itemCount)
  ) strict`,
  `create index visitsByProject on visits (projectId)`,
  `create unique index currentVisits on visits (projectId) where closedAt is null`,

  `create table reportExports (
    sequence integer primary key,
    id text not null unique,
    projectId text not null references projects on delete cascade,
    fileKey text not null,
    fileName text not null,
    label text not null,
    sizeBytes integer not null check (sizeBytes >= 0),
    itemCount integer not null check (itemCount >= 0),
    includedComplete integer not null check (includedComplete in (0, 1)),
    createdAt text not null
  ) strict`,
  `create index reportExportsByProject on reportExports (projectId)`,
  ...holdsFiles('reportExports', ['fileKey']),
];
