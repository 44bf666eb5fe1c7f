import { getBuildNumber, getUniqueId, getVersion } from 'react-native-device-info';

export const deviceInfo = {
  // The library's own getDeviceId returns the hardware model.
  getDeviceId: () => getUniqueId(),
  getAppVersion: () => `${getVersion()} (${getBuildNumber()})`,
};
