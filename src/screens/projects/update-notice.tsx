import { useEffect, useState, type ReactElement } from 'react';
import { useDevice } from '../../queries/services';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Stack } from '../../ui/stack';

/** Offered only on the Projects tab, where no form is open to be lost in the reload. */
export function UpdateNotice(): ReactElement | null {
  const { installation } = useDevice();
  const [update, setUpdate] = useState<{ apply(): void }>();
  useEffect(() => installation.onUpdateReady((apply) => setUpdate({ apply })), [installation]);

  if (!update) return null;
  return (
    <Stack padded>
      <Notice
        message="A new version is ready."
        action={<Button label="Update" tone="plain" onPress={update.apply} />}
      />
    </Stack>
  );
}
