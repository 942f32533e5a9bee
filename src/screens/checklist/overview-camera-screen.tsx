import { useEffect, useRef, type ReactElement } from 'react';
import { MAX_OVERVIEW_PHOTOS, overviewsOf, roomIn } from '../../domain/checklist';
import { isProblem } from '../../domain/problem';
import { countOf } from '../../domain/text';
import { useChecklist } from '../../queries/checklist';
import { useOverviewIntake } from '../../queries/overview-intake';
import { Button } from '../../ui/button';
import { FloatingHint } from '../../ui/floating';
import { Absent } from '../absent';
import { useAttempt } from '../attempt';
import { useCamera, useDeniedCamera } from '../camera';
import { CameraFrame } from '../camera-frame/camera-frame';
import type { ScreenProps } from '../routes';

function hintFor(saved: number, arriving: number, earlier: number): string {
  const next = saved + arriving + 1;
  if (next <= earlier) return `Match earlier photo ${next} of ${earlier}`;
  return saved === 0 ? 'Each photo is saved as you take it' : `${countOf(saved, 'photo')} saved`;
}

export function OverviewCameraScreen({
  route,
  navigation,
}: ScreenProps<'OverviewCamera'>): ReactElement {
  const { projectId, roomId } = route.params;
  const checklist = useChecklist(projectId);
  const { arriving, addShot, addFiles, develop } = useOverviewIntake(projectId, roomId);
  const systemCamera = useCamera();
  const explain = useDeniedCamera();
  const attempt = useAttempt();
  const lastShot = useRef(Promise.resolve());
  useEffect(() => () => void lastShot.current.then(develop), [develop]);

  const photos = checklist && overviewsOf(checklist, roomId);
  if (!photos) return <Absent what="room" found={checklist && null} />;
  const models = overviewsOf(checklist.earlier, roomId) ?? [];
  const space = MAX_OVERVIEW_PHOTOS - photos.length;

  async function close(): Promise<void> {
    // A shot that is waiting its turn still needs the viewfinder.
    await lastShot.current;
    if (navigation.isFocused()) navigation.goBack();
  }

  function doWithout(error: unknown): void {
    const pick = isProblem(error, 'camera-denied') ? explain : systemCamera;
    void close();
    void attempt(() => pick(space).then(addFiles));
  }

  return (
    <CameraFrame
      title={roomIn(checklist, roomId)?.name ?? 'Readings'}
      photos={photos}
      arriving={arriving}
      maxPhotos={MAX_OVERVIEW_PHOTOS}
      models={models}
      main={<Button label="Done" tone="main" onPress={close} />}
      onShoot={(shoot) => {
        lastShot.current = attempt(() => addShot(shoot));
      }}
      onBack={close}
      onFail={doWithout}
    >
      <FloatingHint>{hintFor(photos.length, arriving, models.length)}</FloatingHint>
    </CameraFrame>
  );
}
