import { Mutex } from 'async-mutex';
import { createApiClient } from './api/apiClient.js';
import { RequestFailure } from './api/requestFailure.js';
import { openAccount } from './account.js';
import { createEmitter } from './emitter.js';
import { createCredentialStore } from './store/credentialStore.js';
import {
  markSignedOut,
  releaseOtherMonitors,
  restoreSession,
  storeSession,
} from './store/monitorData.js';

const INITIAL_STATE = { phase: 'loading', account: null, heldOpCount: 0, isAccountDisabled: false };

/**
 * Creates the entry point of sync/, which owns the sign-in state.
 *
 * The state's `phase` is `loading`, `load_failed`, `signed_out` or `signed_in`. `account` is set
 * while signed in. `heldOpCount` counts the unsent ops of monitors who are not signed in.
 *
 * @param adapters `{ apiUrl, fetch, storage, secureStore, cipher, clock, createUuid, deviceInfo,
 *   network, appState }`.
 */
export function createSyncClient(adapters) {
  const changes = createEmitter();
  const events = createEmitter();
  const sessionMutex = new Mutex();
  let state = INITIAL_STATE;
  let triggerCleanups = [];

  function setPhase(phase, fields) {
    state = { ...INITIAL_STATE, phase, ...fields };
    changes.emit();
  }

  async function closeAccount() {
    for (const unsubscribe of triggerCleanups) unsubscribe();
    triggerCleanups = [];
    await state.account.close();
  }

  async function disableAccount(account) {
    if (state.account !== account) return;
    await account.runExclusive(closeAccount);
    // If either step fails, the next start gets account_disabled again or repeats the release.
    await createCredentialStore(adapters)
      .deleteSession()
      .catch(() => {});
    const heldOpCount = await releaseOtherMonitors(adapters, null).catch(() => state.heldOpCount);
    setPhase('signed_out', { heldOpCount, isAccountDisabled: true });
  }

  async function openStoredSession() {
    const session = await restoreSession(adapters);
    const heldOpCount = await releaseOtherMonitors(adapters, session?.monitor.id);
    if (!session) {
      setPhase('signed_out', { heldOpCount });
      return;
    }
    const account = await openAccount(adapters, session, {
      emitEvent: events.emit,
      onAccountDisabled: () => sessionMutex.runExclusive(() => disableAccount(account)),
    });
    triggerCleanups = [
      adapters.network.subscribeToReconnect(account.syncAfterReconnect),
      adapters.appState.subscribeToForeground(account.forceSync),
    ];
    account.startSync();
    setPhase('signed_in', { account, heldOpCount });
  }

  async function reloadFromStorage() {
    await state.account?.runExclusive(closeAccount);
    try {
      await openStoredSession();
    } catch {
      setPhase('load_failed');
    }
  }

  async function signIn({ login, password }) {
    // A new session would overwrite the tombstone of a sign-out that loading has not completed.
    if (state.phase === 'load_failed') return { outcome: 'storage_error' };
    try {
      const deviceId = await adapters.deviceInfo.getDeviceId();
      const session = await createApiClient(adapters).logIn({ login, password, deviceId });
      await storeSession(adapters, session);
    } catch (error) {
      if (error instanceof RequestFailure) {
        return { outcome: error.code, retryAfterMs: error.retryAfterMs };
      }
      // The new session may or may not be stored; reloading finds out.
      await reloadFromStorage();
      return { outcome: 'storage_error' };
    }
    await reloadFromStorage();
    return { outcome: state.account ? 'signed_in' : 'storage_error' };
  }

  // Runs while actions are blocked, so that no op is recorded between the count and the close.
  async function endSession(account, confirmedUnsentCount) {
    const { unsentCount } = account.getState();
    if (unsentCount > confirmedUnsentCount) return { outcome: 'has_unsent_ops', unsentCount };
    // Closed first: even a write that reports failure may store the tombstone, which erases ops.
    await closeAccount();
    try {
      await markSignedOut(adapters, account.monitor.id);
    } catch {
      return { outcome: 'storage_error' };
    }
    return { outcome: 'signed_out' };
  }

  async function signOut({ confirmedUnsentCount = 0 } = {}) {
    const { account } = state;
    if (!account) return { outcome: 'signed_out' };
    if (account.getState().unsentCount > confirmedUnsentCount) await account.pushNow();

    const result = await account.runExclusive(() => endSession(account, confirmedUnsentCount));
    // After storage_error the tombstone may or may not be stored; reloading finds out.
    if (result.outcome !== 'has_unsent_ops') await reloadFromStorage();
    return result;
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    /** Events are `ops_rejected` and `assignment_changed`. */
    subscribeToEvents: events.subscribe,
    load: () => sessionMutex.runExclusive(reloadFromStorage),
    /** The outcome is `signed_in`, `storage_error` or a RequestFailure code. */
    signIn: (credentials) => sessionMutex.runExclusive(() => signIn(credentials)),
    /**
     * The outcome is `signed_out`, `storage_error`, or `has_unsent_ops` if more than
     * `confirmedUnsentCount` ops remain unsent after an attempt to send them.
     */
    signOut: (options) => sessionMutex.runExclusive(() => signOut(options)),
    close: () => sessionMutex.runExclusive(() => state.account?.runExclusive(closeAccount)),
  };
}
