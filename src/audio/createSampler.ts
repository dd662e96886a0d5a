import type { Pitch, Seconds } from '../music/units';
import type { AudioEngine } from './AudioEngine';
import type { AudioPlatform } from './AudioPlatform';
import { createInstrumentCache } from './instrumentCache';
import { loadInstrument } from './loadInstrument';
import { createMixer, type Mixer } from './mixer';
import { SAFETY_MARGIN, createNoteQueue, type QueuedNote } from './noteQueue';
import { createEffectNodes, type EffectNodes } from './outputGraph';
import type { Mix } from './strip';
import { createTempoMap } from './tempoMap';
import type { Note } from './Voice';
import { createVoicePool } from './voicePool';
import { getInstrumentFileName } from './zoneMap';

export function createSampler(platform: AudioPlatform): AudioEngine {
  const trackInstruments = new Map<string, { fileName: string; isDrumKit: boolean }>();
  const trackMixes = new Map<string, Mix>();
  const clockListeners = new Set<() => void>();
  const tempoMap = createTempoMap();
  const voicePool = createVoicePool();
  const noteQueue = createNoteQueue(voicePool);
  const instrumentCache = createInstrumentCache(
    (fileName) => loadInstrument(platform, fileName),
    () => [...trackInstruments.values()].map(({ fileName }) => fileName),
  );
  let effectNodes: EffectNodes | undefined;
  let mixer: Mixer | undefined;
  let lastOutputChange = Promise.resolve();

  const getEffectNodes = (): EffectNodes =>
    (effectNodes ??= createEffectNodes(platform.getContext()));
  const getCurrentTime = (): Seconds => (mixer ? platform.getContext().currentTime : 0);
  const getEarliestChangeTime = (): Seconds => getCurrentTime() + SAFETY_MARGIN;
  const getNotes = (): Note[] => [...voicePool.getNotes(), ...noteQueue.getNotes()];

  /** The graph changes only while it renders: on phones, changes that pile up block JavaScript. */
  function getRunningMixer(): Mixer | undefined {
    return mixer && platform.getContext().state === 'running' ? mixer : undefined;
  }

  function flushNotes(): void {
    const runningMixer = getRunningMixer();
    if (runningMixer) noteQueue.flush(platform.getContext(), runningMixer);
  }

  function handleClock(): void {
    const runningMixer = getRunningMixer();
    if (!runningMixer) return;
    voicePool.removeEnded(getCurrentTime() - SAFETY_MARGIN);
    flushNotes();
    runningMixer.update(voicePool.getTrackIds());
    [...clockListeners].forEach((listener) => listener());
  }

  /** Runs resumes and suspends in the order of their calls. */
  function enqueueOutputChange(change: () => Promise<void>): Promise<void> {
    lastOutputChange = lastOutputChange.then(change, change);
    return lastOutputChange;
  }

  function resume(): Promise<void> {
    return enqueueOutputChange(async () => {
      await platform.resumeOutput();
      const { state } = platform.getContext();
      if (state !== 'running') throw new Error(`The audio context is ${state} after resuming`);
      if (!mixer) {
        mixer = createMixer(platform, getEffectNodes(), (trackId) => trackMixes.get(trackId));
        platform.subscribeToClock(handleClock);
      }
      flushNotes();
    });
  }

  /** Returns nothing if the track's instrument is not loaded or has no sound for the note. */
  function prepareNote(note: Omit<Note, 'isDrum'>): QueuedNote[] {
    const instrument = trackInstruments.get(note.trackId);
    if (!instrument) return [];
    const zones = instrumentCache
      .get(instrument.fileName)
      ?.zonesByPitch.get(note.pitch)
      ?.filter(
        (zone) => note.velocity >= zone.lowestVelocity && note.velocity <= zone.highestVelocity,
      );
    return zones?.length ? [{ note: { ...note, isDrum: instrument.isDrumKit }, zones }] : [];
  }

  function stopNote(trackId: string, pitch: Pitch): void {
    const time = getEarliestChangeTime();
    for (const note of getNotes()) {
      if (note.endTime === Infinity && note.trackId === trackId && note.pitch === pitch) {
        voicePool.moveRelease(note, time, time);
      }
    }
  }

  return {
    resume,
    suspend: () => enqueueOutputChange(async () => mixer && platform.suspendOutput()),
    isRunning: () => getRunningMixer() !== undefined,
    getCurrentTime,
    subscribeToClock(listener) {
      clockListeners.add(listener);
      return () => clockListeners.delete(listener);
    },
    subscribeToInterruptions: (listener) => platform.subscribeToInterruptions(listener),

    async loadInstruments(instruments) {
      const failedInstruments = await instrumentCache.load(instruments);
      // Otherwise the first note would wait for them.
      if (failedInstruments.length < instruments.length) getEffectNodes();
      return failedInstruments;
    },
    isInstrumentLoaded: (instrument) =>
      instrumentCache.get(getInstrumentFileName(instrument)) !== undefined,
    setInstrument(trackId, instrument) {
      const fileName = getInstrumentFileName(instrument);
      trackInstruments.set(trackId, { fileName, isDrumKit: instrument.isDrumKit });
    },
    setMix(trackId, volume, pan, reverb, chorus) {
      trackMixes.set(trackId, { volume, pan, reverb, chorus });
      getRunningMixer()?.applyMix(trackId);
    },
    removeTrack(trackId) {
      for (const note of getNotes()) {
        if (note.trackId === trackId) stopNote(trackId, note.pitch);
      }
      noteQueue.remove((note) => note.trackId === trackId);
      trackInstruments.delete(trackId);
      trackMixes.delete(trackId);
    },

    setTempo: tempoMap.setTempo,
    schedule(noteEvents, atTick) {
      const notes = noteEvents.flatMap(({ trackId, pitch, velocity, tick, duration }) => {
        const ticks = { start: atTick + tick, end: atTick + tick + duration };
        const startTime = tempoMap.getTime(ticks.start);
        const endTime = tempoMap.getTime(ticks.end);
        return prepareNote({ trackId, pitch, velocity, startTime, endTime, ticks });
      });
      noteQueue.add(notes);
      flushNotes();
    },
    cancelFrom(tick, sustainedNotes) {
      const earliestTime = getEarliestChangeTime();
      noteQueue.remove((note) => note.ticks !== undefined && note.ticks.start >= tick);
      voicePool.cancelFrom(tick, tempoMap.getTime(tick), earliestTime);
      for (const note of getNotes()) {
        if (!note.ticks || note.ticks.end <= tick) continue;
        const sustainedNote = sustainedNotes.find(
          ({ trackId, pitch }) => trackId === note.trackId && pitch === note.pitch,
        );
        if (!note.isDrum) note.ticks.end = sustainedNote?.endTick ?? tick;
        voicePool.moveRelease(note, tempoMap.getTime(note.ticks.end), earliestTime);
      }
    },

    startNote(trackId, pitch, velocity) {
      stopNote(trackId, pitch);
      noteQueue.add(prepareNote({ trackId, pitch, velocity, startTime: 0, endTime: Infinity }));
      if (getRunningMixer()) flushNotes();
      // Without an output, as during a call, the note is dropped so that it does not sound later.
      else resume().catch(() => noteQueue.remove((note) => !note.ticks));
    },
    stopNote,
    stopAll() {
      noteQueue.remove(() => true);
      voicePool.stopAll(getEarliestChangeTime());
    },
  };
}
