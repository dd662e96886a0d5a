import { setTimeout } from 'node:timers/promises';
import { findBuiltInStyle } from '../../src/formats/style/builtInStyles';
import { STANDARD_KIT } from '../../src/music/instruments';
import { TICKS_PER_QUARTER } from '../../src/music/units';
import { setTempo } from '../../src/song/edits/detailEdits';
import { setTrackLevel } from '../../src/song/edits/trackEdits';
import type { Song } from '../../src/song/song';
import { getStyleTrackId } from '../../src/song/tracks';
import { createTestSong } from '../createTestSong';
import { addTestTrack, applyEdits } from '../editTestSong';
import { createCoreEngine } from './core/createCoreEngine';
import { renderWav } from './renderWav';
import { createStyleSong } from './support/measureStyle';
import { getSongDuration, playSong } from './support/playSong';
import {
  INAUDIBLE_AMPLITUDE,
  findOnsets,
  getLevel,
  getPeak,
  sliceAudio,
  subtractAudio,
} from './support/signal';

const CLAVES = 75;
const style = findBuiltInStyle('campfire-pop')!;
const bandSong = createStyleSong(style, 'chorus');

describe('onsets', () => {
  const loop = { startBar: 0, endBar: 1 };

  /** One bar with a dry click on each beat, and the band muted. */
  function createClickSong(tempo: number) {
    const clicks = [0, 1, 2, 3].map((beat) => [beat * TICKS_PER_QUARTER, CLAVES]);
    const song = addTestTrack(createTestSong('C', { tempo }), 'click', clicks, STANDARD_KIT);
    return { ...applyEdits(song, setTrackLevel('click', 'reverb', 0)), soloedTrackIds: ['click'] };
  }

  async function playClicks(song: Song) {
    const core = createCoreEngine();
    const setEngineTempo = jest.spyOn(core.engine, 'setTempo');
    const playback = await playSong({ song, style, loop }, core);
    const [, , startTime] = setEngineTempo.mock.calls[0]!;
    return { ...playback, startTime };
  }

  const findClicks = (audio: Parameters<typeof findOnsets>[0]) =>
    findOnsets(audio, INAUDIBLE_AMPLITUDE, 0.05);
  const getLargestError = (onsets: number[], getExpectedTime: (index: number) => number) =>
    Math.max(...onsets.map((time, index) => Math.abs(time - getExpectedTime(index))));

  test('stay within 1 ms of their ticks for 100 loop passes', async () => {
    const beatDuration = 60 / 233;
    const { render, startTime } = await playClicks(createClickSong(233));
    const onsets = findClicks(await render(400 * beatDuration));
    expect(onsets).toHaveLength(400);
    expect(getLargestError(onsets, (beat) => startTime + beat * beatDuration)).toBeLessThan(0.001);
  });

  test('stay within 1 ms of their ticks across a tempo change', async () => {
    const song = createClickSong(120);
    const { render, player, context, startTime } = await playClicks(song);
    // The fourth beat, at 1.58 s, is already scheduled when the tempo changes.
    const before = findClicks(await render(1.47));
    const changeTime = context.currentTime;
    player.update({ song: applyEdits(song, setTempo(173)), style, loop });
    const after = findClicks(await render(5)).map((time) => changeTime + time);

    const getBeatTime = (beat: number) =>
      startTime + Math.min(beat, 3) * 0.5 + Math.max(0, beat - 3) * (60 / 173);
    expect([before.length, after.length]).toEqual([3, 15]);
    expect(getLargestError([...before, ...after], getBeatTime)).toBeLessThan(0.001);
  });
});

describe('mute and solo', () => {
  const bassId = getStyleTrackId('Bass');
  const renderBand = async (changes: Partial<Song>) =>
    (await playSong({ song: { ...bandSong, ...changes }, style })).render(3);

  test('the band is the sum of its soloed bass and itself with the bass muted', async () => {
    const band = await renderBand({});
    const bass = await renderBand({ soloedTrackIds: [bassId] });
    const others = await renderBand({ mutedTrackIds: [bassId] });
    expect(getLevel(bass)).toBeGreaterThan(getLevel(band) - 12);
    expect(getLevel(others)).toBeGreaterThan(getLevel(band) - 12);
    expect(getLevel(subtractAudio(subtractAudio(band, others), bass))).toBeLessThan(
      getLevel(band) - 40,
    );
  });

  test('muting a soloed track while it plays silences the output', async () => {
    const song = { ...bandSong, soloedTrackIds: [bassId] };
    const { render, player } = await playSong({ song, style });
    await render(0.3);
    player.update({ song: { ...song, mutedTrackIds: [bassId] }, style });
    expect(getPeak(sliceAudio(await render(2), 1))).toBeLessThan(INAUDIBLE_AMPLITUDE);
  });
});

test('no voice is left after stop', async () => {
  const core = createCoreEngine();
  await core.engine.resume();
  await core.render(0.1);
  const idleSourceCount = core.context.countActiveSources();
  const { player, render, context } = await playSong({ song: bandSong, style }, core);
  await render(3);
  expect(context.countActiveSources()).toBeGreaterThan(idleSourceCount + 5);

  player.stop();
  await render(0.2);
  expect(context.countActiveSources()).toBe(idleSourceCount);
  expect(getPeak(sliceAudio(await render(1.5), 1))).toBeLessThan(INAUDIBLE_AMPLITUDE);
});

test('the node count is flat over an hour of playback', async () => {
  // The rate does not affect the graph, and a low one renders faster.
  const core = createCoreEngine(8000);
  const plan = { song: bandSong, style, loop: { startBar: 0, endBar: 4 } };
  const { render, context, collectGarbage } = await playSong(plan, core);
  const nodeCounts: number[] = [];
  while (context.currentTime < 3600) {
    expect(getLevel(await render(getSongDuration(bandSong) * 10))).toBeGreaterThan(-40);
    // A collection that completes an incremental one keeps what that had already marked.
    await collectGarbage();
    await collectGarbage();
    await render(0.05);
    // The library destroys nodes on a thread of its own.
    await setTimeout(50);
    nodeCounts.push(context.countNodes());
  }
  const firstPeak = Math.max(...nodeCounts.slice(0, 10));
  expect(firstPeak).toBeLessThan(300);
  expect(Math.max(...nodeCounts.slice(-10))).toBeLessThan(firstPeak * 1.25);
  expect(context.countDroppedEvents()).toBe(0);
});

test('renderWav writes the song and its tail as 16-bit stereo', async () => {
  const file = Buffer.from(await renderWav(bandSong, style));
  const duration = file.readUInt32LE(40) / file.readUInt32LE(28);
  expect(file.toString('latin1', 8, 12)).toBe('WAVE');
  expect(file.readUInt32LE(40)).toBe(file.length - 44);
  expect(duration - getSongDuration(bandSong)).toBeGreaterThan(1);
  expect(duration - getSongDuration(bandSong)).toBeLessThan(10);
});
