import { PAYOUT_STATUS_NAMES, type PayoutStatus } from '@hanjeong/rules';
import type { Tone } from '../../constants/theme';
import { useLanguage } from '../../stores/settings';
import { Badge } from '../kit';

const TONES: Record<PayoutStatus, Tone> = {
  due: 'blue',
  sent: 'blue',
  paid: 'green',
  failed: 'danger',
  reversed: 'neutral',
};

export function PayoutBadge({ status }: { status: PayoutStatus }) {
  return <Badge label={PAYOUT_STATUS_NAMES[status][useLanguage()]} tone={TONES[status]} />;
}
