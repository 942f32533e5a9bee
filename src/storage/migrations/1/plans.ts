import { holdsFiles } from '../holds-files';

export const plans = [
  `create table plans (
    id text primary key,
    projectId text not null references projects on delete cascade,
    createdAt text not null
  ) strict`,
  `create index plansByProject on plans (projectId)`,

  `create table planRevisions (
    planId text not null references plans on delete cascade,
    visitId text not null references visits on delete cascade,
    name text not null check (name <> ''),
    sortOrder integer not null,
    source text not null check (source in ('pdf', 'image', 'sketch')),
    fileKey text,
    pdfPage integer check (pdfPage >= 1),
    pictureKey text,
    thumbnailKey text,
    tilesKey text,
    sheetX real not null,
    sheetY real not null,
    sheetWidth real not null check (sheetWidth > 0),
    sheetHeight real not null check (sheetHeight > 0),
    metresPerUnit real check (metresPerUnit > 0),
    primary key (planId, visitId),
    check ((source = 'sketch') = (fileKey is null)),
    check ((source = 'pdf') = (pdfPage is not null))
  ) strict`,
  `create index planRevisionsByVisit on planRevisions (visitId, sortOrder)`,
  ...holdsFiles('planRevisions', ['fileKey', 'pictureKey', 'thumbnailKey', 'tilesKey']),

  `create trigger planGoesWithLastRevision after delete on planRevisions
  when not exists (select 1 from planRevisions where planId = old.planId) begin
    delete from plans where id = old.planId;
  end`,
];
