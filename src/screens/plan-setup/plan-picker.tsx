import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { showBytes } from '../../domain/text';
import type { PickedFile } from '../../platform/pickers/types';
import { useArrivals } from '../../queries/arrivals';
import { useInbox } from '../../queries/inbox';
import { usePlanActions, usePrepareImport, type PlanFile } from '../../queries/plans';
import { useDevice } from '../../queries/services';
import { Button } from '../../ui/button';
import { Waiting } from '../../ui/progress';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { SectionTape } from '../../ui/tape';
import { Text } from '../../ui/text';
import { useAttempt } from '../attempt';
import { useCamera } from '../camera';
import { useAppNavigation } from '../routes';
import { PageChooser } from './page-chooser';

const OTHER_WAYS_IN =
  Platform.OS === 'web'
    ? 'On a computer, you can also drop the file on this window.'
    : 'You can also open a plan in this app from your mail or Dropbox.';

interface Props {
  projectId: string;
  title: string;
  subtitle?: string;
  intro: string;
  /** Allows one page only, and says which is the likeliest. */
  suggestPage?(file: PlanFile): number;
  /** Offers to draw a plan. */
  onDraw?(): Promise<void>;
  /** Above the main action. */
  footer?: ReactNode;
  onPages(file: PlanFile, pages: number[]): Promise<void>;
}

/** Every way of bringing in a plan's file, and then the choice of its pages. */
export function PlanPicker(props: Props): ReactElement {
  const { projectId, title, subtitle, intro, suggestPage, onDraw, footer, onPages } = props;
  const navigation = useAppNavigation();
  const { pickers } = useDevice();
  const plans = usePlanActions(projectId);
  usePrepareImport();
  const inbox = useInbox();
  const takePhoto = useCamera();
  const attempt = useAttempt();
  const [busy, setBusy] = useState(false);
  const [manyPages, setManyPages] = useState<PlanFile | null>(null);
  useEffect(() => () => void manyPages?.close(), [manyPages]);

  function whileBusy(work: () => Promise<void>): Promise<void> {
    setBusy(true);
    return work().finally(() => setBusy(false));
  }

  const importFrom = (pick: () => Promise<PickedFile | null | undefined>): Promise<void> =>
    attempt(async () => {
      const picked = await pick();
      if (!picked) return;
      await whileBusy(async () => {
        const file = await plans.openFile(picked);
        if (file.pageCount === 1) await onPages(file, [1]).finally(file.close);
        else if (navigation.isFocused()) setManyPages(file);
        else await file.close();
      });
    });

  const { waiting, arrivals } = useArrivals();
  const ready = useIsFocused() && !busy;
  const takeArrival = useEffectEvent(() => importFrom(async () => arrivals.take()));
  useEffect(() => {
    if (waiting && ready) void takeArrival();
  }, [waiting, ready]);

  if (busy) {
    return (
      <Screen fixed title={title} subtitle={subtitle}>
        <Waiting label="Preparing the plan" />
      </Screen>
    );
  }

  if (manyPages) {
    return (
      <PageChooser
        file={manyPages}
        onlyOne={suggestPage && { suggested: suggestPage(manyPages) }}
        onBack={() => setManyPages(null)}
        onImport={(pages) => attempt(() => onPages(manyPages, pages))}
      />
    );
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        <>
          {footer}
          <Button
            label="Import PDF or JPG"
            icon="upload"
            tone="main"
            onPress={() => importFrom(pickers.pickFile)}
          />
        </>
      }
    >
      <Stack padded gap={8}>
        <Text>{intro}</Text>
        <Text colour="faint">{OTHER_WAYS_IN}</Text>
      </Stack>
      {inbox.length > 0 && <SectionTape>From your computer</SectionTape>}
      {inbox.map((entry) => (
        <Row
          key={entry.name}
          label={entry.name}
          detail={showBytes(entry.sizeBytes)}
          icon="inbox"
          onPress={() => importFrom(entry.open)}
        />
      ))}
      <SectionTape>No file?</SectionTape>
      {onDraw && (
        <Row
          label="Draw a plan"
          detail="Rooms, doors and windows, true to size"
          icon="draw"
          onPress={() => attempt(() => whileBusy(onDraw))}
        />
      )}
      <Row
        label="Photograph a paper plan"
        detail="Lay it flat and fill the frame"
        icon="camera"
        onPress={() => importFrom(async () => (await takePhoto(1))[0])}
      />
      <Row
        label="Use a photo of a plan"
        detail="From your photo library"
        icon="photos"
        onPress={() => importFrom(async () => (await pickers.choosePhotos(1))[0])}
      />
    </Screen>
  );
}
