import type { Priority, Status } from '../../domain/item';
import type { ListWord } from '../../domain/list-import';
import { searchable } from '../../domain/text';

export interface Vocabulary<Value> {
  /** Tried in order. */
  meanings: { pattern: RegExp; value: Value; isGuess?: true }[];
  otherwise: Value;
}

const DONE =
  'completed?|closed?|done|fixed|resolved|rectified|repaired|corrected|finished|signed.?off|verified|accepted|approved|passed|erledigt|behoben|termine|ferme|cerrad[oa]';
const BESIDE_DONE = 'and|all|fully|out|works?|item|defect|snag|yes|100 ?%';

export const STATUS_WORDS: Vocabulary<Status> = {
  meanings: [
    // Any other word could turn it round, as in "Being fixed" or "Can't be fixed".
    {
      value: 'complete',
      pattern: new RegExp(`^(?=.*(${DONE}))(\\d[ .-]+)?((${DONE}|${BESIDE_DONE})[ /&,.()!-]*)+$`),
    },
    { value: 'complete', pattern: /^(y|yes|true|100 ?%|[✓✔☑✅]\ufe0f?)$/ },
    { value: 'open', pattern: /\b(re-?open|a?waiting|pending|rejected|failed)/ },
    {
      value: 'complete',
      pattern: new RegExp(`^(closed\\b|(${DONE}) (on|after|\\d+[/.-]\\d+)\\b|(x|c|1|ok)$)`),
      isGuess: true,
    },
    {
      value: 'open',
      pattern:
        /\b(not|nicht|non|no|incomplete|un(resolved|fixed|finished)|part(ly|ial|ially)?|almost|nearly|awaiting|waiting|pending|ready|needs?|requires?|to (be|do)|open(ed)?|ongoing|(in.?)?progress|outstanding|new|todo|started|assigned|initiated|required|review|hold|overdue|active|disputed?|rejected|failed|draft|wip|offen|ouverte?|abiert[oa])\b|^(n|o|noted|false|0|☐)$/,
    },
    { value: 'open', pattern: /\b\d\d? ?%/ },
  ],
  otherwise: 'open',
};

export const PRIORITY_WORDS: Vocabulary<Priority> = {
  meanings: [
    { value: 'low', pattern: /\b(not|non).?(urgent|critical)\b/ },
    {
      value: 'high',
      pattern:
        /\b(high(est)?|urgent|critical|major|severe|emergency|immediate|blocker|hoch|haute|alta)\b|^h$/,
    },
    {
      value: 'normal',
      pattern: /\b(normal|medium|med|moderate|standard|mittel|moyenne|media)\b|^m$/,
    },
    { value: 'low', pattern: /\b(low(est)?|minor|cosmetic|trivial|niedrig|basse|baja)\b|^l$/ },
    // Most scales put 1 at the top, but not all.
    { value: 'high', pattern: /^((p|priority) ?)?[01a]$/, isGuess: true },
    { value: 'low', pattern: /^((p|priority) ?)?[345cd]$/, isGuess: true },
  ],
  otherwise: 'normal',
};

/** What people type in a cell to say that it is empty. */
export function isBlank(text: string): boolean {
  return text.length < 5 && /^([-–—]*|#?n\/?a|null|none|nil|nan|nat|\\n)$/i.test(text);
}

export function meaningOf<Value>(
  text: string,
  { meanings, otherwise }: Vocabulary<Value>,
): Omit<ListWord<Value>, 'count' | 'text'> {
  const key = searchable(text).replaceAll('_', ' ');
  const meaning = meanings.find(({ pattern }) => pattern.test(key));
  return { key, value: meaning?.value ?? otherwise, isGuess: !meaning || !!meaning.isGuess };
}

/** Reads a column's words, counts them, and lets the user's choices overrule it. */
export class WordReader<Value> {
  private readonly byText = new Map<string, ListWord<Value>>();
  private readonly byKey = new Map<string, ListWord<Value>>();

  constructor(
    private readonly vocabulary: Vocabulary<Value>,
    private readonly chosen: Record<string, Value> = {},
  ) {}

  read(text: string): ListWord<Value> {
    let word = this.byText.get(text);
    if (!word) {
      const meaning = meaningOf(text, this.vocabulary);
      const choice = Object.hasOwn(this.chosen, meaning.key) && {
        value: this.chosen[meaning.key]!,
        isGuess: false,
      };
      word = this.byKey.get(meaning.key) ?? { ...meaning, ...choice, text, count: 0 };
      this.byKey.set(word.key, word);
      this.byText.set(text, word);
    }
    word.count++;
    return word;
  }

  /** The most frequent first. */
  get words(): ListWord<Value>[] {
    return [...this.byKey.values()].sort((a, b) => b.count - a.count);
  }
}
