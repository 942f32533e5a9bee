import { useCallback, type ReactElement } from 'react';
import type { HeldUri } from '../platform/files/types';
import { useHeld } from '../queries/held';
import { Picture } from '../ui/picture';
import { Waiting } from '../ui/progress';
import { Text } from '../ui/text';

interface Props {
  page: number;
  draw(page: number, unwanted: AbortSignal): Promise<HeldUri>;
}

/** A page of a PDF, drawn when it comes into view. It fills its parent. */
export function PagePicture({ page, draw }: Props): ReactElement {
  const { value, error } = useHeld(useCallback((unwanted) => draw(page, unwanted), [draw, page]));
  if (error) {
    return (
      <Text variant="note" colour="faint" centred>
        This page can’t be shown.
      </Text>
    );
  }
  return value ? <Picture uri={value.uri} fit="contain" /> : <Waiting label="Drawing" />;
}
