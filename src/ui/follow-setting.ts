import { useSyncExternalStore } from 'react';

/** Makes a hook for one of the system's settings, which is watched once for the whole app. */
export function followSetting<Value>(
  initial: Value,
  watch: (set: (value: Value) => void) => unknown,
): () => Value {
  const listeners = new Set<() => void>();
  let current = initial;
  watch((value) => {
    current = value;
    for (const listener of listeners) listener();
  });

  const read = (): Value => current;
  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return function useSetting() {
    return useSyncExternalStore(subscribe, read);
  };
}
