import type { Trade } from '@hanjeong/contract';
import { TRADE_STATUS_NAMES } from '@hanjeong/rules';
import { Badge, Card, FastBadge, Icon, Inline, ProductLine, Text, Touchable } from '../../components/kit';
import { useFormat } from '../../locales/format';
import { useTradeText } from '../../locales/trades';
import { useAppNavigation } from '../../services/navigation';
import { STATUS_LOOKS } from './status-looks';

export function TradeRow({ trade }: { trade: Trade }) {
  const t = useTradeText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { id, role, status, product, size, price, sellerShipDeadline, promisedDate } = trade;
  return (
    <Touchable onPress={() => navigation.navigate('Trade', { tradeId: id })}>
      <Card>
        <Inline wrap>
          <Badge label={TRADE_STATUS_NAMES[status][format.language]} {...STATUS_LOOKS[status]} />
          {trade.fastDelivery && <FastBadge />}
          <Text variant="caption" colour="secondary" align="right" figures style={{ flexGrow: 1 }}>
            {format.date(trade.createdAt)}
          </Text>
        </Inline>
        <ProductLine
          product={product}
          trailing={<Icon name="chevron-forward" size={18} colour="secondary" />}
        >
          <Text colour="secondary" figures>
            {`${size} · `}
            <Text weight="bold">{format.won(price)}</Text>
          </Text>
        </ProductLine>
        {role === 'seller' && status === 'awaiting_shipment' && sellerShipDeadline ? (
          <Text variant="chip" colour="warning">
            {t('shipBy', { when: format.dayAndTime(sellerShipDeadline) })}
          </Text>
        ) : null}
        {role === 'buyer' && status === 'shipping_to_buyer' && promisedDate ? (
          <Text variant="chip" colour="blue">
            {t('arrives', { day: format.day(promisedDate) })}
          </Text>
        ) : null}
      </Card>
    </Touchable>
  );
}
