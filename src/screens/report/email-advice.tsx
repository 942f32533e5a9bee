import type { ReactElement } from 'react';
import { IconButton } from '../../ui/icon-button';
import { Notice } from '../../ui/notice';

/** For a rental record that has just been exported. */
export function EmailAdvice({ onDismiss }: { onDismiss?(): void }): ReactElement {
  return (
    <Notice
      message="Email it today"
      detail="Send it to the other party and to yourself, so that you each have a dated copy."
      action={onDismiss && <IconButton label="Dismiss" icon="close" onPress={onDismiss} />}
    />
  );
}
