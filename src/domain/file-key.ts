/**
 * Names a stored file, such as `V1StGXR8Z5jdHi6B.jpg`. It holds no folder, because iOS moves the
 * app's folder at every update. A file never changes once it has a key.
 */
export type FileKey = string;

const MEDIA_TYPES = {
  jpg: 'image/jpeg',
  tiles: '',
  pdf: 'application/pdf',
  zip: 'application/zip',
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

type Extension = keyof typeof MEDIA_TYPES;

export type NewFileKey = (extension: Extension) => FileKey;

export function extensionOf(key: FileKey): Extension {
  return key.slice(key.lastIndexOf('.') + 1) as Extension;
}

export function mediaTypeOf(key: FileKey): string {
  return MEDIA_TYPES[extensionOf(key)];
}
