const keys = (...lines: string[]): ReadonlySet<string> => new Set(lines.join(' ').split(' '));

/**
 * The dictionary keys that decide how a page looks. Every other key is left behind, since metadata
 * and an application's private data can go by any name.
 */
export const DRAWING_KEYS = keys(
  'Type Subtype Filter DecodeParms',
  // Filters
  'Predictor Colors Columns Rows EarlyChange K EndOfLine EncodedByteAlign EndOfBlock BlackIs1',
  'DamagedRowsBeforeError JBIG2Globals ColorTransform',
  // Images and forms
  'Width Height ColorSpace BitsPerComponent Intent ImageMask Mask Decode Interpolate SMask Matte',
  'SMaskInData FormType BBox Matrix Group S CS I G BC',
  // Colours
  'N Alternate Range WhitePoint BlackPoint Gamma Colorants Process Components',
  // Graphics states
  'LW LC LJ ML D RI OP op OPM BG BG2 UCR UCR2 TR TR2 FL SM SA BM CA ca AIS TK',
  // Patterns, shadings and functions
  'PatternType PaintType TilingType XStep YStep Shading ExtGState ShadingType Background AntiAlias',
  'Domain Function Coords Extend BitsPerCoordinate BitsPerFlag VerticesPerRow FunctionType Size',
  'BitsPerSample Order Encode C0 C1 Functions Bounds',
  // Fonts
  'BaseFont FirstChar LastChar Widths FontDescriptor Encoding ToUnicode BaseEncoding Differences',
  'DescendantFonts CIDSystemInfo Registry Ordering Supplement DW W CIDToGIDMap FontBBox FontMatrix',
  'CharProcs FontName FontFamily FontStretch FontWeight Flags ItalicAngle Ascent Descent Leading',
  'CapHeight XHeight StemV StemH AvgWidth MaxWidth MissingWidth FontFile FontFile2 FontFile3',
  'Length1 Length2 Length3',
);

/** Dictionaries whose own keys are names that the file chose. */
export const NAME_TABLES = keys('CharProcs Colorants');

/** Operators that tag content. Tags hold layer names and alternative text, and paint nothing. */
export const TAG_OPERATORS = keys('BMC BDC EMC MP DP');

export const OPERATORS = keys(
  'w J j M d ri i gs q Q cm m l c v y h re S s f F f* B B* b b* n W W* BT ET Tc Tw Tz TL Tf Tr Ts',
  `Td TD Tm T* Tj TJ ' " d0 d1 CS cs SC SCN sc scn G g RG rg K k sh BI ID Do BX EX`,
  ...TAG_OPERATORS,
);
