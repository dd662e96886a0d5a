import type { Mix } from '../../src/audio/strip';
import { PIANO } from '../../src/music/instruments';
import { createNote, ORGAN, startEngine, WOODBLOCK } from './support/playNotes';
import {
  CLICK_THRESHOLD,
  INAUDIBLE_AMPLITUDE,
  findOnsets,
  getLevel,
  getMeanSquare,
  getPeak,
  measureClick,
  sliceAudio,
  subtractAudio,
} from './support/signal';

/** Its samples are mono. */
const FINGERED_BASS = { program: 33, isDrumKit: false };

async function renderNote(mix: Partial<Mix>, instrument = WOODBLOCK, duration = 0.1) {
  const { engine, render } = await startEngine({ track: instrument }, mix);
  engine.schedule([createNote('track', 60, 0.1, duration)], 0);
  return render(duration + 1.5);
}

test('halving the volume lowers the level by 12 dB', async () => {
  const difference =
    getLevel(await renderNote({ volume: 50 })) - getLevel(await renderNote({ volume: 100 }));
  expect(difference).toBeCloseTo(-12, 0);
});

test('volume 0 silences a track and its effects', async () => {
  expect(getPeak(await renderNote({ volume: 0, reverb: 127, chorus: 127 }))).toBe(0);
});

test.each([
  { pan: -64, near: 'left', far: 'right' },
  { pan: 63, near: 'right', far: 'left' },
] as const)('pan $pan puts a track on the $near only', async ({ pan, near, far }) => {
  const audio = await renderNote({ pan }, PIANO);
  expect(getMeanSquare(audio[far]) / getMeanSquare(audio[near])).toBeLessThan(1e-6);
});

test.each([-64, -30, 30, 63])('pan %i keeps the level of a centred sound', async (pan) => {
  const centred = await renderNote({}, FINGERED_BASS);
  expect(getLevel(await renderNote({ pan }, FINGERED_BASS))).toBeCloseTo(getLevel(centred), 1);
});

describe('reverb', () => {
  test('adds a tail that grows with the send', async () => {
    const getTailLevel = async (reverb: number) =>
      getLevel(sliceAudio(await renderNote({ reverb }), 0.6, 0.8));
    expect(await getTailLevel(127)).toBeGreaterThan((await getTailLevel(0)) + 20);
    expect((await getTailLevel(127)) - (await getTailLevel(32))).toBeCloseTo(12, 0);
  });

  test('differs between the channels', async () => {
    const tail = sliceAudio(await renderNote({ reverb: 127 }), 0.6, 0.8);
    const side = subtractAudio(tail, { ...tail, left: tail.right, right: tail.left });
    expect(getLevel(side)).toBeGreaterThan(getLevel(tail) - 3);
  });
});

describe('chorus', () => {
  test('adds delayed copies, and leaves the direct sound as it is', async () => {
    const dry = await renderNote({});
    const copies = subtractAudio(await renderNote({ chorus: 127 }), dry);
    const delay = findOnsets(copies, 1e-4, 0.2)[0]! - findOnsets(dry, 1e-4, 0.2)[0]!;
    expect(delay).toBeGreaterThan(0.008);
    expect(delay).toBeLessThan(0.03);
    expect(getLevel(copies)).toBeGreaterThan(getLevel(dry) - 12);
  });

  test('moves over time', async () => {
    const dry = await renderNote({}, FINGERED_BASS, 2);
    const copies = subtractAudio(await renderNote({ chorus: 127 }, FINGERED_BASS, 2), dry);
    const gains = [0.3, 0.6, 0.9, 1.2, 1.5].map(
      (time) =>
        getLevel(sliceAudio(copies, time, time + 0.1)) -
        getLevel(sliceAudio(dry, time, time + 0.1)),
    );
    expect(Math.max(...gains) - Math.min(...gains)).toBeGreaterThan(1);
  });
});

test.each(['reverb', 'chorus'])('%s still sounds after a silence', async (effect) => {
  const renderSecondNote = async (level: number) => {
    const { engine, render } = await startEngine({ track: WOODBLOCK }, { [effect]: level });
    engine.schedule([createNote('track', 60, 0.1, 0.1)], 0);
    const silence = sliceAudio(await render(5), 3);
    expect(getPeak(silence)).toBeLessThan(INAUDIBLE_AMPLITUDE);
    engine.schedule([createNote('track', 60, 5.1, 0.1)], 0);
    return render(1);
  };
  const dry = await renderSecondNote(0);
  expect(getLevel(subtractAudio(await renderSecondNote(127), dry))).toBeGreaterThan(
    getLevel(dry) - 12,
  );
});

test('a fader acts on a sounding note without a click', async () => {
  const { engine, context, render } = await startEngine({ track: ORGAN });
  engine.schedule([createNote('track', 60, 0.1, 5)], 0);
  const before = await render(1);
  const changeTime = context.currentTime;
  engine.setMix('track', 0, 0, 0, 0);
  const after = await render(0.3);
  const joinChannel = (channel: 'left' | 'right') =>
    Float32Array.from([...before[channel], ...after[channel]]);
  expect(
    measureClick({ ...before, left: joinChannel('left'), right: joinChannel('right') }, changeTime),
  ).toBeLessThan(CLICK_THRESHOLD);
  expect(getPeak(sliceAudio(after, 0.1))).toBeLessThan(INAUDIBLE_AMPLITUDE);
});

test('the last of 200 fader moves applies', async () => {
  const { engine, render } = await startEngine({ track: ORGAN });
  engine.schedule([createNote('track', 60, 0.1, 5)], 0);
  await render(0.5);
  for (let step = 199; step >= 0; step--) engine.setMix('track', step / 2, 0, 0, 0);
  expect(getPeak(sliceAudio(await render(0.3), 0.1))).toBeLessThan(INAUDIBLE_AMPLITUDE);
});

test('a mix far too loud stays below full scale', async () => {
  const trackIds = Array.from({ length: 16 }, (_, index) => `track${index}`);
  const { engine, render } = await startEngine(
    Object.fromEntries(trackIds.map((id) => [id, PIANO])),
    { volume: 127 },
  );
  engine.schedule(
    trackIds.map((trackId) => createNote(trackId, 48, 0.1, 1, 127)),
    0,
  );
  const peak = getPeak(await render(0.5));
  expect(peak).toBeGreaterThan(0.95);
  expect(peak).toBeLessThan(0.99);
});
