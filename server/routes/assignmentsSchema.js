import {
  BOOLEAN,
  defineObject,
  defineObjectArray,
  NULLABLE_STRING,
  NUMBER,
  STRING,
} from './http/jsonSchema.js';

const services = defineObjectArray({
  id: STRING,
  routeId: STRING,
  routeVersion: STRING,
  monitorId: STRING,
  date: STRING,
  status: STRING,
  startedAt: NULLABLE_STRING,
  endedAt: NULLABLE_STRING,
  currentStopOrder: NUMBER,
  vehicleLabel: STRING,
  busChecked: BOOLEAN,
});

const routes = defineObjectArray({
  id: STRING,
  version: STRING,
  name: STRING,
  type: STRING,
  schoolName: STRING,
  driverCode: STRING,
  stops: defineObjectArray({
    id: STRING,
    order: NUMBER,
    name: STRING,
    lat: NUMBER,
    lng: NUMBER,
    scheduledTime: STRING,
    studentIds: { type: 'array', items: STRING },
  }),
});

const guardians = defineObjectArray({ id: STRING, name: STRING, relation: STRING, phone: STRING });

const students = defineObjectArray({
  id: STRING,
  fullName: NULLABLE_STRING,
  grade: STRING,
  schoolName: STRING,
  qrToken: NULLABLE_STRING,
  active: BOOLEAN,
  guardians: { ...guardians, nullable: true },
});

// Properties that repeat from row to row are adjacent, which makes the compressed reply smaller.
const confirmations = defineObjectArray({
  id: STRING,
  method: STRING,
  stopId: STRING,
  stopName: NULLABLE_STRING,
  kind: STRING,
  deviceId: NULLABLE_STRING,
  voided: BOOLEAN,
  studentId: STRING,
  serviceId: STRING,
  confirmedAt: STRING,
});

const rejections = defineObjectArray({
  id: STRING,
  type: NULLABLE_STRING,
  createdAt: STRING,
  payload: { type: 'object', additionalProperties: true },
  reason: STRING,
  voided: BOOLEAN,
});

export const assignmentsReplySchema = defineObject({
  serverTime: STRING,
  timeZone: STRING,
  earliestDate: NULLABLE_STRING,
  services,
  routes,
  students,
  confirmations,
  rejections,
});
