import { addDays, kstDay, MINUTE, weekStartOf, type KstDay } from '@hanjeong/rules';
import { useState } from 'react';
import { View } from 'react-native';
import {
  IconButton,
  Loaded,
  Screen,
  TextButton,
  themedStyles,
  type EmptyStateProps,
} from '../../components/kit';
import { SPACE } from '../../constants/theme';
import { useReleaseText } from '../../locales/releases';
import { useAppNavigation } from '../../services/navigation';
import { useNow } from '../../services/server-time';
import { FilterBar } from './filter-bar';
import { applyFilters, isFiltered, NO_FILTERS } from './filters';
import { useWeek } from './use-week';
import { WeekList } from './week-list';
import { WeekStrip } from './week-strip';

/** Without a `monday` it follows the current week. Each new `visit` starts the list from its top. */
interface Place {
  monday?: KstDay;
  day?: KstDay;
  visit: number;
}

export default function ReleasesScreen() {
  const t = useReleaseText();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const today = kstDay(useNow(MINUTE));
  const [place, setPlace] = useState<Place>({ visit: 0 });
  const [filters, setFilters] = useState(NO_FILTERS);
  const { monday = weekStartOf(today), day = null } = place;
  const goTo = (next: Omit<Place, 'visit'>) => setPlace({ ...next, visit: place.visit + 1 });
  const week = useWeek(monday);
  const matching = week.data && applyFilters(week.data, filters);

  function emptyState(): EmptyStateProps {
    if (isFiltered(filters)) {
      const action = { label: t('clearFilters'), onPress: () => setFilters(NO_FILTERS) };
      return { icon: 'funnel-outline', title: t('noMatch'), hint: t('noMatchHint'), action };
    }
    const action = day
      ? { label: t('seeWholeWeek'), onPress: () => goTo({ monday }) }
      : { label: t('seeLaterWeek'), onPress: () => goTo({ monday: addDays(monday, 7) }) };
    return {
      icon: 'calendar-outline',
      title: t(day ? 'emptyDay' : 'emptyWeek'),
      hint: t('emptyWeekHint'),
      action,
    };
  }

  return (
    <Screen
      tab
      layout="fixed"
      title={t('title')}
      actions={
        <>
          <TextButton label={t('today')} onPress={() => goTo({})} />
          <IconButton
            icon="settings-outline"
            label={t('settings')}
            onPress={() => navigation.navigate('ReleaseSettings')}
          />
        </>
      }
    >
      <View style={styles.controls}>
        <WeekStrip
          monday={monday}
          today={today}
          chosenDay={day}
          releases={matching}
          onWeek={(next) => goTo({ monday: next })}
          onDay={(next) => goTo({ monday, day: next ?? undefined })}
        />
        <FilterBar week={week.data ?? []} filters={filters} onChange={setFilters} />
      </View>
      <Loaded query={{ ...week, data: matching }}>
        {(releases) => (
          <WeekList
            key={JSON.stringify([place.visit, filters])}
            releases={releases.filter((release) => !day || release.day === day)}
            today={today}
            foldsPast={!day && monday === weekStartOf(today) && !isFiltered(filters)}
            empty={emptyState()}
            onRefresh={week.refetch}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  controls: {
    gap: SPACE.xs,
    paddingBottom: SPACE.xs,
    backgroundColor: colours.card,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
}));
