import { expect } from '@playwright/test';
import { addDays } from '../../domain/calendar.js';
import { test, TODAY } from './support/fixtures.js';

test.use({ districtOptions: { extraServices: [{ date: addDays(TODAY, 1) }] } });

test('Service detail lists the stops, the driver code and the vehicle', async ({
  signedInApp: app,
  page,
}) => {
  await app.getRow('Harbor AM').click();

  await expect(page.getByRole('listitem')).toHaveText([
    '1Birch Lane3 students07:10',
    '2Canal Bridge2 students07:15',
    '3Foundry Square2 students07:20',
    '4Quarry Road1 student07:25',
  ]);
  await expect(page.getByRole('main')).toContainText(/Driver codeAB12.*VehicleBus 14/);
});

test('the date selector stops seven days from today', async ({ signedInApp: app }) => {
  for (let pressCount = 0; pressCount < 7; pressCount += 1) await app.pressButton('Previous day');

  await expect(app.getText('Fri, Jan 1')).toBeVisible();
  await expect(app.getButton('Previous day')).toBeDisabled();
});

test('a day that was never downloaded says so', async ({ app, district, page }) => {
  await page.route('**/api/assignments*', (route) => route.abort());
  await app.signIn(district.monitors[0]);

  await expect(app.getText('This day has not been downloaded')).toBeVisible();
  await expect(app.getText('No services assigned')).toBeHidden();
});

test('the service in progress is pinned on every day', async ({ runningApp: app }) => {
  await app.pressButton('Back');
  await app.pressButton('Previous day');
  await app.pressButton('Continue');

  await expect(app.getButton('Scan')).toBeVisible();
});

test('a second Start is blocked and links to the current service', async ({
  runningApp: app,
  page,
}) => {
  await app.pressButton('Back');
  await app.getRow('Harbor PM').click();
  await app.pressButton('Start service');
  await expect(app.getDialog()).toContainText('Finish the current service first');

  await app.pressDialogButton('Go to current service');
  await expect(page.getByRole('heading', { name: 'Harbor AM' })).toBeVisible();
});

test("starting another day's service asks first and names the date", async ({
  signedInApp: app,
}) => {
  await app.pressButton('Next day');
  await app.getRow('Harbor AM').click();
  await app.pressButton('Start service');
  await expect(app.getDialog()).toContainText('Saturday, January 9');

  await app.pressDialogButton('Start anyway');
  await expect(app.getButton('Scan')).toBeVisible();
});

test('a route without stops cannot start', async ({ app, backend, district }) => {
  const [route] = district.routes;
  for (const stop of route.stops) await backend.office.removeStop(route.id, stop.id);
  await app.signIn(district.monitors[0]);
  await app.getRow('Harbor AM').click();

  await expect(app.getText('This route has no stops')).toBeVisible();
  await expect(app.getButton('Start service')).toBeDisabled();
});

test("the notifier reports the cancellation of one of today's services", async ({
  signedInApp: app,
  backend,
  district,
}) => {
  await backend.office.cancelService(district.services[1].id);
  await app.returnToForeground();

  await expect(app.getAlert('Service cancelled today: Harbor PM')).toBeVisible();
});
