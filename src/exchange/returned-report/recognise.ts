import { FORM_ID_START, REPORT_CREATOR } from '../../domain/report-form';
import type { ByteSource } from '../../platform/files/types';

const END_BYTES = 4096;
/** A viewer that writes the file anew puts its description last, just before the table of objects. */
const DESCRIPTION_BYTES = 16_384;

const hexOf = (text: string): string =>
  [...text].map((letter) => letter.charCodeAt(0).toString(16)).join('');
const REPORT_SIGNS = new RegExp(
  `/ID\\s*\\[\\s*(\\(${FORM_ID_START}|<${hexOf(FORM_ID_START)})|\\(${REPORT_CREATOR}\\)`,
  'i',
);

async function textBefore(file: ByteSource, end: number, length: number): Promise<string> {
  const stop = Math.min(end, file.sizeBytes);
  const start = Math.max(0, stop - length);
  return stop > start ? String.fromCharCode(...(await file.read(start, stop - start))) : '';
}

export interface Glance {
  isPdf: boolean;
  /** False for a PDF that stops before its end marker. */
  isWhole: boolean;
  /** Whether this app made it, whatever has saved it since. */
  isReport: boolean;
}

/** Reads at most 24 kB and parses nothing, so that a plan of any size is not held up. */
export async function glanceAt(file: ByteSource): Promise<Glance> {
  const head = await textBefore(file, END_BYTES, END_BYTES);
  if (!head.includes('%PDF-') || head.startsWith('PK'))
    return { isPdf: false, isWhole: false, isReport: false };

  const tail = await textBefore(file, file.sizeBytes, END_BYTES);
  const afterMarker = tail.slice(tail.lastIndexOf('%%EOF'));
  const isWhole = tail.includes('%%EOF') && !afterMarker.includes('obj');
  const tableAt = Number([...tail.matchAll(/startxref\s+(\d+)/g)].at(-1)?.[1] ?? 0);
  // A table that is a stream starts with the file's id, so a little of it is read too.
  const isReport =
    REPORT_SIGNS.test(head + tail) ||
    REPORT_SIGNS.test(await textBefore(file, tableAt + 1024, DESCRIPTION_BYTES));
  return { isPdf: true, isWhole, isReport };
}
