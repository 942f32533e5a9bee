import { File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { openUri } from '../files/open-uri.native';
import type { PickedFile } from '../pickers/types';
import { forgetReceivedFiles, receiveFile } from './receive-file.native';
import type { InboxEntry, Incoming } from './types';

interface Subscriber {
  listener(file: PickedFile): void;
  onError(error: unknown): void;
}

/** On Android, a `file:` address from another app could name this app's private files. */
const FILE_SCHEME = Platform.OS === 'ios' ? 'file:' : 'content:';

/** Android's share sheet leaves its file with expo-sharing, and sends a link with no file in it. */
function takeSharedUris(): string[] {
  if (Platform.OS !== 'android') return [];
  const uris = getSharedPayloads().map(({ value }) => value);
  clearSharedPayloads();
  return uris;
}

async function listInbox(): Promise<InboxEntry[]> {
  if (Platform.OS !== 'ios') return [];
  return Paths.document
    .list()
    .filter((entry): entry is File => entry instanceof File && !entry.name.startsWith('.'))
    .map(({ name, size, uri }) => ({
      name,
      sizeBytes: size,
      open: async () => ({ ...openUri(uri), name }),
    }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

/** Each call stands for one run of the app. */
export function createIncoming(): Incoming {
  let subscriber: Subscriber | null = null;
  // The system repeats the launch address for as long as the app runs.
  let hasReadLaunch = false;

  async function receive(url: string | null | undefined): Promise<void> {
    const uris = [url ?? '', ...takeSharedUris()].filter((uri) => uri.startsWith(FILE_SCHEME));
    for (const uri of uris) {
      const file = await receiveFile(uri);
      if (subscriber) subscriber.listener(file);
      else file.release();
    }
  }

  async function readLaunch(): Promise<void> {
    hasReadLaunch = true;
    forgetReceivedFiles();
    await receive(await Linking.getInitialURL());
  }

  const report = (error: unknown): void => subscriber?.onError(error);

  return {
    subscribe(listener, onError) {
      subscriber = { listener, onError };
      if (!hasReadLaunch) readLaunch().catch(report);
      const links = Linking.addEventListener('url', ({ url }) => receive(url).catch(report));
      return () => {
        links.remove();
        subscriber = null;
      };
    },
    listInbox,
  };
}
