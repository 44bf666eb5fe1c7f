import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { createSyncClient } from '../sync/client.js';
import { useAdapters } from './AdaptersContext.js';

const SessionContext = createContext(null);

// In the default network mode, a call made offline waits instead of failing.
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
  mutations: { networkMode: 'always' },
};

/** Owns the sync client, and the in-memory cache of the calls that work only online. */
export function SessionProvider({ children }) {
  const adapters = useAdapters();
  const [client] = useState(() => createSyncClient(adapters));
  const [queryCache] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  const state = useSyncExternalStore(client.subscribe, client.getState);
  const monitorId = state.account?.monitor.id;

  useEffect(() => {
    client.load();
    return () => {
      client.close();
    };
  }, [client]);

  // Every query key starts with the monitor's id.
  useEffect(() => {
    if (monitorId) return () => queryCache.removeQueries({ queryKey: [monitorId] });
  }, [queryCache, monitorId]);

  const session = useMemo(() => ({ ...state, client }), [state, client]);
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryCache}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

/** Returns `{ client, phase, account, heldOpCount, isAccountDisabled }`. */
export function useSession() {
  return use(SessionContext);
}

const subscribeToNothing = () => () => {};

/**
 * Returns `selector(state)` of the signed-in account, or undefined while signed out. `selector`
 * must not build a new object. While `isPaused`, changes cause no render.
 */
export function useAccountSelector(selector, { isPaused = false } = {}) {
  const { account } = useSession();
  const subscribe = account && !isPaused ? account.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () =>
    account ? selector(account.getState()) : undefined,
  );
}
