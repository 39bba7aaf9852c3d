import type { SellerStanding } from '@hanjeong/contract';
import { MIN_SELLER_FEE, netPayout, sellerFee, sellerRate } from '@hanjeong/rules';
import { Card, Divider, Figure } from '../../components/kit';
import { useFormat } from '../../locales/format';
import { useSellText } from '../../locales/sell';

interface ProceedsProps {
  price: number | null;
  standing: SellerStanding;
  storageFee?: number;
}

export function Proceeds({ price, standing: { isStorageSeller, owed }, storageFee = 0 }: ProceedsProps) {
  const t = useSellText();
  const format = useFormat();
  const rate = sellerRate(isStorageSeller);
  const fee = price && sellerFee(price, rate);
  const net = price && fee ? netPayout({ price, sellerFee: fee, storageFee, owed }) : undefined;
  return (
    <Card edge="green">
      <Figure label={t('price')} value={format.won(price)} />
      <Figure
        label={fee === MIN_SELLER_FEE ? t('minimumFee') : t('fee', { rate: rate / 10 })}
        value={format.won(fee && -fee)}
      />
      {storageFee > 0 && <Figure label={t('storageFee')} value={format.won(-storageFee)} />}
      {owed > 0 && <Figure label={t('owed')} value={format.won(-owed)} />}
      <Divider />
      <Figure total label={t('payout')} value={format.won(net?.payout)} colour="green" />
      {net?.stillOwed ? (
        <Figure label={t('stillOwed')} value={format.won(net.stillOwed)} colour="danger" />
      ) : null}
    </Card>
  );
}
