import { FREE_STORAGE_DAYS, HOUR, SHIP_WITHIN, STORAGE_SELLER_RATE } from '@hanjeong/rules';
import { Column, Notice, Text } from '../../components/kit';
import { ChoiceCard } from '../../components/trading/choice-card';
import { useSellText } from '../../locales/sell';
import { useRead } from '../../services/api';

const UNITS_CONSIDERED = 100;

/** The seller's unlisted units of one size. The one stored longest costs the most to keep, so it sells first. */
export function useStoredUnits(productId: string, size: string) {
  const { data } = useRead(
    'GET /storage-units',
    { query: { productId, size, status: 'stored', limit: UNITS_CONSIDERED } },
    { staleTime: 0 },
  );
  const [unit] = [...(data?.items ?? [])].sort((one, other) => other.daysStored - one.daysStored);
  return { unit, count: data?.items.length };
}

interface ShippingModeProps {
  fromStorage: boolean;
  /** Undefined until it is known. */
  storedCount: number | undefined;
  onChange: (fromStorage: boolean) => void;
}

export function ShippingMode({ fromStorage, storedCount, onChange }: ShippingModeProps) {
  const t = useSellText();
  return (
    <Column gap="s" role="radiogroup" aria-label={t('shipping')}>
      <Text variant="cardTitle" colour="secondary" role="heading">
        {t('shipping')}
      </Text>
      <ChoiceCard
        title={t('direct')}
        hint={t('directHint', { hours: SHIP_WITHIN / HOUR })}
        tone="green"
        chosen={!fromStorage}
        onPress={() => onChange(false)}
      />
      <ChoiceCard
        title={t('storage')}
        hint={storedCount ? t('storageHint', { count: storedCount }) : t('storageNone')}
        tone="blue"
        chosen={fromStorage}
        onPress={() => onChange(true)}
      />
      {fromStorage && storedCount === 0 && (
        <Notice text={t('noUnit', { days: FREE_STORAGE_DAYS, rate: STORAGE_SELLER_RATE / 10 })} />
      )}
    </Column>
  );
}
