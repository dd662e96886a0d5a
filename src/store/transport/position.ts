import { getMeter, getSecondsPerTick } from '../../music/timeSignature';
import { clamp, modulo, type Ticks } from '../../music/units';
import { findNextChord } from '../../playback/findNextChord';
import { findNextPoint, FIRST_PASS } from '../../playback/route';
import type { PlaybackLocation, PlaybackPlan } from '../../playback/types';
import type { Song } from '../../song/song';
import { findChordAtTick, getSongTicks } from '../../song/timeline';
import type { PlayheadAnchor, TransportValues } from './transportState';

export function clampToSong(song: Song, tick: Ticks): Ticks {
  return clamp(Math.round(tick), 0, getSongTicks(song) - 1);
}

export function getSongBarIndex(song: Song, tick: Ticks): number {
  return Math.floor(tick / getMeter(song.timeSig).barTicks);
}

export function createStillAnchor(tick: Ticks): PlayheadAnchor {
  return { tick, timeMs: 0, ticksPerMs: 0, endTick: tick };
}

/** Moves to the end of the beat, where the next anchor takes over. */
export function createAnchor(
  song: Song,
  location: PlaybackLocation,
  timeMs: number,
): PlayheadAnchor {
  const { tick, entryTick, tempo } = location;
  if (entryTick !== null) return createStillAnchor(entryTick);
  const { beatTicks } = getMeter(song.timeSig);
  const ticksPerMs = 1 / (getSecondsPerTick(tempo, song.timeSig) * 1000);
  return { tick, timeMs, ticksPerMs, endTick: tick - modulo(tick, beatTicks) + beatTicks };
}

/** The values that follow the position, for a playhead that stands at `tick`. */
export function getStillValues(plan: PlaybackPlan, tick: Ticks): Partial<TransportValues> {
  const point = { barIndex: getSongBarIndex(plan.song, tick), pass: FIRST_PASS, command: null };
  return {
    positionTick: tick,
    countInBeatsLeft: 0,
    nextBarIndex: findNextPoint(plan, point)?.barIndex ?? null,
    currentChord: findChordAtTick(plan.song, tick),
    nextChord: findNextChord(plan, point, tick),
    anchor: createStillAnchor(tick),
    pendingCommand: null,
    hasLeftLoop: false,
    nextKeyShift: null,
  };
}

export function getStoppedValues(plan: PlaybackPlan, cursorTick: Ticks): Partial<TransportValues> {
  return {
    ...getStillValues(plan, cursorTick),
    cursorTick,
    trainerTempo: plan.speedTrainer?.startTempo ?? null,
    keyShift: 0,
  };
}

export function getPlayingValues(
  plan: PlaybackPlan,
  location: PlaybackLocation,
  timeMs: number,
): Partial<TransportValues> {
  const { song, speedTrainer } = plan;
  const { tick, entryTick, keyShift, nextKeyShift, hasLeftLoop, pendingCommand } = location;
  const { beatTicks } = getMeter(song.timeSig);
  const beatTick = tick - modulo(tick, beatTicks);
  const positionTick = clampToSong(song, entryTick ?? beatTick);
  const pass = { ...FIRST_PASS, keyShift, hasLeftLoop };
  const point = { barIndex: getSongBarIndex(song, positionTick), pass, command: pendingCommand };
  return {
    status: entryTick === null ? 'playing' : 'countIn',
    positionTick,
    countInBeatsLeft: entryTick === null ? 0 : Math.ceil((entryTick - beatTick) / beatTicks),
    nextBarIndex: location.nextBarIndex,
    currentChord: findChordAtTick(song, positionTick),
    nextChord: findNextChord(plan, point, positionTick),
    anchor: createAnchor(song, location, timeMs),
    pendingCommand,
    hasLeftLoop,
    trainerTempo: speedTrainer ? location.tempo : null,
    keyShift,
    nextKeyShift: nextKeyShift === keyShift ? null : nextKeyShift,
  };
}
