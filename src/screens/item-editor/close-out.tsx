import type { ReactElement, ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import type { ItemFields } from '../../domain/item';
import { FormTextField } from '../../ui/text-field';

interface Props {
  hasAfterPhotos: boolean;
  /** The after-photos. */
  children: ReactNode;
}

/** Offered once an item is complete. What it holds stays in view if the item is reopened. */
export function CloseOut({ hasAfterPhotos, children }: Props): ReactElement | null {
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
        label="Close-out note"
        placeholder="What was done"
        multiline
      />
    </>
  );
}
