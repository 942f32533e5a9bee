const WAITING = 'confirmedAt is null and rejectedAt is null';

export const claims = [
  // A claim belongs to the item and not to a visit, because it is often checked on the next one.
  `create table claims (
    sequence integer primary key,
    itemId text not null references items on delete cascade,
    trade text not null,
    isFixed integer not null check (isFixed in (0, 1)),
    note text not null,
    issuedAt text not null,
    acceptedAt text not null,
    confirmedAt text,
    rejectedAt text,
    check (isFixed or note <> ''),
    check (confirmedAt is null or rejectedAt is null)
  ) strict`,
  `create index claimsByItem on claims (itemId)`,

  `create trigger confirmClaims after update of status on itemRecords
    when old.status = 'open' and new.status = 'complete'
    begin
      update claims set confirmedAt = new.completedAt where itemId = new.itemId and ${WAITING};
    end`,
  // A tick that is taken back within a minute was a slip, so the item is still to be checked.
  `create trigger unconfirmClaims after update of status on itemRecords
    when old.status = 'complete' and new.status = 'open'
      and abs(julianday(new.updatedAt) - julianday(old.completedAt)) * 24 * 60 < 1
    begin
      update claims set confirmedAt = null where itemId = new.itemId and confirmedAt = old.completedAt;
    end`,
];
