import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { readSetting } from './settings.js';
import { UserError } from './userError.js';

function readPemFile(settingName, description, parsePem) {
  const path = readSetting(settingName);
  try {
    const pem = readFileSync(path, 'utf8');
    return { pem, parsed: parsePem(pem) };
  } catch (error) {
    throw new UserError(
      `${settingName} is not valid: cannot read ${description} from ${path} (${error.code}).`,
    );
  }
}

/** Returns `{ cert, key }` from TLS_CERT_FILE and TLS_KEY_FILE, or throws a UserError. */
export function readTlsSettings() {
  const cert = readPemFile('TLS_CERT_FILE', 'a PEM certificate', (pem) => new X509Certificate(pem));
  const key = readPemFile('TLS_KEY_FILE', 'an unencrypted PEM private key', createPrivateKey);
  if (!cert.parsed.checkPrivateKey(key.parsed)) {
    throw new UserError('TLS_KEY_FILE is not valid: it is not the key of TLS_CERT_FILE.');
  }
  return { cert: cert.pem, key: key.pem };
}
