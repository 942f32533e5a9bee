import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { isProblem } from '../domain/problem';
import type { PickedFile } from '../platform/pickers/types';
import { useArrivals } from '../queries/arrivals';
import { useBackupActions } from '../queries/backups';
import { useReturnedReportActions } from '../queries/returned-reports';
import { useDevice } from '../queries/services';
import { useAttempt, wordingOf } from '../screens/attempt';
import { useBackups } from '../screens/backup/backups';
import { useOpenReturned } from '../screens/returned-report/open-returned';
import type { Routes } from '../screens/routes';
import { useDialogs } from '../ui/dialogs';

/** Screens that take a file themselves. Only a browser drops photos on an item. */
const TAKERS = [
  'PlanSetup',
  'ReplacePlan',
  'ImportList',
  ...(Platform.OS === 'web' ? ['ItemEditor'] : []),
];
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
  const { isBackup } = useBackupActions();
  const { restore } = useBackups();
  const { isOwnReport } = useReturnedReportActions();
  const openReturned = useOpenReturned();
  const { confirm } = useDialogs();
  const attempt = useAttempt();

  useEffect(() => {
    /** False if it has no answers to show, and the user wants it as a plan after all. */
    async function takeAsReport(file: PickedFile): Promise<boolean> {
      try {
        navigation.dispatch(StackActions.push('ReturnedReport', await openReturned(file)));
      } catch (error) {
        if (!isProblem(error, 'no-form')) {
          file.release();
          throw error;
        }
        const offer = { ...wordingOf(error), action: 'Use it as a plan', cancel: 'Close' };
        if (await confirm({ ...offer, tone: 'outline' })) return false;
      }
      file.release();
      return true;
    }

    async function receive(file: PickedFile): Promise<void> {
      if (await isBackup(file)) {
        const question = { title: 'Restore this backup?', detail: file.name, action: 'Restore' };
        if (await confirm({ ...question, tone: 'main' })) await restore(async () => file);
        else file.release();
        return;
      }
      if ((await isOwnReport(file)) && (await takeAsReport(file))) return;
      const screen = navigation.getCurrentRoute()?.name ?? '';
      // A plan is imported one at a time, so only the last of several is kept.
      if (screen !== 'ItemEditor' || !TAKERS.includes(screen)) arrivals.clear();
      arrivals.add(file);
      if (![...TAKERS, ...WAITERS].includes(screen)) {
        navigation.dispatch(StackActions.push('ChooseProject'));
      }
    }
    // One after another, so that photos keep the order in which they were dropped.
    let last = Promise.resolve();
    const queue = (file: PickedFile): void => {
      last = last.then(() => attempt(() => receive(file)));
    };
    return incoming.subscribe(queue, (error) => attempt(() => Promise.reject(error)));
  }, [
    incoming,
    arrivals,
    attempt,
    navigation,
    isBackup,
    confirm,
    restore,
    isOwnReport,
    openReturned,
  ]);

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
