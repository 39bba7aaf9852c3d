import { useEffect } from 'react';
import { OrderScreen } from '../../components/trading/order-screen';
import { useBuyText } from '../../locales/buy';
import { useAppNavigation, type ScreenProps } from '../../services/navigation';
import { BuyForm } from './buy-form';
import { useCheckout } from './checkout';

export default function BuyScreen({ route: { params } }: ScreenProps<'Buy'>) {
  const t = useBuyText();
  const navigation = useAppNavigation();
  useEffect(() => () => useCheckout.setState({}, true), []);
  return (
    <OrderScreen
      title={t('title')}
      action="buy"
      productId={params.productId}
      size={params.size}
      onPickSize={(size, fast) => navigation.setParams({ size, fast: fast ? 'yes' : undefined })}
    >
      {(form) => <BuyForm key={params.productId} {...form} params={params} />}
    </OrderScreen>
  );
}
