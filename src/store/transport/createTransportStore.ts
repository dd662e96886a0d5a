import { createStore } from 'zustand/vanilla';
import { PIANO, type Instrument } from '../../music/instruments';
import { clamp } from '../../music/units';
import {
  createBlockPhrase,
  createChordPhrase,
  createInstrumentPhrase,
  type AuditionNote,
} from '../../playback/auditionPhrases';
import { createLiveSound } from '../../playback/createLiveSound';
import { MAX_TAP_INTERVAL_MS } from '../../playback/tapTempo';
import type { PlaybackPlan } from '../../playback/types';
import type { Services } from '../../services/Services';
import { setTempo, transposeSong } from '../../song/edits/detailEdits';
import { MAX_TEMPO, MIN_TEMPO } from '../../song/limits';
import type { CoreStores } from '../createCoreStores';
import type { MergeOptions } from '../mergeOptions';
import { connectDevice } from './connectDevice';
import { createCursorActions } from './createCursorActions';
import { createPlaybackController } from './createPlaybackController';
import { createPracticeActions } from './createPracticeActions';
import { followSongEdit } from './followSongEdit';
import { createStillAnchor, getStoppedValues } from './position';
import {
  isActiveStatus,
  type TransportState,
  type TransportStore,
  type TransportValues,
} from './transportState';

const TEMPO_BURST: MergeOptions = { mergeKey: 'tempo', mergeWindowMs: MAX_TAP_INTERVAL_MS };

const INITIAL_VALUES: TransportValues = {
  status: 'stopped',
  cursorTick: 0,
  positionTick: 0,
  countInBeatsLeft: 0,
  nextBarIndex: null,
  currentChord: null,
  nextChord: null,
  anchor: createStillAnchor(0),
  selection: null,
  loopRange: null,
  isLoopingForm: false,
  hasLeftLoop: false,
  pendingCommand: null,
  speedTrainer: null,
  keyCycle: null,
  keyShifts: null,
  trainerTempo: null,
  keyShift: 0,
  nextKeyShift: null,
  preview: null,
  previewAnchor: createStillAnchor(0),
};

export function createTransportStore(
  services: Pick<Services, 'audioEngine' | 'mediaSession' | 'appLifecycle' | 'clock'>,
  { song, band, settings, notices }: Pick<CoreStores, 'song' | 'band' | 'settings' | 'notices'>,
): TransportStore {
  const get = (): TransportState => transport.getState();
  const set = (values: Partial<TransportState>): void => transport.setState(values);
  const isSounding = (): boolean => isActiveStatus(get().status) || get().preview !== null;
  const liveSound = createLiveSound(services.audioEngine, isSounding);
  const controller = createPlaybackController(services, {
    get,
    set,
    notices,
    getSongPlan,
    getCountInBars: () => settings.getState().settings.countInBars,
  });
  const context = { get, set, controller, getSongPlan, setPlanValues };
  let { song: followedSong, openCount: followedOpenCount } = song.getState();

  function getSongPlan(): PlaybackPlan | null {
    const { style } = band.getState();
    if (!followedSong || !style) return null;
    const { loopRange, isLoopingForm, speedTrainer, keyShifts } = get();
    const { metronome: isMetronomeOn, metronomeSound } = settings.getState().settings;
    const loop = loopRange && { ...loopRange, hasLeadIn: isLoopingForm };
    return {
      song: followedSong,
      style,
      loop,
      isMetronomeOn,
      metronomeSound,
      speedTrainer,
      keyShifts,
    };
  }

  function setPlanValues(values: Partial<TransportState>): void {
    set(values);
    applyPlan();
  }

  function applyPlan(): void {
    controller.applySongPlan();
    const plan = getSongPlan();
    if (plan && !isActiveStatus(get().status)) set(getStoppedValues(plan, get().cursorTick));
  }

  function followOpenSong(): void {
    const { song: newSong, openCount } = song.getState();
    const oldSong = openCount === followedOpenCount ? followedSong : null;
    if (openCount !== followedOpenCount) {
      followedOpenCount = openCount;
      controller.actions.stop();
      set(INITIAL_VALUES);
    }
    followedSong = newSong;
    // The trainer's tempo would hide one that is set in the details or by Undo.
    if (oldSong && oldSong.tempo !== newSong?.tempo)
      set({ speedTrainer: null, trainerTempo: null });
    const movedValues = oldSong && newSong && followSongEdit(get(), oldSong, newSong);
    if (movedValues) set(movedValues);
    applyPlan();
    if (newSong && !oldSong) liveSound.loadPiano();
  }

  function editTempo(tempo: number, mergeOptions = TEMPO_BURST): void {
    if (get().speedTrainer) get().setSpeedTrainer(null);
    const edit = setTempo(clamp(tempo, MIN_TEMPO, MAX_TEMPO));
    song.getState().editSong(edit, mergeOptions);
  }

  function auditionNotes(instrument: Instrument, notes: AuditionNote[]): void {
    void liveSound.audition(instrument, notes).then((hasLoaded) => {
      if (!hasLoaded) controller.reportLoadFailure([instrument]);
    });
  }

  const transport: TransportStore = createStore<TransportState>(() => ({
    ...INITIAL_VALUES,
    ...controller.actions,
    ...createCursorActions(context),
    ...createPracticeActions(context),

    togglePlayback: () => (isSounding() ? get().stop() : void get().play()),
    setTempo: editTempo,
    changeTempoBy(beatsPerMinute) {
      if (followedSong) editTempo((get().trainerTempo ?? followedSong.tempo) + beatsPerMinute);
    },
    transposeBy: (semitones) =>
      void song.getState().editSong(transposeSong(semitones), { mergeKey: 'key' }),

    auditionChord(chord, key) {
      if (!isSounding()) auditionNotes(PIANO, createChordPhrase(chord, key));
    },
    auditionInstrument: (instrument, pitches) =>
      auditionNotes(
        instrument,
        pitches ? createBlockPhrase(pitches) : createInstrumentPhrase(instrument),
      ),
    startLiveNote: liveSound.startNote,
    stopLiveNote: liveSound.stopNote,
  }));

  song.subscribe(followOpenSong);
  // The style also changes without the song, as when Pro lapses or a user style is edited.
  band.subscribe((state, previous) => state.style !== previous.style && followOpenSong());
  settings.subscribe(controller.applySongPlan);
  connectDevice(services, { transport, controller, liveSound, song, band });
  return transport;
}
