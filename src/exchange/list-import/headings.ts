import type { ColumnUse } from '../../domain/list-import';
import { searchable } from '../../domain/text';
import { TOP_ROWS } from './sheet';

export type Field = Exclude<ColumnUse, 'line' | 'nothing'>;

const DEFECT = '(defect|issue|snag|deficiency|punch|punch ?(list )?item|task|item|work)s?';
const FINISHED =
  '(completed?|completion|closed?|closed out|resolved|fixed|rectified|repaired|done|sign(ed)? off)';

/** For each field, the headings that mean it, from the surest to the least sure. */
const PATTERNS: Record<Field, string[]> = {
  title: [
    'title',
    `${DEFECT} (title|name|summary)|subject|summary|short description|titel|titre|titulo|titolo`,
    '(defect|issue|snag|deficiency|problem|fault|observation|finding|task)s?|mangel',
    'punch ?(list )?item|(defect|snag) (issue|item)|issue defect|items?',
    'name',
  ],
  description: [
    'description',
    `(.+ )?(description|desc)( .+)?|(${DEFECT} )?details?|beschreibung|descripcion|descrizione|descricao|omschrijving`,
    '(comment|note|remark|observation|finding)s?|text',
    '(works?|actions?) required|(required|remedial|corrective) (works?|actions?)',
  ],
  locationNote: [
    'room( (name|no|number|area|location))?|(area|location) room|space|raum|piece',
    'location( (note|notes|details?|description|name|area|path))?|(area|defect|issue) location|where|ort|lieu|ubicacion|locatie',
    'area|zone',
    '(unit|apartment|apt|flat|plot|lot|suite)( no| number)?',
    'level|floor|storey',
    'building|block',
  ],
  trade: [
    'trades?|gewerk|corps d etat|oficio',
    '(responsible|assigned) trade|trade (name|category|type|responsible|package|contractor)|(to |work |trade )?package|discipline',
    '(responsible |assigned )?(sub ?)?contractor( name)?|subbie|sub|(responsible|assignee|assigned) company|company responsible',
    'assignees?( name)?|assigned( to)?|responsible( party| person)?|responsibility|action by|ball in court|allocated to',
    'company|vendor|supplier|owner|who',
  ],
  priority: [
    'priority|prio|prioritat|priorite|prioridad|priorita|prioriteit',
    `(${DEFECT} )?(priority|severity|urgency|importance|criticality)( .+)?`,
  ],
  status: [
    'status|statut|estado|stato',
    `(${DEFECT}|current) status|state|open closed|status open closed`,
    `(is )?${FINISHED}( y n| yes no)?|progress|stage`,
    '.+ status',
  ],
  dueDate: [
    'due( date| on| by)?|date due|deadline|frist|fallig( am)?|echeance|fecha limite|scadenza',
    '(target|planned|expected|required)( (completion|finish|close|end))?( date)?|.+ due( date)?|due .+',
    '(to be )?(complete|fix|rectify|required?|needed|finish) by( date)?|to be \\w+ by|date required|by when|end date',
  ],
  completedOn: [
    `(date (of )?|actual )?${FINISHED}( date| on| at)?|erledigt am`,
    'status (changed|updated)( date| on| at)?',
  ],
  closingNote: ['(close out|closeout|closing|completion|repair) (note|comment)s?'],
  createdOn: [
    '(date )?(created?|creation|raised|reported|opened|identified|logged|found|added|issued|observed|noted)( date| on| at| time)?|erstellt( am)?',
    '(inspection|open|issue|report) date|date (of )?inspect(ed|ion)|date|datum|fecha',
  ],
};

const whole = (pattern: string): RegExp => new RegExp(`^(?:${pattern})$`);

const MATCHERS = Object.fromEntries(
  Object.entries(PATTERNS).map(([field, patterns]) => [field, patterns.map(whole)]),
) as Record<Field, RegExp[]>;

const FIELDS = Object.keys(PATTERNS) as Field[];

const REFERENCE = whole(`(${DEFECT} )?(ref|reference|id|no|nr|number)( no)?`);
const LONGEST_HEADING = 60;

/** `dueDate`, `DUE_DATE` and `Due date (dd/mm/yy)*` are all "due date". */
export function headingKey(heading: string): string {
  if (heading.length > LONGEST_HEADING) return '';
  return searchable(heading.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/(.)[([].*[)\]]/, '$1')
    .replace(/[^a-z\d]+/g, ' ')
    .replace(/\bduedate\b/, 'due date')
    .trim();
}

/** 0 is the surest, and Infinity no match. */
export function rankOf(key: string, field: Field): number {
  const rank = MATCHERS[field].findIndex((matcher) => matcher.test(key));
  return rank < 0 ? Infinity : rank;
}

/** How many different things these cells would name, if they were the headings. */
function scoreOf(cells: string[]): number {
  const meanings = cells
    .map(headingKey)
    .map((key) =>
      REFERENCE.test(key) ? 'reference' : FIELDS.find((field) => rankOf(key, field) < Infinity),
    );
  const count = new Set(meanings.filter(Boolean)).size;
  // A block of facts above a list can have a location, a date and a contractor, but no defect.
  const namesDefect = meanings.includes('title') || meanings.includes('description');
  return count > 1 && namesDefect ? count + 2 : count;
}

/** The row that reads most like headings. With a score of 0, none does. */
export function findHeadings(rows: string[][]): { index: number; score: number } {
  const top = rows.slice(0, TOP_ROWS);
  const counts = top.map((cells) => cells.filter((cell) => cell.trim()).length);
  const isWide = (count: number): boolean => count * 2 >= Math.max(...counts);
  const firstWide = counts.findIndex(isWide);
  const scores = top.map((cells, index) => {
    const score = scoreOf(cells);
    // One familiar word proves little further down, where it may be a row's own "Done".
    return score > 1 || index === firstWide ? score : 0;
  });
  const score = Math.max(0, ...scores);
  return { index: score > 0 ? scores.indexOf(score) : Math.max(0, firstWide), score };
}
