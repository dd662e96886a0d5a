import fc from 'fast-check';
import { arbitraryEdit } from '../../../test/arbitraryEdit';
import { createNodeDatabase } from '../../../test/createNodeDatabase';
import { createTestServices } from '../../../test/createTestServices';
import { createTestSong } from '../../../test/createTestSong';
import { createTestStores } from '../../../test/createTestStores';
import { addTestTrack } from '../../../test/editTestSong';
import { createSqliteSongStore } from '../../database/createSqliteSongStore';
import { duplicateSection } from '../../song/edits/sectionEdits';

const firstSong = addTestTrack(
  createTestSong([{ bars: 'C | Am | F G' }, { type: 'chorus', bars: 'F | G', repeatCount: 2 }]),
  'melody',
  [
    [0, 60],
    [1900, 64],
    [9600, 67],
  ],
);
const PROPERTY_OPTIONS = { seed: 6, numRuns: 40 };
const arbitraryEdits = fc.array(arbitraryEdit, { minLength: 5, maxLength: 40, size: 'max' });

beforeEach(() => jest.useFakeTimers());

async function launchOnSqlite() {
  const database = createNodeDatabase();
  const services = {
    ...createTestServices(),
    songStore: createSqliteSongStore(async () => database),
  };
  const { stores } = await createTestStores({ services, openSong: firstSong });
  const getSong = () => stores.song.getState().song;
  async function loadSavedSong() {
    await stores.song.getState().flushSaves();
    return (await services.songStore.loadSong(firstSong.id)).song;
  }
  return { database, services, stores, getSong, loadSavedSong, ...stores.song.getState() };
}

it('the reloaded song always equals the one in memory', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(arbitraryEdit, fc.constantFrom('undo', 'redo')), { size: 'medium' }),
      async (steps) => {
        const app = await launchOnSqlite();
        for (const step of steps) {
          if (typeof step === 'string') app[step]();
          else app.editSong(step(app.getSong()));
          expect(await app.loadSavedSong()).toEqual(app.getSong());
        }
      },
    ),
    PROPERTY_OPTIONS,
  ));

it('any sequence of edits, undone after a restart, gives back the first song', () =>
  fc.assert(
    fc.asyncProperty(arbitraryEdits, async (edits) => {
      const app = await launchOnSqlite();
      const mergeKeys = [undefined, 'first', 'second'];
      edits.forEach((buildEdit, index) =>
        app.editSong(buildEdit(app.getSong()), { mergeKey: mergeKeys[index % 3] }),
      );
      await app.flushSaves();

      const { song } = (await createTestStores({ services: app.services })).stores;
      await song.getState().openSong(firstSong.id);
      while (song.getState().canUndo) song.getState().undo();
      expect(song.getState().song).toEqual(firstSong);
    }),
    PROPERTY_OPTIONS,
  ));

it('any merged sequence of edits is undone and redone as one step', () =>
  fc.assert(
    fc.asyncProperty(arbitraryEdits, async (edits) => {
      const app = await launchOnSqlite();
      for (const buildEdit of edits) app.editSong(buildEdit(app.getSong()), { mergeKey: 'burst' });
      const editedSong = app.getSong();
      app.undo();
      expect(app.getSong()).toEqual(firstSong);
      app.redo();
      expect(app.getSong()).toEqual(editedSong);
    }),
    PROPERTY_OPTIONS,
  ));

// The song's row, three collections, two statements for the undo ring, and the commit.
it.each([0, 1, 2, 3, 4, 5, 6])(
  'a write that fails after %i statements changes nothing',
  async (statementCount) => {
    const app = await launchOnSqlite();
    app.database.writesUntilFailure = statementCount;
    app.editSong(duplicateSection(firstSong.sectionOrder[0], app.services.createId));

    expect(await app.loadSavedSong()).toEqual(firstSong);
    expect(app.stores.song.getState()).toMatchObject({ song: firstSong, canUndo: false });
    expect(app.stores.notices.getState().notice.title).toBe('That change could not be saved');
  },
);
