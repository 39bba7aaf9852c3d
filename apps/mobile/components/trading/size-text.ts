import { ONE_SIZE } from '@hanjeong/rules';
import { useTradingText } from '../../locales/trading';

/** Words a size label, as in "Size 270". */
export function useSizeText(): (size: string) => string {
  const t = useTradingText();
  return (size) => (size === ONE_SIZE ? size : t('size', { size }));
}
