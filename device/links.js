import { Platform } from 'react-native';
import { buildCallUrl, buildDirectionsUrl, buildSmsUrl } from './linkUrls.js';

/**
 * Creates the actions that leave the app. Each rejects if no app handles it.
 *
 * @param linking expo-linking's `openURL` and `openSettings`.
 */
export function createLinks(linking) {
  return {
    openCall: (phone) => linking.openURL(buildCallUrl(phone)),
    openSms: (phone) => linking.openURL(buildSmsUrl(phone)),
    openDirections: (position) => linking.openURL(buildDirectionsUrl(position, Platform.OS)),
    openSettings: () => linking.openSettings(),
  };
}
