import type { DayOfMoney } from '@hanjeong/contract';
import { SimpleGrid, Text, TextInput } from '@mantine/core';
import { useState } from 'react';
import { useRead } from '../kit/api.ts';
import { Facts, Section } from '../kit/facts.tsx';
import { date, say, won } from '../kit/language.ts';
import { ReadState } from '../kit/read-state.tsx';

const STUCK: Record<DayOfMoney['stuck'][number]['kind'], string> = {
  unsettled_charges: say('10분 넘게 응답 없는 카드 요청', 'Card calls unanswered for 10 minutes'),
  late_refunds: say('10분 넘게 처리되지 않은 환불', 'Refunds unsent for 10 minutes'),
  late_voids: say('해제되지 않은 카드 승인', 'Card holds not yet released'),
  failed_payouts: say('이체에 실패한 정산', 'Payouts whose transfer failed'),
  unverified_payouts: say('계좌 인증을 기다리는 정산', 'Payouts waiting for a verified account'),
  unsettled_transfers: say('3일 넘게 확인되지 않은 이체', 'Transfers unconfirmed for 3 days'),
};

function Figures({ money: { day, moved, standing, stuck } }: { money: DayOfMoney }) {
  return (
    <SimpleGrid cols={{ base: 1, md: 2 }}>
      <Section title={say(`${date(day)} 움직임`, `Moved on ${date(day)}`)}>
        <Facts
          align="right"
          rows={[
            [say('카드 결제', 'Charged'), won(moved.charged)],
            [say('환불', 'Refunded'), won(moved.refunded)],
            [say('수수료 수입', 'Fees'), won(moved.fees)],
            [say('배송비 수입', 'Shipping'), won(moved.shipping)],
            [say('정산 지급', 'Paid out'), won(moved.paidOut)],
            [say('손실', 'Losses'), won(moved.losses)],
          ]}
        />
      </Section>
      <Section title={say('현재 잔액', 'Standing now')}>
        <Facts
          align="right"
          rows={[
            [say('검수 전 예치금', 'Held until inspection'), won(standing.held)],
            [say('입찰 카드 승인액', 'Card holds for bids'), won(standing.cardHolds)],
            [say('보낼 환불', 'Refunds due'), won(standing.refundsDue)],
            [say('지급할 정산금', 'Payouts due'), won(standing.payoutsDue)],
            [say('판매자 미납금', 'Owed by sellers'), won(standing.owedBySellers)],
          ]}
        />
      </Section>
      <Section title={say('멈춘 건', 'Stuck')}>
        {stuck.length === 0 ? (
          <Text>{say('멈춘 건이 없습니다.', 'Nothing is stuck.')}</Text>
        ) : (
          <Facts
            align="right"
            rows={stuck.map(({ kind, count, amount }) => [
              STUCK[kind],
              `${say(`${count}건`, String(count))} · ${won(amount)}`,
            ])}
          />
        )}
      </Section>
    </SimpleGrid>
  );
}

export function MoneyPage() {
  const [day, setDay] = useState<string>();
  const { data, error } = useRead(
    'GET /staff/money',
    { query: { day: day || undefined } },
    { keepPrevious: true, refetchInterval: 30_000 },
  );
  return (
    <>
      <TextInput
        type="date"
        label={say('날짜 (KST)', 'Day (KST)')}
        w={180}
        value={day ?? data?.day ?? ''}
        onChange={(event) => setDay(event.currentTarget.value)}
      />
      <ReadState error={error} pending={!data} />
      {data && <Figures money={data} />}
    </>
  );
}
