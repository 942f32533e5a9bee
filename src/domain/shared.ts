export interface Share<Value> {
  value: Promise<Value>;
  /** Call it once, whether or not the value could be opened. */
  release(): void;
}

/** Opens each thing once for all who hold it at the same time, and closes it after the last. */
export class Shared<Key, Value> {
  private readonly held = new Map<Key, { value: Promise<Value>; holders: number }>();

  constructor(private readonly close: (value: Value) => unknown) {}

  hold(key: Key, open: () => Promise<Value>): Share<Value> {
    const entry = this.held.get(key) ?? { value: open(), holders: 0 };
    this.held.set(key, entry);
    entry.holders++;
    return {
      value: entry.value,
      release: () => {
        if (--entry.holders > 0) return;
        this.held.delete(key);
        entry.value.then(this.close).catch(() => {});
      },
    };
  }
}
