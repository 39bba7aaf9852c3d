import { api } from './api';
import { onMessage, type PushGateway } from './push-messages';

/** A browser schedules nothing: the server's reminders reach the in-app list and its toast. */
export const pushGateway: PushGateway = {
  register: () => Promise.resolve('unavailable'),
  permission: () => Promise.resolve('unavailable'),
  onMessage,
  async setReleaseAlert(id, on) {
    const operation = on ? 'PUT /releases/:id/alert' : 'DELETE /releases/:id/alert';
    return (await api.call(operation, { params: { id } })).release;
  },
  reconcile: () => Promise.resolve(),
  watchDevice: () => () => undefined,
};
