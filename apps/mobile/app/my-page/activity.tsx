import { BAN_DAYS, BAN_POINTS } from '@hanjeong/rules';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  IconCircle,
  Inline,
  Notice,
  SectionHeading,
  StatTiles,
  Text,
  TextButton,
  Touchable,
  type IconName,
} from '../../components/kit';
import { SPACE, type Tone } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { useFormat } from '../../locales/format';
import { useMyPageText } from '../../locales/my-page';
import { refetch, useRead } from '../../services/api';
import { useLiveEvent } from '../../services/live';
import { useAppNavigation } from '../../services/navigation';
import { countOpen } from './count-open';
import { useRefetchOnReturn } from './refetch-on-return';

const READS = ['GET /me', 'GET /me/overview', 'GET /me/trade-counts', 'GET /me/selling'] as const;

export const refetchActivity = () => refetch(...READS);

function Penalties() {
  const t = useMyPageText();
  const format = useFormat();
  const { penaltyPoints: count = 0, bannedUntil } = useRead('GET /me/selling', {}).data ?? {};
  if (count === 0) return null;
  return bannedUntil ? (
    <Notice
      tone="danger"
      title={t('points', { count })}
      text={t('banned', { until: format.dayAndTime(bannedUntil) })}
    />
  ) : (
    <Notice
      tone="warning"
      title={t('points', { count })}
      text={t('pointsHint', { limit: BAN_POINTS, days: BAN_DAYS })}
    />
  );
}

function History({ side }: { side: 'buy' | 'sell' }) {
  const t = useMyPageText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const counts = useRead('GET /me/trade-counts', {}).data?.[side === 'buy' ? 'buyer' : 'seller'];
  const tile = (
    label: string,
    status: string,
    count: number | undefined,
    colour?: 'orange' | 'green' | 'danger',
  ) => ({
    label,
    value: count === undefined ? '-' : format.number(count),
    colour: count ? colour : undefined,
    onPress: () => navigation.navigate('Trades', { side, status }),
  });
  const open = tile(t('open'), 'open', counts && countOpen(counts), side === 'buy' ? 'orange' : 'green');
  const delivered = tile(t('delivered'), 'delivered', counts?.delivered);
  return (
    <Column>
      <SectionHeading
        title={t(side === 'buy' ? 'purchases' : 'sales')}
        onSeeAll={() => navigation.navigate('Trades', { side })}
      />
      <StatTiles
        stats={
          side === 'buy'
            ? [open, tile(t('shipping'), 'shipping_to_buyer', counts?.shipping_to_buyer), delivered]
            : [open, tile(t('toShip'), 'awaiting_shipment', counts?.awaiting_shipment, 'danger'), delivered]
        }
      />
    </Column>
  );
}

function Shortcut({
  label,
  count,
  icon,
  tone,
  onPress,
}: {
  label: string;
  count?: number;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}) {
  const format = useFormat();
  const shown = count === undefined ? '-' : format.number(count);
  return (
    <Card flush grow>
      <Touchable aria-label={`${label}, ${shown}`} onPress={onPress} style={styles.shortcut}>
        <IconCircle name={icon} tone={tone} />
        <Column grow>
          <Text colour="secondary" confined>
            {label}
          </Text>
          <Text variant="section" figures>
            {shown}
          </Text>
        </Column>
      </Touchable>
    </Card>
  );
}

/** A member's trades, orders, wishes and stored units, in counts that lead to their lists. */
export function Activity() {
  const t = useMyPageText();
  const common = useCommonText();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const { data: counts, error } = useRead('GET /me/overview', {});
  useRefetchOnReturn(...READS);
  useLiveEvent('trade', () => void refetchActivity());
  return (
    <>
      {error && !counts && (
        <Notice tone="danger" title={common('loadFailed')} text={format.error(error)}>
          <TextButton label={common('retry')} colour="danger" onPress={refetchActivity} />
        </Notice>
      )}
      <Penalties />
      <Column gap="s">
        <History side="buy" />
        <History side="sell" />
      </Column>
      <Column gap="s">
        <Inline align="stretch">
          <Shortcut
            label={t('bids')}
            count={counts?.bids}
            icon="cart"
            tone="orange"
            onPress={() => navigate('Orders', { side: 'bids' })}
          />
          <Shortcut
            label={t('asks')}
            count={counts?.asks}
            icon="pricetag"
            tone="green"
            onPress={() => navigate('Orders', { side: 'asks' })}
          />
        </Inline>
        <Inline align="stretch">
          <Shortcut
            label={t('wishes')}
            count={counts?.wishes}
            icon="heart"
            tone="danger"
            onPress={() => navigate('Wishlist')}
          />
          <Shortcut
            label={t('storedUnits')}
            count={counts?.storedUnits}
            icon="cube"
            tone="blue"
            onPress={() => navigate('StorageInventory')}
          />
        </Inline>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.m, padding: SPACE.m },
});
