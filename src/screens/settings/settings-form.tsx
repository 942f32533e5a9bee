import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { settingsSchema, type Settings } from '../../domain/settings';
import { useSettingsActions } from '../../queries/settings';
import { FormSegmented } from '../../ui/segmented';
import { Stack } from '../../ui/stack';
import { SectionTape } from '../../ui/tape';
import { FormTextField } from '../../ui/text-field';
import { useAttempt } from '../attempt';
import { LogoField } from './logo-field';

const formSchema = settingsSchema.extend({
  emailLimitMegabytes: z
    .string()
    .transform((typed) => Number(typed.replace(',', '.')))
    .pipe(settingsSchema.shape.emailLimitMegabytes),
});

type Typed = z.input<typeof formSchema>;

/** Saves each valid change as it is made. */
export function SettingsForm({ stored }: { stored: Settings }): ReactElement {
  const { save } = useSettingsActions();
  const attempt = useAttempt();
  const { control, subscribe } = useForm({
    resolver: zodResolver(formSchema, undefined, { raw: true }),
    defaultValues: { ...stored, emailLimitMegabytes: String(stored.emailLimitMegabytes) },
    mode: 'onChange',
  });

  const onChange = useEffectEvent((name: keyof Typed, values: Typed) => {
    const { success, data } = formSchema.shape[name].safeParse(values[name]);
    if (success) void attempt(() => save({ [name]: data }));
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => name && onChange(name as keyof Typed, values),
      }),
    [subscribe],
  );

  return (
    <>
      <Stack padded>
        <FormTextField
          control={control}
          name="defaultPreparedBy"
          label="Default “Prepared by”"
          hint="Filled in on each new project."
          autoCapitalize="words"
        />
        <FormSegmented
          control={control}
          name="units"
          label="Measurement units"
          options={{ m: 'Metres', ft: 'Feet' }}
        />
        <FormSegmented
          control={control}
          name="photoQuality"
          label="Photo quality"
          options={{ high: 'High', standard: 'Standard' }}
          hint="New photos are kept at 2048 px on High, and at 1280 px on Standard."
        />
      </Stack>
      <SectionTape>Reports</SectionTape>
      <Stack padded>
        <LogoField />
        <FormTextField
          multiline
          control={control}
          name="companyDetails"
          label="Company and contact details"
          hint="For the cover. Put the name on the first line."
        />
        <FormTextField
          control={control}
          name="emailLimitMegabytes"
          label="Email size limit (MB)"
          hint="A larger report can be split into parts."
          inputMode="decimal"
        />
      </Stack>
    </>
  );
}
