import { summarizeSong } from '../../src/database/SongStore';
import type { Services } from '../../src/services/Services';
import { copySong } from '../../src/song/createSong';
import type { Song } from '../../src/song/song';
import { createDocument } from '../../src/song/undoRing';
import type { Stores } from '../../src/store/createStores';

const ADJECTIVES = [
  'Late',
  'Blue',
  'Quiet',
  'Golden',
  'Second',
  'Northern',
  'Paper',
  'Sunday',
  'Slow',
];
const NOUNS = ['Train', 'Harbour', 'Waltz', 'Morning', 'Streets', 'Radio', 'Letters', 'Rain'];
const AGE_STEP_MS = 19 * 60 * 60 * 1000;

function createTitle(index: number): string {
  const title = `${ADJECTIVES[index % ADJECTIVES.length]} ${NOUNS[index % NOUNS.length]}`;
  const round = Math.floor(index / (ADJECTIVES.length * NOUNS.length));
  return round === 0 ? title : `${title} ${round + 1}`;
}

/** Returns renamed copies of the demos, newest first. */
function createSampleSongs(
  { clock, createId }: Services,
  stores: Stores,
  songCount: number,
): Song[] {
  const { demos } = stores.library.getState();
  return Array.from({ length: songCount }, (_, index) => {
    const demo = demos[(index * 3) % demos.length];
    if (!demo) throw new Error('there is no demo to copy');
    const timestamp = new Date(clock.now() - index * AGE_STEP_MS).toISOString();
    return copySong(demo, createTitle(index), createId, timestamp);
  });
}

/** Stores `songCount` songs, whatever the tier allows. */
export async function addSampleSongs(
  services: Services,
  stores: Stores,
  songCount: number,
): Promise<void> {
  for (const song of createSampleSongs(services, stores, songCount)) {
    await services.songStore.saveSong(createDocument(song), null);
  }
  await stores.songIndex.getState().loadSongs();
}

/** Lists `songCount` songs that cannot be opened, without the browser's slow SQLite writes. */
export function listSampleSongs(services: Services, stores: Stores, songCount: number): void {
  stores.songIndex.setState({
    songs: createSampleSongs(services, stores, songCount).map(summarizeSong),
  });
}
