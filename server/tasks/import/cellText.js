// Soft hyphen, zero-width space, direction marks, word joiner and BOM: artefacts of copy and paste.
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

// The two notations that keep digits as text in a spreadsheet: ="007" and '007.
const TEXT_GUARD_PATTERN = /^="([^"]*)"$|^'([+-]?\d[\d ().,:/-]*)$/;

// ASCII words with single spaces. Most cells match, and skip the slower replacements.
const PLAIN_PATTERN = /^[\w+.:-]{1,50}( [\w+.:-]{1,50}){0,9}$/;

/** Returns `text` in NFC, without invisible characters and with single spaces between words. */
export function cleanText(text) {
  return text.replace(INVISIBLE_PATTERN, '').replace(/\s+/g, ' ').trim().normalize();
}

/** Returns the value that a spreadsheet displays for the CSV cell `cell`. */
export function cleanCell(cell) {
  if (PLAIN_PATTERN.test(cell)) return cell;
  return cleanText(cell).replace(TEXT_GUARD_PATTERN, '$1$2').trim();
}

/** Returns the key under which names that differ only in letter case or spacing are equal. */
export function getNameKey(name) {
  return cleanText(name).toLowerCase();
}
