import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export const haptics = {
  // On Android, only this call works without the VIBRATE permission.
  verdict: (correct) =>
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(correct ? AndroidHaptics.Confirm : AndroidHaptics.Reject)
      : notificationAsync(
          correct ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning,
        ),
};
