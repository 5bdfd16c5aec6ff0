import type { SqlConnection } from "@/lib/db/database";

type TableRows = Record<string, unknown[][]>;

/** Returns every row of every table, by table name in alphabetical order. */
export async function readAllTables({ execute }: SqlConnection): Promise<TableRows> {
  const tables: TableRows = {};
  const tableQuery = "select name from sqlite_schema where type = 'table' order by name";
  for (const [name] of await execute(tableQuery, [])) {
    tables[String(name)] = await execute(`select * from "${name}"`, []);
  }
  return tables;
}

export async function countTableRows(connection: SqlConnection): Promise<Record<string, number>> {
  const tables = Object.entries(await readAllTables(connection));
  return Object.fromEntries(tables.map(([name, rows]) => [name, rows.length]));
}

/** Describes columns, foreign keys and indexes, regardless of the order of their creation. */
export async function describeSchema({ execute }: SqlConnection): Promise<TableRows> {
  const selectPerTable = (fields: string, pragma: string) =>
    execute(
      `select owner.name, ${fields} from sqlite_schema as owner, ${pragma}(owner.name) as item
      where owner.type = 'table' order by 1, 2`,
      [],
    );
  return {
    columns: await selectPerTable(
      'item.name, item.type, "notnull", dflt_value, pk',
      "pragma_table_info",
    ),
    foreignKeys: await selectPerTable(
      '"from", "table", "to", on_update, on_delete',
      "pragma_foreign_key_list",
    ),
    otherObjects: await execute(
      "select name, sql from sqlite_schema where type != 'table' and sql is not null order by name",
      [],
    ),
  };
}
