export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. A full disk rejects with the `storage-full` problem. */
export interface SqlConnection {
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

/** Rejects with the `open-elsewhere` problem while another tab has the database. */
export type OpenDatabase = () => Promise<SqlConnection>;
