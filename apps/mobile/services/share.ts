import { Share, TurboModuleRegistry } from 'react-native';
import { absoluteUrl } from './api';

/** Shares a link to an app path. It opens in any browser, without signing in. */
export async function shareLink(title: string, path: string): Promise<void> {
  const url = absoluteUrl(`/app${path}`);
  // Expo Go lacks the native module, and the library throws at import without it.
  if (!TurboModuleRegistry.get('RNShare')) return void (await Share.share({ message: `${title}\n${url}` }));
  const { default: sheet } = await import('react-native-share');
  await sheet.open({ title, message: title, url, failOnCancel: false });
}
