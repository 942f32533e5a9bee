import type { ReactElement } from 'react';
import { isFiltered, type ItemFilter } from '../../domain/item-search';
import { WORDS } from '../../domain/words';
import { Chip } from '../../ui/chip';
import { SearchField } from '../../ui/search-field';
import type { ListView } from './list-view';

export function ItemSearch({ view: { filter, setFilter } }: { view: ListView }): ReactElement {
  return (
    <SearchField
      label="Search items"
      value={filter.search ?? ''}
      onChange={(search) => setFilter({ ...filter, search })}
    />
  );
}

export function FilterChips({ view }: { view: ListView }): ReactElement {
  const { filter, kind, today, trades, hasOverdue, setFilter } = view;
  const { search, ...chips } = filter;

  /** `without` clears what could not be true together with this choice. */
  function chip<Part extends keyof ItemFilter>(
    label: string,
    part: Part,
    value: ItemFilter[Part],
    without?: ItemFilter,
  ): ReactElement {
    const selected = filter[part] === value;
    return (
      <Chip
        key={label}
        label={label}
        selected={selected}
        onPress={() => setFilter({ ...filter, ...without, [part]: selected ? undefined : value })}
      />
    );
  }

  return (
    <>
      <Chip label="All" selected={!isFiltered(chips)} onPress={() => setFilter({ search })} />
      {(['open', 'complete'] as const).map((status) =>
        chip(WORDS[kind].status[status], 'status', status, { overdueOn: undefined }),
      )}
      {(hasOverdue || !!filter.overdueOn) &&
        chip('Overdue', 'overdueOn', today, { status: undefined })}
      {trades.map((trade) => chip(trade, 'trade', trade))}
    </>
  );
}

export function describeFilter({ filter, kind }: ListView): string {
  const { status, overdueOn, trade, search = '' } = filter;
  const parts = [
    status && WORDS[kind].status[status],
    overdueOn && 'Overdue',
    trade,
    search.trim() && `“${search.trim()}”`,
  ];
  return parts.filter(Boolean).join(' · ');
}
