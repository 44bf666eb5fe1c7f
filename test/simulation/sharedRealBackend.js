import { loadDistrict } from '../support/districtLoader.js';
import { createRealBackend } from '../support/realBackend.js';

const TRUNCATE_STATEMENT =
  'truncate auth_users, monitors, drivers, students, op_ledger, login_failures cascade';

/**
 * Returns `{ createBackend, close }`. Successive histories share one server and database, which is
 * reloaded for each, because creating a database takes longer than a history.
 */
export function createSharedRealBackend() {
  let backend = null;
  let getCurrentTime;

  async function createBackend({ district, now, timeZone }) {
    getCurrentTime = now;
    if (backend) {
      await backend.pool.query(TRUNCATE_STATEMENT);
      await loadDistrict(backend.pool, district);
    } else {
      backend = await createRealBackend({ district, now: () => getCurrentTime(), timeZone });
    }
    return backend;
  }

  return { createBackend, close: async () => backend?.close() };
}
