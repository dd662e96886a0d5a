import fc from 'fast-check';
import { USB_KEYBOARD } from '../../dev/midi/createScriptedMidiPort';
import { listBarIds, getSongTicks, getTimeline } from '../../src/song/timeline';
import { MAX_TRACK_COUNT } from '../../src/song/limits';
import { UNDO_RING_SIZE } from '../../src/song/undoRing';
import { FREE_SONG_LIMIT, isStyleLocked } from '../../src/store/accessStore';
import { createMidiController } from '../createMidiController';
import { createSqliteTestServices } from '../createSqliteTestServices';
import { createTestSong } from '../createTestSong';
import { createTestStores } from '../createTestStores';
import { addTestTrack } from '../editTestSong';
import { arbitraryActionSource, FADER_CONTROLLER, RECORD_PAD } from './userActions';

/** `SEED=2 RUN_COUNT=1000 npx jest wholeApp --testTimeout 600000` explores further. */
const PROPERTY_OPTIONS = {
  seed: Number(process.env.SEED ?? 1),
  numRuns: Number(process.env.RUN_COUNT ?? 30),
};

const CONTROL = { deviceId: USB_KEYBOARD.id, deviceName: USB_KEYBOARD.name, channel: 0 };
const BINDINGS = [
  { id: 'pad', action: 'record', stripIndex: null, messageType: 'note', number: RECORD_PAD, controlMode: 'momentary' },
  { id: 'fader', action: 'volume', stripIndex: 5, messageType: 'cc', number: FADER_CONTROLLER, controlMode: 'absolute' },
] as const; // prettier-ignore

const FIRST_SONG = addTestTrack(
  createTestSong([{ bars: 'C | Am | F G' }, { type: 'chorus', bars: 'F | G', repeatCount: 2 }]),
  'melody',
  [[0, 60, 4000]],
);

beforeEach(() => jest.useFakeTimers());

async function launchStores(isPro) {
  const services = createSqliteTestServices({ isPro });
  await services.songStore.saveBindings(BINDINGS.map((binding) => ({ ...CONTROL, ...binding })));
  const songs = [createTestSong('D | A', { timeSig: '6/8' })];
  const { stores } = await createTestStores({ services, songs, openSong: FIRST_SONG });
  const controller = createMidiController(services.midiPort);
  controller.connect();
  const app = {
    stores,
    services,
    controller,
    hasBeenPro: isPro,
    get: (storeName) => stores[storeName].getState(),
    setPro(shouldBePro) {
      app.hasBeenPro ||= shouldBePro;
      services.billing.setOwnedPlan(shouldBePro ? 'lifetime' : null);
    },
    async advanceTime(durationMs) {
      await jest.advanceTimersByTimeAsync(durationMs);
      services.clock.advance(durationMs);
      services.audioEngine.advance(durationMs / 1000);
    },
  };
  return app;
}

function expectValidSong(song) {
  const barIds = listBarIds(song);
  expect(Object.keys(song.bars).sort()).toEqual([...barIds].sort());
  expect(Object.keys(song.notes).sort()).toEqual([...barIds].sort());
  expect(song.timeSigHistory.at(-1)).toBe(song.timeSig);
  expect(song.trackOrder).toEqual(
    expect.arrayContaining(Object.values(song.notes).flatMap(Object.keys)),
  );
}

function expectValidState({ get, hasBeenPro }) {
  const { song } = get('song');
  const { armedTrackId, isRecording } = get('performance');
  const { cursorTick, positionTick, selection, loopRange, status } = get('transport');
  const { entry } = get('editor');
  if (!hasBeenPro) expect(get('songIndex').songs.length).toBeLessThanOrEqual(FREE_SONG_LIMIT);
  if (!song) {
    return expect([armedTrackId, isRecording, entry, status]).toEqual([
      null,
      false,
      null,
      'stopped',
    ]);
  }
  expectValidSong(song);
  expect(isStyleLocked(get('band').style, get('access'))).toBe(false);
  expect(get('band').tracks.length).toBeLessThanOrEqual(MAX_TRACK_COUNT);
  expect(Math.max(cursorTick, positionTick)).toBeLessThan(getSongTicks(song));
  expect(Math.max(selection?.endBar ?? 0, loopRange?.endBar ?? 0)).toBeLessThanOrEqual(
    getTimeline(song).barCount,
  );
  if (entry) expect(song.bars[entry.barId]).toBeDefined();
  if (armedTrackId || isRecording) expect(song.tracks[armedTrackId]).toBeDefined();
}

async function expectMemoryToEqualDatabase({ get, services: { songStore } }) {
  const sortById = (songs) => [...songs].sort((first, second) => first.id.localeCompare(second.id));
  const { song } = get('song');
  expect(sortById(get('songIndex').songs)).toEqual(sortById(await songStore.listSongs()));
  expect(get('styles').userStyles).toEqual(await songStore.listStyles());
  expect(get('settings').settings).toEqual(await songStore.loadSettings());
  if (song && !song.isDemo) expect((await songStore.loadSong(song.id)).song).toEqual(song);
}

async function expectEverySongToUndo({ get }) {
  await get('song').closeSong();
  for (const { id } of get('songIndex').songs) {
    await get('song').openSong(id);
    expect(get('song').status).toBe('open');
    let undoCount = 0;
    for (; get('song').canUndo; undoCount++) {
      get('song').undo();
      expectValidSong(get('song').song);
    }
    expect(undoCount).toBeLessThanOrEqual(UNDO_RING_SIZE);
  }
}

/** After an action: a few promise turns, so that the next one overlaps its writes, or real time. */
const arbitraryPause = fc.oneof(
  fc.record({ turnCount: fc.nat(3) }),
  fc.record({ turnCount: fc.nat(40) }),
  fc.record({ durationMs: fc.constantFrom(0, 30, 450, 2100) }),
);

const arbitrarySteps = arbitraryActionSource.chain((arbitraryAction) =>
  fc.array(fc.tuple(arbitraryAction, arbitraryPause), { maxLength: 60, size: 'max' }),
);

it('no sequence of actions throws, strands a note, passes a limit or desynchronizes the database', () =>
  fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.boolean(),
      arbitrarySteps,
      async (isPro, isPlaying, steps) => {
        const app = await launchStores(isPro);
        if (isPlaying) await app.get('transport').play();
        const results = [];
        for (const [action, pause] of steps) {
          results.push(action.run(app));
          if ('durationMs' in pause) await app.advanceTime(pause.durationMs);
          else for (let turn = 0; turn < pause.turnCount; turn++) await Promise.resolve();
          expectValidState(app);
        }
        app.services.database.writesUntilFailure = Infinity;
        app.controller.disconnect();
        await app.advanceTime(100);
        await Promise.all(results);
        app.get('transport').stop();
        app.get('styleEditor').closeStyle();
        await app.advanceTime(20_000);
        expect(app.services.audioEngine.getHeldNotes()).toEqual([]);
        await expectMemoryToEqualDatabase(app);
        await expectEverySongToUndo(app);
      },
    ),
    PROPERTY_OPTIONS,
  ));
