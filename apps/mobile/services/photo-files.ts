import { sizeWithinLimit } from '@hanjeong/rules';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { encodeWithinLimit, type PreparedPhoto } from './photo-encoding';

const MAY_BE_TRANSPARENT = /\.(png|webp|gif)$/i;

/** Re-encodes a picked or taken photo, upright, without metadata, within 1,600 px and 2 MB. Rejects if it cannot be read. */
export async function preparePhoto(uri: string): Promise<PreparedPhoto> {
  // Android turns transparency black in a JPEG. WebP keeps it, and the server lays it on white.
  const format = MAY_BE_TRANSPARENT.test(uri) ? SaveFormat.WEBP : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    // The picker's own width and height may predate the rotation.
    const upright = await context.renderAsync();
    held.push(upright);
    const size = sizeWithinLimit(upright);
    const resized = await context.resize(size).renderAsync();
    held.push(resized);
    const file = await encodeWithinLimit(
      async (compress) => new File((await resized.saveAsync({ format, compress })).uri),
    );
    return { uri: file.uri, ...size };
  } finally {
    for (const bitmap of held) bitmap.release();
  }
}

/** React Native's FormData reads the file itself, given its address. */
export function formPartOf(uri: string): Promise<Blob> {
  const { name } = new File(uri);
  const type = name.endsWith('.webp') ? 'image/webp' : 'image/jpeg';
  return Promise.resolve({ uri, name, type } as unknown as Blob);
}

// The system clears the cache folder, and the document folder's path changes with an update: only names are stored.
const keptFolder = () => new Directory(Paths.document, 'draft-photos');

/** Keeps a prepared photo across restarts, and returns the name to find it by. */
export async function keepPhoto(uri: string): Promise<string> {
  const file = new File(uri);
  keptFolder().create({ idempotent: true });
  await file.move(new File(keptFolder(), file.name));
  return file.name;
}

export function keptPhotoUri(name: string): Promise<string | null> {
  const file = new File(keptFolder(), name);
  return Promise.resolve(file.exists ? file.uri : null);
}

export function dropKeptPhotos(except: string[] = []): Promise<void> {
  const folder = keptFolder();
  for (const file of folder.exists ? folder.list() : []) if (!except.includes(file.name)) file.delete();
  return Promise.resolve();
}
