import type { Box, Size } from '../../domain/coordinates';
import type { RoomMap } from '../../domain/rooms/room-map';
import type { ByteSource, HeldUri } from '../files/types';
import type { JpegRequest } from '../images/types';

export interface Bookmark {
  title: string;
  /** Null if it leads to no page of this file. */
  page: number | null;
  /** How many bookmarks it lies under. */
  depth: number;
}

/** What a file calls its pages. */
export interface PdfContents {
  /** One for each page, empty where it has none. */
  labels: string[];
  /** In the order that a viewer lists them. */
  bookmarks: Bookmark[];
}

/**
 * Pages count from 1, and look as in a viewer: rotated, cropped, on white, with annotations and
 * form fields, and without hidden layers.
 */
export interface PdfDocument {
  pageCount: number;
  contents(): Promise<PdfContents>;
  /** In points. */
  pageSize(page: number): Promise<Size>;
  /** For the screen. The region is in points from the page's top left corner. */
  draw(page: number, region: Box, sizePx: Size): Promise<HeldUri>;
  /** The whole page, drawn once at the first and largest size, and shrunk for the others. */
  toJpegs(page: number, requests: readonly JpegRequest[]): Promise<Uint8Array[]>;
  /**
   * Searches for a moment, so that drawing is not held up, and gives null until it has finished.
   * Using another page in between starts the search again.
   */
  findRooms(page: number): Promise<RoomMap | null>;
  /** Gives the memory back. Work that is under way may reject with the `cancelled` problem. */
  close(): Promise<void>;
}

export interface PdfEngine {
  /** Gets ready for the next `open`. Call the result once that is no longer expected. */
  warmUp(): () => void;
  /**
   * Rejects with the `bad-input` problem if the file is damaged or needs a password. Keep the source
   * open until the document is closed: a phone reads it again if its web view restarts.
   */
  open(source: ByteSource): Promise<PdfDocument>;
}
