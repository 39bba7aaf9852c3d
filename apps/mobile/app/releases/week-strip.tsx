import type { ReleaseEvent } from '@hanjeong/contract';
import { addDays, weekStartOf, type KstDay } from '@hanjeong/rules';
import { View } from 'react-native';
import { IconButton, Inline, Text, themedStyles, Touchable } from '../../components/kit';
import { RADIUS, SPACE } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useReleaseText } from '../../locales/releases';
import { haptics } from '../../services/haptics';

interface WeekStripProps {
  monday: KstDay;
  today: KstDay;
  /** Null shows the whole week. */
  chosenDay: KstDay | null;
  /** Undefined while the week is not known. */
  releases: ReleaseEvent[] | undefined;
  onWeek: (monday: KstDay) => void;
  onDay: (day: KstDay | null) => void;
}

function DayChip({ day, today, chosenDay, releases, onDay }: WeekStripProps & { day: KstDay }) {
  const t = useReleaseText();
  const styles = useStyles();
  const format = useFormat();
  const [chosen, isToday] = [day === chosenDay, day === today];
  const count = releases?.filter((release) => release.day === day).length;
  const ink = chosen ? 'onAccent' : isToday ? 'green' : undefined;
  const press = () => {
    haptics.tap();
    onDay(chosen ? null : day);
  };
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      aria-label={count === undefined ? format.day(day) : `${format.day(day)}, ${t('count', { count })}`}
      onPress={press}
      style={styles.target}
    >
      <View style={[styles.day, isToday && styles.today, chosen && styles.chosen]}>
        <Text variant="caption" colour={ink ?? 'secondary'} maxFontSizeMultiplier={1.3}>
          {format.weekday(day)}
        </Text>
        <Text
          variant="button"
          colour={ink ?? (day < today ? 'secondary' : 'text')}
          maxFontSizeMultiplier={1.3}
          figures
        >
          {Number(day.slice(8))}
        </Text>
        <View style={[styles.count, count ? styles.countGround : null]}>
          <Text
            variant="badge"
            colour={count || !chosen ? 'secondary' : 'onAccent'}
            maxFontSizeMultiplier={1.3}
            figures
          >
            {count === undefined ? ' ' : count || '–'}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

export function WeekStrip(props: WeekStripProps) {
  const { monday, today, onWeek } = props;
  const t = useReleaseText();
  const styles = useStyles();
  const format = useFormat();
  const sunday = addDays(monday, 6);
  const year = sunday.slice(0, 4);
  const note = monday === weekStartOf(today) ? t('thisWeek') : year === today.slice(0, 4) ? null : year;
  return (
    <View style={styles.strip}>
      <Inline>
        <IconButton
          icon="chevron-back"
          size={20}
          label={t('earlierWeek')}
          onPress={() => onWeek(addDays(monday, -7))}
        />
        <Inline grow wrap justify="center" role="heading" aria-live="polite">
          <Text
            variant="button"
            figures
            confined
          >{`${format.monthDay(monday)} – ${format.monthDay(sunday)}`}</Text>
          {note && (
            <Text variant="chip" colour="secondary">
              {note}
            </Text>
          )}
        </Inline>
        <IconButton
          icon="chevron-forward"
          size={20}
          label={t('laterWeek')}
          onPress={() => onWeek(addDays(monday, 7))}
        />
      </Inline>
      <View style={styles.days}>
        {[0, 1, 2, 3, 4, 5, 6].map((offset) => (
          <DayChip key={offset} {...props} day={addDays(monday, offset)} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { paddingHorizontal: 6 },
  days: { flexDirection: 'row' },
  target: { flex: 1, paddingHorizontal: 2 },
  day: { alignItems: 'center', paddingTop: SPACE.xs, paddingBottom: 6, borderRadius: RADIUS.card },
  today: { backgroundColor: colours.greenTint },
  chosen: { backgroundColor: colours.green },
  count: { minWidth: 22, paddingHorizontal: SPACE.xs, borderRadius: RADIUS.pill, alignItems: 'center' },
  countGround: { backgroundColor: colours.inset },
}));
