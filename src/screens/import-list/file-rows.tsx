import type { ReactElement } from 'react';
import { spellDay } from '../../domain/dates';
import {
  DAY_ORDERS,
  type DayOrder,
  type ListChoices,
  type ListDays,
  type ListPreview,
} from '../../domain/list-import';
import { countOf } from '../../domain/text';
import { SectionTape } from '../../ui/tape';
import { MatchRow, optionsOf, type Option } from './match-row';

export const dayQuestion = ({ example }: ListDays): string => `Which date is ${example}?`;

export function dayOptions({ readings, order }: ListDays): Option<DayOrder>[] {
  return optionsOf(DAY_ORDERS).flatMap(({ value, label }) => {
    const day = readings[value];
    if (!day && value !== order) return [];
    return { value, label: day ? `${label}: ${spellDay(day)}` : label, short: label };
  });
}

interface Props {
  preview: ListPreview;
  onChange(changes: ListChoices): void;
}

/** How the file itself was read. Another sheet or heading row has other columns, so those start again. */
export function FileRows({ preview, onChange }: Props): ReactElement {
  const { sheets, headings, days, encodings } = preview;
  return (
    <>
      <SectionTape>The file</SectionTape>
      {sheets.names.length > 1 && (
        <MatchRow
          label="Sheet"
          detail={countOf(sheets.rowCounts[sheets.chosen]!, 'row')}
          question="Which sheet holds the list?"
          options={sheets.names.map((label, value) => ({ label, value }))}
          value={sheets.chosen}
          onChange={(sheet) =>
            onChange({ sheet, headingRow: undefined, uses: undefined, dayOrder: undefined })
          }
        />
      )}
      {headings.options.length > 0 && (
        <MatchRow
          label="Headings"
          question="Which row has the headings?"
          options={[
            { value: 0, label: 'No headings' },
            ...headings.options.map(({ row, text }) => ({
              value: row,
              label: `Row ${row}: ${text}`,
              short: `Row ${row}`,
            })),
          ]}
          value={headings.row}
          onChange={(headingRow) => onChange({ headingRow, uses: undefined })}
        />
      )}
      {days?.order && (
        <MatchRow
          label="Dates"
          detail={`Such as ${days.example}`}
          question={dayQuestion(days)}
          options={dayOptions(days)}
          value={days.order}
          onChange={(dayOrder) => onChange({ dayOrder })}
        />
      )}
      {encodings && (
        <MatchRow
          label="Alphabet"
          detail={encodings.options.find(({ id }) => id === encodings.chosen)?.example}
          question="Which of these reads correctly?"
          options={encodings.options.map(({ id, name, example }) => ({
            value: id,
            label: `${name}: ${example}`,
            short: name,
          }))}
          value={encodings.chosen}
          onChange={(encoding) => onChange({ encoding })}
        />
      )}
    </>
  );
}
