import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScenePicture } from '../canvas/scene-picture';
import { fitInside } from '../domain/coordinates';
import { markupScene, photoSheet } from '../domain/markup';
import type { Photo } from '../domain/photo';
import { StoredPicture } from './stored-picture';

interface Props {
  photo: Photo;
  whole?: boolean;
  /** Its thumbnail is sharp enough. */
  small?: boolean;
}

/** A photo with its marks. It fills its parent, which must be square, or for `whole` of its shape. */
export function PhotoTile({ photo, whole, small }: Props): ReactElement {
  const sheet = photoSheet(photo);
  return (
    <>
      <StoredPicture fileKey={small ? photo.thumbnailKey : photo.printKey} fit="cover" />
      {photo.markup && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <ScenePicture
            scene={markupScene(photo.markup.marks, sheet)}
            region={whole ? sheet : fitInside({ width: 1, height: 1 }, sheet)}
            unitsPerPoint={1}
          />
        </View>
      )}
    </>
  );
}
