const MAX_STEPS = 50;

/** Each step says how to get to another state. Undo takes from the past, and redo from the future. */
export interface History<Step> {
  past: readonly Step[];
  future: readonly Step[];
}

export type Direction = keyof History<never>;

export const NO_HISTORY: History<never> = { past: [], future: [] };

export function afterEdit<Step>({ past }: History<Step>, wayBack: Step): History<Step> {
  return { past: [...past, wayBack].slice(-MAX_STEPS), future: [] };
}

/** For when the last step in that direction has been taken. */
export function afterTravel<Step>(
  history: History<Step>,
  into: Direction,
  wayBack: Step,
): History<Step> {
  const behind = into === 'past' ? 'future' : 'past';
  return {
    ...history,
    [into]: history[into].slice(0, -1),
    [behind]: [...history[behind], wayBack],
  };
}
