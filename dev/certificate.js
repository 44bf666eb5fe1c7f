import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generate } from 'selfsigned';

const DNS_NAME = 2;
const IP_ADDRESS = 7;

/** Generates a self-signed certificate for loopback. Returns PEM strings `{ cert, key }`. */
export async function generateCertificate() {
  const altNames = [
    { type: DNS_NAME, value: 'localhost' },
    { type: IP_ADDRESS, ip: '127.0.0.1' },
  ];
  const pems = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames }],
  });
  return { cert: pems.cert, key: pems.private };
}

/** Writes a new loopback certificate to `directory`. Returns `{ cert, key, certFile, keyFile }`. */
export async function writeCertificate(directory) {
  const { cert, key } = await generateCertificate();
  const certFile = join(directory, 'cert.pem');
  const keyFile = join(directory, 'key.pem');
  await mkdir(directory, { recursive: true });
  await writeFile(certFile, cert);
  await writeFile(keyFile, key, { mode: 0o600 });
  return { cert, key, certFile, keyFile };
}
