import { BUYER_FEE, buyerTotal, SHIPPING_FEE } from '@hanjeong/rules';
import { Card, Divider, Figure } from '../../components/kit';
import { useBuyText } from '../../locales/buy';
import { useFormat } from '../../locales/format';
import { useTradingText } from '../../locales/trading';

export function Charges({ price }: { price: number | null }) {
  const t = useBuyText();
  const trading = useTradingText();
  const format = useFormat();
  return (
    <Card edge="orange">
      <Figure label={t('price')} value={format.won(price)} />
      <Figure label={t('inspectionFee')} value={BUYER_FEE > 0 ? format.won(BUYER_FEE) : trading('free')} />
      <Figure label={t('shipping')} value={format.won(SHIPPING_FEE)} />
      <Divider />
      <Figure total label={t('total')} value={format.won(price && buyerTotal(price))} colour="orange" />
    </Card>
  );
}
