import { getSecondsPerTick } from '../../../src/music/timeSignature';
import type { Seconds } from '../../../src/music/units';
import { createPlayer, type Player } from '../../../src/playback/createPlayer';
import type { PlaybackPlan } from '../../../src/playback/types';
import type { Song } from '../../../src/song/song';
import { getSongTicks } from '../../../src/song/timeline';
import { createCoreEngine, type CoreEngine } from '../core/createCoreEngine';

export function getSongDuration(song: Song): Seconds {
  return getSongTicks(song) * getSecondsPerTick(song.tempo, song.timeSig);
}

/** Starts the app's player on the core. Nothing sounds until `render` is called. */
export async function playSong(
  plan: PlaybackPlan,
  core = createCoreEngine(),
): Promise<CoreEngine & { player: Player }> {
  const player = createPlayer(core.engine, {
    onLoadFailure(instruments) {
      throw new Error(`Cannot load ${JSON.stringify(instruments)}`);
    },
  });
  await player.play(plan);
  return { ...core, player };
}
