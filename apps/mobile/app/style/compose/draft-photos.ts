import { MAX_POST_PHOTOS } from '@hanjeong/rules';
import { useEffect, useState } from 'react';
import { useComposeText } from '../../../locales/style-compose';
import { dropKeptPhotos, keepPhoto, keptPhotoUri } from '../../../services/photo-files';
import { pickPhotos, preparePhoto, recoverPickedPhotos } from '../../../services/photos';
import { toast } from '../../../services/toast';
import { EMPTY_DRAFT, useDraft, usePublishing, type DraftPhoto } from './draft';
import type { EditedPhoto } from './tags';

export const changePhotos = async (change: (photos: DraftPhoto[]) => DraftPhoto[]) =>
  useDraft.setState(({ photos }) => ({ photos: change(photos) }));

export async function clearDraft(): Promise<void> {
  usePublishing.setState({ failure: null });
  await useDraft.setState(EMPTY_DRAFT);
  await dropKeptPhotos();
}

const room = () => MAX_POST_PHOTOS - useDraft.getState().photos.length;

/** One at a time, since a decoded photo can take 200 MB. Each joins the draft as soon as it is kept. */
async function addPhotos(uris: string[]) {
  let unreadable = 0;
  for (const picked of uris.slice(0, room())) {
    try {
      const { uri, ...size } = await preparePhoto(picked);
      const name = await keepPhoto(uri);
      await changePhotos((photos) => [...photos, { name, ...size }].slice(0, MAX_POST_PHOTOS));
    } catch {
      unreadable += 1;
    }
  }
  if (unreadable > 0) toast.error(useComposeText.now('unreadable', { count: unreadable }));
}

/** The draft's photos with their addresses on this device, and a way to add more. */
export function useDraftPhotos() {
  const kept = useDraft(({ photos }) => photos);
  const [uris, setUris] = useState<Record<string, string | undefined>>({});
  const [adding, setAdding] = useState(false);

  useEffect(() => {
    for (const { name } of kept)
      void keptPhotoUri(name).then((uri) =>
        setUris((known) => (!uri || known[name] === uri ? known : { ...known, [name]: uri })),
      );
  }, [kept]);
  useEffect(() => void recoverPickedPhotos().then(addPhotos), []);

  function add() {
    setAdding(true);
    void pickPhotos(room())
      .then(addPhotos, () => toast.error(useComposeText.now('pickerFailed')))
      .finally(() => setAdding(false));
  }

  const photos: (EditedPhoto & DraftPhoto)[] = kept.map((photo) => ({ ...photo, uri: uris[photo.name] }));
  return { photos, adding, add };
}
