import type { Feel } from './types';

const PULSE_MS = { tap: 8, lift: 20 };

/** Safari has no `vibrate`. */
export const feel: Feel = (touch) => void navigator.vibrate?.(PULSE_MS[touch]);
