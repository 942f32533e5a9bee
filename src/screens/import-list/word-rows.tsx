import { useState, type ReactElement } from 'react';
import type { ListWord } from '../../domain/list-import';
import { countOf } from '../../domain/text';
import { Button } from '../../ui/button';
import { SectionTape } from '../../ui/tape';
import { MatchRow, optionsOf } from './match-row';

/** A wrongly matched column can have a different word in each of its rows. */
const WORDS_AT_A_TIME = 20;

interface Props<Value extends string> {
  title: string;
  words: ListWord<Value>[];
  labels: Record<Value, string>;
  onChange(key: string, value: Value): void;
}

export function WordRows<Value extends string>(props: Props<Value>): ReactElement | null {
  const { title, words, labels, onChange } = props;
  const [shown, setShown] = useState(WORDS_AT_A_TIME);
  if (words.length === 0) return null;
  return (
    <>
      <SectionTape>{title}</SectionTape>
      {words.slice(0, shown).map(({ key, text, count, value, isGuess }) => (
        <MatchRow
          key={key}
          label={text.slice(0, 80)}
          detail={countOf(count, 'row') + (isGuess ? ' · Not recognised' : '')}
          question={`What does “${text.slice(0, 80)}” mean?`}
          options={optionsOf(labels)}
          value={value}
          onChange={(chosen) => onChange(key, chosen)}
        />
      ))}
      {words.length > shown && (
        <Button
          label={`${words.length - shown} more…`}
          tone="plain"
          onPress={() => setShown(shown + WORDS_AT_A_TIME)}
        />
      )}
    </>
  );
}
