import type { StyleAuthor } from '@hanjeong/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Button, Column, Inline, Text, TextButton, Touchable } from '../../../components/kit';
import { useReaction } from '../../../components/style/reactions';
import { SPACE } from '../../../constants/theme';
import { useStyleText } from '../../../locales/style';
import { useAppNavigation } from '../../../services/navigation';
import { useUserId } from '../../../stores/session';

type Person = StyleAuthor & { followed?: boolean; bio?: string };

/** The more often it repeats on a screen, the quieter its `kind`. */
export function FollowButton({
  person,
  kind = 'filled',
}: {
  person: Person;
  kind?: 'filled' | 'tinted' | 'words';
}) {
  const t = useStyleText();
  const { on, toggle } = useReaction('follow', person.id, person.followed ?? false);
  if (useUserId() === person.id) return null;
  const shared = {
    label: t(on ? 'following' : 'follow'),
    role: 'checkbox',
    'aria-checked': on,
    'aria-label': t(on ? 'followingWhom' : 'followWhom', { nickname: person.nickname }),
    onPress: toggle,
  } as const;
  return kind === 'words' ? (
    <TextButton {...shared} colour={on ? 'secondary' : 'green'} />
  ) : (
    <Button
      {...shared}
      compact
      tone={on ? 'neutral' : 'green'}
      kind={on ? 'outlined' : kind}
      style={styles.follow}
    />
  );
}

export function PersonRow({ person, trailing }: { person: Person; trailing?: ReactNode }) {
  const navigation = useAppNavigation();
  return (
    <Inline pad="sides" style={styles.row}>
      <Touchable onPress={() => navigation.push('Profile', { userId: person.id })} style={styles.person}>
        <Avatar url={person.photoUrl} size={44} />
        <Column grow>
          <Text variant="cardTitle" numberOfLines={1}>
            {person.nickname}
          </Text>
          {person.bio ? (
            <Text variant="caption" colour="secondary" numberOfLines={1}>
              {person.bio}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      {trailing ?? <FollowButton person={person} kind="tinted" />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.s },
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  follow: { minWidth: 84 },
});
