import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildRoster, countRoster, listStopEntries } from '../../domain/roster.js';
import { applyOps, buildConfirm, buildState } from './builders.js';

function buildRejection(fields, voided = false) {
  return { ...buildConfirm(fields), reason: 'service_cancelled', voided };
}

function getStatuses(state, rejections = []) {
  const entries = buildRoster(state, rejections);
  return Object.fromEntries(entries.map(({ studentId, status }) => [studentId, status]));
}

test('counts confirmed, absent and pending riders', () => {
  const ops = [buildConfirm(), buildConfirm({ studentId: 'ben', kind: 'absent' })];
  const counts = countRoster(buildRoster(applyOps(buildState(), ops), []));
  assert.deepEqual(counts, { confirmed: 1, absent: 1, pending: 1, rejected: 0, total: 3 });
});

test('keeps a student with a record who has left the route', () => {
  const confirmations = [...applyOps(buildState(), [buildConfirm()]).confirmationsById.values()];
  const state = buildState({ route: { stops: [] }, confirmations });
  assert.deepEqual(getStatuses(state), { ana: 'confirmed' });
});

test('shows a rejected confirm as rejected, not pending', () => {
  assert.equal(getStatuses(buildState(), [buildRejection()]).ana, 'rejected');
});

test('shows a rejected confirm that was undone as pending', () => {
  assert.equal(getStatuses(buildState(), [buildRejection({}, true)]).ana, 'pending');
});

test('a later accepted record clears a rejection', () => {
  const state = applyOps(buildState(), [buildConfirm({ time: '07:20' })]);
  const [entry] = buildRoster(state, [buildRejection({ time: '07:10' })]);
  assert.equal(entry.rejection, null);
});

test('a rejected non-rider is listed but does not change the total', () => {
  const counts = countRoster(buildRoster(buildState(), [buildRejection({ studentId: 'zoe' })]));
  assert.deepEqual([counts.rejected, counts.total], [1, 3]);
});

test("a stop's list ends with students recorded there from another stop", () => {
  const state = applyOps(buildState(), [buildConfirm({ stopId: 'stop-2' })]);
  const entries = listStopEntries(buildRoster(state, []), { id: 'stop-2' });
  assert.deepEqual(
    entries.map((entry) => entry.studentId),
    ['cam', 'ana'],
  );
});
