import type { AudioEngine } from '../audio/AudioEngine';
import type { Instrument } from '../music/instruments';
import { listAudibleTracks, type Track } from '../song/tracks';

/** Keeps the engine's tracks equal to a list of mixer tracks, sending only what changed. */
export interface TrackSync {
  /** The tracks whose instrument `apply` would change. */
  listSwitchingTrackIds(tracks: readonly Track[]): string[];
  /** A track keeps its old instrument until the new one is loaded. */
  apply(tracks: readonly Track[]): void;
}

export function getTrackInstrument({ instrument, isDrumKit }: Track): Instrument {
  return { program: instrument, isDrumKit };
}

export function isSameInstrument(first: Instrument, second?: Instrument): boolean {
  return first.program === second?.program && first.isDrumKit === second.isDrumKit;
}

export function createTrackSync(
  engine: AudioEngine,
  isLoading: (instrument: Instrument) => boolean,
): TrackSync {
  const instruments = new Map<string, Instrument>();
  const mixKeys = new Map<string, string>();

  function isSwitching(track: Track): boolean {
    const instrument = getTrackInstrument(track);
    const current = instruments.get(track.id);
    return !isSameInstrument(instrument, current) && !(current && isLoading(instrument));
  }

  function applyTrack(track: Track, isAudible: boolean): void {
    if (isSwitching(track)) {
      instruments.set(track.id, getTrackInstrument(track));
      engine.setInstrument(track.id, getTrackInstrument(track));
    }
    const mix = [isAudible ? track.volume : 0, track.pan, track.reverb, track.chorus] as const;
    if (mixKeys.get(track.id) === mix.join()) return;
    mixKeys.set(track.id, mix.join());
    engine.setMix(track.id, ...mix);
  }

  return {
    listSwitchingTrackIds: (tracks) => tracks.filter(isSwitching).map(({ id }) => id),

    apply(tracks) {
      const audibleTracks = new Set(listAudibleTracks(tracks));
      for (const track of tracks) applyTrack(track, audibleTracks.has(track));
      const trackIds = new Set(tracks.map(({ id }) => id));
      for (const trackId of [...instruments.keys()]) {
        if (trackIds.has(trackId)) continue;
        engine.removeTrack(trackId);
        instruments.delete(trackId);
        mixKeys.delete(trackId);
      }
    },
  };
}
