import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyOpBatch } from '../../domain/opBatch.js';
import { parseOp } from '../../domain/opSchema.js';
import { ACTOR, buildConfirm, buildOp, buildState, toInstant } from './builders.js';

const RECEIVED_AT = toInstant('12:00');

function submitOps(inputs, states = [buildState()]) {
  const monitorState = {
    monitorId: ACTOR.monitorId,
    activeServiceId: null,
    statesByServiceId: new Map(states.map((state) => [state.service.id, state])),
    reasonsByOpId: new Map(),
  };
  const parsedOps = inputs.map((input) => parseOp(input, Date.parse(RECEIVED_AT)));
  const { results, entries } = applyOpBatch(monitorState, parsedOps, ACTOR.deviceId);
  return { results, entries, reasons: results.map((result) => result.reason) };
}

const MALFORMED_OPS = {
  NUL: buildConfirm({ studentId: 'a\0' }),
  'a lone surrogate': buildConfirm({ stopId: '\ud800' }),
  '30 February': { ...buildConfirm(), createdAt: '2027-02-30T07:00:00Z' },
  infinity: { ...buildConfirm(), createdAt: 'infinity' },
  '2^31': buildOp('set_stop', { stopOrder: 2 ** 31 }),
  'an unknown type': buildOp('constructor'),
  'an id that is not a UUID': { ...buildConfirm(), id: '17' },
  null: null,
};

for (const [description, input] of Object.entries(MALFORMED_OPS)) {
  test(`an op with ${description} is invalid and does not affect the next op`, () => {
    assert.deepEqual(submitOps([input, buildConfirm()]).reasons, ['invalid', null]);
  });
}

test('arbitrary JSON is rejected as invalid', () => {
  const property = fc.property(fc.jsonValue(), (input) => {
    assert.deepEqual(submitOps([input]).reasons, ['invalid']);
  });
  fc.assert(property, { seed: 1 });
});

test('the ledger entry of a malformed confirm keeps its valid fields', () => {
  const [entry] = submitOps([buildConfirm({ method: 7, stopId: '\0' })]).entries;
  assert.deepEqual(entry.op.payload, { serviceId: 'service-1', studentId: 'ana', kind: 'boarded' });
});

test('a repeated op id gets the first verdict and no second ledger entry', () => {
  const confirm = buildConfirm();
  const { reasons, entries } = submitOps([confirm, { ...confirm, id: confirm.id.toUpperCase() }]);
  assert.deepEqual(reasons, [null, null]);
  assert.equal(entries.length, 1);
});

test('a time in the future becomes the time received', () => {
  const [entry] = submitOps([buildConfirm({ time: '23:00' })]).entries;
  assert.equal(entry.effects.confirmations[0].confirmedAt, RECEIVED_AT);
});

test('a batch tracks which service is in progress', () => {
  const states = ['service-1', 'service-2'].map((id) => buildState({ id, status: 'scheduled' }));
  const ops = [
    buildOp('start_service'),
    buildOp('start_service', { serviceId: 'service-2' }),
    buildOp('end_service'),
    buildOp('start_service', { serviceId: 'service-2' }),
  ];
  assert.deepEqual(submitOps(ops, states).reasons, [null, 'another_in_progress', null, null]);
});
