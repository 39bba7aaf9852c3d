import type { Order } from '@hanjeong/contract';
import { buyerTotal, crosses } from '@hanjeong/rules';
import { useState } from 'react';
import { Button, Card, EmptyState, Loaded, Notice, Screen, Text } from '../../components/kit';
import { useDiscardGuard } from '../../components/kit/form';
import { ORDER_READS } from '../../components/trading/finish-order';
import { OrderSubject } from '../../components/trading/order-subject';
import { PriceAge } from '../../components/trading/price-age';
import { ExpiryChoice, type ExpiryDays } from '../../components/trading/expiry-choice';
import { confirmUnusualPrice } from '../../components/trading/confirm-price';
import { isPrice, PriceEntry } from '../../components/trading/price-entry';
import { RefusalNotice, type RefusedOrder } from '../../components/trading/refusal-notice';
import { useTakeableQuotes } from '../../components/trading/takeable-quotes';
import { UnsettledRequest } from '../../components/unsettled-request';
import { useFormat } from '../../locales/format';
import { useOrderText } from '../../locales/orders';
import { useTradingText } from '../../locales/trading';
import { useRead } from '../../services/api';
import { useKeyedSend } from '../../services/keyed-send';
import { useLiveProduct, usePricesAreLive } from '../../services/live-product';
import { useAppNavigation, type ScreenProps } from '../../services/navigation';
import { toast } from '../../services/toast';
import { useQuote } from '../../stores/known-products';
import { confirmSale } from './confirm-sale';
import { Proceeds } from './proceeds';
import { useStanding } from './seller-account';

function ProceedsOfAsk({ order: { storageUnitId }, price }: { order: Order; price: number }) {
  const standing = useStanding().data;
  const unit = useRead(
    'GET /storage-units/:id',
    { params: { id: storageUnitId ?? '' } },
    { enabled: storageUnitId !== null, staleTime: 0 },
  ).data;
  if (!standing || (storageUnitId && !unit)) return null;
  return <Proceeds price={price} standing={standing} storageFee={unit?.accruedFee} />;
}

function RepriceForm({ order }: { order: Order }) {
  const t = useOrderText();
  const trading = useTradingText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { id, side, productId, size } = order;
  useLiveProduct(productId);
  const isLive = usePricesAreLive(productId);
  const market = useQuote(productId, size);
  const takeable = useTakeableQuotes(productId).find((one) => one.size === size);
  const [price, setPrice] = useState<number | null>(order.price);
  const [days, setDays] = useState<ExpiryDays>();
  const [submitted, setSubmitted] = useState(false);
  const [refused, setRefused] = useState<RefusedOrder>();
  const repricing = useKeyedSend<'PATCH /asks/:id' | 'PATCH /bids/:id' | 'POST /trades'>({
    intent: `reprice/${id}`,
    link: `/orders/${side}s/${id}`,
    refetches: ORDER_READS,
    onSuccess({ operation, answer }) {
      if (operation === 'POST /trades')
        return leaveBy(() => navigation.replace('Trade', { tradeId: answer.id }));
      toast.success(t('repriced'));
      leave();
    },
    onRefusal: (refusal, { request }) => setRefused({ refusal, price: request.body.price }),
  });
  const isTyped = price !== null && price !== order.price;
  const { leave, leaveBy } = useDiscardGuard(isTyped && order.status === 'active' && !repricing.pending);

  const isBid = side === 'bid';
  const opposite = (isBid ? takeable?.lowestAsk : takeable?.highestBid) ?? null;
  const isCrossing = isPrice(price) && (isBid ? crosses(price, opposite) : crosses(opposite, price));

  async function save() {
    setSubmitted(true);
    if (!isPrice(price)) return;
    if (price !== order.price && !(await confirmUnusualPrice(price, market?.lastSale ?? null))) return;
    setRefused(undefined);
    repricing.send(`PATCH /${side}s/:id`, { params: { id }, body: { price, expiresInDays: days } });
  }

  /** The ask ends only if the sale is made, so backing out or a bid that has gone leaves it as it was. */
  async function sellNow(bid: number) {
    if (!(await confirmSale(format.won(bid), order.source === 'storage'))) return;
    setRefused(undefined);
    repricing.send('POST /trades', { body: { action: 'sell', productId, size, price: bid, askId: id } });
  }

  if (order.status !== 'active' && !repricing.pending) {
    return (
      <Screen title={t('changePrice')}>
        <EmptyState
          icon="pricetags-outline"
          title={t('ended')}
          action={{ label: t('title'), onPress: () => navigation.popTo('Orders', { side: `${side}s` }) }}
        />
      </Screen>
    );
  }
  const footer = repricing.unsettled ? (
    <UnsettledRequest request={repricing.unsettled} />
  ) : isCrossing && opposite ? (
    <>
      {refused ? (
        <RefusalNotice {...refused} />
      ) : (
        <Notice text={t(isBid ? 'crossesBid' : 'crossesAsk', { price: format.won(opposite) })} />
      )}
      <Button
        label={trading(isBid ? 'buyNow' : 'sellNow')}
        tone={isBid ? 'orange' : 'green'}
        busy={repricing.busy}
        disabled={!isLive}
        onPress={() =>
          isBid
            ? leaveBy(() => navigation.replace('Buy', { productId, size, mode: 'now' }))
            : sellNow(opposite)
        }
      />
    </>
  ) : (
    <>
      {refused && <RefusalNotice {...refused} />}
      <PriceAge productId={productId} />
      <Button
        label={t('savePrice')}
        tone={isBid ? 'orange' : 'green'}
        busy={repricing.busy}
        disabled={!isLive || (price === order.price && !days)}
        onPress={save}
      />
    </>
  );
  return (
    <Screen title={t('changePrice')} footer={footer}>
      {market && <OrderSubject product={order.product} quote={market} />}
      <Card gap="l">
        <PriceEntry
          side={side}
          productId={productId}
          size={size}
          orderId={id}
          price={price}
          onChange={setPrice}
          submitted={submitted}
          crossing={isCrossing ? t('tradesAtOnce') : undefined}
        />
        <ExpiryChoice
          side={side}
          days={days}
          onChange={setDays}
          keep={{ label: t('keepExpiry'), expiresAt: order.expiresAt, onPress: () => setDays(undefined) }}
        />
      </Card>
      <Text colour="secondary">{t('currentPrice', { price: format.won(order.price) })}</Text>
      {!isBid && isCrossing && opposite ? <ProceedsOfAsk order={order} price={opposite} /> : null}
      {isBid && isPrice(price) && price > order.price && !isCrossing && (
        <Notice icon="card" text={t('newHold', { total: format.won(buyerTotal(price)) })} />
      )}
    </Screen>
  );
}

export default function RepriceScreen({ route: { params } }: ScreenProps<'Reprice'>) {
  const t = useOrderText();
  const order = useRead(
    params.side === 'asks' ? 'GET /asks/:id' : 'GET /bids/:id',
    { params: { id: params.orderId } },
    { staleTime: 0 },
  );
  if (order.data) return <RepriceForm key={order.data.id} order={order.data} />;
  return (
    <Screen title={t('changePrice')} layout="bleed">
      <Loaded query={order}>{() => null}</Loaded>
    </Screen>
  );
}
