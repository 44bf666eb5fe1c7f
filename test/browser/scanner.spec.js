import { expect } from '@playwright/test';
import { GREEN, RED } from './support/colors.js';
import { test } from './support/fixtures.js';

const HOLD_DURATION_MS = 3000;

test.describe('on a pickup', () => {
  test.use({ districtOptions: { studentCount: 60 } });
  test.beforeEach(({ runningApp }) => runningApp.pressButton('Scan'));

  test('a card held in view is one record and stays green', async ({ app, backend, page }) => {
    await app.holdCard('Ana Abara');
    await page.waitForTimeout(HOLD_DURATION_MS);

    await expect(page.getByRole('alert')).toHaveCSS('background-color', GREEN);
    await expect.poll(backend.listConfirmations).toHaveLength(1);
  });

  test('an unknown card held in view is one red warning', async ({ app, backend, page }) => {
    await app.holdCard('A stranger’s card');
    await page.waitForTimeout(HOLD_DURATION_MS);

    await expect(page.getByRole('alert')).toHaveText([/Unknown card/]);
    await expect(page.getByRole('alert')).toHaveCSS('background-color', RED);
    expect(await backend.listConfirmations()).toEqual([]);
  });

  test('two cards that alternate in view are recorded once each', async ({
    app,
    backend,
    page,
  }) => {
    await app.holdCard('Ana Abara', 'Ben Brandt');
    await page.waitForTimeout(HOLD_DURATION_MS);

    await expect(app.getAlert('Already confirmed')).toBeHidden();
    await expect
      .poll(backend.listConfirmations)
      .toMatchObject([{ studentId: '00001' }, { studentId: '00002' }]);
  });

  test('60 cards in a row are recorded with no other input', async ({ app, backend, district }) => {
    for (const student of district.students.slice(0, 60)) await app.scanCard(student.fullName);

    await expect.poll(backend.listConfirmations).toHaveLength(60);
  });

  test('a scan is green while the server hangs', async ({ app, page }) => {
    await page.route('**/api/**', () => {});
    await app.holdCard('Ana Abara');

    await expect(app.getAlert('Ana Abara')).toHaveCSS('background-color', GREEN);
    await expect(app.getSyncBadge()).toContainText('1 unsent');
  });

  test('a failed write is red and says that nothing was saved', async ({ app, page }) => {
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('Storage is full');
      };
    });
    await app.holdCard('Ana Abara');

    await expect(app.getAlert('Nothing was saved')).toHaveCSS('background-color', RED);
    await expect(app.getText('0 of 24 recorded')).toBeVisible();
  });

  test('a red banner stays visible when the next card is read at once', async ({ app, page }) => {
    await app.holdCard('A stranger’s card', 'Ana Abara');

    await expect(page.getByRole('alert')).toHaveText([/Unknown card/, /Ana Abara/]);
  });

  test('a student from another stop gets the current stop and a notice', async ({
    app,
    backend,
  }) => {
    await app.holdCard('Dev Dunne');

    await expect(app.getAlert('Dev Dunne')).toContainText('Assigned stop: Canal Bridge');
    await expect.poll(backend.listConfirmations).toMatchObject([{ stopName: 'Birch Lane' }]);
  });

  test('Undo voids the last scan', async ({ app, backend }) => {
    await app.scanCard('Ana Abara');
    await app.scanCard('Ben Brandt');
    await app.getText('2 of 24 recorded').waitFor();
    await app.pressButton('Undo');

    await expect(app.getText('1 of 24 recorded')).toBeVisible();
    await expect(app.getButton('Undo')).toBeDisabled();
    await expect
      .poll(backend.listConfirmations)
      .toMatchObject([{ voided: false }, { voided: true }]);
  });

  test('Next stop works without leaving the camera', async ({ app, backend }) => {
    await app.pressButton('Next stop');
    await app.scanCard('Dev Dunne');

    await expect.poll(backend.listConfirmations).toMatchObject([{ stopName: 'Canal Bridge' }]);
  });

  test('a green banner turns red when the server rejects the scan', async ({
    app,
    backend,
    district,
  }) => {
    await backend.office.removeRider(district.routes[0].id, district.students[0].id);
    await app.scanCard('Ana Abara');

    await expect(app.getAlert('Ana Abara')).toHaveCSS('background-color', RED);
  });

  test('a cancellation closes the camera and shows the rejected scan', async ({
    app,
    backend,
    district,
  }) => {
    await backend.office.cancelService(district.services[0].id);
    await app.scanCard('Ana Abara');

    await expect(app.getAlert('The office cancelled this service')).toBeVisible();
    await expect(app.getRow('Ana Abara')).toContainText(/Recorded 07:1\d, not accepted/);
  });
});

test('a drop-off at another stop gets a banner of its own', async ({ signedInApp: app, page }) => {
  await app.startService('Harbor PM');
  await app.pressButton('Scan');
  await app.holdCard('Dev Dunne');

  await expect(page.getByRole('alert')).toHaveText([
    /Assigned stop: Canal Bridge/,
    /Dev Dunne.*Dropped off/,
  ]);
});
