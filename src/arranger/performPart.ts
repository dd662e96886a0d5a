import type { TrackNoteEvent } from '../music/noteEvent';
import { getSecondsPerTick } from '../music/timeSignature';
import { MAX_MIDI_VALUE, type Ticks } from '../music/units';
import { getStyleTrackId } from '../song/tracks';
import type { Block, Hit } from './block';
import { NEVER } from './chordSpans';
import { getChangeTick } from './followChanges';
import { hasPitchClass } from './harmony';
import { mixHash, toNormal, toUnitInterval } from './hash';
import type { PartLayout } from './layOutPart';
import { GUITAR_SOURCE } from './sourcePitches';
import type { ArrangeContext } from './types';

const DRUM_VELOCITY_DEVIATION = 7;
const PITCHED_VELOCITY_DEVIATION = 5;
const UPSTROKE_LEVEL = 0.85;
const GUITAR_SPREAD_MS = 8;
const LATE_NOTE_MS = 22;
const MAX_JITTER_MS = 12;
const RING_OUT_BEATS = 2;
const VELOCITY_SALT = -2;

/** A role holds one value, so a pushed strum that leaves out the bass string is an upstroke too. */
function isUpstroke({ source }: Hit): boolean {
  if (source.role !== 'push') return source.role === 'upstroke';
  return (
    source.onsetNoteCount > 1 &&
    source.lowerNoteCount === 0 &&
    (source.pitches[0] ?? 0) > GUITAR_SOURCE.bass
  );
}

/** The tick that a hit may sound up to, when it is delayed or held into the next block. */
function getLatestEndTick(hit: Hit, hits: readonly Hit[], block: Block): Ticks {
  if (hit.endTick > block.endTick) {
    // The next block's pitches are unknown here, so the hit ends before any of them.
    return Math.min(hit.endTick, hits.find(({ tick }) => tick >= block.endTick)?.tick ?? NEVER);
  }
  return Math.min(block.endTick, block.spans[hit.spanIndex]?.endTick ?? NEVER);
}

/** Holds each chord tone of the part's last stroke past the end of the song. */
function sustainFinalChord(
  notes: readonly TrackNoteEvent[],
  lastHits: readonly Hit[],
  block: Block,
): void {
  const harmony = block.spans[block.spans.length - 1]?.harmony;
  const endTick = block.endTick + RING_OUT_BEATS * block.timing.songMeter.chordBeatTicks;
  for (const pitch of lastHits.flatMap((hit) => hit.pitches)) {
    const note = notes.filter((candidate) => candidate.pitch === pitch).pop();
    const isChordTone =
      harmony && (hasPitchClass(harmony.toneSet, pitch) || pitch % 12 === harmony.bass);
    if (note && isChordTone) note.duration = endTick - note.tick;
  }
}

/** The hits of the part's last stroke in a song that rings out, if it is on the last chord. */
export function listRingingHits({ hits }: PartLayout, block: Block): Hit[] {
  const lastHit = hits[hits.length - 1];
  if (!block.ringsOut || lastHit?.spanIndex !== block.spans.length - 1) return [];
  if (lastHit.endTick <= block.endTick - block.timing.songMeter.barTicks) return [];
  return hits.filter((hit) => hit.tick === lastHit.tick || hit.endTick === block.endTick);
}

/**
 * Turns a part's hits into notes: ties common tones, spreads strums, humanises, and removes
 * overlaps of one pitch. Notes are only ever delayed, and never out of their bar.
 */
export function performPart(
  layout: PartLayout,
  block: Block,
  { song, style }: ArrangeContext,
): TrackNoteEvent[] {
  const { part, hits } = layout;
  const { barTicks } = block.timing.songMeter;
  const trackId = getStyleTrackId(part.part);
  const isDrumPart = part.followMode === 'drum';
  const isGuitar = part.followMode === 'chord' && part.voicing === 'guitar';
  const tiesCommonTones = part.followMode === 'chord' && !isGuitar;
  const ticksPerMs = 1 / (1000 * getSecondsPerTick(song.tempo, song.timeSig));
  const spreadTicks = isDrumPart
    ? 0
    : ticksPerMs * (part.spreadMs ?? (isGuitar ? GUITAR_SPREAD_MS : 0));
  const jitterMs = Math.min(style.timingJitterMs, MAX_JITTER_MS);
  const deviation = isDrumPart ? DRUM_VELOCITY_DEVIATION : PITCHED_VELOCITY_DEVIATION;
  const notes: TrackNoteEvent[] = [];
  const lastNoteByPitch = new Array<TrackNoteEvent | undefined>(MAX_MIDI_VALUE + 1).fill(undefined);

  for (const hit of hits) {
    if (hit.tick < block.startTick || hit.tick >= block.endTick) continue;
    const { source, seed, splitFrom } = hit;
    const pitches = isDrumPart ? source.pitches : hit.pitches;
    const isReversed = isGuitar ? isUpstroke(hit) : source.role === 'upstroke';
    const delayMs =
      (part.delayMs ?? 0) + (source.isLate ? LATE_NOTE_MS : 0) + jitterMs * toUnitInterval(seed);
    const latestEndTick = isDrumPart ? block.endTick : getLatestEndTick(hit, hits, block);
    const latestTick = Math.min(latestEndTick, hit.tick - (hit.tick % barTicks) + barTicks);
    const maxDelay = (latestTick - hit.tick) >> 1;
    const noise = deviation * toNormal(mixHash(seed, VELOCITY_SALT));
    const nextSpan = isDrumPart ? undefined : block.spans[hit.spanIndex + 1];
    const changeTick = nextSpan ? getChangeTick(hit, nextSpan) : NEVER;

    for (let index = 0; index < pitches.length; index++) {
      const pitch = pitches[index] ?? 0;
      const strumIndex = isReversed ? pitches.length - 1 - index : index + source.lowerNoteCount;
      const delay = Math.min(maxDelay, Math.round(delayMs * ticksPerMs + strumIndex * spreadTicks));
      let tick = hit.tick + delay;
      let endTick = Math.min(hit.endTick + delay, latestEndTick);
      if (endTick > changeTick && !hasPitchClass(nextSpan?.harmony?.toneSet ?? 0, pitch)) {
        endTick = changeTick;
        tick = Math.min(tick, (hit.tick + changeTick) >> 1);
      }

      const previous = lastNoteByPitch[pitch];
      if (previous && previous.tick + previous.duration >= hit.tick) {
        const isTied = tiesCommonTones && splitFrom !== null && splitFrom.pitches.includes(pitch);
        if (isTied || previous.tick >= hit.tick) {
          previous.duration = Math.max(previous.duration, endTick - previous.tick);
          continue;
        }
        previous.duration = Math.min(previous.duration, tick - previous.tick);
      }
      const writtenVelocity = source.velocities[index] ?? source.velocities[0] ?? 0;
      const velocity = Math.round(writtenVelocity * (isReversed ? UPSTROKE_LEVEL : 1) + noise);
      const note = {
        trackId,
        tick,
        duration: endTick - tick,
        pitch,
        velocity: velocity < 1 ? 1 : Math.min(velocity, MAX_MIDI_VALUE),
      };
      notes.push(note);
      lastNoteByPitch[pitch] = note;
    }
  }
  if (!isDrumPart) sustainFinalChord(notes, listRingingHits(layout, block), block);
  return notes;
}
