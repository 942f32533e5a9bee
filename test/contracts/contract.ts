/**
 * Promises that every body of an adapter keeps. `observe` returns plain data, so that it can run
 * in a browser page and be compared outside it.
 */
export type Contract<Adapter> = Record<
  string,
  { observe(adapter: Adapter): Promise<unknown>; expected: unknown }
>;

export function outcomeOf(promise: Promise<unknown>) {
  return promise.then(
    () => 'resolved',
    (error) => error.kind ?? 'rejected',
  );
}
