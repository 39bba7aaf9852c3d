import { Button, Screen } from '../../../components/kit';
import { PagedList } from '../../../components/kit/paged-list';
import { useSafetyText } from '../../../locales/style-safety';
import { usePages } from '../../../services/api';
import { PersonRow } from '../people/person-row';
import { useUnblock } from './use-blocking';

export default function BlockedScreen() {
  const t = useSafetyText();
  const people = usePages('GET /me/blocks', {});
  const unblock = useUnblock();
  return (
    <Screen title={t('blockedUsers')} layout="fixed">
      <PagedList
        pages={people}
        renderItem={(person) => (
          <PersonRow
            person={person}
            trailing={
              <Button
                label={t('unblock')}
                aria-label={`${t('unblock')}: ${person.nickname}`}
                kind="outlined"
                compact
                onPress={() => unblock(person.id)}
              />
            }
          />
        )}
        empty={{ icon: 'ban-outline', title: t('nobodyBlocked'), hint: t('nobodyBlockedHint') }}
      />
    </Screen>
  );
}
