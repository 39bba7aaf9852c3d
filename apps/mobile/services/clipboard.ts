import { setStringAsync } from 'expo-clipboard';
import { useCommonText } from '../locales/common';
import { toast } from './toast';

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) toast.success(useCommonText.now('copied'));
  else toast.error(useCommonText.now('notCopied'));
}
