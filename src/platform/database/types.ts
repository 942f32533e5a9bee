export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/**
 * One SQLite connection. A full disk rejects with the `storage-full` problem, and a file that
 * SQLite cannot make sense of with `database-damaged`.
 */
export interface SqlConnection {
  /** Runs one statement. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

/** Deleting needs room for SQLite's journal, and must work when the disk has none. */
export interface Reserve {
  /** Sets the room aside, unless that is done or the disk is nearly full. */
  keep(): Promise<void>;
  /** Runs a deletion, and again with that room if the disk is full. */
  lendTo<Result>(deletion: () => Promise<Result>): Promise<Result>;
}

/** Only a browser can run the app twice, so a phone ignores these. */
export interface TabOptions {
  /** Takes the database from the tab that has it. */
  takeOver?: boolean;
  /** Another tab took the database. From now on every call rejects with `open-elsewhere`. */
  onTakenOver?: () => void;
}

/** Rejects with the `open-elsewhere` problem while another tab has the database. */
export type OpenDatabase = (options?: TabOptions) => Promise<SqlConnection>;
