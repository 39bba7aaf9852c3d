import type { Photo } from '@hanjeong/contract';
import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { api } from './api';
import { optionalPermission } from './permissions';
import { formPartOf } from './photo-files';

export { preparePhoto } from './photo-files';

// Android 13 and later have no such permission, and always answer "granted". iOS's limited access counts as granted.
const library = optionalPermission(getMediaLibraryPermissionsAsync, requestMediaLibraryPermissionsAsync);

export const useLibraryDenied = library.useRefused;

/** Call it on a tap: it asks for the library, then gives the chosen files. None if refused or cancelled. */
export async function pickPhotos(limit: number): Promise<string[]> {
  // The picker checks no permission itself.
  if (!(await library.ask())) return [];
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  // Browsers and older Android pickers ignore the limit.
  return (assets ?? []).slice(0, limit).map(({ uri }) => uri);
}

/** What was chosen while Android had ended the app behind the picker. */
export async function recoverPickedPhotos(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []).map(({ uri }) => uri) : [];
}

/** Sends a file that `preparePhoto` made. */
export async function uploadPhoto(uri: string, onProgress?: (fraction: number) => void): Promise<Photo> {
  const form = new FormData();
  form.append('file', await formPartOf(uri));
  return api.call('POST /media', { form, onProgress });
}
