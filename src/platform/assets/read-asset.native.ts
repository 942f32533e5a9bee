import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAsset(module: number): Promise<Uint8Array> {
  // In a release build this uses no network. On Android it copies the file out of the APK.
  const asset = await Asset.fromModule(module).downloadAsync();
  return new File(asset.localUri ?? asset.uri).bytes();
}
