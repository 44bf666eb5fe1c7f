import packageManifest from '../../package.json';

const STORAGE_KEY = 'preview-device-id';

export const browserDeviceInfo = {
  async getDeviceId() {
    if (!localStorage.getItem(STORAGE_KEY)) localStorage.setItem(STORAGE_KEY, crypto.randomUUID());
    return localStorage.getItem(STORAGE_KEY);
  },
  getAppVersion: () => packageManifest.version,
};
