import { createTestSong } from '../../../../test/createTestSong';
import { createTestStores, flushPromises } from '../../../../test/createTestStores';

export const BAR_TICKS = 1920;

export function createFormSong() {
  return createTestSong([
    { type: 'intro', bars: 'E' },
    { type: 'verse', bars: 'C | Am' },
    { type: 'chorus', bars: 'F | G' },
    { type: 'ending', bars: 'D' },
  ]);
}

/** Opens `openSong` with no count-in. At 120, a bar lasts two seconds. */
export async function startTestTransport(openSong = createFormSong()) {
  const { stores, services } = await createTestStores({ openSong });
  stores.settings.getState().updateSettings({ countInBars: 0 });
  await flushPromises();
  return {
    stores,
    services,
    engine: services.audioEngine,
    getTransport: stores.transport.getState,
    getSong: () => stores.song.getState().song!,
    getNoticeTitle: () => stores.notices.getState().notice?.title,
  };
}
