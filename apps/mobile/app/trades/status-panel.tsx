import type { Trade } from '@hanjeong/contract';
import { addDays, kstDay, SHIP_WITHIN, TRADE_STATUS_NAMES } from '@hanjeong/rules';
import { Card, Column, FastBadge, IconCircle, Inline, Notice, ProgressBar, Text } from '../../components/kit';
import { useFormat } from '../../locales/format';
import { useTradeText } from '../../locales/trades';
import { useRead } from '../../services/api';
import { useNow } from '../../services/server-time';
import { STATUS_LOOKS } from './status-looks';

function Countdown({ deadline }: { deadline: string }) {
  const t = useTradeText();
  const format = useFormat();
  const left = Date.parse(deadline) - useNow().getTime();
  const tone = left < SHIP_WITHIN / 8 ? 'danger' : 'warning';
  return (
    <Column gap="s">
      <Inline justify="space-between" wrap>
        <Text colour="secondary">{t('timeLeft')}</Text>
        <Text variant="tabTitle" colour={tone} role="timer" figures>
          {left > 0 ? format.countdown(left) : t('deadlinePassed')}
        </Text>
      </Inline>
      <ProgressBar fraction={left / SHIP_WITHIN} label={t('timeLeft')} tone={tone} />
    </Column>
  );
}

function PromisedDate({ day }: { day: string }) {
  const t = useTradeText();
  const format = useFormat();
  const isTomorrow = addDays(kstDay(useNow(60_000)), 1) === day;
  return (
    <Inline wrap>
      <FastBadge />
      <Text variant="button" colour="blue">
        {t(isTomorrow ? 'arrivesTomorrow' : 'arrives', { day: format.day(day) })}
      </Text>
    </Inline>
  );
}

function PenaltyNotice() {
  const t = useTradeText();
  const format = useFormat();
  const until = useRead('GET /me/selling', {}).data?.bannedUntil;
  const ban = until ? ` ${t('bannedUntil', { when: format.dayAndTime(until) })}` : '';
  return <Notice tone="warning" text={t('penalized') + ban} />;
}

function useExplanation({
  role,
  status,
  cancelCause,
  sellerShipDeadline,
  refund,
  shipsOn,
  shippedAt,
}: Trade) {
  const t = useTradeText();
  const format = useFormat();
  if (role === 'buyer' && status === 'shipping_to_buyer' && shipsOn && !shippedAt)
    return t('leavesWarehouse', { day: format.day(shipsOn) });
  return t(status === 'cancelled' ? `${role}_cancelled_${cancelCause ?? 'staff'}` : `${role}_${status}`, {
    deadline: sellerShipDeadline ? format.dayAndTime(sellerShipDeadline) : '',
    refund: format.won(refund),
  });
}

export function StatusPanel({ trade }: { trade: Trade }) {
  const t = useTradeText();
  const { language } = useFormat();
  const explanation = useExplanation(trade);
  const { role, status, sellerShipDeadline, promisedDate, cancelReason, penalized } = trade;
  const { icon, tone } = STATUS_LOOKS[status];
  return (
    <Card edge={tone}>
      <Inline gap="m" aria-live="polite">
        <IconCircle name={icon} tone={tone} size={44} />
        <Text variant="productName" role="heading" grow>
          {TRADE_STATUS_NAMES[status][language]}
        </Text>
      </Inline>
      {status === 'shipping_to_buyer' && promisedDate ? <PromisedDate day={promisedDate} /> : null}
      <Text colour="secondary">{explanation}</Text>
      {role === 'seller' && status === 'awaiting_shipment' && sellerShipDeadline ? (
        <Countdown deadline={sellerShipDeadline} />
      ) : null}
      {cancelReason ? <Notice title={t('reason')} text={cancelReason} /> : null}
      {penalized && <PenaltyNotice />}
    </Card>
  );
}
