import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

// An iOS pattern lists the pauses before pulses of fixed length: one, two and three pulses.
const SIGNALS = {
  success: { feedbackType: NotificationFeedbackType.Success, iosPattern: [0] },
  warning: { feedbackType: NotificationFeedbackType.Warning, iosPattern: [0, 500] },
  error: { feedbackType: NotificationFeedbackType.Error, iosPattern: [0, 500, 500] },
};

export const vibration = {
  /** Starts the `success`, `warning` or `error` signal without waiting for it. */
  playSignal(signalName, { isCameraActive = false } = {}) {
    const { feedbackType, iosPattern } = SIGNALS[signalName];
    // A phone may have no vibration motor; the screen alone carries the result.
    notificationAsync(feedbackType).catch(() => {});
    // iOS suppresses haptics while the camera is active.
    if (isCameraActive && Platform.OS === 'ios') {
      Vibration.cancel();
      Vibration.vibrate(iosPattern);
    }
  },
};
