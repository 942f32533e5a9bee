import { load } from 'exifreader';
import { calendarDaySchema, type ClockTime } from '../domain/dates';

const EXIF_TIME = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T]((?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d)/;
const EXIF_OFFSET = /^[+-](?:0\d|1[0-4]):[0-5]\d$/;

/** A camera whose clock was never set writes zeros, or a day at the start of 1970 or 1980. */
const EARLIEST_DAY = '1980-01-07';

function readTimeTags(bytes: Uint8Array): { time?: string; offset?: string } {
  try {
    const { exif } = load(bytes, {
      expanded: true,
      includeTags: { exif: ['DateTimeOriginal', 'OffsetTimeOriginal'] },
    });
    return {
      time: exif?.DateTimeOriginal?.description,
      offset: exif?.OffsetTimeOriginal?.description,
    };
  } catch {
    // Missing or broken metadata is no reason to refuse a photo.
    return {};
  }
}

/** When the file itself says that it was taken. */
export function readCaptureTime(bytes: Uint8Array): ClockTime | null {
  const { time = '', offset = '' } = readTimeTags(bytes);
  const match = EXIF_TIME.exec(time);
  if (!match) return null;

  const day = match.slice(1, 4).join('-');
  if (day < EARLIEST_DAY || !calendarDaySchema.safeParse(day).success) return null;
  return `${day}T${match[4]}${EXIF_OFFSET.test(offset) ? offset : ''}`;
}
