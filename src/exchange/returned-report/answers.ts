import { MAX_CLAIM_NOTE_CHARACTERS } from '../../domain/claim';
import { Problem } from '../../domain/problem';
import { MAX_PROJECT_NAME_CHARACTERS } from '../../domain/project';
import { addressOfField, type FilledPdf } from '../../domain/report-form';
import type { Answer, ReturnedReport } from '../../domain/returned-report';
import { firstCharacters } from '../../domain/text';

const MAX_TRADE_CHARACTERS = 100;
/** No character that a person writes is longer than this many UTF-16 units. */
const UNITS_PER_CHARACTER = 16;

/** Not every viewer keeps to a field's length, and they break lines in different ways. */
function tidied(typed: string, maxCharacters: number): string {
  const whole = typed
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[\u0000-\u0008\u000b-\u001f\u007f\ufeff]/g, '')
    .trim();
  if (whole.length <= maxCharacters) return whole;
  const start = whole.slice(0, maxCharacters * UNITS_PER_CHARACTER);
  if (firstCharacters(start, maxCharacters) === whole) return whole;
  return `${firstCharacters(start, maxCharacters - 1)}…`;
}

function noBoxes(): Problem {
  return new Problem(
    'no-form',
    'This PDF has no “Fixed” boxes to read.',
    'Only a report for one trade has them, and a printed, scanned or flattened copy loses them. Ask for the PDF that you sent, ticked and saved, or tick the items off yourself.',
  );
}

function untouched(): Problem {
  return new Problem(
    'bad-input',
    'Nothing is ticked in this report.',
    'It has no notes either, so it may have been sent without saving. Marks that are drawn over the page can’t be read: the boxes themselves must be tapped.',
  );
}

export function answersIn({ subject, keywords, fields }: FilledPdf): ReturnedReport {
  const asked = new Map<string, Answer & { projectCreatedAt: string }>();
  for (const [name, value] of fields) {
    const address = addressOfField(name);
    if (!address) continue;
    const { part, ...place } = address;
    const key = JSON.stringify(place);
    const answer = asked.get(key) ?? { ...place, isFixed: false, note: '' };
    if (part === 'fixed') answer.isFixed = value === true;
    else if (typeof value === 'string') answer.note = tidied(value, MAX_CLAIM_NOTE_CHARACTERS);
    asked.set(key, answer);
  }
  if (asked.size === 0) throw noBoxes();

  const answers = [...asked.values()].filter(({ isFixed, note }) => isFixed || note);
  if (!answers[0]) throw untouched();
  const { projectCreatedAt } = answers[0];
  if (answers.some((answer) => answer.projectCreatedAt !== projectCreatedAt)) {
    throw new Problem(
      'bad-input',
      'This PDF joins reports of several projects.',
      'Ask for each report as its own file.',
    );
  }
  return {
    projectCreatedAt,
    projectName: tidied(subject, MAX_PROJECT_NAME_CHARACTERS),
    trade: tidied(keywords, MAX_TRADE_CHARACTERS),
    askedCount: asked.size,
    answers: answers.sort((a, b) => a.item.number - b.item.number),
  };
}
