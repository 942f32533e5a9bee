export type FontName =
  | 'sans'
  | 'sansBold'
  | 'heading'
  | 'arabic'
  | 'hebrew'
  | 'thai'
  | 'devanagari'
  | 'chinese'
  | 'korean'
  | 'emoji'
  | 'math'
  | 'symbols';

/** The TrueType files that ship with the app. None is read until it is asked for. */
export interface Fonts {
  read(name: FontName): Promise<Uint8Array>;
}
