import type { Pages } from '@hanjeong/client/query';
import type { StaffTrade, TradeQueue } from '@hanjeong/contract';
import { Anchor, Button, Group, Tabs, TextInput } from '@mantine/core';
import { useState } from 'react';
import { Link, Navigate, useSearchParams } from 'react-router';
import { usePages, useRead } from '../kit/api.ts';
import { dateTime, nameOf, say, won } from '../kit/language.ts';
import { PagedTable } from '../kit/paged-table.tsx';
import { StatusBadge } from './status-badge.tsx';

const REFRESH = { refetchInterval: 15_000, staleTime: 0 };

const QUEUES: Record<TradeQueue, string> = {
  awaiting_shipment: say('발송 대기', 'Awaiting seller'),
  incoming: say('입고 예정', 'Incoming'),
  overdue: say('입고 지연', 'Overdue'),
  to_inspect: say('검수 대기', 'To inspect'),
  to_ship: say('출고 대기', 'To ship'),
  to_deliver: say('배송 중', 'In delivery'),
  returns: say('반송 대기', 'Returns'),
};

const isQueue = (name: string | null): name is TradeQueue => name !== null && Object.hasOwn(QUEUES, name);

function TradeTable({ pages, empty }: { pages: Pages<StaffTrade>; empty: string }) {
  return (
    <PagedTable
      pages={pages}
      empty={empty}
      columns={[
        [
          say('접수번호', 'Parcel'),
          ({ id, number }) => (
            <Anchor component={Link} to={`/trades/${id}`} size="sm" fw={600}>
              {number}
            </Anchor>
          ),
        ],
        [say('상품', 'Product'), ({ product }) => nameOf(product)],
        [say('사이즈', 'Size'), ({ size }) => size],
        [say('거래가', 'Price'), ({ price }) => won(price)],
        [say('상태', 'Status'), ({ status }) => <StatusBadge status={status} />],
        [
          say('운송장', 'Tracking'),
          (trade) => trade.returnTracking ?? trade.outboundTracking ?? trade.inboundTracking ?? '-',
        ],
        [say('체결 시각', 'Matched'), ({ createdAt }) => dateTime(createdAt)],
      ]}
    />
  );
}

function Found({ number }: { number: string }) {
  const pages = usePages('GET /staff/trades', { query: { number } }, { staleTime: 0 });
  const [only, second] = pages.items;
  if (only && !second) return <Navigate to={`/trades/${only.id}`} replace />;
  return (
    <TradeTable
      pages={pages}
      empty={say(`${number} 번호의 거래가 없습니다.`, `No trade has the number ${number}.`)}
    />
  );
}

function Queue({ queue }: { queue: TradeQueue }) {
  const pages = usePages(
    'GET /staff/trade-queues/:queue',
    { params: { queue }, query: { limit: 50 } },
    REFRESH,
  );
  return <TradeTable pages={pages} empty={say('대기 중인 거래가 없습니다.', 'Nothing is waiting here.')} />;
}

/** A barcode scanner types the number and presses Enter, so the field has the focus from the start. */
function FindParcel({ onFind }: { onFind: (number: string) => void }) {
  const [typed, setTyped] = useState('');
  return (
    <form
      role="search"
      onSubmit={(event) => {
        event.preventDefault();
        if (typed.trim()) onFind(typed.trim());
        setTyped('');
      }}
    >
      <Group align="end">
        <TextInput
          label={say('접수번호 또는 운송장 번호', 'Parcel or tracking number')}
          placeholder={say('입력하거나 스캔하세요', 'Type or scan')}
          autoFocus
          autoComplete="off"
          maxLength={100}
          w={320}
          value={typed}
          onChange={(event) => setTyped(event.currentTarget.value)}
        />
        <Button type="submit">{say('찾기', 'Find')}</Button>
      </Group>
    </form>
  );
}

export function TradesPage() {
  const [search, setSearch] = useSearchParams();
  const counts = useRead('GET /staff/trade-queues', {}, REFRESH).data;
  const number = search.get('number');
  const chosen = search.get('queue');
  const queue = isQueue(chosen) ? chosen : 'incoming';
  return (
    <>
      <FindParcel onFind={(number) => setSearch({ number })} />
      <Tabs value={number ? null : queue} onChange={(queue) => setSearch({ queue: queue ?? '' })}>
        <Tabs.List mb="md">
          {Object.keys(QUEUES)
            .filter(isQueue)
            .map((name) => (
              <Tabs.Tab key={name} value={name} c={name === 'overdue' && counts?.overdue ? 'red' : undefined}>
                {QUEUES[name]} <b>{counts?.[name]}</b>
              </Tabs.Tab>
            ))}
        </Tabs.List>
        <Tabs.Panel value={queue}>{!number && <Queue queue={queue} />}</Tabs.Panel>
      </Tabs>
      {number && <Found number={number} />}
    </>
  );
}
