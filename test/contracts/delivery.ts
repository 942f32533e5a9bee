import { outcomeOf, type Contract } from './contract';

export const REPORT = {
  key: 'k1.pdf',
  name: 'Café [12] - 2027-01-06.pdf',
  mimeType: 'application/pdf',
};
export const REPORT_BYTES = [37, 80, 68, 70, 0, 255];

const BACKUP = { key: 'k2.zip', name: 'Unit [1].zip', mimeType: 'application/zip' };

/**
 * `lastSent` tells what the other side got: another app, or the browser's share sheet. After
 * `willDismiss`, the user closes the sheet without sending.
 */
export const sharingContract: Contract<{ files; sharing; lastSent; willDismiss }> = {
  'sends the stored bytes under their real name': {
    async observe({ files, sharing, lastSent }) {
      await files.write(REPORT.key, Uint8Array.from(REPORT_BYTES));
      await sharing.share(REPORT);
      return lastSent();
    },
    expected: { name: REPORT.name, mimeType: REPORT.mimeType, bytes: REPORT_BYTES },
  },
  'can send a file again, before and after forgetting its copies': {
    async observe({ files, sharing, lastSent }) {
      await files.write(REPORT.key, Uint8Array.from(REPORT_BYTES));
      await sharing.forget();
      await sharing.share(REPORT);
      await sharing.share(REPORT);
      await sharing.forget();
      await sharing.share({ ...REPORT, name: 'Again.pdf' });
      return [await lastSent(), await files.list()];
    },
    expected: [{ name: 'Again.pdf', mimeType: REPORT.mimeType, bytes: REPORT_BYTES }, [REPORT.key]],
  },
  'holds a file that was handed over until it is cleared, whatever is deleted meanwhile': {
    async observe({ files, sharing, lastSent }) {
      await files.write(BACKUP.key, Uint8Array.of(1, 2));
      const wasSent = await sharing.handOver(BACKUP, async () => true);
      const stored = await files.list();
      await sharing.forget();
      const held = [await sharing.clearHandedOver('old')];
      const sent = await lastSent();
      held.push(await sharing.clearHandedOver('all'), await sharing.clearHandedOver('old'));
      return { wasSent, stored, sent, held };
    },
    expected: {
      wasSent: true,
      stored: [],
      sent: { name: BACKUP.name, mimeType: BACKUP.mimeType, bytes: [1, 2] },
      held: [1, 0, 0],
    },
  },
  'says that a dismissed file was not handed over, and holds nothing of it': {
    async observe({ files, sharing, willDismiss }) {
      await files.write(BACKUP.key, Uint8Array.of(1, 2));
      willDismiss();
      const wasSent = await sharing.handOver(BACKUP, async () => false);
      return [wasSent, await files.list(), await sharing.clearHandedOver('old')];
    },
    expected: [false, [], 0],
  },
  'rejects a file that is gone': {
    observe: ({ sharing }) => outcomeOf(sharing.share(REPORT)),
    expected: 'rejected',
  },
};

/** `send` hands the app a file from outside, and resolves once it has been dealt with. */
export const incomingContract: Contract<{ incoming; send }> = {
  'reports a file with its name and bytes': {
    async observe({ incoming, send }) {
      const arrival = new Promise((resolve, reject) => incoming.subscribe(resolve, reject));
      await send('Level 2 #3 100% é.pdf', [1, 2, 3]);
      const file = await arrival;
      return [file.name, file.sizeBytes, [...(await file.read(1, 2))]];
    },
    expected: ['Level 2 #3 100% é.pdf', 3, [2, 3]],
  },
  'keeps two files of one name apart': {
    async observe({ incoming, send }) {
      const files = [];
      incoming.subscribe((file) => files.push(file), console.error);
      await send('plan.pdf', [1]);
      await send('plan.pdf', [2]);
      files[1].release();
      return [files.length, [...(await files[0].read(0, 1))]];
    },
    expected: [2, [1]],
  },
  'reports nothing once unsubscribed': {
    async observe({ incoming, send }) {
      const files = [];
      incoming.subscribe((file) => files.push(file), console.error)();
      await send('plan.pdf', [1]);
      return files.length;
    },
    expected: 0,
  },
  'starts with an empty inbox': {
    observe: ({ incoming }) => incoming.listInbox(),
    expected: [],
  },
};
