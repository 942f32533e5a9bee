import { use, useMemo } from 'react';
import { Button, type ButtonTone } from './button';
import { DialogContext, type Wording } from './dialog-host';
import type { IconName } from './icon';
import { Prompt, type PromptField } from './prompt';

export interface Choice<Value> {
  label: string;
  value: Value;
  icon?: IconName;
  tone?: ButtonTone;
}

interface Question extends Wording {
  action: string;
  tone?: ButtonTone;
}

export interface Dialogs {
  tell(wording: Wording): Promise<unknown>;
  confirm(question: Question): Promise<boolean>;
  /** A choice that is `false` is left out. */
  choose<Value extends string | number | boolean>(
    wording: Wording,
    choices: (Choice<Value> | false)[],
  ): Promise<Value | null>;
  /** Resolves with the text of each field. */
  prompt(question: Question, fields: PromptField[]): Promise<string[] | null>;
}

export function useDialogs(): Dialogs {
  const show = use(DialogContext);

  return useMemo(() => {
    const choose: Dialogs['choose'] = (wording, choices) =>
      show({ ...wording, cancel: wording.cancel ?? 'Cancel' }, (answer) =>
        choices
          .filter((choice) => choice !== false)
          .map(({ value, ...button }, index) => (
            <Button key={index} {...button} onPress={() => answer(value)} />
          )),
      );

    return {
      choose,
      tell: (wording) =>
        show(wording, (answer) => <Button label="OK" tone="main" onPress={() => answer(null)} />),
      confirm: async ({ action, tone = 'danger', ...wording }) =>
        (await choose(wording, [{ label: action, value: true, tone }])) === true,
      prompt: (question, fields) =>
        show(question, (answer) => <Prompt {...question} fields={fields} answer={answer} />),
    };
  }, [show]);
}
