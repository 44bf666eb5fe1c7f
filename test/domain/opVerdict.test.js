import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { NO_EFFECTS } from '../../domain/opEffects.js';
import { judgeOp } from '../../domain/opVerdict.js';
import { ACTOR, applyOps, buildConfirm, buildOp, buildState, toInstant } from './builders.js';

const SCHEDULED = { status: 'scheduled' };
const CANCELLED = { status: 'cancelled' };
const COMPLETED = { status: 'completed', endedAt: toInstant('08:00') };

const REJECTED_CASES = [
  [
    "a confirm on another monitor's service",
    { monitorId: 'other' },
    buildConfirm(),
    'not_assigned',
  ],
  ['a confirm before Start', SCHEDULED, buildConfirm(), 'service_not_started'],
  ['an End before Start', SCHEDULED, buildOp('end_service'), 'service_not_started'],
  ['a confirm on a cancelled service', CANCELLED, buildConfirm(), 'service_cancelled'],
  ['a Start of a cancelled service', CANCELLED, buildOp('start_service'), 'service_cancelled'],
  ['a confirm stamped after End', COMPLETED, buildConfirm({ time: '08:01' }), 'service_completed'],
  ['a confirm of a non-rider', {}, buildConfirm({ studentId: 'zoe' }), 'student_not_on_service'],
  ['dropped on a pickup route', {}, buildConfirm({ kind: 'dropped' }), 'invalid'],
  ['boarded on a drop-off route', { route: { type: 'dropoff' } }, buildConfirm(), 'invalid'],
  [
    'a Start without stops',
    { ...SCHEDULED, route: { stops: [] } },
    buildOp('start_service'),
    'invalid',
  ],
];

for (const [description, stateFields, op, reason] of REJECTED_CASES) {
  test(`rejects ${description} as ${reason}`, () => {
    assert.deepEqual(judgeOp(buildState(stateFields), op, ACTOR), { reason, effects: NO_EFFECTS });
  });
}

const NO_OP_CASES = [
  ['a second Start', {}, buildOp('start_service')],
  ['a Start after End', COMPLETED, buildOp('start_service')],
  ['a second End', COMPLETED, buildOp('end_service', { time: '09:00', busChecked: true })],
  ['a set_stop after End', COMPLETED, buildOp('set_stop', { time: '09:00', stopOrder: 2 })],
  ['a void of an unknown confirmation', {}, buildOp('void', { confirmationId: randomUUID() })],
];

for (const [description, stateFields, op] of NO_OP_CASES) {
  test(`accepts ${description} and changes nothing`, () => {
    const verdict = judgeOp(buildState(stateFields), op, ACTOR);
    assert.deepEqual(verdict, { reason: null, effects: NO_EFFECTS });
  });
}

test('rejects an op on a service that does not exist', () => {
  assert.equal(judgeOp(undefined, buildConfirm(), ACTOR).reason, 'not_assigned');
});

test('rejects a Start while another service is in progress', () => {
  const actor = { ...ACTOR, activeServiceId: 'service-2' };
  const { reason } = judgeOp(buildState(SCHEDULED), buildOp('start_service'), actor);
  assert.equal(reason, 'another_in_progress');
});

test('accepts a confirm stamped at endedAt that arrives after End', () => {
  const state = applyOps(buildState(COMPLETED), [buildConfirm({ time: '08:00' })]);
  assert.equal(state.activeByStudentId.get('ana').kind, 'boarded');
});

test('rejects a void stamped after End', () => {
  const confirm = buildConfirm();
  const state = applyOps(buildState(COMPLETED), [confirm]);
  const voidOp = buildOp('void', { time: '08:01', confirmationId: confirm.id });
  assert.equal(judgeOp(state, voidOp, ACTOR).reason, 'service_completed');
});

test('does not modify the state that it judges', () => {
  const state = buildState();
  judgeOp(state, buildConfirm(), ACTOR);
  assert.deepEqual(state, buildState());
});
