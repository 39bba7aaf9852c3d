import { Screen } from '../../../components/kit';
import { useStyleText } from '../../../locales/style';
import { PostList } from './post-list';
import { useFeed } from './use-feed';

export default function SavedScreen() {
  const t = useStyleText();
  const pages = useFeed({ feed: 'saved' });
  return (
    <Screen title={t('savedPosts')} layout="fixed">
      <PostList
        pages={pages}
        empty={{ icon: 'bookmark-outline', title: t('noSaved'), hint: t('noSavedHint') }}
      />
    </Screen>
  );
}
