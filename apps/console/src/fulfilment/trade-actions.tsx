import type { StaffTrade } from '@hanjeong/contract';
import { canMove, holdsRole, type CarrierCode, type StaffRole } from '@hanjeong/rules';
import { Alert, Button, Group, Text } from '@mantine/core';
import { useRead, useWrite } from '../kit/api.ts';
import { Section } from '../kit/facts.tsx';
import { InspectionForm } from '../kit/inspection-form.tsx';
import { say } from '../kit/language.ts';
import { ShipTo } from '../kit/ship-to.tsx';
import { TrackingForm } from '../kit/tracking-form.tsx';
import { afterAction } from './after-action.ts';
import { CancelTrade } from './cancel-trade.tsx';

interface ActionProps {
  trade: StaffTrade;
}

const entered = (carrier: CarrierCode | null, number: string | null) =>
  carrier && number ? { carrier, number } : undefined;

function Receive({ trade: { id, status } }: ActionProps) {
  const receive = useWrite('POST /staff/trades/:id/receive', afterAction(say('입고했습니다.', 'Received.')));
  return (
    <Section title={say('입고', 'Arrival')}>
      {status === 'cancelled' && (
        <Text size="sm">
          {say(
            '취소된 거래입니다. 입고하면 판매자 부담으로 반송합니다.',
            'This trade is cancelled. Its parcel goes back at the seller’s cost.',
          )}
        </Text>
      )}
      <Group>
        <Button loading={receive.isPending} onClick={() => receive.mutate({ params: { id } })}>
          {say('입고 처리', 'Receive')}
        </Button>
      </Group>
    </Section>
  );
}

function Inspect({ trade: { id, product } }: ActionProps) {
  const record = useWrite(
    'POST /staff/trades/:id/inspection',
    afterAction(say('검수 결과를 기록했습니다.', 'Verdict recorded.')),
  );
  return (
    <Section title={say('검수', 'Inspection')}>
      <InspectionForm
        category={product.category}
        busy={record.isPending}
        onSubmit={(body) => record.mutate({ params: { id }, body })}
      />
    </Section>
  );
}

function Ship({ trade: { id, address, shippedAt, outboundCarrier, outboundTracking } }: ActionProps) {
  const ship = useWrite(
    'POST /staff/trades/:id/ship',
    afterAction(say('운송장을 저장했습니다.', 'Tracking saved.')),
  );
  const deliver = useWrite(
    'POST /staff/trades/:id/deliver',
    afterAction(say('배송 완료로 기록했습니다.', 'Delivery recorded.')),
  );
  return (
    <Section title={say('구매자에게 발송', 'Ship to the buyer')}>
      <Text>
        <ShipTo address={address} />
      </Text>
      <TrackingForm
        initial={entered(outboundCarrier, outboundTracking)}
        submitLabel={shippedAt ? say('수정', 'Correct') : undefined}
        busy={ship.isPending}
        onSubmit={(body) => ship.mutate({ params: { id }, body })}
      />
      {shippedAt && (
        <Group>
          <Button loading={deliver.isPending} onClick={() => deliver.mutate({ params: { id } })}>
            {say('배송 완료 처리', 'Mark delivered')}
          </Button>
        </Group>
      )}
    </Section>
  );
}

function Return({ trade: { id, returnAddress, returnCarrier, returnTracking } }: ActionProps) {
  const ship = useWrite(
    'POST /staff/trades/:id/return',
    afterAction(say('운송장을 저장했습니다.', 'Tracking saved.')),
  );
  return (
    <Section title={say('판매자에게 반송', 'Return to the seller')}>
      <Text>
        <ShipTo address={returnAddress} />
      </Text>
      <TrackingForm
        initial={entered(returnCarrier, returnTracking)}
        submitLabel={returnTracking ? say('수정', 'Correct') : say('반송', 'Send back')}
        busy={ship.isPending}
        onSubmit={(body) => ship.mutate({ params: { id }, body })}
      />
    </Section>
  );
}

/** What the trade's state allows and the viewer's roles may do. */
export function TradeActions({ trade }: ActionProps) {
  const me = useRead('GET /me', {}).data;
  if (!me) return null;
  if (me.id === trade.buyer.id || me.id === trade.seller.id)
    return (
      <Alert color="orange">
        {say(
          '본인의 거래는 다른 직원이 처리해야 합니다.',
          'This is your own trade, so another staff member must handle it.',
        )}
      </Alert>
    );
  const may = (...roles: StaffRole[]) => holdsRole(me.roles, roles);
  const { status } = trade;
  const mayArriveLate = status === 'cancelled' && !trade.receivedAt && !trade.payout;
  return (
    <>
      {may('inspector', 'operations') && (canMove(status, 'receive') || mayArriveLate) && (
        <Receive trade={trade} />
      )}
      {may('inspector') && canMove(status, 'pass') && <Inspect trade={trade} />}
      {may('operations') && canMove(status, 'ship') && <Ship trade={trade} />}
      {may('operations') && trade.returnStatus && <Return trade={trade} />}
      {may('operations') && canMove(status, 'staffCancel') && <CancelTrade trade={trade} />}
    </>
  );
}
