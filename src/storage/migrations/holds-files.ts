/**
 * Triggers that keep the files named in these columns for as long as a row names them. Every
 * column of file keys needs them, or its files are swept.
 */
export function holdsFiles(table: string, columns: string[]): string[] {
  const hold = columns.map(
    (column) => `
      insert into files (key) select new.${column} where new.${column} is not null
      on conflict (key) do update set referenceCount = referenceCount + 1;`,
  );
  const release = columns.map(
    (column) => `
      update files set referenceCount = referenceCount - 1 where key = old.${column};`,
  );
  const trigger = (name: string, event: string, steps: string[]): string =>
    `create trigger ${table}${name} after ${event} on ${table} begin ${steps.join('')} end`;

  return [
    trigger('HoldFiles', 'insert', hold),
    trigger('SwapFiles', `update of ${columns.join(', ')}`, [...hold, ...release]),
    trigger('ReleaseFiles', 'delete', release),
  ];
}
