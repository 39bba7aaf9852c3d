import type { Inspection, StaffTrade } from '@hanjeong/contract';
import {
  CARRIERS,
  CHECK_NAMES,
  CHECKS,
  PAYOUT_STATUS_NAMES,
  photoAtWidth,
  trackingUrl,
  type CarrierCode,
} from '@hanjeong/rules';
import { Anchor, Badge, Button, Group, Image, SimpleGrid, Stack, Text } from '@mantine/core';
import { Link, useParams } from 'react-router';
import { useRead } from '../kit/api.ts';
import { Facts, Section } from '../kit/facts.tsx';
import { date, dateTime, language, nameOf, say, won } from '../kit/language.ts';
import { PageState } from '../kit/read-state.tsx';
import { StatusBadge } from './status-badge.tsx';
import { TradeActions } from './trade-actions.tsx';

const CANCEL_CAUSES = {
  buyer: say('구매자 취소', 'By the buyer'),
  missed_deadline: say('발송 기한 초과', 'Missed deadline'),
  staff: say('운영 취소', 'By staff'),
};

function tracking(carrier: CarrierCode | null, number: string | null) {
  if (!carrier || !number) return null;
  const url = trackingUrl(carrier, number);
  const label = `${CARRIERS[carrier].name[language]} ${number}`;
  return url ? (
    <Anchor href={url} target="_blank" rel="noreferrer" size="sm">
      {label}
    </Anchor>
  ) : (
    label
  );
}

const when = (moment: string | null) => moment && dateTime(moment);

function TradeFacts({ trade }: { trade: StaffTrade }) {
  const { payout, cancelCause } = trade;
  return (
    <Section title={say('거래 정보', 'Details')}>
      <Facts
        rows={[
          [say('구매자', 'Buyer'), trade.buyer.nickname],
          [say('판매자', 'Seller'), trade.seller.nickname],
          [say('거래가', 'Price'), won(trade.price)],
          [say('판매 수수료', 'Seller fee'), won(trade.sellerFee)],
          [
            say('정산', 'Payout'),
            payout && `${won(payout.amount)} · ${PAYOUT_STATUS_NAMES[payout.status][language]}`,
          ],
          [say('환불', 'Refund'), trade.refund && won(trade.refund)],
          [say('체결', 'Matched'), when(trade.createdAt)],
          [say('발송 기한', 'Ship by'), when(trade.sellerShipDeadline)],
          [say('도착 약속일', 'Promised for'), trade.promisedDate && date(trade.promisedDate)],
          [say('판매자 발송', 'Seller shipped'), when(trade.trackedAt)],
          [say('입고 운송장', 'Inbound'), tracking(trade.inboundCarrier, trade.inboundTracking)],
          [say('입고', 'Received'), when(trade.receivedAt)],
          [say('출고', 'Shipped'), when(trade.shippedAt)],
          [say('출고 운송장', 'Outbound'), tracking(trade.outboundCarrier, trade.outboundTracking)],
          [say('종료', 'Ended'), when(trade.endedAt)],
          [
            say('취소', 'Cancellation'),
            cancelCause && [CANCEL_CAUSES[cancelCause], trade.cancelReason].filter(Boolean).join(': '),
          ],
          [say('페널티', 'Penalty'), trade.penalized && say('1점', '1 point')],
          [say('반송 운송장', 'Return'), tracking(trade.returnCarrier, trade.returnTracking)],
        ]}
      />
    </Section>
  );
}

function InspectionResult({
  inspection: { result, inspectedAt, checklist, reason, photoUrls },
}: {
  inspection: Inspection;
}) {
  return (
    <Section
      title={
        result === 'pass'
          ? say('검수 결과: 합격', 'Inspection: pass')
          : say('검수 결과: 불합격', 'Inspection: fail')
      }
    >
      <Text size="sm" c="dimmed">
        {dateTime(inspectedAt)}
      </Text>
      {reason && <Text>{reason}</Text>}
      <Facts
        align="right"
        rows={CHECKS.filter((check) => check in checklist).map((check) => [
          CHECK_NAMES[check][language],
          checklist[check] ? say('정상', 'Met') : <Badge color="red">{say('문제', 'Not met')}</Badge>,
        ])}
      />
      <Group>
        {photoUrls.map((url, index) => (
          <a key={url} href={url} target="_blank" rel="noreferrer">
            <Image
              src={photoAtWidth(url, 400)}
              alt={say(`검수 사진 ${index + 1}`, `Inspection photo ${index + 1}`)}
              w={110}
              h={110}
              radius="sm"
            />
          </a>
        ))}
      </Group>
    </Section>
  );
}

export function TradePage() {
  const { id = '' } = useParams();
  const { data: trade, error } = useRead('GET /staff/trades/:id', { params: { id } }, { staleTime: 0 });
  if (!trade) return <PageState error={error} />;
  const { product } = trade;
  return (
    <>
      <Group wrap="nowrap" align="start">
        <Image src={photoAtWidth(product.imageUrl, 400)} alt="" w={96} h={96} fit="contain" radius="sm" />
        <Stack gap={4} flex={1}>
          <Group gap="xs">
            <Text fw={700} size="lg">
              {trade.number}
            </Text>
            <StatusBadge status={trade.status} />
            {trade.fastDelivery && <Badge color="dark">{say('빠른배송', 'Fast')}</Badge>}
          </Group>
          <Text>{nameOf(product)}</Text>
          <Text c="dimmed">
            {[nameOf(product.brand), product.modelNumber, trade.size].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <Button component={Link} to="/trades" variant="default">
          {say('다음 택배 찾기', 'Next parcel')}
        </Button>
      </Group>
      <SimpleGrid cols={{ base: 1, md: 2 }} style={{ alignItems: 'start' }}>
        <Stack>
          <TradeActions key={trade.id} trade={trade} />
          {trade.inspection && <InspectionResult inspection={trade.inspection} />}
        </Stack>
        <TradeFacts trade={trade} />
      </SimpleGrid>
    </>
  );
}
