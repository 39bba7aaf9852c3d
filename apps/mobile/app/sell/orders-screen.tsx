import { ORDER_STATUSES, type OrderStatus } from '@hanjeong/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Rail, Screen, UnderlineTabs } from '../../components/kit';
import { PagedList } from '../../components/kit/paged-list';
import { SPACE } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { useFormat } from '../../locales/format';
import { useOrderText } from '../../locales/orders';
import { usePages } from '../../services/api';
import { useLiveEvent } from '../../services/live';
import { useAppNavigation, type ScreenProps } from '../../services/navigation';
import { OrderCard } from './order-card';

const SIDES = ['bids', 'asks'] as const;

function OrderList({ side }: { side: (typeof SIDES)[number] }) {
  const t = useOrderText();
  const common = useCommonText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<OrderStatus>();
  const orders = usePages(`GET /me/${side}`, { query: { status } }, { staleTime: 0, keepPrevious: true });
  // Whatever others or the clock do to an order, its owner is told.
  useLiveEvent('inbox', () => void orders.refetch());
  useLiveEvent('trade', () => void orders.refetch());
  const counts = orders.first?.counts;
  const counted = (label: string, count: number | undefined) =>
    count === undefined ? label : `${label} ${format.number(count)}`;
  return (
    <>
      <View style={styles.chips}>
        <Rail>
          <Chip
            label={counted(
              common('all'),
              counts && Object.values(counts).reduce((sum, count) => sum + count),
            )}
            chosen={!status}
            onPress={() => setStatus(undefined)}
          />
          {ORDER_STATUSES.map((one) => (
            <Chip
              key={one}
              label={counted(t(one), counts?.[one])}
              chosen={one === status}
              onPress={() => setStatus(one)}
            />
          ))}
        </Rail>
      </View>
      <PagedList
        key={status}
        spaced
        pages={orders}
        renderItem={(order) => <OrderCard order={order} />}
        empty={{
          icon: 'pricetags-outline',
          title: t(side === 'bids' ? 'noBids' : 'noAsks'),
          hint: t('emptyHint'),
          action: { label: t('browse'), onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) },
        }}
      />
    </>
  );
}

export default function OrdersScreen({ route: { params } }: ScreenProps<'Orders'>) {
  const t = useOrderText();
  const navigation = useAppNavigation();
  const side = params.side === 'asks' ? 'asks' : 'bids';
  return (
    <Screen title={t('title')} layout="fixed">
      <UnderlineTabs
        options={SIDES.map((value) => ({ value, label: t(value) }))}
        value={side}
        onChange={(next) => navigation.setParams({ side: next })}
      />
      <OrderList key={side} side={side} />
    </Screen>
  );
}

const styles = StyleSheet.create({ chips: { paddingTop: SPACE.s } });
