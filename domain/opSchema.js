import { z } from 'zod';
import { MAX_ID_LENGTH } from './limits.js';

// Control characters and lone surrogates are excluded: PostgreSQL throws on NUL and on the latter.
const idSchema = z
  .string()
  .max(MAX_ID_LENGTH)
  .regex(/^[\u0020-\ud7ff\ue000-\u{10ffff}]+$/u);

const opIdSchema = z.guid().toLowerCase();

const epochMsSchema = z.iso
  .datetime({ offset: true })
  .transform((instant) => Date.parse(instant))
  .pipe(z.number().nonnegative());

const PAYLOAD_SHAPES = {
  start_service: { serviceId: idSchema },
  set_stop: { serviceId: idSchema, stopOrder: z.int32() },
  confirm: {
    serviceId: idSchema,
    studentId: idSchema,
    stopId: idSchema,
    kind: z.enum(['boarded', 'dropped', 'absent']),
    method: z.enum(['scan', 'manual']),
  },
  void: { serviceId: idSchema, confirmationId: opIdSchema },
  end_service: { serviceId: idSchema, busChecked: z.boolean().optional() },
};

export const OP_TYPES = Object.keys(PAYLOAD_SHAPES);

const opSchema = z.discriminatedUnion(
  'type',
  OP_TYPES.map((type) =>
    z.object({
      id: opIdSchema,
      type: z.literal(type),
      createdAt: epochMsSchema,
      payload: z.object(PAYLOAD_SHAPES[type]),
    }),
  ),
);

function pickValidFields(shape, input) {
  const entries = Object.entries(shape)
    .map(([name, schema]) => [name, schema.safeParse(input?.[name]).data])
    .filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries);
}

// A malformed confirm may still name a child who boarded, so the ledger keeps its valid fields.
function sanitizeMalformedOp(input) {
  const type = OP_TYPES.includes(input?.type) ? input.type : null;
  return {
    id: opIdSchema.safeParse(input?.id).data ?? null,
    type,
    createdAt: epochMsSchema.safeParse(input?.createdAt).data,
    payload: pickValidFields(PAYLOAD_SHAPES[type] ?? {}, input?.payload),
  };
}

/**
 * Validates one element of an `/ops` request. Never throws.
 *
 * Returns `{ requestId, isValid, op }`. `requestId` is the id to echo in the result. `op` is safe
 * to store even when `isValid` is false, in which case `op.id` and `op.type` may be null.
 * `op.createdAt` is a normalised ISO 8601 instant no later than `receivedAtMs`.
 */
export function parseOp(input, receivedAtMs) {
  const result = opSchema.safeParse(input);
  const { id, type, createdAt, payload } = result.success
    ? result.data
    : sanitizeMalformedOp(input);
  const createdAtMs = Math.min(createdAt ?? receivedAtMs, receivedAtMs);
  return {
    requestId: typeof input?.id === 'string' ? input.id : null,
    isValid: result.success,
    op: { id, type, createdAt: new Date(createdAtMs).toISOString(), payload },
  };
}
