import { Buffer } from 'node:buffer';
import { cipher } from '../../support/phone/cipher.js';

// Mirrors the argument checks of expo-crypto's AesCryptoModule.kt and AesCryptoModule.swift.

const NONCE_BYTE_LENGTH = 12;
const TAG_BYTE_LENGTH = 16;

function decodeBinaryInput(input) {
  if (typeof input !== 'string') return Buffer.from(input);
  const bytes = Buffer.from(input, 'base64');
  if (bytes.toString('base64') !== input) throw new Error('input is not padded base64');
  return bytes;
}

class EncryptionKey {
  static async generate() {
    return this.import(await cipher.generateKey(), 'base64');
  }

  static async import(encodedKey, encoding) {
    if (!encoding) throw new Error('encoding is required for a string key');
    const bytes = Buffer.from(encodedKey, encoding);
    return {
      nodeKey: await cipher.importKey(bytes.toString('base64')),
      encoded: async (outputEncoding) => bytes.toString(outputEncoding),
    };
  }
}

class SealedData {
  constructor(bytes) {
    this.bytes = bytes;
  }

  static fromCombined(combined) {
    if (process.env.EXPO_OS === 'android' && typeof combined === 'string') {
      throw new TypeError('combined must be a Uint8Array on Android');
    }
    return new SealedData(decodeBinaryInput(combined));
  }

  static fromParts(nonce, ciphertextWithTag, tagLength = TAG_BYTE_LENGTH) {
    const nonceBytes = decodeBinaryInput(nonce);
    if (nonceBytes.length !== NONCE_BYTE_LENGTH || tagLength !== TAG_BYTE_LENGTH) {
      throw new Error(`Unexpected nonce length ${nonceBytes.length} or tagLength ${tagLength}`);
    }
    return new SealedData(Buffer.concat([nonceBytes, decodeBinaryInput(ciphertextWithTag)]));
  }

  async combined(format) {
    return format === 'base64' ? this.bytes.toString('base64') : new Uint8Array(this.bytes);
  }
}

export const aesModule = {
  EncryptionKey,
  SealedData,

  async encryptAsync(plaintext, key) {
    const combined = await key.nodeKey.encrypt(decodeBinaryInput(plaintext).toString('utf8'));
    return new SealedData(decodeBinaryInput(combined));
  },

  async decryptAsync(sealedData, key) {
    const text = await key.nodeKey.decrypt(await sealedData.combined('base64'));
    return new Uint8Array(Buffer.from(text, 'utf8'));
  },
};
