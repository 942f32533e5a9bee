import { readAsset } from '../assets/read-asset';
import { FONT_ASSETS } from './font-assets';
import type { Fonts } from './types';

export const fonts: Fonts = { read: (name) => readAsset(FONT_ASSETS[name]) };
