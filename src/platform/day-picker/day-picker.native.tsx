import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { calendarDayOf, noonOf } from '../../domain/dates';
import type { DayPickerProps } from './types';

export function DayPicker({ label, value, onChange, button }: DayPickerProps): ReactElement {
  // Held while open: a new Date at each render would reset Android's dialog.
  const [shown, setShown] = useState<Date | null>(null);

  function toggle(): void {
    Keyboard.dismiss();
    const day = value ?? calendarDayOf(new Date());
    // iOS reports no tap on the day that is already selected, so today could not be chosen.
    if (!shown && !value && Platform.OS === 'ios') onChange(day);
    setShown(shown ? null : noonOf(day));
  }

  return (
    <>
      {button(toggle)}
      {shown && (
        <DateTimePicker
          accessibilityLabel={`${label} calendar`}
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={shown}
          onDismiss={() => setShown(null)}
          onValueChange={(_event, date) => {
            // iOS also reports each turn of the month and year wheels, so its calendar stays open.
            setShown(Platform.OS === 'ios' ? date : null);
            onChange(calendarDayOf(date));
          }}
        />
      )}
    </>
  );
}
