import type { Track } from '../../song/tracks';

/** Zero-based: General MIDI's channel 10. */
const DRUM_CHANNEL = 9;

export const PITCHED_CHANNEL_COUNT = 15;

/** How many of `tracks` have to play on another track's channel. */
export function countSharingTracks(tracks: readonly Track[]): number {
  return Math.max(0, tracks.filter((track) => !track.isDrumKit).length - PITCHED_CHANNEL_COUNT);
}

/** The zero-based channel of each track, by track id. */
export function assignChannels(tracks: readonly Track[]): Map<string, number> {
  const pitchedTracks = tracks.filter((track) => !track.isDrumKit);
  const duplicateTracks = pitchedTracks.filter(
    (track) => pitchedTracks.find((other) => other.instrument === track.instrument) !== track,
  );
  const sharingTracks = duplicateTracks.reverse().slice(0, countSharingTracks(tracks));
  const owners = pitchedTracks
    .filter((track) => !sharingTracks.includes(track))
    .slice(0, PITCHED_CHANNEL_COUNT);

  // General MIDI numbers similar instruments next to each other.
  const findNearestOwnerIndex = (track: Track): number => {
    const distances = owners.map((owner) => Math.abs(owner.instrument - track.instrument));
    return distances.indexOf(Math.min(...distances));
  };
  const getChannel = (track: Track): number => {
    if (track.isDrumKit) return DRUM_CHANNEL;
    const ownerIndex = owners.includes(track)
      ? owners.indexOf(track)
      : findNearestOwnerIndex(track);
    return ownerIndex < DRUM_CHANNEL ? ownerIndex : ownerIndex + 1;
  };
  return new Map(tracks.map((track) => [track.id, getChannel(track)]));
}
