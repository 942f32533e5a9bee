export const capture = [
  `alter table settings
    add column afterPin text not null default 'form' check (afterPin in ('form', 'camera'))`,

  // The id is the folded title.
  `create table suggestionEdits (
    id text primary key,
    title text not null check (title <> ''),
    trade text not null,
    isHidden integer not null check (isHidden in (0, 1))
  ) strict`,
];
