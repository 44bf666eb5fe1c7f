import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { packJson, unpackJson } from '../../sync/store/packedJson.js';

test('unpacking restores any packed JSON value', () => {
  const property = fc.property(fc.jsonValue({ stringUnit: 'binary' }), (data) => {
    assert.equal(JSON.stringify(unpackJson(packJson(data))), JSON.stringify(data));
  });
  fc.assert(property, { seed: 1, numRuns: 300, examples: [[[1, '1', null, 'null', {}, []]]] });
});

test('a repeated key or value is stored once', () => {
  const text = packJson([{ stopName: 'Birch Lane' }, { stopName: 'Birch Lane' }]);
  assert.deepEqual(text.match(/Birch Lane|stopName/g), ['Birch Lane', 'stopName']);
});
