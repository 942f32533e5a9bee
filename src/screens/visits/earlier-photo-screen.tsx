import type { ReactElement } from 'react';
import { useItem } from '../../queries/visits';
import { Absent } from '../absent';
import { PhotoPager } from '../photo-viewer/photo-pager';
import type { ScreenProps } from '../routes';

export function EarlierPhotoScreen({ route }: ScreenProps<'EarlierPhoto'>): ReactElement {
  const { itemId, photoId } = route.params;
  const item = useItem(itemId);
  if (!item) return <Absent what="photo" found={item} />;
  return <PhotoPager name="Earlier photo" photos={item.earlier?.photos ?? []} photoId={photoId} />;
}
