import type { OpenFile } from '../files/types';

/** A file from outside the app. Releasing it deletes any copy that the picker made. */
export interface PickedFile extends OpenFile {
  name: string;
}

/** Cancelling resolves with null or an empty list. */
export interface Pickers {
  /** Offers every file: its content decides what it is. */
  pickFile(): Promise<PickedFile | null>;
  choosePhotos(limit: number): Promise<PickedFile[]>;
  /** Rejects with the `camera-denied` problem. */
  takePhoto(): Promise<PickedFile | null>;
  /** Null in a browser, which has no link to its settings. */
  openSystemSettings: (() => Promise<void>) | null;
}
