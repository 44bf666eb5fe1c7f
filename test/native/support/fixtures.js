import { buildDistrict } from '../../support/district.js';

/** 07:00 on a Monday in the fake backend's time zone. */
export const START_TIME = new Date('2027-03-01T12:00:00Z');

export const district = buildDistrict({ today: '2027-03-01' });
export const [monitor] = district.monitors;
export const [route] = district.routes;
export const [service] = district.services;

/** Both wait at the first stop of `route`. */
export const [student, otherStudent] = district.students;
