import { explain } from '@hanjeong/client';
import type { WarehouseUnit } from '@hanjeong/contract';
import { STORAGE_REQUEST_STATUS_NAMES, UNIT_STATUS_NAMES, unitAllows } from '@hanjeong/rules';
import { Alert, Badge, Button, Group, Loader, Modal, Stack, Table, Text, TextInput } from '@mantine/core';
import { useState } from 'react';
import { useParams } from 'react-router';
import { useRead, useWrite } from '../kit/api.ts';
import { InspectionForm } from '../kit/inspection-form.tsx';
import { language, nameOf, say } from '../kit/language.ts';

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
  if (!request) return error ? <Alert color="red">{explain(error, language)}</Alert> : <Loader />;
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
      <Table striped withTableBorder>
        <Table.Thead>
          <Table.Tr>
            {[
              say('상품', 'Product'),
              say('모델번호', 'Model'),
              say('사이즈', 'Size'),
              say('상태', 'Status'),
              say('위치', 'Location'),
              say('작업', 'Actions'),
            ].map((heading) => (
              <Table.Th key={heading}>{heading}</Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {request.units.map((unit) => (
            <Table.Tr key={unit.id}>
              <Table.Td>{nameOf(unit.product)}</Table.Td>
              <Table.Td>{unit.product.modelNumber}</Table.Td>
              <Table.Td>{unit.size}</Table.Td>
              <Table.Td>{UNIT_STATUS_NAMES[unit.status][language]}</Table.Td>
              <Table.Td>{unit.location}</Table.Td>
              <Table.Td>
                <Group gap="xs">
                  {unitAllows(unit.status, 'shelve') && (
                    <Button size="xs" onClick={() => setInspecting(unit)}>
                      {say('검수', 'Inspect')}
                    </Button>
                  )}
                  {unitAllows(unit.status, 'markMissing') && (
                    <Button
                      size="xs"
                      variant="default"
                      onClick={() => markMissing.mutate({ params: { id: unit.id } })}
                    >
                      {say('상자에 없음', 'Not in parcel')}
                    </Button>
                  )}
                </Group>
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      {inspecting && <InspectUnit unit={inspecting} onClose={() => setInspecting(undefined)} />}
    </>
  );
}
