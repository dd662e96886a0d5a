import { createTestSong } from '../../../test/createTestSong';
import { createTestStores, flushPromises } from '../../../test/createTestStores';
import { addTestTrack } from '../../../test/editTestSong';
import { listAudibleTracks } from '../../song/tracks';

beforeEach(() => jest.useFakeTimers());

const listAudibleParts = (stores) =>
  listAudibleTracks(stores.band.getState().tracks).map(({ part }) => part);

describe('after Pro lapses', () => {
  async function launchLapsed() {
    const { stores, services } = await createTestStores({
      isPro: true,
      openSong: createTestSong('C', { styleId: 'bebop' }),
    });
    services.billing.setOwnedPlan(null);
    await flushPromises();
    return stores;
  }

  it("plays the genre's first free style", async () => {
    expect((await launchLapsed()).band.getState()).toMatchObject({
      style: { id: 'medium-swing' },
      lockedStyle: { id: 'bebop' },
    });
  });

  it("keeps the song's styleId", async () => {
    expect((await launchLapsed()).song.getState().song.styleId).toBe('bebop');
  });
});

it('opens the Paywall instead of applying a locked style', async () => {
  const { stores } = await createTestStores({ openSong: createTestSong('C') });
  stores.band.getState().selectStyle('bebop');
  expect([stores.song.getState().song.styleId, stores.access.getState().paywallReason]).toEqual([
    'campfire-pop',
    'proStyle',
  ]);
});

it('keeps a part muted in the next style', async () => {
  const { stores } = await createTestStores({ openSong: createTestSong('C') });
  stores.song.getState().toggleMute('part:Bass');
  stores.band.getState().selectStyle('medium-swing');
  expect(listAudibleParts(stores)).not.toContain('Bass');
});

it('lets mute win over solo', async () => {
  const { stores } = await createTestStores({ openSong: createTestSong('C') });
  stores.song.getState().toggleSolo('part:Bass');
  stores.song.getState().toggleSolo('part:Drums');
  stores.song.getState().toggleMute('part:Bass');
  expect(listAudibleParts(stores)).toEqual(['Drums']);
});

it("leaves out the style's last part beyond 32 tracks, with a notice", async () => {
  let song = createTestSong('C');
  for (let index = 0; index < 27; index++) song = addTestTrack(song, `track${index}`, []);
  const { stores } = await createTestStores({ openSong: song });
  stores.band.getState().selectStyle('bossa-nova');
  expect(stores.band.getState().tracks).toHaveLength(32);
  expect(stores.notices.getState().notice.title).toMatch(/^Playing without/);
});
