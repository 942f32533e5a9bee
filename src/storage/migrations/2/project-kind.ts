export const projectKind = [
  `alter table projects
    add column kind text not null default 'defects' check (kind in ('defects', 'rental'))`,
];
