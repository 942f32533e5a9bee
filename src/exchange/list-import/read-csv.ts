import Papa from 'papaparse';
import { Problem } from '../../domain/problem';
import { FORMULA } from '../write-spreadsheet';
import { findHeadings } from './headings';
import { MAX_ROWS, notAList, rowOf, TOP_ROWS, tooManyRows, type Row, type Sheet } from './sheet';

/** The tab is first because it wins a tie, and so leaves a single column of prose whole. */
const SEPARATORS = ['\t', ',', ';', '|'];
const SAMPLE_CHARACTERS = 100_000;

/** A PDF, web page or JSON can come under a spreadsheet's name. */
const OTHER_FORMAT = /^\s*(%PDF-|<[?!]|<(html|table|meta)\b|\{\\rtf|\[?\s*\{\s*")/i;
const BINARY = /([\0-\x08\x0e-\x1f][^]*){2}/;
/** Padding, and the mark with which DOS programs end a file. */
const DEBRIS = /\0+|\x1a(?=\s*$)/g;

/**
 * Mends what hands do and Papa Parse would misread: mixed line ends, a space before an opening
 * quote, and a cell that only starts with a quotation, as in `"Hot" tap runs cold`.
 */
function mend(text: string, separator: string): string {
  const plain = `[^"${separator}\\r\\n]`;
  const quoted = `"[^"]*(?:""[^"]*)*"(?= *(?:[${separator}\\r\\n]|$))`;
  const quoting = `(?:"${plain}*"${plain}+)+(?=[${separator}\\r\\n]|$)`;
  return text.replace(
    new RegExp(`(^|[${separator}]) *(?:(${quoted}) *|(${quoting}))|\\r\\n?`, 'gm'),
    (_match, before?: string, whole?: string, loose?: string) =>
      before === undefined ? '\n' : before + (whole ?? `"${loose!.replaceAll('"', '""')}"`),
  );
}

/** Undoes the two ways in which exports keep a spreadsheet from reinterpreting text. */
function unguard(text: string): string {
  if (text.startsWith("'") && FORMULA.test(text)) return text.slice(1);
  return /^="[^"]*"$/.test(text) ? text.slice(2, -1) : text;
}

/** Papa Parse's own guess goes by the first ten lines, which a title or prose can mislead. */
function separatorOf(text: string): string {
  const merits = SEPARATORS.map((delimiter) => {
    const sample = mend(text.slice(0, SAMPLE_CHARACTERS), delimiter);
    const lines = Papa.parse<string[]>(sample, {
      delimiter,
      newline: '\n',
      skipEmptyLines: 'greedy',
    }).data.slice(0, TOP_ROWS * 2);
    const { index, score } = findHeadings(lines);
    const widths = lines.slice(index).map(({ length }) => length);
    const width = (score > 0 ? widths[0] : widths[widths.length >> 1]) ?? 0;
    const share = widths.filter((other) => other === width).length / widths.length;
    return score + (width > 1 && share >= 0.7 ? (share * width) / (width + 1) : 0);
  });
  return SEPARATORS[merits.indexOf(Math.max(...merits))]!;
}

export function readCsv(text: string): Sheet {
  if (OTHER_FORMAT.test(text) || BINARY.test(text.slice(0, 80))) throw notAList();
  const delimiter = separatorOf(text);
  const rows: Row[] = [];
  let number = 0;

  Papa.parse<string[]>(mend(text.replace(DEBRIS, ''), delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      number++;
      if (errors.length > 0) {
        throw new Problem(
          'bad-input',
          `Row ${number} has a quotation mark that is not closed`,
          'The rows after it would run together. Close or remove the mark, then try again.',
        );
      }
      const row = rowOf(number, data.map(unguard));
      if (row && rows.push(row) > MAX_ROWS + TOP_ROWS) throw tooManyRows();
    },
  });
  return { name: '', rows };
}
