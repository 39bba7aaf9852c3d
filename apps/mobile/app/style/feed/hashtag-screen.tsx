import { Screen } from '../../../components/kit';
import type { ScreenProps } from '../../../services/navigation';
import { PostList } from './post-list';
import { usePostPages } from './use-post-pages';

export default function HashtagScreen({ route: { params } }: ScreenProps<'Hashtag'>) {
  const pages = usePostPages({ hashtag: params.hashtag });
  return (
    <Screen title={`#${params.hashtag}`} layout="fixed">
      <PostList pages={pages} />
    </Screen>
  );
}
