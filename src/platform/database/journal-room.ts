import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

/** A journal holds each page at most once, with a little more for each page and for its headers. */
const SPARE_BYTES = 256 * 1024;
const GROWTH = 1.01;
const STEP_BYTES = 64 * 1024;

/**
 * Gives a function to call after each statement. Between transactions it keeps the journal, which
 * a commit empties, filled with zeros to the size of the database. SQLite ignores such a journal,
 * and a browser lets a file be rewritten whatever the quota, so there is always room to delete. A
 * spare file would not do: on a nearly full disk, what is removed does not come back as quota.
 */
export function journalRoom({ capi, wasm }: Sqlite3Static, database: Database): () => void {
  const result = wasm.alloc(8);

  function fileFor(opcode: Parameters<typeof capi.sqlite3_file_control>[2]) {
    capi.sqlite3_file_control(database, 'main', opcode, result);
    const file = wasm.peekPtr(result);
    const methods = wasm.peekPtr(file);
    if (!methods) return null;
    const { $xFileSize, $xTruncate } = new capi.sqlite3_io_methods(methods) as unknown as Record<
      '$xFileSize' | '$xTruncate',
      number
    >;
    wasm.functionEntry($xFileSize)!(file, result);
    return {
      sizeBytes: Number(wasm.peek64(result)),
      resize: (bytes: number) =>
        wasm.functionEntry($xTruncate)!(file, BigInt(bytes)) === capi.SQLITE_OK,
    };
  }

  return () => {
    if (!capi.sqlite3_get_autocommit(database)) return;
    const journal = fileFor(capi.SQLITE_FCNTL_JOURNAL_POINTER);
    // One that is not empty has its room, or has a rollback still to do.
    if (journal?.sizeBytes !== 0) return;
    const databaseBytes = fileFor(capi.SQLITE_FCNTL_FILE_POINTER)!.sizeBytes;
    let bytes = Math.ceil(databaseBytes * GROWTH) + SPARE_BYTES;
    // The database may have grown with the last of the quota, and then the journal cannot follow.
    while (bytes > 0 && !journal.resize(bytes)) bytes -= STEP_BYTES;
  };
}
