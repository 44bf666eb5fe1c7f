import assert from 'node:assert/strict';
import { addDays } from '../../domain/calendar.js';
import { assertError, TODAY } from '../support/apiFixture.js';
import { testContract } from './backends.js';

testContract("another monitor's route has counts but no students", async (fixture) => {
  const { caller, otherService } = fixture;
  const { body } = await caller.searchRoutes('cd34');
  assert.deepEqual(body.routes, [
    {
      id: otherService.route.id,
      name: 'Summit AM',
      type: 'pickup',
      schoolName: 'Alder Street School',
      driverCode: 'CD34',
      stops: [
        { order: 1, name: 'Birch Lane', scheduledTime: '07:10', studentCount: 3 },
        { order: 2, name: 'Canal Bridge', scheduledTime: '07:15', studentCount: 1 },
        { order: 3, name: 'Foundry Square', scheduledTime: '07:20', studentCount: 0 },
        { order: 4, name: 'Quarry Road', scheduledTime: '07:25', studentCount: 0 },
      ],
      services: [
        {
          id: otherService.id,
          date: TODAY,
          status: 'scheduled',
          vehicleLabel: 'Bus 31',
          assignedToMe: false,
        },
      ],
    },
  ]);
});

testContract("search lists all of the driver's routes by name", async ({ caller }) => {
  const { routes } = (await caller.searchRoutes('AB12')).body;
  assert.deepEqual(
    routes.map(({ name, services }) => [name, services[0].assignedToMe]),
    [
      ['Harbor AM', true],
      ['Harbor PM', true],
    ],
  );
});

testContract(
  'search lists services within 7 days of today',
  async ({ caller }) => {
    const [route] = (await caller.searchRoutes('AB12')).body.routes;
    const dates = route.services.map((service) => service.date);
    assert.deepEqual(dates, [addDays(TODAY, -7), TODAY, addDays(TODAY, 7)]);
  },
  { extraServices: [-8, -7, 7, 8].map((dayOffset) => ({ date: addDays(TODAY, dayOffset) })) },
);

testContract('a prefix of a driver code matches nothing', async ({ caller }) => {
  assert.deepEqual((await caller.searchRoutes('AB1')).body, { routes: [] });
});

testContract('a malformed driver code is a bad request', async ({ caller }) => {
  for (const driverCode of ['', 'AB', 'AB%', 'A'.repeat(13)]) {
    assertError(await caller.searchRoutes(driverCode), 400, 'bad_request');
  }
});
