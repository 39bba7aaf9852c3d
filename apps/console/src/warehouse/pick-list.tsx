import { usePages, useWrite } from '../kit/api.ts';
import { date, nameOf, say } from '../kit/language.ts';
import { PagedTable } from '../kit/paged-table.tsx';
import { ShipTo } from '../kit/ship-to.tsx';
import { TrackingForm } from '../kit/tracking-form.tsx';
import { HolidayWarning } from './holidays.tsx';
import { LOCATION_COLUMN } from './location-column.tsx';

function ShipSale({ id }: { id: string }) {
  const ship = useWrite('POST /staff/trades/:id/ship', { refetches: ['GET /staff/pick-list'] });
  return (
    <TrackingForm
      submitLabel={say('출고', 'Ship')}
      busy={ship.isPending}
      onSubmit={(body) => ship.mutate({ params: { id }, body })}
    />
  );
}

export function PickList() {
  const pages = usePages(
    'GET /staff/pick-list',
    { query: { limit: 50 } },
    { staleTime: 0, refetchInterval: 30_000 },
  );
  return (
    <>
      <HolidayWarning />
      <PagedTable
        pages={pages}
        empty={say('오늘 출고할 상품이 없습니다.', 'Nothing is left to ship today.')}
        columns={[
          LOCATION_COLUMN,
          [say('상품', 'Product'), ({ product, size }) => `${nameOf(product)} · ${size}`],
          [say('거래', 'Trade'), ({ number, shipsOn }) => `${number} (${date(shipsOn)})`],
          [say('받는 곳', 'Ship to'), ({ address }) => <ShipTo address={address} />],
          [say('운송장', 'Tracking'), ({ id }) => <ShipSale id={id} />],
        ]}
      />
    </>
  );
}
