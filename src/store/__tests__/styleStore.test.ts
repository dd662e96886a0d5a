import { createSqliteTestServices } from '../../../test/createSqliteTestServices';
import { createTestSong } from '../../../test/createTestSong';
import { createTestStores } from '../../../test/createTestStores';
import { findBuiltInStyle } from '../../formats/style/builtInStyles';
import { copyStyle } from '../../song/edits/styleEdits';

const createUserStyle = (id) => copyStyle(findBuiltInStyle('medium-swing'), id, []);
const song = createTestSong('C | G', { styleId: 'mine' });

beforeEach(() => jest.useFakeTimers());

async function launchStores() {
  const services = createSqliteTestServices({ isPro: true });
  await services.songStore.saveStyle(createUserStyle('mine'));
  const { stores } = await createTestStores({ services, openSong: song });
  return { stores, services, ...stores.styles.getState(), ...stores.song.getState() };
}

it.each(['open', 'closed'])(
  "undo returns to a deleted style's base style, in a song that was %s",
  async (status) => {
    const app = await launchStores();
    app.stores.band.getState().selectStyle('campfire-pop');
    if (status === 'closed') await app.closeSong();
    await app.deleteUserStyle('mine');
    await app.openSong(song.id);
    app.undo();
    expect(app.stores.song.getState().song.styleId).toBe('medium-swing');
  },
);

it('keeps showing a style whose write succeeds after a failed one', async () => {
  const app = await launchStores();
  app.services.database.writesUntilFailure = 0;
  await Promise.all(['failed', 'saved'].map((id) => app.saveUserStyle(createUserStyle(id))));
  expect(app.stores.styles.getState().userStyles.map(({ id }) => id)).toEqual(['mine', 'saved']);
});

it("lists a closed song under its deleted style's base style", async () => {
  const app = await launchStores();
  await app.closeSong();
  await app.deleteUserStyle('mine');
  expect(app.stores.songIndex.getState().songs).toMatchObject([{ styleId: 'medium-swing' }]);
});
