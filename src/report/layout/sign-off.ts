import { spellDay } from '../../domain/dates';
import {
  OUTDATED_SIGNATURE,
  PARTIES,
  SIGNATURE_PAD,
  type Party,
  type Signature,
} from '../../domain/signature';
import { PARTY_LABELS } from '../../domain/words';
import type { ReportContent } from '../content';
import { gap, level, paragraph, stacked, type Row } from './flow';
import { FAINT, INK, RED, SECTION_GAP, TYPE } from './look';
import { rule, type Mark } from './marks';
import { sectionHeading, type Setting } from './setting';

const PER_ROW = 3;
const GUTTER = 20;
/** Room to write a name or a date by hand. */
const WRITING_HEIGHT = 22;

/** Without a signature, it is lines to sign on paper. */
interface Place {
  party?: Party | null;
  signature?: Signature;
}

/** A rental record always has a place for both parties. */
function placesOf({ project, signatures }: ReportContent): Place[] {
  if (project.kind !== 'rental') return signatures.map((signature) => ({ signature }));
  return [...PARTIES, null].flatMap((party): Place[] => {
    const own = signatures.filter((signature) => (signature.party ?? null) === party);
    return party && own.length === 0 ? [{ party }] : own.map((signature) => ({ party, signature }));
  });
}

function placeRows(
  { type }: Setting,
  { party, signature }: Place,
  x: number,
  width: number,
): Row[] {
  const scale = width / SIGNATURE_PAD.width;
  const padHeight = SIGNATURE_PAD.height * scale;
  const words = (value: string, style = TYPE.label): Row[] =>
    paragraph(type.name(value, style, width), x, width);
  const line = (height: number, ...marks: Mark[]): Row => ({
    height: height + 3,
    marks: [...marks, rule(x, height, width, FAINT)],
  });
  const heading = party ? words(PARTY_LABELS[party], TYPE.tag) : [];
  if (!signature) {
    const blanks = ['Name', 'Date'].flatMap((label) => [line(WRITING_HEIGHT), ...words(label)]);
    return [...heading, line(padHeight), ...words('Signature'), ...blanks];
  }

  const ink: Mark = {
    kind: 'shape',
    x,
    y: 0,
    path: signature.path,
    scale,
    stroke: { colour: INK, width: SIGNATURE_PAD.strokeWidth, cap: 'round' },
    tag: { type: 'Figure', alt: `The signature of ${signature.name}` },
  };
  return [
    ...heading,
    line(padHeight, ink),
    ...words(signature.name, TYPE.body),
    ...words(spellDay(signature.signedOn)),
    ...(signature.isOutdated ? words(OUTDATED_SIGNATURE, { ...TYPE.body, colour: RED }) : []),
  ];
}

/** Each signature on its line, over its name and date. */
export function signOffRows(setting: Setting): Row[] {
  const { content, body } = setting;
  const places = placesOf(content);
  if (places.length === 0) return [];
  const width = (body.width - (PER_ROW - 1) * GUTTER) / PER_ROW;
  const rows = [gap(SECTION_GAP), sectionHeading(setting, 'signed', 'Signatures')];

  for (let start = 0; start < places.length; start += PER_ROW) {
    const columns = places
      .slice(start, start + PER_ROW)
      .map((place, index) =>
        stacked([gap(10), ...placeRows(setting, place, body.x + index * (width + GUTTER), width)]),
      );
    rows.push(level(columns));
  }
  return rows;
}
