import type { HostInstance } from 'react-native';
import type { ScreenPoint } from '../domain/coordinates';

export const MOVING_LAYER = {};
export const MOVING_MARK = {};

/** A phone has no wheel, and sends no clicks after its touches. */
export function takeBrowserInput(
  _canvas: HostInstance,
  _onWheel: (at: ScreenPoint, factor: number) => void,
): () => void {
  return () => {};
}

export function stopFlings(_view: HostInstance): () => void {
  return () => {};
}
