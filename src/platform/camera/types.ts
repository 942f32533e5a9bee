import type { ComponentType, Ref } from 'react';
import type { Size } from '../../domain/coordinates';

/** A JPEG with no metadata but, on iOS, which way up it is. */
export interface Shot {
  bytes: Uint8Array;
  /** When upright. */
  sizePx: Size;
}

export interface Shutter {
  /** One at a time, and only once the viewfinder is ready. */
  shoot(): Promise<Shot>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  /** 0, 1 or 2. Each step magnifies about twice. */
  zoomStep: number;
  isTorchOn: boolean;
  onReady(camera: { hasTorch: boolean }): void;
  /** With the `camera-denied` problem, or with whatever kept the camera from starting. */
  onFail(error: unknown): void;
}

/** The back camera, live. It fills its parent, and holds the camera for as long as it is mounted. */
export type Viewfinder = ComponentType<ViewfinderProps>;
