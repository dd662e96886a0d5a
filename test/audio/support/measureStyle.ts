import type { SectionType, Song } from '../../../src/song/song';
import type { Style } from '../../../src/song/style';
import { getStyleTrackId } from '../../../src/song/tracks';
import { createTestSong } from '../../createTestSong';
import type { CoreEngine, StereoAudio } from '../core/createCoreEngine';
import { measureLoudness } from './loudness';
import { getSongDuration, playSong } from './playSong';
import { getPeak } from './signal';

export interface StyleLevels {
  /** In LUFS. */
  loudness: number;
  peak: number;
  /** Each part alone, in LU relative to `loudness`. Parts that rest in the section are omitted. */
  partLoudness: Record<string, number>;
}

/** Long enough for the last notes and the reverb to end. */
const SILENCE_AFTER_STOP = 1.1;

export function createStyleSong(style: Style, type: SectionType, repeatCount = 1): Song {
  const { id: styleId, tempo, timeSig } = style;
  return createTestSong([{ type, repeatCount, bars: 'C | Am | F | G' }], {
    styleId,
    tempo,
    timeSig,
  });
}

async function renderSong(core: CoreEngine, song: Song, style: Style): Promise<StereoAudio> {
  const { player } = await playSong({ song, style }, core);
  const audio = await core.render(getSongDuration(song));
  player.update(null);
  await core.render(SILENCE_AFTER_STOP);
  return audio;
}

/** Renders four bars of one section at the style's own tempo: the band, then each part. */
export async function measureStyle(
  core: CoreEngine,
  style: Style,
  type: SectionType,
): Promise<StyleLevels> {
  const song = createStyleSong(style, type);
  const audio = await renderSong(core, song, style);
  const loudness = measureLoudness(audio);
  const partLoudness: Record<string, number> = {};
  for (const { part, patterns } of style.parts) {
    if (patterns[type].notes.length === 0) continue;
    const soloSong = { ...song, soloedTrackIds: [getStyleTrackId(part)] };
    partLoudness[part] = measureLoudness(await renderSong(core, soloSong, style)) - loudness;
  }
  return { loudness, peak: getPeak(audio), partLoudness };
}
