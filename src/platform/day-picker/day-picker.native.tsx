import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { calendarDayOf, noonOf } from '../../domain/dates';
import type { DayPickerProps } from './types';

/** Android's calendar is a dialog. That of iOS unfolds under the button. */
export function DayPicker({ label, value, onChange, button }: DayPickerProps): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const day = value ?? calendarDayOf(new Date());
  const picker = {
    mode: 'date',
    value: noonOf(day),
    onValueChange: (_event: unknown, date: Date) => onChange(calendarDayOf(date)),
  } as const;

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // iOS reports no tap on the day that is already selected, so today could not be chosen.
    if (!value) onChange(day);
    setUnfolded(!value || !unfolded);
  }

  return (
    <>
      {button(open)}
      {unfolded && value && (
        <DateTimePicker {...picker} display="inline" accessibilityLabel={`${label} calendar`} />
      )}
    </>
  );
}
