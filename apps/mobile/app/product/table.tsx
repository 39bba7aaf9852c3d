import type { Pages } from '@hanjeong/client/query';
import { StyleSheet } from 'react-native';
import { Icon, Inline, Text, UnderlineTabs, useAppWidth, type TextProps } from '../../components/kit';
import { GUTTER, SPACE } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { useFormat } from '../../locales/format';
import { useProductText } from '../../locales/product';
import { usePages } from '../../services/api';
import { useFollow } from '../../services/live-product';
import { useVersion } from '../../stores/known-products';

export const TABLES = ['sales', 'asks', 'bids'] as const;
export type Table = (typeof TABLES)[number];

interface TableRowData {
  id: string;
  size: string;
  price: number;
  fast: boolean;
  /** The day of a sale, or the quantity at a price. */
  last: string;
}

/** One of a product's three tables. `KeepLive` reloads it. */
export function useTable(
  productId: string,
  table: Table,
  size: string | undefined,
  limit: number,
): Pages<TableRowData> {
  const format = useFormat();
  const pages = usePages(
    `GET /products/:id/${table}`,
    { params: { id: productId }, query: { size, limit } },
    { staleTime: 0 },
  );
  const items = pages.items.map((row) =>
    'tradedAt' in row
      ? { ...row, id: String(row.id), fast: false, last: format.date(row.tradedAt) }
      : { ...row, id: `${row.size}/${row.price}/${row.fast}`, last: format.number(row.quantity) },
  );
  return { ...pages, items };
}

/** A part of its own, so that a change in the book renders the table only if its rows changed. */
export function KeepLive({ productId, rows }: { productId: string; rows: Pages<TableRowData> }) {
  useFollow(useVersion(productId), rows);
  return null;
}

interface CellProps {
  first?: boolean;
  heading?: boolean;
  fast?: boolean;
  weight?: TextProps['weight'];
  children: string;
}

const WIDE_CELL = 2.2;
const FAST_MARK = 16;

export function Cell({ first, heading, fast, weight, children }: CellProps) {
  const common = useCommonText();
  const unit = (useAppWidth() - 2 * (GUTTER + SPACE.s)) / (1 + 2 * WIDE_CELL);
  return (
    <Inline gap="xs" justify={first ? 'flex-start' : 'flex-end'} style={first ? styles.first : styles.cell}>
      {fast && (
        <Inline accessible role="img" aria-label={common('fastDelivery')}>
          <Icon name="flash" size={12} colour="blue" />
        </Inline>
      )}
      <Text
        variant={heading ? 'caption' : 'small'}
        colour={heading ? 'secondary' : 'text'}
        weight={weight}
        figures
        confined
        within={first ? unit : unit * WIDE_CELL - FAST_MARK}
        style={styles.words}
      >
        {children}
      </Text>
    </Inline>
  );
}

export function TableTabs({ table, onChange }: { table: Table; onChange: (table: Table) => void }) {
  const t = useProductText();
  return (
    <UnderlineTabs
      options={TABLES.map((value) => ({ value, label: t(value) }))}
      value={table}
      onChange={onChange}
    />
  );
}

export function TableHead({ table }: { table: Table }) {
  const t = useProductText();
  return (
    <Inline pad="sides" style={styles.row}>
      <Cell first heading>
        {t('size')}
      </Cell>
      <Cell heading>{t('price')}</Cell>
      <Cell heading>{t(table === 'sales' ? 'date' : 'quantity')}</Cell>
    </Inline>
  );
}

export function TableRow({ row }: { row: TableRowData }) {
  return (
    <Inline pad="sides" style={styles.row}>
      <Cell first>{row.size}</Cell>
      <Cell weight="semibold" fast={row.fast}>
        {useFormat().won(row.price)}
      </Cell>
      <Cell>{row.last}</Cell>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.s },
  first: { flex: 1 },
  cell: { flex: WIDE_CELL },
  words: { flexShrink: 1 },
});
