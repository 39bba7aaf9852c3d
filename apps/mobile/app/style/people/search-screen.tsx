import { formatNumber } from '@hanjeong/rules';
import { useState } from 'react';
import {
  Band,
  Chip,
  Chips,
  Column,
  Loaded,
  Screen,
  SearchField,
  SectionHeading,
  Skeleton,
  Text,
} from '../../../components/kit';
import { PagedList } from '../../../components/kit/paged-list';
import { useDebounced } from '../../../components/shop/use-debounced';
import { useStyleText } from '../../../locales/style';
import { usePages, useRead } from '../../../services/api';
import { useAppNavigation } from '../../../services/navigation';
import { PersonRow } from './person-row';

const MAX_QUERY_LENGTH = 40;

function Hashtags({ q }: { q: string }) {
  const t = useStyleText();
  const navigation = useAppNavigation();
  const query = useRead('GET /style/hashtags', { query: { q } }, { keepPrevious: true });
  return (
    <Band title={t(q ? 'hashtags' : 'topHashtags')}>
      <Loaded query={query} skeleton={<Skeleton height={34} />}>
        {({ items }) => (
          <Chips>
            {items.length === 0 && <Text colour="secondary">{t('noHashtags')}</Text>}
            {items.map(({ hashtag, postCount }) => (
              <Chip
                key={hashtag}
                label={`#${hashtag} · ${formatNumber(postCount)}`}
                onPress={() => navigation.push('Hashtag', { hashtag })}
              />
            ))}
          </Chips>
        )}
      </Loaded>
    </Band>
  );
}

export default function SearchScreen() {
  const t = useStyleText();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const seeksPeople = q !== '' && !q.startsWith('#');
  const people = usePages(
    'GET /style/people',
    { query: { q } },
    { enabled: seeksPeople, keepPrevious: true },
  );
  return (
    <Screen
      layout={seeksPeople ? 'fixed' : 'bleed'}
      title={
        <SearchField
          label={t('search')}
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
        />
      }
    >
      {seeksPeople ? (
        <PagedList
          pages={people}
          header={
            <>
              <Hashtags q={q} />
              <Column pad="all">
                <SectionHeading title={t('people')} />
              </Column>
            </>
          }
          renderItem={(person) => <PersonRow person={person} />}
          empty={
            <Column pad="sides">
              <Text colour="secondary">{t('noPeople')}</Text>
            </Column>
          }
        />
      ) : (
        <Hashtags q={q} />
      )}
    </Screen>
  );
}
