import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCacheRange, getLocalDate, getLocalTime } from '../../domain/calendar.js';

test("the date follows the company's zone, not UTC", () => {
  assert.equal(getLocalDate('2027-01-09T03:00:00Z', 'America/New_York'), '2027-01-08');
});

test('the time follows daylight saving', () => {
  assert.equal(getLocalTime('2027-03-14T06:59:00Z', 'America/New_York'), '01:59');
  assert.equal(getLocalTime('2027-03-14T07:00:00Z', 'America/New_York'), '03:00');
});

test('midnight is 00:00', () => {
  assert.equal(getLocalTime('2027-01-08T05:00:00Z', 'America/New_York'), '00:00');
});

test('the cache range spans 7 days each way across a year boundary', () => {
  assert.deepEqual(getCacheRange('2027-01-03'), { from: '2026-12-27', to: '2027-01-10' });
});
