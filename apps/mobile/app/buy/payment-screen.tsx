import { buyerTotal } from '@hanjeong/rules';
import { useIsFocused } from '@react-navigation/native';
import {
  Button,
  Card,
  Column,
  EmptyState,
  FastBadge,
  Inline,
  Notice,
  Panel,
  ProductLine,
  Row,
  Screen,
  Text,
} from '../../components/kit';
import { useChosenCard, describeAddress, describeCard, CardRow } from '../../components/trading/account-rows';
import { useArrival } from '../../components/trading/arrival';
import { ORDER_READS, showResult } from '../../components/trading/finish-order';
import { UnsettledRequest } from '../../components/unsettled-request';
import { useBuyText } from '../../locales/buy';
import { useSizeText } from '../../components/trading/size-text';
import { useFormat } from '../../locales/format';
import { useTradingText } from '../../locales/trading';
import { useRead } from '../../services/api';
import { haptics } from '../../services/haptics';
import { useKeyedSend, type Sent } from '../../services/keyed-send';
import { useLiveProduct } from '../../services/live-product';
import { useAppNavigation } from '../../services/navigation';
import { toast } from '../../services/toast';
import { useOnline } from '../../stores/connection';
import { Charges } from './charges';
import { BUY_INTENT, useCheckout, type Purchase } from './checkout';

type Paying = 'POST /trades' | 'POST /bids';

const purchaseIn = (sent: Sent<Paying>) => sent.request.body as Purchase & { cardId?: string };

interface SummaryProps {
  purchase: Purchase;
  /** Once sent, the card can no longer be changed. */
  sentWithCardId: string | undefined;
}

function Summary({ purchase, sentWithCardId }: SummaryProps) {
  const t = useBuyText();
  const trading = useTradingText();
  const format = useFormat();
  const sizeText = useSizeText();
  const { productId, size, price, addressId, fast = false, expiresInDays } = purchase;
  const product = useLiveProduct(productId).data;
  const arrival = useArrival(fast);
  const address = useRead('GET /addresses', {}).data?.items.find(({ id }) => id === addressId);
  const sentCard = useRead('GET /me/cards', {}).data?.items.find(({ id }) => id === sentWithCardId);
  return (
    <>
      <Column align="center" pad="all">
        <Text colour="secondary">{t(expiresInDays ? 'heldNow' : 'chargedNow')}</Text>
        <Text variant="bigPrice" figures>
          {format.won(buyerTotal(price))}
        </Text>
      </Column>
      {product && (
        <Card>
          <ProductLine
            product={product}
            detail={
              expiresInDays ? t('bidFor', { size: sizeText(size), count: expiresInDays }) : sizeText(size)
            }
          />
          {fast && (
            <Inline>
              <FastBadge />
              <Text variant="cardTitle" colour="blue" grow>
                {arrival}
              </Text>
            </Inline>
          )}
        </Card>
      )}
      <Panel>
        {address && (
          <Row
            icon="location-outline"
            tone="neutral"
            label={trading('deliverTo')}
            detail={describeAddress(address)}
          />
        )}
        {!sentWithCardId && <CardRow />}
        {sentCard && (
          <Row icon="card-outline" tone="neutral" label={trading('card')} detail={describeCard(sentCard)} />
        )}
      </Panel>
      <Charges price={price} />
      <Notice icon="shield-checkmark" text={t(expiresInDays ? 'holdText' : 'chargeText')} />
    </>
  );
}

export default function PaymentScreen() {
  const t = useBuyText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const online = useOnline();
  const isFocused = useIsFocused();
  const { card } = useChosenCard();
  const prepared = useCheckout(({ purchase }) => purchase);
  const paying = useKeyedSend<Paying>({
    intent: BUY_INTENT,
    link: '/payment',
    refetches: ORDER_READS,
    onSuccess({ operation, answer }) {
      const isBid = operation === 'POST /bids';
      toast.success(t(isBid ? 'bidPlaced' : 'paid'));
      navigation.dispatch(
        isBid ? showResult('Orders', { side: 'bids' }) : showResult('Trade', { tradeId: answer.id }),
      );
      useCheckout.setState({}, true);
    },
    onRefusal(refusal, sent) {
      const refused = purchaseIn(sent);
      const { productId, size, price, fast, expiresInDays } = refused;
      haptics.error();
      navigation.popTo('Buy', {
        productId,
        size,
        ...(fast && { fast: 'yes' }),
        ...(expiresInDays && { mode: 'bid', price: String(price) }),
      });
      useCheckout.setState({ refused: { ...refused, refusal } }, true);
    },
  });
  const sent = paying.pending && purchaseIn(paying.pending);
  const purchase = sent ?? prepared;

  if (!purchase) {
    const openPurchases = () => navigation.replace('Trades', { side: 'buy' });
    return (
      <Screen title={t('payment')}>
        {!paying.busy && isFocused && (
          <EmptyState
            icon="card-outline"
            title={t('nothingToPay')}
            hint={t('nothingToPayHint')}
            action={{ label: t('purchases'), onPress: openPurchases }}
          />
        )}
      </Screen>
    );
  }

  const { expiresInDays, fast, ...order } = purchase;
  const pay = () => {
    const body = { ...order, cardId: card?.id, noticeAccepted: true } as const;
    if (expiresInDays) paying.send('POST /bids', { body: { ...body, expiresInDays } });
    else paying.send('POST /trades', { body: { ...body, action: 'buy', fast } });
  };
  const footer = paying.unsettled ? (
    <UnsettledRequest request={paying.unsettled} tone="orange" />
  ) : (
    <>
      {sent && (
        <Text variant="caption" colour="secondary" align="center" aria-live="polite">
          {t('paying')}
        </Text>
      )}
      <Button
        label={t(expiresInDays ? 'authorize' : 'pay', { total: format.won(buyerTotal(order.price)) })}
        tone="orange"
        busy={paying.busy}
        disabled={!online || !card}
        onPress={pay}
      />
    </>
  );
  return (
    <Screen title={t('payment')} footer={footer}>
      <Summary purchase={purchase} sentWithCardId={sent?.cardId} />
    </Screen>
  );
}
