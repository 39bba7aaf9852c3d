import type { NotificationType } from '@hanjeong/contract';
import type { IconName } from '../../components/kit';
import type { Tone } from '../../constants/theme';

export const TYPE_LOOKS: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  trade: { icon: 'cube', tone: 'green' },
  match: { icon: 'pricetag', tone: 'orange' },
  release: { icon: 'calendar', tone: 'blue' },
  style: { icon: 'heart', tone: 'danger' },
};

export const TYPES = Object.keys(TYPE_LOOKS) as NotificationType[];
