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

/** Only a browser can run the app twice, so a phone ignores these. */
export interface TabOptions {
  /** Takes the database from the tab that has it. */
  takeOver?: boolean;
  /** Another tab took the database. From now on every call rejects with `open-elsewhere`. */
  onTakenOver?: () => void;
}

/** Rejects with the `open-elsewhere` problem while another tab has the database. */
export type OpenDatabase = (options?: TabOptions) => Promise<SqlConnection>;
