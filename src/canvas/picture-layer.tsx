import { useState, type ReactElement } from 'react';
import { FullPicture } from './full-picture';
import { SheetLayer } from './sheet-layer';
import type { Camera } from './use-camera';

interface PictureLayerProps {
  camera: Camera;
  uri: string | null;
  previewUri?: string;
}

/** The whole sheet. A picture is clear until it has loaded, so the preview stays under it till then. */
export function PictureLayer({ camera, uri, previewUri }: PictureLayerProps): ReactElement {
  const [isShown, setIsShown] = useState(false);
  return (
    <>
      {previewUri !== undefined && !isShown && (
        <SheetLayer camera={camera} testID="plan-preview">
          <FullPicture uri={previewUri} />
        </SheetLayer>
      )}
      {uri !== null && (
        <SheetLayer camera={camera} testID="plan-picture">
          <FullPicture uri={uri} onDisplay={() => setIsShown(true)} />
        </SheetLayer>
      )}
    </>
  );
}
