import { applySwing, getSongSwing } from '../../arranger/swing';
import { TICKS_PER_SIXTEENTH, type Ticks } from '../../music/units';
import {
  createGrid,
  findLineIndex,
  getLineTick,
  isTriplet,
  type Division,
  type Grid,
} from '../../song/grid';
import type { Song } from '../../song/song';
import type { Style } from '../../song/style';

type SongTime = Pick<Song, 'tempo' | 'timeSig'>;

/** The grid of `division`, swung as the band swings it. */
export function createSongGrid(song: SongTime, style: Style, division: Division): Grid {
  const swing = getSongSwing(song, style);
  return createGrid(song.timeSig, division, (tick) => applySwing(tick, swing));
}

/** The position one whole step after or before `tick`, which need not lie on the step's own grid. */
export function moveByStep(
  song: SongTime,
  style: Style,
  division: Division,
  tick: Ticks,
  direction: 1 | -1,
): Ticks {
  const stepTicks = direction * createGrid(song.timeSig, division).stepTicks;
  const sixteenths = createSongGrid(song, style, '1/16');
  const lineIndex = findLineIndex(sixteenths, tick);
  if (isTriplet(division) || getLineTick(sixteenths, lineIndex) !== tick) return tick + stepTicks;
  return getLineTick(sixteenths, lineIndex + stepTicks / TICKS_PER_SIXTEENTH);
}
