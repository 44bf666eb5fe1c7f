import { expect } from '@playwright/test';
import { addDays } from '../../domain/calendar.js';
import { test, TODAY } from './support/fixtures.js';

test.describe('search', () => {
  test.beforeEach(({ signedInApp }) => signedInApp.openTab('Search'));

  test('a malformed code gets an error beside the field', async ({ app }) => {
    await app.searchRoutes('a&b=c');

    await expect(app.getAlert('Enter 3 to 12 letters or digits')).toBeVisible();
  });

  test('offline it lists cached routes and says so', async ({ app, context }) => {
    await context.setOffline(true);
    await app.searchRoutes('ab12');

    await expect(
      app.getAlert('Search needs a connection; showing cached routes only'),
    ).toBeVisible();
    await expect(app.getRow('Assigned to you')).toHaveCount(2);
  });

  test("another monitor's service opens read-only, with counts", async ({ app, page }) => {
    await app.searchRoutes('cd34');
    await app.getRow('Summit AM').click();

    await expect(page.getByRole('listitem').first()).toHaveText('1Birch Lane3 students07:10');
    await expect(app.getText('Read-only')).toBeVisible();
    await expect(app.getButton('Start service')).toBeHidden();
  });

  test("the monitor's own service can be started from a result", async ({ app }) => {
    await app.searchRoutes('ab12');
    await app.startService('Harbor AM');

    await expect(app.getText('Stop 1 of 4 · 07:10')).toBeVisible();
  });
});

test.describe('History', () => {
  const extraServices = [1, 10, 120].map((daysAgo) => {
    const date = addDays(TODAY, -daysAgo);
    return {
      date,
      status: 'completed',
      startedAt: `${date}T12:00:00.000Z`,
      endedAt: `${date}T13:00:00.000Z`,
    };
  });
  test.use({ districtOptions: { extraServices } });

  test('older services page in across a long holiday, newest first', async ({
    signedInApp: app,
  }) => {
    await app.openTab('History');

    await expect(app.getRow('8 total')).toHaveText([/Jan 7, 2027/, /Dec 29, 2026/, /Sep 10, 2026/]);
    await expect(app.getText('No older services')).toBeVisible();
  });

  test('offline it shows the cached days and loads the rest later', async ({
    signedInApp: app,
  }) => {
    await app.blockApi();
    await app.openTab('History');
    await expect(app.getAlert('Older services need a connection')).toBeVisible();
    await expect(app.getRow('8 total')).toHaveCount(1);

    await app.unblockApi();
    await app.pressButton('Load older services');
    await expect(app.getRow('Dec 29, 2026')).toBeVisible();
  });

  test('an older service lists its unrecorded students', async ({ signedInApp: app }) => {
    await app.openRecord('Dec 29, 2026');

    await expect(app.getRow('Ana Abara')).toContainText('Not recorded');
  });

  test('a record shows student, stop, time, method and sync state', async ({
    runningApp: app,
    district,
  }) => {
    await app.applyStudentAction(district.students[0], 'Confirm');
    await app.pressButton('Back');
    await app.openRecord('1 confirmed');

    await expect(app.getRow('Ana Abara')).toContainText(
      /Boarded 07:1\d · Manual · Birch Lane.*Sent/,
    );
  });
});

test('a deletion request made offline says that it needs a connection', async ({
  signedInApp: app,
  context,
}) => {
  await context.setOffline(true);
  await app.openTab('Settings');
  await app.pressButton('Request data deletion');
  await app.pressDialogButton('Send request');

  await expect(app.getAlert('needs a connection')).toBeVisible();
  await expect(app.getText('Deletion request sent')).toBeHidden();
});
