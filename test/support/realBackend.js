import { generateCertificate } from '../../dev/certificate.js';
import { buildApp } from '../../server/app.js';
import { CONFIRMATION_COLUMNS, SERVICE_COLUMNS } from '../../server/sql/columns.js';
import { createApiPool } from '../../server/sql/pool.js';
import { createTestDatabase } from './database.js';
import { loadDistrict } from './districtLoader.js';
import { createRealOffice } from './realOffice.js';
import { createTlsFetch } from './tlsFetch.js';

function createTableReaders(pool) {
  const selectRows = async (statement, values) => (await pool.query(statement, values)).rows;
  return {
    /** Lists every judged op. `reason` is null for an accepted one. */
    listLedger: () =>
      selectRows(
        `select id, type, created_at as "createdAt", payload, monitor_id as "monitorId",
           device_id as "deviceId", received_at as "receivedAt", reason
         from op_ledger order by created_at, id, monitor_id`,
      ),
    listConfirmations: () =>
      selectRows(
        `select ${CONFIRMATION_COLUMNS} from confirmations order by service_id, confirmed_at, id`,
      ),
    async getService(id) {
      const [row] = await selectRows(`select ${SERVICE_COLUMNS} from services where id = $1`, [id]);
      if (!row) return null;
      const { routeVersion, routeRevision, ...service } = row;
      return service;
    },
    listDeletionRequests: () =>
      selectRows(
        `select id, monitor_id as "monitorId", created_at as "createdAt", status
         from deletion_requests order by created_at`,
      ),
  };
}

/**
 * Serves a test `database` over TLS on 127.0.0.1; `close` drops it. The returned `pool` is separate
 * from the server's, like a console connection.
 */
export async function serveDatabase(database, { now, timeZone = 'America/New_York', logger }) {
  const tls = await generateCertificate();
  const apiPool = createApiPool(database.url);
  const app = await buildApp({ pool: apiPool, tls, timeZone, now, logger });
  const client = createTlsFetch(tls.cert);

  async function close() {
    await client.close();
    app.server.closeAllConnections();
    await app.close();
    await apiPool.end();
    await database.drop();
  }

  return {
    apiUrl: await app.listen({ host: '127.0.0.1', port: 0 }),
    fetch: client.fetch,
    office: createRealOffice(database.pool),
    ...createTableReaders(database.pool),
    close,
    pool: database.pool,
    databaseUrl: database.url,
    ca: tls.cert,
  };
}

/** Loads `district` into a temporary database and serves it. Takes the options of `serveDatabase`. */
export async function createRealBackend({ district, ...options }) {
  const database = await createTestDatabase();
  try {
    await loadDistrict(database.pool, district);
    return await serveDatabase(database, options);
  } catch (error) {
    await database.drop();
    throw error;
  }
}
