import type { HostInstance } from 'react-native';
import { point, type ScreenPoint } from '../domain/coordinates';

const WHEEL_PX_PER_DOUBLING = 300;
const PINCH_PX_PER_DOUBLING = 70;
const MAX_DOUBLINGS_PER_EVENT = 0.5;
const CLICK_FOLLOWS_POINTER_MS = 50;

/** Lets the browser move a layer without painting it again. */
export const MOVING_LAYER: object = { willChange: 'transform' };

/** Likewise for a mark inside a layer: one that is turned at all is not snapped to pixels. */
export const MOVING_MARK: object = { transform: 'rotate(0.01deg)' };

function keepFromBrowser(event: Event): void {
  if (event.cancelable) event.preventDefault();
}

/** Chromium would take a quick stroke for a fling, and spend the next tap on stopping it. */
export function stopFlings(view: HostInstance): () => void {
  const element = view as unknown as HTMLElement;
  element.addEventListener('touchmove', keepFromBrowser, { capture: true, passive: false });
  return () => element.removeEventListener('touchmove', keepFromBrowser, true);
}

/** Reports the wheel, and stops what a browser would do by itself. Returns a way to undo that. */
export function takeBrowserInput(
  canvas: HostInstance,
  onWheel: (at: ScreenPoint, factor: number) => void,
): () => void {
  const element = canvas as unknown as HTMLElement;
  const listening = new AbortController();
  const options = { signal: listening.signal, capture: true, passive: false };
  let pointerUpAt = -Infinity;

  function listen<Name extends keyof HTMLElementEventMap>(
    name: Name,
    listener: (event: HTMLElementEventMap[Name]) => void,
  ): void {
    element.addEventListener(name, listener, options);
  }

  // With `hidden`, focusing a pin that is out of view would scroll the canvas's content.
  element.style.overflow = 'clip';

  listen('wheel', (event) => {
    event.preventDefault();
    // A trackpad pinch arrives as a wheel with Ctrl held, in much smaller steps.
    const steps = -event.deltaY / (event.ctrlKey ? PINCH_PX_PER_DOUBLING : WHEEL_PX_PER_DOUBLING);
    const doublings = Math.sign(steps) * Math.min(Math.abs(steps), MAX_DOUBLINGS_PER_EVENT);
    const { left, top } = element.getBoundingClientRect();
    onWheel(point(event.clientX - left, event.clientY - top), 2 ** doublings);
  });

  listen('pointerdown', (event) => {
    if (event.button !== 0) event.stopPropagation();
  });

  const allowFlings = stopFlings(canvas);
  // The click that follows a touch would land on whatever screen that touch has just opened.
  listen('touchend', keepFromBrowser);

  // The gesture has dealt with a pointer, so only keyboards and screen readers may click a pin.
  listen('pointerup', (event) => {
    pointerUpAt = event.timeStamp;
  });
  listen('click', (event) => {
    if (event.timeStamp - pointerUpAt < CLICK_FOLLOWS_POINTER_MS) event.stopPropagation();
  });

  return () => {
    listening.abort();
    allowFlings();
  };
}
