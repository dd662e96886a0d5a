import type { Seconds } from '../music/units';
import type { GraphContext } from './AudioPlatform';
import type { PlayableZone } from './loadInstrument';
import type { Mixer } from './mixer';
import { Voice, type Note } from './Voice';
import type { VoicePool } from './voicePool';

export interface QueuedNote {
  note: Note;
  zones: PlayableZone[];
}

/**
 * Turns notes into voices no faster than the audio thread takes their events:
 * react-native-audio-api silently drops those that overflow its queue of 1,024.
 */
export interface NoteQueue {
  add(notes: QueuedNote[]): void;
  remove(shouldRemove: (note: Note) => boolean): void;
  getNotes(): Note[];
  /** Starts as many notes as fit. The rest wait for a later call. */
  flush(context: GraphContext, mixer: Mixer): void;
}

/** A change this far ahead reaches the audio thread before it renders that time. */
export const SAFETY_MARGIN: Seconds = 0.01;

/** Leaves room for live notes, and for fading every voice at once. */
const SCHEDULED_EVENT_BUDGET = 620;
const LIVE_EVENT_BUDGET = 760;
/** Upper bounds, with the two events that each parameter's constructor sends. */
const EVENTS_PER_VOICE = 24;
const EVENTS_PER_FILTER = 12;
const EVENTS_PER_MODULATION = 5;
const EVENTS_PER_STRIP = 16;
/** Two render quanta, so that one has begun, and emptied the queue, after the last event. */
const DRAIN_FRAMES = 256;
/** A scheduled note that is later than this is skipped. */
const MAX_LATENESS: Seconds = 0.1;
const MIN_LATE_NOTE_DURATION: Seconds = 0.05;

function countEvents(zones: PlayableZone[]): number {
  return zones.reduce(
    (count, { articulation }) =>
      count +
      EVENTS_PER_VOICE +
      (articulation.filter ? EVENTS_PER_FILTER : 0) +
      (articulation.modulationEnvelope ? EVENTS_PER_MODULATION : 0),
    0,
  );
}

export function createNoteQueue(voicePool: VoicePool): NoteQueue {
  let queue: QueuedNote[] = [];
  let pendingEventCount = 0;
  let lastEventTime = 0;

  function startVoices(context: GraphContext, mixer: Mixer, { note, zones }: QueuedNote): void {
    const now = context.currentTime;
    if (note.ticks && note.startTime < now - MAX_LATENESS) return;
    if (note.startTime < now) {
      note.startTime = now;
      note.endTime = Math.max(note.endTime, now + MIN_LATE_NOTE_DURATION);
    }
    const fadeTime = Math.max(note.startTime, now + SAFETY_MARGIN);
    const destination = mixer.getInput(note.trackId);
    for (const zone of zones) voicePool.add(new Voice(context, note, zone, destination), fadeTime);
  }

  return {
    add(notes) {
      queue = [...queue, ...notes].sort(
        (left, right) => left.note.startTime - right.note.startTime,
      );
    },
    remove(shouldRemove) {
      queue = queue.filter(({ note }) => !shouldRemove(note));
    },
    getNotes: () => queue.map(({ note }) => note),
    flush(context, mixer) {
      if (context.currentTime >= lastEventTime + DRAIN_FRAMES / context.sampleRate) {
        pendingEventCount = 0;
      }
      for (let next = queue[0]; next; next = queue[0]) {
        const { note, zones } = next;
        const eventCount =
          countEvents(zones) + (mixer.hasStrip(note.trackId) ? 0 : EVENTS_PER_STRIP);
        const budget = note.ticks ? SCHEDULED_EVENT_BUDGET : LIVE_EVENT_BUDGET;
        if (pendingEventCount + eventCount > budget) return;
        queue.shift();
        startVoices(context, mixer, next);
        pendingEventCount += eventCount;
        lastEventTime = context.currentTime;
      }
    },
  };
}
