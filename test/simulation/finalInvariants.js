import assert from 'node:assert/strict';
import { getCacheRange, getLocalDate, isDateInRange } from '../../domain/calendar.js';
import { groupBy } from '../../domain/groupBy.js';
import { createCaller, postLogin } from '../support/apiCaller.js';
import { listIds, TIME_ZONE } from '../support/apiFixture.js';

function sortById(rows) {
  return rows.toSorted((left, right) => left.id.localeCompare(right.id));
}

function assertSame(actual, expected, subject) {
  assert.deepEqual({ [subject]: actual }, { [subject]: expected });
}

/** Checks that the ledger holds every green op once, unchanged, and no op that showed red. */
export function assertExactlyOnce(journal, { ledger, confirmations }) {
  const rowsByOpId = groupBy(ledger, ({ id }) => id);
  for (const [id, rows] of rowsByOpId) {
    assert.equal(rows.length, 1, `Op ${id} is in the ledger ${rows.length} times`);
    assert.ok(journal.getEntry(id), `Op ${id} is in the ledger, but its action was refused`);
  }
  for (const { id, op, isGreen, isLossConfirmed, monitorId, deviceId } of journal.listEntries()) {
    const [row] = rowsByOpId.get(id) ?? [];
    if (!isGreen || (isLossConfirmed && !row)) continue;
    assert.ok(row, `Op ${id} (${op.type}) showed green, but is not in the ledger`);
    assertSame(
      [row.type, row.payload, row.monitorId, row.deviceId],
      [op.type, op.payload, monitorId, deviceId],
      `ledger row ${id}`,
    );
  }
  const acceptedConfirms = ledger.filter(({ type, reason }) => type === 'confirm' && !reason);
  assertSame(listIds(confirmations).sort(), listIds(acceptedConfirms).sort(), 'confirmation ids');
}

function assertRosterMatches({ id, roster }, confirmations) {
  const shown = roster
    .filter(({ status }) => status === 'confirmed' || status === 'absent')
    .map(({ studentId, status }) => `${studentId} ${status}`);
  const expected = confirmations
    .filter(({ voided }) => !voided)
    .map(({ studentId, kind }) => `${studentId} ${kind === 'absent' ? 'absent' : 'confirmed'}`);
  assertSame(shown.sort(), expected.sort(), `roster of ${id}`);
}

function assertServiceMatches(view, row, tables, routes) {
  const shownRow = Object.fromEntries(Object.keys(row).map((name) => [name, view[name]]));
  assertSame(shownRow, row, `service ${row.id}`);
  const confirmations = tables.confirmations.filter(({ serviceId }) => serviceId === row.id);
  assertSame(sortById(view.confirmations), sortById(confirmations), `confirmations of ${row.id}`);
  assertRosterMatches(view, confirmations);
  assertSame(view.route, routes.get(row.id), `route of ${row.id}`);
}

async function pullAssignments(backend, { username, password }, range) {
  const { body } = await postLogin(backend, username, password, 'auditor');
  return createCaller(backend, body.token, range).pullSnapshot();
}

/** Compares the state of a phone on which `monitor` is signed in with the server's data. */
export async function assertPhoneMatchesServer({ backend, clock }, tables, monitor, state) {
  const range = getCacheRange(getLocalDate(clock.now(), TIME_ZONE));
  const assignments = await pullAssignments(backend, monitor, range);
  const routes = new Map(
    assignments.services.map(({ id, routeVersion }) => [
      id,
      assignments.routes.find(({ version }) => version === routeVersion),
    ]),
  );

  const rows = tables.services.filter(
    ({ monitorId, date, status }) =>
      monitorId === monitor.id && (isDateInRange(date, range) || status === 'in_progress'),
  );
  assertSame(listIds(state.services).sort(), listIds(rows).sort(), 'service ids');
  for (const row of rows) {
    const view = state.services.find(({ id }) => id === row.id);
    assertServiceMatches(view, row, tables, routes);
  }

  const rejectedRows = tables.ledger.filter((row) => row.reason && row.monitorId === monitor.id);
  assertSame(listIds(state.rejections).sort(), listIds(rejectedRows).sort(), 'rejection ids');
  const shownRejections = state.rejections.map(({ labels, ...rejection }) => rejection);
  assertSame(sortById(shownRejections), sortById(assignments.rejections), 'rejections');
  assertSame(sortById([...state.studentsById.values()]), assignments.students, 'students');
}
