import type { StorageUnit } from '@hanjeong/contract';
import { UNIT_STATUS_NAMES, UNIT_STATUSES, type UnitStatus } from '@hanjeong/rules';
import { useState } from 'react';
import {
  Button,
  Card,
  Checkbox,
  Chip,
  Column,
  Inline,
  Rail,
  Screen,
  StatTiles,
  TextButton,
} from '../../components/kit';
import { PagedList } from '../../components/kit/paged-list';
import { SPACE } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { useFormat } from '../../locales/format';
import { useStorageText } from '../../locales/storage';
import { usePages } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { BenefitsNotice } from './benefits-notice';
import { useUnitsToPrice } from './selection';
import { UnitActions } from './unit-actions';
import { isOnShelf, UnitSummary } from './unit-summary';
import { useSelection } from './use-selection';

const ON_SHELF: UnitStatus[] = ['stored', 'listed'];

export default function InventoryScreen() {
  const t = useStorageText();
  const common = useCommonText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { chosen, start, stop, selectAll, tick } = useSelection();
  const [filter, setFilter] = useState<UnitStatus>();
  const offered = chosen ? ON_SHELF : UNIT_STATUSES;
  const active = offered.find((status) => status === filter);
  const status = active ? [active] : chosen ? ON_SHELF : undefined;
  const pages = usePages(
    'GET /storage-units',
    { query: { status, limit: 50 } },
    { keepPrevious: true, staleTime: 0 },
  );
  const { counts = {}, accruedFee } = pages.first ?? {};
  const { stored = 0, listed = 0 } = counts;

  const priceChosen = () => {
    useUnitsToPrice.setState({ units: chosen ?? [] });
    stop();
    navigation.navigate('StoragePricing');
  };

  const renderUnit = (unit: StorageUnit) => (
    <Card>
      <UnitSummary
        unit={unit}
        onPress={() => navigation.navigate('StorageUnit', { unitId: unit.id })}
        trailing={
          chosen &&
          isOnShelf(unit) && (
            <Checkbox
              hideLabel
              label={t('select', { name: `${format.name(unit.product)} ${unit.size}` })}
              value={chosen.some(({ id }) => id === unit.id)}
              onChange={(on) => tick(unit, on)}
            />
          )
        }
      />
      {!chosen && <UnitActions unit={unit} />}
    </Card>
  );

  return (
    <Screen
      title={t('inventory')}
      layout="fixed"
      actions={
        stored + listed > 0 && (
          <TextButton
            label={chosen ? common('cancel') : t('bulk')}
            onPress={chosen ? stop : start}
            style={{ paddingHorizontal: SPACE.s }}
          />
        )
      }
      footer={
        chosen ? (
          <Inline>
            <Button
              label={t('selectAll')}
              tone="neutral"
              busy={selectAll.isPending}
              onPress={() => selectAll.mutate(status ?? ON_SHELF)}
            />
            <Button
              label={t('priceSelected', { count: chosen.length })}
              grow
              disabled={chosen.length === 0}
              onPress={priceChosen}
            />
          </Inline>
        ) : (
          <Button label={t('request')} icon="add" onPress={() => navigation.navigate('StorageRequest')} />
        )
      }
    >
      <PagedList
        spaced
        pages={pages}
        renderItem={renderUnit}
        empty={{ icon: 'cube-outline', title: t('empty'), hint: t('emptyHint') }}
        header={
          <Column>
            <Column gap="m" pad="all">
              <StatTiles
                stats={[
                  { label: t('storedCount'), value: format.number(stored) },
                  { label: t('listedCount'), value: format.number(listed), colour: 'blue' },
                  { label: t('totalFee'), value: format.won(accruedFee) },
                ]}
              />
              <BenefitsNotice />
            </Column>
            {Object.keys(counts).length > 0 && (
              <Rail>
                <Chip label={common('all')} chosen={!active} onPress={() => setFilter(undefined)} />
                {offered
                  .filter((one) => counts[one] || one === active)
                  .map((one) => (
                    <Chip
                      key={one}
                      label={`${UNIT_STATUS_NAMES[one][format.language]} ${counts[one] ?? 0}`}
                      chosen={one === active}
                      onPress={() => setFilter(one)}
                    />
                  ))}
              </Rail>
            )}
          </Column>
        }
      />
    </Screen>
  );
}
