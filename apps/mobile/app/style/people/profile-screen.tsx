import { isRefusal } from '@hanjeong/client';
import type { StyleProfile } from '@hanjeong/contract';
import {
  Avatar,
  Band,
  Button,
  Column,
  EmptyState,
  Inline,
  Loaded,
  Screen,
  StatTiles,
  Text,
} from '../../../components/kit';
import { useReaction } from '../../../components/style/reactions';
import { useCommonText } from '../../../locales/common';
import { useFormat } from '../../../locales/format';
import { useStyleText } from '../../../locales/style';
import { useSafetyText } from '../../../locales/style-safety';
import { showFailure, useRead } from '../../../services/api';
import { useAppNavigation, type ScreenProps } from '../../../services/navigation';
import { shareLink } from '../../../services/share';
import { useUserId } from '../../../stores/session';
import { PostList } from '../feed/post-list';
import { usePostPages } from '../feed/use-post-pages';
import { Unavailable } from '../post/unavailable';
import { OptionsMenu, type MenuItem } from '../safety/options-menu';
import { useBlockItem, useUnblock } from '../safety/use-blocking';
import { FollowButton } from './person-row';

interface ProfileProps {
  profile: StyleProfile;
  isOwn: boolean;
}

function ProfileMenu({ profile, isOwn }: ProfileProps) {
  const common = useCommonText();
  const safety = useSafetyText();
  const navigation = useAppNavigation();
  const block = useBlockItem(profile);
  const share: MenuItem = {
    label: common('share'),
    icon: 'share-outline',
    onPress: () => void shareLink(profile.nickname, `/people/${profile.id}`).catch(showFailure),
  };
  const own: MenuItem[] = [
    {
      label: safety('blockedUsers'),
      icon: 'ban-outline',
      onPress: () => navigation.navigate('BlockedUsers'),
    },
    {
      label: safety('rules'),
      icon: 'document-text-outline',
      onPress: () => navigation.navigate('CommunityRules'),
    },
  ];
  const report: MenuItem = {
    label: safety('reportUser'),
    icon: 'flag-outline',
    tone: 'warning',
    onPress: () => navigation.navigate('Report', { subject: 'user', subjectId: profile.id }),
  };
  return <OptionsMenu items={[share, ...(isOwn ? own : profile.blocked ? [report] : [report, block])]} />;
}

function ProfileHeader({ profile, isOwn }: ProfileProps) {
  const t = useStyleText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { change } = useReaction('follow', profile.id, profile.followed);
  const listOf = (side: 'followers' | 'following', count: number) => ({
    label: t(side),
    value: format.number(count),
    onPress: () => navigation.push('Follows', { userId: profile.id, side }),
  });
  return (
    <Band>
      <Inline gap="l">
        <Avatar url={profile.photoUrl} size={72} />
        <Column gap="xs" grow>
          <Text variant="section">{profile.nickname}</Text>
          {profile.bio ? <Text colour="secondary">{profile.bio}</Text> : null}
        </Column>
      </Inline>
      <StatTiles
        stats={[
          { label: t('posts'), value: format.number(profile.postCount) },
          listOf('followers', profile.followerCount + change),
          listOf('following', profile.followingCount),
        ]}
      />
      {isOwn ? (
        <Inline align="stretch">
          <Button
            label={t('editProfile')}
            tone="neutral"
            compact
            grow
            onPress={() => navigation.navigate('EditProfile')}
          />
          <Button
            label={t('savedPosts')}
            icon="bookmark-outline"
            tone="neutral"
            compact
            grow
            onPress={() => navigation.navigate('SavedPosts')}
          />
        </Inline>
      ) : (
        <FollowButton person={profile} />
      )}
    </Band>
  );
}

export default function ProfileScreen({
  route: {
    params: { userId },
  },
}: ScreenProps<'Profile'>) {
  const t = useStyleText();
  const safety = useSafetyText();
  const navigation = useAppNavigation();
  const isOwn = useUserId() === userId;
  const query = useRead('GET /users/:id/profile', { params: { id: userId } });
  const posts = usePostPages({ authorId: userId });
  const unblock = useUnblock();
  const isGone = isRefusal(query.error, 'not_found');
  const invitation = {
    hint: t('noPostsHint'),
    action: { label: t('compose'), onPress: () => navigation.navigate('Compose') },
  };

  const content = (profile: StyleProfile) =>
    profile.blocked ? (
      <EmptyState
        icon="ban-outline"
        title={safety('blockedProfile')}
        action={{ label: safety('unblock'), onPress: () => unblock(userId) }}
      />
    ) : (
      <PostList
        pages={{ ...posts, refetch: () => Promise.all([posts.refetch(), query.refetch()]) }}
        header={<ProfileHeader profile={profile} isOwn={isOwn} />}
        empty={{ icon: 'images-outline', title: t('noPosts'), ...(isOwn && invitation) }}
      />
    );

  return (
    <Screen
      title={query.data?.nickname ?? ''}
      layout="fixed"
      actions={query.data && !isGone && <ProfileMenu profile={query.data} isOwn={isOwn} />}
    >
      {isGone ? <Unavailable title={t('profileGone')} /> : <Loaded query={query}>{content}</Loaded>}
    </Screen>
  );
}
