import type { ComponentType } from 'react';
import type { Viewfinder } from './camera/types';
import type { OpenDatabase, Reserve } from './database/types';
import type { DayPicker } from './day-picker/types';
import type { FileStore } from './files/types';
import type { Fonts } from './fonts/types';
import type { Feel } from './haptics/types';
import type { Images } from './images/types';
import type { Incoming } from './incoming/types';
import type { Installation } from './installation/types';
import type { PdfEngine } from './pdf/types';
import type { Pickers } from './pickers/types';
import type { Sharing } from './sharing/types';

/** Everything that the app asks of the phone or the browser. */
export interface Device {
  openDatabase: OpenDatabase;
  reserve: Reserve;
  files: FileStore;
  fonts: Fonts;
  feel: Feel;
  /** A backup that ships with the app. */
  readSample(): Promise<Uint8Array>;
  images: Images;
  incoming: Incoming;
  installation: Installation;
  pdf: PdfEngine;
  pickers: Pickers;
  sharing: Sharing;
  DayPicker: DayPicker;
  Viewfinder: Viewfinder;
  /** Hidden views that must be mounted for `pdf` and `images` to answer. */
  hosts: ComponentType[];
}
