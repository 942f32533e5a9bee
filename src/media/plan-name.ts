import { MAX_PLAN_NAME_CHARACTERS } from '../domain/plan';
import { firstCharacters } from '../domain/text';

/** Only endings that name a type: the ".2" of "Level 1.2" is part of the name. */
const EXTENSION = /\.(pdf|jpe?g|jfif|png|hei[cf])$/i;

/** `page` is null for a file that has only one. */
export function planNameFor(fileName: string, page: number | null): string {
  const ending = page === null ? '' : `, page ${page}`;
  const stem = fileName.replace(EXTENSION, '').replace(/\s+/g, ' ').trim() || 'Plan';
  return firstCharacters(stem, MAX_PLAN_NAME_CHARACTERS - ending.length).trimEnd() + ending;
}
