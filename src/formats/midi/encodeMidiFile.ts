import { arrangeBars } from '../../arranger/arrangeBars';
import type { ArrangeContext } from '../../arranger/types';
import type { Key } from '../../music/key';
import { getMeter, getQuarterNotesPerMinute } from '../../music/timeSignature';
import { modulo, TICKS_PER_QUARTER } from '../../music/units';
import { MIN_PAN } from '../../song/limits';
import { hasTrackNotes } from '../../song/noteSummary';
import { getSectionName, getSongKey, type Song } from '../../song/song';
import type { Style } from '../../song/style';
import { getSongTicks, getTimeline } from '../../song/timeline';
import { listTracks, type Track } from '../../song/tracks';
import type { Task } from '../task';
import { assignChannels } from './assignChannels';
import {
  advanceTrack,
  encodeFile,
  encodeText,
  encodeTrackChunk,
  META_KEY_SIGNATURE,
  META_MARKER,
  META_TEMPO,
  META_TIME_SIGNATURE,
  META_TRACK_NAME,
  toBigEndian,
  writeMetaEvent,
  type MidiTrack,
} from './midiBytes';

const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const CONTROL_CHANGE = 0xb0;
const PROGRAM_CHANGE = 0xc0;
const CONTROLLERS = { volume: 7, pan: 10, reverb: 91, chorus: 93 };
const RELEASE_VELOCITY = 64;
const CLOCKS_PER_QUARTER = 24;
const THIRTY_SECONDS_PER_QUARTER = 8;
const MICROSECONDS_PER_MINUTE = 60_000_000;

/** Bars arranged between two yields. */
const STEP_BAR_COUNT = 2;

/*
 * An event is packed into one number, `tick | isOn | pitch | velocity` with the tick highest, so
 * that a numeric sort orders events by time and puts note-off before note-on.
 */
const PITCH_UNIT = 1 << 7;
const ON_FLAG = 1 << 14;
const TICK_UNIT = 1 << 15;

interface PartTrack extends MidiTrack {
  channel: number;
  hasNotes: boolean;
  /** Packed events that are not written yet, by the step that their tick falls in. */
  eventsByStep: (number[] | undefined)[];
}

/** Sharps as a positive count, flats as a negative one. */
function getKeySignature({ pitchClass, letter, mode }: Key): number {
  // A fifth up is seven semitones and four letters, so the two together fix the count of fifths.
  const candidates = Array.from({ length: 35 }, (_, index) => index - 15);
  const tonicFifths =
    candidates.find(
      (fifths) => modulo(7 * fifths, 12) === pitchClass && modulo(4 * fifths, 7) === letter,
    ) ?? 0;
  const fifths = mode === 'minor' ? tonicFifths - 3 : tonicFifths;
  return Math.abs(fifths) > 7 ? modulo(fifths + 6, 12) - 6 : fifths;
}

function createConductorTrack(song: Song): MidiTrack {
  const track: MidiTrack = { bytes: [], tick: 0 };
  const { numerator, denominator, beatTicks, barTicks } = getMeter(song.timeSig);
  const quarterMicroseconds =
    MICROSECONDS_PER_MINUTE / getQuarterNotesPerMinute(song.tempo, song.timeSig);
  const clocksPerClick = (CLOCKS_PER_QUARTER * beatTicks) / TICKS_PER_QUARTER;
  writeMetaEvent(track, 0, META_TRACK_NAME, encodeText(song.title));
  writeMetaEvent(track, 0, META_TEMPO, toBigEndian(Math.round(quarterMicroseconds), 3));
  writeMetaEvent(track, 0, META_TIME_SIGNATURE, [
    numerator,
    Math.log2(denominator),
    clocksPerClick,
    THIRTY_SECONDS_PER_QUARTER,
  ]);
  writeMetaEvent(track, 0, META_KEY_SIGNATURE, [
    getKeySignature(getSongKey(song)) & 0xff,
    Number(song.mode === 'minor'),
  ]);
  for (const { startBar, section } of getTimeline(song).spans) {
    writeMetaEvent(track, startBar * barTicks, META_MARKER, encodeText(getSectionName(section)));
  }
  return track;
}

function createPartTrack(track: Track, channel: number): PartTrack {
  const partTrack: PartTrack = { bytes: [], tick: 0, channel, hasNotes: false, eventsByStep: [] };
  writeMetaEvent(partTrack, 0, META_TRACK_NAME, encodeText(track.part));
  partTrack.bytes.push(0, PROGRAM_CHANGE | channel, track.instrument);
  for (const level of ['volume', 'pan', 'reverb', 'chorus'] as const) {
    const value = level === 'pan' ? track.pan - MIN_PAN : track[level];
    partTrack.bytes.push(0, CONTROL_CHANGE | channel, CONTROLLERS[level], value);
  }
  return partTrack;
}

function writeStep(track: PartTrack, stepIndex: number): void {
  const events = track.eventsByStep[stepIndex];
  if (!events) return;
  track.eventsByStep[stepIndex] = undefined;
  track.hasNotes = true;
  const sortedEvents = new Float64Array(events).sort();
  for (let index = 0; index < sortedEvents.length; index++) {
    const event = sortedEvents[index] ?? 0;
    const message = event % TICK_UNIT;
    advanceTrack(track, (event - message) / TICK_UNIT);
    track.bytes.push(
      (message & ON_FLAG ? NOTE_ON : NOTE_OFF) | track.channel,
      (message >> 7) & 0x7f,
      message & 0x7f,
    );
  }
}

/** The tracks that an export can hold: all but the recorded tracks without notes. */
export function listExportableTracks(song: Song, style: Style): Track[] {
  return listTracks(song, style).filter(
    (track) => track.kind === 'style' || hasTrackNotes(song, track.id),
  );
}

/** A Type 1 file with the notes of unlooped playback. A track that plays no note is left out. */
export function* encodeMidiFile(
  song: Song,
  style: Style,
  tracks: readonly Track[],
): Task<Uint8Array> {
  const channels = assignChannels(tracks);
  const partTracks = new Map(
    tracks.map((track) => [track.id, createPartTrack(track, channels.get(track.id) ?? 0)]),
  );
  const context: ArrangeContext = { song, style, loop: null, loopIteration: 0, jump: null };
  const { barCount } = getTimeline(song);
  const stepTicks = STEP_BAR_COUNT * getMeter(song.timeSig).barTicks;

  let stepCount = Math.ceil(barCount / STEP_BAR_COUNT);
  for (let stepIndex = 0; stepIndex <= stepCount; stepIndex++) {
    const startBar = stepIndex * STEP_BAR_COUNT;
    const endBar = Math.min(startBar + STEP_BAR_COUNT, barCount);
    const notes = startBar < barCount ? arrangeBars(context, { startBar, endBar }) : [];
    for (const { trackId, tick, duration, pitch, velocity } of notes) {
      const eventsByStep = partTracks.get(trackId)?.eventsByStep;
      if (!eventsByStep) continue;
      const endTick = tick + duration;
      const endStepIndex = Math.floor(endTick / stepTicks);
      (eventsByStep[Math.floor(tick / stepTicks)] ??= []).push(
        tick * TICK_UNIT + ON_FLAG + pitch * PITCH_UNIT + velocity,
      );
      (eventsByStep[endStepIndex] ??= []).push(
        endTick * TICK_UNIT + pitch * PITCH_UNIT + RELEASE_VELOCITY,
      );
      if (endStepIndex >= stepCount) stepCount = endStepIndex + 1;
    }
    // A bar's notes can start just before it, so a step is complete only once the next is arranged.
    partTracks.forEach((track) => writeStep(track, stepIndex - 1));
    yield;
  }

  const chunks: Uint8Array[] = [];
  for (const track of [
    createConductorTrack(song),
    ...Array.from(partTracks.values()).filter(({ hasNotes }) => hasNotes),
  ]) {
    chunks.push(encodeTrackChunk(track, getSongTicks(song)));
    yield;
  }
  return encodeFile(chunks);
}
