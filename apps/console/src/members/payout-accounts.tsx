import type { PayoutAccount } from '@hanjeong/contract';
import { BANKS } from '@hanjeong/rules';
import { Anchor, Button } from '@mantine/core';
import { Link } from 'react-router';
import { showSuccess, usePages, useWrite } from '../kit/api.ts';
import { language, say } from '../kit/language.ts';
import { PagedTable } from '../kit/paged-table.tsx';

export const describeAccount = ({ bankCode, accountNumberMasked, holderName }: PayoutAccount): string =>
  `${BANKS[bankCode][language]} ${accountNumberMasked} (${holderName})`;

export function VerifyButton({ id }: { id: string }) {
  const verify = useWrite('POST /staff/payout-accounts/:id/verify', {
    refetches: ['GET /staff/payout-accounts', 'GET /staff/sellers/:id'],
    onSuccess: () => showSuccess(say('계좌를 인증했습니다.', 'The account is verified.')),
  });
  return (
    <Button size="xs" loading={verify.isPending} onClick={() => verify.mutate({ params: { id } })}>
      {say('인증', 'Verify')}
    </Button>
  );
}

export function UnverifiedAccounts() {
  return (
    <PagedTable
      pages={usePages('GET /staff/payout-accounts', {})}
      empty={say('인증을 기다리는 계좌가 없습니다.', 'No account awaits verification.')}
      columns={[
        [
          say('회원', 'Member'),
          ({ userId, nickname }) => (
            <Anchor component={Link} to={`/members/${userId}`} size="sm">
              {nickname}
            </Anchor>
          ),
        ],
        [say('계좌', 'Account'), describeAccount],
        [say('작업', 'Action'), ({ id }) => <VerifyButton id={id} />],
      ]}
    />
  );
}
