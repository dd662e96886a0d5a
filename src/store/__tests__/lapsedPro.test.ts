import { createTestSong } from '../../../test/createTestSong';
import { createTestStores, flushPromises } from '../../../test/createTestStores';
import { listBuiltInStyles } from '../../formats/style/builtInStyles';
import { setTempo } from '../../song/edits/detailEdits';

beforeEach(() => jest.useFakeTimers());

test('a lapsed user with 20 songs in a Pro style can open and edit them all', async () => {
  const proStyle = listBuiltInStyles().find(({ isPro }) => isPro);
  const songs = Array.from({ length: 20 }, () => createTestSong('C | G', { styleId: proStyle.id }));
  const { stores, services } = await createTestStores({ isPro: true, songs });
  services.billing.setOwnedPlan(null);
  await flushPromises();
  expect(stores.access.getState().allowed.newSong).toBe(false);

  for (const { id } of songs) {
    await stores.song.getState().openSong(id);
    expect(stores.band.getState().style).toMatchObject({ isPro: false, genre: proStyle.genre });
    stores.song.getState().editSong(setTempo(77));
    await stores.song.getState().flushSaves();
    const { song } = await services.songStore.loadSong(id);
    expect(song).toMatchObject({ tempo: 77, styleId: proStyle.id });
  }
  expect(stores.navigation.getState().request).toBeNull();
});
