import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

test.beforeEach(async ({ runningApp: app, district }) => {
  await app.blockApi();
  await app.applyStudentAction(district.students[0], 'Confirm');
  await expect(app.getSyncBadge()).toContainText('1 unsent');
});

async function expireSession({ app, backend }) {
  await backend.office.expireSessions();
  await app.unblockApi();
  await app.returnToForeground();
  await app.getAlert('Sign in to sync').waitFor();
}

test('the badge says how many changes wait, since when and why', async ({ app }) => {
  await app.getSyncBadge().click();

  await expect(app.getDialog()).toContainText(
    /1 change not sent yet.*Waiting sinceFri, Jan 8, 07:1\d.*No connection/,
  );
});

test('Sync now sends the queue', async ({ app }) => {
  await app.unblockApi();
  await app.forceSync();

  await expect(app.getDialog()).toContainText('Everything has been sent');
});

test('an unsent confirmation survives a restart without the server', async ({ app, page }) => {
  await page.reload();

  await expect(app.getRow('Ana Abara')).toContainText(/Confirmed.*Not sent yet/);
});

test('stored values hold no name, phone number or token', async ({ page }) => {
  const entries = await page.evaluate(() => Object.entries(localStorage));
  const { token } = JSON.parse(entries.find(([key]) => key.endsWith('.session'))[1]);
  const storedText = entries
    .filter(([key]) => !key.startsWith('secure-store:'))
    .flatMap(([key, value]) => [
      key,
      value,
      Buffer.from(value.replace('v1:', ''), 'base64').toString(),
    ])
    .join('\n');

  expect(storedText).toContain('/op/');
  for (const secret of ['Abara', 'Marta Reyes', '6175550100', 'test-qr-token', token]) {
    expect(storedText).not.toContain(secret);
  }
});

test('an expired session holds the queue until the monitor signs in again', async ({
  app,
  backend,
  district,
}) => {
  await expireSession({ app, backend });
  await app.applyStudentAction(district.students[1], 'Confirm');
  await app.getRow('Sign in to sync').click();
  await app.submitCredentials(district.monitors[0]);

  await expect(app.getTally('2 Confirmed')).toBeVisible();
  await expect.poll(backend.listConfirmations).toHaveLength(2);
});

test("another monitor sees a notice, and none of the first monitor's data", async ({
  app,
  backend,
  district,
  page,
}) => {
  await expireSession({ app, backend });
  await app.getRow('Sign in to sync').click();
  await app.submitCredentials(district.monitors[1]);

  await expect(app.getRow('Summit AM')).toBeVisible();
  await expect(app.getText('1 unsent change from an earlier sign-in')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Harbor|Abara/);
});

test('a disabled account is signed out and keeps its unsent changes', async ({
  app,
  backend,
  district,
}) => {
  await backend.office.setMonitorActive(district.monitors[0].id, false);
  await app.unblockApi();
  await app.returnToForeground();

  await expect(app.getAlert('Account disabled')).toBeVisible();
  await expect(app.getText('1 unsent change from an earlier sign-in')).toBeVisible();
});

test('History names a rejection after the service was reassigned', async ({
  app,
  backend,
  district,
}) => {
  await backend.office.reassignService(district.services[0].id, district.monitors[1].id);
  await app.unblockApi();
  await app.returnToForeground();
  await expect(app.getAlert('Harbor AM: 1 change not accepted')).toBeVisible();

  await app.pressButton('Back to Today');
  await app.openRecord('No longer yours');
  await expect(app.getText('Ana Abara')).toBeVisible();
  await expect(app.getText(/Recorded 07:1\d, not accepted\. The service was given/)).toBeVisible();
});

test('sign-out warns with the count and can be cancelled', async ({ app }) => {
  await app.pressButton('Back');
  await app.signOut();
  await expect(app.getDialog()).toContainText('1 change not sent yet');

  await app.pressDialogButton('Stay signed in');
  await expect(app.getSyncBadge()).toContainText('1 unsent');
});

test('a confirmed sign-out leaves no data on the phone', async ({ app, page }) => {
  await app.pressButton('Back');
  await app.signOut();
  await app.pressDialogButton('Sign out and lose changes');

  await expect(app.getButton('Sign in')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['preview-device-id']);
});
