import Toast from 'react-native-toast-message';
import { haptics } from './haptics';

interface Extras {
  detail?: string;
  onPress?: () => void;
}

const show =
  (type: 'success' | 'error' | 'info') =>
  (text: string, { detail, onPress }: Extras = {}) => {
    if (type !== 'info') haptics[type]();
    Toast.show({
      type,
      text1: text,
      text2: detail,
      visibilityTime: type === 'success' ? 2_200 : 4_500,
      props: { onPress },
    });
  };

export const toast = { success: show('success'), error: show('error'), info: show('info') };
