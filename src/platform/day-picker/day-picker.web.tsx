import type { ReactElement } from 'react';
import type { DayPickerProps } from './types';

export function DayPicker({ label, value, onChange, colours }: DayPickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 48,
        padding: '0 12px',
        font: '1rem system-ui, sans-serif',
        color: colours.text,
        background: colours.fill,
        border: `1px solid ${colours.edge}`,
        borderRadius: 4,
        colorScheme: 'light dark',
      }}
    />
  );
}
