declare module '@sqlite.org/sqlite-wasm/sqlite3.wasm' {
  /** Relative to the worker. */
  const path: string;
  export default path;
}
