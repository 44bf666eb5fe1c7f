import { defineStatement } from './statement.js';

/** Defines `(client, rows)`, which passes `rows` as JSON in $1 and skips an empty list. */
function defineBulkWrite(name, text) {
  const executeStatement = defineStatement(name, text);
  return async (client, rows) => {
    if (rows.length > 0) await executeStatement(client, [JSON.stringify(rows)]);
  };
}

const insertLedgerEntries = defineBulkWrite(
  'insert_ledger_entries',
  `insert into op_ledger (monitor_id, id, type, created_at, received_at, payload, reason, device_id)
   select * from jsonb_to_recordset($1) as entry ("monitorId" uuid, id uuid, type text,
     "createdAt" timestamptz, "receivedAt" timestamptz, payload jsonb, reason text, "deviceId" text)`,
);

const insertConfirmations = defineBulkWrite(
  'insert_confirmations',
  `insert into confirmations (service_id, id, student_id, monitor_id, stop_id, stop_name, kind,
     method, confirmed_at, device_id, voided)
   select * from jsonb_to_recordset($1) as confirmation ("serviceId" uuid, id uuid,
     "studentId" text, "monitorId" uuid, "stopId" text, "stopName" text, kind text, method text,
     "confirmedAt" timestamptz, "deviceId" text, voided boolean)`,
);

const voidConfirmations = defineBulkWrite(
  'void_confirmations',
  `update confirmations set voided = true
   from jsonb_to_recordset($1) as target ("serviceId" uuid, id uuid)
   where service_id = "serviceId" and confirmations.id = target.id`,
);

const updateServices = defineBulkWrite(
  'update_services',
  `update services set status = updated.status, started_at = "startedAt", ended_at = "endedAt",
     current_stop_order = "currentStopOrder", bus_checked = "busChecked"
   from jsonb_to_recordset($1) as updated (id uuid, status text, "startedAt" timestamptz,
     "endedAt" timestamptz, "currentStopOrder" integer, "busChecked" boolean)
   where services.id = updated.id`,
);

/** Writes `{ ledgerEntries, services, voidedConfirmations, newConfirmations }`. */
export async function writeOpChanges(client, changes) {
  const endedServices = changes.services.filter(({ status }) => status !== 'in_progress');
  const activeServices = changes.services.filter(({ status }) => status === 'in_progress');
  // PostgreSQL checks a partial unique index row by row, so rows leave it before others enter it.
  await updateServices(client, endedServices);
  await updateServices(client, activeServices);
  await voidConfirmations(client, changes.voidedConfirmations);
  await insertConfirmations(client, changes.newConfirmations);
  await insertLedgerEntries(client, changes.ledgerEntries);
}
