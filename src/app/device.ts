import sample from '../../assets/sample-project.zip';
import { readAsset } from '../platform/assets/read-asset';
import { Viewfinder } from '../platform/camera/viewfinder';
import { openDatabase } from '../platform/database/database';
import { reserve } from '../platform/database/reserve';
import { DayPicker } from '../platform/day-picker/day-picker';
import { openFileStore } from '../platform/files/files';
import { fonts } from '../platform/fonts/fonts';
import { feel } from '../platform/haptics/haptics';
import { createImages } from '../platform/images/images';
import { createIncoming } from '../platform/incoming/incoming';
import { installation } from '../platform/installation/installation';
import { createPdfEngine } from '../platform/pdf/pdf';
import { pickers } from '../platform/pickers/pickers';
import { createSharing } from '../platform/sharing/sharing';
import type { Device } from '../platform/types';

export async function openDevice(): Promise<Device> {
  const files = await openFileStore();
  const pdf = createPdfEngine(fonts);
  const pictures = createImages();
  return {
    openDatabase,
    reserve,
    files,
    fonts,
    feel,
    readSample: () => readAsset(sample),
    images: pictures.images,
    incoming: createIncoming(),
    installation,
    pdf: pdf.engine,
    pickers,
    sharing: createSharing(files),
    DayPicker,
    Viewfinder,
    hosts: [pdf.Host, pictures.Host],
  };
}
