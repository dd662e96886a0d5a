import type { MidiBinding } from '../song/midiBinding';
import { settingsSchema } from '../song/settings';
import type { Style } from '../song/style';
import { createTaskQueue } from './createTaskQueue';
import { migrateDatabase } from './migrations';
import { readSongRows, readSongSummaries, replaceStyleInRows, writeSongRows } from './songRows';
import type { SongStore } from './SongStore';
import type { SqlDatabase } from './SqlDatabase';

type Task<Result> = (database: SqlDatabase) => Promise<Result>;

/** The database is opened and migrated on first use, and again on the next call if that fails. */
export function createSqliteSongStore(openDatabase: () => Promise<SqlDatabase>): SongStore {
  let connection: SqlDatabase | null = null;
  const queue = createTaskQueue();

  async function connectDatabase(): Promise<SqlDatabase> {
    const database = await openDatabase();
    await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
    await migrateDatabase(database);
    return database;
  }

  // `withTransactionAsync` does not isolate concurrent queries, so tasks run one at a time.
  function enqueueTask<Result>(task: Task<Result>): Promise<Result> {
    return queue(async () => task((connection ??= await connectDatabase())));
  }

  function enqueueWrite(task: Task<unknown>): Promise<void> {
    return enqueueTask((database) =>
      database.withTransactionAsync(async () => {
        await task(database);
      }),
    );
  }

  function readAppRecord(name: string): Promise<unknown> {
    return enqueueTask(async (database) => {
      const [row] = await database.getAllAsync<{ value: string }>(
        'SELECT value FROM app_records WHERE name = ? AND json_valid(value)',
        [name],
      );
      return row ? JSON.parse(row.value) : null;
    });
  }

  function writeAppRecord(name: string, value: unknown): Promise<void> {
    return enqueueWrite((database) =>
      database.runAsync('INSERT OR REPLACE INTO app_records VALUES (?, ?)', [
        name,
        JSON.stringify(value),
      ]),
    );
  }

  return {
    listSongs: () => enqueueTask(readSongSummaries),
    loadSong: (songId) => enqueueTask((database) => readSongRows(database, songId)),
    saveSong: (document, savedDocument) =>
      enqueueWrite((database) => writeSongRows(database, document, savedDocument)),
    deleteSong: (songId) =>
      enqueueWrite((database) => database.runAsync('DELETE FROM songs WHERE id = ?', [songId])),

    listStyles: () =>
      enqueueTask(async (database) => {
        const rows = await database.getAllAsync<{ value: string }>(
          'SELECT value FROM styles WHERE json_valid(value) ORDER BY rowid',
          [],
        );
        return rows.map((row) => JSON.parse(row.value) as Style);
      }),
    saveStyle: (style) =>
      enqueueWrite((database) =>
        database.runAsync(
          'INSERT INTO styles VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET value = excluded.value',
          [style.id, JSON.stringify(style)],
        ),
      ),
    deleteStyle: (styleId, replacementStyleId) =>
      enqueueWrite(async (database) => {
        await replaceStyleInRows(database, styleId, replacementStyleId);
        await database.runAsync('DELETE FROM styles WHERE id = ?', [styleId]);
      }),

    listBindings: async () => ((await readAppRecord('bindings')) ?? []) as MidiBinding[],
    saveBindings: (bindings) => writeAppRecord('bindings', bindings),
    loadSettings: async () => settingsSchema.parse((await readAppRecord('settings')) ?? {}),
    saveSettings: (settings) => writeAppRecord('settings', settings),
  };
}
