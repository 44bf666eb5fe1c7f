import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCoordinateSchema,
  createPhoneSchema,
  routeTypeSchema,
  stopOrderSchema,
  studentIdSchema,
  timeSchema,
} from '../../server/tasks/import/cellSchemas.js';

const SCHEMAS = {
  'route type': routeTypeSchema,
  time: timeSchema,
  latitude: createCoordinateSchema(90),
  'stop order': stopOrderSchema,
  'student id': studentIdSchema,
  'US phone number': createPhoneSchema('US'),
  'phone number without a region': createPhoneSchema(undefined),
};

const SPELLINGS = [
  ['route type', 'pickup', ['pickup', 'Pick up', 'PICK-UP']],
  ['route type', 'dropoff', ['Drop-off', 'drop_off', 'Drop–Off']],
  ['time', '07:05', ['07:05', '7:05', '07:05:00', '7:05 AM', '7:05a.m.', '7.05', '7h05']],
  ['time', '15:00', ['15:00', '3:00 PM', '3:00:00 pm', '3 PM']],
  ['time', '00:10', ['12:10 AM']],
  ['latitude', -42.5, ['-42.5', '-42,5', '−42.50']],
  ['stop order', 3, ['3', '03', '3.0', '3.00E+00']],
  ['US phone number', '+16175550142', ['(617) 555-0142', '617.555.0142', '16175550142']],
  ['US phone number', '+442079460123', ['+44 20 7946 0123']],
];

for (const [name, expected, texts] of SPELLINGS) {
  test(`reads each spelling of the ${name} ${expected}`, () => {
    for (const text of texts) assert.equal(SCHEMAS[name].parse(text), expected, text);
  });
}

const REFUSALS = [
  ['route type', 'both', /pickup or drop-off/],
  ['time', '25:00', /not a time/],
  ['time', '7:65', /not a time/],
  ['time', '15:00 AM', /not a time/],
  ['time', '0.30', /Format the column as a time/],
  ['latitude', '91', /from -90 to 90/],
  ['latitude', '42.324.980', /decimal degrees/],
  ['stop order', '0', /from 1 to 999/],
  ['stop order', '1.5', /whole number/],
  ['student id', '1.23457E+11', /rounded by a spreadsheet/],
  ['student id', 'é'.repeat(33), /64 bytes/],
  ['US phone number', '555-0142', /area code/],
  ['US phone number', '617-555-0142 / 617-555-0143', /one number/],
  ['US phone number', '617-555-0142 x12', /extension/],
  ['phone number without a region', '(617) 555-0142', /PHONE_REGION/],
];

for (const [name, text, expectedMessage] of REFUSALS) {
  test(`refuses the ${name} ${text}`, () => {
    assert.throws(() => SCHEMAS[name].parse(text), expectedMessage);
  });
}
