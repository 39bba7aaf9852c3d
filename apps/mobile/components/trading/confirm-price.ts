import { changePercent, isFarFromLastSale } from '@hanjeong/rules';
import { FORMATS } from '../../locales/format';
import { useTradingText } from '../../locales/trading';
import { currentLanguage } from '../../stores/settings';
import { confirm } from '../kit';

interface NamedPrice {
  price: number;
  lastSale: number | null;
  /** Tells it from the other prices of its form. */
  subject?: string;
}

/** One question for all prices that are far from their last sale. Resolves to true at once if none is. */
export async function confirmUnusualPrices(prices: NamedPrice[]): Promise<boolean> {
  const t = useTradingText.now;
  const { won, number } = FORMATS[currentLanguage()];
  const unusual = prices.flatMap(({ price, lastSale, subject }) => {
    if (lastSale === null || !isFarFromLastSale(price, lastSale)) return [];
    const percent = number(Math.floor(Math.abs(changePercent(lastSale, price))));
    const distance = t(price > lastSale ? 'farAbove' : 'farBelow', { lastSale: won(lastSale), percent });
    return { price, text: subject ? `${subject}: ${won(price)}\n${distance}` : distance };
  });
  const [first, second] = unusual;
  if (!first) return true;
  return confirm({
    title: second
      ? t('farTitleMany', { number: unusual.length })
      : t('farTitle', { price: won(first.price) }),
    text: unusual.map(({ text }) => text).join('\n\n'),
    confirmLabel: t(second ? 'farYesMany' : 'farYes'),
    cancelLabel: t('farNo'),
    tone: 'warning',
  });
}

export const confirmUnusualPrice = (price: number, lastSale: number | null) =>
  confirmUnusualPrices([{ price, lastSale }]);
