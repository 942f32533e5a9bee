import type { Box, Size } from '../../domain/coordinates';
import type { Weight } from '../text/font-set';
import type { TextStyle } from '../text/typesetter';

export const INK = '#14202A';
export const FAINT = '#55616B';
export const RULE = '#C4C7C7';
export const TAPE = '#29B6F2';
export const RED = '#B81F17';
export const WHITE = '#FFFFFF';

function style(weight: Weight, size: number, leading: number, colour = INK): TextStyle {
  return { weight, size, leading, colour };
}

export const TYPE = {
  coverTitle: style('display', 32, 38),
  figure: style('display', 24, 28),
  heading: style('display', 16, 21),
  title: style('bold', 11.5, 16),
  lead: style('regular', 11, 16),
  body: style('regular', 9.5, 14),
  fact: style('regular', 9, 12.5),
  tag: style('bold', 8.5, 12.5),
  label: style('regular', 7.5, 11, FAINT),
};

export const SECTION_GAP = 24;

export interface Paper extends Size {
  /** Where content goes. The footer is below it. */
  body: Box;
}

const MARGIN = 40;
const FOOTER_HEIGHT = 18;

function paperOf(width: number, height: number): Paper {
  const body = {
    x: MARGIN,
    y: MARGIN,
    width: width - 2 * MARGIN,
    height: height - 2 * MARGIN - FOOTER_HEIGHT,
  };
  return { width, height, body };
}

export const PAPERS = { a4: paperOf(595.28, 841.89), letter: paperOf(612, 792) };
