import { Screen } from '../../../components/kit';
import { useStyleText } from '../../../locales/style';
import { PostList } from './post-list';
import { usePostPages } from './use-post-pages';

export default function SavedScreen() {
  const t = useStyleText();
  const pages = usePostPages({ feed: 'saved' });
  return (
    <Screen title={t('savedPosts')} layout="fixed">
      <PostList
        pages={pages}
        empty={{ icon: 'bookmark-outline', title: t('noSaved'), hint: t('noSavedHint') }}
      />
    </Screen>
  );
}
