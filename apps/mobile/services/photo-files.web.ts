import { sizeWithinLimit } from '@hanjeong/rules';
import { encodeWithinLimit, type PreparedPhoto } from './photo-encoding';

/** A canvas in place of the manipulator, whose web build turns transparency black and resamples on the main thread. */
export async function preparePhoto(uri: string): Promise<PreparedPhoto> {
  const image = await createImageBitmap(await formPartOf(uri));
  const size = sizeWithinLimit(image);
  const canvas = Object.assign(document.createElement('canvas'), size);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The browser gave no canvas');
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, size.width, size.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(image, 0, 0, size.width, size.height);
  image.close();
  const jpeg = await encodeWithinLimit(
    (quality) =>
      new Promise<Blob>((resolve, reject) =>
        canvas.toBlob(
          (blob) => (blob ? resolve(blob) : reject(new Error('Encoding failed'))),
          'image/jpeg',
          quality,
        ),
      ),
  );
  return { uri: URL.createObjectURL(jpeg), ...size };
}

export const formPartOf = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

const STORE = 'draft-photos';

/** A `blob:` address dies with its page, so kept photos live in IndexedDB. Resolves once the change is committed. */
function inStore<Result>(ask: (store: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const fail = () => reject(new Error('The browser refused its storage'));
    const opening = indexedDB.open(STORE);
    opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
    opening.onerror = fail;
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(STORE, 'readwrite');
      const request = ask(transaction.objectStore(STORE));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = fail;
      opening.result.close();
    };
  });
}

const addresses = new Map<string, string>();

export async function keepPhoto(uri: string): Promise<string> {
  const name = uri.slice(uri.lastIndexOf('/') + 1);
  const blob = await formPartOf(uri);
  await inStore((store) => store.put(blob, name));
  addresses.set(name, uri);
  return name;
}

export async function keptPhotoUri(name: string): Promise<string | null> {
  if (!addresses.has(name)) {
    const blob = await inStore<unknown>((store) => store.get(name));
    if (blob instanceof Blob) addresses.set(name, URL.createObjectURL(blob));
  }
  return addresses.get(name) ?? null;
}

export async function dropKeptPhotos(except: string[] = []): Promise<void> {
  for (const name of (await inStore((store) => store.getAllKeys())) as string[]) {
    if (except.includes(name)) continue;
    await inStore((store) => store.delete(name));
    URL.revokeObjectURL(addresses.get(name) ?? '');
    addresses.delete(name);
  }
}
