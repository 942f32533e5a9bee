import { spellDay } from '../../domain/dates';
import { SIGNATURE_PAD } from '../../domain/signature';
import { gap, type Row } from './flow';
import { INK, TYPE } from './look';
import { anchor, heightOf, rule, stack, tagged, text, type Mark } from './marks';
import type { Setting } from './setting';

const PER_ROW = 3;
const GUTTER = 20;

/** Each signature on its line, over its name and date. */
export function signOffRows({ content: { signatures }, type, body }: Setting): Row[] {
  if (signatures.length === 0) return [];
  const width = (body.width - (PER_ROW - 1) * GUTTER) / PER_ROW;
  const scale = width / SIGNATURE_PAD.width;
  const padHeight = SIGNATURE_PAD.height * scale;
  const heading = tagged({ type: 'H2' }, [text(type.line('Signed', TYPE.title), body.x, 10)]);
  const rows: Row[] = [
    gap(8),
    {
      height: 28,
      marks: [
        anchor('signed', 0, { title: 'Signatures', level: 0 }),
        rule(body.x, 0, body.width, INK, 0.75),
        ...heading,
      ],
      keepWithNext: true,
    },
  ];

  for (let start = 0; start < signatures.length; start += PER_ROW) {
    const row = gap(0);
    signatures.slice(start, start + PER_ROW).forEach(({ name, path, signedOn }, index) => {
      const x = body.x + index * (width + GUTTER);
      const ink: Mark = {
        kind: 'shape',
        x,
        y: 0,
        path,
        scale,
        stroke: { colour: INK, width: SIGNATURE_PAD.strokeWidth, cap: 'round' },
      };
      const lines = [
        ...type.name(name, TYPE.body, width),
        type.line(spellDay(signedOn), TYPE.label),
      ];
      const marks = tagged({ type: 'P' }, stack(lines.slice(0, -1), x, padHeight + 3));
      const date = text(lines.at(-1)!, x, padHeight + 3 + heightOf(lines.slice(0, -1)));
      row.marks.push(
        ...tagged({ type: 'Figure', alt: `The signature of ${name}` }, [ink]),
        rule(x, padHeight, width),
        ...marks,
        date,
      );
      row.height = Math.max(row.height, padHeight + 3 + heightOf(lines));
    });
    rows.push(row, gap(8));
  }
  return rows;
}
