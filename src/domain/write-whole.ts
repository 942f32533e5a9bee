/** Fills a new file and finishes it, or on any failure leaves none. */
export async function writeWhole<
  Writer extends { finish(): Promise<void>; abort(): Promise<void> },
>(writer: Writer, fill: (writer: Writer) => Promise<void>): Promise<void> {
  try {
    await fill(writer);
    await writer.finish();
  } catch (error) {
    await writer.abort();
    throw error;
  }
}
