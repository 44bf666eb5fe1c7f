import { expect } from '@playwright/test';

async function signIn({ app, district }) {
  await app.signIn(district.monitors[0]);
}

async function startService(context, routeName = 'Harbor AM') {
  await signIn(context);
  await context.app.startService(routeName);
  await expect(context.app.getSyncBadge()).toContainText('All sent');
}

async function recordPartlyOffline(context) {
  const { app, district } = context;
  await startService(context);
  await app.applyStudentAction(district.students[0], 'Confirm');
  await expect(app.getRow(district.students[0].fullName)).toContainText('Sent');
  await app.blockApi();
  await app.applyStudentAction(district.students[2], 'Mark absent');
}

async function recordRejection(context) {
  const { app, backend, district } = context;
  await startService(context);
  await backend.office.removeRider(district.routes[0].id, district.students[0].id);
  await app.applyStudentAction(district.students[0], 'Confirm');
  await app.getAlert('not accepted').waitFor();
}

async function scanCard(context, cardName, routeName) {
  await startService(context, routeName);
  await context.app.pressButton('Scan');
  await context.app.holdCard(cardName);
  await context.app.getAlert('').first().waitFor();
}

async function searchRoutes(context, driverCode) {
  await signIn(context);
  await context.app.openTab('Search');
  await context.app.searchRoutes(driverCode);
}

/** The steps that reach each screen and state, given `{ app, backend, district }`. */
export const SCREEN_STATES = {
  async 'sign-in'({ app }) {
    await app.openPath('/');
    await app.submitCredentials({ username: 'nobody', password: 'wrong' });
    await app.getAlert('Wrong credentials').waitFor();
  },
  today: signIn,
  async 'today-empty'(context) {
    await signIn(context);
    await context.app.pressButton('Next day');
  },
  async 'today-expired'(context) {
    await startService(context);
    await context.backend.office.expireSessions();
    await context.app.pressButton('Next');
    await context.app.pressButton('Back');
    await context.app.getAlert('Sign in to sync').waitFor();
  },
  async 'service-detail'(context) {
    await signIn(context);
    await context.app.getRow('Harbor PM').click();
  },
  'active-service': recordPartlyOffline,
  async 'active-service-map'(context) {
    await startService(context, 'Harbor PM');
    await context.app.pressButton('Enlarge map');
    await context.app.getButton('End service').scrollIntoViewIfNeeded();
  },
  'active-service-rejection': recordRejection,
  async 'name-search'(context) {
    await startService(context);
    await context.app.pressButton('Find a student');
  },
  async 'student-sheet'(context) {
    await startService(context, 'Harbor PM');
    await context.app.selectScope('All students');
    await context.app.getRow(context.district.students[3].fullName).click();
    await context.app.getButton('Confirm').click({ trial: true });
  },
  async 'sync-dialog'(context) {
    await recordPartlyOffline(context);
    await context.app.getSyncBadge().click();
  },
  async 'end-dialog'(context) {
    await recordPartlyOffline(context);
    await context.app.pressButton('End service');
  },
  async 'ended-service'(context) {
    await recordPartlyOffline(context);
    await context.app.endService();
  },
  'scanner-green': (context) => scanCard(context, 'Ana Abara'),
  'scanner-red': (context) => scanCard(context, 'A stranger’s card'),
  'scanner-wrong-stop': (context) => scanCard(context, 'Dev Dunne', 'Harbor PM'),
  async 'scanner-denied'({ app, district }) {
    await app.signIn(district.monitors[0], { hasWebcam: true });
    await app.startService('Harbor AM');
    await app.pressButton('Scan');
    await app.getButton('Open settings').waitFor();
  },
  'search-results': (context) => searchRoutes(context, 'ab12'),
  'search-invalid': (context) => searchRoutes(context, 'a'),
  async 'search-read-only'(context) {
    await searchRoutes(context, 'cd34');
    await context.app.getRow('Summit AM').click();
  },
  async 'history-empty'(context) {
    await signIn(context);
    await context.app.openTab('History');
  },
  async history(context) {
    await recordRejection(context);
    await context.app.pressButton('Back');
    await context.app.openTab('History');
  },
  async 'service-record'(context) {
    const { app, district } = context;
    await recordRejection(context);
    await app.applyStudentAction(district.students[2], 'Mark absent');
    await app.applyStudentAction(district.students[2], 'Confirm');
    await app.endService();
    await app.pressButton('View record');
  },
  async contact(context) {
    await startService(context);
    await context.app.applyStudentAction(context.district.students[1], 'Contact');
  },
  async settings(context) {
    await signIn(context);
    await context.app.openTab('Settings');
  },
  async 'deletion-dialog'(context) {
    await SCREEN_STATES.settings(context);
    await context.app.pressButton('Request data deletion');
  },
  async 'sign-out-warning'(context) {
    await recordPartlyOffline(context);
    await context.app.pressButton('Back');
    await context.app.signOut();
    await context.app.getButton('Stay signed in').waitFor();
  },
  async 'missing-service'(context) {
    await signIn(context);
    await context.app.openPath('/service/unknown');
    await context.app.getButton('Back to Today').waitFor();
  },
};
