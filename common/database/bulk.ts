import { Column, getTableColumns, is, sql, type SQL } from "drizzle-orm";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Queries } from "./connection";

// Lists travel as one JSON parameter. The statement is then the same for any number of items, so it
// is quick to build, crosses a bridge once and never meets SQLite's limit on parameters.

type Values = readonly (string | number)[];

export const selectEach = (values: Values) =>
  sql`SELECT value FROM json_each(${JSON.stringify(values)})`;

export const isAmong = (column: SQLiteColumn, values: Values) =>
  sql`${column} IN (${selectEach(values)})`;

/** True of a value that is one of these, alone or followed by `_` and more. It uses the column's index. */
export const hasStemAmong = (
  column: SQLiteColumn,
  stems: readonly string[],
) => sql`${column} IN (
  SELECT ${column} FROM json_each(${JSON.stringify(stems)}) AS stem CROSS JOIN ${column.table}
  WHERE ${column} BETWEEN stem.value AND stem.value || '_~'
    AND substr(${column}, length(stem.value) + 1, 1) IN ('', '_'))`;

/** Inserts rows that all have the same fields. A row whose key exists updates those fields instead. */
export const upsertAll = async <Table extends SQLiteTable>(
  db: Queries,
  table: Table,
  key: SQLiteColumn,
  rows: readonly (Table["$inferInsert"] & Record<string, unknown>)[],
  updates: Partial<Record<string, SQL>> = {},
) => {
  const [first] = rows;
  if (!first) return;

  const columns = Object.entries<SQLiteColumn>(getTableColumns(table)).filter(
    ([field]) => field in first,
  );
  const values = rows.map((row) =>
    columns.map(([field, column]) =>
      row[field] === null ? null : column.mapToDriverValue(row[field]),
    ),
  );
  const names = columns.map(([, { name }]) => `"${name}"`).join();
  const picks = columns.map((_, position) => `value ->> ${position}`).join();
  const assignments = columns
    .filter(([, column]) => column !== key)
    .map(
      ([field, { name }]) =>
        sql`${sql.identifier(name)} = ${updates[field] ?? sql.raw(`excluded."${name}"`)}`,
    );

  await db.run(sql`
    INSERT INTO ${table} (${sql.raw(names)})
    SELECT ${sql.raw(picks)} FROM json_each(${JSON.stringify(values)}) WHERE true
    ON CONFLICT (${sql.identifier(key.name)}) DO UPDATE SET ${sql.join(assignments, sql`, `)}`);
};

/**
 * For lists of short rows, given what follows `FROM`. Each row comes as one JSON text, since a
 * driver's cost, and drizzle's, is in the number of values. Only plain columns are decoded.
 */
export const selectRows = async <
  Fields extends Record<string, SQLiteColumn | SQL>,
>(
  db: Queries,
  fields: Fields,
  source: SQL,
) => {
  const readers = Object.entries(fields).map(([name, field]) => ({
    name,
    column: is(field, Column) ? field : null,
  }));
  const rows = await db.values<[string]>(
    sql`SELECT json_array(${sql.join(Object.values(fields), sql`, `)}) FROM ${source}`,
  );
  return rows.map(([json]) => {
    const values = JSON.parse(json) as unknown[];
    const row: Record<string, unknown> = {};
    readers.forEach(({ name, column }, at) => {
      const value = values[at];
      row[name] =
        column && value !== null ? column.mapFromDriverValue(value) : value;
    });
    return row as SelectResultFields<Fields>;
  });
};

/** The rows that `isAmong` found, in the order in which they were asked for. */
export const inOrderOf = <Row, Field extends keyof Row>(
  values: readonly Row[Field][],
  field: Field,
  rows: readonly Row[],
) => {
  const byValue = new Map(rows.map((row) => [row[field], row]));
  return values
    .map((value) => byValue.get(value))
    .filter((row) => row !== undefined);
};

/** The first rows, as far as the one that brings them to this size. */
export const rowsUpTo = <Row extends { bytes: number }>(
  size: number,
  rows: Row[],
) => {
  let total = 0;
  const last = rows.findIndex(({ bytes }) => (total += bytes) >= size);
  return last < 0 ? rows : rows.slice(0, last + 1);
};
