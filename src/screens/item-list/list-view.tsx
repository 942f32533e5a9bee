import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { calendarDayOf, type CalendarDay } from '../../domain/dates';
import { ORDER_LABELS, type ItemFilter, type ItemOrder } from '../../domain/item-search';
import type { ProjectKind } from '../../domain/project';
import { WORDS } from '../../domain/words';
import { useFacets } from '../../queries/items';
import { useProject } from '../../queries/projects';

interface Chosen {
  projectId: string;
  filter: ItemFilter;
  order: ItemOrder;
}

const ChosenContext = createContext<Chosen | null>(null);
const ChooseContext = createContext<(chosen: Chosen | null) => void>(() => {});

/** Holds the filter and the order that a project's list and its plans share. */
export function ListViewProvider({ children }: { children: ReactNode }): ReactElement {
  const [chosen, choose] = useState<Chosen | null>(null);
  return (
    <ChooseContext value={choose}>
      <ChosenContext value={chosen}>{children}</ChosenContext>
    </ChooseContext>
  );
}

/** For the screen that the user reaches by leaving a project. */
export function useForgetListView(): void {
  const choose = use(ChooseContext);
  useFocusEffect(useCallback(() => choose(null), [choose]));
}

export interface ListView extends Chosen {
  kind: ProjectKind;
  hasItems: boolean;
  hasOverdue: boolean;
  today: CalendarDay;
  trades: string[];
  orders: ItemOrder[];
  setFilter(filter: ItemFilter): void;
  setOrder(order: ItemOrder): void;
}

/** Undefined until the project has been read. */
export function useListView(projectId: string): ListView | undefined {
  const shared = use(ChosenContext);
  const choose = use(ChooseContext);
  const today = calendarDayOf(new Date());
  const facets = useFacets(projectId);
  const project = useProject(projectId);
  if (!project || !facets) return undefined;

  const { kind, counts } = project;
  const { hasTrades } = WORDS[kind];
  const trades = hasTrades ? facets.trades : [];
  const orders = (Object.keys(ORDER_LABELS) as ItemOrder[]).filter(
    (order) => hasTrades || (order !== 'trade' && order !== 'dueDate'),
  );

  // A choice goes with its control, as a trade's chip goes with the trade's last item.
  const chosen = shared?.projectId === projectId && counts.total > 0 ? shared : undefined;
  const order = orders.find((order) => order === chosen?.order) ?? 'number';
  const filter = {
    ...chosen?.filter,
    trade: trades.find((trade) => trade === chosen?.filter.trade),
    overdueOn: hasTrades && chosen?.filter.overdueOn ? today : undefined,
  };
  return {
    projectId,
    kind,
    today,
    trades,
    orders,
    filter,
    order,
    hasOverdue: hasTrades && (facets.firstDueDate ?? today) < today,
    hasItems: counts.total > 0,
    setFilter: (filter) => choose({ projectId, filter, order }),
    setOrder: (order) => choose({ projectId, filter, order }),
  };
}
