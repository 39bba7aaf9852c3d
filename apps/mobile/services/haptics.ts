import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';

const felt = (vibrate: () => Promise<void>) => () => {
  if (Platform.OS !== 'web') vibrate().catch(() => undefined);
};

export const haptics = {
  tap: felt(() => impactAsync(ImpactFeedbackStyle.Light)),
  success: felt(() => notificationAsync(NotificationFeedbackType.Success)),
  error: felt(() => notificationAsync(NotificationFeedbackType.Error)),
};
