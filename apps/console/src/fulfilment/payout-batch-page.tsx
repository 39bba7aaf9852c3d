import { BANKS, MAX_REASON_LENGTH, PAYOUT_STATUS_NAMES } from '@hanjeong/rules';
import { Button, Modal, Stack, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useState } from 'react';
import { useParams } from 'react-router';
import { usePages, useWrite } from '../kit/api.ts';
import { language, say, won } from '../kit/language.ts';
import { PagedTable } from '../kit/paged-table.tsx';

function ReportFailure({ transferId, onClose }: { transferId: string; onClose: () => void }) {
  const form = useForm({
    initialValues: { reason: '' },
    validate: { reason: isNotEmpty(say('사유를 입력하세요.', 'Give a reason.')) },
  });
  const markFailed = useWrite('POST /staff/transfers/:id/failed', {
    refetches: ['GET /staff/payout-batches/:id/transfers'],
    onSuccess: onClose,
  });
  return (
    <Modal opened onClose={onClose} title={say('이체 실패', 'Failed transfer')}>
      <form onSubmit={form.onSubmit((body) => markFailed.mutate({ params: { id: transferId }, body }))}>
        <Stack>
          <TextInput
            label={say('사유', 'Reason')}
            description={say(
              '판매자에게 보입니다. 계좌가 다시 인증되면 다음 차수에 포함됩니다.',
              'The seller sees it. The payout is due again once their account is verified anew.',
            )}
            maxLength={MAX_REASON_LENGTH}
            data-autofocus
            {...form.getInputProps('reason')}
          />
          <Button type="submit" color="red" loading={markFailed.isPending}>
            {say('실패로 기록', 'Record as failed')}
          </Button>
        </Stack>
      </form>
    </Modal>
  );
}

export function PayoutBatchPage() {
  const { id = '' } = useParams();
  const [failing, setFailing] = useState<string>();
  const pages = usePages(
    'GET /staff/payout-batches/:id/transfers',
    { params: { id }, query: { limit: 100 } },
    { staleTime: 0 },
  );
  return (
    <>
      <PagedTable
        pages={pages}
        columns={[
          [say('거래번호', 'Trade'), ({ tradeNumber }) => tradeNumber],
          [say('판매자', 'Seller'), ({ sellerNickname }) => sellerNickname],
          [
            say('계좌', 'Account'),
            ({ bankCode, accountNumberMasked }) => `${BANKS[bankCode][language]} ${accountNumberMasked}`,
          ],
          [say('예금주', 'Holder'), ({ holderName }) => holderName],
          [say('금액', 'Amount'), ({ amount }) => won(amount)],
          [say('상태', 'Status'), ({ status }) => PAYOUT_STATUS_NAMES[status][language]],
        ]}
        actions={({ id, status }) => [
          status === 'sent' && [say('실패 표시…', 'Mark failed…'), () => setFailing(id)],
        ]}
      />
      {failing && <ReportFailure transferId={failing} onClose={() => setFailing(undefined)} />}
    </>
  );
}
