import { Asset } from 'expo-asset';
import { FONT_ASSETS } from './font-assets';
import type { Fonts } from './types';

export const fonts: Fonts = {
  async read(name) {
    const response = await fetch(Asset.fromModule(FONT_ASSETS[name]).uri);
    if (!response.ok) throw new Error(`The ${name} font did not load (${response.status}).`);
    return new Uint8Array(await response.arrayBuffer());
  },
};
