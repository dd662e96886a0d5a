import type { Services } from '../../src/services/Services';
import { copySong } from '../../src/song/createSong';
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

/** Stores `songCount` renamed copies of the demos, whatever the tier allows. */
export async function addSampleSongs(
  { songStore, clock, createId }: Services,
  stores: Stores,
  songCount: number,
): Promise<void> {
  const { demos } = stores.library.getState();
  for (let index = 0; index < songCount; index++) {
    const demo = demos[(index * 3) % demos.length];
    if (!demo) throw new Error('there is no demo to copy');
    const timestamp = new Date(clock.now() - index * AGE_STEP_MS).toISOString();
    const song = copySong(demo, createTitle(index), createId, timestamp);
    await songStore.saveSong(createDocument(song), null);
  }
  await stores.songIndex.getState().loadSongs();
}
