import { z } from 'zod';
import {
  insertMonitor,
  replacePassword,
  selectMonitors,
  updateMonitorActive,
} from '../../sql/office/monitors.js';
import { selectOpenServices } from '../../sql/office/services.js';
import { runOfficeTransaction } from '../../sql/office/transactions.js';
import { UserError } from '../../userError.js';
import { createPhoneSchema, nameSchema } from '../import/cellSchemas.js';
import { resetLoginThrottle } from '../loginThrottle.js';
import { parseArgument } from './arguments.js';
import { requireMonitor } from './lookups.js';

const usernameSchema = z
  .string()
  .toLowerCase()
  .regex(
    /^[a-z0-9][a-z0-9._-]{0,63}$/,
    'must be 1 to 64 letters, digits, dots, dashes or underscores, starting with a letter or digit',
  );

const emailSchema = z
  .email({ pattern: z.regexes.unicodeEmail, error: 'is not valid' })
  .toLowerCase();

/** Creates an account. Returns its `{ username, password }`. */
export async function addMonitor(pool, { username, fullName, email, phone, phoneRegion }) {
  const monitor = {
    username: parseArgument('The username', username, usernameSchema),
    fullName: parseArgument('The name', fullName, nameSchema),
    email: email ? parseArgument('The e-mail address', email, emailSchema) : null,
    phone: phone ? parseArgument('The number', phone, createPhoneSchema(phoneRegion)) : null,
  };
  try {
    return { username: monitor.username, password: await insertMonitor(pool, monitor) };
  } catch (error) {
    if (error.constraint === 'auth_users_username_key') {
      throw new UserError(`Another monitor has the username ${monitor.username}.`);
    }
    if (error.constraint === 'auth_users_email_key') {
      throw new UserError(`Another monitor has the e-mail address ${monitor.email}.`);
    }
    throw error;
  }
}

/** Deletes the failed logins that are counted under the account's username and e-mail address. */
export async function clearLoginFailures(client, { username, email }) {
  for (const login of [username, email].filter(Boolean)) await resetLoginThrottle(client, login);
}

/** Generates and returns a new password, ends all sessions and lifts any login throttling. */
export function resetPassword(pool, username) {
  return runOfficeTransaction(pool, async (client) => {
    const monitor = await requireMonitor(client, username);
    await clearLoginFailures(client, monitor);
    return replacePassword(client, monitor.id);
  });
}

/** Disables an account. Returns `{ count, firstDate }` of its services that need a monitor. */
export function disableMonitor(pool, username, today) {
  return runOfficeTransaction(pool, async (client) => {
    const { id } = await requireMonitor(client, username);
    await updateMonitorActive(client, id, false);
    return selectOpenServices(client, id, today);
  });
}

export function enableMonitor(pool, username) {
  return runOfficeTransaction(pool, async (client) => {
    const { id } = await requireMonitor(client, username);
    await updateMonitorActive(client, id, true);
  });
}

/** Lists the accounts that have a login, by username. */
export function listMonitors(pool) {
  return selectMonitors(pool);
}
