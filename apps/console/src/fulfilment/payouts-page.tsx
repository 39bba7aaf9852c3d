import type { PayoutBatch } from '@hanjeong/contract';
import { Anchor, Button, Group, Text } from '@mantine/core';
import { useState } from 'react';
import { Link } from 'react-router';
import { api, saveFile, showFailure, usePages, useWrite } from '../kit/api.ts';
import { Confirmation } from '../kit/confirmation.tsx';
import { dateTime, say, won } from '../kit/language.ts';
import { PagedTable } from '../kit/paged-table.tsx';

const download = ({ id, number }: PayoutBatch) =>
  void api
    .download('GET /staff/payout-batches/:id/file', { params: { id } })
    .then((bytes) => saveFile(bytes, `payouts-${number}.csv`), showFailure);

function ConfirmPaid({ batch, onClose }: { batch: PayoutBatch; onClose: () => void }) {
  const markPaid = useWrite('POST /staff/payout-batches/:id/paid', {
    refetches: ['GET /staff/payout-batches'],
    onSuccess: onClose,
  });
  return (
    <Confirmation
      title={say(`${batch.number}차 이체`, `Batch ${batch.number}`)}
      confirmLabel={say('지급 완료로 기록', 'Record as paid')}
      colour="green"
      busy={markPaid.isPending}
      onConfirm={() => markPaid.mutate({ params: { id: batch.id } })}
      onClose={onClose}
    >
      <Text size="sm">
        {say(
          `남은 ${batch.unsettled}건을 지급 완료로 기록합니다. 은행이 거절한 건은 먼저 실패로 표시하세요. 되돌릴 수 없습니다.`,
          `Transfers to record as paid: ${batch.unsettled}. First mark any that the bank refused as failed. This cannot be undone.`,
        )}
      </Text>
    </Confirmation>
  );
}

export function PayoutsPage() {
  const pages = usePages('GET /staff/payout-batches', {}, { staleTime: 0 });
  const [settling, setSettling] = useState<PayoutBatch>();
  const exportDue = useWrite('POST /staff/payout-batches', {
    refetches: ['GET /staff/payout-batches'],
    onSuccess: download,
  });
  const ready = pages.first?.ready;
  return (
    <>
      <Group>
        <Button disabled={!ready?.count} loading={exportDue.isPending} onClick={() => exportDue.mutate({})}>
          {say('이체 파일 만들기', 'Export due payouts')}
        </Button>
        {ready && (
          <Text>
            {say(
              `정산 대기 ${ready.count}건 · ${won(ready.total)}`,
              `${ready.count} due · ${won(ready.total)}`,
            )}
          </Text>
        )}
      </Group>
      <PagedTable
        pages={pages}
        empty={say('아직 내보낸 이체 파일이 없습니다.', 'No batch has been exported yet.')}
        columns={[
          [
            say('차수', 'Batch'),
            ({ id, number }) => (
              <Anchor component={Link} to={`/payouts/${id}`} size="sm" fw={600}>
                {say(`${number}차`, `Batch ${number}`)}
              </Anchor>
            ),
          ],
          [say('만든 시각', 'Exported'), ({ createdAt }) => dateTime(createdAt)],
          [say('건수', 'Transfers'), ({ count }) => count],
          [say('금액', 'Total'), ({ total }) => won(total)],
          [say('미확인', 'Unsettled'), ({ unsettled }) => unsettled],
        ]}
        actions={(batch) => [
          [say('파일 받기', 'Download'), () => download(batch)],
          batch.unsettled > 0 && [say('지급 완료…', 'Mark paid…'), () => setSettling(batch), 'main'],
        ]}
      />
      {settling && <ConfirmPaid batch={settling} onClose={() => setSettling(undefined)} />}
    </>
  );
}
