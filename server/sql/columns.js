/** Returns SQL that formats a timestamptz column as `Date#toISOString` does, also inside JSON. */
export function formatInstantColumn(columnName) {
  return `to_char(${columnName} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** `routeVersion` is null while the service follows its route, whose revision is `routeRevision`. */
export const SERVICE_COLUMNS = `
  id, route_id as "routeId", route_version as "routeVersion", monitor_id as "monitorId", date,
  status, ${formatInstantColumn('started_at')} as "startedAt",
  ${formatInstantColumn('ended_at')} as "endedAt", current_stop_order as "currentStopOrder",
  vehicle_label as "vehicleLabel", bus_checked as "busChecked",
  (select xmin::text from routes where routes.id = route_id) as "routeRevision"`;

export const CONFIRMATION_COLUMNS = `
  id, service_id as "serviceId", student_id as "studentId", stop_id as "stopId",
  stop_name as "stopName", kind, method, ${formatInstantColumn('confirmed_at')} as "confirmedAt",
  device_id as "deviceId", voided`;
