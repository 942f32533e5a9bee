import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import type { Item } from '../../domain/item';
import { MAX_PHOTOS_PER_ITEM } from '../../domain/photo';
import type { ProjectKind } from '../../domain/project';
import { Button } from '../../ui/button';
import { useAttempt } from '../attempt';
import { CameraFrame } from '../camera-frame/camera-frame';
import { CameraSuggestions } from './camera-suggestions';
import type { DraftSession } from './draft-session';

interface Props {
  title: string;
  /** Null for a new item, which alone is offered titles. */
  item: Item | null;
  kind: ProjectKind;
  session: DraftSession;
  isAfter: boolean;
  notice: ReactNode;
  onBack(): void;
  onDetails(): unknown;
  onSave(): unknown;
  onFail(error: unknown): void;
}

/** All that a defect needs, over the live picture: shutter, title and Save. */
export function CameraView(props: Props): ReactElement {
  const { title, item, kind, session, isAfter, notice, onBack, onDetails, onSave, onFail } = props;
  const attempt = useAttempt();
  const { draft } = useSyncExternalStore(session.subscribe, session.getState);
  const { photos, arriving } = session.stage(isAfter);
  const before = isAfter ? session.stage(false).photos : [];

  return (
    <CameraFrame
      title={title}
      photos={photos}
      arriving={arriving}
      maxPhotos={MAX_PHOTOS_PER_ITEM}
      models={before.length > 0 ? before : (item?.earlier?.photos ?? [])}
      aside={<Button label="Details" icon="edit" onPress={onDetails} />}
      main={<Button label="Save" tone="main" onPress={onSave} />}
      onShoot={(shoot) => attempt(() => session.addShot(shoot, isAfter))}
      onBack={onBack}
      onFail={onFail}
    >
      {notice}
      {!item && !isAfter && <CameraSuggestions projectId={draft.projectId} kind={kind} />}
    </CameraFrame>
  );
}
