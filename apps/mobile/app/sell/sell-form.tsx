import { useState } from 'react';
import { Button, Card, Notice, Panel, Screen, Segmented } from '../../components/kit';
import { useDiscardGuard } from '../../components/kit/form';
import { AddressRow, useChosenAddress } from '../../components/trading/account-rows';
import { ORDER_READS, showResult } from '../../components/trading/finish-order';
import { InstantPrice, OwnOrderSkipped } from '../../components/trading/instant-price';
import { Obstacle } from '../../components/trading/obstacle';
import type { OrderFormProps } from '../../components/trading/order-screen';
import { PriceAge } from '../../components/trading/price-age';
import { ExpiryChoice } from '../../components/trading/expiry-choice';
import { confirmUnusualPrice } from '../../components/trading/confirm-price';
import { PriceEntry } from '../../components/trading/price-entry';
import { RefusalNotice, type RefusedOrder } from '../../components/trading/refusal-notice';
import { useFormat } from '../../locales/format';
import { useSellText } from '../../locales/sell';
import { useTradingText } from '../../locales/trading';
import { haptics } from '../../services/haptics';
import { useKeyedSend } from '../../services/keyed-send';
import { usePricesAreLive } from '../../services/live-product';
import { useAppNavigation, type Routes } from '../../services/navigation';
import { toast } from '../../services/toast';
import { confirmSale } from './confirm-sale';
import { Proceeds } from './proceeds';
import { SaleUnderWay, type Selling } from './sale-under-way';
import { BanNotice, PayoutAccountRow, SellerTerms, useStanding } from './seller-account';
import { ShippingMode, useStoredUnits } from './shipping-mode';
import { useSellTerms } from './use-sell-terms';

export function SellForm({ product, quote, subject, params }: OrderFormProps & { params: Routes['Sell'] }) {
  const t = useSellText();
  const trading = useTradingText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const productId = product.id;
  const { size, ownHighestBid } = quote;
  const isLive = usePricesAreLive(productId);
  const terms = useSellTerms(quote, params, isLive);
  const { address } = useChosenAddress();
  const standing = useStanding().data;
  const stored = useStoredUnits(productId, size);
  const [fromStorage, setFromStorage] = useState(params.source === 'storage');
  const [submitted, setSubmitted] = useState(false);
  const [refused, setRefused] = useState<RefusedOrder>();
  const { mode, price } = terms;
  const unit = fromStorage ? stored.unit : undefined;

  const selling = useKeyedSend<Selling>({
    intent: 'sell',
    link: `/sell/${productId}?size=${encodeURIComponent(size)}`,
    refetches: ORDER_READS,
    onSuccess({ operation, answer }) {
      const isAsk = operation === 'POST /asks';
      toast.success(t(isAsk ? 'askPlaced' : 'sold'));
      navigation.dispatch(
        isAsk ? showResult('Orders', { side: 'asks' }) : showResult('Trade', { tradeId: answer.id }),
      );
    },
    onRefusal(refusal, { request }) {
      haptics.error();
      setRefused({ refusal, price: request.body.price });
    },
  });
  useDiscardGuard(terms.isTyped && !selling.pending);
  if (selling.pending) return <SaleUnderWay sent={selling.pending} unsettled={selling.unsettled} />;

  const obstacle =
    (price === null && trading('priceNeeded')) ||
    (!address && t('addressNeeded')) ||
    (!standing?.payoutAccount?.verified && t('accountNeeded'));

  async function submit() {
    terms.finishTyping();
    if (terms.crossing) return;
    setSubmitted(Boolean(obstacle));
    if (obstacle || price === null) return haptics.error();
    // The price is fixed here: a bid that drops while the question is open gives "Price changed".
    const body = { productId, size, price, addressId: address?.id, storageUnitId: unit?.id };
    const agreed = await (mode === 'ask'
      ? confirmUnusualPrice(price, quote.lastSale)
      : confirmSale(format.won(price), unit !== undefined));
    if (!agreed) return;
    setRefused(undefined);
    if (mode === 'ask') selling.send('POST /asks', { body: { ...body, expiresInDays: terms.days } });
    else selling.send('POST /trades', { body: { ...body, action: 'sell' } });
  }

  const changeAsk = (ask: number | null) => {
    setRefused(undefined);
    terms.setAsk(ask);
  };

  const needsUnit = fromStorage && !unit;
  const next = needsUnit
    ? {
        label: t('requestStorage'),
        onPress: () => navigation.navigate('StorageRequest', { productId, size }),
      }
    : mode === 'ask'
      ? { label: t('submitAsk'), onPress: submit }
      : price === null
        ? { label: trading('placeAsk'), onPress: () => terms.setMode('ask') }
        : { label: t('sellFor', { price: format.won(price) }), onPress: submit };
  const footer = (
    <>
      {refused && <RefusalNotice {...refused} />}
      <PriceAge productId={productId} />
      {submitted && obstacle ? <Obstacle text={obstacle} /> : null}
      <Button
        {...next}
        busy={selling.busy}
        disabled={
          !isLive || !standing || standing.bannedUntil !== null || (fromStorage && stored.count === undefined)
        }
      />
    </>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      {standing?.bannedUntil ? <BanNotice until={standing.bannedUntil} /> : null}
      {subject}
      <Segmented
        tone="green"
        options={[
          { value: 'now', label: trading('sellNow') },
          { value: 'ask', label: trading('placeAsk') },
        ]}
        value={mode}
        onChange={terms.setMode}
      />
      {terms.switched && <Notice tone="green" title={t('switched')} text={t('switchedText')} />}
      {mode === 'ask' ? (
        <Card gap="l">
          <PriceEntry
            side="ask"
            productId={productId}
            size={size}
            price={terms.ask}
            onChange={changeAsk}
            onDone={terms.finishTyping}
            submitted={submitted}
            crossing={terms.crossing ? t('wouldSwitch', { price: format.won(quote.highestBid) }) : undefined}
          />
          <ExpiryChoice side="ask" days={terms.days} onChange={terms.setDays} />
        </Card>
      ) : price === null ? (
        <Notice text={t('noBids')} />
      ) : (
        <InstantPrice label={trading('highestBid')} price={price} />
      )}
      {ownHighestBid && ownHighestBid > (quote.highestBid ?? 0) ? (
        <OwnOrderSkipped price={ownHighestBid} />
      ) : null}
      <ShippingMode fromStorage={fromStorage} storedCount={stored.count} onChange={setFromStorage} />
      {!needsUnit && (
        <>
          <Panel>
            <PayoutAccountRow />
            <AddressRow label={trading('returnTo')} />
          </Panel>
          {standing && <Proceeds price={price} standing={standing} storageFee={unit?.accruedFee} />}
          <SellerTerms category={product.category} fromStorage={fromStorage} standing={standing} />
        </>
      )}
    </Screen>
  );
}
