import type { InfiniteData } from '@tanstack/react-query';
import { create } from 'zustand';
import { api, queryClient, refetch, showFailure } from '../../services/api';
import { haptics } from '../../services/haptics';
import { navigationRef } from '../../services/navigation';
import { onAccountCleared } from '../../stores/device-store';
import { useUserId } from '../../stores/session';

const SEND = {
  like: (id: string, on: boolean) =>
    api.call(on ? 'PUT /posts/:id/like' : 'DELETE /posts/:id/like', { params: { id } }),
  save: (id: string, on: boolean) =>
    api.call(on ? 'PUT /posts/:id/save' : 'DELETE /posts/:id/save', { params: { id } }),
  async follow(id: string, on: boolean) {
    await api.call(on ? 'PUT /users/:id/follow' : 'DELETE /users/:id/follow', { params: { id } });
    void refetch('GET /users/:id/profile', 'GET /users/:id/followers');
    // It reloads when it next comes into view.
    void queryClient.invalidateQueries({
      queryKey: ['GET /posts', { query: { feed: 'following' } }],
      refetchType: 'none',
    });
  },
};

type Reaction = keyof typeof SEND;

const FIELDS: Record<Reaction, string> = { like: 'liked', save: 'saved', follow: 'followed' };

/** The user's latest choices. They lie over whatever was loaded, so an older answer cannot undo a tap. */
const useChoices = create<Record<string, boolean>>(() => ({}));
const sending = new Set<string>();

/** Orders choices and reads: only a read that began after a choice reached the server can correct it. */
let moment = 0;
const settledAt = new Map<string, number>();
const askedAt = new WeakMap<object, number>();

onAccountCleared(() => {
  useChoices.setState({}, true);
  settledAt.clear();
});

export function showReaction(reaction: Reaction, id: string, on: boolean): void {
  settledAt.set(`${reaction}:${id}`, ++moment);
  useChoices.setState({ [`${reaction}:${id}`]: on });
}

/** Takes over what an answer says of anything chosen here, which another device may have changed since. */
function correctChoices(answer: unknown, asked: number) {
  if (typeof answer !== 'object' || answer === null) return;
  const subject = answer as Record<string, unknown>;
  for (const [reaction, field] of Object.entries(FIELDS)) {
    const [key, on] = [`${reaction}:${String(subject.id)}`, subject[field]];
    if (typeof on !== 'boolean' || sending.has(key) || (settledAt.get(key) ?? Infinity) > asked) continue;
    settledAt.set(key, asked);
    useChoices.setState({ [key]: on });
  }
  for (const part of Object.values(subject)) correctChoices(part, asked);
}

queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated') return;
  const { query, action } = event;
  if (action.type === 'fetch') askedAt.set(query, ++moment);
  if (action.type !== 'success' || action.manual || settledAt.size === 0) return;
  const isNextPage = query.state.fetchMeta?.fetchMore !== undefined;
  const answer: unknown = isNextPage ? (action.data as InfiniteData<unknown>).pages.at(-1) : action.data;
  correctChoices(answer, askedAt.get(query) ?? 0);
});

/** One request at a time for each subject, until the server has the latest choice. A failure rolls back. */
async function sendChoice(reaction: Reaction, id: string, before: boolean) {
  const key = `${reaction}:${id}`;
  if (sending.has(key)) return;
  sending.add(key);
  let confirmed = before;
  try {
    while ((useChoices.getState()[key] ?? confirmed) !== confirmed) {
      await SEND[reaction](id, !confirmed);
      confirmed = !confirmed;
    }
  } catch (error) {
    showFailure(error);
  } finally {
    showReaction(reaction, id, confirmed);
    sending.delete(key);
  }
}

/** A like, save or follow that shows at once. `change` is what to add to the count that came with `loaded`. */
export function useReaction(reaction: Reaction, id: string, loaded: boolean) {
  const key = `${reaction}:${id}`;
  const isGuest = useUserId() === null;
  const chosen = useChoices((choices) => choices[key]);
  const on = !isGuest && (chosen ?? loaded);
  const choose = (next: (current: boolean) => boolean) => {
    if (isGuest) return navigationRef.navigate('SignIn');
    const before = useChoices.getState()[key] ?? loaded;
    haptics.tap();
    showReaction(reaction, id, next(before));
    void sendChoice(reaction, id, before);
  };
  return {
    on,
    change: Number(on) - Number(loaded),
    toggle: () => choose((current) => !current),
    turnOn: () => choose(() => true),
  };
}
