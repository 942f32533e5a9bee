import { roomOf } from './report-choice';
import { foldName } from './text';

/** By the words in a part's name. The commonest come first. */
const PART_MARKS: [RegExp, string[]][] = [
  [/wall/, ['Scuff marks', 'Nail holes', 'Chipped paint', 'Crack', 'Dent', 'Stain', 'Mould']],
  [
    /floor|carpet/,
    ['Stain', 'Scratches', 'Worn patch', 'Cracked tile', 'Burn mark', 'Lifting edge'],
  ],
  [/ceiling/, ['Water stain', 'Crack', 'Mould', 'Peeling paint', 'Cobwebs']],
  [/door|lock|gate/, ['Scratches', 'Chipped paint', 'Sticks', 'Loose handle', 'Does not lock']],
  [/window|mirror/, ['Cracked glass', 'Dirty glass', 'Sticks', 'Torn screen', 'Does not lock']],
  [/light|socket/, ['Bulb out', 'Cracked cover', 'No power', 'Loose fitting']],
  [/blind|curtain/, ['Bent slats', 'Broken cord', 'Stain', 'Torn', 'Faded']],
  [/cupboard|wardrobe/, ['Scratches', 'Loose hinge', 'Loose handle', 'Swollen', 'Shelf missing']],
  [/worktop|bench/, ['Scratches', 'Chip', 'Burn mark', 'Stain', 'Swollen']],
  [/sink|basin|shower|bath|toilet/, ['Drips', 'Chip', 'Drains slowly', 'Limescale', 'Mould']],
  [/oven|fan|heating/, ['Greasy', 'Dusty', 'Does not turn on', 'Noisy', 'Knob missing']],
];

/** What a tenant finds anywhere: each part's commonest, and then the rest. */
export const ANY_MARKS = [
  ...PART_MARKS.flatMap(([, marks]) => marks.slice(0, 2)),
  ...PART_MARKS.flatMap(([, marks]) => marks.slice(2)),
];

/** The room's own name is left out, or "Bathroom, Walls" would be offered a bath's marks. */
export function marksOfPart(locationNote: string): string[] {
  const part = foldName(locationNote.replace(roomOf({ locationNote }), ''));
  return PART_MARKS.flatMap(([words, marks]) => (words.test(part) ? marks : []));
}
