import { createStore } from 'zustand/vanilla';
import { STANDARD_KIT } from '../../music/instruments';
import { createSongGrid } from '../../playback/recording/songGrid';
import type { Services } from '../../services/Services';
import type { Grid } from '../../song/grid';
import { createPreferenceStore } from '../createPreferenceStore';
import { isActiveStatus } from '../transport/transportState';
import { createLiveNotes } from './createLiveNotes';
import { createLiveRecorder } from './createLiveRecorder';
import { createStepRecorder, type StepRecorder } from './createStepRecorder';
import { PERFORMANCE_PREFERENCE } from './performancePreference';
import {
  SCREEN_SOURCE_PREFIX,
  type PerformanceDependencies,
  type PerformanceState,
  type PerformanceStore,
  type Recorder,
} from './performanceState';

export function createPerformanceStore(
  services: Services,
  dependencies: PerformanceDependencies,
): PerformanceStore {
  const { song, band, transport, notices } = dependencies;
  const liveNotes = createLiveNotes(transport);
  const preference = createPreferenceStore(PERFORMANCE_PREFERENCE, services, notices);
  let recorder: (Recorder & Partial<StepRecorder>) | null = null;
  let isControllerInUse = false;

  function finishRecording(): void {
    const finishedRecorder = recorder;
    if (!finishedRecorder) return;
    recorder = null;
    finishedRecorder.finish();
    store.setState({ isRecording: false });
  }

  function getGrid(): Grid | null {
    const openSong = song.getState().song;
    const { style } = band.getState();
    return openSong && style && createSongGrid(openSong, style, store.getState().division);
  }

  function startLiveRecording(trackId: string): void {
    const { status, play } = transport.getState();
    recorder = createLiveRecorder(services, dependencies, {
      trackId,
      getGrid,
      shouldQuantize: () => store.getState().shouldQuantizeTakes,
      onRefused: finishRecording,
    });
    store.setState({ isRecording: true });
    if (isActiveStatus(status)) return;
    const startedRecorder = recorder;
    void play().then(() => {
      const hasFailed = !isActiveStatus(transport.getState().status);
      if (hasFailed && recorder === startedRecorder) finishRecording();
    });
  }

  function startStepRecording(trackId: string): void {
    transport.getState().stop();
    recorder = createStepRecorder(services, dependencies, {
      trackId,
      getDivision: () => store.getState().division,
      onSongEnd() {
        finishRecording();
        notices.getState().showNotice({
          kind: 'info',
          title: 'That was the song’s last step',
          message: 'Add bars to go on recording.',
        });
      },
    });
    store.setState({ isRecording: true });
  }

  function startRecording(): void {
    if (!store.getState().armedTrackId) {
      store.getState().armTrackOfKind(store.getState().padsLayout === 'pads');
    }
    const { armedTrackId, recordMode } = store.getState();
    if (!armedTrackId) return;
    // The panel also holds Rest and Tie.
    if (recordMode === 'step' || !isControllerInUse) store.setState({ arePadsOpen: true });
    if (recordMode === 'live') startLiveRecording(armedTrackId);
    else startStepRecording(armedTrackId);
  }

  const store = createStore<PerformanceState>((set, get) => ({
    armedTrackId: null,
    recordMode: 'live',
    isRecording: false,
    heldPitches: [],
    arePadsOpen: false,
    padsLayout: 'keys',
    ...PERFORMANCE_PREFERENCE.defaultValue,

    startNote(sourceId, pitch, velocity, timestampMs) {
      isControllerInUse = !sourceId.startsWith(SCREEN_SOURCE_PREFIX);
      const drumKit = !isControllerInUse && get().padsLayout === 'pads' ? STANDARD_KIT : undefined;
      // A finger that slides to another key ends its earlier note. Writing that note can wait.
      const isSliding = liveNotes.stop(sourceId);
      liveNotes.start(sourceId, { trackId: get().armedTrackId, pitch, drumKit }, velocity);
      if (isSliding) recorder?.stopNote(sourceId, timestampMs);
      recorder?.startNote(sourceId, pitch, velocity, timestampMs);
      set({ heldPitches: liveNotes.listPitches() });
    },

    stopNote(sourceId, timestampMs) {
      if (!liveNotes.stop(sourceId)) return;
      recorder?.stopNote(sourceId, timestampMs);
      set({ heldPitches: liveNotes.listPitches() });
    },

    releaseNotes(sourcePrefix) {
      for (const sourceId of liveNotes.listSourceIds()) {
        if (sourceId.startsWith(sourcePrefix)) get().stopNote(sourceId, services.clock.now());
      }
    },

    armTrack(armedTrackId) {
      const track = armedTrackId === null ? null : song.getState().song?.tracks[armedTrackId];
      if (track === undefined || armedTrackId === get().armedTrackId) return;
      finishRecording();
      set({ armedTrackId, padsLayout: track?.isDrumKit ? 'pads' : 'keys' });
    },

    armTrackOfKind(isDrumKit) {
      const { tracks, addRecordedTrack } = band.getState();
      const track = tracks.find(
        (other) => other.kind === 'recorded' && other.isDrumKit === isDrumKit,
      );
      if (track) return get().armTrack(track.id);
      song.getState().requireEditableSong(() => {
        const trackId = addRecordedTrack(isDrumKit);
        if (trackId) get().armTrack(trackId);
      });
    },

    toggleRecord() {
      if (recorder) finishRecording();
      else song.getState().requireEditableSong(startRecording);
    },

    setRecordMode(recordMode) {
      if (recordMode === get().recordMode) return;
      finishRecording();
      set({ recordMode });
    },

    async loadOptions() {
      await preference.getState().load();
      set(preference.getState().value);
    },

    setOptions(options) {
      set(options);
      if (!Object.keys(options).some((name) => name in PERFORMANCE_PREFERENCE.defaultValue)) return;
      const { division, shouldQuantizeTakes, lowestKeyPitch } = get();
      preference.getState().setValue({ division, shouldQuantizeTakes, lowestKeyPitch });
    },

    createNoteId: services.createId,
    enterRest: () => recorder?.enterRest?.(),
    enterTie: () => recorder?.enterTie?.(),
    stepBack: () => recorder?.stepBack?.(),
  }));

  transport.getState().subscribeToStop(finishRecording);
  song.getState().subscribeToClose(finishRecording);
  transport.subscribe(({ status }) => {
    if (store.getState().recordMode === 'step' && isActiveStatus(status)) finishRecording();
  });
  song.subscribe((state, previousState) => {
    const { armedTrackId, armTrack } = store.getState();
    const isOtherSong = state.openCount !== previousState.openCount;
    if (armedTrackId && (isOtherSong || !state.song?.tracks[armedTrackId])) armTrack(null);
  });
  services.appLifecycle.subscribe((isForeground) => {
    if (isForeground) return;
    finishRecording();
    // The system does not always report the end of a touch that was down.
    store.getState().releaseNotes('');
  });
  return store;
}
