import { useState } from 'react';
import { Column, ProductLine, Screen, themedStyles } from '../../components/kit';
import { PagedList } from '../../components/kit/paged-list';
import { SizePicker } from '../../components/trading/size-picker';
import { useProductText } from '../../locales/product';
import { useLiveProduct } from '../../services/live-product';
import { useAppNavigation, type ScreenProps } from '../../services/navigation';
import { SizeChip } from './size-chip';
import { KeepLive, TableHead, TableRow, TABLES, TableTabs, useTable } from './table';

const PAGE_SIZE = 50;

export default function PriceTablesScreen({ route: { params } }: ScreenProps<'PriceTables'>) {
  const t = useProductText();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { productId, size } = params;
  const table = TABLES.find((one) => one === params.table) ?? 'sales';
  const product = useLiveProduct(productId).data;
  const rows = useTable(productId, table, size, PAGE_SIZE);
  const [picking, setPicking] = useState(false);
  return (
    <Screen
      title={t('market')}
      layout="fixed"
      actions={
        product && product.sizes.length > 1 && <SizeChip size={size} onPress={() => setPicking(true)} />
      }
    >
      <KeepLive productId={productId} rows={rows} />
      <Column grow style={styles.ground}>
        {product && (
          <Column pad="all">
            <ProductLine product={product} photoSize={56} />
          </Column>
        )}
        <TableTabs table={table} onChange={(next) => navigation.setParams({ table: next })} />
        <TableHead table={table} />
        <PagedList
          key={`${table}/${size}`}
          pages={rows}
          renderItem={(row) => <TableRow row={row} />}
          empty={{ icon: 'stats-chart-outline', title: t(`${table}Empty`) }}
        />
      </Column>
      {picking && product && (
        <SizePicker
          product={product}
          mode="view"
          size={size}
          onPick={(next) => navigation.setParams({ size: next })}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({ ground: { backgroundColor: colours.card } }));
