import type { AudioEngine, Unsubscribe } from '../audio/AudioEngine';
import { METRONOME_KIT, type Instrument } from '../music/instruments';
import type { Seconds, Ticks } from '../music/units';
import type { Song } from '../song/song';
import { listTracks } from '../song/tracks';
import { createScheduler, type Scheduler } from './createScheduler';
import { createTrackSync, getTrackInstrument, isSameInstrument } from './createTrackSync';
import { isSameRange } from './route';
import { METRONOME_TRACK_ID } from './segmentNotes';
import type { JumpCommand, PlaybackLocation, PlaybackPlan, StartOptions } from './types';

const FOREGROUND_LOOKAHEAD: Seconds = 0.15;
/** The system gives a background app less regular time on the CPU. */
const BACKGROUND_LOOKAHEAD: Seconds = 0.6;

export interface PlayerListeners {
  onBeat?(location: PlaybackLocation): void;
  /** The last bar has ended, and its notes ring out. `locate` still answers during the call. */
  onEnd?(): void;
  /** Tracks with these instruments are silent. Each `play` tries them again. */
  onLoadFailure?(instruments: Instrument[]): void;
}

/** Plays a song on an `AudioEngine`, using no clock but the engine's. */
export interface Player {
  /**
   * Loads the instruments and starts. Resolves to false if `stop` or another `play` came first.
   * Rejects if the audio output cannot start.
   */
  play(plan: PlaybackPlan, options?: StartOptions): Promise<boolean>;
  /**
   * The mix changes at once, the notes from the next beat, and the style from the beat after its
   * instruments have loaded. When stopped, it prepares the tracks. `null` releases them.
   */
  update(plan: PlaybackPlan | null): void;
  seek(songTick: Ticks): void;
  setCommand(command: JumpCommand | null): void;
  stop(): void;
  /** `time` is on the audio clock. `null` unless playing. */
  locate(time: Seconds): PlaybackLocation | null;
  setBackground(isBackground: boolean): void;
}

/** The fields that decide which notes play. The levels, for one, do not. */
const SONG_FIELDS: (keyof Song)[] = [
  ...(['key', 'mode', 'tempo', 'timeSig', 'pitchOffset', 'sectionOrder', 'sections'] as const),
  ...(['bars', 'trackOrder', 'notes', 'mutedTrackIds', 'soloedTrackIds'] as const),
];
const PLAN_FIELDS: (keyof PlaybackPlan)[] = [
  ...(['style', 'endBar', 'isMetronomeOn', 'metronomeSound'] as const),
  ...(['speedTrainer', 'keyShifts'] as const),
];

function hasSameNotes(first: PlaybackPlan, second: PlaybackPlan): boolean {
  return (
    SONG_FIELDS.every((field) => first.song[field] === second.song[field]) &&
    PLAN_FIELDS.every((field) => first[field] === second[field]) &&
    isSameRange(first.loop, second.loop) &&
    first.loop?.hasLeadIn === second.loop?.hasLeadIn
  );
}

export function createPlayer(engine: AudioEngine, listeners: PlayerListeners = {}): Player {
  const trackSync = createTrackSync(engine, isMissing);
  let requestedPlan: PlaybackPlan | null = null;
  let pendingStart: StartOptions | null = null;
  let run: { scheduler: Scheduler; plan: PlaybackPlan; unsubscribe: Unsubscribe } | null = null;
  let loading: Promise<void> | null = null;
  let failedInstruments: Instrument[] = [];
  let lookahead = FOREGROUND_LOOKAHEAD;

  function isMissing(instrument: Instrument): boolean {
    if (engine.isInstrumentLoaded(instrument)) return false;
    return !failedInstruments.some((failed) => isSameInstrument(failed, instrument));
  }

  function listMissingInstruments(): Instrument[] {
    if (!requestedPlan) return [];
    const instruments = listTracks(requestedPlan.song, requestedPlan.style).map(getTrackInstrument);
    // Asking for the loaded ones too keeps the engine from evicting them to make room.
    instruments.push(METRONOME_KIT);
    return instruments.some(isMissing) ? instruments : [];
  }

  /** Resolves once every instrument of the latest plan has loaded or failed. */
  function loadInstruments(): Promise<void> {
    const instruments = loading ? [] : listMissingInstruments();
    if (instruments.length === 0) return loading ?? Promise.resolve();
    loading = engine.loadInstruments(instruments).then((failed) => {
      loading = null;
      const newlyFailed = failed.filter(isMissing);
      failedInstruments = failedInstruments.concat(newlyFailed);
      if (newlyFailed.length > 0) listeners.onLoadFailure?.(newlyFailed);
      applyPlan();
      return loadInstruments();
    });
    return loading;
  }

  function getPlayablePlan(plan: PlaybackPlan, playingPlan: PlaybackPlan): PlaybackPlan {
    if (plan.style === playingPlan.style) return plan;
    const isStyleLoading = listTracks(plan.song, plan.style).some(
      (track) => track.kind === 'style' && isMissing(getTrackInstrument(track)),
    );
    return isStyleLoading ? { ...plan, style: playingPlan.style } : plan;
  }

  function applyPlan(): void {
    if (!requestedPlan) return trackSync.apply([]);
    const plan = run ? getPlayablePlan(requestedPlan, run.plan) : requestedPlan;
    const tracks = listTracks(plan.song, plan.style);
    const switchingTrackIds = trackSync.listSwitchingTrackIds(tracks);
    if (run && (switchingTrackIds.length > 0 || !hasSameNotes(plan, run.plan))) {
      run.plan = plan;
      run.scheduler.update(engine.getCurrentTime(), plan, switchingTrackIds);
    }
    trackSync.apply(tracks);
    run?.scheduler.step(engine.getCurrentTime(), lookahead);
  }

  function endRun(): void {
    run?.unsubscribe();
    run = null;
    pendingStart = null;
  }

  function stop(): void {
    if (run) engine.stopAll();
    endRun();
  }

  function handleClock(): void {
    if (!run) return;
    const { scheduler } = run;
    const now = engine.getCurrentTime();
    scheduler.step(now, lookahead);
    const beat = scheduler.takeBeat(now);
    if (beat) listeners.onBeat?.(beat);
    if (!scheduler.hasEnded(now)) return;
    const endedRun = run;
    listeners.onEnd?.();
    if (run === endedRun) endRun();
  }

  function startRun(plan: PlaybackPlan, options: StartOptions): void {
    applyPlan();
    const scheduler = createScheduler(engine, plan, options);
    const now = engine.getCurrentTime();
    scheduler.start(now);
    scheduler.step(now, lookahead);
    run = { scheduler, plan, unsubscribe: engine.subscribeToClock(handleClock) };
  }

  engine.setInstrument(METRONOME_TRACK_ID, METRONOME_KIT);
  engine.setMix(METRONOME_TRACK_ID, 127, 0, 0, 0);

  return {
    async play(plan, options = {}) {
      stop();
      const start = { ...options };
      pendingStart = start;
      requestedPlan = plan;
      failedInstruments = [];
      await Promise.all([engine.resume(), loadInstruments()]);
      while (loading && pendingStart === start) await loading;
      if (pendingStart !== start || !requestedPlan) return false;
      pendingStart = null;
      startRun(requestedPlan, start);
      return true;
    },

    update(plan) {
      if (!plan) stop();
      requestedPlan = plan;
      applyPlan();
      void loadInstruments();
    },

    seek(songTick) {
      if (pendingStart) pendingStart.startTick = songTick;
      run?.scheduler.seek(engine.getCurrentTime(), songTick);
      run?.scheduler.step(engine.getCurrentTime(), lookahead);
    },

    setCommand: (command) => run?.scheduler.setCommand(engine.getCurrentTime(), command),
    stop,
    locate: (time) => run?.scheduler.locate(time) ?? null,
    setBackground(isBackground) {
      lookahead = isBackground ? BACKGROUND_LOOKAHEAD : FOREGROUND_LOOKAHEAD;
    },
  };
}
