import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callApi, postLogin } from '../support/apiCaller.js';
import { assertError } from '../support/apiFixture.js';
import { startDatabaseProxy } from './databaseProxy.js';
import {
  addServerProcess,
  buildBoardingBatch,
  countStoredRows,
  createServerFixture,
  holdTransaction,
  LOCK_LEDGER_WRITES,
  waitForBlockedConnections,
  waitUntil,
} from './fixtures.js';

async function startProxiedServer(testContext) {
  const fixture = await createServerFixture(testContext);
  const proxy = await startDatabaseProxy(fixture.backend.databaseUrl);
  testContext.after(proxy.close);
  return { ...fixture, proxy, server: await addServerProcess(testContext, fixture, proxy.url) };
}

test('every call gets 503 while the database is unreachable', async (t) => {
  const { proxy, server, monitor, pickup } = await startProxiedServer(t);
  proxy.close();
  const replies = await Promise.all([
    callApi(server, 'GET', '/health'),
    postLogin(server, monitor.username, monitor.password),
    server.caller.getAssignments(),
    server.caller.searchRoutes('AB12'),
    server.caller.postOps([pickup.buildStart()]),
    server.caller.requestDeletion(),
  ]);
  for (const reply of replies) assertError(reply, 503, 'unavailable');
});

const CONNECTION_FAULTS = {
  'the network cuts the connections': ({ proxy }) => proxy.setOnline(false),
  'PostgreSQL terminates the connections': ({ backend }) =>
    backend.pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = 'tallybus-api'`,
    ),
};

for (const [description, cutConnections] of Object.entries(CONNECTION_FAULTS)) {
  test(`a batch gets 503 when ${description}, and a retry stores it once`, async (t) => {
    const fixture = await startProxiedServer(t);
    const { backend, proxy, server } = fixture;
    const ops = buildBoardingBatch(fixture);
    await holdTransaction(backend.pool, LOCK_LEDGER_WRITES, async () => {
      const reply = server.caller.postOps(ops);
      await waitForBlockedConnections(backend.pool);
      await cutConnections(fixture);
      assertError(await reply, 503, 'unavailable');
    });
    assert.deepEqual(await countStoredRows(backend), [0, 0]);

    proxy.setOnline(true);
    await waitUntil(async () => (await callApi(server, 'GET', '/health')).status === 200);
    assert.deepEqual(await server.caller.submitOps(...ops), Array(9).fill('accepted'));
    assert.deepEqual(await countStoredRows(backend), [9, 8]);
  });
}
