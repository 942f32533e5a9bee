import { copyToCache, phonePickers } from './phone-pickers';

export async function getDocumentAsync() {
  const choice = phonePickers.files.shift();
  if (choice instanceof Error) throw choice;
  if (!choice) return { canceled: true, assets: null };
  const uri = copyToCache('DocumentPicker', choice);
  return { canceled: false, assets: [{ uri, name: choice.name, size: choice.bytes.length }] };
}
