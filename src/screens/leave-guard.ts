import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useDialogs } from '../ui/dialogs';
import { useAppNavigation } from './routes';

/**
 * Asks before unsaved changes are left. To leave after saving, await the save through the result.
 * `onLeave` runs only when the user leaves, not when an error or a lost tab unmounts the form.
 */
export function useLeaveGuard(
  unsaved: boolean,
  onLeave?: () => void,
): <Result>(saving: Promise<Result>) => Promise<Result> {
  const navigation = useAppNavigation();
  const { confirm } = useDialogs();
  const stage = useRef<'editing' | 'saving' | 'saved'>('editing');

  usePreventRemove(unsaved, async ({ data }) => {
    // The form is about to leave by itself, and a question would outlive it.
    if (stage.current === 'saving') return;
    const leave =
      stage.current === 'saved' ||
      (await confirm({
        title: 'Discard changes?',
        detail: 'What you changed here has not been saved.',
        action: 'Discard',
        cancel: 'Keep editing',
      }));
    if (!leave) return;
    onLeave?.();
    navigation.dispatch(data.action);
  });

  useEffect(
    () => (unsaved || !onLeave ? undefined : navigation.addListener('beforeRemove', onLeave)),
    [unsaved, onLeave, navigation],
  );

  return useCallback(async (saving) => {
    stage.current = 'saving';
    try {
      const result = await saving;
      stage.current = 'saved';
      return result;
    } catch (error) {
      stage.current = 'editing';
      throw error;
    }
  }, []);
}
