import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import type { z } from 'zod';
import { TextField } from '../../ui/text-field';
import { wordingOf } from '../attempt';
import { useLeaveGuard } from '../leave-guard';

interface Props extends Pick<TextInputProps, 'inputMode' | 'multiline' | 'placeholder'> {
  label: string;
  hint?: string;
  initial: string;
  schema: z.ZodType<string>;
  onSave(text: string): Promise<void>;
}

/** Saves as it is typed. Text that cannot be saved says why, and is asked about on leaving. */
export function SavedField({ initial, schema, onSave, ...field }: Props): ReactElement {
  const [text, setText] = useState(initial);
  const [failure, setFailure] = useState<string>();
  const error = schema.safeParse(text).error?.issues[0]?.message ?? failure;
  useLeaveGuard(error !== undefined);

  function save(typed: string): void {
    setText(typed);
    if (!schema.safeParse(typed).success) return;
    onSave(typed).then(
      () => setFailure(undefined),
      (cause: unknown) => setFailure(`Not saved: ${wordingOf(cause).title}`),
    );
  }

  return (
    <TextField
      {...field}
      value={text}
      error={error}
      onChangeText={save}
      onBlur={() => failure && save(text)}
    />
  );
}
