import { buyerTotal, CANCELLATION_RATE } from '@hanjeong/rules';
import { useState } from 'react';
import { Button, Card, Checkbox, Column, Notice, Panel, Screen, Segmented, Text } from '../../components/kit';
import { useDiscardGuard } from '../../components/kit/form';
import { AddressRow, CardRow, useChosenAddress, useChosenCard } from '../../components/trading/account-rows';
import { InspectionStandardLink } from '../../components/trading/inspection-standard';
import { OwnOrderSkipped } from '../../components/trading/instant-price';
import { Obstacle } from '../../components/trading/obstacle';
import type { OrderFormProps } from '../../components/trading/order-screen';
import { PriceAge } from '../../components/trading/price-age';
import { ExpiryChoice } from '../../components/trading/expiry-choice';
import { confirmUnusualPrice } from '../../components/trading/confirm-price';
import { PriceEntry } from '../../components/trading/price-entry';
import { RefusalNotice } from '../../components/trading/refusal-notice';
import { useBuyText } from '../../locales/buy';
import { useFormat } from '../../locales/format';
import { useTradingText } from '../../locales/trading';
import { haptics } from '../../services/haptics';
import { usePricesAreLive } from '../../services/live-product';
import { useAppNavigation, type Routes } from '../../services/navigation';
import { usePendingRequests } from '../../stores/pending-requests';
import { Charges } from './charges';
import { BUY_INTENT, useCheckout } from './checkout';
import { DeliveryChoice } from './delivery-choice';
import { useBuyTerms } from './use-buy-terms';

export function BuyForm({ product, quote, subject, params }: OrderFormProps & { params: Routes['Buy'] }) {
  const t = useBuyText();
  const trading = useTradingText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const isLive = usePricesAreLive(product.id);
  const terms = useBuyTerms(quote, params, isLive);
  const { address } = useChosenAddress();
  const { card } = useChosenCard();
  const [accepted, setAccepted] = useState(false);
  const [submitted, setSubmitted] = useState(false);
  const hasUnconfirmed = usePendingRequests(({ byIntent }) => byIntent[BUY_INTENT] !== undefined);
  const refused = useCheckout(({ refused }) =>
    refused?.productId === product.id && refused.size === quote.size ? refused : undefined,
  );
  useDiscardGuard(terms.isTyped && !hasUnconfirmed);
  const { mode, price, fast } = terms;
  const { size, ownLowestAsk } = quote;

  const obstacle =
    (price === null && trading('priceNeeded')) ||
    (!address && t('addressNeeded')) ||
    (!card && t('cardNeeded')) ||
    (!accepted && t('noticeNeeded'));

  async function proceed() {
    setSubmitted(Boolean(obstacle));
    if (obstacle || price === null) return haptics.error();
    if (mode === 'bid' && !(await confirmUnusualPrice(price, quote.lastSale))) return;
    const how = mode === 'bid' ? { expiresInDays: terms.days } : { fast };
    useCheckout.setState(
      { purchase: { productId: product.id, size, price, addressId: address?.id, ...how } },
      true,
    );
    navigation.navigate('Payment');
  }

  const changeBid = (bid: number | null) => {
    // A pinned refusal would leave little room above the keyboard.
    useCheckout.setState({}, true);
    terms.setBid(bid);
  };

  const chooseDelivery = (wantsFast: boolean) => {
    terms.setMode('now');
    navigation.setParams({ fast: wantsFast ? 'yes' : undefined });
  };

  const footer = hasUnconfirmed ? (
    <>
      <Notice tone="warning" icon="time" title={t('earlier')} text={t('earlierText')} />
      <Button label={t('checkEarlier')} tone="orange" onPress={() => navigation.navigate('Payment')} />
    </>
  ) : (
    <>
      {refused && <RefusalNotice {...refused} />}
      <PriceAge productId={product.id} />
      {submitted && obstacle ? <Obstacle text={obstacle} /> : null}
      {mode === 'now' && price === null ? (
        <Button
          label={trading('placeBid')}
          tone="orange"
          disabled={!isLive}
          onPress={() => terms.setMode('bid')}
        />
      ) : (
        <Button
          label={t('toPayment')}
          detail={price === null ? undefined : format.won(buyerTotal(price))}
          tone="orange"
          disabled={!isLive}
          onPress={proceed}
        />
      )}
    </>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      {subject}
      <Segmented
        tone="orange"
        options={[
          { value: 'now', label: trading('buyNow') },
          { value: 'bid', label: trading('placeBid') },
        ]}
        value={mode}
        onChange={terms.setMode}
      />
      {terms.switched && <Notice tone="orange" title={t('switched')} text={t('switchedText')} />}
      {mode === 'now' ? (
        <DeliveryChoice quote={quote} fast={fast} onChange={chooseDelivery} />
      ) : (
        <Card gap="l">
          <PriceEntry
            side="bid"
            productId={product.id}
            size={size}
            price={terms.bid}
            onChange={changeBid}
            submitted={submitted}
          />
          <ExpiryChoice side="bid" days={terms.days} onChange={terms.setDays} />
        </Card>
      )}
      {ownLowestAsk && ownLowestAsk < (quote.lowestAsk ?? Infinity) ? (
        <OwnOrderSkipped price={ownLowestAsk} />
      ) : null}
      <Panel>
        <AddressRow label={trading('deliverTo')} />
        <CardRow />
      </Panel>
      <Charges price={price} />
      <Card>
        <Column>
          <Text colour="secondary">
            {fast ? t('noticeFast') : t('noticeText', { rate: CANCELLATION_RATE / 10 })}
          </Text>
          <InspectionStandardLink category={product.category} />
          <Checkbox label={t('notice')} tone="orange" value={accepted} onChange={setAccepted} />
        </Column>
      </Card>
    </Screen>
  );
}
