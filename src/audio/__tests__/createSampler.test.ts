import { PIANO } from '../../music/instruments';
import { createSampler } from '../createSampler';
import { LOOP_START_FRAME, SAMPLE_FRAME_COUNT, createFakePlatform } from './createFakePlatform';

const ORGAN = { program: 16, isDrumKit: false };

function createNote(tick: number, pitch = 60, duration = 480, velocity = 64) {
  return { trackId: 'keys', tick, pitch, duration, velocity };
}

/** A running sampler with one track, on which 480 ticks last a second from time 1. */
async function setUp(sampleRate?: number) {
  const fake = createFakePlatform(sampleRate);
  const engine = createSampler(fake.platform);
  await engine.loadInstruments([PIANO]);
  await engine.resume();
  engine.setInstrument('keys', PIANO);
  engine.setTempo(60, 0, 1);
  const getStartTimes = () => fake.getVoices().map((voice) => Number(voice.startTime.toFixed(4)));
  return { ...fake, engine, getStartTimes };
}

describe('scheduling', () => {
  test('a note starts at the time of atTick plus its tick', async () => {
    const { engine, getStartTimes } = await setUp();
    engine.schedule([createNote(240)], 960);
    expect(getStartTimes()).toEqual([3.5]);
  });

  test('a tempo change moves only the ticks after it', async () => {
    const { engine, getStartTimes } = await setUp();
    engine.setTempo(120, 480, 2);
    engine.schedule([createNote(240), createNote(960)], 0);
    expect(getStartTimes()).toEqual([1.5, 2.5]);
  });

  test('ticks can start again from 0', async () => {
    const { engine, getStartTimes } = await setUp();
    engine.setTempo(120, 480, 2);
    engine.setTempo(60, 0, 10);
    engine.schedule([createNote(960)], 0);
    expect(getStartTimes()).toEqual([12]);
  });

  test('a large burst is spread over clock calls, earliest note first', async () => {
    const { engine, getStartTimes, advanceTo } = await setUp();
    engine.schedule(
      Array.from({ length: 40 }, (_, index) => createNote(39 - index, index)),
      0,
    );
    expect(getStartTimes().length).toBeLessThanOrEqual(25);
    expect(getStartTimes()[0]).toBe(1);
    advanceTo(0.025);
    expect(getStartTimes()).toHaveLength(40);
  });

  test('notes that a stall has made late are skipped', async () => {
    const { engine, getStartTimes, advanceTo } = await setUp();
    advanceTo(2);
    engine.schedule([createNote(0), createNote(960)], 0);
    expect(getStartTimes()).toEqual([3]);
  });

  test('a repeated pitch fades its predecessor', async () => {
    const { engine, getVoices } = await setUp();
    engine.schedule([createNote(0, 60, 4800), createNote(0, 64, 4800), createNote(480, 60)], 0);
    expect(getVoices()[0]!.stopTime).toBeLessThan(2.2);
    expect(getVoices()[1]!.stopTime).toBeGreaterThan(11);
  });

  test('the 49th voice replaces the quietest', async () => {
    const { engine, getVoices, advanceTo } = await setUp();
    const chord = Array.from({ length: 48 }, (_, pitch) =>
      createNote(0, pitch, 4800, pitch === 7 ? 10 : 60),
    );
    engine.schedule([...chord, createNote(480, 100, 4800)], 0);
    [0.025, 0.05].forEach(advanceTo);
    expect(getVoices().flatMap((voice, index) => (voice.stopTime < 3 ? [index] : []))).toEqual([7]);
  });
});

describe('samples', () => {
  test('velocity selects the zone, and detune sets the pitch', async () => {
    const { engine, getVoices } = await setUp();
    engine.schedule([createNote(0, 62, 480, 64), createNote(0, 59, 480, 65)], 0);
    expect(
      getVoices().map(({ buffer, detune }) => [buffer!.numberOfChannels, detune.value]),
    ).toEqual([
      [1, 200],
      [2, 600],
    ]);
  });

  test("detune makes up for the context's rate, and loop points fall on their frames", async () => {
    const { engine, getVoices } = await setUp(88200);
    engine.schedule([createNote(0)], 0);
    const { detune, loopStart, loopEnd } = getVoices()[0]!;
    expect(detune.value).toBe(-1200);
    expect([loopStart, loopEnd].map((time) => Math.floor(time * 88200))).toEqual([
      LOOP_START_FRAME,
      SAMPLE_FRAME_COUNT,
    ]);
  });

  test("a loop's last frame leads into its first", async () => {
    const { engine, getVoices } = await setUp();
    engine.schedule([createNote(0)], 0);
    const frames = getVoices()[0]!.buffer!.getChannelData(0);
    expect(frames[SAMPLE_FRAME_COUNT - 1]).toBe(frames[LOOP_START_FRAME - 1]);
  });

  test('an instrument that fails to load is reported and silent, and the others load', async () => {
    const { engine, platform, getVoices } = await setUp();
    const guitar = { program: 24, isDrumKit: false };
    platform.decodeInstrument.mockRejectedValueOnce(new Error('corrupt file'));
    expect(await engine.loadInstruments([ORGAN, guitar])).toEqual([ORGAN]);
    expect(engine.isInstrumentLoaded(guitar)).toBe(true);
    engine.setInstrument('keys', ORGAN);
    engine.schedule([createNote(0)], 0);
    expect(getVoices()).toEqual([]);
  });
});

describe('the graph', () => {
  test('returns to its idle size once notes have ended', async () => {
    const { engine, advanceTo, countConnectedNodes } = await setUp();
    const idleCount = countConnectedNodes();
    engine.setMix('keys', 100, 0, 40, 40);
    engine.schedule([createNote(0)], 0);
    advanceTo(1.9);
    expect(countConnectedNodes()).toBe(idleCount + 6);
    advanceTo(2.2);
    expect(countConnectedNodes()).toBe(idleCount);
  });

  test('has a send only while its level is above 0', async () => {
    const { engine, advanceTo, countConnectedNodes } = await setUp();
    engine.schedule([createNote(0)], 0);
    const dryCount = countConnectedNodes();
    engine.setMix('keys', 100, 0, 40, 0);
    expect(countConnectedNodes()).toBe(dryCount + 1);
    engine.setMix('keys', 100, 0, 0, 0);
    advanceTo(0.1);
    expect(countConnectedNodes()).toBe(dryCount);
  });

  test('keeps a cancelled voice connected until its start time', async () => {
    const { engine, advanceTo, getVoices } = await setUp();
    engine.schedule([createNote(0)], 0);
    engine.stopAll();
    advanceTo(0.9);
    expect(getVoices()[0]!.outputs.size).toBe(1);
    advanceTo(1.1);
    expect(getVoices()[0]!.outputs.size).toBe(0);
  });

  test('has its reverb impulse once an instrument has loaded, and no connection yet', async () => {
    const { platform, nodes, countConnectedNodes } = createFakePlatform();
    const engine = createSampler(platform);
    const listConvolvers = () => nodes.filter(({ kind }) => kind === 'convolver');
    await engine.loadInstruments([PIANO]);
    expect(listConvolvers()[0]?.buffer?.numberOfChannels).toBe(2);
    expect(countConnectedNodes()).toBe(0);
    await engine.resume();
    expect(listConvolvers().map(({ outputs }) => outputs.size)).toEqual([1]);
  });

  test('does not change while the output is suspended', async () => {
    const { engine, nodes, getVoices } = await setUp();
    await engine.suspend();
    const nodeCount = nodes.length;
    engine.setMix('keys', 100, 0, 40, 40);
    engine.schedule([createNote(0)], 0);
    expect(nodes).toHaveLength(nodeCount);
    await engine.resume();
    expect(getVoices()).toHaveLength(1);
  });

  test('never revives a stopped voice', async () => {
    const { engine, advanceTo, getVoices } = await setUp();
    engine.schedule([createNote(0, 60, 4800)], 0);
    advanceTo(1.5);
    engine.stopAll();
    engine.cancelFrom(240, [{ trackId: 'keys', pitch: 60, endTick: 9600 }]);
    expect(getVoices()[0]!.stopTime).toBeLessThan(1.6);
  });
});

describe('live notes', () => {
  test('resume the output, and still end if they are stopped before it starts', async () => {
    const { engine, getVoices } = await setUp();
    await engine.suspend();
    engine.startNote('keys', 60, 64);
    engine.stopNote('keys', 60);
    await new Promise(setImmediate);
    expect(engine.isRunning()).toBe(true);
    expect(getVoices()[0]!.stopTime).toBeLessThan(0.2);
  });

  test('are dropped when the output cannot start', async () => {
    const { engine, platform, getVoices } = await setUp();
    await engine.suspend();
    platform.resumeOutput.mockRejectedValueOnce(new Error('a call is active'));
    engine.startNote('keys', 60, 64);
    await new Promise(setImmediate);
    await engine.resume();
    expect(getVoices()).toEqual([]);
  });

  test('outlast cancelFrom, and end with their track', async () => {
    const { engine, getVoices } = await setUp();
    engine.startNote('keys', 60, 64);
    engine.cancelFrom(0, []);
    expect(getVoices()[0]!.stopTime).toBe(Infinity);
    engine.removeTrack('keys');
    expect(getVoices()[0]!.stopTime).toBeLessThan(0.2);
  });
});

test('a resume that follows a suspend leaves the output running', async () => {
  const { engine } = await setUp();
  await Promise.all([engine.suspend(), engine.resume()]);
  expect(engine.isRunning()).toBe(true);
});
