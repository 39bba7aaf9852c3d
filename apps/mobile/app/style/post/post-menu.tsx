import type { StylePost } from '@hanjeong/contract';
import { confirm } from '../../../components/kit';
import { changeListedPosts } from '../../../components/style/post-cache';
import { useCommonText } from '../../../locales/common';
import { useStyleText } from '../../../locales/style';
import { useSafetyText } from '../../../locales/style-safety';
import { useWrite } from '../../../services/api';
import { useAppNavigation } from '../../../services/navigation';
import { toast } from '../../../services/toast';
import { useUserId } from '../../../stores/session';
import { OptionsMenu, type MenuItem } from '../safety/options-menu';
import { useBlockItem } from '../safety/use-blocking';

export function PostMenu({ post }: { post: StylePost }) {
  const t = useStyleText();
  const common = useCommonText();
  const safety = useSafetyText();
  const navigation = useAppNavigation();
  const isOwn = useUserId() === post.authorId;
  const block = useBlockItem(post.author, () => navigation.goBack());
  const remove = useWrite('DELETE /posts/:id', {
    refetches: ['GET /users/:id/profile', 'GET /products/:id/fit', 'GET /style/worn-releases'],
    onSuccess() {
      changeListedPosts((listed) => (listed.id === post.id ? null : listed));
      toast.success(t('deleted'));
      navigation.goBack();
    },
  });

  async function askToDelete() {
    const question = {
      title: t('deletePostTitle'),
      text: t('deletePostText'),
      confirmLabel: common('delete'),
    };
    if (await confirm({ ...question, tone: 'danger' })) remove.mutate({ params: { id: post.id } });
  }

  const items: MenuItem[] = isOwn
    ? [
        {
          label: t('editPost'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('EditPost', { postId: post.id }),
        },
        { label: t('deletePost'), icon: 'trash-outline', tone: 'danger', onPress: () => void askToDelete() },
      ]
    : [
        {
          label: safety('reportPost'),
          icon: 'flag-outline',
          tone: 'warning',
          onPress: () => navigation.navigate('Report', { subject: 'post', subjectId: post.id }),
        },
        block,
      ];
  return <OptionsMenu items={items} />;
}
