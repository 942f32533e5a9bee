import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { itemFieldsSchema, type Item, type ItemDraft } from '../../domain/item';
import { WORDS } from '../../domain/words';
import { useDraftActions } from '../../queries/item-drafts';
import { usePlans } from '../../queries/plans';
import { useProject } from '../../queries/projects';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { useAttempt, wordingOf } from '../attempt';
import { useLeaveGuard } from '../leave-guard';
import { ClaimPanel } from '../returned-report/claim-panel';
import { useAppNavigation } from '../routes';
import { EarlierPhotos } from '../visits/earlier-photos';
import { CameraView } from './camera-view';
import { CloseOut } from './close-out';
import { DraftSession } from './draft-session';
import { ItemButtons } from './item-buttons';
import { ItemFields } from './item-fields';
import { ItemHistory } from './item-history';
import { useShareSession } from './open-drafts';
import { usePhotoSources } from './photo-sources';
import { PhotosField } from './photos-field';
import { useRoomName } from './room-name';

interface Props {
  /** Null for a new item. */
  item: Item | null;
  saved: ItemDraft;
  initial: ItemDraft;
  resumed: boolean;
  opensCamera: boolean;
}

/** One draft, shown as a form or through the camera. */
export function ItemForm({ item, saved, initial, resumed, opensCamera }: Props): ReactElement {
  const { projectId, itemId, placement } = saved;
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const plan = usePlans(projectId)?.find(({ id }) => id === placement?.planId);
  const form = useForm({
    resolver: zodResolver(itemFieldsSchema),
    defaultValues: initial.fields,
    mode: 'onChange',
  });
  const { handleSubmit, subscribe } = form;

  const project = useProject(projectId);
  const kind = project?.kind ?? 'defects';
  // Read once: saving a new item moves the project's counter on.
  const [number, setNumber] = useState(item?.number);
  if (!number && project) setNumber(project.lastItemNumber + 1);
  const title = number ? `Item #${number}` : ' ';

  const actions = useDraftActions();
  const [session] = useState(() => new DraftSession(actions, saved, initial));
  const { keepError } = useSyncExternalStore(session.subscribe, session.getState);
  const allowLeavingAfter = useLeaveGuard(session.unsaved, () => attempt(() => session.discard()));
  const photos = usePhotoSources(session, resumed);
  const [camera, setCamera] = useState(opensCamera ? { isAfter: false } : null);
  useShareSession(itemId, session);

  const isNewPin = !item && placement !== null;
  useRoomName(session, form, isNewPin);
  useEffect(() => {
    // A pin that has just been dropped is already worth keeping.
    if (isNewPin) void session.keep();
  }, [isNewPin, session]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void session.change({ fields: { ...values } }),
      }),
    [subscribe, session],
  );

  const leaveAfter = (work: () => Promise<void>, leave = navigation.goBack): Promise<void> =>
    attempt(async () => {
      await allowLeavingAfter(work());
      if (navigation.isFocused()) leave();
    });

  const closeCamera = (): Promise<void> => session.arrived().then(() => setCamera(null));
  const save = handleSubmit(() => leaveAfter(() => session.save()), closeCamera);

  function confirmFixed(): Promise<void> {
    form.setValue('status', 'complete');
    return save();
  }

  const photosField = (isAfter: boolean): ReactElement => (
    <PhotosField
      session={session}
      isAfter={isAfter}
      onTake={() => setCamera({ isAfter })}
      onChoose={() => photos.choose(isAfter)}
      onView={(photoId) => navigation.navigate('PhotoViewer', { projectId, itemId, photoId })}
    />
  );

  const unkept = keepError !== null && (
    <Notice
      warning
      message={wordingOf(keepError).title}
      detail="Your changes are still here, but are not yet on this device’s storage."
    />
  );

  return (
    <FormProvider {...form}>
      {camera ? (
        <CameraView
          title={title}
          session={session}
          isAfter={camera.isAfter}
          item={item}
          kind={kind}
          notice={unkept}
          onBack={opensCamera && !camera.isAfter ? navigation.goBack : closeCamera}
          onDetails={closeCamera}
          onSave={save}
          onFail={(error) => {
            setCamera(null);
            photos.withoutViewfinder(error, camera.isAfter);
          }}
        />
      ) : (
        <Screen
          title={title}
          subtitle={placement ? `On ${plan?.name ?? 'a plan'}` : 'No plan'}
          footer={
            <>
              {unkept}
              <Button label="Save" tone="main" onPress={save} />
            </>
          }
        >
          <Stack padded>
            {item && WORDS[kind].hasTrades && <ClaimPanel item={item} onConfirm={confirmFixed} />}
            <ItemFields projectId={projectId} kind={kind} item={item}>
              {item?.earlier && <EarlierPhotos item={item} height={104} />}
              {photosField(false)}
            </ItemFields>
            <CloseOut kind={kind} hasAfterPhotos={session.stage(true).photos.length > 0}>
              {photosField(true)}
            </CloseOut>
            {item && <ItemHistory itemId={itemId} kind={kind} />}
            <ItemButtons
              item={item}
              draft={saved}
              onSaveThen={(leave) => handleSubmit(() => leaveAfter(() => session.save(), leave))()}
              onDelete={() => leaveAfter(() => session.deleteItem())}
            />
          </Stack>
        </Screen>
      )}
    </FormProvider>
  );
}
