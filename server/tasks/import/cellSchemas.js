import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { MAX_ID_LENGTH } from '../../../domain/limits.js';

// Each message continues a sentence that begins with the quoted value.

const MAX_STOP_ORDER = 999;
const TIME_FORMATS = ['H:mm', 'H:mm:ss', 'H:mm:ss:u', 'h:mma', 'h:mm:ssa', 'ha', "H'h'mm"];

/** Reports `message` from within a zod transform. */
export function rejectValue(context, message) {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

/** Caches the results of `parseText`, for a slow parser of a column whose values repeat. */
export function memoizeParser(parseText) {
  const resultsByText = new Map();
  return (text) => {
    if (!resultsByText.has(text)) resultsByText.set(text, parseText(text));
    return resultsByText.get(text);
  };
}

export function createTextSchema(maxLength) {
  return z
    .string()
    .min(1, 'is empty')
    .max(maxLength, `is longer than ${maxLength} characters. Shorten it`)
    .regex(/^[^\p{Cc}\ufffd]*$/u, 'contains a damaged or control character. Type it again');
}

export const nameSchema = createTextSchema(200);

/** Extends `schema` to refuse a long number that a spreadsheet has rounded, such as 1.23E+11. */
function refuseRoundedNumber(schema) {
  return schema.refine(
    (text) => !/^\d([.,]\d+)?E\+\d+$/i.test(text),
    'was rounded by a spreadsheet. Format the column as text and enter its values again',
  );
}

export const studentIdSchema = refuseRoundedNumber(createTextSchema(MAX_ID_LENGTH)).refine(
  (text) => Buffer.byteLength(text) <= MAX_ID_LENGTH,
  `is longer than ${MAX_ID_LENGTH} bytes. Shorten it`,
);

export const qrTokenSchema = z
  .string()
  .regex(/^[!-~]{16,32}$/, 'must be 16 to 32 characters, without spaces or accents');

export const routeTypeSchema = z
  .string()
  .transform((text) => text.toLowerCase().replace(/[\s_\p{Pd}]/gu, ''))
  .pipe(z.enum(['pickup', 'dropoff'], 'must be pickup or drop-off'));

/** Parses a number with a decimal point or comma. `message` describes what `isAllowed` accepts. */
function createNumberSchema(isAllowed, message) {
  return z.string().transform((text, context) => {
    const plainText = text.replace(',', '.').replace(/^[−–]/, '-');
    const number = /^[\d.e+-]+$/i.test(plainText) ? Number(plainText) : NaN;
    return isAllowed(number) ? number : rejectValue(context, message);
  });
}

export const stopOrderSchema = createNumberSchema(
  (order) => Number.isInteger(order) && order >= 1 && order <= MAX_STOP_ORDER,
  `must be a whole number from 1 to ${MAX_STOP_ORDER}`,
);

export function createCoordinateSchema(maxDegrees) {
  return createNumberSchema(
    (degrees) => Math.abs(degrees) <= maxDegrees,
    `must be decimal degrees from -${maxDegrees} to ${maxDegrees}, such as 42.3601`,
  );
}

const parseTime = memoizeParser((text) => {
  const compactText = text
    .replaceAll(' ', '')
    .replace(/([ap])\.?m\.?$/i, '$1m')
    .replaceAll('.', ':');
  const times = TIME_FORMATS.map((format) =>
    DateTime.fromFormat(compactText, format, { locale: 'en-US', zone: 'utc' }),
  );
  const time = times.find(({ isValid }) => isValid);
  // Luxon reads 15:00 AM as 15:00.
  if (time?.hour >= 12 && /am$/i.test(compactText)) return undefined;
  return time?.toFormat('HH:mm');
});

/** Parses a time of day to `HH:mm`. `0.30` is refused: spreadsheets store 07:12 as that fraction. */
export const timeSchema = z
  .string()
  .refine((text) => !/^0[.,]\d+$/.test(text), 'is a number. Format the column as a time')
  .transform(
    (text, context) =>
      parseTime(text) ?? rejectValue(context, 'is not a time. Write it as 07:05 or 7:05 AM'),
  );

function parsePhone(text, phoneRegion) {
  const phone = parsePhoneNumberFromString(text, { defaultCountry: phoneRegion, extract: false });
  if (phone?.ext) return { fault: 'has an extension, which the app cannot dial. Remove it' };
  if (phone?.isPossible() && z.regexes.e164.test(phone.number)) return { number: phone.number };
  if (phoneRegion || text.startsWith('+')) {
    return { fault: 'is not a possible phone number. Write one number, with its area code' };
  }
  return { fault: 'has no country code. Start it with +, or set PHONE_REGION, such as to US' };
}

/** Parses a phone number to E.164. `phoneRegion` is the country of a number without `+`. */
export function createPhoneSchema(phoneRegion) {
  const parseRegionPhone = memoizeParser((text) => parsePhone(text, phoneRegion));
  return refuseRoundedNumber(z.string()).transform((text, context) => {
    const { number, fault } = parseRegionPhone(text);
    return number ?? rejectValue(context, fault);
  });
}
