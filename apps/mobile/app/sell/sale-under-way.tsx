import { Button, Card, Divider, Figure, ProductLine, Screen } from '../../components/kit';
import { UnsettledRequest } from '../../components/unsettled-request';
import { useSizeText } from '../../components/trading/size-text';
import { useFormat } from '../../locales/format';
import { useSellText } from '../../locales/sell';
import { useTradingText } from '../../locales/trading';
import type { Sent, Unsettled } from '../../services/keyed-send';
import { useLiveProduct } from '../../services/live-product';

export type Selling = 'POST /trades' | 'POST /asks';

/** What was sent, in place of the form: the live price moves on as soon as the bid is claimed. */
export function SaleUnderWay({ sent, unsettled }: { sent: Sent<Selling>; unsettled: Unsettled | undefined }) {
  const t = useSellText();
  const trading = useTradingText();
  const format = useFormat();
  const sizeText = useSizeText();
  const { productId, size, price } = sent.request.body;
  const product = useLiveProduct(productId).data;
  return (
    <Screen
      title={t('title')}
      footer={unsettled ? <UnsettledRequest request={unsettled} /> : <Button label={t('sending')} busy />}
    >
      <Card>
        {product && <ProductLine product={product} detail={sizeText(size)} />}
        <Divider />
        <Figure
          total
          label={trading(sent.operation === 'POST /asks' ? 'placeAsk' : 'sellNow')}
          value={format.won(price)}
        />
      </Card>
    </Screen>
  );
}
