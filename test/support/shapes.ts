import type { Shape } from '../../src/domain/shape';

export function aShape(id: string, fields: Partial<Shape> = {}): Shape {
  const rest = { text: null, strokeWidth: 10, zIndex: 0, wallId: null, wallSide: 0, swing: 0 };
  return { id, kind: 'line', x1: 0, y1: 0, x2: 400, y2: 0, ...rest, ...fields };
}
