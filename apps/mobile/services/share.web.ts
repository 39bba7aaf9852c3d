import { absoluteUrl } from './api';
import { copyText } from './clipboard';

export async function shareLink(title: string, path: string): Promise<void> {
  const url = absoluteUrl(`/app${path}`);
  if (!navigator.share) return copyText(url);
  // Closing the share sheet rejects.
  await navigator.share({ title, url }).catch(() => undefined);
}
