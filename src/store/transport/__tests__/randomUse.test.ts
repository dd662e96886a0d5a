import fc from 'fast-check';
import { arbitraryEdit } from '../../../../test/arbitraryEdit';
import { flushPromises } from '../../../../test/createTestStores';
import { METRONOME_TRACK_ID } from '../../../playback/segmentNotes';
import { getSongTicks, getTimeline } from '../../../song/timeline';
import { startTestTransport } from './startTestTransport';

beforeEach(() => jest.useFakeTimers());

type TestTransport = Awaited<ReturnType<typeof startTestTransport>>;

const STYLE_IDS = ['campfire-pop', 'medium-swing', 'country-waltz'];
const ACTIONS: ((test: TestTransport, seed: number) => unknown)[] = [
  ({ getTransport }, seed) => getTransport().seek(seed * 37),
  ({ getTransport }) => getTransport().toggleLoop(),
  ({ getTransport, getSong }, seed) => {
    const startBar = seed % getTimeline(getSong()).barCount;
    getTransport().setLoop({ startBar, endBar: startBar + 1 });
  },
  ({ getTransport }) => getTransport().finishAfterPass(),
  ({ getTransport }) => getTransport().jumpToNextSection(),
  ({ getTransport }, seed) => getTransport().setKeyCycle(seed % 2 ? 'fifth' : null),
  ({ getTransport }, seed) =>
    getTransport().setSpeedTrainer({
      startTempo: 30 + (seed % 270),
      targetTempo: 200,
      step: 20,
      passesPerStep: 1,
    }),
  ({ stores }, seed) => stores.band.getState().selectStyle(STYLE_IDS[seed % STYLE_IDS.length]),
  ({ stores }) => stores.song.getState().undo(),
  ({ engine }, seed) => engine.stall(seed / 100),
];

const arbitraryAction = fc.oneof(
  arbitraryEdit.map(
    (buildEdit) =>
      ({ stores, getSong }: TestTransport) =>
        stores.song.getState().editSong(buildEdit(getSong())),
  ),
  fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(400)).map(
    ([action, seed]) =>
      (test: TestTransport) =>
        action(test, seed),
  ),
);

it('no sequence of edits and commands doubles a click, strands a note or leaves the song', async () => {
  const arbitrarySteps = fc.array(
    fc.tuple(arbitraryAction, fc.constantFrom(0, 0.01, 0.07, 0.43, 1.9)),
    { maxLength: 25, size: 'max' },
  );
  await fc.assert(
    fc.asyncProperty(arbitrarySteps, fc.constantFrom(0, 1), async (steps, countInBars) => {
      const test = await startTestTransport();
      const { stores, engine, getTransport, getSong } = test;
      stores.settings.getState().updateSettings({ metronome: true, countInBars });
      for (const [runAction, seconds] of steps) {
        await getTransport().play();
        runAction(test);
        await flushPromises();
        engine.advance(seconds);
        expect(getTransport().positionTick).toBeLessThan(getSongTicks(getSong()));
        expect(getTransport().loopRange?.endBar ?? 0).toBeLessThanOrEqual(
          getTimeline(getSong()).barCount,
        );
      }
      const clickTimes = engine
        .getSoundedNotes(METRONOME_TRACK_ID)
        .map(({ startTime }) => startTime.toFixed(3));
      expect(new Set(clickTimes).size).toBe(clickTimes.length);

      getTransport().stop();
      engine.advance(30);
      expect(engine.getHeldNotes()).toEqual([]);
    }),
    { seed: 11, numRuns: 25 },
  );
}, 60_000);
