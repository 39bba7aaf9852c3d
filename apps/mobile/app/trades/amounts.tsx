import type { Trade } from '@hanjeong/contract';
import { MIN_SELLER_FEE, netPayout } from '@hanjeong/rules';
import { Button, Card, Divider, Figure, SectionHeading, Text } from '../../components/kit';
import { PayoutBadge } from '../../components/trades/payout-badge';
import { useFormat } from '../../locales/format';
import { useTradeText } from '../../locales/trades';
import { useAppNavigation } from '../../services/navigation';

export function BuyerAmounts({ trade: { price, buyerFee, shippingFee, refund } }: { trade: Trade }) {
  const t = useTradeText();
  const { won } = useFormat();
  const total = price + buyerFee + shippingFee;
  return (
    <Card>
      <SectionHeading title={t('payment')} />
      <Figure label={t('price')} value={won(price)} />
      <Figure label={t('inspectionFee')} value={buyerFee > 0 ? won(buyerFee) : t('free')} />
      <Figure label={t('shipping')} value={won(shippingFee)} />
      <Divider />
      <Figure
        label={t('totalPaid')}
        value={won(total)}
        total={refund === null}
        colour={refund === null ? 'orange' : 'text'}
      />
      {refund !== null && (
        <>
          {refund < total && <Figure label={t('cancellationFee')} value={won(refund - total)} />}
          <Figure
            label={t(refund < total ? 'refund' : 'fullRefund')}
            value={won(refund)}
            total
            colour="blue"
          />
          <Text variant="caption" colour="secondary">
            {t('refundHint')}
          </Text>
        </>
      )}
    </Card>
  );
}

function Deductions({ trade: { sellerFee, sellerRate, storageFee, payout } }: { trade: Trade }) {
  const t = useTradeText();
  const { won } = useFormat();
  const owed = payout?.owedDeducted ?? 0;
  return (
    <>
      <Figure
        label={sellerFee === MIN_SELLER_FEE ? t('minimumFee') : t('sellerFee', { percent: sellerRate / 10 })}
        value={won(-sellerFee)}
      />
      {storageFee ? <Figure label={t('storageFee')} value={won(-storageFee)} /> : null}
      {owed !== 0 && <Figure label={t(owed > 0 ? 'owedDeducted' : 'leftOwing')} value={won(-owed)} />}
    </>
  );
}

export function SellerAmounts({ trade }: { trade: Trade }) {
  const t = useTradeText();
  const { won } = useFormat();
  const navigation = useAppNavigation();
  const { price, sellerFee, payout, endedAt, returnStatus } = trade;
  const earns = payout ? payout.status !== 'reversed' : !endedAt;
  return (
    <Card>
      <SectionHeading title={t('settlement')} trailing={payout && <PayoutBadge status={payout.status} />} />
      <Figure label={t('price')} value={won(price)} />
      {earns && <Deductions trade={trade} />}
      <Divider />
      {earns ? (
        <Figure
          label={t(payout ? 'payout' : 'expectedPayout')}
          value={won(payout?.amount ?? netPayout({ price, sellerFee }).payout)}
          total
          colour="green"
        />
      ) : (
        <Figure label={t('payout')} value={t('noPayout')} total colour="secondary" />
      )}
      {(payout ?? returnStatus) && (
        <Button
          label={t('seePayouts')}
          tone="neutral"
          compact
          onPress={() => navigation.navigate('Payouts')}
        />
      )}
    </Card>
  );
}
