import type { ReleaseEvent } from '@hanjeong/contract';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useReleasePartText } from '../../locales/release-parts';
import { useAppNavigation } from '../../services/navigation';
import { Column, Inline, Text, Touchable } from '../kit';
import { AlertToggle } from './alert-toggle';
import { ReleaseBadges } from './release-badges';
import { ReleaseStatus } from './release-status';
import { phoneTime } from './release-time';

/** One retailer's release: its time, draw type, state and notify switch. `dated` adds the day. */
export function ReleaseLine({ release, dated }: { release: ReleaseEvent; dated?: boolean }) {
  const t = useReleasePartText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { id, day, startsAt, retailerName, alertCount } = release;
  const ownTime = phoneTime(format, startsAt);
  const isCancelled = release.status === 'cancelled';
  return (
    <Inline>
      <Touchable style={styles.line} onPress={() => navigation.push('Release', { releaseId: id })}>
        <Column style={styles.time}>
          {dated && (
            <Text variant="caption" colour="secondary" figures>
              {format.monthDay(day)}
            </Text>
          )}
          <Text
            variant="button"
            colour={isCancelled || !startsAt ? 'secondary' : 'text'}
            figures
            confined
            style={isCancelled && styles.struck}
          >
            {startsAt ? format.time(startsAt) : t('noTime')}
          </Text>
          {ownTime && (
            <Text variant="badge" colour="secondary">
              KST
            </Text>
          )}
        </Column>
        <Column grow style={styles.words}>
          <Inline gap="xs" wrap>
            <Text variant="cardTitle" confined style={styles.retailer}>
              {retailerName}
            </Text>
            <ReleaseBadges release={release} />
          </Inline>
          <View style={styles.facts}>
            <ReleaseStatus release={release} />
            {alertCount > 0 && (
              <Text variant="caption" colour="secondary" figures>
                {t('alerts', { count: alertCount, number: format.number(alertCount) })}
              </Text>
            )}
          </View>
          {ownTime && (
            <Text variant="caption" colour="secondary" figures>
              {t('yourTime', { when: ownTime })}
            </Text>
          )}
        </Column>
      </Touchable>
      <AlertToggle release={release} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.s, paddingVertical: SPACE.m },
  time: { minWidth: 52 },
  struck: { textDecorationLine: 'line-through' },
  words: { gap: 2 },
  retailer: { flexShrink: 1, marginRight: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
});
