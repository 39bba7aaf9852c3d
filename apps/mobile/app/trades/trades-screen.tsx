import { OPEN_TRADE_STATUSES, TRADE_STATUS_NAMES, TRADE_STATUSES, type TradeStatus } from '@hanjeong/rules';
import {
  Chip,
  Column,
  Rail,
  Screen,
  StatTiles,
  UnderlineTabs,
  type EmptyStateProps,
} from '../../components/kit';
import { PagedList } from '../../components/kit/paged-list';
import { SPACE } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { useFormat } from '../../locales/format';
import { useTradeText } from '../../locales/trades';
import { usePages, useRead } from '../../services/api';
import { useAppNavigation, type ScreenProps } from '../../services/navigation';
import { TradeRow } from './trade-row';

/** The `status` of a link is one of these groups, or a single status. */
const GROUPS = [
  { filter: 'open', label: 'inProgress', statuses: [...OPEN_TRADE_STATUSES] },
  { filter: 'delivered', label: 'completed', statuses: ['delivered'] },
  { filter: 'refunded', label: 'undone', statuses: ['failed', 'cancelled'] },
] as const satisfies { filter: string; label: string; statuses: TradeStatus[] }[];

function statusesOf(filter: string | undefined): TradeStatus[] | undefined {
  const group = GROUPS.find((group) => group.filter === filter);
  const statuses = group ? [...group.statuses] : TRADE_STATUSES.filter((status) => status === filter);
  return statuses.length > 0 ? statuses : undefined;
}

interface FiltersProps {
  counts: Record<TradeStatus, number> | undefined;
  filter: string | undefined;
  onChange: (filter: string | undefined) => void;
}

function Filters({ counts, filter, onChange }: FiltersProps) {
  const t = useTradeText();
  const common = useCommonText();
  const format = useFormat();
  const count = (statuses: readonly TradeStatus[]) =>
    counts ? format.number(statuses.reduce((sum, status) => sum + counts[status], 0)) : '-';
  return (
    <Column gap="s" style={{ paddingTop: SPACE.l }}>
      <Column pad="sides">
        <StatTiles
          stats={GROUPS.map((group) => ({
            label: t(group.label),
            value: count(group.statuses),
            colour: group.filter === filter ? 'green' : 'text',
            onPress: () => onChange(group.filter),
          }))}
        />
      </Column>
      <Rail>
        <Chip
          label={counts ? `${common('all')} ${count(TRADE_STATUSES)}` : common('all')}
          chosen={!statusesOf(filter)}
          onPress={() => onChange(undefined)}
        />
        {TRADE_STATUSES.filter((status) => status === filter || counts?.[status]).map((status) => (
          <Chip
            key={status}
            label={`${TRADE_STATUS_NAMES[status][format.language]} ${count([status])}`}
            chosen={status === filter}
            onPress={() => onChange(status)}
          />
        ))}
      </Rail>
    </Column>
  );
}

export default function TradesScreen({ route }: ScreenProps<'Trades'>) {
  const t = useTradeText();
  const navigation = useAppNavigation();
  // A bare link has no params.
  const { side = 'buy', status: filter }: Partial<typeof route.params> = { ...route.params };
  const role = side === 'sell' ? 'seller' : 'buyer';
  const status = statusesOf(filter);
  const pages = usePages('GET /trades', { query: { role, status } });
  const counts = useRead('GET /me/trade-counts', {});
  const setFilter = (next: string | undefined) => navigation.setParams({ status: next });

  const empty: EmptyStateProps = status
    ? {
        icon: 'filter-outline',
        title: t('noneMatch'),
        action: { label: t('showAll'), onPress: () => setFilter(undefined) },
      }
    : {
        icon: 'receipt-outline',
        title: t(role === 'buyer' ? 'noPurchases' : 'noSales'),
        hint: t('noTradesHint'),
        action: { label: t('browse'), onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) },
      };

  return (
    <Screen title={t('history')} layout="fixed">
      <UnderlineTabs
        options={[
          { value: 'buyer', label: t('purchases') },
          { value: 'seller', label: t('sales') },
        ]}
        value={role}
        onChange={(next) =>
          navigation.setParams({ side: next === 'seller' ? 'sell' : 'buy', status: undefined })
        }
      />
      <PagedList
        key={role}
        pages={{ ...pages, refetch: () => Promise.all([pages.refetch(), counts.refetch()]) }}
        header={<Filters counts={counts.data?.[role]} filter={filter} onChange={setFilter} />}
        renderItem={(trade) => <TradeRow trade={trade} />}
        empty={empty}
        spaced
      />
    </Screen>
  );
}
