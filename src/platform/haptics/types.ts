/** Lets the hand know that a touch has counted. `lift` is firmer, for picking something up. */
export type Feel = (touch: 'tap' | 'lift') => void;
