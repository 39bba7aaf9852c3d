import { refetch } from '../../services/api';
import { useLiveEvent } from '../../services/live';

/** The warehouse's news arrives as notifications, and a first intake also makes a storage seller. */
export function FollowStorage(): null {
  useLiveEvent(
    'inbox',
    () =>
      void refetch(
        'GET /storage-units',
        'GET /storage-units/:id',
        'GET /storage-requests/:id',
        'GET /me',
        'GET /me/selling',
      ),
  );
  return null;
}
