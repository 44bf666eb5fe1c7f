import { addDays } from '../../domain/calendar.js';
import { TIME_ZONE, TODAY, toInstant } from '../support/apiFixture.js';
import { buildDistrict } from '../support/district.js';
import { createManualClock } from '../support/phone/manualClock.js';
import { createActionJournal } from './actionJournal.js';
import { assertOneActiveConfirmation } from './displayInvariants.js';
import { FAULT_STEPS } from './faultSteps.js';
import { assertExactlyOnce, assertPhoneMatchesServer } from './finalInvariants.js';
import { MONITOR_STEPS } from './monitorSteps.js';
import { createObserver } from './observer.js';
import { OFFICE_STEPS } from './officeSteps.js';
import { isAppDown, recoverFromFaults } from './recovery.js';
import { createSimulatedPhone } from './simulatedPhone.js';

const STEPS = { ...MONITOR_STEPS, ...FAULT_STEPS, ...OFFICE_STEPS };
const START_UP_DURATION_MS = 3000;

// Few students make conflicts frequent. The oldest service leaves the cached range at midnight.
const DISTRICT = buildDistrict({
  today: TODAY,
  studentCount: 4,
  extraServices: [
    { date: addDays(TODAY, -7) },
    { date: addDays(TODAY, 1) },
    { date: addDays(TODAY, 1), routeIndex: 1, monitorIndex: 1 },
    { date: addDays(TODAY, 1), routeIndex: 2, monitorIndex: 1 },
  ],
});

async function startPhones(world, { secondPhoneMonitorIndex, latenciesMs }) {
  const phones = [0, secondPhoneMonitorIndex].map((monitorIndex, phoneIndex) =>
    createSimulatedPhone(world, {
      deviceId: `phone-${phoneIndex}`,
      monitor: DISTRICT.monitors[monitorIndex],
      latenciesMs,
    }),
  );
  for (const phone of phones) {
    phone.restartApp();
    phone.signIn(phone.getMonitor());
  }
  await world.clock.advanceTime(START_UP_DURATION_MS);
  return phones;
}

async function runStep(world, step) {
  const phone = world.phones[step.phoneIndex];
  const isMonitorStep = step.type in MONITOR_STEPS;
  if (isMonitorStep && isAppDown(phone)) phone.restartApp();
  else await STEPS[step.type](step, phone, world);
  await world.clock.advanceTime(step.pauseMs);
  world.observer.throwRecordedError();
}

async function checkFinalState(world) {
  const { backend, journal, observer, phones } = world;
  observer.throwRecordedError();
  const tables = {
    ledger: await backend.listLedger(),
    confirmations: await backend.listConfirmations(),
    services: await Promise.all(DISTRICT.services.map(({ id }) => backend.getService(id))),
  };
  assertExactlyOnce(journal, tables);
  assertOneActiveConfirmation(tables.confirmations);
  for (const { device, getMonitor } of phones) {
    await assertPhoneMatchesServer(world, tables, getMonitor(), device.account.getState());
  }
  observer.observeTables(tables);
}

/** Runs one generated history and checks it. Resolves to `{ reachedStates, greenOpCount }`. */
export async function runHistory(history, createBackend) {
  const clock = createManualClock(Date.parse(toInstant(history.startTime)));
  const backend = await createBackend({ district: DISTRICT, now: clock.now, timeZone: TIME_ZONE });
  const journal = createActionJournal();
  const observer = createObserver(journal);
  const world = { backend, clock, district: DISTRICT, journal, observer };
  world.phones = await startPhones(world, history);
  for (const step of history.steps) await runStep(world, step);
  await recoverFromFaults(world);
  await checkFinalState(world);
  const greenOpCount = journal.listEntries().filter(({ isGreen }) => isGreen).length;
  return { reachedStates: observer.reachedStates, greenOpCount };
}
