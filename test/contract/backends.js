import { describe, test } from 'node:test';
import { createApiFixture } from '../support/apiFixture.js';
import { createFakeBackend } from '../support/fakeBackend.js';
import { createRealBackend } from '../support/realBackend.js';

const BACKEND_FACTORIES = { 'fake API': createFakeBackend, 'real server': createRealBackend };

/** Defines a test that calls `runTest(fixture)` once for each implementation of the API. */
export function testContract(name, runTest, districtOptions) {
  describe(name, () => {
    for (const [backendName, createBackend] of Object.entries(BACKEND_FACTORIES)) {
      test(backendName, async (testContext) => {
        await runTest(await createApiFixture(testContext, createBackend, districtOptions));
      });
    }
  });
}
