// Table and column names in this module come from the callers' constants, never from a file.

const BATCH_ROW_COUNT = 10_000;

/**
 * Copies `rows` into the temporary table `staged_NAME`, which is dropped at commit.
 *
 * @param columnTypes Maps each column, which is also a property of the rows, to its SQL type.
 */
export async function stageRows(client, name, columnTypes, rows, onProgress) {
  const columns = Object.entries(columnTypes);
  const definitions = columns.map(([column, type]) => `${column} ${type}`);
  const parameters = columns.map(([, type], index) => `$${index + 1}::${type}[]`);

  await client.query(`create temporary table staged_${name} (${definitions}) on commit drop`);
  for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
    const batch = rows.slice(start, start + BATCH_ROW_COUNT);
    await client.query(
      `insert into staged_${name} select * from unnest(${parameters})`,
      columns.map(([column]) => batch.map((row) => row[column])),
    );
    onProgress(`Sending ${name}: ${start + batch.length} of ${rows.length}`);
  }
  // Autovacuum does not analyse temporary tables.
  await client.query(`analyze staged_${name}`);
  onProgress('Checking and saving');
}

/**
 * Updates the rows of `table` that differ from `source`, and inserts those that it lacks.
 * Equal rows are not written. Returns `{ added, changed }`.
 *
 * @param source A table name or a parenthesised query.
 * @param insertOnlyColumns Columns that are copied to new rows but never updated.
 */
export async function upsertRows(
  client,
  { table, source, keyColumns, valueColumns, insertOnlyColumns = [] },
) {
  const qualify = (alias, columns) => columns.map((column) => `${alias}.${column}`);
  const keysMatch = `(${qualify('stored', keyColumns)}) = (${qualify('source', keyColumns)})`;
  const allColumns = [...keyColumns, ...valueColumns, ...insertOnlyColumns];

  const updated = await client.query(
    `update ${table} as stored set (${valueColumns}) = row(${qualify('source', valueColumns)})
     from ${source} as source
     where ${keysMatch}
       and (${qualify('stored', valueColumns)}) is distinct from (${qualify('source', valueColumns)})`,
  );
  const inserted = await client.query(
    `insert into ${table} (${allColumns})
     select ${allColumns} from ${source} as source
     where not exists (select from ${table} as stored where ${keysMatch})
     order by ${keyColumns}`,
  );
  return { added: inserted.rowCount, changed: updated.rowCount };
}
