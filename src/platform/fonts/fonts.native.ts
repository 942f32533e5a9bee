import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { FONT_ASSETS } from './font-assets';
import type { Fonts } from './types';

export const fonts: Fonts = {
  async read(name) {
    // In a release build this uses no network. On Android it copies the font out of the APK.
    const asset = await Asset.fromModule(FONT_ASSETS[name]).downloadAsync();
    return new File(asset.localUri ?? asset.uri).bytes();
  },
};
