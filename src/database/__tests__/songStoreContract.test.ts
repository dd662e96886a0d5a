import { createMemorySongStore } from '../../../test/createMemorySongStore';
import { createNodeDatabase } from '../../../test/createNodeDatabase';
import { createTestSong, TEST_TIMESTAMP } from '../../../test/createTestSong';
import { addTestTrack } from '../../../test/editTestSong';
import { applyEdit } from '../../song/applyEdit';
import { deleteTrack } from '../../song/edits/trackEdits';
import { DEFAULT_SETTINGS } from '../../song/settings';
import { createDocument, recordEdit } from '../../song/undoRing';
import { createSqliteSongStore } from '../createSqliteSongStore';
import { summarizeSong } from '../SongStore';

describe.each([
  ['SQLite', () => createSqliteSongStore(async () => createNodeDatabase())],
  ['in-memory', createMemorySongStore],
])('%s SongStore', (_, createSongStore) => {
  const song = addTestTrack(createTestSong('C | F G', { styleId: 'mine' }), 'melody', [[0, 60]]);
  const document = createDocument(song);
  let store;

  beforeEach(async () => {
    store = createSongStore();
    await store.saveSong(document, null);
  });

  it('loads a saved song whole', async () => {
    expect(await store.loadSong(song.id)).toEqual(document);
  });

  it('lists a saved song', async () => {
    expect(await store.listSongs()).toEqual([summarizeSong(song)]);
  });

  it('saves an edit with its undo entry', async () => {
    const edited = recordEdit(document, applyEdit(song, deleteTrack('melody')), TEST_TIMESTAMP);
    await store.saveSong(edited, document);
    expect(await store.loadSong(song.id)).toEqual(edited);
  });

  it.each([`'); DROP TABLE songs; --`, '夜の電車 🎹', '007'])(
    'keeps the title %s as text',
    async (title) => {
      await store.saveSong(createDocument({ ...song, title }), document);
      expect((await store.loadSong(song.id)).song.title).toBe(title);
    },
  );

  it('rejects loading a deleted song', async () => {
    await store.deleteSong(song.id);
    await expect(store.loadSong(song.id)).rejects.toThrow(song.id);
  });

  it('keeps a copy with the same bar ids when the original is deleted', async () => {
    const copy = createDocument({ ...song, id: 'copy' });
    await store.saveSong(copy, null);
    await store.deleteSong(song.id);
    expect(await store.loadSong('copy')).toEqual(copy);
  });

  it('keeps the order of styles when one is replaced', async () => {
    for (const style of [{ id: 'b' }, { id: 'a' }, { id: 'b', name: 'New' }])
      await store.saveStyle(style);
    expect(await store.listStyles()).toEqual([{ id: 'b', name: 'New' }, { id: 'a' }]);
  });

  it('moves songs to the replacement of a deleted style', async () => {
    await store.saveStyle({ id: 'mine' });
    await store.deleteStyle('mine', 'disco');
    expect([await store.listStyles(), (await store.loadSong(song.id)).song.styleId]).toEqual([
      [],
      'disco',
    ]);
  });

  it('replaces the bindings', async () => {
    await store.saveBindings([{ id: 'a' }]);
    await store.saveBindings([{ id: 'b' }]);
    expect(await store.listBindings()).toEqual([{ id: 'b' }]);
  });

  it('starts with the default settings', async () => {
    expect(await store.loadSettings()).toEqual(DEFAULT_SETTINGS);
  });

  it('saves the settings', async () => {
    await store.saveSettings({ ...DEFAULT_SETTINGS, latencyMs: 40 });
    expect((await store.loadSettings()).latencyMs).toBe(40);
  });
});
