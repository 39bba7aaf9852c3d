import type { StorageUnit } from '@hanjeong/contract';
import { MAX_BULK_ASKS, type UnitStatus } from '@hanjeong/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStorageText } from '../../locales/storage';
import { api, showFailure } from '../../services/api';
import { toast } from '../../services/toast';

async function firstUnits(status: UnitStatus[]): Promise<StorageUnit[]> {
  const units: StorageUnit[] = [];
  let cursor: string | null | undefined;
  while (cursor !== null && units.length < MAX_BULK_ASKS) {
    const page = await api.call('GET /storage-units', { query: { status, limit: 100, cursor } });
    units.push(...page.items);
    cursor = page.nextCursor;
  }
  if (cursor) toast.info(useStorageText.now('bulkLimit', { count: MAX_BULK_ASKS }));
  return units.slice(0, MAX_BULK_ASKS);
}

/** The units ticked for bulk listing. `chosen` is null outside that mode. */
export function useSelection() {
  const [chosen, setChosen] = useState<StorageUnit[] | null>(null);
  const selectAll = useMutation({ mutationFn: firstUnits, onSuccess: setChosen, onError: showFailure });
  return {
    chosen,
    start: () => setChosen([]),
    stop: () => setChosen(null),
    selectAll,
    tick(unit: StorageUnit, on: boolean) {
      const others = (chosen ?? []).filter(({ id }) => id !== unit.id);
      if (on && others.length >= MAX_BULK_ASKS)
        toast.info(useStorageText.now('bulkLimit', { count: MAX_BULK_ASKS }));
      else setChosen(on ? [...others, unit] : others);
    },
  };
}
