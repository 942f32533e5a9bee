import type { ShapeMark } from '../layout/marks';
import type { ReportDocument } from './document';
import { channelsOf } from './paint-text';
import { round } from './pdf-objects';

/** Rules, frames and pins come again and again. A sketch's walls are long, and do not. */
const KEPT_PATHS = { count: 256, length: 400 };
const CAPS = { round: 1, square: 2 };

const exact = (value: number): number => Math.round(value * 1e6) / 1e6;

export function shapePainter(doc: ReportDocument): (mark: ShapeMark) => void {
  const kept = new Map<string, string>();
  function operatorsOf(path: string): string {
    const operators = kept.get(path) ?? doc.record(() => doc.path(path));
    if (kept.size > KEPT_PATHS.count) kept.clear();
    if (path.length <= KEPT_PATHS.length) kept.set(path, operators);
    return operators;
  }

  return ({ x, y, path, scale = 1, isUpsideDown, fill, stroke }) => {
    const outline = operatorsOf(path);
    const size = exact(scale);
    let shown = `q ${size} 0 0 ${isUpsideDown ? -size : size} ${round(x)} ${round(y)} cm `;
    if (stroke) {
      if (fill || stroke.cap === 'round') shown += '1 j ';
      if (stroke.cap) shown += `${CAPS[stroke.cap]} J 4 M `;
      shown += `${exact(stroke.width)} w ${channelsOf(stroke.colour)} RG ${outline} S `;
    }
    if (fill) shown += `${channelsOf(fill)} rg ${outline} f `;
    doc.addContent(`${shown}Q`);
  };
}
