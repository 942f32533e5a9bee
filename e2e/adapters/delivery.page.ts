import { openFileStore } from '../../src/platform/files/files.web';
import { createIncoming } from '../../src/platform/incoming/incoming.web';
import { createSharing } from '../../src/platform/sharing/sharing.web';
import { REPORT, REPORT_BYTES } from '../../test/contracts/delivery';

export { incomingContract, sharingContract } from '../../test/contracts/delivery';
export const incoming = createIncoming();

/** Headless Chromium has no share sheet. This one takes the file, or fails with `errorName`. */
export async function withShareSheet(errorName?: string) {
  let sent: File;
  navigator.canShare = () => true;
  navigator.share = async ({ files }) => {
    if (errorName) throw new DOMException('', errorName);
    [sent] = files;
  };

  const files = await openFileStore();
  const lastSent = async () => ({
    name: sent.name,
    mimeType: sent.type,
    bytes: [...new Uint8Array(await sent.arrayBuffer())],
  });
  const willDismiss = () => (errorName = 'AbortError');
  return { files, sharing: createSharing(files), lastSent, willDismiss };
}

export async function shareReport(name = REPORT.name) {
  const files = await openFileStore();
  await files.write(name, Uint8Array.from(REPORT_BYTES));
  await createSharing(files).share({ ...REPORT, key: name, name });
}

export function send(name: string, bytes: number[]) {
  const dataTransfer = new DataTransfer();
  dataTransfer.items.add(new File([Uint8Array.from(bytes)], name));
  document.body.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true }));
}
