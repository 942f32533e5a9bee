import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Sheet } from './sheet';

export interface Wording {
  title: string;
  detail?: string;
}

/** Shows a dialog, and resolves with its answer, or null if cancelled, once it has closed. */
export type ShowDialog = <Answer>(
  wording: Wording & { /** Back and a tap outside do not close it. */ isFirm?: boolean },
  controls: (answer: (value: Answer | null) => void) => ReactNode,
) => Promise<Answer | null>;

export const DialogContext = createContext<ShowDialog>(() => {
  throw new Error('A dialog needs a DialogHost above it.');
});

interface Dialog extends Wording {
  key: object;
  controls: ReactNode;
  closing: boolean;
  cancel(): void;
  finish(): void;
}

/** Shows dialogs one at a time, in the order asked for. */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<Dialog[]>([]);

  const show: ShowDialog = useCallback(
    (wording, controls) =>
      new Promise((resolve) => {
        const key = {};
        let given: Parameters<typeof resolve>[0] = null;

        function finish(): void {
          setQueue((dialogs) => dialogs.filter((dialog) => dialog.key !== key));
          resolve(given);
        }

        function answer(value: typeof given): void {
          given = value;
          // iOS refuses to present a picker or a share sheet while a dialog is still leaving.
          if (Platform.OS !== 'ios') return finish();
          setQueue((dialogs) =>
            dialogs.map((dialog) => (dialog.key === key ? { ...dialog, closing: true } : dialog)),
          );
        }

        Keyboard.dismiss();
        const cancel = (): void => (wording.isFirm ? undefined : answer(null));
        const dialog = { ...wording, key, controls: controls(answer), closing: false };
        setQueue((dialogs) => [...dialogs, { ...dialog, cancel, finish }]);
      }),
    [],
  );

  const [first] = queue;
  return (
    <DialogContext value={show}>
      {children}
      {first && (
        <Sheet
          visible={!first.closing}
          title={first.title}
          detail={first.detail}
          onCancel={first.cancel}
          onDismiss={first.finish}
        >
          {first.controls}
        </Sheet>
      )}
    </DialogContext>
  );
}
