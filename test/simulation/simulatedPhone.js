import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { createTestPhone } from '../support/phone/testPhone.js';
import { createFaultyNetwork } from './faultyNetwork.js';

function deriveUuid(text) {
  return hash('md5', text).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/**
 * Wraps a test phone with the behaviour of the person who holds it, and reports to `observer`.
 * No method waits for its result, so that steps overlap.
 */
export function createSimulatedPhone(world, { deviceId, monitor: firstMonitor, latenciesMs }) {
  const { backend, clock, journal, observer } = world;
  const uuids = [];
  let lastMonitor = firstMonitor;
  let callCount = 0;
  let pendingActions = [];
  let isSessionChanging = false;

  const network = createFaultyNetwork({
    backend,
    clock,
    onFault: observer.markReached,
    onServerReply: (path, reply) => observer.observeReply(path, reply, device.account),
  });
  const device = createTestPhone({
    backend: network,
    clock: clock.forkClock(),
    deviceId,
    getLatencyMs: () => latenciesMs[callCount++ % latenciesMs.length],
    createUuid() {
      uuids.push(deriveUuid(`${deviceId}/${uuids.length}`));
      return uuids.at(-1);
    },
    onKill(key) {
      observer.observeKill(key);
      recordInterruption();
    },
  });

  const getOwner = (account) => `${deviceId}/${account.monitor.username}`;

  function markIndeterminate({ owner, firstUuidIndex }) {
    for (const id of uuids.slice(firstUuidIndex)) journal.addIndeterminateOp(owner, id);
  }

  // True if storage applied a write that it reported as failed, and then refused its removal.
  function hasLeftOpOnDisk({ firstWriteIndex }) {
    const entries = device.disk.getEntries();
    return device.disk.writeLog
      .slice(firstWriteIndex)
      .some(({ key, value }) => key.includes('/op/') && value && entries[key] === value);
  }

  // Actions run in order, so only the oldest pending one can have generated an op id.
  function recordInterruption() {
    if (pendingActions.length > 0) {
      markIndeterminate(pendingActions[0]);
      observer.markReached('killed during an action');
    }
    pendingActions = [];
    isSessionChanging = false;
  }

  function observeSession(client) {
    const { account } = client.getState();
    observer.observeSession(client.getState());
    if (!account) return;
    const observeAccount = () => observer.observeAccount(getOwner(account), account.getState());
    account.subscribe(observeAccount);
    observeAccount();
  }

  // The sign-in form and the sign-out dialog are disabled while either is busy.
  async function changeSession(runChange) {
    if (isSessionChanging) return;
    isSessionChanging = true;
    await runChange(device.client).catch(observer.recordError);
    isSessionChanging = false;
  }

  async function signOut(client, shouldConfirmLoss) {
    const { outcome, unsentCount } = await client.signOut();
    if (outcome !== 'has_unsent_ops' || !shouldConfirmLoss) return;
    if (pendingActions.length > 0) return;
    const lostEntries = journal.confirmLoss(getOwner(device.account));
    const lostCount = lostEntries.filter(({ isGreen }) => isGreen).length;
    assert.ok(lostCount <= unsentCount, `Sign-out warned of ${unsentCount} of ${lostCount} ops`);
    observer.markReached('loss confirmed at sign-out');
    await client.signOut({ confirmedUnsentCount: unsentCount });
  }

  return {
    device,
    network,

    /** The monitor who is signed in, or else the last one who tried to. */
    getMonitor: () =>
      world.district.monitors.find(({ id }) => id === device.account?.monitor.id) ?? lastMonitor,

    restartApp() {
      recordInterruption();
      device.restartApp().catch(observer.recordError);
      const { client } = device;
      client.subscribe(() => observeSession(client));
    },

    signIn(monitor) {
      lastMonitor = monitor;
      const { username: login, password } = monitor;
      changeSession((client) => client.signIn({ login, password }));
    },

    signOut({ shouldConfirmLoss }) {
      changeSession((client) => signOut(client, shouldConfirmLoss));
    },

    /** Calls `action(account)` and journals its result. `onRefused` runs unless it showed green. */
    performAction(action, onRefused) {
      const { account } = device;
      const identity = { monitorId: account.monitor.id, deviceId };
      pendingActions.push({
        owner: getOwner(account),
        firstUuidIndex: uuids.length,
        firstWriteIndex: device.disk.writeLog.length,
      });
      action(account).then(({ outcome, op }) => {
        const pendingAction = pendingActions.shift();
        if (outcome === 'recorded') journal.addGreenOp(getOwner(account), op, identity);
        else onRefused?.();
        if (outcome !== 'write_failed') return;
        observer.markReached('action refused by a failed write');
        if (hasLeftOpOnDisk(pendingAction)) markIndeterminate(pendingAction);
      }, observer.recordError);
    },
  };
}
