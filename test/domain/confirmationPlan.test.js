import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planConfirmation } from '../../domain/confirmationPlan.js';
import { applyOps, buildConfirm, buildState } from './builders.js';

const SCAN = { method: 'scan' };
const ANA = { id: 'ana', active: true };
const CAM = { id: 'cam', active: true };

test('a scan on a pickup route records boarded at the current stop', () => {
  assert.deepEqual(planConfirmation(buildState(), ANA, SCAN), {
    outcome: 'recorded',
    payload: buildConfirm().payload,
    assignedStopName: null,
  });
});

test('a scan on a drop-off route records dropped', () => {
  const state = buildState({ route: { type: 'dropoff' } });
  assert.equal(planConfirmation(state, ANA, SCAN).payload.kind, 'dropped');
});

test('a student from another stop gets the current stop and the assigned stop name', () => {
  const { payload, assignedStopName } = planConfirmation(buildState(), CAM, SCAN);
  assert.deepEqual([payload.stopId, assignedStopName], ['stop-1', 'Oak Ave']);
});

test('an absence gets the assigned stop', () => {
  const { payload } = planConfirmation(buildState(), CAM, { method: 'manual', isAbsent: true });
  assert.deepEqual([payload.kind, payload.stopId], ['absent', 'stop-2']);
});

test('scanning a confirmed student records nothing', () => {
  const state = applyOps(buildState(), [buildConfirm()]);
  assert.deepEqual(planConfirmation(state, ANA, SCAN), { outcome: 'already_recorded' });
});

test('scanning an absent student replaces the absence', () => {
  const state = applyOps(buildState(), [buildConfirm({ kind: 'absent' })]);
  assert.equal(planConfirmation(state, ANA, SCAN).payload.kind, 'boarded');
});

for (const [student, outcome] of [
  [undefined, 'unknown_code'],
  [{ id: 'zoe', active: true }, 'student_not_on_service'],
  [{ id: 'ana', active: false }, 'student_inactive'],
]) {
  test(`records nothing for ${outcome}`, () => {
    assert.deepEqual(planConfirmation(buildState(), student, SCAN), { outcome });
  });
}
