import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

test.describe('in progress', () => {
  test('the filter switches between this stop and all students', async ({ runningApp: app }) => {
    await expect(app.getRow('Pending')).toHaveCount(3);
    await app.selectScope('All students');
    await expect(app.getRow('Pending')).toHaveCount(8);
  });

  test('part of a name finds a student of any stop, ignoring accents', async ({
    runningApp: app,
    page,
  }) => {
    await app.pressButton('Find a student');
    await page.getByRole('textbox').fill('STROM');

    await expect(app.getRow('Pending')).toHaveText([/Elif Ekström.*Grade 5 · Canal Bridge/]);
  });

  test('rows keep their position when a student is confirmed', async ({
    runningApp: app,
    district,
  }) => {
    const boxBefore = await app.getRow('Chloé Costa').boundingBox();
    await app.blockApi();
    await app.applyStudentAction(district.students[0], 'Confirm');
    await app.getRow('Not sent yet').waitFor();

    expect(await app.getRow('Chloé Costa').boundingBox()).toEqual(boxBefore);
  });

  test('the tally counts confirmed, absent and pending', async ({ runningApp: app, district }) => {
    await app.applyStudentAction(district.students[0], 'Confirm');
    await app.applyStudentAction(district.students[1], 'Mark absent');

    for (const name of ['1 Confirmed', '1 Absent', '6 Pending'])
      await expect(app.getTally(name)).toBeVisible();
  });

  test('a confirmation by hand at another stop names the assigned stop', async ({
    runningApp: app,
    district,
  }) => {
    await app.selectScope('All students');
    await app.applyStudentAction(district.students[3], 'Confirm');

    await expect(app.getAlert('Assigned stop: Canal Bridge')).toBeVisible();
  });

  test('Next moves on and says how many students were not recorded', async ({
    runningApp: app,
  }) => {
    await app.pressButton('Next');

    await expect(app.getAlert('3 students not recorded at Birch Lane')).toBeVisible();
    await expect(app.getText('Stop 2 of 4 · 07:15')).toBeVisible();
  });

  test('Navigate opens the next stop, or the current one at the last stop', async ({
    runningApp: app,
    openedUrls,
  }) => {
    await app.pressButton('Navigate to Canal Bridge');
    for (let pressCount = 0; pressCount < 3; pressCount += 1) await app.pressButton('Next stop');
    await app.pressButton('Navigate to Quarry Road');

    await expect
      .poll(() => openedUrls.map((url) => new URL(url).searchParams.get('destination')))
      .toEqual(['42.310000,-71.090000', '42.330000,-71.010000']);
  });

  test('the map shows the stops without the bus if location is denied', async ({
    runningApp,
    page,
  }) => {
    await runningApp.getButton('Enlarge map').scrollIntoViewIfNeeded();

    await expect(page.getByRole('group', { name: 'Map of 4 stops' })).toContainText('2341');
    await expect(page.getByRole('img', { name: 'Position of the bus' })).toBeHidden();
  });

  test('a contact opens offline', async ({ runningApp: app, context, district }) => {
    await context.setOffline(true);
    await app.applyStudentAction(district.students[0], 'Contact');

    await expect(app.getButton('Call Robin Abara')).toBeVisible();
  });

  test('a student without a guardian says so', async ({ runningApp: app, district }) => {
    await app.selectScope('All students');
    await app.applyStudentAction(district.students[7], 'Contact');

    await expect(app.getText('No guardian on file')).toBeVisible();
  });
});

test.describe('ending', () => {
  test('the dialog names the pending students', async ({ runningApp: app, district }) => {
    await app.applyStudentAction(district.students[0], 'Confirm');
    await app.pressButton('End service');

    await expect(app.getDialog()).toContainText('7 students pendingBen Brandt, Chloé Costa');
  });

  test('the bus walk reaches the server and the record', async ({
    runningApp: app,
    backend,
    district,
    page,
  }) => {
    await app.pressButton('End service');
    await page.getByRole('checkbox', { name: 'I walked the bus: no child is aboard' }).click();
    await app.pressDialogButton('End service');
    await app.pressButton('View record');

    await expect(app.getText('Bus walked: no child aboard')).toBeVisible();
    await expect
      .poll(() => backend.getService(district.services[0].id))
      .toMatchObject({ busChecked: true });
  });

  test('the app says whether everything has been sent', async ({ runningApp: app }) => {
    await app.blockApi();
    await app.endService();
    await expect(app.getAlert('Service ended')).toContainText('1 change not sent yet');

    await app.unblockApi();
    await app.returnToForeground();
    await expect(app.getAlert('Service ended')).toContainText('Everything has been sent');
  });
});

test('the map shows the bus if location is allowed', async ({
  signedInApp: app,
  context,
  page,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 42.305, longitude: -71.094 });
  await app.startService('Harbor AM');

  await expect(page.getByRole('img', { name: 'Position of the bus' })).toBeVisible();
});

test('markup in a name and URL syntax in a student id stay text', async ({
  app,
  backend,
  district,
  page,
}) => {
  const student = { id: 'a/b?c#d%41 é', fullName: '<img src=x onerror=alert(1)>' };
  const [route] = district.routes;
  await backend.pool.query('insert into students (id, full_name) values ($1, $2)', [
    student.id,
    student.fullName,
  ]);
  await backend.office.addRider(route.id, student.id, route.stops[0].id);
  await app.signIn(district.monitors[0]);
  await app.startService('Harbor AM');
  await app.applyStudentAction(student, 'Contact');

  await expect(app.getText('No guardian on file')).toBeVisible();
  await expect(page.getByRole('heading', { name: student.fullName })).toBeVisible();
});
