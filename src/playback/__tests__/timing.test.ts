import { createFakeAudioEngine } from '../../../test/createFakeAudioEngine';
import { createTestSong } from '../../../test/createTestSong';
import { addTestTrack } from '../../../test/editTestSong';
import {
  BASS,
  createPlainStyle,
  formatBassLine,
  listIntervals,
  STRINGS,
} from '../../../test/playbackFixtures';
import { METRONOME_SOUNDS } from '../../music/instruments';
import { createPlayer } from '../createPlayer';
import { METRONOME_TRACK_ID } from '../segmentNotes';
import { startTestPlayer } from './startTestPlayer';

const song = createTestSong('C | Am | F | G');
const { accentPitch } = METRONOME_SOUNDS.woodblock;

describe('metronome', () => {
  it.each([
    ['12/8', 60, 4, 4],
    ['6/8', 60, 2, 2],
    ['2/2', 100, 2, 1.2],
    ['3/4', 120, 3, 1.5],
    ['4/4', 120, 4, 2],
    ['5/4', 150, 5, 2],
  ] as const)(
    'in %s at %d accents one of %d clicks every %d s',
    async (timeSig, tempo, beatCount, barDuration) => {
      const { engine, advanceTo } = await startTestPlayer({
        song: createTestSong('C | F | G', { timeSig, tempo }),
        isMetronomeOn: true,
      });
      advanceTo(barDuration * 3);
      const clicks = engine.getSoundedNotes(METRONOME_TRACK_ID);
      const accents = clicks.filter(({ pitch }) => pitch === accentPitch);
      expect(clicks).toHaveLength(3 * beatCount);
      expect(accents).toEqual([clicks[0], clicks[beatCount], clicks[2 * beatCount]]);
      expect(accents[2].startTime - accents[1].startTime).toBeCloseTo(barDuration, 6);
    },
  );

  it('sounds while a part is soloed', async () => {
    const { engine, advanceTo } = await startTestPlayer({
      song: { ...song, soloedTrackIds: [BASS] },
      isMetronomeOn: true,
    });
    advanceTo(1.9);
    expect(engine.getSoundedNotes(METRONOME_TRACK_ID)).toHaveLength(4);
  });
});

describe('count-in', () => {
  it('plays once, and not again at a loop’s end or after a seek', async () => {
    const { engine, player, advanceTo, startTime } = await startTestPlayer(
      { song, loop: { startBar: 0, endBar: 1 } },
      { countInBars: 2 },
    );
    advanceTo(9);
    player.seek(0);
    advanceTo(12);
    expect(engine.getSoundedNotes(METRONOME_TRACK_ID)).toHaveLength(8);
    expect(engine.getSoundedNotes(BASS)[0].startTime - startTime).toBeCloseTo(4, 6);
  });

  it('counts on to an entry in the middle of a bar', async () => {
    const { engine, advanceTo } = await startTestPlayer(
      { song },
      { countInBars: 1, startTick: 1920 + 960 },
    );
    advanceTo(4.1);
    const accents = engine
      .getSoundedNotes(METRONOME_TRACK_ID)
      .map(({ pitch }) => pitch === accentPitch);
    expect(accents).toEqual([true, false, false, false, true, false]);
    expect(formatBassLine(engine)).toBe('A A F');
  });

  it('takes a new tempo from its next click', async () => {
    const { engine, advanceTo, updatePlan } = await startTestPlayer({ song }, { countInBars: 1 });
    advanceTo(0.2);
    updatePlan({ song: { ...song, tempo: 60 } });
    advanceTo(3.6);
    expect(listIntervals(engine, METRONOME_TRACK_ID)).toEqual([0.5, 1, 1]);
    expect(formatBassLine(engine)).toBe('C');
  });
});

describe('start and end', () => {
  it('plays to the end and lets the last notes ring', async () => {
    const { engine, listeners, advanceTo } = await startTestPlayer({ song });
    advanceTo(7.95);
    expect(listeners.onEnd).not.toHaveBeenCalled();
    advanceTo(8.1);
    expect(listeners.onEnd).toHaveBeenCalledTimes(1);
    expect(listeners.onBeat).toHaveBeenCalledTimes(16);
    expect(engine.getHeldNotes(STRINGS)).toHaveLength(3);
  });

  it('strikes the notes that are held at the start tick', async () => {
    const melodySong = addTestTrack(song, 'melody', [[0, 72, 3 * 1920]]);
    const { engine, advanceTo } = await startTestPlayer(
      { song: melodySong },
      { startTick: 1920 + 480 },
    );
    advanceTo(0.1);
    expect(engine.getHeldNotes('melody')).toHaveLength(1);
    expect(engine.getHeldNotes(STRINGS)).toHaveLength(3);
  });

  it('leaves no note after a stop', async () => {
    const { engine, player, advanceTo } = await startTestPlayer({ song });
    advanceTo(0.45);
    player.stop();
    advanceTo(3);
    expect(formatBassLine(engine)).toBe('C');
    expect(engine.getHeldNotes()).toEqual([]);
  });

  it('does not start if it is stopped while loading', async () => {
    const engine = createFakeAudioEngine();
    const player = createPlayer(engine);
    const unblockLoading = engine.blockLoading();
    const start = player.play({ song, style: createPlainStyle() });
    player.stop();
    unblockLoading();
    expect(await start).toBe(false);
    engine.advance(1);
    expect(engine.getSoundedNotes()).toEqual([]);
  });

  it('plays the rest of the band when an instrument fails to load', async () => {
    const engine = createFakeAudioEngine();
    engine.failInstrument({ program: 48, isDrumKit: false });
    const { listeners, advanceTo } = await startTestPlayer({ song }, {}, engine);
    advanceTo(0.9);
    expect(listeners.onLoadFailure.mock.calls).toEqual([[[{ program: 48, isDrumKit: false }]]]);
    expect(formatBassLine(engine)).toBe('C C');
  });
});

describe('seek', () => {
  it('releases the old chord and plays on from the new bar', async () => {
    const { engine, player, advanceTo } = await startTestPlayer({ song });
    advanceTo(0.2);
    player.seek(3 * 1920);
    advanceTo(0.9);
    expect(formatBassLine(engine)).toBe('C G G');
    expect(
      engine
        .getHeldNotes(STRINGS)
        .map(({ pitch }) => pitch % 12)
        .sort(),
    ).toEqual([11, 2, 7]);
  });

  it('is not undone by a change that follows at once', async () => {
    const { engine, player, advanceTo, updatePlan } = await startTestPlayer({ song });
    advanceTo(0.2);
    player.seek(2 * 1920);
    updatePlan({ isMetronomeOn: true });
    advanceTo(0.9);
    expect(formatBassLine(engine)).toBe('C F F');
  });
});

describe('stall', () => {
  it('skips ahead with no burst of late notes, and brings the held chord back', async () => {
    const { engine, advanceTo, startTime } = await startTestPlayer({ song });
    advanceTo(0.2);
    engine.stall(4);
    advanceTo(5.1);
    expect(formatBassLine(engine)).toBe('C F F');
    expect(engine.getSoundedNotes(BASS)[1].startTime - startTime).toBeCloseTo(4.5, 6);
    expect(engine.getHeldNotes(STRINGS)).toHaveLength(3);
  });

  it('loses no note in half a second while in the background', async () => {
    const { engine, player, advanceTo } = await startTestPlayer({ song });
    player.setBackground(true);
    advanceTo(0.2);
    engine.stall(0.5);
    advanceTo(1.9);
    expect(formatBassLine(engine)).toBe('C C C C');
  });
});

describe('locate', () => {
  it('maps past times across a loop’s end and a tempo change', async () => {
    const { player, advanceTo, updatePlan, startTime } = await startTestPlayer({
      song,
      loop: { startBar: 1, endBar: 2 },
    });
    advanceTo(2.2);
    updatePlan({ song: { ...song, tempo: 60 } });
    advanceTo(3.6);
    expect(player.locate(startTime + 1.75)).toMatchObject({
      tick: 1920 + 1680,
      jumpTick: 3840,
    });
    expect(player.locate(startTime + 2.25)).toMatchObject({
      tick: 1920 + 240,
      tempo: 120,
    });
    expect(player.locate(startTime + 3.5)).toMatchObject({
      tick: 1920 + 960,
      transportTick: 2880,
      tempo: 60,
    });
  });
});
