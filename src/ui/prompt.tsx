import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Platform, type TextInput } from 'react-native';
import { Button, type ButtonTone } from './button';
import { TextField } from './text-field';

export interface PromptField {
  label: string;
  initial?: string;
  /** Mostly digits, though units and quotes are typed too. */
  numeric?: boolean;
  /** Says what is wrong with the text, if anything. */
  check(text: string): string | undefined;
}

interface Props {
  fields: PromptField[];
  action: string;
  tone?: ButtonTone;
  answer(texts: string[] | null): void;
}

/** A dialog's text fields. Enter goes on to the next, and from the last one submits. */
export function Prompt({ fields, action, tone = 'main', answer }: Props): ReactElement {
  const [texts, setTexts] = useState(fields.map(({ initial = '' }) => initial));
  const [tried, setTried] = useState(false);
  const inputs = useRef<(ComponentRef<typeof TextInput> | null)[]>([]);
  const errors = fields.map(({ check }, index) => check(texts[index]!));

  function submit(): void {
    setTried(true);
    if (!errors.some(Boolean)) answer(texts);
  }

  return (
    <>
      {fields.map(({ label, numeric }, index) => (
        <TextField
          key={label}
          ref={(input) => void (inputs.current[index] = input)}
          autoFocus={index === 0}
          selectTextOnFocus
          autoCorrect={!numeric}
          keyboardType={numeric && Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
          enterKeyHint={index < fields.length - 1 ? 'next' : 'done'}
          submitBehavior="submit"
          label={label}
          value={texts[index]}
          error={tried ? errors[index] : undefined}
          onChangeText={(text) =>
            setTexts((all) => all.map((old, at) => (at === index ? text : old)))
          }
          onSubmitEditing={() =>
            index < fields.length - 1 ? inputs.current[index + 1]?.focus() : submit()
          }
        />
      ))}
      <Button label={action} tone={tone} onPress={submit} />
      <Button label="Cancel" tone="plain" onPress={() => answer(null)} />
    </>
  );
}
