import type { ColumnUse, ListColumn } from '../../domain/list-import';
import { headingKey, rankOf } from './headings';
import type { ItemRow } from './item-rows';
import type { ItemText } from './item-text';
import { isOwnExport } from './match-columns';
import type { Table } from './table';
import { isBlank } from './words';

const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

export const tidy = (text: string): string =>
  text.replace(/\r\n?/g, '\n').replaceAll('\u00a0', ' ');

/** Gives a function that gathers a row's text from its columns, at whatever length. */
export function textReader(table: Table, columns: ListColumn[]): (row: ItemRow) => ItemText {
  const usedFor = (use: ColumnUse): ListColumn[] => columns.filter((column) => column.use === use);
  const [titles, descriptions, trades] = [
    usedFor('title'),
    usedFor('description'),
    usedFor('trade'),
  ];
  // The room goes first, because a report takes the start of a location note for it.
  const places = usedFor('locationNote')
    .map((column) => {
      const rank = rankOf(headingKey(table.headings[column.index]!), 'locationNote');
      const isNamed = rank < Infinity && !/location/i.test(column.heading);
      const name = isNamed ? column.heading.replace(/ (no\.?|number|name|#)$/i, '') : '';
      return { ...column, rank: Math.min(rank, 99), name };
    })
    .sort((a, b) => a.rank - b.rank);

  // The app's own text comes back to the letter, even where it is "n/a".
  const isOwn = isOwnExport(table);
  const counts = (text = ''): text is string => (isOwn ? text !== '' : !isBlank(text));

  return ({ cells, section }) => {
    const textsOf = (from: ListColumn[]): string[] =>
      from.map(({ index }) => cells[index]).filter(counts);
    const location = places
      .filter(({ index }) => counts(cells[index]))
      .map(({ index, name }) => {
        const place = cells[index]!;
        // Unit 4 on level 2 would mean nothing as "4, 2".
        return name && /^([a-z]|\d+[a-z]?)$/i.test(place) ? `${name} ${place}` : place;
      });
    if (section && !location.includes(section)) location.push(section);

    const text = {
      title: textsOf(titles).join(' '),
      description: textsOf(descriptions).join('\n\n'),
      locationNote: location.join(', '),
      trade: textsOf(trades).join(', '),
    };
    if (isOwn) return text;
    return {
      title: oneLine(text.title),
      description: tidy(text.description),
      locationNote: oneLine(text.locationNote),
      trade: oneLine(text.trade),
    };
  };
}
