import { useEffect } from 'react';
import { useAdapters } from '../context/AdaptersContext.js';
import { useAccountSelector } from '../context/SessionContext.jsx';

/** Keeps the display on, whichever screen shows, while a service is in progress. */
export function useServiceWakeLock() {
  const { wakeLock } = useAdapters();
  const hasActiveService = useAccountSelector((state) => Boolean(state.activeService));

  useEffect(() => {
    if (hasActiveService) return wakeLock.acquire();
  }, [hasActiveService, wakeLock]);
}
