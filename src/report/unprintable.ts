import type { ProjectSnapshot, ReportOptions } from '../domain/report';
import type { Fonts } from '../platform/fonts/types';
import { chooseContent, typedTexts } from './content';
import { FontSet } from './text/font-set';

/** The characters in a report that no font has, each once. They print as codes, like [U+1234]. */
export async function findUnprintable(
  snapshot: ProjectSnapshot,
  options: ReportOptions,
  fonts: Fonts,
): Promise<string[]> {
  return (await FontSet.for(typedTexts(chooseContent(snapshot, options, new Date())), fonts))
    .missing;
}
