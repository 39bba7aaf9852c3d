import { TRADE_STATUS_NAMES, type TradeStatus } from '@hanjeong/rules';
import { Badge } from '@mantine/core';
import { language } from '../kit/language.ts';

const COLOURS: Record<TradeStatus, string> = {
  awaiting_shipment: 'orange',
  to_center: 'blue',
  inspecting: 'blue',
  passed: 'green',
  failed: 'red',
  shipping_to_buyer: 'blue',
  delivered: 'green',
  cancelled: 'red',
};

export function StatusBadge({ status }: { status: TradeStatus }) {
  return (
    <Badge color={COLOURS[status]} tt="none" miw="max-content">
      {TRADE_STATUS_NAMES[status][language]}
    </Badge>
  );
}
