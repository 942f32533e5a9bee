import { useMemo, useState, type ReactElement } from 'react';
import { PRIORITY_LABELS } from '../../domain/item';
import {
  columnUsesOf,
  withUse,
  type ListChoices,
  type ListedItem,
  type OpenList,
} from '../../domain/list-import';
import type { ProjectKind } from '../../domain/project';
import { countOf } from '../../domain/text';
import { WORDS } from '../../domain/words';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs';
import type { HeaderProps } from '../../ui/header';
import { Waiting } from '../../ui/progress';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { SectionTape } from '../../ui/tape';
import { Text } from '../../ui/text';
import { dayOptions, dayQuestion, FileRows } from './file-rows';
import { FirstItems } from './first-items';
import { MatchRow, optionsOf } from './match-row';
import { Remarks } from './remarks';
import { WordRows } from './word-rows';

interface Props {
  header: HeaderProps;
  kind: ProjectKind;
  list: OpenList;
  onImport(items: ListedItem[]): Promise<void>;
}

export function ListReview({ header, kind, list, onImport }: Props): ReactElement {
  const { choose } = useDialogs();
  const [choices, setChoices] = useState<ListChoices>({ kind });
  const [isAdding, setIsAdding] = useState(false);
  const preview = useMemo(() => list.preview(choices), [list, choices]);
  const { items, columns, days, sheets } = preview;
  const change = (changes: ListChoices): void => setChoices({ ...choices, ...changes });

  async function add(listed: ListedItem[]): Promise<void> {
    setIsAdding(true);
    await onImport(listed).finally(() => setIsAdding(false));
  }

  async function importItems(): Promise<void> {
    if (!days || days.order) return add(items);
    const dayOrder = await choose({ title: dayQuestion(days) }, dayOptions(days));
    if (!dayOrder) return;
    change({ dayOrder });
    await add(list.preview({ ...choices, dayOrder }).items);
  }

  if (isAdding) {
    return (
      <Screen fixed {...header}>
        <Waiting label={`Adding ${countOf(items.length, 'item')}`} />
      </Screen>
    );
  }

  if (sheets.mustAsk) {
    return (
      <Screen {...header}>
        <Stack padded>
          <Text>This workbook has several lists. Which do you want?</Text>
        </Stack>
        {sheets.names.map((name, sheet) => (
          <Row
            key={sheet}
            icon="spreadsheet"
            label={name}
            detail={countOf(sheets.rowCounts[sheet]!, 'row')}
            onPress={() => change({ sheet })}
          />
        ))}
      </Screen>
    );
  }

  return (
    <Screen
      {...header}
      footer={
        <Button label="Import" tone="main" disabled={items.length === 0} onPress={importItems} />
      }
    >
      <Remarks preview={preview} choices={choices} onChange={change} />
      <SectionTape>Columns</SectionTape>
      {columns.map(({ index, heading, examples, use }) => (
        <MatchRow
          key={index}
          label={heading}
          detail={examples.join(' · ').replace(/\s+/g, ' ') || 'Empty'}
          question={`What is “${heading}”?`}
          options={optionsOf(columnUsesOf(kind))}
          value={use}
          isFaint={use === 'nothing'}
          onChange={(chosen) => change({ uses: withUse(columns, index, chosen) })}
        />
      ))}
      <WordRows
        title="Statuses"
        words={preview.statuses}
        labels={WORDS[kind].status}
        onChange={(key, value) => change({ statuses: { ...choices.statuses, [key]: value } })}
      />
      <WordRows
        title="Priorities"
        words={preview.priorities}
        labels={PRIORITY_LABELS}
        onChange={(key, value) => change({ priorities: { ...choices.priorities, [key]: value } })}
      />
      <FileRows preview={preview} onChange={change} />
      <FirstItems kind={kind} items={items} />
    </Screen>
  );
}
