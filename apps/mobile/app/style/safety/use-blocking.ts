import type { StyleAuthor } from '@hanjeong/contract';
import { confirm } from '../../../components/kit';
import { changeListedPosts, reloadFeeds } from '../../../components/style/post-cache';
import { showReaction } from '../../../components/style/reactions';
import { useSafetyText } from '../../../locales/style-safety';
import { useWrite } from '../../../services/api';
import { useAppNavigation } from '../../../services/navigation';
import { toast } from '../../../services/toast';
import { useUserId } from '../../../stores/session';
import type { MenuItem } from './options-menu';

const READS_WITH_PEOPLE = [
  'GET /me/blocks',
  'GET /users/:id/profile',
  'GET /users/:id/followers',
  'GET /users/:id/following',
  'GET /style/people',
  'GET /style/suggested-people',
  'GET /style/worn-releases',
  'GET /posts/:id',
  'GET /posts/:id/comments',
  'GET /comments/:id/replies',
] as const;

export function useBlockItem({ id, nickname }: StyleAuthor, onBlocked?: () => void): MenuItem {
  const t = useSafetyText();
  const navigation = useAppNavigation();
  const isGuest = useUserId() === null;
  const block = useWrite('PUT /users/:id/block', {
    refetches: [...READS_WITH_PEOPLE],
    onSuccess() {
      showReaction('follow', id, false);
      changeListedPosts((post) => (post.authorId === id ? null : post));
      toast.success(t('blocked'));
      onBlocked?.();
    },
  });
  async function ask() {
    if (isGuest) return navigation.navigate('SignIn');
    const question = { title: t('blockTitle', { nickname }), text: t('blockText'), confirmLabel: t('block') };
    if (await confirm({ ...question, tone: 'danger' })) block.mutate({ params: { id } });
  }
  return {
    label: t('blockWhom', { nickname }),
    icon: 'ban-outline',
    tone: 'danger',
    onPress: () => void ask(),
  };
}

export function useUnblock() {
  const { mutate } = useWrite('DELETE /users/:id/block', {
    refetches: [...READS_WITH_PEOPLE],
    onSuccess: () => void reloadFeeds(() => true),
  });
  return (id: string) => mutate({ params: { id } });
}
