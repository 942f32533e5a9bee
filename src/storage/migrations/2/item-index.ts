const GRAMS = Array.from({ length: 10 }, (_, part) => `grams${part}`);
const RANKS = ['priorityRank', 'dueDateRank', 'tradeRank', 'roomRank'];

export const itemIndex = [
  // What the list searches and sorts by, for each item of an open visit.
  `create table itemIndex (
    projectId text not null,
    number integer not null,
    ${GRAMS.map((grams) => `${grams} integer not null`).join(', ')},
    ${RANKS.map((rank) => `${rank} text not null`).join(', ')},
    text text not null,
    foreign key (projectId, number) references items (projectId, number) on delete cascade
  ) strict`,
  // The only one in number order, so that a search walks this and not the much larger table.
  `create index itemGrams on itemIndex (projectId, number, ${GRAMS.join(', ')})`,
  ...RANKS.map((rank) => `create index ${rank}s on itemIndex (projectId, ${rank}, number)`),
  `create index itemRecordsByDueDate on itemRecords (visitId, status, dueDate)
    where dueDate is not null`,

  // SQL cannot fold text, so triggers list the items whose rows the app must write again.
  `create table unindexedItems (
    itemId text primary key references items on delete cascade
  ) strict, without rowid`,
  `insert into unindexedItems select id from items`,

  `create trigger unindexItem after insert on unindexedItems begin
    delete from itemIndex
    where (projectId, number) = (select projectId, number from items where id = new.itemId);
  end`,
  `create trigger indexNewItem after insert on items begin
    insert into unindexedItems values (new.id);
  end`,
  `create trigger indexChangedRecord
  after update of title, description, locationNote, trade, closingNote, priority, dueDate
  on itemRecords begin
    insert into unindexedItems values (new.itemId) on conflict do nothing;
  end`,
  `create trigger indexChangedKind after update of kind on projects when old.kind <> new.kind begin
    insert into unindexedItems select id from items where projectId = new.id on conflict do nothing;
  end`,
  // An item that a closed visit holds outlives its record in the open one.
  `create trigger unindexDeletedRecord after delete on itemRecords begin
    delete from itemIndex
    where projectId = (select projectId from visits where id = old.visitId) and number = old.number;
  end`,
];
