import type { Photo } from '@hanjeong/contract';
import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { useEffect } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import { create } from 'zustand';
import { api } from './api';
import { formPartOf } from './photo-files';

export { preparePhoto } from './photo-files';

const useLibrary = create(() => ({ denied: false }));

async function readPermission() {
  const { status } = await getMediaLibraryPermissionsAsync();
  useLibrary.setState({ denied: status === PermissionStatus.DENIED });
}

/** Whether the user has refused the library. It never prompts, and looks again on return from Settings. */
export function useLibraryDenied(): boolean {
  useEffect(() => {
    void readPermission();
    const listener = AppState.addEventListener(
      'change',
      (state) => void (state === 'active' && readPermission()),
    );
    return () => listener.remove();
  }, []);
  return useLibrary(({ denied }) => denied);
}

/** A browser has no settings page that an app may open. */
export const openSettings = (): void => void (Platform.OS !== 'web' && Linking.openSettings());

/** Call it on a tap: it asks for the library, then gives the chosen files. None if refused or cancelled. */
export async function pickPhotos(limit: number): Promise<string[]> {
  // The picker checks no permission itself. iOS's limited access counts as granted.
  const { granted } = await requestMediaLibraryPermissionsAsync();
  useLibrary.setState({ denied: !granted });
  if (!granted) return [];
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
