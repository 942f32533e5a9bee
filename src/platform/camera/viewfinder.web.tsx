import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { cameraDenied } from '../../domain/problem';
import { bytesOf } from '../images/canvas-pictures';
import type { Shot, ViewfinderProps } from './types';

const BACK_CAMERA = { facingMode: 'environment', width: 4032, height: 3024 };

const FRAME = {
  position: 'absolute',
  inset: 0,
  margin: 'auto',
  maxHeight: '100%',
  overflow: 'hidden',
} as const;

/** Few browsers can zoom a lens, so a zoomed shot is the middle of the frame. */
async function grab(video: HTMLVideoElement, zoom: number): Promise<Shot> {
  const width = Math.round(video.videoWidth / zoom);
  const height = Math.round(video.videoHeight / zoom);
  const [x, y] = [(video.videoWidth - width) / 2, (video.videoHeight - height) / 2];
  const frame = await createImageBitmap(video, x, y, width, height);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('bitmaprenderer')!.transferFromImageBitmap(frame);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return { bytes: await bytesOf(jpeg), sizePx: { width, height } };
}

export function Viewfinder(props: ViewfinderProps): ReactElement {
  const { ref, zoomStep, isTorchOn, onReady, onFail } = props;
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  const hasTorch = !!track && 'torch' in track.getSettings();
  const zoom = 2 ** zoomStep;
  const fail = useEffectEvent(onFail);

  useEffect(() => {
    let isWanted = true;
    const opening = navigator.mediaDevices.getUserMedia({ video: BACK_CAMERA });
    opening.then(
      (stream) => {
        if (!isWanted) return;
        video.current!.srcObject = stream;
        setTrack(stream.getVideoTracks()[0]);
      },
      (error: Error) => isWanted && fail(error.name === 'NotAllowedError' ? cameraDenied() : error),
    );
    return () => {
      isWanted = false;
      opening.then((stream) => stream.getTracks().forEach((one) => one.stop())).catch(() => {});
    };
  }, []);

  useEffect(() => {
    const torch = { torch: isTorchOn } as MediaTrackConstraintSet;
    if (hasTorch) track.applyConstraints({ ...BACK_CAMERA, advanced: [torch] }).catch(() => {});
  }, [track, hasTorch, isTorchOn]);

  useImperativeHandle(ref, () => ({ shoot: () => grab(video.current!, zoom) }));

  return (
    // In the picture's own shape, so that a zoom shows exactly what a shot will hold.
    <div style={{ ...FRAME, aspectRatio }}>
      <video
        ref={video}
        aria-hidden
        autoPlay
        muted
        playsInline
        onPlaying={() => onReady({ hasTorch })}
        onResize={({ currentTarget }) =>
          setAspectRatio(currentTarget.videoWidth / currentTarget.videoHeight || 1)
        }
        style={{ display: 'block', width: '100%', scale: zoom }}
      />
    </div>
  );
}
