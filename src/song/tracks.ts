import { MAX_TRACK_COUNT } from './limits';
import { getRecord, type RecordedTrack, type Song } from './song';
import type { Style } from './style';

/** A mixer strip: a style part with the song's settings applied, or a recorded track. */
export interface Track extends RecordedTrack {
  kind: 'style' | 'recorded';
  mute: boolean;
  solo: boolean;
}

const STYLE_TRACK_PREFIX = 'part:';

export function getStyleTrackId(part: string): string {
  return `${STYLE_TRACK_PREFIX}${part}`;
}

/** The part name of a style track's id, or `null` for a recorded track's id. */
export function findPartName(trackId: string): string | null {
  return trackId.startsWith(STYLE_TRACK_PREFIX) ? trackId.slice(STYLE_TRACK_PREFIX.length) : null;
}

/** How many of the style's last parts are left out to stay within `MAX_TRACK_COUNT`. */
export function countOmittedParts(song: Song, style: Style): number {
  return Math.max(0, style.parts.length + song.trackOrder.length - MAX_TRACK_COUNT);
}

function createTracks(song: Song, style: Style): Track[] {
  const toTrack = (track: RecordedTrack, kind: Track['kind']): Track => ({
    ...track,
    kind,
    mute: song.mutedTrackIds.includes(track.id),
    solo: song.soloedTrackIds.includes(track.id),
  });
  const styleTracks = style.parts
    .slice(0, style.parts.length - countOmittedParts(song, style))
    .map(({ part, followMode, instrument, volume, pan, reverb, chorus }) => ({
      id: getStyleTrackId(part),
      part,
      isDrumKit: followMode === 'drum',
      instrument,
      volume,
      pan,
      reverb,
      chorus,
      ...song.partSettings[part],
    }));
  return [
    ...styleTracks.map((track) => toTrack(track, 'style')),
    ...song.trackOrder.map((trackId) => toTrack(getRecord(song.tracks, trackId), 'recorded')),
  ];
}

const trackCache = new WeakMap<Song['tracks'], { inputs: unknown[]; tracks: Track[] }>();

/**
 * The song's tracks in mixer order: the style's parts, then the recorded tracks. The same array is
 * returned until a track changes.
 */
export function listTracks(song: Song, style: Style): Track[] {
  const inputs = [
    style,
    song.trackOrder,
    song.partSettings,
    song.mutedTrackIds,
    song.soloedTrackIds,
  ];
  const cached = trackCache.get(song.tracks);
  if (cached?.inputs.every((input, index) => input === inputs[index])) return cached.tracks;
  const tracks = createTracks(song, style);
  trackCache.set(song.tracks, { inputs, tracks });
  return tracks;
}

/** Mute wins over solo; if any track is soloed, only soloed tracks sound. */
export function listAudibleTracks(tracks: readonly Track[]): Track[] {
  const hasSolo = tracks.some((track) => track.solo);
  return tracks.filter((track) => !track.mute && (track.solo || !hasSolo));
}
