import { z } from 'zod';
import { preparedBySchema } from './project';

export const settingsSchema = z.object({
  units: z.enum(['m', 'ft']),
  defaultPreparedBy: preparedBySchema,
  photoQuality: z.enum(['high', 'standard']),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Units = Settings['units'];
export type PhotoQuality = Settings['photoQuality'];
