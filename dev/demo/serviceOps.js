import { hash, randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { getPresentKind } from '../../domain/opVerdict.js';

const ABSENT_RATE = 0.07;
const UNRECORDED_RATE = 0.015;
const MANUAL_RATE = 0.15;
const UNDO_RATE = 0.03;
const UNCHECKED_BUS_RATE = 0.1;
const MS_PER_ACTION = 9000;
const MS_TO_AND_FROM_DEPOT = 8 * 60_000;

/** Returns true for the fraction `rate` of all keys, and always the same result for one key. */
function isSampled(rate, ...keyParts) {
  return hash('sha256', keyParts.join(), 'buffer').readUInt16BE() / 2 ** 16 < rate;
}

/** Builds the ops that a phone sends for a plausible run of `service`, from Start to End. */
export function buildServiceOps({ id: serviceId, date, route }, timeZone) {
  const getScheduledMs = (stop) =>
    DateTime.fromISO(`${date}T${stop.scheduledTime}`, { zone: timeZone }).toMillis();
  const ops = [];
  let clockMs = getScheduledMs(route.stops[0]) - MS_TO_AND_FROM_DEPOT;

  function addOp(type, fields) {
    clockMs += MS_PER_ACTION;
    const createdAt = new Date(clockMs).toISOString();
    const op = { id: randomUUID(), type, createdAt, payload: { serviceId, ...fields } };
    ops.push(op);
    return op;
  }

  function addStudentOps(studentId, stopId) {
    const addConfirm = (kind, method) => addOp('confirm', { studentId, stopId, kind, method });
    // The key omits the route, so that a student is absent in both directions.
    if (isSampled(ABSENT_RATE, 'absent', date, studentId)) {
      addConfirm('absent', 'manual');
      return;
    }
    const key = [date, route.name, studentId];
    if (isSampled(UNRECORDED_RATE, 'unrecorded', key)) return;
    if (isSampled(UNDO_RATE, 'undo', key)) {
      addOp('void', { confirmationId: addConfirm('absent', 'manual').id });
    }
    const method = isSampled(MANUAL_RATE, 'manual', key) ? 'manual' : 'scan';
    addConfirm(getPresentKind(route.type), method);
  }

  addOp('start_service');
  for (const stop of route.stops) {
    clockMs = Math.max(clockMs, getScheduledMs(stop));
    if (stop.order > 1) addOp('set_stop', { stopOrder: stop.order });
    for (const studentId of stop.studentIds) addStudentOps(studentId, stop.id);
  }
  clockMs += MS_TO_AND_FROM_DEPOT;
  addOp('end_service', { busChecked: !isSampled(UNCHECKED_BUS_RATE, date, route.name) });
  return ops;
}
