/**
 * Names a stored file, such as `V1StGXR8Z5jdHi6B.jpg`. It holds no folder, because iOS moves the
 * app's folder at every update. A file never changes once it has a key.
 */
export type FileKey = string;

export type NewFileKey = (extension: 'jpg' | 'tiles' | 'pdf' | 'zip' | 'csv' | 'xlsx') => FileKey;
