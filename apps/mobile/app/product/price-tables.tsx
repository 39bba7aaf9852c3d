import { useState } from 'react';
import { Button, Column } from '../../components/kit';
import { useCommonText } from '../../locales/common';
import { useProductText } from '../../locales/product';
import { useAppNavigation } from '../../services/navigation';
import { Placeholder } from './placeholder';
import { KeepLive, TableHead, TableRow, TableTabs, useTable, type Table } from './table';

const ROWS = 5;
const HEIGHT = 213;

/** The top of each table. */
export function PriceTables({ productId, size }: { productId: string; size: string | undefined }) {
  const t = useProductText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const [table, setTable] = useState<Table>('sales');
  const rows = useTable(productId, table, size, ROWS);
  return (
    <Column gap="xs">
      <KeepLive productId={productId} rows={rows} />
      <TableTabs table={table} onChange={setTable} />
      {rows.items.length === 0 ? (
        <Placeholder height={HEIGHT} query={rows} whenEmpty={t(`${table}Empty`)} />
      ) : (
        <Column style={{ minHeight: HEIGHT }}>
          <TableHead table={table} />
          {rows.items.map((row) => (
            <TableRow key={row.id} row={row} />
          ))}
        </Column>
      )}
      {rows.hasNextPage && (
        <Column pad="sides">
          <Button
            compact
            tone="neutral"
            label={common('seeAll')}
            aria-label={`${t(table)}, ${common('seeAll')}`}
            onPress={() => navigation.navigate('PriceTables', { productId, table, ...(size && { size }) })}
          />
        </Column>
      )}
    </Column>
  );
}
