import type { ReactElement } from 'react';
import type { FileKey } from '../domain/file-key';
import { useFileUri } from '../queries/held';
import { Picture } from '../ui/picture';

interface Props {
  fileKey: FileKey | null;
  fit: 'cover' | 'contain';
}

export function StoredPicture({ fileKey, fit }: Props): ReactElement {
  return <Picture uri={useFileUri(fileKey)} fit={fit} />;
}
