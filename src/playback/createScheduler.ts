import type { AudioEngine } from '../audio/AudioEngine';
import { getQuarterNotesPerMinute } from '../music/timeSignature';
import type { Seconds, Ticks } from '../music/units';
import { listTracks } from '../song/tracks';
import { createNoteFeed } from './createNoteFeed';
import { movePoint } from './route';
import {
  createEntrySegment,
  createFirstSegment,
  createNextSegment,
  findNextBeatTick,
  getEndTime,
  getTransportTick,
  locateInSegment,
  type Segment,
} from './segment';
import { listHeldNotes, listSegmentNotes } from './segmentNotes';
import type { JumpCommand, PlaybackLocation, PlaybackPlan, StartOptions } from './types';

/** The engine spreads a full downbeat over several clock calls. */
const START_DELAY: Seconds = 0.08;
/** A beat nearer than this is too near to change. */
const CHANGE_MARGIN: Seconds = 0.06;
const HISTORY_DURATION: Seconds = 10;

/** One run of playback. Every `now` is the audio clock's time. */
export interface Scheduler {
  /** Call it first. The first bar is already arranged, so that work cannot make its notes late. */
  start(now: Seconds): void;
  /** Sends the engine every note up to `lookahead` from `now`. */
  step(now: Seconds, lookahead: Seconds): void;
  /**
   * Replaces the plan from the next beat. The old plan's notes up to that beat are sent at once,
   * and none of the new plan's before the next step, so instruments can be switched in between.
   * Held notes of `restartedTrackIds` are struck again.
   */
  update(now: Seconds, plan: PlaybackPlan, restartedTrackIds: readonly string[]): void;
  /** `null` cancels the pending command. */
  setCommand(now: Seconds, command: JumpCommand | null): void;
  seek(now: Seconds, songTick: Ticks): void;
  locate(time: Seconds): PlaybackLocation;
  /** The location, once for each beat that has begun. Otherwise `null`. */
  takeBeat(now: Seconds): PlaybackLocation | null;
  hasEnded(now: Seconds): boolean;
}

export function createScheduler(
  engine: AudioEngine,
  firstPlan: PlaybackPlan,
  options: StartOptions,
): Scheduler {
  const feed = createNoteFeed(engine);
  let plan = firstPlan;
  let lastSegment = createFirstSegment(plan, options);
  /** Contiguous, from the recent past to `lastSegment`. */
  let segments = [lastSegment];
  let nextBeatTick = 0;
  /** When the start or the last seek is heard. */
  let entryTime = 0;

  function findSegment(time: Seconds): Segment {
    return segments.find((segment) => time < getEndTime(segment)) ?? lastSegment;
  }

  function getTick(time: Seconds): number {
    return getTransportTick(findSegment(time), time);
  }

  function getEarliestChangeTime(now: Seconds): Seconds {
    return Math.max(now + CHANGE_MARGIN, entryTime);
  }

  function sendTempo({ context: { song }, startTick, startTime: time }: Segment): void {
    engine.setTempo(getQuarterNotesPerMinute(song.tempo, song.timeSig), startTick, time);
  }

  function appendSegment(segment: Segment): void {
    segments.push(segment);
    lastSegment = segment;
  }

  /** Plans every segment that starts by `time`. */
  function extendSegments(now: Seconds, time: Seconds): void {
    while (getEndTime(lastSegment) <= time) {
      const previous = lastSegment;
      const segment = createNextSegment(previous, plan);
      if (!segment) return;
      appendSegment(segment);
      if (segment.secondsPerTick !== previous.secondsPerTick) sendTempo(segment);
      // After a stall, the bars that have already passed are not arranged.
      if (getEndTime(segment) > now) feed.add(listSegmentNotes(segment));
    }
  }

  /** Ends the planned segments at `tick`, which is after the first one's start. */
  function truncateSegments(tick: Ticks): void {
    segments = segments.filter((segment, index) => index === 0 || segment.startTick < tick);
    appendSegment({ ...(segments.pop() ?? lastSegment), endTick: tick });
  }

  function update(now: Seconds, newPlan: PlaybackPlan, restartedTrackIds: readonly string[]): void {
    const earliestTime = getEarliestChangeTime(now);
    extendSegments(now, earliestTime);
    const current = findSegment(earliestTime);
    const earliestTick = Math.max(getTick(earliestTime), current.startTick + 1);
    const changeTick = Math.min(findNextBeatTick(current, earliestTick), current.endTick);
    const isEnding = getEndTime(current) <= earliestTime;
    if (isEnding) return;
    truncateSegments(changeTick);
    plan = newPlan;

    feed.send(getTick(now), changeTick);
    feed.setTracks(listTracks(plan.song, plan.style));
    const segment = createNextSegment(lastSegment, plan);
    if (!segment) return feed.cancelUpcomingNotes(changeTick);
    appendSegment(segment);
    sendTempo(segment);
    feed.replaceFrom(changeTick, listHeldNotes(segment), restartedTrackIds);
    feed.add(listSegmentNotes(segment));
  }

  feed.setTracks(listTracks(plan.song, plan.style));
  feed.add(listSegmentNotes(lastSegment));

  return {
    start(now) {
      entryTime = now + START_DELAY;
      lastSegment.startTime = entryTime;
      sendTempo(lastSegment);
    },

    step(now, lookahead) {
      extendSegments(now, now + lookahead);
      const isOnTime = feed.send(getTick(now), getTick(now + lookahead));
      // The held notes that a stall skipped come back in on the next beat.
      if (!isOnTime) update(now, plan, []);
      while (segments.length > 1 && findSegment(now - HISTORY_DURATION) !== segments[0]) {
        segments.shift();
      }
    },

    update,

    setCommand(now, command) {
      extendSegments(now, getEarliestChangeTime(now));
      const current = findSegment(getEarliestChangeTime(now));
      current.point = { ...current.point, command };
      update(now, { ...plan }, []);
    },

    seek(now, songTick) {
      extendSegments(now, now + START_DELAY);
      const startTick = Math.max(1, Math.ceil(getTick(now + START_DELAY)));
      truncateSegments(startTick);
      entryTime = getEndTime(lastSegment);
      const pass = {
        ...movePoint(lastSegment.point, lastSegment.plan, plan).pass,
        hasLeftLoop: false,
      };
      appendSegment(createEntrySegment(plan, songTick, pass, { startTick, startTime: entryTime }));
      sendTempo(lastSegment);
      feed.send(getTick(now), startTick);
      feed.replaceFrom(startTick, [], []);
      feed.add(listSegmentNotes(lastSegment));
      nextBeatTick = startTick;
    },

    locate: (time) => locateInSegment(findSegment(time), time),

    takeBeat(now) {
      const segment = findSegment(now);
      const tick = getTransportTick(segment, now);
      if (tick < nextBeatTick || tick >= segment.endTick - 0.5) return null;
      nextBeatTick = Math.min(findNextBeatTick(segment, Math.floor(tick) + 1), segment.endTick);
      return locateInSegment(segment, now);
    },

    hasEnded: (now) => now >= getEndTime(lastSegment),
  };
}
