/** Reads the settings that Expo inlines at build time. Throws unless the API address is HTTPS. */
export function readAppSettings() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!/^https:\/\/[^/\s]/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, but is "${apiUrl}"`);
  }
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  };
}
