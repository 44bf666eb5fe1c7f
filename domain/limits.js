export const MAX_OPS_PER_REQUEST = 200;
export const MAX_BODY_BYTES = 256 * 1024;
export const MAX_ID_LENGTH = 64;

/** Maximum number of days, both ends included, in one `/assignments` request. */
export const MAX_RANGE_DAYS = 31;

/** Number of days before and after today that a phone caches. */
export const CACHE_RADIUS_DAYS = 7;

/** Number of days after a service during which its monitor receives QR tokens and guardians. */
export const CONTACT_RETENTION_DAYS = 30;
