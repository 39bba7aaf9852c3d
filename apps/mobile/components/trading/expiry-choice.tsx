import { after, DAY, EXPIRY_DAYS, MINUTE, type OrderSide } from '@hanjeong/rules';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useTradingText } from '../../locales/trading';
import { useNow } from '../../services/server-time';
import { Chip, Chips, Column, Inline, Text } from '../kit';

export type ExpiryDays = (typeof EXPIRY_DAYS)[number];

interface ExpiryChoiceProps {
  side: OrderSide;
  days: ExpiryDays | undefined;
  onChange: (days: ExpiryDays) => void;
  /** For an order that already has an expiry. */
  keep?: { label: string; expiresAt: string; onPress: () => void };
}

export function ExpiryChoice({ side, days, onChange, keep }: ExpiryChoiceProps) {
  const t = useTradingText();
  const format = useFormat();
  const now = useNow(MINUTE);
  const tone = side === 'bid' ? 'orange' : 'green';
  const ends = days ? after(now, days * DAY) : keep?.expiresAt;
  return (
    <Column>
      <Inline wrap justify="space-between" style={styles.heading}>
        <Text variant="cardTitle">{t('expiry')}</Text>
        {ends ? (
          <Text variant="caption" colour="secondary" figures>
            {t('until', { when: format.dayAndTime(ends) })}
          </Text>
        ) : null}
      </Inline>
      {keep && <Chip label={keep.label} tone={tone} chosen={!days} onPress={keep.onPress} />}
      <Chips columns={3}>
        {EXPIRY_DAYS.map((count) => (
          <Chip
            key={count}
            label={t('days', { count })}
            tone={tone}
            chosen={count === days}
            onPress={() => onChange(count)}
          />
        ))}
      </Chips>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACE.xs },
});
