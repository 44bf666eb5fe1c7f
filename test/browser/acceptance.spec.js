import { expect } from '@playwright/test';
import { writeQrVideo } from './support/cameraVideo.js';
import { GREEN, RED } from './support/colors.js';
import { test } from './support/fixtures.js';

test('check 1: wrong credentials are refused, and there is no sign-up', async ({ app, page }) => {
  await app.openPath('/');
  await app.submitCredentials({ username: 'mreyes', password: 'wrong' });

  await expect(app.getAlert('Wrong credentials')).toBeVisible();
  await expect(page.getByText(/sign.?up|register|create.+account/i)).toHaveCount(0);
});

test("check 2: Today lists the day's services, or the empty message", async ({
  signedInApp: app,
}) => {
  await expect(app.getRow('Driver AB12')).toHaveText([
    /Harbor AM.*Pickup.*Scheduled.*07:10.*4 stops/,
    /Harbor PM.*Drop-off.*Scheduled.*15:10.*4 stops/,
  ]);

  await app.pressButton('Next day');
  await expect(app.getText('No services assigned for this day')).toBeVisible();
});

test('check 3: search finds a driver code in any case', async ({ signedInApp: app }) => {
  await app.openTab('Search');
  await app.searchRoutes('ab12');
  await expect(app.getRow('Assigned to you')).toHaveText([/Harbor AM/, /Harbor PM/]);

  await app.searchRoutes('ZZ99');
  await expect(app.getText('No route for this code')).toBeVisible();
});

test('check 4: Start and three times Next reach the last stop', async ({
  runningApp: app,
  backend,
  district,
}) => {
  for (let pressCount = 0; pressCount < 3; pressCount += 1) await app.pressButton('Next stop');

  await expect(app.getText('Stop 4 of 4 · 07:25')).toBeVisible();
  await expect(app.getButton('Next stop')).toBeDisabled();
  await expect
    .poll(() => backend.getService(district.services[0].id))
    .toMatchObject({ status: 'in_progress', currentStopOrder: 4 });
});

test.describe('with a webcam', () => {
  test.beforeEach(async ({ app, district }) => {
    await app.signIn(district.monitors[0], { hasWebcam: true });
    await app.startService('Harbor AM');
  });

  test('check 5: a valid QR code is green once, then already confirmed', async ({
    app,
    backend,
    cameraVideoPath,
    context,
    district,
  }) => {
    const [student] = district.students;
    await context.grantPermissions(['camera']);
    await writeQrVideo(cameraVideoPath, student.qrToken);

    await app.pressButton('Scan');
    await expect(app.getAlert(student.fullName)).toHaveCSS('background-color', GREEN);

    await app.pressButton('List');
    await app.pressButton('Scan');
    await expect(app.getAlert('Already confirmed')).toBeVisible();
    await expect
      .poll(backend.listConfirmations)
      .toMatchObject([{ studentId: student.id, kind: 'boarded', method: 'scan' }]);
  });

  test('check 6: the QR code of a student on another route is red', async ({
    app,
    backend,
    cameraVideoPath,
    context,
    district,
  }) => {
    await context.grantPermissions(['camera']);
    await writeQrVideo(cameraVideoPath, district.students.at(-1).qrToken);

    await app.pressButton('Scan');

    await expect(app.getAlert('Not on this service')).toHaveCSS('background-color', RED);
    await expect(app.getSyncBadge()).toContainText('All sent');
    expect(await backend.listLedger()).toMatchObject([{ type: 'start_service' }]);
  });

  test('check 7: a denied camera offers settings and the manual list', async ({ app }) => {
    await app.pressButton('Scan');

    await expect(app.getText('uses the camera only to read')).toBeVisible();
    await expect(app.getButton('Open settings')).toBeVisible();
    await app.pressButton('Use the manual list');
    await expect(app.getRow('Ana Abara')).toBeVisible();
  });
});

test('check 8: three confirmations made offline sync on reconnect', async ({
  runningApp: app,
  backend,
  context,
  district,
}) => {
  await context.setOffline(true);
  for (const student of district.students.slice(0, 3))
    await app.applyStudentAction(student, 'Confirm');
  await expect(app.getSyncBadge()).toContainText('3 unsent');

  await context.setOffline(false);
  await expect(app.getSyncBadge()).toContainText('All sent');
  expect(await backend.listConfirmations()).toHaveLength(3);
});

test('check 9: Undo voids the confirmation, also in History', async ({
  runningApp: app,
  backend,
  district,
}) => {
  const [student] = district.students;
  await app.applyStudentAction(student, 'Confirm');
  await app.applyStudentAction(student, 'Undo');

  await expect(app.getRow(student.fullName)).toContainText('Pending');
  await expect.poll(backend.listConfirmations).toMatchObject([{ voided: true }]);
  await app.pressButton('Back');
  await app.openRecord('Harbor AM');
  await expect(app.getRow('Voided')).toContainText(student.fullName);
});

test('check 10: End warns of two pending students, then the list is read-only', async ({
  runningApp: app,
  backend,
  district,
}) => {
  await app.selectScope('All students');
  for (const student of district.students.slice(0, 6))
    await app.applyStudentAction(student, 'Confirm');

  await app.pressButton('End service');
  await expect(app.getDialog()).toContainText('2 students pending');
  await app.pressDialogButton('End service');

  await expect
    .poll(() => backend.getService(district.services[0].id))
    .toMatchObject({ status: 'completed' });
  await expect(app.getButton('Scan')).toBeHidden();
  await app.getRow('Gus Greer').click();
  await expect(app.getText('Guardians')).toBeVisible();
  await expect(app.getButton('Confirm')).toBeHidden();
});

test('check 11: History opens a contact with working Call and SMS', async ({
  runningApp: app,
  district,
  openedUrls,
}) => {
  await app.applyStudentAction(district.students[0], 'Confirm');
  await app.endService();
  await app.pressButton('Done');

  await app.openRecord('Harbor AM');
  await app.getRow('Ana Abara').click();
  await app.pressButton('Call Robin Abara');
  await app.pressButton('SMS Robin Abara');

  await expect(app.getText('Mother · +1 617 555 0100')).toBeVisible();
  await expect.poll(() => openedUrls).toEqual(['tel:+16175550100', 'sms:+16175550100']);
});

test('check 12: a deletion request is created and confirmed', async ({
  signedInApp: app,
  backend,
  district,
}) => {
  await app.openTab('Settings');
  await app.pressButton('Request data deletion');
  await app.pressDialogButton('Send request');

  await expect(app.getAlert('Deletion request sent')).toBeVisible();
  expect(await backend.listDeletionRequests()).toMatchObject([
    { monitorId: district.monitors[0].id, status: 'open' },
  ]);
});
