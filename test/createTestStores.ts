import type { Song } from '../src/song/song';
import { createDocument } from '../src/song/undoRing';
import { createStores, loadStores } from '../src/store/createStores';
import { createTestServices, type TestServices } from './createTestServices';

/** Runs pending promise callbacks, with real or fake timers. */
export async function flushPromises(): Promise<void> {
  for (let turn = 0; turn < 50; turn++) await Promise.resolve();
}

interface TestStoreOptions {
  isPro?: boolean;
  /** Stored before launch, without being opened. */
  songs?: Song[];
  /** Stored before launch, then opened. */
  openSong?: Song;
  /** The services of an earlier launch, to test a restart. */
  services?: TestServices;
}

/** Launches the app's stores on fakes, as if a song screen were showing. */
export async function createTestStores(options: TestStoreOptions = {}) {
  const { isPro, songs = [], openSong, services = createTestServices({ isPro }) } = options;
  for (const song of openSong ? [...songs, openSong] : songs) {
    await services.songStore.saveSong(createDocument(song), null);
  }
  const stores = createStores(services);
  stores.navigation.getState().setVisibleDocument('song');
  await loadStores(stores);
  await flushPromises();
  if (openSong) await stores.song.getState().openSong(openSong.id);
  return { stores, services };
}
