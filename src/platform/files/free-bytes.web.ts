/**
 * Empties the buffers behind `pieces`, by moving them into a message that is never delivered. Left to
 * the collector, a long copy piles up over 100 MB of dead buffers in each thread. Chromium keeps
 * the memory of a buffer that `ArrayBuffer.transfer` has emptied.
 */
export function freeBytes(...pieces: Uint8Array[]): void {
  const { port1, port2 } = new MessageChannel();
  port1.postMessage(
    null,
    pieces.map(({ buffer }) => buffer),
  );
  port2.close();
  port1.close();
}
