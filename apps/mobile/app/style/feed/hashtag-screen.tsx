import { Screen } from '../../../components/kit';
import type { ScreenProps } from '../../../services/navigation';
import { PostList } from './post-list';
import { useFeed } from './use-feed';

export default function HashtagScreen({ route: { params } }: ScreenProps<'Hashtag'>) {
  const pages = useFeed({ hashtag: params.hashtag });
  return (
    <Screen title={`#${params.hashtag}`} layout="fixed">
      <PostList pages={pages} />
    </Screen>
  );
}
