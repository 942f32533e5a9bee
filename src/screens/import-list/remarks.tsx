import type { ReactElement } from 'react';
import type { ListChoices, ListPreview, RemarkKind, RowName } from '../../domain/list-import';
import { countOf } from '../../domain/text';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/checkbox';
import { Notice } from '../../ui/notice';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { dayOptions, dayQuestion } from './file-rows';

const ROWS_NAMED = 12;

/** The gravest first. */
const REMARKS: Record<RemarkKind, { what: string; then: string; warning?: true }> = {
  cut: {
    what: 'will be cut short',
    then: 'A description holds 2,000 characters. Shorten the text, or leave out a column.',
    warning: true,
  },
  spilled: {
    what: 'with more cells than headings',
    then: 'A stray comma may have moved the cells along.',
    warning: true,
  },
  'unreadable-day': {
    what: 'with a date that can’t be read',
    then: 'It is kept as a line in the description.',
    warning: true,
  },
  'swapped-day': {
    what: 'with day and month the other way round',
    then: 'Each is read in the only way that makes a date.',
    warning: true,
  },
  untitled: {
    what: 'with no title or description',
    then: 'Each is called “Untitled”.',
    warning: true,
  },
  'no-item': { what: 'left out', then: 'Totals, repeated headings and lone cells are not items.' },
  'above-headings': { what: 'above the headings left out', then: '' },
  section: { what: 'read as section names', then: 'Each joins the location of the rows below it.' },
  shortened: {
    what: 'with a title, location or trade shortened',
    then: 'The full text is in the description.',
  },
  undated: { what: 'complete, with no date', then: 'Each is marked as completed today.' },
};

function nameRows(rows: RowName[]): string {
  const names = rows
    .slice(0, ROWS_NAMED)
    .map(({ number, sheet }) => (sheet ? `${number} of ${sheet}` : number));
  const more = rows.length > ROWS_NAMED ? ` and ${rows.length - ROWS_NAMED} more` : '';
  return `${rows.length === 1 ? 'Row' : 'Rows'} ${names.join(', ')}${more}.`;
}

interface Props {
  preview: ListPreview;
  choices: ListChoices;
  onChange(changes: ListChoices): void;
}

/** What will be added, and all that the user should know or answer first. */
export function Remarks({ preview, choices, onChange }: Props): ReactElement {
  const { items, remarks, days, headings, sheets, encodings, knownCount } = preview;
  const guesses = [...preview.statuses, ...preview.priorities].filter(({ isGuess }) => isGuess);
  const letters = encodings?.options.find(({ id }) => id === encodings.chosen)?.example;

  return (
    <Stack padded gap={8}>
      <Text role="heading" aria-level={2} variant="title">
        {`${countOf(items.length, 'item')} to add`}
      </Text>
      <Text colour="faint">
        {sheets.names.length > 1 && `From “${sheets.names[sheets.chosen]}”. `}
        Tap a match to change it. You can place the items on a plan afterwards.
      </Text>
      {days && !days.order && (
        <>
          <Notice
            warning
            message={dayQuestion(days)}
            detail="Your answer is used for the whole list."
          />
          {dayOptions(days).map(({ value, label }) => (
            <Button key={value} label={label} onPress={() => onChange({ dayOrder: value })} />
          ))}
        </>
      )}
      {headings.isGuess && (
        <Notice
          warning
          message={
            headings.row > 0
              ? `Row ${headings.row} is taken as the headings`
              : 'No headings were found'
          }
          detail="Check the columns. You can choose another row under “The file”."
        />
      )}
      {knownCount > 0 && (
        <>
          <Notice
            warning={!choices.skipsKnown}
            message={`${countOf(knownCount, 'row')} already in this project`}
            detail="An item has the same title, description and location."
          />
          <Checkbox
            label="Leave out what is already here"
            checked={!!choices.skipsKnown}
            onChange={(skipsKnown) => onChange({ skipsKnown })}
          />
        </>
      )}
      {Object.entries(REMARKS).map(([kind, { what, then, warning }]) => {
        const rows = remarks[kind as RemarkKind];
        return (
          rows && (
            <Notice
              key={kind}
              warning={warning}
              message={`${countOf(rows.length, 'row')} ${what}`}
              detail={`${nameRows(rows)} ${then}`.trim()}
            />
          )
        );
      })}
      {guesses.length > 0 && (
        <Notice
          message={`“${guesses[0]!.text.slice(0, 40)}”${guesses.length > 1 ? ` and ${guesses.length - 1} more are` : ' is'} not recognised`}
          detail="Check the statuses and priorities below. A guessed word is kept in the description."
        />
      )}
      {!!letters && !choices.encoding && (
        <Notice
          message={`Does “${letters}” read correctly?`}
          detail="If not, choose an alphabet under “The file”, or save the list as XLSX."
        />
      )}
    </Stack>
  );
}
