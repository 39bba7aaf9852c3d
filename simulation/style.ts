import { keepRecent, workOnOne, type Person, type World } from './world.ts';

const POSTS_IN_VIEW = 200;

const wordsOf = ({ random, books }: World) => ({
  caption: `#${random.pick(['한강', '데일리룩', 'ootd'])}`,
  productIds: [random.pick(books).productId],
});

const setOrUnset = ({ random }: World) => (random.chance(0.75) ? 'PUT' : 'DELETE');

export async function publishPost(world: World, author = world.anyone()) {
  const body = { ...wordsOf(world), photoUrls: [await world.uploadPhoto(author)], termsAccepted: true };
  await world.callKeyed(author, 'POST /posts', { body }, ({ id }) =>
    keepRecent(world.posts, { id, author }, POSTS_IN_VIEW),
  );
}

export const reactToPost = (world: World, reader: Person = world.anyone()) =>
  workOnOne(world, world.posts, ({ id }) => {
    const { random, comments } = world;
    const params = { id };
    if (random.chance(0.75))
      return world.call(reader, `${setOrUnset(world)} /posts/:id/${random.chance(0.8) ? 'like' : 'save'}`, {
        params,
      });
    const replyTo = random.chance(0.5) ? comments.findLast(({ postId }) => postId === id)?.id : undefined;
    return world.callKeyed(
      reader,
      'POST /posts/:id/comments',
      { params, body: { text: '멋져요', replyTo } },
      (comment) => keepRecent(comments, { id: comment.id, postId: id, author: reader }, POSTS_IN_VIEW),
    );
  });

export const changeOwnWords = (world: World) =>
  world.random.chance(0.6)
    ? workOnOne(world, world.comments, async ({ id, author }) => {
        await world.call(author, 'DELETE /comments/:id', { params: { id } });
        return 'finished';
      })
    : workOnOne(world, world.posts, async ({ id, author }) => {
        if (world.random.chance(0.75))
          return world.call(author, 'PUT /posts/:id', { params: { id }, body: wordsOf(world) });
        await world.call(author, 'DELETE /posts/:id', { params: { id } });
        return 'finished';
      });

export const relate = (world: World) =>
  world.call(
    world.anyone(),
    `${setOrUnset(world)} /users/:id/${world.random.chance(0.9) ? 'follow' : 'block'}`,
    {
      params: { id: world.anyone().id },
    },
  );

export function reportAndModerate(world: World) {
  const { random, staff } = world;
  const subject = random.pick(['post', 'comment', 'user'] as const);
  const subjects: { id: string }[] = { post: world.posts, comment: world.comments, user: world.members }[
    subject
  ];
  return workOnOne(world, subjects, async ({ id }) => {
    await world.call(world.anyone(), 'POST /reports', { body: { subject, subjectId: id, reason: 'spam' } });
    const body = { subject, hidden: random.chance(0.3) };
    await world.call(staff, 'PUT /staff/moderation/:id', { params: { id }, body });
  });
}
