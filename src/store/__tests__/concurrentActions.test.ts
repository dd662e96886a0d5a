import { createSqliteTestServices } from '../../../test/createSqliteTestServices';
import { createTestId, createTestSong, formatChart } from '../../../test/createTestSong';
import { createTestStores } from '../../../test/createTestStores';
import { setBarChords } from '../../song/edits/barEdits';
import { setTempo } from '../../song/edits/detailEdits';
import { addSection, deleteSection } from '../../song/edits/sectionEdits';
import { listBarIds } from '../../song/timeline';

const song = createTestSong([{ bars: 'C' }, { bars: 'G' }], { title: 'Tune' });

beforeEach(() => jest.useFakeTimers());

async function launchStores() {
  const services = createSqliteTestServices();
  const { stores } = await createTestStores({ services, songs: [song] });
  return {
    ...stores.song.getState(),
    ...stores.library.getState(),
    stores,
    loadStoredSong: async () => (await services.songStore.loadSong(song.id)).song,
    listIndexedSongs: () => stores.songIndex.getState().songs,
  };
}

it('keeps the last edit of a song that is renamed just after it closes', async () => {
  const app = await launchStores();
  await app.openSong(song.id);
  app.editSong(deleteSection(song.sectionOrder[1]));
  void app.closeSong();
  await app.renameSong(song.id, 'Waltz');
  expect(formatChart(await app.loadStoredSong())).toBe('C');
});

it.each(['before', 'after'])('keeps a rename that starts just %s opening', async (order) => {
  const app = await launchStores();
  const actions = [() => app.renameSong(song.id, 'Waltz'), () => app.openSong(song.id)];
  await Promise.all((order === 'before' ? actions : actions.reverse()).map((start) => start()));
  app.editSong(setTempo(90));
  await app.flushSaves();
  expect(await app.loadStoredSong()).toMatchObject({ title: 'Waltz', tempo: 90 });
});

it('does not list a song that is deleted during its rename', async () => {
  const app = await launchStores();
  await Promise.all([app.renameSong(song.id, 'Waltz'), app.deleteSong(song.id)]);
  expect(app.listIndexedSongs()).toEqual([]);
});

it('reports no failure when a song is edited during its deletion', async () => {
  const app = await launchStores();
  await app.openSong(song.id);
  const deletion = app.deleteSong(song.id);
  for (let turn = 0; turn < 20; turn++) {
    app.editSong(addSection('verse', 1, 0, createTestId));
    await Promise.resolve();
  }
  await deletion;
  await jest.runAllTimersAsync();
  expect([app.stores.notices.getState().notice, app.listIndexedSongs()]).toEqual([null, []]);
});

it("closes a demo's copy that is reopened while Undo deletes it", async () => {
  const app = await launchStores();
  const [demo] = app.demos;
  await app.openSong(demo.id);
  app.editSong(setBarChords(listBarIds(demo)[0], []));
  const copyId = app.stores.song.getState().songId;
  await app.openSong(song.id);
  app.stores.notices.getState().notice.action.run();
  await app.openSong(copyId);
  await jest.runAllTimersAsync();
  expect(app.stores.song.getState().status).toBe('closed');
});
