import { holdsFiles } from '../holds-files';

export const files = [
  `create table files (
    key text primary key,
    referenceCount integer not null default 1 check (referenceCount >= 0),
    isVerified integer not null default 0 check (isVerified in (0, 1))
  ) strict, without rowid`,
  `create index releasedFiles on files (key) where referenceCount = 0`,
  `create index unverifiedFiles on files (key) where isVerified = 0`,

  `create table foundFiles (fileKey text primary key) strict, without rowid`,
  ...holdsFiles('foundFiles', ['fileKey']),
];
