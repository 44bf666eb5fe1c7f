import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';
import { doubleTextSize, listClippedTexts, listSeriousViolations } from './support/layoutChecks.js';
import { SCREEN_STATES } from './support/screenStates.js';

// Time for lists and sheets to measure themselves again after a resize.
const RELAYOUT_MS = 400;

test.use({ permissions: ['geolocation'], geolocation: { latitude: 42.305, longitude: -71.094 } });

test.beforeEach(async ({ backend }) => {
  await backend.pool.query(`
    update students set full_name = full_name || '-Wojciechowski de la Cruz Nguyễn' where id = '00002';
    update routes set name = name || ' via Commonwealth Avenue Extension' where name = 'Harbor PM';
    update stops set name = 'Martin Luther King Jr Blvd at Washington St'
    where stop_order = 2 and route_id in (select id from routes where type = 'dropoff')`);
});

for (const [stateName, reachState] of Object.entries(SCREEN_STATES)) {
  // Also saves screenshots to the test's output directory for review.
  test(`${stateName} is accessible and unclipped`, async ({
    page,
    app,
    backend,
    district,
  }, testInfo) => {
    async function checkLayout(variantName) {
      await page.waitForTimeout(RELAYOUT_MS);
      await page.screenshot({ path: testInfo.outputPath(`${variantName}.${stateName}.png`) });
      expect.soft(await listClippedTexts(page), variantName).toEqual([]);
    }

    await reachState({ app, backend, district });
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await checkLayout(colorScheme);
      expect.soft(await listSeriousViolations(page), colorScheme).toEqual([]);
    }
    await page.setViewportSize({ width: 320, height: 640 });
    await checkLayout('narrow');
    await doubleTextSize(page);
    await checkLayout('large-text');
  });
}
