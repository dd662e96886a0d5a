import { getInstrumentName, METRONOME_KIT, type Instrument } from '../../music/instruments';
import { getMeter } from '../../music/timeSignature';
import { createPlayer, type Player } from '../../playback/createPlayer';
import { isSameInstrument } from '../../playback/createTrackSync';
import { findStartTick } from '../../playback/segment';
import type { PlaybackLocation, PlaybackPlan, StartOptions } from '../../playback/types';
import { createEmitter } from '../../services/createEmitter';
import type { Services } from '../../services/Services';
import { getTimeline } from '../../song/timeline';
import { getStyleTrackId } from '../../song/tracks';
import type { NoticeStore } from '../noticeStore';
import {
  clampToSong,
  createAnchor,
  createStillAnchor,
  getPlayingValues,
  getStillValues,
  getStoppedValues,
} from './position';
import {
  isActiveStatus,
  type PreviewRequest,
  type TransportActions,
  type TransportState,
} from './transportState';

type PlaybackActions = Pick<
  TransportActions,
  | 'play'
  | 'stop'
  | 'startPreview'
  | 'updatePreview'
  | 'stopPreview'
  | 'locateTime'
  | 'subscribeToStop'
>;

/** Gives the one player to the open song or to a preview, and publishes what it does. */
export interface PlaybackController {
  player: Player;
  actions: PlaybackActions;
  /** Hands the open song's current plan to the player, unless a preview has it. */
  applySongPlan(): void;
  /** Stops, and leaves the cursor on the bar that was playing. */
  pause(status: 'stopped' | 'interrupted'): void;
  reportLoadFailure(instruments: Instrument[]): void;
}

interface Dependencies {
  get(): TransportState;
  set(values: Partial<TransportState>): void;
  notices: NoticeStore;
  getSongPlan(): PlaybackPlan | null;
  getCountInBars(): number;
}

function createPreviewPlan({
  song,
  style,
  range,
  isLooping,
  soloedPart,
}: PreviewRequest): PlaybackPlan {
  const soloedTrackIds = soloedPart ? [getStyleTrackId(soloedPart)] : null;
  const { startBar, endBar } = range ?? { startBar: 0, endBar: getTimeline(song).barCount };
  return {
    song: soloedTrackIds ? { ...song, mutedTrackIds: [], soloedTrackIds } : song,
    style,
    ...(isLooping ? { loop: { startBar, endBar } } : { endBar }),
  };
}

export function createPlaybackController(
  { audioEngine, clock }: Pick<Services, 'audioEngine' | 'clock'>,
  { get, set, notices, getSongPlan, getCountInBars }: Dependencies,
): PlaybackController {
  const stopEmitter = createEmitter();
  const player = createPlayer(audioEngine, {
    onBeat: publishBeat,
    onEnd: () => publishStop('stopped'),
    onLoadFailure: reportLoadFailure,
  });
  let previewPlan: PlaybackPlan | null = null;
  let isFinishing = false;

  function reportLoadFailure(instruments: Instrument[]): void {
    const names = instruments.map((instrument) =>
      isSameInstrument(instrument, METRONOME_KIT) ? 'Metronome' : getInstrumentName(instrument),
    );
    notices.getState().showNotice({
      kind: 'error',
      title: `${[...new Set(names)].join(', ')} could not be loaded`,
      message: 'The rest of the band plays. You can choose another instrument in the Mixer.',
    });
  }

  function publishBeat(location: PlaybackLocation): void {
    const songPlan = getSongPlan();
    if (previewPlan) set({ previewAnchor: createAnchor(previewPlan.song, location, clock.now()) });
    else if (songPlan) set(getPlayingValues(songPlan, location, clock.now()));
  }

  function applySongPlan(): void {
    if (!previewPlan) player.update(getSongPlan());
  }

  /** Publishes the stop. `silence` runs once the listeners have read the last position. */
  function publishStop(status: 'stopped' | 'interrupted', silence?: () => void): void {
    if (isFinishing) return;
    isFinishing = true;
    try {
      if (isActiveStatus(get().status)) stopEmitter.emit();
    } finally {
      isFinishing = false;
    }
    silence?.();
    const wasPreviewing = previewPlan !== null;
    previewPlan = null;
    const plan = getSongPlan();
    const values = plan && getStoppedValues(plan, clampToSong(plan.song, get().cursorTick));
    set({ ...values, status, preview: null, previewAnchor: createStillAnchor(0) });
    if (wasPreviewing) applySongPlan();
  }

  function stop(): void {
    publishStop('stopped', player.stop);
  }

  /** Resolves to true once the player has started. */
  async function startPlayer(plan: PlaybackPlan, options: StartOptions): Promise<boolean> {
    try {
      return await player.play(plan, options);
    } catch {
      stop();
      notices.getState().showNotice({
        kind: 'error',
        title: 'The sound could not start',
        message: 'A call or another app may be using the speaker. Try again when it has ended.',
      });
      return false;
    }
  }

  const actions: PlaybackActions = {
    async play() {
      if (previewPlan) stop();
      const plan = getSongPlan();
      if (!plan || isActiveStatus(get().status)) return;
      const startTick = findStartTick(plan, get().cursorTick);
      const countInBars = getCountInBars();
      set({ ...getStillValues(plan, startTick), cursorTick: startTick, status: 'loading' });
      const hasStarted = await startPlayer(plan, { startTick, countInBars });
      if (hasStarted && get().status === 'loading') {
        set({ status: countInBars > 0 ? 'countIn' : 'playing' });
      }
    },

    stop,

    async startPreview(request) {
      stop();
      previewPlan = createPreviewPlan(request);
      const startTick = (request.range?.startBar ?? 0) * getMeter(request.song.timeSig).barTicks;
      const { id } = request;
      set({ preview: { id, status: 'loading' }, previewAnchor: createStillAnchor(startTick) });
      const hasStarted = await startPlayer(previewPlan, { startTick });
      if (hasStarted && get().preview?.id === id) set({ preview: { id, status: 'playing' } });
    },

    updatePreview(request) {
      if (get().preview?.id !== request.id) return;
      previewPlan = createPreviewPlan(request);
      player.update(previewPlan);
    },

    stopPreview() {
      if (previewPlan) stop();
    },

    locateTime: (time) => (previewPlan ? null : player.locate(time)),
    subscribeToStop: stopEmitter.subscribe,
  };

  return {
    player,
    actions,
    applySongPlan,
    reportLoadFailure,

    pause(status) {
      const plan = getSongPlan();
      if (!plan || !isActiveStatus(get().status)) return actions.stopPreview();
      const { barTicks } = getMeter(plan.song.timeSig);
      set({ cursorTick: Math.floor(get().positionTick / barTicks) * barTicks });
      publishStop(status, player.stop);
    },
  };
}
