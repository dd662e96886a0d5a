import { createSqliteTestServices } from '../../../test/createSqliteTestServices';
import { createTestSong } from '../../../test/createTestSong';
import { createTestStores } from '../../../test/createTestStores';
import { findBuiltInStyle } from '../../formats/style/builtInStyles';
import { copyStyle } from '../../song/edits/styleEdits';
import { DEFAULT_SETTINGS } from '../../song/settings';
import { createDocument } from '../../song/undoRing';

const userStyle = copyStyle(findBuiltInStyle('medium-swing'), 'mine', []);

beforeEach(() => jest.useFakeTimers());

/** Launches while no query succeeds. The storage is readable again afterwards. */
async function launchUnreadable({ isPro = false, songCount = 1 } = {}) {
  const services = createSqliteTestServices({ isPro });
  const { songStore, database } = services;
  const songs = Array.from({ length: songCount }, () => createTestSong('C', { styleId: 'mine' }));
  for (const song of songs) await songStore.saveSong(createDocument(song), null);
  await songStore.saveStyle(userStyle);
  await songStore.saveSettings({ ...DEFAULT_SETTINGS, latencyMs: 80 });
  database.isUnreadable = true;
  const { stores } = await createTestStores({ services });
  database.isUnreadable = false;

  async function addSongs(count) {
    for (let index = 0; index < count; index++) {
      stores.library.getState().addSong(createTestSong('G'));
    }
    await jest.runAllTimersAsync();
    return (await songStore.listSongs()).length;
  }
  return { stores, services, songStore, database, songs, addSongs };
}

describe('after a launch with unreadable storage', () => {
  it('a changed setting keeps the other stored settings', async () => {
    const { stores, songStore } = await launchUnreadable();
    stores.commands.metronome();
    await jest.runAllTimersAsync();
    expect(await songStore.loadSettings()).toMatchObject({ latencyMs: 80, metronome: true });
  });

  it('the stored songs count towards the free limit', async () => {
    const { addSongs } = await launchUnreadable({ songCount: 3 });
    expect(await addSongs(1)).toBe(3);
  });

  it('only one of two quick additions takes the last free song', async () => {
    const { addSongs } = await launchUnreadable({ songCount: 2 });
    expect(await addSongs(2)).toBe(3);
  });

  it('a song is refused without the Paywall while the songs cannot be counted', async () => {
    const { stores, database } = await launchUnreadable();
    database.isUnreadable = true;
    stores.library.getState().addSong(createTestSong('G'));
    await jest.runAllTimersAsync();
    expect(stores.navigation.getState().request).toBeNull();
    expect(stores.notices.getState().notice.title).toBe('Your songs could not be read');
  });

  it('a song plays its user style once the Library has been read again', async () => {
    const { stores, songs } = await launchUnreadable({ isPro: true });
    await stores.songIndex.getState().loadSongs();
    await stores.song.getState().openSong(songs[0].id);
    await jest.runAllTimersAsync();
    expect(stores.band.getState().style.id).toBe('mine');
  });

  it('a JSON backup holds the user style', async () => {
    const { stores, services, songs } = await launchUnreadable();
    void stores.exporter.getState().shareSongJson(songs[0].id);
    await jest.runAllTimersAsync();
    const backup = JSON.parse(new TextDecoder().decode(services.files.sharedFiles[0].bytes));
    expect(backup.style.name).toBe(userStyle.name);
  });
});
