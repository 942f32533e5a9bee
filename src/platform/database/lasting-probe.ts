/**
 * SQLite's pool tests the browser at every start, by making a file in the root and removing it.
 * With the quota used up no file can be made, and the app could not open to free any. So in this
 * worker the root answers with one file that stays.
 */
export async function giveLastingProbe(storageName: string): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const storage = await root.getDirectoryHandle(storageName, { create: true });
  const poolRoot: Partial<FileSystemDirectoryHandle> = {
    getDirectoryHandle: (name, options) => root.getDirectoryHandle(name, options),
    getFileHandle: () => storage.getFileHandle('probe', { create: true }),
    removeEntry: async () => {},
  };
  navigator.storage.getDirectory = async () => poolRoot as FileSystemDirectoryHandle;
}
