import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

function listServicePaths({ id }) {
  return ['', '/run', '/scan', '/record'].map((suffix) => `/service/${id}${suffix}`);
}

test.describe('the form', () => {
  test.beforeEach(({ app }) => app.openPath('/'));

  test('empty fields each get an error', async ({ app, page }) => {
    await app.pressButton('Sign in');

    await expect(page.getByRole('alert')).toHaveText([
      'Enter your username or e-mail',
      'Enter your password',
    ]);
  });

  test('an e-mail address signs in, in any letter case', async ({ app, district }) => {
    await app.submitCredentials({ ...district.monitors[0], username: ' MReyes@Example.com' });

    await expect(app.getRow('Harbor AM')).toBeVisible();
  });

  test('offline it says to connect', async ({ app, district }) => {
    await app.blockApi();
    await app.submitCredentials(district.monitors[0]);

    await expect(app.getAlert('Connect to sign in')).toBeVisible();
  });

  test('a disabled account says so', async ({ app, backend, district }) => {
    await backend.office.setMonitorActive(district.monitors[0].id, false);
    await app.submitCredentials(district.monitors[0]);

    await expect(app.getAlert('Account disabled')).toBeVisible();
  });
});

test('signing in after a sign-out opens Today', async ({ signedInApp: app, district }) => {
  await app.signOut();
  await app.submitCredentials(district.monitors[1]);

  await expect(app.getRow('Summit AM')).toBeVisible();
});

test('every link shows only Sign-in while signed out', async ({ app, district, page }) => {
  const paths = ['/search', '/history', '/settings', '/student/00001', '/route/1', '/unknown'];
  for (const path of [...paths, ...listServicePaths(district.services[0])]) {
    await app.openPath(path);
    await expect(page.getByRole('heading'), path).toHaveText('Tallybus');
  }
});

test("links to another monitor's service or student show no data", async ({
  signedInApp: app,
  district,
  page,
}) => {
  const student = district.students.at(-1);
  for (const path of [`/student/${student.id}`, ...listServicePaths(district.services[2])]) {
    await app.openPath(path);
    await expect(app.getText('not available'), path).toBeVisible();
    await expect(page.locator('body')).not.toContainText(new RegExp(`Summit|${student.fullName}`));
  }
});
