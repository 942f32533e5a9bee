import type { PlanPoint } from './coordinates';
import type { Segment } from './geometry';

/** SVG path data in plan units. Strokes have square ends, so that walls meet in closed corners. */
export interface ScenePath {
  path: string;
  colour: string;
  /** In plan units. A path without it is filled. */
  strokeWidth?: number;
  dash?: number;
  /** Its ends and corners are round. */
  isRound?: boolean;
}

export interface SceneLabel {
  text: string;
  /** Its middle. */
  at: PlanPoint;
  /** In points of the screen or the page, whatever the zoom. */
  size: number;
  /** Degrees clockwise. */
  angle: number;
  colour: string;
  bold?: boolean;
}

/** What the screen, a thumbnail and the report all paint, in this order. */
export interface Scene {
  paths: ScenePath[];
  labels: SceneLabel[];
}

export const EMPTY_SCENE: Scene = { paths: [], labels: [] };

export function joinScenes(...scenes: Scene[]): Scene {
  return {
    paths: scenes.flatMap(({ paths }) => paths),
    labels: scenes.flatMap(({ labels }) => labels),
  };
}

export function spell({ x, y }: PlanPoint): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function linePath([from, to]: Segment): string {
  return `M${spell(from)}L${spell(to)}`;
}

export function outlinePath(corners: readonly PlanPoint[]): string {
  return `M${corners.map(spell).join('L')}Z`;
}

/** A generous guess, since the screen and the report have different fonts. */
export function labelWidth({ text, size }: Pick<SceneLabel, 'text' | 'size'>): number {
  return (
    [...text].reduce((width, character) => width + (character > '\u2e7f' ? 1 : 0.58), 0) * size
  );
}
