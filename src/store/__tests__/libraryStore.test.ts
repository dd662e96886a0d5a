import { createTestSong, formatChart } from '../../../test/createTestSong';
import { createTestStores, flushPromises } from '../../../test/createTestStores';
import { createKey } from '../../music/key';
import { STARTING_FORMS } from '../../song/startingForms';

beforeEach(() => jest.useFakeTimers());

async function launchStores(songCount) {
  const songs = Array.from({ length: songCount }, () => createTestSong('C | G', { title: 'Tune' }));
  const { stores, services } = await createTestStores({ songs });
  async function listTitles() {
    await flushPromises();
    return (await services.songStore.listSongs()).map(({ title }) => title);
  }
  return { stores, services, songs, listTitles, ...stores.library.getState() };
}

it('creates a starting form in the chosen key and opens it', async () => {
  const app = await launchStores(0);
  const form = STARTING_FORMS.find(({ id }) => id === 'two-five-one');
  app.createNewSong({ title: 'Drill', key: createKey(5, 'major'), form });
  await flushPromises();
  expect(formatChart(app.stores.song.getState().song)).toBe('Gm7 | C7 | Fmaj7 | %');
});

it('lets only one of two quick duplicates take the last free song', async () => {
  const app = await launchStores(2);
  app.duplicateSong(app.songs[0].id);
  app.duplicateSong(app.songs[0].id);
  expect(await app.listTitles()).toEqual(['Tune', 'Tune', 'Tune copy']);
});

it('discards the attempted action when the Paywall is left without Pro', async () => {
  const app = await launchStores(3);
  app.duplicateSong(app.songs[0].id);
  app.stores.access.getState().closePaywall();
  expect(await app.listTitles()).toHaveLength(3);
});

it('renames a song that is not open, as an undo step', async () => {
  const app = await launchStores(1);
  await app.renameSong(app.songs[0].id, ' Waltz ');
  await app.showSong(app.songs[0].id);
  expect(app.stores.song.getState()).toMatchObject({ song: { title: 'Waltz' }, canUndo: true });
});

it('closes the open song when it is deleted', async () => {
  const app = await launchStores(1);
  await app.showSong(app.songs[0].id);
  await app.deleteSong(app.songs[0].id);
  expect([app.stores.song.getState().status, await app.listTitles()]).toEqual(['closed', []]);
});

it('does not list a song that could not be stored', async () => {
  const app = await launchStores(0);
  app.services.songStore.isFull = true;
  app.addSong(createTestSong('C'));
  await flushPromises();
  expect(app.stores.songIndex.getState().songs).toEqual([]);
});
