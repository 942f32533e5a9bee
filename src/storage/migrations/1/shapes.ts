export const shapes = [
  `create table shapes (
    planId text not null,
    visitId text not null,
    id text not null,
    kind text not null check (kind in ('line', 'rect', 'door', 'window', 'text')),
    x1 real not null,
    y1 real not null,
    x2 real not null,
    y2 real not null,
    text text,
    strokeWidth real not null check (strokeWidth > 0),
    zIndex integer not null,
    wallId text,
    wallSide integer not null check (wallSide between 0 and 3),
    swing integer not null check (swing between 0 and 3),
    primary key (planId, visitId, id),
    foreign key (planId, visitId) references planRevisions on delete cascade
  ) strict, without rowid`,
];
