import type { z } from 'zod';
import { Problem } from '../domain/problem';

export function valid<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new Problem('bad-input', result.error.issues[0]!.message);
  return result.data;
}

export function found<Row>(
  row: Row | null | undefined,
  noun: 'project' | 'plan' | 'item' | 'room' | 'part' | 'reading',
): Row {
  if (row === null || row === undefined) {
    throw new Problem('not-found', `This ${noun} has been deleted`);
  }
  return row;
}
