import type { ClockTime } from '../../domain/dates';
import type { OpenFile } from '../files/types';

/** A file from outside the app. Releasing it deletes any copy that the picker made. */
export interface PickedFile extends OpenFile {
  name: string;
  /** Only on a photo that the camera has just taken. */
  shutterTime?: ClockTime;
}

/** Cancelling resolves with null or an empty list. */
export interface Pickers {
  /** Offers every file: its content decides what it is. */
  pickFile(): Promise<PickedFile | null>;
  /** A browser cannot hold the user to the limit, so there may be more. */
  choosePhotos(limit: number): Promise<PickedFile[]>;
  /** Rejects with the `camera-denied` problem. */
  takePhoto(): Promise<PickedFile | null>;
  /** Android can end the app while a picker is open. This gives what was picked, once. */
  recoverPhotos(): Promise<PickedFile[]>;
  /** Deletes the copies that the pickers left when the app was ended. */
  forget(): Promise<void>;
  /** Null in a browser, which has no link to its settings. */
  openSystemSettings: (() => Promise<void>) | null;
}
