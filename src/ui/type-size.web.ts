import { followSetting } from './follow-setting';

const USUAL_REM_PX = 16;

/** A length that follows the browser's text size. React Native's types know only numbers. */
export function typeSize(points: number, maxScale?: number | null): number {
  const scaled = `${points / USUAL_REM_PX}rem`;
  return (maxScale ? `min(${scaled}, ${points * maxScale}px)` : scaled) as unknown as number;
}

export const useTextScale = followSetting(1, (set) => {
  // No event tells of a new text size, so a box of that size is watched.
  const box = document.body.appendChild(document.createElement('div'));
  Object.assign(box.style, { position: 'fixed', width: '1rem' });
  new ResizeObserver(() => set(box.offsetWidth / USUAL_REM_PX)).observe(box);
});
