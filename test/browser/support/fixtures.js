import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { getLocalDate } from '../../../domain/calendar.js';
import { findChromium } from '../../support/chromium.js';
import { buildDistrict } from '../../support/district.js';
import { servePreviewBuild } from '../../support/previewBuild.js';
import { createRealBackend } from '../../support/realBackend.js';
import { createAppDriver } from './appDriver.js';
import { writeQrVideo } from './cameraVideo.js';

const TIME_ZONE = 'America/New_York';

// The server's clock starts here in every test, and the app follows the server's clock.
const START_TIME_MS = Date.parse('2027-01-08T07:10:00-05:00');

export const TODAY = getLocalDate(START_TIME_MS, TIME_ZONE);

export const test = baseTest.extend({
  cameraVideoPath: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const directory = await mkdtemp(join(tmpdir(), 'tallybus-camera-'));
      const path = join(directory, 'camera.y4m');
      await writeQrVideo(path, 'not-a-tallybus-token');
      await provide(path);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ cameraVideoPath }, provide) =>
      provide({
        executablePath: findChromium(),
        args: [
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${cameraVideoPath}`,
        ],
      }),
    { scope: 'worker' },
  ],

  districtOptions: [{}, { option: true }],

  district: ({ districtOptions }, provide) =>
    provide(buildDistrict({ today: TODAY, ...districtOptions })),

  async backend({ district }, provide) {
    const offsetMs = START_TIME_MS - Date.now();
    const backend = await createRealBackend({
      district,
      timeZone: TIME_ZONE,
      now: () => Date.now() + offsetMs,
    });
    await provide(backend);
    await backend.close();
  },

  /** Also fails the test if the page throws or contacts another host. */
  async app({ page, backend }, provide) {
    const preview = await servePreviewBuild(backend);
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== preview.url) problems.push(request.url());
    });
    await provide(createAppDriver(page, preview.url));
    await preview.close();
    expect(problems).toEqual([]);
  },

  /** The app, signed in as the first monitor. */
  async signedInApp({ app, district }, provide) {
    await app.signIn(district.monitors[0]);
    await provide(app);
  },

  /** The app on the Active service screen of the pickup, with the Start accepted. */
  async runningApp({ signedInApp }, provide) {
    await signedInApp.startService('Harbor AM');
    await expect(signedInApp.getSyncBadge()).toContainText('All sent');
    await provide(signedInApp);
  },

  /** The URLs that the app hands to other apps. Nothing is opened. */
  openedUrls: [
    async ({ page }, provide) => {
      const urls = [];
      await page.exposeFunction('recordOpenedUrl', (url) => urls.push(url));
      await page.addInitScript(() => {
        window.open = (url) => window.recordOpenedUrl(url);
      });
      await provide(urls);
    },
    { auto: true },
  ],
});
