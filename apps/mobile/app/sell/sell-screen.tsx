import { OrderScreen } from '../../components/trading/order-screen';
import { useSellText } from '../../locales/sell';
import { useAppNavigation, type ScreenProps } from '../../services/navigation';
import { SellForm } from './sell-form';

export default function SellScreen({ route: { params } }: ScreenProps<'Sell'>) {
  const t = useSellText();
  const navigation = useAppNavigation();
  return (
    <OrderScreen
      title={t('title')}
      action="sell"
      productId={params.productId}
      size={params.size}
      onPickSize={(size) => navigation.setParams({ size })}
    >
      {(form) => <SellForm key={params.productId} {...form} params={params} />}
    </OrderScreen>
  );
}
