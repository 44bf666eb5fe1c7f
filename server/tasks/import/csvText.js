import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import { FileRefusedError } from './faultList.js';

const MAX_FILE_MEGABYTES = 100;

function createEncodingError(text) {
  const line = text.slice(0, text.search(/[\0\ufffd]/)).split('\n').length;
  return new FileRefusedError([
    `Line ${line}: the file is not UTF-8 text. Save it as "CSV UTF-8", then import it again.`,
  ]);
}

/** Reads a UTF-8 file within the size limit. Returns its text with LF line ends and no BOM. */
export async function readCsvText(path) {
  const { size } = await stat(path);
  if (size > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new FileRefusedError([
      `It is larger than ${MAX_FILE_MEGABYTES} MB. Split it into smaller files.`,
    ]);
  }
  const bytes = await readFile(path);
  const text = new TextDecoder().decode(bytes).replace(/\r{1,2}\n|\r/g, '\n');
  if (!isUtf8(bytes) || bytes.includes(0)) throw createEncodingError(text);
  return text;
}
