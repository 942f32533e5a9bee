import { useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { ItemFields } from '../../domain/item';
import type { ProjectKind } from '../../domain/project';
import type { Suggestion } from '../../domain/suggestions';
import { useSuggestions } from '../../queries/suggestions';

interface TitleSuggestions {
  suggestions: Suggestion[];
  /** Fills in the title, and the trade unless the user has chosen one. */
  pick(suggestion: Suggestion): void;
}

export function useTitleSuggestions(kind: ProjectKind): TitleSuggestions {
  const { control, getValues, setValue } = useFormContext<ItemFields>();
  const suggestions = useSuggestions(useWatch({ control, name: 'locationNote' }), kind) ?? [];
  const suggestedTrade = useRef('');

  function pick({ title, trade }: Suggestion): void {
    const held = getValues();
    const tradeOfHeldTitle = suggestions.find((one) => one.title === held.title)?.trade;
    if (['', suggestedTrade.current, tradeOfHeldTitle].includes(held.trade)) {
      suggestedTrade.current = trade;
      setValue('trade', trade);
    }
    setValue('title', title, { shouldValidate: true });
  }

  return { suggestions, pick };
}
