import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { RecordKey, RecordRow, RecordStore } from '@/shared/device';

/** Append only: `PRAGMA user_version` holds the number of migrations that have run. */
const MIGRATIONS = [
  `CREATE TABLE records (
     collection TEXT NOT NULL,
     id TEXT NOT NULL,
     endTime INTEGER,
     json TEXT NOT NULL,
     PRIMARY KEY (collection, id)
   );
   CREATE INDEX recordsByEndTime ON records (endTime);`,
];

const FIRST_KEY: RecordKey = { collection: '', id: '' };

async function migrateDatabase(database: SQLiteDatabase): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  for (const [index, migration] of MIGRATIONS.slice(version).entries()) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${migration} PRAGMA user_version = ${version + index + 1};`),
    );
  }
}

export async function openRecordStore(accountId: string): Promise<RecordStore> {
  const database = await openDatabaseAsync(`records-${accountId}.db`, { useNewConnection: true });
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON;');
  await migrateDatabase(database);

  return {
    readRecentRows: (cutoff) =>
      database.getAllAsync<RecordRow>('SELECT * FROM records WHERE endTime IS NULL OR endTime >= ?', [
        cutoff,
      ]),

    // The unary plus keeps SQLite on the primary key; the endTime index would sort all rows per page.
    readHistoryRows: (cutoff, limit, afterKey = FIRST_KEY) =>
      database.getAllAsync<RecordRow>(
        `SELECT * FROM records WHERE (collection, id) > (?, ?) AND +endTime < ?
         ORDER BY collection, id LIMIT ?`,
        [afterKey.collection, afterKey.id, cutoff, limit],
      ),

    readRows: (keys) =>
      database.getAllAsync<RecordRow>(
        `SELECT * FROM records
         WHERE (collection, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
        [JSON.stringify(keys.map(({ collection, id }) => [collection, id]))],
      ),

    // A single statement is atomic and needs one native call for a whole page.
    async writeRows(rows) {
      const values = rows.map((row) => [row.collection, row.id, row.endTime, row.json]);
      await database.runAsync(
        `INSERT OR REPLACE INTO records
         SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
        [JSON.stringify(values)],
      );
    },

    async deleteRow({ collection, id }) {
      await database.runAsync('DELETE FROM records WHERE collection = ? AND id = ?', [collection, id]);
    },

    clear: () => database.execAsync('DELETE FROM records; VACUUM; PRAGMA wal_checkpoint(TRUNCATE);'),

    close: () => database.closeAsync(),
  };
}
