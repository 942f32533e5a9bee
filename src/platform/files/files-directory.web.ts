async function directoryIn(storageName: string, name: string): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  const storage = await root.getDirectoryHandle(storageName, { create: true });
  return storage.getDirectoryHandle(name, { create: true });
}

export function filesDirectory(storageName: string): Promise<FileSystemDirectoryHandle> {
  return directoryIn(storageName, 'files');
}

export function handoverDirectory(storageName: string): Promise<FileSystemDirectoryHandle> {
  return directoryIn(storageName, 'handed-over');
}

export async function namesIn(directory: FileSystemDirectoryHandle): Promise<string[]> {
  const names: string[] = [];
  for await (const name of directory.keys()) names.push(name);
  return names;
}

export function unlessMissing(error: Error): void {
  if (error.name !== 'NotFoundError') throw error;
}

export function removeIfThere(directory: FileSystemDirectoryHandle, name: string): Promise<void> {
  return directory.removeEntry(name).catch(unlessMissing);
}
