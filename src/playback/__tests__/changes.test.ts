import fc from 'fast-check';
import { createTestSong } from '../../../test/createTestSong';
import { applyEdits } from '../../../test/editTestSong';
import { flushPromises } from '../../../test/createTestStores';
import {
  BASS,
  createPlainStyle,
  DRUMS,
  formatBarRoots,
  formatBassLine,
  getNoteName,
  listIntervals,
  STRINGS,
} from '../../../test/playbackFixtures';
import { findBuiltInStyle } from '../../formats/style/builtInStyles';
import { transposeSong, updateDetails } from '../../song/edits/detailEdits';
import { setTrackInstrument, setTrackLevel } from '../../song/edits/trackEdits';
import { listBarIds } from '../../song/timeline';
import { METRONOME_TRACK_ID } from '../segmentNotes';
import { startTestPlayer } from './startTestPlayer';

const song = createTestSong('C | Am | F | G');

it('changes the tempo from the next beat, even one that is already scheduled', async () => {
  const { engine, advanceTo, updatePlan } = await startTestPlayer({ song });
  advanceTo(0.9);
  updatePlan({ song: { ...song, tempo: 90 } });
  advanceTo(2.4);
  expect(listIntervals(engine, DRUMS).slice(0, 4)).toEqual([0.5, 0.5, 0.667, 0.667]);
});

it('holds a chord through a tempo change, to the end of its longer bar', async () => {
  const { engine, advanceTo, updatePlan, startTime } = await startTestPlayer({ song });
  advanceTo(0.7);
  updatePlan({ song: { ...song, tempo: 60 } });
  advanceTo(2.9);
  const strings = engine.getSoundedNotes(STRINGS);
  expect(strings).toHaveLength(3);
  expect(Math.min(...strings.map(({ endTime }) => endTime)) - startTime).toBeCloseTo(3, 1);
});

it('changes the key of struck and held notes from the next beat', async () => {
  const { engine, advanceTo, updatePlan } = await startTestPlayer({ song });
  advanceTo(0.7);
  updatePlan({ song: applyEdits(song, transposeSong(2)) });
  advanceTo(1.6);
  expect(formatBassLine(engine)).toBe('C C D D');
  expect(
    engine
      .getHeldNotes(STRINGS)
      .map(({ pitch }) => getNoteName(pitch))
      .sort(),
  ).toEqual(['A', 'D', 'F#']);
});

it('plays an edited chord from the next beat', async () => {
  const { engine, advanceTo, updatePlan } = await startTestPlayer({ song });
  const [firstId, , thirdId] = listBarIds(song);
  advanceTo(0.2);
  updatePlan({
    song: { ...song, bars: { ...song.bars, [firstId]: { ...song.bars[thirdId], id: firstId } } },
  });
  advanceTo(2.1);
  expect(formatBassLine(engine)).toBe('C F F F A');
});

it('stays on its bar when an earlier bar is deleted', async () => {
  const { engine, advanceTo, updatePlan } = await startTestPlayer({ song });
  const section = song.sections[song.sectionOrder[0]];
  advanceTo(2.2);
  updatePlan({
    song: { ...song, sections: { [section.id]: { ...section, barIds: section.barIds.slice(1) } } },
  });
  advanceTo(8);
  expect(formatBarRoots(engine)).toBe('C A F G');
});

it('keeps the beat number across a change of time signature', async () => {
  const { engine, listeners, advanceTo, updatePlan } = await startTestPlayer({
    song,
    isMetronomeOn: true,
  });
  advanceTo(0.2);
  updatePlan({ song: applyEdits(song, updateDetails({ timeSig: '6/8' })) });
  advanceTo(1.6);
  expect(listIntervals(engine, METRONOME_TRACK_ID)).toEqual([0.5, 0.5, 0.5]);
  expect(Math.floor(listeners.onBeat.mock.calls[2][0].tick / 720)).toBe(2);
});

it('keeps the old style playing until the new one has loaded, then switches on a beat', async () => {
  const { engine, advanceTo, updatePlan } = await startTestPlayer({ song });
  const unblockLoading = engine.blockLoading();
  advanceTo(0.2);
  updatePlan({ style: createPlainStyle({ bassProgram: 38 }) });
  advanceTo(1.2);
  unblockLoading();
  await flushPromises();
  advanceTo(2.1);
  expect(engine.getSoundedNotes(BASS).map(({ instrument }) => instrument.program)).toEqual([
    33, 33, 33, 38, 38,
  ]);
});

it('strikes a held chord again on a track’s new instrument', async () => {
  const { engine, advanceTo, updatePlan } = await startTestPlayer({ song });
  advanceTo(0.2);
  updatePlan({
    song: applyEdits(song, setTrackInstrument(STRINGS, { program: 19, isDrumKit: false })),
  });
  await flushPromises();
  advanceTo(0.6);
  expect(engine.getHeldNotes(STRINGS).map(({ instrument }) => instrument.program)).toEqual([
    19, 19, 19,
  ]);
});

it('sends a level at once, and reschedules nothing for it', async () => {
  const { engine, advanceTo, updatePlan } = await startTestPlayer({ song });
  advanceTo(0.2);
  engine.calls.length = 0;
  updatePlan({ song: applyEdits(song, setTrackLevel(BASS, 'pan', -20)) });
  expect(engine.calls.map(({ method, args }) => [method, ...args])).toEqual([
    ['setMix', BASS, 100, -20, 0, 0],
  ]);
});

it('brings a held chord in on the beat after its track is unmuted', async () => {
  const { engine, advanceTo, updatePlan } = await startTestPlayer({
    song: { ...song, mutedTrackIds: [STRINGS] },
  });
  advanceTo(0.7);
  updatePlan({ song });
  advanceTo(1.1);
  expect(engine.getHeldNotes(STRINGS).map(({ tick }) => tick)).toEqual([960, 960, 960]);
});

it('drops and doubles no onset of a real style, whenever the tempo changes', async () => {
  const style = findBuiltInStyle('campfire-pop')!;
  const listOnsets = async (changes: { delay: number; tempo: number }[]) => {
    const { engine, updatePlan } = await startTestPlayer({
      song,
      style: { ...style, timingJitterMs: 0 },
    });
    for (const { delay, tempo } of changes) {
      engine.advance(delay);
      updatePlan({ song: { ...song, tempo } });
    }
    engine.advance(40);
    return [BASS, DRUMS].map((trackId) => engine.getSoundedNotes(trackId).length);
  };
  const expected = await listOnsets([]);
  const change = fc.record({
    delay: fc.integer({ min: 0, max: 900 }).map((ms) => ms / 1000),
    tempo: fc.integer({ min: 40, max: 240 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(change, { maxLength: 12 }), async (changes) => {
      expect(await listOnsets(changes)).toEqual(expected);
    }),
    { seed: 3, numRuns: 60 },
  );
});
