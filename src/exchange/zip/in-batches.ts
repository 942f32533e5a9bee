import type { FileWriter } from '../../platform/files/types';

const BATCH_BYTES = 4 * 1024 * 1024;

/** Gathers writes into large ones, in two buffers: one fills while the other is being written. */
export function inBatches(output: FileWriter, batchBytes = BATCH_BYTES): FileWriter {
  let [filling, spare] = [new Uint8Array(batchBytes), new Uint8Array(batchBytes)];
  let filled = 0;
  let writing = Promise.resolve();

  async function flush(): Promise<void> {
    await writing;
    writing = output.write(filling.subarray(0, filled));
    // Its failure is reported by the next flush.
    writing.catch(() => {});
    [filling, spare, filled] = [spare, filling, 0];
  }

  return {
    async write(bytes) {
      for (let taken = 0; taken < bytes.length;) {
        if (filled === batchBytes) await flush();
        const part = bytes.subarray(taken, taken + batchBytes - filled);
        filling.set(part, filled);
        filled += part.length;
        taken += part.length;
      }
    },
    async finish() {
      await flush();
      await writing;
      await output.finish();
    },
    async abort() {
      await writing.catch(() => {});
      await output.abort();
    },
  };
}
