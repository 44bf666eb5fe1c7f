import { z } from 'zod';
import { countDaysBetween } from './calendar.js';
import { MAX_RANGE_DAYS } from './limits.js';

export const MAX_LOGIN_LENGTH = 254;
export const MAX_PASSWORD_LENGTH = 256;
const MAX_DEVICE_ID_LENGTH = 128;

// PostgreSQL throws on NUL in a text parameter and on year 0000.
const textSchema = z.string().refine((text) => !text.includes('\0'), 'must not contain NUL');
const dateSchema = z.iso.date().refine((date) => date >= '1970', 'must not be before 1970');

export const credentialsSchema = z.object({
  login: textSchema.trim().toLowerCase().min(1).max(MAX_LOGIN_LENGTH),
  password: textSchema.min(1).max(MAX_PASSWORD_LENGTH),
});

export const loginRequestSchema = credentialsSchema.extend({
  deviceId: z
    .string()
    .max(MAX_DEVICE_ID_LENGTH)
    .regex(/^[\x20-\x7e]+$/, 'must be printable ASCII'),
});

export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => {
    const dayCount = countDaysBetween(from, to) + 1;
    return dayCount >= 1 && dayCount <= MAX_RANGE_DAYS;
  }, `from and to must span 1 to ${MAX_RANGE_DAYS} days`);

export const driverCodeSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z0-9]{3,12}$/, 'must be 3 to 12 letters or digits')
  .toUpperCase();
