import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { preparedBySchema } from '../../domain/project';
import { settingsSchema, type Settings } from '../../domain/settings';
import { useSettingsActions } from '../../queries/settings';
import { FormSegmented } from '../../ui/segmented';
import { Stack } from '../../ui/stack';
import { FormTextField } from '../../ui/text-field';
import { useAttempt } from '../attempt';

/** Saves each change as it is made. */
export function SettingsForm({ stored }: { stored: Settings }): ReactElement {
  const { save } = useSettingsActions();
  const attempt = useAttempt();
  const { control, subscribe } = useForm({
    resolver: zodResolver(settingsSchema),
    defaultValues: stored,
    mode: 'onChange',
  });

  const onChange = useEffectEvent((values: Settings) => {
    // A name that is too long must not hold back the other settings.
    const name = preparedBySchema.safeParse(values.defaultPreparedBy).data;
    void attempt(() => save({ ...values, defaultPreparedBy: name ?? stored.defaultPreparedBy }));
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onChange(values) }),
    [subscribe],
  );

  return (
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
  );
}
