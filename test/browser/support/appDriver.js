/** Wraps a Playwright page in the steps that a monitor takes. */
export function createAppDriver(page, previewUrl) {
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getDialog = () => page.getByRole('dialog');
  const getRow = (text) => page.getByRole('button').filter({ hasText: text });
  const pressButton = (name) => getButton(name).click();
  const pressDialogButton = (name) =>
    getDialog().getByRole('button', { name, exact: true }).click();

  async function submitCredentials({ username, password }) {
    await page.getByLabel('Username or e-mail').fill(username);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await pressButton('Sign in');
  }

  return {
    getButton,
    getDialog,
    getRow,
    pressButton,
    pressDialogButton,
    submitCredentials,
    getText: (text) => page.getByText(text).filter({ visible: true }),
    getAlert: (text) => page.getByRole('alert').filter({ hasText: text }),
    getTally: (name) => page.getByRole('group', { name, exact: true }),
    getSyncBadge: () => page.getByRole('button', { name: /^Sync status/ }),
    openPath: (path) => page.goto(`${previewUrl}${path}`),
    openTab: (name) => page.getByRole('tab', { name }).click(),

    /** With `hasWebcam` false, the viewfinder is the card picker, whose buttons report reads. */
    async signIn(monitor, { hasWebcam = false } = {}) {
      await page.goto(hasWebcam ? previewUrl : `${previewUrl}/?no-webcam`);
      await submitCredentials(monitor);
      await page.getByRole('heading', { name: 'Today' }).waitFor();
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' });
    },

    async startService(routeName) {
      await getRow(routeName).click();
      await pressButton('Start service');
      await getButton('Scan').waitFor();
    },

    /** Opens the student's sheet and presses `Confirm`, `Mark absent`, `Undo` or `Contact`. */
    async applyStudentAction(student, actionName) {
      await getRow(student.fullName).click();
      await pressDialogButton(actionName);
    },

    async endService() {
      await pressButton('End service');
      await pressDialogButton('End service');
      await getButton('Done').waitFor();
    },

    selectScope: (name) => page.getByRole('radio', { name }).click(),

    /** Reports one read of a card through the card picker. */
    scanCard: (name) => getButton(name).dispatchEvent('click'),

    /** Reports reads of the cards in turn, 30 times a second, until the scanner closes. */
    async holdCard(...names) {
      const buttons = await Promise.all(names.map((name) => getButton(name).elementHandle()));
      await page.evaluate((elements) => {
        let readCount = 0;
        setInterval(() => elements[readCount++ % elements.length].click(), 1000 / 30);
      }, buttons);
    },

    async signOut() {
      await page.getByRole('tab', { name: 'Settings' }).click();
      await pressButton('Sign out');
      await pressDialogButton('Sign out');
    },

    async openRecord(cardText) {
      await page.getByRole('tab', { name: 'History' }).click();
      await getRow(cardText).click();
    },

    async forceSync() {
      await page.getByRole('button', { name: /^Sync status/ }).click();
      await pressDialogButton('Sync now');
    },

    async searchRoutes(driverCode) {
      await page.getByRole('textbox', { name: 'Driver code' }).fill(driverCode);
      await pressButton('Search');
    },

    /** Sends the event that React Native Web reports as a return to the foreground. */
    returnToForeground: () =>
      page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),

    /** Fails every API call while the app's own files still load, as they do on a phone. */
    blockApi: () => page.route('**/api/**', (route) => route.abort()),
    unblockApi: () => page.unroute('**/api/**'),
  };
}
