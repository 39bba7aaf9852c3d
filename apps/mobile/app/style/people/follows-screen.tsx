import { Screen } from '../../../components/kit';
import { PagedList } from '../../../components/kit/paged-list';
import { useStyleText } from '../../../locales/style';
import { usePages } from '../../../services/api';
import type { ScreenProps } from '../../../services/navigation';
import { PersonRow } from './person-row';

export default function FollowsScreen({ route: { params } }: ScreenProps<'Follows'>) {
  const t = useStyleText();
  const side = params.side === 'following' ? 'following' : 'followers';
  const people = usePages(`GET /users/:id/${side}`, { params: { id: params.userId } }, { staleTime: 0 });
  return (
    <Screen title={t(side)} layout="fixed">
      <PagedList
        pages={people}
        renderItem={(person) => <PersonRow person={person} />}
        empty={{ icon: 'people-outline', title: t('nobodyYet') }}
      />
    </Screen>
  );
}
