import type { ReactElement, ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import type { ItemFields } from '../../domain/item';
import type { ProjectKind } from '../../domain/project';
import { WORDS } from '../../domain/words';
import { FormTextField } from '../../ui/text-field';

interface Props {
  kind: ProjectKind;
  hasAfterPhotos: boolean;
  /** The after-photos. */
  children: ReactNode;
}

/** Offered once an item is complete. What it holds stays in view if the item is reopened. */
export function CloseOut({ kind, hasAfterPhotos, children }: Props): ReactElement | null {
  const { control } = useFormContext<ItemFields>();
  const [status, note] = useWatch({ control, name: ['status', 'closingNote'] });
  const hadNote = !!useFormState({ control }).defaultValues?.closingNote;
  if (status === 'open' && !hasAfterPhotos && !note && !hadNote) return null;
  return (
    <>
      {children}
      <FormTextField
        control={control}
        name="closingNote"
        label={WORDS[kind].closingNote}
        placeholder="What was done"
        multiline
      />
    </>
  );
}
