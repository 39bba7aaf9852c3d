import { Button, Column, Panel, Text } from '../../../components/kit';
import { useCommonText } from '../../../locales/common';
import { useStyleText } from '../../../locales/style';
import { useRead } from '../../../services/api';
import { useAppNavigation } from '../../../services/navigation';
import { useUserId } from '../../../stores/session';
import { PersonRow } from '../people/person-row';

/** What an empty Following feed shows. */
export function PeopleToFollow({ onDone }: { onDone: () => void }) {
  const t = useStyleText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const isGuest = useUserId() === null;
  const people = useRead('GET /style/suggested-people', {}).data?.items ?? [];
  return (
    <Column pad="all" gap="l">
      <Column gap="xs">
        <Text variant="section" role="heading">
          {t('findPeople')}
        </Text>
        <Text colour="secondary">{t('findPeopleHint')}</Text>
      </Column>
      {people.length > 0 && (
        <Panel>
          {people.map((person) => (
            <PersonRow key={person.id} person={person} />
          ))}
        </Panel>
      )}
      {isGuest ? (
        <Button label={common('signIn')} onPress={() => navigation.navigate('SignIn')} />
      ) : (
        <Button label={t('seeTheirPosts')} kind="tinted" onPress={onDone} />
      )}
    </Column>
  );
}
