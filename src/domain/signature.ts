import { z } from 'zod';
import type { CalendarDay } from './dates';
import { clamp } from './geometry';
import { limitedText } from './text';

/** The pad that a signature is drawn on. Its path is in these units, with y growing downwards. */
export const SIGNATURE_PAD = { width: 600, height: 300, strokeWidth: 5 };

export const PARTIES = ['tenant', 'landlord'] as const;

export type Party = (typeof PARTIES)[number];

export const signatureFieldsSchema = z.object({
  /** Who signs a rental record. */
  party: z.enum(PARTIES).nullish(),
  name: limitedText(100).min(1, 'Enter a name.'),
  /** SVG path data, to be stroked with round ends. */
  path: z.string().regex(/^M[MLQ\d .]+$/, 'Sign in the box.'),
});

export type SignatureFields = z.infer<typeof signatureFieldsSchema>;

export interface Signature extends SignatureFields {
  id: string;
  signedOn: CalendarDay;
  /** The record has been changed since. */
  isOutdated?: true;
}

export const OUTDATED_SIGNATURE = 'The record was changed after this was signed.';

/** The points that a finger passed through, in the pad's units. */
export type Stroke = readonly { x: number; y: number }[];

function spell(x: number, y: number): string {
  const within = (value: number, max: number): string => clamp(value, 0, max).toFixed(1);
  return `${within(x, SIGNATURE_PAD.width)} ${within(y, SIGNATURE_PAD.height)}`;
}

/** Curves through the middles between points, which hides how coarsely a screen samples a finger. */
export function pathOfStroke(stroke: Stroke): string {
  const steps = stroke.map(({ x, y }, index) => {
    const start = index === 0 ? `M${spell(x, y)}` : '';
    const next = stroke[index + 1];
    if (!next) return `${start}L${spell(x, y)}`;
    return `${start}Q${spell(x, y)} ${spell((x + next.x) / 2, (y + next.y) / 2)}`;
  });
  return steps.join('');
}
