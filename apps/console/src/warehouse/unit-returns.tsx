import { UNIT_STATUS_NAMES } from '@hanjeong/rules';
import { usePages, useWrite } from '../kit/api.ts';
import { language, nameOf, say } from '../kit/language.ts';
import { PagedTable } from '../kit/paged-table.tsx';
import { ShipTo } from '../kit/ship-to.tsx';
import { TrackingForm } from '../kit/tracking-form.tsx';
import { LOCATION_COLUMN } from './location-column.tsx';

function SendBack({ id }: { id: string }) {
  const send = useWrite('POST /staff/storage-units/:id/send-back', {
    refetches: ['GET /staff/storage-returns'],
  });
  return (
    <TrackingForm
      submitLabel={say('반송', 'Send back')}
      busy={send.isPending}
      onSubmit={(body) => send.mutate({ params: { id }, body })}
    />
  );
}

export function UnitReturns() {
  return (
    <PagedTable
      pages={usePages('GET /staff/storage-returns', {}, { staleTime: 0 })}
      columns={[
        LOCATION_COLUMN,
        [say('상품', 'Product'), ({ product, size }) => `${nameOf(product)} · ${size}`],
        [say('사유', 'Why'), ({ status }) => UNIT_STATUS_NAMES[status][language]],
        [say('받는 곳', 'Ship to'), ({ returnAddress }) => <ShipTo address={returnAddress} />],
        [say('운송장', 'Tracking'), ({ id }) => <SendBack id={id} />],
      ]}
    />
  );
}
