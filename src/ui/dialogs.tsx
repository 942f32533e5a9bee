import { use, useMemo, useState, type ReactElement } from 'react';
import { Button, type ButtonTone } from './button';
import { DialogContext, type Wording } from './dialog-host';
import type { IconName } from './icon';
import { TextField } from './text-field';

export interface Choice<Value> {
  label: string;
  value: Value;
  icon?: IconName;
  tone?: ButtonTone;
}

interface Question extends Wording {
  action: string;
  tone?: ButtonTone;
  cancel?: string;
}

interface Prompt extends Question {
  label: string;
  initial?: string;
  /** Says what is wrong with the text, if anything. */
  check(text: string): string | undefined;
}

export interface Dialogs {
  tell(wording: Wording): Promise<unknown>;
  confirm(question: Question): Promise<boolean>;
  /** A choice that is `false` is left out. */
  choose<Value extends string | number | boolean>(
    wording: Wording & { cancel?: string },
    choices: (Choice<Value> | false)[],
  ): Promise<Value | null>;
  prompt(prompt: Prompt): Promise<string | null>;
}

function PromptControls(props: Prompt & { answer(text: string | null): void }): ReactElement {
  const { label, initial = '', action, tone = 'main', check, answer } = props;
  const [text, setText] = useState(initial);
  const [tried, setTried] = useState(false);

  function submit(): void {
    setTried(true);
    if (!check(text)) answer(text);
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        value={text}
        error={tried ? check(text) : undefined}
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <Button label={action} tone={tone} onPress={submit} />
      <Button label="Cancel" tone="plain" onPress={() => answer(null)} />
    </>
  );
}

export function useDialogs(): Dialogs {
  const show = use(DialogContext);

  return useMemo(() => {
    const choose: Dialogs['choose'] = (wording, choices) =>
      show(wording, (answer) => (
        <>
          {choices
            .filter((choice) => choice !== false)
            .map(({ value, ...button }, index) => (
              <Button key={index} {...button} onPress={() => answer(value)} />
            ))}
          <Button label={wording.cancel ?? 'Cancel'} tone="plain" onPress={() => answer(null)} />
        </>
      ));

    return {
      choose,
      tell: (wording) =>
        show(wording, (answer) => <Button label="OK" tone="main" onPress={() => answer(null)} />),
      confirm: async ({ action, tone = 'danger', ...wording }) =>
        (await choose(wording, [{ label: action, value: true, tone }])) === true,
      prompt: (prompt) => show(prompt, (answer) => <PromptControls {...prompt} answer={answer} />),
    };
  }, [show]);
}
