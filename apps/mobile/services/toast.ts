import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { haptics } from './haptics';

interface Extras {
  detail?: string;
  onPress?: () => void;
}

let showing: { params: ToastShowParams; until: number } | undefined;

export const forgetToast = (): void => void (showing = undefined);

/** Shows the current toast for the time that it has left, in whichever host is now on top. */
export function resumeToast(): void {
  const visibilityTime = (showing?.until ?? 0) - Date.now();
  if (visibilityTime > 0) Toast.show({ ...showing?.params, visibilityTime, onHide: forgetToast });
}

const show =
  (type: 'success' | 'error' | 'info') =>
  (text: string, { detail, onPress }: Extras = {}) => {
    if (type !== 'info') haptics[type]();
    showing = {
      params: { type, text1: text, text2: detail, props: { onPress } },
      until: Date.now() + (type === 'success' ? 2_200 : 4_500),
    };
    resumeToast();
  };

export const toast = { success: show('success'), error: show('error'), info: show('info') };
