import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { computeEffects, NO_EFFECTS } from '../../domain/opEffects.js';
import { applyOps, buildConfirm, buildOp, buildState, toInstant } from './builders.js';

test('Start sets startedAt and the first stop', () => {
  const state = buildState({ status: 'scheduled', startedAt: null, currentStopOrder: 0 });
  applyOps(state, [buildOp('start_service', { time: '07:00' })]);
  assert.deepEqual(state.service, buildState().service);
});

test('End sets endedAt and busChecked', () => {
  const end = buildOp('end_service', { time: '08:00', busChecked: true });
  const { status, endedAt, busChecked } = applyOps(buildState(), [end]).service;
  assert.deepEqual([status, endedAt, busChecked], ['completed', toInstant('08:00'), true]);
});

for (const [stopOrder, expectedOrder] of [
  [-4, 1],
  [2, 2],
  [99, 2],
]) {
  test(`set_stop ${stopOrder} on a two-stop route selects stop ${expectedOrder}`, () => {
    const state = applyOps(buildState(), [buildOp('set_stop', { stopOrder })]);
    assert.equal(state.service.currentStopOrder, expectedOrder);
  });
}

test('a later confirmation voids the earlier one', () => {
  const absence = buildConfirm({ time: '07:10', kind: 'absent' });
  const state = applyOps(buildState(), [absence, buildConfirm({ time: '07:20' })]);
  assert.equal(state.confirmationsById.get(absence.id).voided, true);
  assert.equal(state.activeByStudentId.get('ana').kind, 'boarded');
});

test('a tie goes to the later arrival', () => {
  const secondArrival = buildConfirm();
  const state = applyOps(buildState(), [buildConfirm(), secondArrival]);
  assert.equal(state.activeByStudentId.get('ana').id, secondArrival.id);
});

test('an earlier confirmation does not replace a later one that was undone', () => {
  const later = buildConfirm({ time: '07:20' });
  const undo = buildOp('void', { time: '07:21', confirmationId: later.id });
  const state = applyOps(buildState(), [later, undo, buildConfirm({ time: '07:10' })]);
  assert.equal(state.activeByStudentId.has('ana'), false);
});

test('a confirm at a removed stop is recorded without a stop name', () => {
  const state = applyOps(buildState(), [buildConfirm({ stopId: 'removed-stop' })]);
  assert.equal(state.activeByStudentId.get('ana').stopName, null);
});

test('replaying a confirm that the state already holds changes nothing', () => {
  const confirm = buildConfirm();
  const state = applyOps(buildState(), [confirm]);
  assert.equal(computeEffects(state, confirm, 'phone-1'), NO_EFFECTS);
});

test("a student's state does not depend on arrival order", () => {
  const records = fc.uniqueArray(
    fc.record({ minute: fc.integer({ min: 10, max: 59 }), isUndone: fc.boolean() }),
    { selector: (record) => record.minute, minLength: 1 },
  );
  const property = fc.property(records, (arrivals) => {
    const state = buildState();
    for (const { minute, isUndone } of arrivals) {
      const confirm = buildConfirm({ time: `07:${minute}` });
      applyOps(state, [confirm]);
      if (isUndone) applyOps(state, [buildOp('void', { confirmationId: confirm.id })]);
    }
    const latest = arrivals.toSorted((left, right) => left.minute - right.minute).at(-1);
    const expectedTime = latest.isUndone ? undefined : toInstant(`07:${latest.minute}`);
    assert.equal(state.activeByStudentId.get('ana')?.confirmedAt, expectedTime);
  });
  fc.assert(property, { seed: 1 });
});
