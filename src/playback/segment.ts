import type { ArrangeContext } from '../arranger/types';
import { transposeKey } from '../music/key';
import { getMeter, getSecondsPerTick, type Meter } from '../music/timeSignature';
import { clamp, modulo, type Seconds, type Ticks } from '../music/units';
import { getSongKey, type Song } from '../song/song';
import {
  findJump,
  findNextPoint,
  FIRST_PASS,
  getActiveLoop,
  getEndBar,
  movePoint,
  reachesLoop,
  type Pass,
  type RoutePoint,
} from './route';
import { getTrainerTempo } from './trainers';
import type { PlaybackLocation, PlaybackPlan, StartOptions } from './types';

/** A count-in, a bar or part of a bar, placed on the transport's ticks and on the audio clock. */
export interface Segment {
  plan: PlaybackPlan;
  point: RoutePoint;
  context: ArrangeContext;
  meter: Meter;
  /** Ticks from the point's bar line to the segment's start. */
  barOffset: Ticks;
  /** In a count-in, the bar offset at which the band enters. Otherwise `null`. */
  entryOffset: Ticks | null;
  /** True if the notes before the segment do not lead into it, as after a seek. */
  isEntry: boolean;
  startTick: Ticks;
  endTick: Ticks;
  startTime: Seconds;
  secondsPerTick: Seconds;
}

type SegmentStart = Pick<
  Segment,
  'plan' | 'point' | 'barOffset' | 'entryOffset' | 'isEntry' | 'startTick' | 'startTime'
>;

/** The song with the trainers' tempo and key. */
function getSoundingSong({ song, speedTrainer }: PlaybackPlan, pass: Pass): Song {
  const tempo = speedTrainer ? getTrainerTempo(speedTrainer, pass.trainedPassCount) : song.tempo;
  if (tempo === song.tempo && pass.keyShift === 0) return song;
  const key = transposeKey(getSongKey(song), pass.keyShift);
  const pitchOffset = song.pitchOffset + pass.keyShift;
  return { ...song, tempo, key: key.pitchClass, keyLetter: key.letter, pitchOffset };
}

function createContext(plan: PlaybackPlan, point: RoutePoint): ArrangeContext {
  const loop = getActiveLoop(plan, point.pass);
  return {
    song: getSoundingSong(plan, point.pass),
    style: plan.style,
    loop,
    loopIteration: loop ? point.pass.index : 0,
    jump: findJump(plan, point),
  };
}

function createSegment(
  start: SegmentStart,
  context = createContext(start.plan, start.point),
): Segment {
  const { tempo, timeSig } = context.song;
  const meter = getMeter(timeSig);
  const endTick = start.startTick + (start.entryOffset ?? meter.barTicks) - start.barOffset;
  return { ...start, context, meter, endTick, secondsPerTick: getSecondsPerTick(tempo, timeSig) };
}

/** The segment with which playback enters the song at `songTick`. */
export function createEntrySegment(
  plan: PlaybackPlan,
  songTick: Ticks,
  pass: Pass,
  placement: Pick<Segment, 'startTick' | 'startTime'>,
): Segment {
  const { barTicks } = getMeter(plan.song.timeSig);
  const tick = clamp(songTick, 0, getEndBar(plan) * barTicks - 1);
  const point = { barIndex: Math.floor(tick / barTicks), pass, command: null };
  const barOffset = tick % barTicks;
  return createSegment({ ...placement, plan, point, barOffset, entryOffset: null, isEntry: true });
}

/** Where playback starts from `songTick`: at the loop's start if it would not reach the loop. */
export function findStartTick({ loop, song }: PlaybackPlan, songTick: Ticks): Ticks {
  const { barTicks } = getMeter(song.timeSig);
  const isOutsideLoop = loop && !reachesLoop(loop, Math.floor(songTick / barTicks));
  return isOutsideLoop ? loop.startBar * barTicks : songTick;
}

/** Placed at transport tick 0 and time 0. */
export function createFirstSegment(
  plan: PlaybackPlan,
  { startTick = 0, countInBars = 0 }: StartOptions,
): Segment {
  const placement = { startTick: 0, startTime: 0 };
  const entry = createEntrySegment(plan, findStartTick(plan, startTick), FIRST_PASS, placement);
  if (countInBars === 0) return entry;
  // Before an entry in the middle of a bar, the count runs on through that bar's earlier beats.
  const barOffset = -countInBars * entry.meter.barTicks;
  return createSegment({ ...entry, barOffset, entryOffset: entry.barOffset }, entry.context);
}

export function getEndTime(segment: Segment): Seconds {
  return segment.startTime + (segment.endTick - segment.startTick) * segment.secondsPerTick;
}

/** The result is fractional. */
export function getTransportTick(segment: Segment, time: Seconds): number {
  return segment.startTick + (time - segment.startTime) / segment.secondsPerTick;
}

/** What to add to a song tick to get a transport tick. */
export function getTickShift({ startTick, barOffset, point, meter }: Segment): Ticks {
  return startTick - barOffset - point.barIndex * meter.barTicks;
}

/** The transport tick of the first beat at or after `transportTick`. */
export function findNextBeatTick(segment: Segment, transportTick: number): Ticks {
  const wholeTick = Math.ceil(transportTick);
  return wholeTick + modulo(getTickShift(segment) - wholeTick, segment.meter.beatTicks);
}

/** What follows `previous` under `plan`, which may differ from its own. `null` at the end. */
export function createNextSegment(previous: Segment, plan: PlaybackPlan): Segment | null {
  const isSamePlan = plan === previous.plan;
  const point = isSamePlan ? previous.point : movePoint(previous.point, previous.plan, plan);
  const start = {
    plan,
    entryOffset: null,
    isEntry: previous.entryOffset !== null,
    startTick: previous.endTick,
    startTime: getEndTime(previous),
  };

  // Across a change of time signature, the beat number is kept.
  const { beatTicks, barTicks } = getMeter(plan.song.timeSig);
  const convertOffset = (offset: Ticks): Ticks =>
    Math.round((offset * beatTicks) / previous.meter.beatTicks);
  const endOffset = previous.barOffset + previous.endTick - previous.startTick;
  const barOffset = convertOffset(endOffset);
  if (previous.entryOffset !== null && endOffset < previous.entryOffset) {
    const entryOffset = convertOffset(previous.entryOffset);
    return createSegment({ ...start, point, barOffset, entryOffset });
  }
  if (endOffset < previous.meter.barTicks && barOffset < barTicks) {
    return createSegment({ ...start, point, barOffset });
  }

  const nextPoint = findNextPoint(plan, point);
  if (!nextPoint) return null;
  // The arranger caches its work by context.
  const context = isSamePlan && nextPoint.pass === point.pass ? previous.context : undefined;
  const isWrap = nextPoint.pass.index !== point.pass.index;
  const isEntry = !isWrap && nextPoint.barIndex !== point.barIndex + 1;
  return createSegment({ ...start, point: nextPoint, barOffset: 0, isEntry }, context);
}

export function locateInSegment(segment: Segment, time: Seconds): PlaybackLocation {
  const { plan, point, context, meter, entryOffset } = segment;
  const transportTick = Math.round(getTransportTick(segment, time));
  const nextPoint = findNextPoint(plan, point);
  return {
    tick: transportTick - getTickShift(segment),
    transportTick,
    entryTick: entryOffset === null ? null : point.barIndex * meter.barTicks + entryOffset,
    jumpTick: (context.jump ? context.jump.fromBar + 1 : getEndBar(plan)) * meter.barTicks,
    nextBarIndex: nextPoint?.barIndex ?? null,
    tempo: context.song.tempo,
    keyShift: point.pass.keyShift,
    nextKeyShift: (nextPoint ?? point).pass.keyShift,
    pendingCommand: point.command,
    hasLeftLoop: point.pass.hasLeftLoop,
  };
}
