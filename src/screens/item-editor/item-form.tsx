import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { showDayOf } from '../../domain/dates';
import {
  itemFieldsSchema,
  PRIORITY_LABELS,
  STATUS_LABELS,
  type Item,
  type ItemDraft,
} from '../../domain/item';
import { useDraftActions } from '../../queries/item-drafts';
import { usePlans } from '../../queries/plans';
import { useProject } from '../../queries/projects';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { FormSegmented } from '../../ui/segmented';
import { Stack } from '../../ui/stack';
import { FormTextField } from '../../ui/text-field';
import { useAttempt, wordingOf } from '../attempt';
import { DayField } from '../day-field';
import { useLeaveGuard } from '../leave-guard';
import { useAppNavigation } from '../routes';
import { DraftSession } from './draft-session';
import { PhotosField } from './photos-field';
import { TradeField } from './trade-field';

interface Props {
  /** Null for a new item. */
  item: Item | null;
  saved: ItemDraft;
  initial: ItemDraft;
  resumed: boolean;
}

export function ItemForm({ item, saved, initial, resumed }: Props): ReactElement {
  const { projectId, itemId, placement } = saved;
  const navigation = useAppNavigation();
  const { confirm } = useDialogs();
  const attempt = useAttempt();
  const plan = usePlans(projectId)?.find(({ id }) => id === placement?.planId);
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(itemFieldsSchema),
    defaultValues: initial.fields,
    mode: 'onChange',
  });
  const project = useProject(projectId);
  // Read once: saving a new item moves the project's counter on.
  const [number, setNumber] = useState(item?.number);
  if (!number && project) setNumber(project.lastItemNumber + 1);
  const actions = useDraftActions();
  const [session] = useState(() => new DraftSession(actions, saved, initial));
  const { keepError } = useSyncExternalStore(session.subscribe, session.getState);
  const allowLeaving = useLeaveGuard(session.unsaved, () => attempt(() => session.discard()));

  const isNewPin = !item && placement !== null;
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

  const leaveAfter = (work: () => Promise<void>): Promise<void> =>
    attempt(async () => {
      await work();
      allowLeaving();
      if (navigation.isFocused()) navigation.goBack();
    });

  async function askToDelete({ number }: Item): Promise<void> {
    const sure = await confirm({
      title: `Delete item #${number}?`,
      detail: 'Its photos go with it, and its number is not used again.',
      action: 'Delete item',
    });
    if (sure) await leaveAfter(() => session.deleteItem());
  }

  return (
    <Screen
      title={number ? `Item #${number}` : ' '}
      subtitle={placement ? `On ${plan?.name ?? 'a plan'}` : 'No plan'}
      footer={
        <>
          {keepError !== null && (
            <Notice
              warning
              message={wordingOf(keepError).title}
              detail="Your changes are still here, but are not yet on this device’s storage."
            />
          )}
          <Button
            label="Save"
            tone="main"
            onPress={handleSubmit(() => leaveAfter(() => session.save()))}
          />
        </>
      }
    >
      <Stack padded>
        <FormTextField control={control} name="title" label="Title" />
        <PhotosField
          session={session}
          resumed={resumed}
          onView={(photoId) => navigation.navigate('PhotoViewer', { projectId, itemId, photoId })}
        />
        <FormTextField control={control} name="description" label="Description" multiline />
        <FormTextField
          control={control}
          name="locationNote"
          label="Location note"
          placeholder="Bedroom 2, north wall"
        />
        <TradeField projectId={projectId} control={control} />
        <FormSegmented
          control={control}
          name="priority"
          label="Priority"
          options={PRIORITY_LABELS}
        />
        <DayField optional control={control} name="dueDate" label="Due date" />
        <FormSegmented
          control={control}
          name="status"
          label="Status"
          options={STATUS_LABELS}
          hint={item?.completedAt ? `Completed ${showDayOf(item.completedAt)}` : undefined}
        />
        {item && (
          <Button label="Delete" icon="delete" tone="danger" onPress={() => askToDelete(item)} />
        )}
      </Stack>
    </Screen>
  );
}
