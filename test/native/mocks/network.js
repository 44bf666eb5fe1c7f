import { phone } from './phone.js';

/** Returns NetInfo's native state. Only Android reports reachability itself. */
export function getConnectionState() {
  const isConnected = phone.connectionType !== 'none';
  return {
    type: phone.connectionType,
    isConnected,
    ...(process.env.EXPO_OS === 'android' && { isInternetReachable: isConnected }),
  };
}

export async function fetch(url, init) {
  phone.requestedUrls.push(url);
  if (phone.connectionType === 'none') throw new Error(`Cannot fetch ${url}: no connection`);
  return phone.backend.fetch(url, init);
}
