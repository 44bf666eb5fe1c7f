import { addMonitor } from '../../server/tasks/office/monitors.js';
import { UserError } from '../../server/userError.js';

/** The last monitor has no routes and serves as a substitute. */
export const DEMO_MONITORS = [
  {
    username: 'rosa',
    password: 'maple-hill',
    fullName: 'Rosa Jiménez',
    email: 'rosa@demo.tallybus.example',
    phone: '+12075550101',
    routeNames: ['Maple Hill AM', 'Maple Hill PM'],
    vehicle: 'Bus 12',
  },
  {
    username: 'theo',
    password: 'harborside',
    fullName: 'Théo Marchand',
    email: 'theo@demo.tallybus.example',
    phone: '+12075550102',
    routeNames: ['Harborside AM', 'Harborside PM'],
    vehicle: 'Bus 34',
  },
  {
    username: 'sam',
    password: 'substitute',
    fullName: 'Sam Adeyemi',
    email: 'sam@demo.tallybus.example',
    phone: '+12075550103',
    routeNames: [],
  },
];

export const DEMO_ROUTE_NAMES = DEMO_MONITORS.flatMap((monitor) => monitor.routeNames);

// Reverts `monitor reset` and `monitor disable`, so that the printed logins always work.
async function restoreLogin(pool, { email, password }) {
  await pool.query(
    `update auth_users set password_hash = hash_password($2)
     where email = $1 and password_hash <> crypt($2, password_hash)`,
    [email, password],
  );
  await pool.query(
    `update monitors set active = true from auth_users
     where auth_users.id = auth_user_id and email = $1 and not active`,
    [email],
  );
}

/** Creates the demo accounts. Throws a UserError if the database has only other accounts. */
export async function saveDemoMonitors(pool) {
  const { rows: accounts } = await pool.query('select email from auth_users');
  const isStored = (monitor) => accounts.some(({ email }) => email === monitor.email);
  if (accounts.length > 0 && !DEMO_MONITORS.some(isStored)) {
    throw new UserError(
      'This database holds accounts but no demo district, so the demo logins were not added: ' +
        'set DATABASE_URL to another database, or unset it.',
    );
  }
  for (const monitor of DEMO_MONITORS) {
    if (!isStored(monitor)) await addMonitor(pool, monitor);
    await restoreLogin(pool, monitor);
  }
}
