import { STORAGE_REQUEST_STATUS_NAMES, type StorageRequestStatus } from '@hanjeong/rules';
import { Anchor, Group, SegmentedControl, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useState } from 'react';
import { Link } from 'react-router';
import { usePages } from '../kit/api.ts';
import { dateTime, language, say } from '../kit/language.ts';
import { PagedTable } from '../kit/paged-table.tsx';

const QUEUES = ['requested', 'in_transit', 'received', 'done'] as const;

export function IntakeQueue() {
  const [status, setStatus] = useState<StorageRequestStatus>('in_transit');
  const [typed, setTyped] = useState('');
  const [number] = useDebouncedValue(typed.trim(), 200);
  const pages = usePages(
    'GET /staff/storage-requests',
    { query: { status, number: number || undefined } },
    { staleTime: 0 },
  );
  return (
    <>
      <Group align="end">
        <TextInput
          autoFocus
          w={280}
          maxLength={100}
          label={say('라벨 또는 운송장 번호', 'Label or tracking number')}
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
        />
        <SegmentedControl
          disabled={number !== ''}
          value={status}
          onChange={(value) => setStatus(value as StorageRequestStatus)}
          data={QUEUES.map((value) => ({ value, label: STORAGE_REQUEST_STATUS_NAMES[value][language] }))}
        />
      </Group>
      <PagedTable
        pages={pages}
        columns={[
          [
            say('라벨', 'Label'),
            ({ id, label }) => (
              <Anchor component={Link} to={`/intake/${id}`}>
                {label}
              </Anchor>
            ),
          ],
          [say('상태', 'Status'), ({ status }) => STORAGE_REQUEST_STATUS_NAMES[status][language]],
          [say('판매자', 'Seller'), ({ sellerNickname }) => sellerNickname],
          [say('수량', 'Items'), ({ items }) => items.reduce((sum, { quantity }) => sum + quantity, 0)],
          [say('운송장', 'Tracking'), ({ trackingNumber }) => trackingNumber ?? '-'],
          [say('신청', 'Requested'), ({ createdAt }) => dateTime(createdAt)],
        ]}
      />
    </>
  );
}
