import { Asset } from 'expo-asset';

export async function readAsset(module: number): Promise<Uint8Array> {
  const { uri, name } = Asset.fromModule(module);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`${name} did not load (${response.status}).`);
  return new Uint8Array(await response.arrayBuffer());
}
