import type { ComponentType, ReactNode } from 'react';
import type { CalendarDay } from '../../domain/dates';

export interface DayPickerProps {
  label: string;
  value: CalendarDay | null;
  onChange(day: CalendarDay | null): void;
  /** A phone draws `button` and opens its calendar from it. A browser draws its own input. */
  button(open: () => void): ReactNode;
  colours: { text: string; fill: string; edge: string };
}

export type DayPicker = ComponentType<DayPickerProps>;
