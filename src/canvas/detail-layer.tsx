import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Box, Sheet, Size } from '../domain/coordinates';
import { visiblePart } from '../domain/viewport';
import type { HeldUri } from '../platform/files/types';
import { FullPicture } from './full-picture';
import { SheetLayer } from './sheet-layer';
import type { Camera } from './use-camera';

/** Draws a region of the plan, given in plan units, as a picture of exactly this size. */
export type DrawDetail = (region: Box, sizePx: Size) => Promise<HeldUri>;

interface Detail {
  id: number;
  picture: HeldUri;
  part: Box;
  size: Size;
}

interface DetailLayerProps {
  camera: Camera;
  sheet: Sheet;
  drawDetail: DrawDetail;
}

/** What is on screen, drawn again pixel for pixel each time the camera comes to rest. */
export function DetailLayer({ camera, sheet, drawDetail }: DetailLayerProps): ReactElement {
  const { stage, settled } = camera;
  const pixelRatio = useWindowDimensions().scale;
  const [details, setDetails] = useState<Detail[]>([]);
  const queue = useRef(Promise.resolve());
  const lastId = useRef(0);
  const unreleased = useRef(new Set<Detail>());

  const draw = useEffectEvent(async (): Promise<Detail> => {
    const { region, sizePx } = visiblePart(stage, settled, sheet, pixelRatio);
    return {
      id: ++lastId.current,
      picture: await drawDetail(region, sizePx),
      part: {
        x: (region.x - sheet.x) / sheet.width,
        y: (region.y - sheet.y) / sheet.height,
        width: region.width / sheet.width,
        height: region.height / sheet.height,
      },
      size: { width: sizePx.width / pixelRatio, height: sizePx.height / pixelRatio },
    };
  });

  useEffect(() => {
    let isStale = false;
    queue.current = queue.current.then(async () => {
      if (isStale) return;
      // If this fails, the base picture still shows the plan and the next gesture tries again.
      const detail = await draw().catch(() => undefined);
      if (!detail) return;
      if (isStale) return detail.picture.release();
      unreleased.current.add(detail);
      setDetails((shown) => [...shown, detail]);
    });
    return () => {
      isStale = true;
    };
  }, [stage, settled, pixelRatio]);

  useEffect(() => {
    const held = unreleased.current;
    return () => {
      held.forEach(({ picture }) => picture.release());
      held.clear();
    };
  }, []);

  function remove(isUnwanted: (detail: Detail) => boolean): void {
    setDetails((shown) => shown.filter((detail) => !isUnwanted(detail)));
    for (const detail of [...unreleased.current].filter(isUnwanted)) {
      unreleased.current.delete(detail);
      detail.picture.release();
    }
  }

  return (
    <>
      {details.map(({ id, picture, part, size }) => (
        <SheetLayer key={id} camera={camera} part={part} size={size}>
          {/* A picture is clear until it has loaded, so the one before shows through till then. */}
          <FullPicture
            uri={picture.uri}
            onDisplay={() => remove((detail) => detail.id < id)}
            onError={() => remove((detail) => detail.id === id)}
          />
        </SheetLayer>
      ))}
    </>
  );
}
