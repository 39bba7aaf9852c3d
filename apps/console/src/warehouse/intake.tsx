import type { WarehouseUnit } from '@hanjeong/contract';
import { STORAGE_REQUEST_STATUS_NAMES, UNIT_STATUS_NAMES, unitAllows } from '@hanjeong/rules';
import { Badge, Button, Group, Modal, Stack, Text, TextInput } from '@mantine/core';
import { useState } from 'react';
import { useParams } from 'react-router';
import { useRead, useWrite } from '../kit/api.ts';
import { DataTable } from '../kit/data-table.tsx';
import { InspectionForm } from '../kit/inspection-form.tsx';
import { language, nameOf, say } from '../kit/language.ts';
import { PageState } from '../kit/read-state.tsx';
import { LOCATION_COLUMN } from './location-column.tsx';

const refetches = ['GET /staff/storage-requests/:id' as const];

function InspectUnit({ unit, onClose }: { unit: WarehouseUnit; onClose: () => void }) {
  const [location, setLocation] = useState('');
  const inspect = useWrite('POST /staff/storage-units/:id/inspection', { refetches, onSuccess: onClose });
  return (
    <Modal opened size="lg" title={`${nameOf(unit.product)} · ${unit.size}`} onClose={onClose}>
      <Stack>
        <TextInput
          data-autofocus
          maxLength={30}
          label={say('보관 위치', 'Shelf location')}
          description={say('합격 시 필수', 'Needed for a pass')}
          value={location}
          onChange={({ target }) => setLocation(target.value)}
        />
        <InspectionForm
          category={unit.product.category}
          busy={inspect.isPending}
          onSubmit={(verdict) =>
            inspect.mutate({
              params: { id: unit.id },
              body: { ...verdict, location: location.trim() || undefined },
            })
          }
        />
      </Stack>
    </Modal>
  );
}

export function Intake() {
  const params = { id: useParams().requestId ?? '' };
  const { data: request, error } = useRead('GET /staff/storage-requests/:id', { params });
  const receive = useWrite('POST /staff/storage-requests/:id/receive', { refetches });
  const markMissing = useWrite('POST /staff/storage-units/:id/missing', { refetches });
  const [inspecting, setInspecting] = useState<WarehouseUnit>();
  if (!request) return <PageState error={error} />;
  return (
    <>
      <Group>
        <Text fw={700} size="xl">
          {request.label}
        </Text>
        <Badge>{STORAGE_REQUEST_STATUS_NAMES[request.status][language]}</Badge>
        <Text>{request.sellerNickname}</Text>
        {request.units.some(({ status }) => unitAllows(status, 'receive')) && (
          <Button loading={receive.isPending} onClick={() => receive.mutate({ params })}>
            {say('상자 접수', 'Receive parcel')}
          </Button>
        )}
      </Group>
      <DataTable
        items={request.units}
        columns={[
          [say('상품', 'Product'), ({ product }) => nameOf(product)],
          [say('모델번호', 'Model'), ({ product }) => product.modelNumber],
          [say('사이즈', 'Size'), ({ size }) => size],
          [say('상태', 'Status'), ({ status }) => UNIT_STATUS_NAMES[status][language]],
          LOCATION_COLUMN,
        ]}
        actions={(unit) => [
          unitAllows(unit.status, 'shelve') && [say('검수', 'Inspect'), () => setInspecting(unit), 'main'],
          unitAllows(unit.status, 'markMissing') && [
            say('상자에 없음', 'Not in parcel'),
            () => markMissing.mutate({ params: { id: unit.id } }),
          ],
        ]}
      />
      {inspecting && <InspectUnit unit={inspecting} onClose={() => setInspecting(undefined)} />}
    </>
  );
}
