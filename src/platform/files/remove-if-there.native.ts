import type { Directory, File } from 'expo-file-system';

export function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
