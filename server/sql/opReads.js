import { CONFIRMATION_COLUMNS, SERVICE_COLUMNS } from './columns.js';
import { runTransaction } from './pool.js';
import { defineStatement, toJsonArray } from './statement.js';

const CANONICAL_UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const LOCK_NOT_AVAILABLE = '55P03';

export function isLockTimeout(error) {
  return error.code === LOCK_NOT_AVAILABLE;
}

/** Runs `callback(client)` in a transaction that fails if a lock wait exceeds `lockTimeoutMs`. */
export function runOpTransaction(pool, lockTimeoutMs, callback) {
  // Under read committed, a statement that follows a lock wait sees the lock holder's writes.
  const beginStatement = `begin isolation level read committed;
    set local lock_timeout = ${lockTimeoutMs}`;
  return runTransaction(pool, callback, beginStatement);
}

// The from clause runs before the select list, so monitors are locked first, then services, each
// in a fixed order. Monitors take advisory locks, which write nothing and do not block the office.
const selectLockedServiceIds = defineStatement(
  'select_locked_service_ids',
  `select array(
     select id::text from services where id = any ($2) and monitor_id = any ($1)
     order by services.id for no key update) as ids
   from (
     select count(pg_advisory_xact_lock(uuid_hash_extended(monitor_id, 0))) as lock_count
     from unnest($1::uuid[]) as monitor_id
   ) as monitor_locks
   where lock_count > 0`,
);

/**
 * Locks the monitors, and those of `serviceIds` that are assigned to one of them, until the
 * transaction ends. Returns the ids of the locked services.
 */
export async function lockMonitorsAndServices(client, monitorIds, serviceIds) {
  const uuids = serviceIds.filter((serviceId) => CANONICAL_UUID_PATTERN.test(serviceId));
  const [{ ids }] = await selectLockedServiceIds(client, [monitorIds.toSorted(), uuids]);
  return ids;
}

const NAMED_SERVICES = `select ${SERVICE_COLUMNS} from services where id = any ($2)`;

const STORED_VERDICTS = `
  select monitor_id as "monitorId", id, reason
  from unnest($3::uuid[], $4::uuid[]) as op (monitor_id, id) join op_ledger using (monitor_id, id)`;

const NAMED_CONFIRMATIONS = `
  select ${CONFIRMATION_COLUMNS} from confirmations
  where service_id = any ($2)
    and (student_id in (select unnest($5::text[])) or id in (select unnest($4 || $6::uuid[])))`;

const selectOpContext = defineStatement(
  'select_op_context',
  `select ${toJsonArray(NAMED_SERVICES)} as services,
     ${toJsonArray(STORED_VERDICTS)} as verdicts,
     ${toJsonArray(NAMED_CONFIRMATIONS)} as confirmations,
     coalesce(json_object_agg(monitor_id, id), '{}') as "activeServiceIdsByMonitorId"
   from services where monitor_id = any ($1) and status = 'in_progress'`,
);

/**
 * Reads the rows that `ops` (`{ monitorId, op }`) name in the locked services.
 * Returns `{ services, activeServiceIdsByMonitorId, verdicts, confirmations }`.
 */
export async function readOpContext(client, { monitorIds, serviceIds, ops }) {
  const [context] = await selectOpContext(client, [
    monitorIds,
    serviceIds,
    ops.map(({ monitorId }) => monitorId),
    ops.map(({ op }) => op.id),
    ops.map(({ op }) => op.payload.studentId).filter(Boolean),
    ops.map(({ op }) => op.payload.confirmationId).filter(Boolean),
  ]);
  return context;
}
