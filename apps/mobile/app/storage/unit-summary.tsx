import type { StorageUnit } from '@hanjeong/contract';
import { FREE_STORAGE_DAYS, UNIT_STATUS_NAMES, type UnitStatus } from '@hanjeong/rules';
import type { ReactNode } from 'react';
import { Badge, Column, Inline, ProductLine, ProgressBar, Text } from '../../components/kit';
import { useSizeText } from '../../components/trading/size-text';
import type { Tone } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useStorageText } from '../../locales/storage';

const TONES: Partial<Record<UnitStatus, Tone>> = {
  requested: 'warning',
  stored: 'green',
  listed: 'blue',
  rejected: 'danger',
  missing: 'danger',
};

export const isOnShelf = ({ status }: StorageUnit): boolean => status === 'stored' || status === 'listed';

function Fact({ label, value, warns }: { label: string; value: string; warns?: boolean }) {
  return (
    <Column grow accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="caption" colour="secondary" confined>
        {label}
      </Text>
      <Text variant="cardTitle" colour={warns ? 'warning' : 'text'} figures confined>
        {value}
      </Text>
    </Column>
  );
}

export function UnitSummary({
  unit,
  trailing,
  onPress,
}: {
  unit: StorageUnit;
  trailing?: ReactNode;
  onPress?: () => void;
}) {
  const t = useStorageText();
  const sizeText = useSizeText();
  const format = useFormat();
  return (
    <>
      <ProductLine product={unit.product} detail={sizeText(unit.size)} trailing={trailing} onPress={onPress}>
        <Inline wrap>
          <Badge label={UNIT_STATUS_NAMES[unit.status][format.language]} tone={TONES[unit.status]} />
          {unit.ask && (
            <Text variant="cardTitle" weight="bold" figures>
              {format.won(unit.ask.price)}
            </Text>
          )}
        </Inline>
      </ProductLine>
      {unit.storedAt && (
        <Inline align="flex-start">
          <Fact label={t('daysStored')} value={t('days', { count: unit.daysStored })} />
          {isOnShelf(unit) && (
            <Fact label={t('freeDaysLeft')} value={t('days', { count: unit.freeDaysLeft })} />
          )}
          <Fact
            label={t('accruedFee')}
            value={format.won(unit.accruedFee)}
            warns={isOnShelf(unit) && unit.accruedFee > 0}
          />
        </Inline>
      )}
      {isOnShelf(unit) && (
        <ProgressBar
          label={t('freeDaysLeft')}
          fraction={unit.freeDaysLeft / FREE_STORAGE_DAYS}
          tone={unit.freeDaysLeft > 3 ? 'green' : 'warning'}
        />
      )}
    </>
  );
}
