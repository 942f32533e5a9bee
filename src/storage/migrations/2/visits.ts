export const visits = [
  `alter table visits add column number integer not null default 1 check (number >= 1)`,
  `create unique index visitsByNumber on visits (projectId, number)`,
  // The project's own text, as it was when the visit was closed.
  ...['closedName', 'closedAddress', 'closedClient', 'closedNotes'].map(
    (column) => `alter table visits add column ${column} text`,
  ),

  `alter table itemRecords add column outcome text check (outcome in ('same', 'worse'))`,
  `alter table itemRecords add column outcomeAt text`,
  `alter table itemRecords add column closingNote text not null default ''`,

  `alter table signatures
    add column isOutdated integer not null default 0 check (isOutdated in (0, 1))`,

  `create table reopenings (
    itemId text not null,
    visitId text not null,
    completedAt text not null,
    reopenedAt text not null,
    closingNote text not null,
    primary key (itemId, visitId, completedAt),
    foreign key (itemId, visitId) references itemRecords on delete cascade
  ) strict, without rowid`,

  // A tick that is taken back within a minute was a slip, and so was a reopening that is undone.
  `create trigger recordReopening after update of status on itemRecords
    when old.status = 'complete' and new.status = 'open'
      and abs(julianday(new.updatedAt) - julianday(old.completedAt)) * 24 * 60 >= 1
    begin
      insert into reopenings
        values (new.itemId, new.visitId, old.completedAt, new.updatedAt, old.closingNote)
        on conflict do nothing;
    end`,
  `create trigger forgetUndoneReopening after update of status on itemRecords
    when new.status = 'complete'
    begin
      delete from reopenings
        where itemId = new.itemId and visitId = new.visitId and completedAt = new.completedAt;
    end`,
];
