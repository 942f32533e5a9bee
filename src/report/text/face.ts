import { create, type Font } from 'fontkit';
import type { FontName } from '../../platform/fonts/types';

/** One code in the PDF: what it draws, and what it stands for in a search. */
export interface GlyphUse {
  /** Null draws nothing and takes no room. */
  glyphId: number | null;
  character: string;
  /** Four hex digits. */
  code: string;
  /** In thousandths of the font size. */
  width: number;
}

/** A font, and the glyphs of it that one report uses. */
export class Face {
  readonly font: Font;
  /** Thousandths of the font size in one of the font's own units. */
  readonly scale: number;
  /** In the order of their codes, which start at 1. */
  readonly uses = new Map<string, GlyphUse>();

  constructor(
    readonly name: FontName,
    bytes: Uint8Array,
  ) {
    this.font = create(bytes) as Font;
    this.scale = 1000 / this.font.unitsPerEm;
  }

  has(character: string): boolean {
    return this.font.hasGlyphForCodePoint(character.codePointAt(0)!);
  }

  /** A glyph gets a code for each character that it stands for, so copied text is as typed. */
  use(glyphId: number | null, character: string): GlyphUse {
    const key = `${glyphId} ${character}`;
    let use = this.uses.get(key);
    if (!use) {
      const code = (this.uses.size + 1).toString(16).padStart(4, '0');
      const advance = glyphId === null ? 0 : this.font.getGlyph(glyphId).advanceWidth;
      use = { glyphId, character, code, width: Math.round(advance * this.scale) };
      this.uses.set(key, use);
    }
    return use;
  }
}
