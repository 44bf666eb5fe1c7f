import { createContext, use } from 'react';

export const AdaptersContext = createContext(null);

/** Returns the device adapters that the entry point handed in. */
export function useAdapters() {
  return use(AdaptersContext);
}
