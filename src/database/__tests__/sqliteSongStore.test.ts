import { createNodeDatabase } from '../../../test/createNodeDatabase';
import { createTestSong, TEST_TIMESTAMP } from '../../../test/createTestSong';
import { addTestTrack } from '../../../test/editTestSong';
import { applyEdit } from '../../song/applyEdit';
import { setBarChords } from '../../song/edits/barEdits';
import { setTempo } from '../../song/edits/detailEdits';
import { listBarIds } from '../../song/timeline';
import { createDocument, recordEdit } from '../../song/undoRing';
import { createSqliteSongStore } from '../createSqliteSongStore';
import { migrateDatabase, MIGRATIONS } from '../migrations';

const song = createTestSong('Cmaj7 | Am');
const document = createDocument(song);
let database;
let store;

beforeEach(async () => {
  database = createNodeDatabase();
  store = createSqliteSongStore(async () => database);
  await store.saveSong(document, null);
});

it('writes only the bar that changed', async () => {
  const result = applyEdit(song, setBarChords(listBarIds(song)[1], []));
  database.writtenValues = [];
  await store.saveSong(recordEdit(document, result, TEST_TIMESTAMP), document);
  expect(database.writtenValues.join()).not.toContain('maj7');
});

it.each([
  ['a corrupt record', "UPDATE song_records SET value = '{' WHERE collection = 'bars'"],
  ['a missing record', "DELETE FROM song_records WHERE collection = 'bars'"],
  ['corrupt details', "UPDATE songs SET details = ''"],
])('rejects a song with %s, and still lists it', async (_, statement) => {
  await database.execAsync(statement);
  await expect(store.loadSong(song.id)).rejects.toThrow();
  expect(await store.listSongs()).toHaveLength(1);
});

it('leaves no rows of a deleted song', async () => {
  await store.deleteSong(song.id);
  expect(await database.getAllAsync('SELECT * FROM song_records', [])).toEqual([]);
});

it('opens the database again after a failed attempt', async () => {
  const openDatabase = jest
    .fn()
    .mockRejectedValueOnce(new Error('locked'))
    .mockResolvedValue(database);
  const retryingStore = createSqliteSongStore(openDatabase);
  await expect(retryingStore.listSongs()).rejects.toThrow('locked');
  expect(await retryingStore.listSongs()).toHaveLength(1);
});

describe('migrateDatabase', () => {
  it('runs only the later scripts, and keeps the songs', async () => {
    await migrateDatabase(database, [
      ...MIGRATIONS,
      'ALTER TABLE songs ADD COLUMN rating DEFAULT 3',
    ]);
    expect(await database.getAllAsync('SELECT id, rating FROM songs', [])).toEqual([
      { id: song.id, rating: 3 },
    ]);
  });

  it('rolls a failed script back', async () => {
    await expect(
      migrateDatabase(database, [...MIGRATIONS, 'DELETE FROM songs; INVALID']),
    ).rejects.toThrow();
    expect(await store.loadSong(song.id)).toEqual(document);
  });

  it('upgrades a song of version 1, keeping its notes and clearing its undo ring', async () => {
    const notedSong = addTestTrack(createTestSong('C | F', { timeSig: '12/8' }), 'melody', [
      [3600, 60],
    ]);
    const editedDocument = recordEdit(
      createDocument(notedSong),
      applyEdit(notedSong, setTempo(90)),
      TEST_TIMESTAMP,
    );
    await store.saveSong(editedDocument, null);
    await database.execAsync(`
      UPDATE songs SET details = json_remove(details, '$.timeSigHistory');
      UPDATE song_records SET value = json_extract(value, '$.notes') WHERE collection = 'notes/melody';
      PRAGMA user_version = 1;`);

    await migrateDatabase(database);
    expect(await store.loadSong(notedSong.id)).toEqual(createDocument(editedDocument.song));
  });

  it('refuses a newer schema', async () => {
    await expect(migrateDatabase(database, [])).rejects.toThrow('is newer than version 0');
  });
});
