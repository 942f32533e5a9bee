export async function filesDirectory(storageName: string): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  const storage = await root.getDirectoryHandle(storageName, { create: true });
  return storage.getDirectoryHandle('files', { create: true });
}

export async function removeIfThere(
  directory: FileSystemDirectoryHandle,
  name: string,
): Promise<void> {
  try {
    await directory.removeEntry(name);
  } catch (error) {
    if ((error as Error).name !== 'NotFoundError') throw error;
  }
}
