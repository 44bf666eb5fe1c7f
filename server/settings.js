import { isSupportedCountry } from 'libphonenumber-js';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { UserError } from './userError.js';

const SETTINGS = {
  DATABASE_URL: {
    schema: z.string().regex(/^postgres(ql)?:\/\//),
    expected: "PostgreSQL's address, such as postgres://tallybus@localhost/tallybus",
  },
  HOST: { schema: z.string().default('127.0.0.1'), expected: 'the address to listen on' },
  PORT: {
    schema: z.coerce.number().int().min(0).max(65535).default(8443),
    expected: 'a port number from 0 to 65535',
  },
  TLS_CERT_FILE: { schema: z.string(), expected: 'the path of a PEM certificate chain' },
  TLS_KEY_FILE: { schema: z.string(), expected: 'the path of a PEM private key' },
  TIME_ZONE: {
    schema: z.string().refine(IANAZone.isValidZone),
    expected: "the company's IANA time zone, such as America/New_York",
  },
  PHONE_REGION: {
    schema: z.string().toUpperCase().refine(isSupportedCountry).optional(),
    expected: 'a two-letter country code, such as US',
  },
};

/** Returns the validated value of the environment variable `name`, or throws a UserError. */
export function readSetting(name, environment = process.env) {
  const { schema, expected } = SETTINGS[name];
  const value = environment[name]?.trim() || undefined;
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  // The message omits the value, because DATABASE_URL may contain a password.
  throw new UserError(`${name} is ${value ? 'not valid' : 'not set'}: set it to ${expected}.`);
}
