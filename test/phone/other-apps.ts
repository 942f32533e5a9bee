import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { Linking } from 'react-native';

const linkListeners = new Set();

/** The rest of the phone: apps that take files from this one, and send files to it. */
export const otherApps = {
  received: [],
  hasViewer: true,
  /** A viewer or a share sheet has opened, and may not have left the screen. */
  isOverApp: false,
  /** Android's providers hand over a stream, not a file. */
  onlyStreams: false,
  /** What Android's share sheet last sent. */
  sharedUris: [],

  receive(by: 'share sheet' | 'viewer', path: string, mimeType?: string) {
    otherApps.isOverApp = true;
    otherApps.received.push({ by, name: basename(path), mimeType, bytes: readFileSync(path) });
  },

  /** Call before the app subscribes. `url` is what the system starts it with. */
  launch(url: string | null = null) {
    Object.assign(otherApps, {
      received: [],
      hasViewer: true,
      isOverApp: false,
      onlyStreams: false,
      sharedUris: [],
    });
    linkListeners.clear();
    jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
    jest.mocked(Linking.addEventListener).mockImplementation((_, listener) => {
      linkListeners.add(listener);
      return { remove: () => linkListeners.delete(listener) };
    });
  },

  async openIn(url: string) {
    await Promise.all([...linkListeners].map((listener) => listener({ url })));
  },

  shareTo(uri: string) {
    otherApps.sharedUris = [uri];
    return otherApps.openIn('property-defect-checklist://expo-sharing');
  },
};
