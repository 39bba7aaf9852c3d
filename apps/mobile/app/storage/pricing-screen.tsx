import type { BulkAskResult } from '@hanjeong/contract';
import { crosses, DEFAULT_EXPIRY_DAYS, priceProblem, STORAGE_SELLER_RATE } from '@hanjeong/rules';
import { useState } from 'react';
import { Button, Card, EmptyState, Figure, ProductLine, Screen, Text, WonField } from '../../components/kit';
import { useDiscardGuard } from '../../components/kit/form';
import { ExpiryChoice, type ExpiryDays } from '../../components/trading/expiry-choice';
import { usePriceProblem } from '../../components/trading/price-problem';
import { UnsettledRequest } from '../../components/unsettled-request';
import { useFormat } from '../../locales/format';
import { useStorageText } from '../../locales/storage';
import { useRead } from '../../services/api';
import { useKeyedSend } from '../../services/keyed-send';
import { useAppNavigation } from '../../services/navigation';
import { useOnline } from '../../stores/connection';
import { groupUnits, previewPayout, type PriceGroup } from './price-groups';
import { PricingResults } from './pricing-results';
import { useUnitsToPrice } from './selection';
import { usePriceCheck } from './use-price-check';

function GroupPrice({
  group: { first, units },
  price,
  onChange,
}: {
  group: PriceGroup;
  price: number | null;
  onChange: (price: number | null) => void;
}) {
  const t = useStorageText();
  const format = useFormat();
  const problem = usePriceProblem(price);
  return (
    <Card>
      <ProductLine
        product={first.product}
        detail={t('sizeAndCount', { size: first.size, count: units.length })}
      />
      <WonField
        hideLabel
        label={t('priceOf', { name: format.name(first.product), size: first.size })}
        placeholder={t('askPrice')}
        value={price}
        onChange={onChange}
        hint={t('quotes', { ask: format.won(first.lowestAsk), bid: format.won(first.highestBid) })}
        error={problem}
      />
      {!problem && crosses(first.highestBid, price) && (
        <Text variant="caption" colour="warning">
          {t('wouldSell')}
        </Text>
      )}
    </Card>
  );
}

export default function PricingScreen() {
  const t = useStorageText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const online = useOnline();
  const { units } = useUnitsToPrice();
  const selling = useRead('GET /me/selling', {}).data;
  const [typed, setTyped] = useState<Record<string, number | null>>({});
  const [expiresInDays, setExpiresInDays] = useState<ExpiryDays>(DEFAULT_EXPIRY_DAYS);
  const [results, setResults] = useState<BulkAskResult[]>();
  const keyed = useKeyedSend<'POST /asks/bulk'>({
    intent: 'price-stored-units',
    link: '/storage/prices',
    refetches: ['GET /storage-units', 'GET /storage-units/:id', 'GET /me/asks'],
    onSuccess: ({ answer }) => setResults(answer.results),
  });
  const confirmPrices = usePriceCheck();
  useDiscardGuard(Object.keys(typed).length > 0 && !results);

  if (results && units.length > 0) return <PricingResults units={units} results={results} />;
  const unsettled = keyed.unsettled && <UnsettledRequest request={keyed.unsettled} />;
  if (units.length === 0) {
    return (
      <Screen title={t('pricing')} footer={unsettled}>
        <EmptyState
          icon="cube-outline"
          title={t('nothingChosen')}
          action={{ label: t('toInventory'), onPress: () => navigation.popTo('StorageInventory') }}
        />
      </Screen>
    );
  }

  const groups = groupUnits(units);
  const priceOf = ({ key, first }: PriceGroup) =>
    typed[key] === undefined ? (first.ask?.price ?? null) : typed[key];
  const priced = groups.flatMap((group) => {
    const price = priceOf(group);
    return price === null || priceProblem(price) ? [] : { ...group, price };
  });
  const sales = priced.flatMap(({ units, price }) => units.map((unit) => ({ unit, price })));
  const preview = previewPayout(sales);
  const send = () =>
    keyed.send('POST /asks/bulk', {
      body: { expiresInDays, items: sales.map(({ unit, price }) => ({ storageUnitId: unit.id, price })) },
    });
  const action =
    selling && !selling.payoutAccount?.verified ? (
      <Button label={t('addPayoutAccount')} onPress={() => navigation.navigate('PayoutAccount')} />
    ) : (
      <>
        {sales.length < units.length && (
          <Text variant="caption" colour="secondary" align="center">
            {t('priceEach')}
          </Text>
        )}
        <Button
          label={t('applyPrices', { count: units.length })}
          disabled={!online || sales.length < units.length}
          busy={keyed.busy}
          onPress={() => void confirmPrices(priced).then((agreed) => agreed && send())}
        />
      </>
    );

  return (
    <Screen title={t('pricing')} footer={unsettled ?? action}>
      {groups.map((group) => (
        <GroupPrice
          key={group.key}
          group={group}
          price={priceOf(group)}
          onChange={(price) => setTyped({ ...typed, [group.key]: price })}
        />
      ))}
      {units.some(({ ask }) => !ask) && (
        <Card>
          <ExpiryChoice side="ask" days={expiresInDays} onChange={setExpiresInDays} />
        </Card>
      )}
      <Card edge="green">
        <Figure label={t('sales')} value={format.won(preview.price)} />
        <Figure
          label={t('sellerFees', { rate: STORAGE_SELLER_RATE / 10 })}
          value={format.won(-preview.sellerFee)}
        />
        <Figure label={t('accruedFee')} value={format.won(-preview.storageFee)} />
        <Figure total label={t('expectedPayout')} value={format.won(preview.payout)} colour="green" />
      </Card>
    </Screen>
  );
}
