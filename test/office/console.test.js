import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postLogin } from '../support/apiCaller.js';
import { writeTemporaryFile } from './adminCommand.js';
import { buildCsv, createImportFixture } from './importFixture.js';
import { createOfficeFixture } from './officeFixture.js';

const REFUSED_EDITS = [
  ['a driver code with a space', `update drivers set code = 'A 12'`, /code_is_3_to_12/],
  ['a short token', `update students set qr_token = id`, /qr_token_is_16_to_32/],
  ['a national phone number', `update guardians set phone = '617-555-0142'`, /phone_is_e164/],
  ['a latitude above 90', 'update stops set lat = 91', /lat_check/],
  ['a longitude that is NaN', `update stops set lng = 'NaN'`, /lng_check/],
  [
    "a rider's stop on another route",
    `update route_students set stop_id = (select id from stops where name = 'Dock')`,
    /rider_stop_is_on_route/,
  ],
];

for (const [description, statement, expectedConstraint] of REFUSED_EDITS) {
  test(`the database refuses ${description}`, async (t) => {
    const { pool } = await createImportFixture(t, ['routes', 'students', 'riders']);
    await assert.rejects(pool.query(statement), expectedConstraint);
  });
}

/** Returns the JSON text of the conditional pull that follows `applyChange`. */
async function pullAfterChange(caller, applyChange) {
  const { headers } = await caller.getAssignments();
  await applyChange();
  const { body } = await caller.getAssignments({ etag: headers.get('etag') });
  return JSON.stringify(body);
}

const MANUAL_EDITS = [
  ['stop', `update stops set name = 'New Corner' where stop_order = 1`, /New Corner/],
  ['guardian', `update guardians set phone = '+16175550199'`, /\+16175550199/],
  ['driver', `update drivers set code = 'ZZ77' where code = 'AB12'`, /ZZ77/],
];

for (const [noun, statement, expectedText] of MANUAL_EDITS) {
  test(`a manual edit of a ${noun} reaches a phone at its next sync`, async (t) => {
    const { pool, caller } = await createOfficeFixture(t);
    assert.match(await pullAfterChange(caller, () => pool.query(statement)), expectedText);
  });
}

const IMPORTED_EDITS = [
  ['students', '00001,Ana Abara,1,Alder Street School,Kit Abara,Aunt,6175550199', /Kit Abara/],
  ['riders', 'Harbor AM,1,00009', /"studentIds": ?\["00009"\]/],
  ['services', 'Harbor AM,mreyes,Spare 7,2026-10-14,', /Spare 7/],
];

for (const [kind, line, expectedText] of IMPORTED_EDITS) {
  test(`an import of ${kind} reaches a phone at its next sync`, async (t) => {
    const { caller, expectSuccess } = await createOfficeFixture(t);
    const path = await writeTemporaryFile(t, buildCsv(kind, [line]));
    assert.match(
      await pullAfterChange(caller, () => expectSuccess('import', kind, path)),
      expectedText,
    );
  });
}

test('create_monitor returns a password that signs in', async (t) => {
  const { pool, backend } = await createOfficeFixture(t);
  const { rows } = await pool.query(`select create_monitor('jdoe', 'Jo Doe') as password`);
  assert.equal((await postLogin(backend, 'jdoe', rows[0].password)).status, 200);
});
