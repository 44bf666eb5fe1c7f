import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { subtle } from 'node:crypto';
import { test } from 'node:test';
import { createRunningFixture } from './phoneFixture.js';

/** Stores every kind of record: the marker, a snapshot, ops and a verdict. */
async function createPopulatedFixture() {
  const fixture = await createRunningFixture();
  await fixture.scanCard(fixture.students[0]);
  fixture.phone.disconnectNetwork();
  await fixture.markAbsent(fixture.students[1]);
  const values = fixture.phone.disk.writeLog.map(({ value }) => value).filter(Boolean);
  return { ...fixture, values };
}

function decodeValue(value) {
  return Buffer.from(value.slice('v1:'.length), 'base64');
}

test('raw storage never holds a name, phone number or token', async () => {
  const { phone, network, district, students, monitor, values } = await createPopulatedFixture();
  const sessionToken = network.takeRequests()[0].headers.Authorization.replace('Bearer ', '');
  const secrets = [
    sessionToken,
    monitor.fullName,
    monitor.phone,
    district.routes[0].name,
    ...students.flatMap(({ fullName, qrToken }) => [fullName, qrToken]),
    ...students.flatMap(({ guardians }) => guardians).flatMap((row) => [row.name, row.phone]),
  ];
  const rawBytes = Buffer.concat([
    Buffer.from(JSON.stringify(phone.disk.writeLog)),
    ...values.map(decodeValue),
  ]);

  assert.deepEqual(
    secrets.filter((secret) => rawBytes.includes(secret)),
    [],
  );
});

test('the password is stored nowhere', async () => {
  const { phone, monitor } = await createPopulatedFixture();
  assert.equal(JSON.stringify(phone.exportContents()).includes(monitor.password), false);
});

test('every value is a format version and AES-GCM under the key in the secure store', async () => {
  const { phone, monitor, values } = await createPopulatedFixture();
  const encodedKey = phone.keychain.valuesByKey.get(`tallybus.v1.key.${monitor.id}`);
  const keyBytes = Buffer.from(encodedKey, 'base64');
  const key = await subtle.importKey('raw', keyBytes, 'AES-GCM', false, ['decrypt']);

  for (const value of values) {
    assert.match(value, /^v1:/);
    const bytes = decodeValue(value);
    const algorithm = { name: 'AES-GCM', iv: bytes.subarray(0, 12) };
    await assert.doesNotReject(subtle.decrypt(algorithm, key, bytes.subarray(12)));
  }
});

test('no nonce is used twice', async () => {
  const { values } = await createPopulatedFixture();
  const nonces = values.map((value) => decodeValue(value).toString('hex', 0, 12));
  assert.equal(new Set(nonces).size, values.length);
});
