import type { AudioEngine } from '../audio/AudioEngine';
import { PIANO, type Instrument } from '../music/instruments';
import type { Pitch, Seconds } from '../music/units';
import type { AuditionNote } from './auditionPhrases';

const PIANO_TRACK_ID = 'live';
const AUDITION_TRACK_ID = 'audition';
const AUDITION_VELOCITY = 88;
const MIX = [100, 0, 32, 0] as const;
/** Long in the foreground, because the first note after a resume is late. */
const FOREGROUND_IDLE_TIMEOUT: Seconds = 60;
/** Lets the last notes and the reverb end. */
const BACKGROUND_IDLE_TIMEOUT: Seconds = 5;

/** Everything that sounds outside playback. It suspends the engine when all is quiet. */
export interface LiveSound {
  /** Loads the piano that a `trackId` of `null` plays. */
  loadPiano(): void;
  startNote(trackId: string | null, pitch: Pitch, velocity: number): void;
  stopNote(trackId: string | null, pitch: Pitch): void;
  /** Replaces the running audition. Resolves to false if the instrument failed to load. */
  audition(instrument: Instrument, notes: readonly AuditionNote[]): Promise<boolean>;
  setBackground(isBackground: boolean): void;
}

export function createLiveSound(engine: AudioEngine, isPlaying: () => boolean): LiveSound {
  const heldNoteKeys = new Set<string>();
  let auditionEvents: { time: Seconds; pitch: Pitch; isStart: boolean }[] = [];
  let auditionCount = 0;
  let lastSoundTime = engine.getCurrentTime();
  let idleTimeout = FOREGROUND_IDLE_TIMEOUT;

  function startNote(trackId: string, pitch: Pitch, velocity: number): void {
    engine.startNote(trackId, pitch, velocity);
    heldNoteKeys.add(`${trackId} ${pitch}`);
    lastSoundTime = engine.getCurrentTime();
  }

  function stopNote(trackId: string, pitch: Pitch): void {
    engine.stopNote(trackId, pitch);
    heldNoteKeys.delete(`${trackId} ${pitch}`);
  }

  function runDueEvents(): void {
    const now = engine.getCurrentTime();
    for (let event = auditionEvents[0]; event && event.time <= now; event = auditionEvents[0]) {
      auditionEvents.shift();
      if (event.isStart) startNote(AUDITION_TRACK_ID, event.pitch, AUDITION_VELOCITY);
      else stopNote(AUDITION_TRACK_ID, event.pitch);
    }
  }

  function suspendIfIdle(): void {
    const now = engine.getCurrentTime();
    if (isPlaying() || heldNoteKeys.size > 0) lastSoundTime = now;
    if (now - lastSoundTime < idleTimeout) return;
    lastSoundTime = now;
    // If it fails, the output keeps running and the next timeout tries again.
    engine.suspend().catch(() => undefined);
  }

  engine.setMix(PIANO_TRACK_ID, ...MIX);
  engine.setMix(AUDITION_TRACK_ID, ...MIX);
  engine.setInstrument(PIANO_TRACK_ID, PIANO);
  engine.subscribeToClock(() => {
    runDueEvents();
    suspendIfIdle();
  });

  return {
    loadPiano: () => void engine.loadInstruments([PIANO]),
    startNote: (trackId, pitch, velocity) => startNote(trackId ?? PIANO_TRACK_ID, pitch, velocity),
    stopNote: (trackId, pitch) => stopNote(trackId ?? PIANO_TRACK_ID, pitch),

    async audition(instrument, notes) {
      const auditionIndex = ++auditionCount;
      if (!engine.isInstrumentLoaded(instrument)) {
        const failedInstruments = await engine.loadInstruments([instrument]);
        if (failedInstruments.length > 0) return false;
        if (auditionIndex !== auditionCount) return true;
      }
      for (const { pitch, isStart } of auditionEvents) {
        if (!isStart) stopNote(AUDITION_TRACK_ID, pitch);
      }
      engine.setInstrument(AUDITION_TRACK_ID, instrument);
      const now = engine.getCurrentTime();
      auditionEvents = notes
        .flatMap(({ pitch, startTime, endTime }) => [
          { time: now + startTime, pitch, isStart: true },
          { time: now + endTime, pitch, isStart: false },
        ])
        .sort((first, second) => first.time - second.time);
      runDueEvents();
      return true;
    },

    setBackground(isBackground) {
      idleTimeout = isBackground ? BACKGROUND_IDLE_TIMEOUT : FOREGROUND_IDLE_TIMEOUT;
    },
  };
}
