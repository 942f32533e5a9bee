import { z } from 'zod';
import { preparedBySchema } from './project';
import { limitedText } from './text';

export const settingsSchema = z.object({
  units: z.enum(['m', 'ft']),
  defaultPreparedBy: preparedBySchema,
  photoQuality: z.enum(['high', 'standard']),
  /** What opens when a pin is dropped. */
  afterPin: z.enum(['form', 'camera']),
  companyDetails: limitedText(300),
  paper: z.enum(['a4', 'letter']),
  emailLimitMegabytes: z.number('Enter a number from 1 to 2000.').min(1).max(2000),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  units: 'm',
  defaultPreparedBy: '',
  photoQuality: 'high',
  afterPin: 'form',
  companyDetails: '',
  paper: 'a4',
  // Encoding for email adds a third, which brings this close to the usual limit of 25 MB.
  emailLimitMegabytes: 18,
};

export type Units = Settings['units'];
export type PhotoQuality = Settings['photoQuality'];
