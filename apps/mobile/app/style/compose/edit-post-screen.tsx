import type { StylePost } from '@hanjeong/contract';
import { useState } from 'react';
import { Button, Inline, Loaded, Photo, Screen } from '../../../components/kit';
import { useDiscardGuard } from '../../../components/kit/form';
import { changeListedPosts } from '../../../components/style/post-cache';
import { RADIUS } from '../../../constants/theme';
import { useCommonText } from '../../../locales/common';
import { useStyleText } from '../../../locales/style';
import { useRead, useWrite } from '../../../services/api';
import type { ScreenProps } from '../../../services/navigation';
import { isCaptionTooLong, PostFields } from './post-fields';
import { taggingOf, type EditedTag } from './tags';

const editable = ({ caption, tags, photoUrls }: StylePost) => ({
  caption,
  tags: tags.map(({ product, pin, purchase }): EditedTag => ({
    product,
    purchase,
    pin: pin && { photoName: photoUrls[pin.photo] ?? '', x: pin.x, y: pin.y },
  })),
});

function Editor({ post }: { post: StylePost }) {
  const t = useStyleText();
  const common = useCommonText();
  const [changed, setChanged] = useState<ReturnType<typeof editable> | null>(null);
  const fields = changed ?? editable(post);
  const photos = post.photos.map(({ url, ...size }) => ({ name: url, uri: url, ...size }));
  const { leave } = useDiscardGuard(changed !== null);
  const save = useWrite('PUT /posts/:id', {
    refetches: ['GET /posts/:id', 'GET /products/:id/fit'],
    onSuccess(saved) {
      changeListedPosts((listed) => (listed.id === saved.id ? saved : listed));
      leave();
    },
  });
  return (
    <Screen
      title={t('editPost')}
      footer={
        <Button
          label={common('save')}
          busy={save.isPending}
          disabled={!changed || isCaptionTooLong(fields.caption)}
          onPress={() =>
            save.mutate({
              params: { id: post.id },
              body: { caption: fields.caption, ...taggingOf(fields.tags, photos) },
            })
          }
        />
      }
    >
      <Inline wrap>
        {post.photos.map(({ url, colour }) => (
          <Photo key={url} url={url} colour={colour} width={64} height={80} radius={RADIUS.field} />
        ))}
      </Inline>
      <PostFields
        {...fields}
        photos={photos}
        locked={save.isPending}
        onChange={(change) => setChanged({ ...fields, ...change })}
      />
    </Screen>
  );
}

export default function EditPostScreen({ route: { params } }: ScreenProps<'EditPost'>) {
  const t = useStyleText();
  const query = useRead('GET /posts/:id', { params: { id: params.postId } });
  if (query.data) return <Editor post={query.data} />;
  return (
    <Screen title={t('editPost')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
