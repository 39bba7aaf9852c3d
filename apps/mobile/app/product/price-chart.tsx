import type { Chart } from '@hanjeong/contract';
import { addDays, CHART_PERIODS, DAY, PRICE_STEP, startOfKstDay, type ChartPeriod } from '@hanjeong/rules';
import { lazy, Suspense, useState } from 'react';
import { Column, Segmented, Skeleton, Text, useAppWidth } from '../../components/kit';
import { GUTTER } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useProductText } from '../../locales/product';
import { useRead } from '../../services/api';
import { useFollow } from '../../services/live-product';
import { useKnownProducts } from '../../stores/known-products';
import { Placeholder } from './placeholder';

const LINE_HEIGHT = 200;
const READOUT_HEIGHT = 41;
const MONTH_LABELS_FROM = 300 * DAY;

// Offline, the web may not have this part yet. The prices above it must still show.
const PriceLine = lazy(() => import('./price-line').catch(() => ({ default: () => <></> })));

function Plot({ chart: { points, daysPerPoint } }: { chart: Chart }) {
  const t = useProductText();
  const format = useFormat();
  const width = useAppWidth() - 2 * GUTTER;
  const [scrubbed, setScrubbed] = useState<number>();
  const line = points.map(({ day, price }) => ({ at: startOfKstDay(day), price }));
  const prices = points.map(({ price }) => price);
  const span = Number(line.at(-1)?.at) - Number(line[0]?.at);
  const point = scrubbed === undefined ? undefined : points[scrubbed];
  const range = (...ends: string[]) => [...new Set(ends)].join(' - ');
  const rounded = (average: number) => format.won(Math.round(average / PRICE_STEP) * PRICE_STEP);
  return (
    <Column>
      <Text variant="caption" colour="secondary" figures>
        {point
          ? t('chartPoint', {
              count: point.sales,
              days: range(format.date(point.day), format.date(addDays(point.day, daysPerPoint - 1))),
            })
          : t('chartSummary', { count: points.reduce((sum, { sales }) => sum + sales, 0) })}
      </Text>
      <Text variant="section" figures>
        {point ? format.won(point.price) : range(rounded(Math.min(...prices)), rounded(Math.max(...prices)))}
      </Text>
      <Suspense fallback={<Skeleton height={LINE_HEIGHT} />}>
        <PriceLine
          points={line}
          width={width}
          height={LINE_HEIGHT}
          label={t('chartLabel', { first: format.won(prices[0]), last: format.won(prices.at(-1)) })}
          formatDate={(at) => (span > MONTH_LABELS_FROM ? format.date(at).slice(0, 7) : format.monthDay(at))}
          onScrub={setScrubbed}
        />
      </Suspense>
    </Column>
  );
}

export function PriceChart({ productId, size }: { productId: string; size: string | undefined }) {
  const t = useProductText();
  const [period, setPeriod] = useState<ChartPeriod>('3M');
  const chart = useRead(
    'GET /products/:id/chart',
    { params: { id: productId }, query: { period, size } },
    { keepPrevious: true },
  );
  // Bids and asks move far more often than sales, and change nothing here.
  const sales = useKnownProducts((known) =>
    known[productId]?.quotes.map(({ lastSaleAt, change }) => `${lastSaleAt}${change}`).join(),
  );
  useFollow(sales, chart);
  return (
    <Column gap="m" pad="sides">
      <Segmented
        options={CHART_PERIODS.map((value) => ({ value, label: t(value) }))}
        value={period}
        onChange={setPeriod}
      />
      {chart.data?.points.length ? (
        <Plot chart={chart.data} />
      ) : (
        <Placeholder height={READOUT_HEIGHT + LINE_HEIGHT} query={chart} whenEmpty={t('chartEmpty')} />
      )}
    </Column>
  );
}
