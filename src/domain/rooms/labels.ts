import { least, overlaps, widened } from '../geometry';
import { candidateOf, withoutLists, type Candidate } from './candidates';
import { blocksOf, type ReadLine } from './text-blocks';
import { boxRound } from './text-lines';
import { endsInRoomWord, hasKnownWord } from './vocabulary';

/** In font sizes. Further than this from every sure label lie the notes and the title block. */
const BUILDING_MARGIN = 30;
const FINISH_CODE = /^(CPT|VCT|LVT|PT|CT|RB|ACT|WD|P|FF)-?\d{1,2}$/i;

export interface RoomLabel extends Pick<Candidate, 'name' | 'box' | 'numberBox' | 'size'> {
  /** One that is not sure names only a closed space that has no other. */
  isSure: boolean;
}

function isSetAlike(a: Pick<Candidate, 'font' | 'size'>, b: typeof a): boolean {
  return a.font === b.font && Math.abs(a.size / b.size - 1) < 0.08;
}

/** Some plans only number their rooms. Unlike dimensions, room numbers run on from each other. */
function bareNumbers(numbers: readonly ReadLine[]): RoomLabel[] {
  const valueOf = ({ text }: ReadLine): number => Number(text.replace(/\D/g, ''));
  const likely = numbers.filter(({ text }) =>
    /^(?![DW])[A-Z]?-?(\d{3,4}|\d?\.\d\d)[A-Z]?$/.test(text),
  );
  const values = new Set(likely.map(valueOf));
  const running = likely.filter((line) => values.has(valueOf(line) + 1));
  if (running.length < 3) return [];
  return likely
    .filter((line) => isSetAlike(line, running[0]!))
    .filter((line) => running.some((other) => Math.abs(valueOf(other) - valueOf(line)) < 10))
    .map(({ text, box, size }) => ({
      name: `Room ${text}`,
      box,
      numberBox: box,
      size,
      isSure: false,
    }));
}

/** The texts that name rooms. The clearest of them show how this sheet sets its room labels. */
export function labelsOf(lines: readonly ReadLine[]): RoomLabel[] {
  const counts = new Map<string, number>();
  for (const { text } of lines) counts.set(text, (counts.get(text) ?? 0) + 1);
  // A door or a schedule may repeat a room's number, and every flat has a bedroom 1. Other codes that
  // repeat are finishes, and round thousands are dimensions.
  const isRoomNumber = ({ kind, text }: ReadLine): boolean =>
    kind === 'number' &&
    (text.length === 1 || counts.get(text)! <= (/^[A-Z]+-?\d\d?$/.test(text) ? 2 : 3)) &&
    !FINISH_CODE.test(text) &&
    !/^\d\d[05]0$/.test(text);

  const stacked = lines.filter((line) => line.kind !== 'number' || isRoomNumber(line));
  const candidates = withoutLists(
    blocksOf(stacked).flatMap((block) => candidateOf(block, isRoomNumber)),
  );
  const weightOf = ({ isKnown, isTagged, isDoubtful, size }: Candidate): number =>
    isDoubtful ? 0 : (isKnown ? 8 : 1) * (isTagged ? 4 : 1) * Math.sqrt(size);
  const styles = new Map(candidates.map((one) => [`${one.font} ${one.size.toFixed(1)}`, one]));
  const groups = [...styles.values()].map((style) =>
    candidates.filter((one) => isSetAlike(one, style)),
  );
  const usual = least(groups, (group) => -group.reduce((sum, one) => sum + weightOf(one), 0)) ?? [];
  const clear = usual.filter((one) => !one.isDoubtful && (one.isKnown || one.isTagged));

  const numbered = clear.length < 3 ? bareNumbers(lines.filter(isRoomNumber)) : [];
  // With no clear label, the usual text is taken for labels only in a language that is not known.
  const texts = lines.filter(({ kind }) => kind === 'words');
  const isForeign = texts.filter(({ text }) => hasKnownWord(text)).length < 0.15 * texts.length;
  if (clear.length === 0 && (numbered.length > 0 || usual.length < 3 || !isForeign))
    return numbered;
  const areTagged = clear.filter(({ isTagged }) => isTagged).length > 0.7 * clear.length;
  const { size } = usual[0]!;
  const building = widened(
    boxRound(clear.length < usual.length / 2 ? usual : clear),
    BUILDING_MARGIN * size,
  );

  const named = candidates.flatMap(({ isKnown, isTagged, isDoubtful, font, ...label }) => {
    const isUsual = isSetAlike({ font, size: label.size }, usual[0]!);
    if (isDoubtful && !(isUsual && areTagged)) return [];
    const signs = [isKnown, isTagged, isUsual].filter(Boolean).length;
    if (signs >= 2)
      return { ...label, isSure: isTagged || !areTagged || endsInRoomWord(label.name) };
    const mayBe = isKnown ? label.size < 1.6 * size : isUsual && !areTagged;
    return mayBe && overlaps(building, label.box) ? { ...label, isSure: false } : [];
  });
  return [...named, ...numbered];
}
