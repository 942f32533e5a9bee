import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { named } from '../../domain/checklist';
import {
  newReadingSchema,
  READING_KINDS,
  READING_WORDS,
  READINGS_TITLE,
  type ReadingKind,
} from '../../domain/readings';
import { useChecklist, useChecklistActions } from '../../queries/checklist';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs';
import { Screen } from '../../ui/screen';
import { SectionTape } from '../../ui/tape';
import { GUTTER } from '../../ui/theme';
import { Absent } from '../absent';
import { useAttempt } from '../attempt';
import type { ScreenProps } from '../routes';
import { OverviewPhotos } from './overview-photos';
import { ReadingRow } from './reading-row';

export function ReadingsScreen({ route, navigation }: ScreenProps<'Readings'>): ReactElement {
  const { projectId } = route.params;
  const checklist = useChecklist(projectId);
  const { addReading } = useChecklistActions(projectId);
  const { prompt } = useDialogs();
  const attempt = useAttempt();
  if (!checklist) return <Absent what="project" found={checklist} />;
  const { readings, earlier } = checklist;

  function check(name: string): string | undefined {
    if (named(readings, name)) return 'Another has this name.';
    return newReadingSchema.shape.name.safeParse(name).error?.issues[0]?.message;
  }

  async function add(kind: ReadingKind, title: string): Promise<void> {
    const [name] = (await prompt({ title, action: 'Add' }, [{ label: 'Name', check }])) ?? [];
    if (name) await addReading({ kind, name });
  }

  return (
    <Screen
      title={READINGS_TITLE}
      subtitle="Remove any that the home does not have"
      footer={<Button label="Done" tone="main" onPress={navigation.goBack} />}
    >
      <SectionTape>Photos</SectionTape>
      <OverviewPhotos
        projectId={projectId}
        checklist={checklist}
        advice="Take each meter’s dial, and the keys laid out together."
      />
      {READING_KINDS.map((kind) => {
        const { heading, noun } = READING_WORDS[kind];
        const label = `Add a ${noun}`;
        return (
          <Fragment key={kind}>
            <SectionTape>{heading}</SectionTape>
            <View style={styles.section}>
              {readings
                .filter((reading) => reading.kind === kind)
                .map((reading) => (
                  <ReadingRow
                    key={reading.id}
                    projectId={projectId}
                    reading={reading}
                    earlier={earlier?.readings.find(({ id }) => id === reading.id)}
                  />
                ))}
              <Button
                label={label}
                icon="add"
                tone="plain"
                onPress={() => attempt(() => add(kind, label))}
              />
            </View>
          </Fragment>
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: 8, paddingHorizontal: GUTTER } });
