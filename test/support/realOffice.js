import { randomUUID } from 'node:crypto';
import { applyServiceDefaults } from '../../dev/fakeApi/store.js';
import { insertRows } from './districtLoader.js';

/** Creates the edits that an administrator makes in the database console. */
export function createRealOffice(pool) {
  async function changeRows(statement, ...values) {
    const { rowCount } = await pool.query(statement, values);
    return rowCount > 0;
  }

  return {
    /** Adds `{ routeId, monitorId, date }`, with any other service fields. Returns the service. */
    async addService(fields) {
      const service = applyServiceDefaults({ id: randomUUID(), ...fields });
      await insertRows(pool, 'services', [service]);
      return service;
    },

    /** Returns false, and changes nothing, if the service is completed. */
    cancelService: (serviceId) =>
      changeRows(
        `update services set status = 'cancelled' where id = $1 and status <> 'completed'`,
        serviceId,
      ),

    /** Returns false if the service has ended, or would be the monitor's second in progress. */
    reassignService: (serviceId, monitorId) =>
      changeRows(
        `update services set monitor_id = $2
         where id = $1 and (status = 'scheduled' or status = 'in_progress' and not exists (
           select from services where monitor_id = $2 and status = 'in_progress'))`,
        serviceId,
        monitorId,
      ),

    addRider: (routeId, studentId, stopId) =>
      changeRows(
        'insert into route_students values ($1, $2, $3) on conflict do nothing',
        routeId,
        studentId,
        stopId,
      ),

    removeRider: (routeId, studentId) =>
      changeRows(
        'delete from route_students where route_id = $1 and student_id = $2',
        routeId,
        studentId,
      ),

    /** Removes the stop together with its riders. */
    async removeStop(routeId, stopId) {
      await changeRows('delete from route_students where stop_id = $1', stopId);
      await changeRows('delete from stops where route_id = $1 and id = $2', routeId, stopId);
    },

    setStudentActive: (studentId, isActive) =>
      changeRows('update students set active = $2 where id = $1', studentId, isActive),

    setQrToken: (studentId, qrToken) =>
      changeRows('update students set qr_token = $2 where id = $1', studentId, qrToken),

    setMonitorActive: (monitorId, isActive) =>
      changeRows('update monitors set active = $2 where id = $1', monitorId, isActive),

    /** Expires the sessions of `monitorId`, or all sessions if it is omitted. */
    expireSessions: (monitorId) =>
      changeRows(
        `update sessions set last_used_at = 'epoch' where monitor_id = coalesce($1, monitor_id)`,
        monitorId,
      ),
  };
}
