import { MAX_PLAN_NAME_CHARACTERS } from '../domain/plan';
import { firstCharacters, foldName } from '../domain/text';
import type { Bookmark, PdfContents } from '../platform/pdf/types';

/** Only endings that name a type: the ".2" of "Level 1.2" is part of the name. */
const EXTENSION = /\.(pdf|jpe?g|jfif|png|hei[cf])$/i;

/** What programs call a page that nobody has named. */
const NO_TITLE = /^((blank page|page|sheet|slide|layout|model|untitled)? ?\d*|[ivx]+)$/i;
/** Some CAD programs start each label with the page's number, as in "[3] A101". */
const PAGE_PREFIX = /^\[\d+\] ?/;

const oneLine = (text: string): string => text.replace(/[\s\x00-\x1f]+/g, ' ').trim();

function nameOf(stem: string, page: number | null): string {
  const ending = page === null ? '' : `, page ${page}`;
  return firstCharacters(stem, MAX_PLAN_NAME_CHARACTERS - ending.length).trimEnd() + ending;
}

/** `page` is null for a file that has only one. */
export function planNameFor(fileName: string, page: number | null): string {
  return nameOf(oneLine(fileName.replace(EXTENSION, '')) || 'Plan', page);
}

function titleIn(text: string): string {
  const title = oneLine(text).replace(PAGE_PREFIX, '');
  return NO_TITLE.test(title) ? '' : title;
}

/** A section's bookmark, such as "Electrical", leads to its first sheet without naming it. */
function sectionsAmong(bookmarks: readonly Bookmark[]): Set<Bookmark> {
  const sections = new Set<Bookmark>();
  const above: Bookmark[] = [];
  for (const bookmark of bookmarks) {
    above.length = bookmark.depth;
    for (const parent of above) {
      if (bookmark.page !== null && bookmark.page !== parent.page) sections.add(parent);
    }
    above.push(bookmark);
  }
  return sections;
}

/** A label is often the sheet's number, and a bookmark its subject. */
function joined(label: string, bookmark: string): string {
  if (foldName(bookmark).includes(foldName(label))) return bookmark;
  return foldName(label).includes(foldName(bookmark)) ? label : `${label} ${bookmark}`;
}

/** A name for each page that the file gives a title, and null for the others. No two are alike. */
export function pageTitles({ labels, bookmarks }: PdfContents): (string | null)[] {
  const sections = sectionsAmong(bookmarks);
  const bookmarked = new Map<number | null, string>();
  for (const bookmark of bookmarks) {
    if (sections.has(bookmark) || bookmarked.get(bookmark.page)) continue;
    bookmarked.set(bookmark.page, titleIn(bookmark.title));
  }

  const titles = labels.map((label, index) =>
    nameOf(joined(titleIn(label), bookmarked.get(index + 1) ?? ''), null),
  );
  const uses = new Map<string, number>();
  for (const title of titles) uses.set(title, (uses.get(title) ?? 0) + 1);
  return titles.map((title, index) =>
    title === '' ? null : nameOf(title, uses.get(title) === 1 ? null : index + 1),
  );
}
