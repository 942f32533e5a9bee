import { transfer } from 'comlink';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { cameraDenied } from '../../domain/problem';
import { startWorkerSession } from '../worker-session.web';
import type { EncodeShot } from './shot.worker';
import type { Shot, ViewfinderProps } from './types';

const BACK_CAMERA = { facingMode: 'environment', width: 4032, height: 3024 };

const FRAME = {
  position: 'absolute',
  inset: 0,
  margin: 'auto',
  maxHeight: '100%',
  overflow: 'hidden',
} as const;

/** Turning a 12-megapixel frame into pixels would hold the page up for a tenth of a second. */
async function grab(video: HTMLVideoElement, zoom: number): Promise<Shot> {
  const frame = new VideoFrame(video);
  const { call, end } = startWorkerSession<EncodeShot>('shot');
  return call((encode) => encode(transfer(frame, [frame]), zoom)).finally(end);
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
