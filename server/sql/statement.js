/**
 * Defines a statement that PostgreSQL prepares once per connection under the unique `name`.
 * Returns `(client, values) => rows`, where `client` is a pool or a checked-out connection.
 */
export function defineStatement(name, text) {
  return async (client, values) => (await client.query({ name, text, values })).rows;
}

/** Returns an SQL expression for the rows of `query`, in order, as a JSON array of objects. */
export function toJsonArray(query) {
  return `array_to_json(array(select element from (${query}) as element))`;
}
