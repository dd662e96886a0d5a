import type { AudioEngine, AudioInterruption } from '../src/audio/AudioEngine';
import { createTempoMap } from '../src/audio/tempoMap';
import type { Instrument } from '../src/music/instruments';
import type { Seconds } from '../src/music/units';
import { createEmitter } from '../src/services/createEmitter';

const CLOCK_INTERVAL: Seconds = 0.025;
const DEFAULT_MIX = { volume: 100, pan: 0, reverb: 0, chorus: 0 };

/** A note as it sounds, after every cancellation. */
export interface SoundedNote {
  trackId: string;
  instrument: Instrument;
  pitch: number;
  velocity: number;
  /** Transport ticks. `null` for a live note. */
  tick: number | null;
  endTick: number | null;
  startTime: Seconds;
  /** `Infinity` while a live note is held. */
  endTime: Seconds;
}

export type FakeAudioEngine = ReturnType<typeof createFakeAudioEngine>;

function getInstrumentKey({ program, isDrumKit }: Instrument): string {
  return `${isDrumKit ? 'kit' : 'program'} ${program}`;
}

/** An `AudioEngine` whose clock moves only through `advance` and `stall`. */
export function createFakeAudioEngine() {
  const clock = createEmitter();
  const interruptions = createEmitter<AudioInterruption>();
  const tempoMap = createTempoMap();
  const instruments = new Map<string, Instrument>();
  const mixes = new Map<string, typeof DEFAULT_MIX>();
  const loadedKeys = new Set<string>();
  const failingKeys = new Set<string>();
  const calls: { method: string; time: Seconds; args: unknown[] }[] = [];
  let notes: SoundedNote[] = [];
  /** Notes that have not started, or that started on a track with a volume of 0. */
  const inaudibleNotes = new Set<SoundedNote>();
  const futureNotes = new Set<SoundedNote>();
  let time = 0;
  let isRunning = false;
  let canResume = true;
  let loadingGate = Promise.resolve();

  const getMix = (trackId: string) => mixes.get(trackId) ?? DEFAULT_MIX;
  const recordCall = (method: string, ...args: unknown[]) => calls.push({ method, time, args });

  function moveClock(seconds: Seconds) {
    time += seconds;
    for (const note of futureNotes) {
      if (note.startTime > time) continue;
      futureNotes.delete(note);
      if (getMix(note.trackId).volume > 0) inaudibleNotes.delete(note);
    }
  }

  function addNote(note: Omit<SoundedNote, 'instrument'>) {
    const instrument = instruments.get(note.trackId);
    if (!instrument || !loadedKeys.has(getInstrumentKey(instrument))) return;
    const soundedNote = { ...note, instrument };
    notes.push(soundedNote);
    futureNotes.add(soundedNote);
    inaudibleNotes.add(soundedNote);
  }

  function releaseNotes(shouldRelease: (note: SoundedNote) => boolean) {
    for (const note of notes) if (shouldRelease(note)) note.endTime = Math.min(note.endTime, time);
  }

  const engine: AudioEngine = {
    async resume() {
      recordCall('resume');
      if (!canResume) throw new Error('the audio output is unavailable');
      isRunning = true;
    },
    async suspend() {
      recordCall('suspend');
      isRunning = false;
    },
    isRunning: () => isRunning,
    getCurrentTime: () => time,
    subscribeToClock: clock.subscribe,
    subscribeToInterruptions: interruptions.subscribe,
    async loadInstruments(requested) {
      recordCall('loadInstruments', requested);
      await loadingGate;
      for (const key of requested.map(getInstrumentKey)) {
        if (!failingKeys.has(key)) loadedKeys.add(key);
      }
      return requested.filter((instrument) => !engine.isInstrumentLoaded(instrument));
    },
    isInstrumentLoaded: (instrument) => loadedKeys.has(getInstrumentKey(instrument)),
    setInstrument(trackId, instrument) {
      recordCall('setInstrument', trackId, instrument);
      instruments.set(trackId, instrument);
    },
    setMix(trackId, volume, pan, reverb, chorus) {
      recordCall('setMix', trackId, volume, pan, reverb, chorus);
      mixes.set(trackId, { volume, pan, reverb, chorus });
    },
    removeTrack(trackId) {
      recordCall('removeTrack', trackId);
      releaseNotes((note) => note.trackId === trackId && note.tick === null);
      instruments.delete(trackId);
      mixes.delete(trackId);
    },
    setTempo(quarterNotesPerMinute, atTick, atTime) {
      recordCall('setTempo', quarterNotesPerMinute, atTick, atTime);
      tempoMap.setTempo(quarterNotesPerMinute, atTick, atTime);
    },
    schedule(noteEvents, atTick) {
      recordCall('schedule', noteEvents, atTick);
      for (const { trackId, pitch, velocity, duration, tick: offset } of noteEvents) {
        const tick = atTick + offset;
        const endTick = tick + duration;
        const [startTime, endTime] = [tempoMap.getTime(tick), tempoMap.getTime(endTick)];
        if (startTime < time) throw new RangeError(`tick ${tick} was scheduled after its time`);
        addNote({ trackId, pitch, velocity, tick, endTick, startTime, endTime });
      }
    },
    cancelFrom(tick, sustainedNotes) {
      recordCall('cancelFrom', tick, sustainedNotes);
      if (tempoMap.getTime(tick) < time) throw new RangeError(`tick ${tick} has already played`);
      notes = notes.filter(
        (note) => note.tick === null || note.tick < tick || note.startTime <= time,
      );
      for (const note of notes) {
        if (note.endTick === null || note.endTick <= tick || note.endTime <= time) continue;
        if (note.instrument.isDrumKit) continue;
        const sustainedNote = sustainedNotes.find(
          ({ trackId, pitch }) => trackId === note.trackId && pitch === note.pitch,
        );
        note.endTick = sustainedNote?.endTick ?? tick;
        note.endTime = tempoMap.getTime(note.endTick);
      }
    },
    startNote(trackId, pitch, velocity) {
      recordCall('startNote', trackId, pitch, velocity);
      isRunning ||= canResume;
      addNote({
        trackId,
        pitch,
        velocity,
        tick: null,
        endTick: null,
        startTime: time,
        endTime: Infinity,
      });
      moveClock(0);
    },
    stopNote(trackId, pitch) {
      recordCall('stopNote', trackId, pitch);
      releaseNotes(
        (note) => note.tick === null && note.trackId === trackId && note.pitch === pitch,
      );
    },
    stopAll() {
      recordCall('stopAll');
      notes = notes.filter((note) => note.startTime <= time);
      releaseNotes(() => true);
    },
  };

  /** The notes heard so far, in order of their start. Muted and unloaded tracks have none. */
  function getSoundedNotes(trackId?: string): SoundedNote[] {
    return notes
      .filter((note) => !inaudibleNotes.has(note) && (!trackId || note.trackId === trackId))
      .sort((first, second) => first.startTime - second.startTime);
  }

  return {
    ...engine,
    calls,
    getMix,
    getSoundedNotes,
    getInstrument: (trackId: string) => instruments.get(trackId),
    /** The notes that have started and have not been released. */
    getHeldNotes: (trackId?: string) =>
      getSoundedNotes(trackId).filter((note) => note.endTime > time),
    /** Moves the clock, calling its listeners every 25 ms. A suspended clock stands still. */
    advance(seconds: Seconds) {
      for (let remaining = seconds; remaining > 1e-9 && isRunning; remaining -= CLOCK_INTERVAL) {
        moveClock(Math.min(remaining, CLOCK_INTERVAL));
        clock.emit();
      }
    },
    /** Moves the clock without calling its listeners, as when the JS thread is blocked. */
    stall: moveClock,
    interrupt: interruptions.emit,
    failInstrument: (instrument: Instrument) => void failingKeys.add(getInstrumentKey(instrument)),
    setOutputAvailable: (isAvailable: boolean) => void (canResume = isAvailable),
    /** Keeps `loadInstruments` pending until the returned function is called. */
    blockLoading(): () => void {
      let unblock = () => {};
      loadingGate = new Promise((resolve) => (unblock = resolve));
      return unblock;
    },
  };
}
