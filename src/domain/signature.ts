import { z } from 'zod';
import type { CalendarDay } from './dates';
import { limitedText } from './text';

/** The pad that a signature is drawn on. Its path is in these units, with y growing downwards. */
export const SIGNATURE_PAD = { width: 600, height: 300, strokeWidth: 5 };

export const signatureFieldsSchema = z.object({
  name: limitedText(100).min(1, 'Enter a name.'),
  /** SVG path data, to be stroked with round ends. */
  path: z.string().regex(/^M[MLQ\d .]+$/, 'Sign in the box.'),
});

export type SignatureFields = z.infer<typeof signatureFieldsSchema>;

export interface Signature extends SignatureFields {
  id: string;
  signedOn: CalendarDay;
}
