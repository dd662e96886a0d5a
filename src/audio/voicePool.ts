import type { Seconds, Ticks } from '../music/units';
import { MIN_TIME_CONSTANT } from './envelope';
import type { Note, Voice } from './Voice';

export const MAX_VOICE_COUNT = 48;

const STEAL_TIME_CONSTANT = 0.004;
const CHOKE_TIME_CONSTANT = 0.008;
const REPEATED_PITCH_TIME_CONSTANT = 0.02;
/** A cymbal keeps ringing under its next stroke. */
const REPEATED_DRUM_TIME_CONSTANT = 0.12;
const STOP_TIME_CONSTANT = 0.012;

export interface VoicePool {
  /** Adds a voice, and fades those that it replaces from `fadeTime`. */
  add(voice: Voice, fadeTime: Seconds): void;
  /** Moves the release of `note`. No change takes effect before `earliestTime`. */
  moveRelease(note: Note, endTime: Seconds, earliestTime: Seconds): void;
  /** Silences scheduled notes that start at or after `tick`, which is at `time`. */
  cancelFrom(tick: Ticks, time: Seconds, earliestTime: Seconds): void;
  stopAll(time: Seconds): void;
  /** Disconnects and forgets the voices that were silent by `time`. */
  removeEnded(time: Seconds): void;
  getNotes(): Note[];
  /** The tracks that have a connected voice. */
  getTrackIds(): Set<string>;
}

function getReplacementTimeConstant(earlier: Voice, later: Voice): Seconds | undefined {
  const { note } = later;
  if (earlier.note.trackId !== note.trackId || earlier.note === note) return undefined;
  if (earlier.note.startTime > note.startTime) return undefined;
  const { chokeGroup } = later.zone.articulation;
  if (chokeGroup && chokeGroup === earlier.zone.articulation.chokeGroup) return CHOKE_TIME_CONSTANT;
  if (earlier.note.pitch !== note.pitch) return undefined;
  return note.isDrum ? REPEATED_DRUM_TIME_CONSTANT : REPEATED_PITCH_TIME_CONSTANT;
}

/** Returns the voices that remain. */
function disconnectEnded(voices: Voice[], time: Seconds): Voice[] {
  // react-native-audio-api never frees a source that is disconnected before it has started.
  const hasEnded = (voice: Voice): boolean => voice.stopTime < time && voice.note.startTime < time;
  voices.filter(hasEnded).forEach((voice) => voice.disconnect());
  return voices.filter((voice) => !hasEnded(voice));
}

export function createVoicePool(): VoicePool {
  let voices: Voice[] = [];
  /** Cancelled and stopped voices, which no later call may revive. */
  let discardedVoices: Voice[] = [];

  function discardVoice(voice: Voice, time: Seconds, timeConstant: Seconds): void {
    voice.cutOff(time, timeConstant);
    voices = voices.filter((other) => other !== voice);
    discardedVoices.push(voice);
  }

  function stealQuietestIfFull(time: Seconds): void {
    if (voices.length < MAX_VOICE_COUNT) return;
    const sounding = voices.filter(
      (voice) => voice.note.startTime <= time && voice.stopTime > time && voice.cutoffTime > time,
    );
    if (sounding.length < MAX_VOICE_COUNT) return;
    const levels = sounding.map((voice) => voice.estimateLevel(time));
    sounding[levels.indexOf(Math.min(...levels))]?.cutOff(time, STEAL_TIME_CONSTANT);
  }

  return {
    add(voice, fadeTime) {
      for (const earlier of voices) {
        const timeConstant = getReplacementTimeConstant(earlier, voice);
        if (timeConstant && earlier.cutoffTime > fadeTime) earlier.cutOff(fadeTime, timeConstant);
      }
      stealQuietestIfFull(fadeTime);
      voices.push(voice);
    },

    moveRelease(note, endTime, earliestTime) {
      if (note.endTime <= earliestTime) return;
      const previousEndTime = note.endTime;
      note.endTime = Math.max(endTime, earliestTime);
      if (note.endTime === previousEndTime) return;
      for (const voice of voices) {
        if (voice.note === note) voice.updateRelease(Math.min(previousEndTime, note.endTime));
      }
    },

    cancelFrom(tick, time, earliestTime) {
      for (const voice of voices) {
        const { ticks } = voice.note;
        if (!ticks) continue;
        if (ticks.start < tick) voice.cancelCutoffsFrom(Math.max(time, earliestTime));
        else discardVoice(voice, earliestTime, MIN_TIME_CONSTANT);
      }
    },

    stopAll(time) {
      for (const voice of voices) {
        discardVoice(
          voice,
          time,
          voice.note.startTime < time ? STOP_TIME_CONSTANT : MIN_TIME_CONSTANT,
        );
      }
    },

    removeEnded(time) {
      voices = disconnectEnded(voices, time);
      discardedVoices = disconnectEnded(discardedVoices, time);
    },

    getNotes: () => [...new Set(voices.map((voice) => voice.note))],
    getTrackIds: () => new Set([...voices, ...discardedVoices].map((voice) => voice.note.trackId)),
  };
}
