import { useState, type ReactElement } from 'react';
import { narrowed, suggestionSchema, type Suggestion } from '../../domain/suggestions';
import { byName } from '../../domain/text';
import { useSuggestionActions, useSuggestions } from '../../queries/suggestions';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialogs';
import { EmptyState } from '../../ui/empty-state';
import { LongList } from '../../ui/long-list';
import type { PromptField } from '../../ui/prompt';
import { RemovableRow } from '../../ui/removable-row';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Stack } from '../../ui/stack';
import { UndoBar, type Undoable } from '../../ui/undo-bar';
import { useAttempt } from '../attempt';

function fieldFor(name: keyof Suggestion, label: string, old?: Suggestion): PromptField {
  const check = (text: string): string | undefined =>
    suggestionSchema.shape[name].safeParse(text).error?.issues[0]?.message;
  return { label, initial: old?.[name], check };
}

export function SuggestionsScreen(): ReactElement {
  const suggestions = useSuggestions('');
  const { edit, reset } = useSuggestionActions();
  const { prompt, confirm } = useDialogs();
  const attempt = useAttempt();
  const [search, setSearch] = useState('');
  const [last, setLast] = useState<Undoable | null>(null);
  const shown = narrowed(suggestions ?? [], search).sort((a, b) =>
    byName.compare(a.title, b.title),
  );

  async function ask(old?: Suggestion): Promise<void> {
    const [title, trade = ''] =
      (await prompt({ title: old ? 'Edit suggestion' : 'Add a suggestion', action: 'Save' }, [
        fieldFor('title', 'Title', old),
        fieldFor('trade', 'Trade', old),
      ])) ?? [];
    if (!title) return;
    await edit([...(old ? [{ ...old, isHidden: true }] : []), { title, trade, isHidden: false }]);
  }

  async function remove(suggestion: Suggestion): Promise<void> {
    await edit([{ ...suggestion, isHidden: true }]);
    const undo = (): Promise<void> => attempt(() => edit([{ ...suggestion, isHidden: false }]));
    setLast({ message: 'Suggestion removed', undo });
  }

  async function askToReset(): Promise<void> {
    const sure = await confirm({
      title: 'Reset the suggestions?',
      detail: 'What you added or changed here goes, and what you removed comes back.',
      action: 'Reset',
    });
    if (sure) await reset();
  }

  return (
    <Screen
      fixed
      title="Suggested titles"
      subtitle="Titles that you use join these"
      actions={<Button label="Reset" tone="plain" onPress={() => attempt(askToReset)} />}
      footer={
        <Button label="Add a suggestion" icon="add" tone="main" onPress={() => attempt(ask)} />
      }
    >
      <Stack padded>
        <SearchField label="Search suggestions" value={search} onChange={setSearch} />
      </Stack>
      <LongList
        data={shown}
        keyExtractor={({ title }) => title}
        ListEmptyComponent={
          suggestions && (
            <EmptyState icon="search" title="No match" detail="Try another word, or add it." />
          )
        }
        renderItem={({ item }) => (
          <RemovableRow
            label={item.title}
            detail={item.trade || 'No trade'}
            onPress={() => attempt(() => ask(item))}
            onRemove={() => attempt(() => remove(item))}
          />
        )}
      />
      <UndoBar last={last} onDone={() => setLast(null)} />
    </Screen>
  );
}
