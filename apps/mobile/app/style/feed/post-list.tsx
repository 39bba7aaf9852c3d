import type { Pages } from '@hanjeong/client/query';
import type { StylePost } from '@hanjeong/contract';
import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Column, Inline, Skeleton, useAppWidth, type EmptyStateProps } from '../../../components/kit';
import { PagedList } from '../../../components/kit/paged-list';
import { PostTile, TILE_RATIO } from '../../../components/style/post-tile';
import { GUTTER, SPACE } from '../../../constants/theme';
import { useCommonText } from '../../../locales/common';
import { useStyleText } from '../../../locales/style';
import { PostCard } from '../post/post-card';

interface PostListProps {
  pages: Pages<StylePost>;
  layout?: 'cards' | 'grid';
  header?: ReactElement;
  empty?: EmptyStateProps | ReactElement;
  ref?: Ref<FlashListRef<StylePost>>;
}

function PostsSkeleton({ columns, width }: { columns: number; width: number }) {
  const t = useCommonText();
  return (
    <Inline
      gap="m"
      justify="center"
      wrap
      role="progressbar"
      aria-label={t('loading')}
      style={{ paddingTop: SPACE.m }}
    >
      {Array.from({ length: columns * 2 }, (_, index) => (
        <Column key={index} gap="m">
          <Skeleton width={width} height={width / TILE_RATIO} />
          <Skeleton width={width / 2} />
        </Column>
      ))}
    </Inline>
  );
}

export function PostList({ layout = 'grid', empty, ...list }: PostListProps) {
  const t = useStyleText();
  const innerWidth = useAppWidth() - 2 * GUTTER;
  const isGrid = layout === 'grid';
  const tileWidth = Math.floor((innerWidth - SPACE.m) / 2);
  return (
    <PagedList
      key={layout}
      {...list}
      numColumns={isGrid ? 2 : 1}
      spaced={isGrid}
      testID="posts"
      renderItem={(post) => (isGrid ? <PostTile post={post} width={tileWidth} /> : <PostCard post={post} />)}
      skeleton={<PostsSkeleton columns={isGrid ? 2 : 1} width={isGrid ? tileWidth : innerWidth} />}
      empty={empty ?? { icon: 'images-outline', title: t('noPosts') }}
    />
  );
}
