import { useIsFocused } from 'expo-router';
import { useAccountSelector } from '../context/SessionContext.jsx';

/** `useAccountSelector` for a screen. A covered screen pauses, so a scan redraws only the scanner. */
export function useAccountState(selector) {
  return useAccountSelector(selector, { isPaused: !useIsFocused() });
}

/** Returns today's date in the company's time zone. Each sync attempt refreshes it. */
export function useToday() {
  return useAccountState((state) => state.today);
}

export function findService({ services }, serviceId) {
  return services.find(({ id }) => id === serviceId);
}

/** Returns a cached service, or the part that `selector` picks. Undefined if it is not cached. */
export function useService(serviceId, selector = (service) => service) {
  return useAccountState((state) => {
    const service = findService(state, serviceId);
    return service && selector(service);
  });
}

/** Returns the monitor's service in progress, or undefined. */
export function useActiveService() {
  return useAccountState((state) => state.activeService);
}

export function useTimeZone() {
  return useAccountState((state) => state.timeZone);
}

/** True during a sync that does not follow a failure, so that retries show no skeleton. */
export function useIsFirstSyncAttempt() {
  return useAccountState((state) => state.isSyncing && state.failureCount === 0);
}
