const USUAL_REM_PX = 16;

/** A length that follows the browser's text size. React Native's types know only numbers. */
export function typeSize(points: number, maxScale?: number | null): number {
  const scaled = `${points / USUAL_REM_PX}rem`;
  return (maxScale ? `min(${scaled}, ${points * maxScale}px)` : scaled) as unknown as number;
}
