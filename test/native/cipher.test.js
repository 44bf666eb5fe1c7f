import { cipher } from '../../device/cipher.js';
import { cipher as nodeCipher } from '../support/phone/cipher.js';

// The byte lengths cover all three base64 paddings.
const PLAINTEXTS = ['a', 'ab', 'abc', 'Chloé Ibáñez 王 🚌'];

let phoneKey;
let nodeKey;

beforeEach(async () => {
  const encodedKey = await cipher.generateKey();
  phoneKey = await cipher.importKey(encodedKey);
  nodeKey = await nodeCipher.importKey(encodedKey);
});

test.each(PLAINTEXTS)('encrypts "%s" to the format of the sync tests', async (text) => {
  expect(await nodeKey.decrypt(await phoneKey.encrypt(text))).toBe(text);
});

test.each(PLAINTEXTS)('decrypts "%s" from the format of the sync tests', async (text) => {
  expect(await phoneKey.decrypt(await nodeKey.encrypt(text))).toBe(text);
});

test('rejects a ciphertext of another key', async () => {
  const otherKey = await cipher.importKey(await cipher.generateKey());

  await expect(phoneKey.decrypt(await otherKey.encrypt('text'))).rejects.toThrow(/authenticate/);
});
