const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+[^\s?#]*$/;

/** Reads the settings that Expo inlines into the bundle. Throws if one is invalid. */
export function readAppSettings() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!HTTPS_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `Set EXPO_PUBLIC_API_URL to the https:// address of the Tallybus server; it is "${apiUrl}".`,
    );
  }
  const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  // Anyone who has the app can read its bundle, so a secret token (sk.) must not get into it.
  if (mapboxToken && !mapboxToken.startsWith('pk.')) {
    throw new Error('Set EXPO_PUBLIC_MAPBOX_TOKEN to a public token (pk.), or leave it unset.');
  }
  return { apiUrl: apiUrl.replace(/\/+$/, ''), mapboxToken };
}
