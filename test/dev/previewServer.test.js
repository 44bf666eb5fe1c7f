import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { generateCertificate } from '../../dev/certificate.js';
import { buildPreviewServer } from '../../dev/preview/previewServer.js';
import { buildDistrict } from '../support/district.js';
import { createRealBackend } from '../support/realBackend.js';

const backend = await createRealBackend({ district: buildDistrict({ today: '2027-01-08' }) });
after(backend.close);

async function fetchHealthStatus(ca) {
  const server = await buildPreviewServer({ apiUrl: backend.apiUrl, ca });
  const { statusCode } = await server.inject('/api/health');
  await server.close();
  return statusCode;
}

test('the preview forwards API calls over TLS', async () => {
  assert.equal(await fetchHealthStatus(backend.ca), 200);
});

test('the preview refuses an API with another certificate', async () => {
  const { cert } = await generateCertificate();
  assert.equal(await fetchHealthStatus(cert), 500);
});
