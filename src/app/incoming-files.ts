import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import type { PickedFile } from '../platform/pickers/types';
import { useArrivals } from '../queries/arrivals';
import { useDevice } from '../queries/services';
import { useAttempt } from '../screens/attempt';
import type { Routes } from '../screens/routes';

/** Screens that take a file themselves. Only a browser drops photos on an item. */
const TAKERS = ['PlanSetup', ...(Platform.OS === 'web' ? ['ItemEditor'] : [])];
/** Screens on the way to one that takes it. */
const WAITERS = ['ChooseProject', 'NewProject'];

/** Sends a file that was opened in the app, or dropped on it, to where it belongs. */
export function IncomingFiles({
  navigation,
}: {
  navigation: NavigationContainerRef<Routes>;
}): null {
  const { incoming } = useDevice();
  const { arrivals } = useArrivals();
  const attempt = useAttempt();

  useEffect(() => {
    function receive(file: PickedFile): void {
      const screen = navigation.getCurrentRoute()?.name ?? '';
      // A plan is imported one at a time, so only the last of several is kept.
      if (screen !== 'ItemEditor' || !TAKERS.includes(screen)) arrivals.clear();
      arrivals.add(file);
      if (![...TAKERS, ...WAITERS].includes(screen)) {
        navigation.dispatch(StackActions.push('ChooseProject'));
      }
    }
    return incoming.subscribe(receive, (error) => attempt(() => Promise.reject(error)));
  }, [incoming, arrivals, attempt, navigation]);

  useEffect(
    () =>
      // Going back gives the file up, or it would turn up in the next project that is opened.
      navigation.addListener('__unsafe_action__', ({ data }) => {
        if (['GO_BACK', 'POP', 'RESET'].includes(data.action.type)) arrivals.clear();
      }),
    [arrivals, navigation],
  );

  return null;
}
