// Building blocks of reply schemas. Fastify serialises only the properties that a schema lists.

export const STRING = { type: 'string' };
export const NULLABLE_STRING = { type: 'string', nullable: true };
export const NUMBER = { type: 'number' };
export const BOOLEAN = { type: 'boolean' };

export function defineObject(properties) {
  return { type: 'object', properties, required: Object.keys(properties) };
}

export function defineObjectArray(properties) {
  return { type: 'array', items: defineObject(properties) };
}
