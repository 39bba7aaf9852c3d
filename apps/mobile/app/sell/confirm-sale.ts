import { HOUR, SHIP_WITHIN } from '@hanjeong/rules';
import { confirm } from '../../components/kit';
import { useSellText } from '../../locales/sell';

export function confirmSale(shownPrice: string, fromStorage: boolean): Promise<boolean> {
  const t = useSellText.now;
  return confirm({
    title: t('confirmTitle', { price: shownPrice }),
    text: fromStorage ? t('confirmStored') : t('confirmDirect', { hours: SHIP_WITHIN / HOUR }),
    confirmLabel: t('confirm'),
    icon: 'pricetag',
  });
}
