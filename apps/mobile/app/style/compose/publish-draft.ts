import { ApiError, explain, isRefusal } from '@hanjeong/client';
import type { StylePost } from '@hanjeong/contract';
import { randomUUID } from 'expo-crypto';
import { reloadFeeds } from '../../../components/style/post-cache';
import { useComposeText } from '../../../locales/style-compose';
import { api, refetch } from '../../../services/api';
import { haptics } from '../../../services/haptics';
import { keptPhotoUri } from '../../../services/photo-files';
import { uploadPhoto } from '../../../services/photos';
import { toast } from '../../../services/toast';
import { currentLanguage } from '../../../stores/settings';
import { useDraft, usePublishing } from './draft';
import { changePhotos, clearDraft } from './draft-photos';
import { taggingOf } from './tags';

class PhotoLost extends Error {}

async function uploadMissing() {
  for (const { name } of useDraft.getState().photos.filter(({ url }) => !url)) {
    const uri = await keptPhotoUri(name);
    if (!uri) {
      await changePhotos((photos) => photos.filter((photo) => photo.name !== name));
      throw new PhotoLost();
    }
    const showProgress = (fraction: number) => usePublishing.setState({ uploading: { name, fraction } });
    showProgress(0);
    const { url } = await uploadPhoto(uri, showProgress);
    await changePhotos((photos) => photos.map((photo) => (photo.name === name ? { ...photo, url } : photo)));
  }
}

async function prepareRequest() {
  await uploadMissing();
  const { photos, caption, tags, termsAccepted } = useDraft.getState();
  const body = {
    photoUrls: photos.flatMap(({ url }) => url ?? []),
    caption,
    termsAccepted,
    ...taggingOf(tags, photos),
  };
  const request = { key: randomUUID(), body };
  // On the device before it is sent, so that a killed app resends this very request.
  await useDraft.setState({ unanswered: request });
  return request;
}

async function send(mayUploadAgain = true): Promise<StylePost> {
  const request = useDraft.getState().unanswered ?? (await prepareRequest());
  try {
    return await api.call('POST /posts', request);
  } catch (error) {
    // A rate limit rolls the request back, so the draft may be edited again.
    if (error instanceof ApiError && (error.isFinal || error.code === 'rate_limited'))
      await useDraft.setState({ unanswered: null });
    if (!mayUploadAgain || !isRefusal(error, 'photo_unavailable')) throw error;
    // The server sweeps uploads that a draft has held for days.
    const swept = error.data.urls;
    await changePhotos((photos) =>
      photos.map((photo) => (swept.includes(photo.url ?? '') ? { ...photo, url: undefined } : photo)),
    );
    return send(false);
  }
}

/** Sends whatever of the draft the server lacks, then the post. Resolves to whether it is posted. */
export async function publishDraft(): Promise<boolean> {
  if (usePublishing.getState().busy) return false;
  usePublishing.setState({ busy: true, failure: null });
  try {
    await useDraft.setState({ interrupted: true });
    const { authorId } = await send();
    await clearDraft();
    void reloadFeeds(
      (query) =>
        query.feed === 'newest' || query.authorId === authorId || Boolean(query.productId ?? query.hashtag),
    );
    void refetch(
      'GET /me/style',
      'GET /users/:id/profile',
      'GET /products/:id/fit',
      'GET /style/worn-releases',
    );
    usePublishing.setState(({ postsMade }) => ({ postsMade: postsMade + 1 }));
    toast.success(useComposeText.now('published'));
    return true;
  } catch (error) {
    haptics.error();
    usePublishing.setState({
      failure:
        error instanceof PhotoLost ? useComposeText.now('photoLost') : explain(error, currentLanguage()),
    });
    return false;
  } finally {
    usePublishing.setState({ busy: false, uploading: null });
  }
}
