import type { Order } from '@hanjeong/contract';
import type { OrderStatus } from '@hanjeong/rules';
import {
  Badge,
  Button,
  Card,
  Column,
  confirm,
  FastBadge,
  Figure,
  Inline,
  ProductLine,
  Text,
} from '../../components/kit';
import { useOpenProduct } from '../../components/shop/open-product';
import { ORDER_READS } from '../../components/trading/finish-order';
import type { Tone } from '../../constants/theme';
import { useSizeText } from '../../components/trading/size-text';
import { useFormat } from '../../locales/format';
import { useOrderText } from '../../locales/orders';
import { useTradingText } from '../../locales/trading';
import { useWrite } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { toast } from '../../services/toast';
import { useOnline } from '../../stores/connection';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  active: 'green',
  matched: 'blue',
  expired: 'warning',
  cancelled: 'neutral',
};

function Badges({ order }: { order: Order }) {
  const t = useOrderText();
  const isBid = order.side === 'bid';
  const isBeaten = isBid
    ? (order.highestBid ?? 0) > order.price
    : (order.lowestAsk ?? Infinity) < order.price;
  return (
    <Inline gap="xs" wrap>
      <Badge label={t(order.status)} tone={STATUS_TONES[order.status]} />
      {order.source === 'storage' && <FastBadge />}
      {order.inCheckout && <Badge label={t('inCheckout')} tone="blue" />}
      {order.status === 'active' && isBeaten && (
        <Badge label={t(isBid ? 'outbid' : 'undercut')} tone="warning" />
      )}
    </Inline>
  );
}

function OpenActions({ order }: { order: Order }) {
  const t = useOrderText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const disabled = !useOnline() || order.inCheckout;
  const side = `${order.side}s` as const;
  const cancelLabel = t(order.side === 'bid' ? 'cancelBid' : 'cancelAsk');
  const cancelling = useWrite(`DELETE /${side}/:id`, {
    refetches: ORDER_READS,
    onSuccess: () => toast.success(t('cancelledToast')),
  });
  async function cancel() {
    const agreed = await confirm({
      title: t('cancelTitle', { price: format.won(order.price) }),
      text: t(order.side === 'bid' ? 'cancelBidText' : 'cancelAskText'),
      confirmLabel: t('cancelYes'),
      cancelLabel: t('keep'),
      tone: 'danger',
    });
    if (agreed) cancelling.mutate({ params: { id: order.id } });
  }
  return (
    <Inline align="stretch">
      <Button
        compact
        grow
        tone="neutral"
        label={cancelLabel}
        disabled={disabled}
        busy={cancelling.isPending}
        onPress={cancel}
      />
      <Button
        compact
        grow
        kind="tinted"
        label={t('changePrice')}
        disabled={disabled}
        onPress={() => navigation.navigate('Reprice', { side, orderId: order.id })}
      />
    </Inline>
  );
}

export function OrderCard({ order }: { order: Order }) {
  const t = useOrderText();
  const trading = useTradingText();
  const format = useFormat();
  const sizeText = useSizeText();
  const navigation = useAppNavigation();
  const { productId, size, status, cancelReason, tradeId } = order;

  const openProduct = useOpenProduct();
  const relist = () => {
    const terms = { productId, size, price: String(order.price) };
    if (order.side === 'bid') navigation.push('Buy', { ...terms, mode: 'bid' });
    else
      navigation.push('Sell', {
        ...terms,
        mode: 'ask',
        ...(order.source === 'storage' && { source: 'storage' }),
      });
  };

  return (
    <Card>
      <Badges order={order} />
      <ProductLine
        product={order.product}
        detail={sizeText(size)}
        onPress={() => openProduct(order.product)}
      />
      <Column gap="xs">
        <Figure
          total
          label={trading(order.side === 'bid' ? 'bidPrice' : 'askPrice')}
          value={format.won(order.price)}
        />
        {status === 'active' && <Figure label={trading('lowestAsk')} value={format.won(order.lowestAsk)} />}
        {status === 'active' && <Figure label={trading('highestBid')} value={format.won(order.highestBid)} />}
        {(status === 'active' || status === 'expired') && (
          <Figure
            label={t(status === 'active' ? 'expires' : 'expiredOn')}
            value={format.dayAndTime(order.expiresAt)}
          />
        )}
        {cancelReason && cancelReason !== 'by_owner' && <Text colour="danger">{t(cancelReason)}</Text>}
      </Column>
      {status === 'active' && <OpenActions key={order.id} order={order} />}
      {(status === 'expired' || (status === 'cancelled' && cancelReason !== 'product_archived')) && (
        <Button compact kind="tinted" label={t('relist')} onPress={relist} />
      )}
      {tradeId ? (
        <Button
          compact
          kind="tinted"
          tone="blue"
          label={t('viewTrade')}
          onPress={() => navigation.push('Trade', { tradeId })}
        />
      ) : null}
    </Card>
  );
}
