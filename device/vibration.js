import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

// Pauses and pulses alternate, in milliseconds. On Android, expo-haptics plays all three types as
// faint ticks of at most 60 ms, so a refused card would feel like an accepted one.
const ANDROID_PATTERNS = { warning: [0, 180, 120, 180], error: [0, 400, 150, 400, 150, 400] };

// The pauses before pulses of fixed length. iOS suppresses haptics while the camera is active.
const IOS_CAMERA_PATTERNS = { success: [0], warning: [0, 500], error: [0, 500, 500] };

function findPattern(signalName, isCameraActive) {
  if (Platform.OS === 'android') return ANDROID_PATTERNS[signalName];
  if (Platform.OS === 'ios' && isCameraActive) return IOS_CAMERA_PATTERNS[signalName];
  return undefined;
}

export const vibration = {
  /** Starts the `success`, `warning` or `error` signal without waiting for it. */
  playSignal(signalName, { isCameraActive = false } = {}) {
    const pattern = findPattern(signalName, isCameraActive);
    if (pattern) {
      // iOS ignores a pattern while another is playing.
      Vibration.cancel();
      Vibration.vibrate(pattern);
    } else {
      // A phone may have no vibration motor; the screen alone carries the result.
      notificationAsync(FEEDBACK_TYPES[signalName]).catch(() => {});
    }
  },
};
