import type { TradeStatus } from '@hanjeong/rules';
import type { IconName } from '../../components/kit';
import type { Accent } from '../../constants/theme';

export const STATUS_LOOKS: Record<TradeStatus, { icon: IconName; tone: Accent }> = {
  awaiting_shipment: { icon: 'time', tone: 'warning' },
  to_center: { icon: 'cube', tone: 'blue' },
  inspecting: { icon: 'search', tone: 'blue' },
  passed: { icon: 'shield-checkmark', tone: 'green' },
  failed: { icon: 'close-circle', tone: 'danger' },
  shipping_to_buyer: { icon: 'car', tone: 'blue' },
  delivered: { icon: 'checkmark-circle', tone: 'green' },
  cancelled: { icon: 'ban', tone: 'danger' },
};
