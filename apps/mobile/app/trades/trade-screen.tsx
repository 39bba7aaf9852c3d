import type { Trade } from '@hanjeong/contract';
import { canMove, MINUTE, writtenPhone } from '@hanjeong/rules';
import {
  Button,
  Card,
  Column,
  CopyRow,
  Loaded,
  ProductLine,
  Screen,
  SectionHeading,
  Text,
} from '../../components/kit';
import { useOpenProduct } from '../../components/shop/open-product';
import { InspectionCard } from '../../components/trades/inspection-card';
import { TrackingRow } from '../../components/trades/tracking-row';
import { postalAddress } from '../../components/trading/address-text';
import { useFormat } from '../../locales/format';
import { useTradeText } from '../../locales/trades';
import { useRead, useSite } from '../../services/api';
import { useAppNavigation, type ScreenProps } from '../../services/navigation';
import { BuyerAmounts, SellerAmounts } from './amounts';
import { CancelPurchase } from './cancel-purchase';
import { InboundParcel, ReturnCard, ShippingSteps } from './seller-shipping';
import { StatusPanel } from './status-panel';
import { Timeline } from './timeline';

const TITLES = { buyer: 'purchase', seller: 'sale' } as const;

function ProductCard({ trade: { product, size, price, role, status } }: { trade: Trade }) {
  const t = useTradeText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const productId = product.id;
  const openProduct = useOpenProduct();
  return (
    <Card>
      <ProductLine
        product={product}
        detail={`${size} · ${format.won(price)}`}
        onPress={() => openProduct(product)}
      />
      {role === 'buyer' && status === 'delivered' && (
        <Button
          label={t('shareOutfit')}
          icon="camera-outline"
          kind="tinted"
          compact
          onPress={() => navigation.navigate('Compose', { productId })}
        />
      )}
    </Card>
  );
}

function DeliveryCard({
  trade: { address, outboundCarrier: carrier, outboundTracking: number },
}: {
  trade: Trade;
}) {
  const t = useTradeText();
  if (!address) return null;
  return (
    <Card>
      <SectionHeading title={t('delivery')} />
      <Column>
        <Text variant="cardTitle">{`${address.recipient} · ${writtenPhone(address.phone) ?? address.phone}`}</Text>
        <Text colour="secondary">{postalAddress(address)}</Text>
      </Column>
      {carrier && number ? <TrackingRow carrier={carrier} number={number} /> : null}
    </Card>
  );
}

function SupportCard({ trade }: { trade: Trade }) {
  const t = useTradeText();
  const site = useSite();
  return (
    <Card>
      <CopyRow label={t('tradeNumber')} value={trade.number} />
      {site && <CopyRow label={t('support')} value={site.supportContact} />}
    </Card>
  );
}

function TradeDetail({ trade }: { trade: Trade }) {
  const { role, status, inspection } = trade;
  const isShipping = role === 'seller' && canMove(status, 'enterTracking');
  return (
    <>
      <StatusPanel trade={trade} />
      <ProductCard trade={trade} />
      {isShipping && <ShippingSteps trade={trade} />}
      {inspection?.result === 'fail' && <InspectionCard inspection={inspection} />}
      {trade.returnStatus && <ReturnCard trade={trade} />}
      <Timeline trade={trade} />
      {trade.refund === null && <DeliveryCard trade={trade} />}
      {inspection?.result === 'pass' && <InspectionCard inspection={inspection} />}
      {role === 'buyer' ? <BuyerAmounts trade={trade} /> : <SellerAmounts trade={trade} />}
      {role === 'seller' && !isShipping && <InboundParcel trade={trade} />}
      <SupportCard trade={trade} />
      {role === 'buyer' && canMove(status, 'buyerCancel') && <CancelPurchase trade={trade} />}
    </>
  );
}

export default function TradeScreen({ route }: ScreenProps<'Trade'>) {
  const t = useTradeText();
  // Changes arrive live. The interval renews the photos' signed links.
  const query = useRead(
    'GET /trades/:id',
    { params: { id: route.params.tradeId } },
    { refetchInterval: 10 * MINUTE },
  );
  return (
    <Screen title={t(query.data ? TITLES[query.data.role] : 'trade')} onRefresh={query.refetch}>
      <Loaded query={query}>{(trade) => <TradeDetail key={trade.id} trade={trade} />}</Loaded>
    </Screen>
  );
}
