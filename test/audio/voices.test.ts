import { MAX_VOICE_COUNT } from '../../src/audio/voicePool';
import { PIANO, STANDARD_KIT } from '../../src/music/instruments';
import { TICKS_PER_QUARTER } from '../../src/music/units';
import { createNote, ORGAN, startEngine, WOODBLOCK } from './support/playNotes';
import {
  CLICK_THRESHOLD,
  INAUDIBLE_AMPLITUDE,
  findOnsets,
  getLevel,
  getPeak,
  measureClick,
  sliceAudio,
  subtractAudio,
} from './support/signal';

const SLOW_STRINGS = { program: 49, isDrumKit: false };
const [CLOSED_HAT, OPEN_HAT, CRASH] = [42, 46, 49];
const TRACK_IDS = Array.from({ length: 32 }, (_, index) => `track${index}`);

describe('a 32-track downbeat', () => {
  const startTracks = (instrument = PIANO, mix = {}) =>
    startEngine(Object.fromEntries(TRACK_IDS.map((trackId) => [trackId, instrument])), mix);

  test('sounds every track on time', async () => {
    const renderTracks = async (trackIds: string[], volume: number) => {
      const { engine, render } = await startTracks(PIANO, { volume, reverb: 40, chorus: 40 });
      engine.schedule(
        trackIds.map((trackId) => createNote(trackId, 60, 0.08, 0.5)),
        0,
      );
      return render(0.5);
    };
    // Amplitude is the square of volume, so 32 tracks at 20 equal 2 tracks at 80.
    const allTracks = await renderTracks(TRACK_IDS, 20);
    const twoTracks = await renderTracks(TRACK_IDS.slice(0, 2), 80);
    expect(getLevel(subtractAudio(allTracks, twoTracks))).toBeLessThan(getLevel(allTracks) - 60);
  });

  test('drops no event with a four-note chord on each track, a fader move and a stop', async () => {
    const { engine, context, render } = await startTracks(PIANO, { reverb: 40, chorus: 40 });
    const notes = TRACK_IDS.flatMap((trackId) =>
      [48, 55, 60, 64].map((pitch) => createNote(trackId, pitch, 0.15, 1)),
    );
    engine.schedule(notes, 0);
    await render(0.1);
    TRACK_IDS.forEach((trackId) => engine.setMix(trackId, 90, 10, 30, 30));
    await render(0.1);
    engine.stopAll();
    await render(0.2);
    expect(context.countDroppedEvents()).toBe(0);
  });
});

test('voices beyond the cap replace earlier ones', async () => {
  const { engine, context, render } = await startEngine({ organ: ORGAN }, { volume: 30 });
  await render(0.1);
  const idleSourceCount = context.countActiveSources();
  engine.schedule(
    Array.from({ length: 70 }, (_, index) => createNote('organ', 24 + index, 0.3 + index / 100, 5)),
    0,
  );
  await render(1.5);
  expect(context.countActiveSources() - idleSourceCount).toBe(MAX_VOICE_COUNT);
});

test('a closed hi-hat chokes the open one', async () => {
  const getTailLevel = async (secondPitch: number) => {
    const { engine, render } = await startEngine({ drums: STANDARD_KIT });
    engine.schedule(
      [createNote('drums', OPEN_HAT, 0.1, 0.1), createNote('drums', secondPitch, 0.2, 0.1, 1)],
      0,
    );
    return getLevel(sliceAudio(await render(0.6), 0.3));
  };
  expect(await getTailLevel(CLOSED_HAT)).toBeLessThan((await getTailLevel(CRASH)) - 30);
});

test('a note released during a slow attack fades from where it is', async () => {
  const { engine, render } = await startEngine({ strings: SLOW_STRINGS });
  engine.schedule([createNote('strings', 60, 0.1, 0.1)], 0);
  const audio = await render(0.6);
  expect(measureClick(audio, 0.2)).toBeLessThan(CLICK_THRESHOLD);
  expect(getLevel(sliceAudio(audio, 0.2, 0.25))).toBeGreaterThan(
    getLevel(sliceAudio(audio, 0.15, 0.2)) - 3,
  );
});

test('a live note sounds at once and lasts until it is stopped', async () => {
  const { engine, render } = await startEngine({ organ: ORGAN });
  engine.startNote('organ', 60, 100);
  const held = await render(1);
  engine.stopNote('organ', 60);
  const released = await render(1);
  expect(findOnsets(held, 1e-3, 0.1)[0]).toBeLessThan(0.02);
  expect(getLevel(sliceAudio(held, 0.9))).toBeGreaterThan(-40);
  expect(getPeak(sliceAudio(released, 0.8))).toBeLessThan(INAUDIBLE_AMPLITUDE);
});

describe('cancelFrom', () => {
  const ONE_SECOND = TICKS_PER_QUARTER;

  async function renderOrganNote(duration: number, sustainedUntil?: number) {
    const { engine, render } = await startEngine({ organ: ORGAN });
    engine.schedule([createNote('organ', 60, 0.1, duration)], 0);
    await render(0.8);
    const sustainedNotes = sustainedUntil
      ? [{ trackId: 'organ', pitch: 60, endTick: sustainedUntil * ONE_SECOND }]
      : [];
    engine.cancelFrom(ONE_SECOND, sustainedNotes);
    return render(2);
  }

  async function renderUncancelledOrganNote(duration: number) {
    const { engine, render } = await startEngine({ organ: ORGAN });
    engine.schedule([createNote('organ', 60, 0.1, duration)], 0);
    await render(0.8);
    return render(2);
  }

  test('releases a held note as if it had been written to end there', async () => {
    const difference = subtractAudio(
      await renderOrganNote(5),
      await renderUncancelledOrganNote(0.9),
    );
    expect(getPeak(difference)).toBeLessThan(INAUDIBLE_AMPLITUDE);
  });

  test('extends a sustained note as if it had been written longer', async () => {
    const difference = subtractAudio(
      await renderOrganNote(1, 2),
      await renderUncancelledOrganNote(1.9),
    );
    expect(getPeak(difference)).toBeLessThan(INAUDIBLE_AMPLITUDE);
  });

  test('silences later notes and keeps earlier ones', async () => {
    const { engine, render } = await startEngine({ block: WOODBLOCK });
    engine.schedule(
      [0.1, 1, 1.5].map((time) => createNote('block', 60, time, 0.1)),
      0,
    );
    engine.cancelFrom(ONE_SECOND, []);
    expect(findOnsets(await render(2), 1e-3, 0.1)).toEqual([expect.closeTo(0.1, 2)]);
  });

  test('lets an open hi-hat ring when the note that would choke it is cancelled', async () => {
    const renderHat = async (notes: ReturnType<typeof createNote>[]) => {
      const { engine, render } = await startEngine({ drums: STANDARD_KIT });
      engine.schedule([createNote('drums', OPEN_HAT, 0.9, 0.05), ...notes], 0);
      engine.cancelFrom(ONE_SECOND, []);
      return render(1.5);
    };
    const difference = subtractAudio(
      await renderHat([createNote('drums', CLOSED_HAT, 1, 0.1)]),
      await renderHat([]),
    );
    expect(getPeak(difference)).toBeLessThan(INAUDIBLE_AMPLITUDE);
  });
});
