import { MAX_REASON_LENGTH } from '@hanjeong/rules';
import { Badge, Button, Group, Text, TextInput } from '@mantine/core';
import { useState, type SubmitEvent } from 'react';
import { showSuccess, useRead, useWrite } from '../kit/api.ts';
import { Section } from '../kit/facts.tsx';
import { dateTime, say, won } from '../kit/language.ts';
import { describeAccount, VerifyButton } from './payout-accounts.tsx';

function WaivePoint({ id }: { id: string }) {
  const [reason, setReason] = useState('');
  const waive = useWrite('POST /staff/sellers/:id/waive-point', {
    refetches: ['GET /staff/sellers/:id', 'GET /staff/members'],
    onSuccess() {
      setReason('');
      showSuccess(say('페널티 1점을 면제했습니다.', 'One point is waived.'));
    },
  });
  const submit = (event: SubmitEvent) => {
    event.preventDefault();
    waive.mutate({ params: { id }, body: { reason } });
  };
  return (
    <form onSubmit={submit}>
      <Group align="flex-end">
        <TextInput
          label={say('면제 사유', 'Reason')}
          flex={1}
          required
          maxLength={MAX_REASON_LENGTH}
          value={reason}
          onChange={({ target }) => setReason(target.value)}
        />
        <Button type="submit" loading={waive.isPending}>
          {say('1점 면제', 'Waive a point')}
        </Button>
      </Group>
    </form>
  );
}

export function SellerStanding({ id, mayWaive }: { id: string; mayWaive: boolean }) {
  const standing = useRead('GET /staff/sellers/:id', { params: { id } }).data;
  if (!standing) return null;
  const { penaltyPoints, bannedUntil, payoutAccount, pendingPayout, owed } = standing;
  return (
    <Section title={say('판매 상태', 'Selling')}>
      <Group>
        <Text>{say(`페널티 ${penaltyPoints}점`, `Penalty points: ${penaltyPoints}`)}</Text>
        {bannedUntil && (
          <Badge color="red">
            {say(`${dateTime(bannedUntil)}까지 판매 정지`, `Banned until ${dateTime(bannedUntil)}`)}
          </Badge>
        )}
      </Group>
      {mayWaive && penaltyPoints > 0 && <WaivePoint id={id} />}
      <Text>
        {say(
          `정산 예정 ${won(pendingPayout)} · 미납 ${won(owed)}`,
          `To be paid ${won(pendingPayout)} · Owes ${won(owed)}`,
        )}
      </Text>
      <Group>
        <Text>
          {payoutAccount
            ? describeAccount(payoutAccount)
            : say('정산 계좌가 없습니다.', 'No payout account.')}
        </Text>
        {payoutAccount &&
          (payoutAccount.verified ? (
            <Badge>{say('인증됨', 'Verified')}</Badge>
          ) : (
            <VerifyButton id={payoutAccount.id} />
          ))}
      </Group>
    </Section>
  );
}
