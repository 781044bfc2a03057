import type { BindParams, Database, SqlJsStatic } from 'sql.js';

// The inline build carries its WebAssembly, which Jest cannot fetch.
const initSqlJs: () => Promise<SqlJsStatic> = jest.requireActual('sql.js/dist/sql-wasm-inline.js');
const databases = new Map<string, Database>();

/** The part of expo-sqlite that the app uses, on a real SQLite. A database survives `closeAsync`. */
export async function openDatabaseAsync(name: string) {
  const database = databases.get(name) ?? new (await initSqlJs()).Database();
  databases.set(name, database);

  async function getAllAsync(sql: string, parameters?: BindParams) {
    const statement = database.prepare(sql, parameters);
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    return rows;
  }

  return {
    getAllAsync,
    runAsync: getAllAsync,
    getFirstAsync: async (sql: string) => (await getAllAsync(sql))[0] ?? null,
    execAsync: async (sql: string) => void database.exec(sql),
    async withTransactionAsync(task: () => Promise<void>) {
      database.exec('BEGIN');
      await task();
      database.exec('COMMIT');
    },
    closeAsync: async () => {},
  };
}
