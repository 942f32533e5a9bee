import { use, useCallback, useEffect, useState, type ReactElement } from 'react';
import { DialogContext } from './dialog-host';
import { Progress } from './progress';

type Work<Result> = (watcher: {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}) => Promise<Result>;

interface Props {
  begin(onProgress: (fraction: number) => void): void;
  onCancel(): void;
}

function Running({ begin, onCancel }: Props): ReactElement {
  const [fraction, setFraction] = useState(0);
  // Only once it is showing, so that no work runs without its Cancel button.
  useEffect(() => begin((done) => setFraction(Math.floor(done * 100) / 100)), [begin]);
  return <Progress label="Working" fraction={fraction} onCancel={onCancel} />;
}

/** Runs long work under a dialog that only its Cancel button stops. */
export function useProgressDialog(): <Result>(
  title: string,
  work: Work<Result>,
) => Promise<Result> {
  const show = use(DialogContext);
  return useCallback(
    async <Result,>(title: string, work: Work<Result>) => {
      const cancelling = new AbortController();
      let running: Promise<Result> | undefined;
      await show({ title, isFirm: true }, (answer) => {
        const close = (): void => answer(null);
        const begin: Props['begin'] = (onProgress) => {
          running ??= work({ signal: cancelling.signal, onProgress });
          running.then(close, close);
        };
        return <Running begin={begin} onCancel={() => cancelling.abort()} />;
      });
      return running!;
    },
    [show],
  );
}
