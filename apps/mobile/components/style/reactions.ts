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

/** The user's latest choices. They lie over whatever was loaded, so an older answer cannot undo a tap. */
const useChoices = create<Record<string, boolean>>(() => ({}));
onAccountCleared(() => useChoices.setState({}, true));
const sending = new Set<string>();

export const showReaction = (reaction: Reaction, id: string, on: boolean): void =>
  useChoices.setState({ [`${reaction}:${id}`]: on });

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
    showReaction(reaction, id, confirmed);
    showFailure(error);
  } finally {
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
