import type { Face } from '../text/face';
import { utf16Hex, writeObject, type Doc, type Ref } from './pdf-objects';

/** The most entries that one block of a CMap may hold. */
const CMAP_BLOCK = 100;
const SYMBOLIC = 4;

/**
 * Writes the glyphs that the report uses. pdfkit's own embedding gives a glyph only one meaning,
 * which makes shaped text unsearchable.
 */
export function embedFace(doc: Doc, face: Face): Ref {
  const { font, scale } = face;
  const uses = [...face.uses.values()];
  const subset = font.createSubset();
  const blank = font.glyphForCodePoint(0x20).id;

  const glyphOfCode = new DataView(new ArrayBuffer(2 * (uses.length + 1)));
  uses.forEach(({ glyphId }, index) => {
    glyphOfCode.setUint16(2 * (index + 1), subset.includeGlyph(glyphId ?? blank));
  });

  const program = subset.encode();
  const name = `REPORT+${font.postscriptName}`;
  const { minX, minY, maxX, maxY } = font.bbox;
  const descriptor = writeObject(doc, {
    Type: 'FontDescriptor',
    FontName: name,
    Flags: SYMBOLIC,
    FontBBox: [minX, minY, maxX, maxY].map((edge) => edge * scale),
    ItalicAngle: 0,
    Ascent: font.ascent * scale,
    Descent: font.descent * scale,
    CapHeight: font.capHeight * scale,
    StemV: 0,
    FontFile2: writeObject(doc, { Length1: program.length }, program),
  });
  const ascii = (text: string): Uint8Array => new TextEncoder().encode(text);

  return writeObject(doc, {
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: name,
    Encoding: 'Identity-H',
    ToUnicode: writeObject(doc, {}, toUnicode(face)),
    DescendantFonts: [
      writeObject(doc, {
        Type: 'Font',
        Subtype: 'CIDFontType2',
        BaseFont: name,
        CIDSystemInfo: { Registry: ascii('Adobe'), Ordering: ascii('Identity'), Supplement: 0 },
        FontDescriptor: descriptor,
        W: [1, uses.map(({ width }) => width)],
        CIDToGIDMap: writeObject(doc, {}, new Uint8Array(glyphOfCode.buffer)),
      }),
    ],
  });
}

function toUnicode(face: Face): string {
  const entries = [...face.uses.values()].map(
    ({ code, character }) => `<${code}> <${utf16Hex(character)}>`,
  );
  const blocks: string[] = [];
  for (let start = 0; start < entries.length; start += CMAP_BLOCK) {
    const block = entries.slice(start, start + CMAP_BLOCK);
    blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}
