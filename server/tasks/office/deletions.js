import { blankMonitor, selectDeletionRequests } from '../../sql/office/deletions.js';
import { selectOpenServices } from '../../sql/office/services.js';
import { runOfficeTransaction } from '../../sql/office/transactions.js';
import { UserError } from '../../userError.js';
import { quoteValue } from '../import/faultList.js';
import { clearLoginFailures } from './monitors.js';

export function listDeletionRequests(pool) {
  return selectDeletionRequests(pool);
}

/**
 * Removes the requester's personal data and disables the account.
 * Returns `{ count, firstDate }` of the account's services that need a monitor.
 */
export function completeDeletionRequest(pool, requestId, today) {
  return runOfficeTransaction(pool, async (client) => {
    const requests = await selectDeletionRequests(client);
    const request = requests.find(({ id }) => id === requestId.trim().toLowerCase());
    if (request?.status !== 'open') {
      throw new UserError(
        `No open request has the id ${quoteValue(requestId)}. See "deletions list".`,
      );
    }
    await clearLoginFailures(client, request);
    await blankMonitor(client, request.monitorId);
    return selectOpenServices(client, request.monitorId, today);
  });
}
