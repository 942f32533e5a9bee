import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Sheet } from './sheet';

export interface Wording {
  title: string;
  detail?: string;
  /** Back and a tap outside do not close it. */
  isFirm?: boolean;
  /** The label of a button, under the controls, that cancels. */
  cancel?: string;
}

/** Shows a dialog, and resolves with its answer, or null if cancelled. */
export type ShowDialog = <Answer>(
  wording: Wording,
  controls: (answer: (value: Answer | null) => void) => ReactNode,
) => Promise<Answer | null>;

export const DialogContext = createContext<ShowDialog>(() => {
  throw new Error('A dialog needs a DialogHost above it.');
});

interface Dialog extends Wording {
  key: object;
  controls: ReactNode;
  onCancel(): void;
}

/** Shows dialogs one at a time, in the order asked for. */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<Dialog[]>([]);

  const show: ShowDialog = useCallback(
    (wording, controls) =>
      new Promise((resolve) => {
        const key = {};

        function answer(value: Parameters<typeof resolve>[0]): void {
          setQueue((dialogs) => dialogs.filter((dialog) => dialog.key !== key));
          resolve(value);
        }

        Keyboard.dismiss();
        const onCancel = (): void => answer(null);
        const dialog = { ...wording, key, controls: controls(answer), onCancel };
        setQueue((dialogs) => [...dialogs, dialog]);
      }),
    [],
  );

  const [first] = queue;
  return (
    <DialogContext value={show}>
      {children}
      {first && (
        <Sheet
          title={first.title}
          detail={first.detail}
          cancel={first.cancel}
          isFirm={first.isFirm}
          onCancel={first.onCancel}
        >
          {first.controls}
        </Sheet>
      )}
    </DialogContext>
  );
}
