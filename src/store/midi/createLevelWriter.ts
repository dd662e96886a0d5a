import type { Clock } from '../../services/Services';
import { setTrackLevel } from '../../song/edits/trackEdits';
import { findPartName, type Track } from '../../song/tracks';
import type { OpenSongStore } from '../OpenSongState';

/** A fader can send a thousand messages a second, so its edits are limited to this interval. */
const WRITE_INTERVAL_MS = 50;

type Level = 'volume' | 'pan';

export interface LevelWriter {
  /** Includes a value that has not been written yet. */
  getLevel(track: Track, level: Level): number;
  setLevel(track: Track, level: Level, value: number): void;
}

/** Writes controller movements to the song. One continuous movement is one undo step. */
export function createLevelWriter(song: OpenSongStore, clock: Clock): LevelWriter {
  const pendingLevels = new Map<string, { trackId: string; level: Level; value: number }>();
  let lastWriteMs = -Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function writeLevels(): void {
    clearTimeout(timer);
    timer = undefined;
    lastWriteMs = clock.now();
    const levels = [...pendingLevels.values()];
    pendingLevels.clear();
    for (const { trackId, level, value } of levels) {
      const { song: openSong, editSong } = song.getState();
      const isDeleted = findPartName(trackId) === null && !openSong?.tracks[trackId];
      if (!isDeleted) editSong(setTrackLevel(trackId, level, value), { mergeKey: 'midiLevels' });
    }
  }

  song.subscribe((state, previousState) => {
    if (state.openCount !== previousState.openCount) pendingLevels.clear();
  });

  return {
    getLevel: (track, level) => pendingLevels.get(`${level}:${track.id}`)?.value ?? track[level],

    setLevel(track, level, value) {
      pendingLevels.set(`${level}:${track.id}`, { trackId: track.id, level, value });
      // Android stops timers in the background, so the timer only writes a movement's last value.
      if (clock.now() - lastWriteMs >= WRITE_INTERVAL_MS) writeLevels();
      else timer ??= setTimeout(writeLevels, WRITE_INTERVAL_MS);
    },
  };
}
