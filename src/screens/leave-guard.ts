import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useDialogs } from '../ui/dialogs';
import { useAppNavigation } from './routes';

/**
 * Asks before unsaved changes are left. To leave after saving, call the result first.
 * `onLeave` runs only when the user leaves, not when an error or a lost tab unmounts the form.
 */
export function useLeaveGuard(unsaved: boolean, onLeave?: () => void): () => void {
  const navigation = useAppNavigation();
  const { confirm } = useDialogs();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      saved.current ||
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

  return useCallback(() => {
    saved.current = true;
  }, []);
}
