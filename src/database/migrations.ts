import type { SqlDatabase } from './SqlDatabase';

/** The script at index `n` upgrades schema version `n` to `n + 1`. Never edit a released one. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE songs (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    style_id TEXT NOT NULL,
    tempo INTEGER NOT NULL,
    time_sig TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    undo_count INTEGER NOT NULL,
    details TEXT NOT NULL
  );
  CREATE TABLE song_records (
    song_id TEXT NOT NULL REFERENCES songs (id) ON DELETE CASCADE,
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (song_id, collection, id)
  ) WITHOUT ROWID;
  CREATE TABLE undo_entries (
    song_id TEXT NOT NULL REFERENCES songs (id) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    patch TEXT NOT NULL,
    inverse_patch TEXT NOT NULL,
    PRIMARY KEY (song_id, seq)
  );
  CREATE TABLE styles (id TEXT PRIMARY KEY, value TEXT NOT NULL);
  CREATE TABLE app_records (name TEXT PRIMARY KEY, value TEXT NOT NULL);
  `,
  // Notes gain the index of their time signature. Undo entries hold the earlier paths of notes.
  `
  UPDATE songs SET details = json_set(details, '$.timeSigHistory', json_array(time_sig))
    WHERE json_valid(details);
  UPDATE song_records SET value = json_object('timeSigIndex', 0, 'notes', json(value))
    WHERE collection LIKE 'notes/%' AND json_valid(value);
  UPDATE songs SET undo_count = 0;
  DELETE FROM undo_entries;
  `,
];

/** Brings the schema to the last of `migrations`, one transaction for each version. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations = MIGRATIONS,
): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(`schema version ${storedVersion} is newer than version ${migrations.length}`);
  }
  for (const [index, script] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.withTransactionAsync(() =>
      database.execAsync(`${script}; PRAGMA user_version = ${index + 1};`),
    );
  }
}
