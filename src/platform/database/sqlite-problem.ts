import { databaseDamaged, storageFull, type Problem } from '../../domain/problem';

export const SQLITE_FULL = 13;
const SQLITE_CORRUPT = 11;
const SQLITE_NOTADB = 26;

/** An extended result code has its primary code in its lowest byte. */
export function sqliteProblem(resultCode = 0): Problem | null {
  switch (resultCode & 0xff) {
    case SQLITE_FULL:
      return storageFull();
    case SQLITE_CORRUPT:
    case SQLITE_NOTADB:
      return databaseDamaged();
    default:
      return null;
  }
}
