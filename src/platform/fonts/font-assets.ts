import heading from '@expo-google-fonts/archivo/700Bold/Archivo_700Bold.ttf';
import emoji from '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf';
import arabic from '@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf';
import devanagari from '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf';
import hebrew from '@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf';
import korean from '@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf';
import math from '@expo-google-fonts/noto-sans-math/400Regular/NotoSansMath_400Regular.ttf';
import chinese from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf';
import symbols from '@expo-google-fonts/noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf';
import thai from '@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf';
import sans from '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf';
import sansBold from '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf';
import type { FontName } from './types';

/** Single files, because a package's index would bundle every weight. */
export const FONT_ASSETS: Record<FontName, number> = {
  sans,
  sansBold,
  heading,
  arabic,
  hebrew,
  thai,
  devanagari,
  chinese,
  korean,
  emoji,
  math,
  symbols,
};
