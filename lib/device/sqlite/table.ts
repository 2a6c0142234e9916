import type { SqlDatabase, SqlValue } from "./sql-database";

type ColumnType = "scalar" | "boolean" | "json";

export interface Table<Row> {
  name: string;
  insertRows(database: SqlDatabase, rows: readonly Row[]): Promise<void>;
  replaceRows(database: SqlDatabase, rows: readonly Row[]): Promise<void>;
  /** `clauses` is the SQL that follows the table name. */
  selectRows(
    database: SqlDatabase,
    clauses?: string,
    parameters?: SqlValue[],
  ): Promise<Row[]>;
}

function getJsonExpression(column: string, type: ColumnType): string {
  if (type === "boolean") return `json(iif(${column}, 'true', 'false'))`;
  return type === "json" ? `json(${column})` : column;
}

/**
 * Maps records to a table whose columns have the same names. Rows cross to and from SQLite as
 * one JSON text, which is far cheaper than a call for each row or value.
 */
export function defineTable<Row>(
  name: string,
  columnTypes: Record<keyof Row, ColumnType>,
): Table<Row> {
  const columns = Object.entries<ColumnType>(columnTypes);
  const columnList = columns.map(([column]) => column).join(", ");
  const valueList = columns.map(([column]) => `value ->> '${column}'`).join(", ");
  const fieldList = columns
    .map(([column, type]) => `'${column}', ${getJsonExpression(column, type)}`)
    .join(", ");

  async function writeRows(
    verb: "INSERT" | "REPLACE",
    database: SqlDatabase,
    rows: readonly Row[],
  ): Promise<void> {
    await database.runAsync(
      `${verb} INTO ${name} (${columnList}) SELECT ${valueList} FROM json_each(?)`,
      [JSON.stringify(rows)],
    );
  }

  return {
    name,
    insertRows: (database, rows) => writeRows("INSERT", database, rows),
    replaceRows: (database, rows) => writeRows("REPLACE", database, rows),
    async selectRows(database, clauses = "", parameters = []) {
      const result = await database.getFirstAsync<{ json: string }>(
        `SELECT json_group_array(json_object(${fieldList})) AS json FROM (SELECT * FROM ${name} ${clauses})`,
        parameters,
      );
      return JSON.parse(result?.json ?? "[]") as Row[];
    },
  };
}
