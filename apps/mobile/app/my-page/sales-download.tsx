import { kstDay } from '@hanjeong/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, IconButton, Row } from '../../components/kit';
import { Sheet } from '../../components/kit/sheet';
import { usePayoutText } from '../../locales/payouts';
import { api, showFailure, useMe } from '../../services/api';
import { saveFile } from '../../services/save-file';
import { serverNow } from '../../services/server-time';

const yearOf = (moment: Date) => Number(kstDay(moment).slice(0, 4));

/** A header button that offers a CSV of sales for each year of the membership. */
export function SalesDownload() {
  const t = usePayoutText();
  const joinedAt = useMe().data?.createdAt;
  const [years, setYears] = useState<number[]>();
  const download = useMutation({
    async mutationFn(year: number) {
      const bytes = await api.download('GET /me/sales.csv', { query: { year } });
      await saveFile(bytes, `hanjeong-sales-${year}.csv`, 'text/csv');
    },
    onSettled: () => setYears(undefined),
    onError: showFailure,
  });
  const open = () => {
    const latest = yearOf(serverNow());
    const first = joinedAt ? Math.min(latest, yearOf(new Date(joinedAt))) : latest;
    setYears(Array.from({ length: latest - first + 1 }, (_, back) => latest - back));
  };
  return (
    <>
      <IconButton icon="download-outline" label={t('download')} onPress={open} />
      {years && (
        <Sheet title={t('download')} flush onClose={() => setYears(undefined)}>
          {years.map((year) => (
            <Row
              key={year}
              icon="document-text"
              label={t('salesOf', { year })}
              trailing={
                download.isPending && download.variables === year ? (
                  <ActivityIndicator />
                ) : (
                  <Icon name="download-outline" colour="secondary" />
                )
              }
              onPress={() => !download.isPending && download.mutate(year)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
