import { Chip } from '../../components/kit';
import { useProductText } from '../../locales/product';

/** The size that prices are shown for. */
export function SizeChip({ size, onPress }: { size: string | undefined; onPress: () => void }) {
  const t = useProductText();
  const label = size ?? t('allSizes');
  return (
    <Chip
      label={label}
      aria-label={t('sizeShown', { size: label })}
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
}
