import { Appearance, type TextStyle } from 'react-native';
import { followSetting } from './follow-setting';

const light = {
  ground: '#F4F3EF',
  surface: '#FFFFFF',
  desk: '#DEDDD7',
  ink: '#14202A',
  faint: '#55616B',
  rule: '#D9D8D2',
  edge: '#7F8990',
  tape: '#29B6F2',
  onTape: '#06202E',
  accent: '#00679A',
  wash: '#DDF2FC',
  red: '#B81F17',
  green: '#176B35',
};

export type Theme = typeof light;
export type Colour = keyof Theme;

const dark: Theme = {
  ground: '#121619',
  surface: '#1C2227',
  desk: '#0B0E10',
  ink: '#EEF2F4',
  faint: '#A3AFB8',
  rule: '#2F383F',
  edge: '#74828C',
  tape: '#3FC1F7',
  onTape: '#06202E',
  accent: '#6FD0FA',
  wash: '#12303F',
  red: '#FF8F86',
  green: '#6CD693',
};

// Not `useColorScheme`, which asks at every render: Chromium then skips the event of a change.
export const useScheme = followSetting(Appearance.getColorScheme(), (set) =>
  Appearance.addChangeListener(({ colorScheme }) => set(colorScheme)),
);

export function useTheme(): Theme {
  return useScheme() === 'dark' ? dark : light;
}

export const HEADING_FONT = 'ArchivoBold';

export const TYPE = {
  display: { fontFamily: HEADING_FONT, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: HEADING_FONT, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: HEADING_FONT, fontSize: 17, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontFamily: HEADING_FONT, fontSize: 13, lineHeight: 18 },
  note: { fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export const CORNER = 4;
export const TARGET = 48;
export const GUTTER = 16;
/** Forms and lists stop growing here on a tablet or a desktop. */
export const COLUMN_WIDTH = 720;
export const FLOATING_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.28)';
export const SCRIM = 'rgba(6, 12, 16, 0.6)';
