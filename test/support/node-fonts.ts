import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FontName, Fonts } from '../../src/platform/fonts/types';

const FILES: Record<FontName, string> = {
  sans: 'noto-sans/400Regular/NotoSans_400Regular.ttf',
  sansBold: 'noto-sans/700Bold/NotoSans_700Bold.ttf',
  heading: 'archivo/700Bold/Archivo_700Bold.ttf',
  arabic: 'noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf',
  hebrew: 'noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf',
  thai: 'noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf',
  devanagari: 'noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf',
  chinese: 'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  korean: 'noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
  emoji: 'noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
  math: 'noto-sans-math/400Regular/NotoSansMath_400Regular.ttf',
  symbols: 'noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf',
};

export function fontPath(name: FontName) {
  return join(__dirname, '../../node_modules/@expo-google-fonts', FILES[name]);
}

export const nodeFonts: Fonts = {
  read: async (name) => new Uint8Array(await readFile(fontPath(name))),
};
