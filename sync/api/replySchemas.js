import { z } from 'zod';
import { getLocalDate } from '../../domain/calendar.js';

function isSupportedTimeZone(timeZone) {
  try {
    getLocalDate(0, timeZone);
    return true;
  } catch {
    return false;
  }
}

function hasRouteForEveryService({ services, routes }) {
  const versions = new Set(routes.map((route) => route.version));
  return services.every((service) => versions.has(service.routeVersion));
}

// The rules compare instants as strings, which requires one fixed format.
export const instantSchema = z.iso.datetime({ precision: 3 });

const serviceSummaryShape = {
  id: z.string(),
  date: z.iso.date(),
  status: z.enum(['scheduled', 'in_progress', 'completed', 'cancelled']),
  vehicleLabel: z.string(),
};

const routeSummaryShape = {
  id: z.string(),
  name: z.string(),
  type: z.enum(['pickup', 'dropoff']),
  schoolName: z.string(),
  driverCode: z.string(),
};

const stopSummaryShape = { order: z.int(), name: z.string(), scheduledTime: z.string() };

const serviceSchema = z.object({
  ...serviceSummaryShape,
  routeId: z.string(),
  routeVersion: z.string(),
  monitorId: z.string(),
  startedAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
  currentStopOrder: z.int(),
  busChecked: z.boolean(),
});

const stopSchema = z.object({
  ...stopSummaryShape,
  id: z.string(),
  lat: z.number(),
  lng: z.number(),
  studentIds: z.array(z.string()),
});

const guardianSchema = z.object({
  id: z.string(),
  name: z.string(),
  relation: z.string(),
  phone: z.string(),
});

const studentSchema = z.object({
  id: z.string(),
  fullName: z.string().nullable(),
  grade: z.string(),
  schoolName: z.string(),
  qrToken: z.string().nullable(),
  active: z.boolean(),
  guardians: z.array(guardianSchema).nullable(),
});

const confirmationSchema = z.object({
  id: z.string(),
  serviceId: z.string(),
  studentId: z.string(),
  stopId: z.string(),
  stopName: z.string().nullable(),
  kind: z.enum(['boarded', 'dropped', 'absent']),
  method: z.enum(['scan', 'manual']),
  confirmedAt: instantSchema,
  deviceId: z.string().nullable(),
  voided: z.boolean(),
});

const rejectionSchema = z.object({
  id: z.string(),
  type: z.string().nullable(),
  createdAt: instantSchema,
  payload: z.record(z.string(), z.unknown()),
  reason: z.string(),
  voided: z.boolean(),
});

export const assignmentsReplySchema = z
  .object({
    serverTime: instantSchema,
    timeZone: z.string().refine(isSupportedTimeZone),
    earliestDate: z.iso.date().nullable(),
    services: z.array(serviceSchema),
    routes: z.array(
      z.object({ ...routeSummaryShape, version: z.string(), stops: z.array(stopSchema) }),
    ),
    students: z.array(studentSchema),
    confirmations: z.array(confirmationSchema),
    rejections: z.array(rejectionSchema),
  })
  .refine(hasRouteForEveryService);

export const loginReplySchema = z.object({
  token: z.string().min(1),
  monitor: z.object({
    // The id becomes part of a secure-store key, which allows only these characters.
    id: z.string().regex(/^[\w.-]+$/),
    fullName: z.string(),
    phone: z.string().nullable(),
    username: z.string().nullable(),
    email: z.string().nullable(),
  }),
});

export const routeSearchReplySchema = z.object({
  routes: z.array(
    z.object({
      ...routeSummaryShape,
      stops: z.array(z.object({ ...stopSummaryShape, studentCount: z.int() })),
      services: z.array(z.object({ ...serviceSummaryShape, assignedToMe: z.boolean() })),
    }),
  ),
});

const verdictSchema = z
  .discriminatedUnion('status', [
    z.object({ id: z.string(), status: z.literal('accepted') }),
    z.object({ id: z.string(), status: z.literal('rejected'), reason: z.string().min(1).max(64) }),
  ])
  .transform(({ id, reason = null }) => ({ id, reason }));

// A malformed result is dropped, so its op stays queued while the well-formed results count.
export const opsReplySchema = z.object({
  serverTime: instantSchema,
  results: z.array(verdictSchema.catch(null)).transform((verdicts) => verdicts.filter(Boolean)),
});

export const deletionReplySchema = z.object({ id: z.string(), status: z.enum(['open', 'done']) });
