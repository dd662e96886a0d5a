import type { Song } from '../song/song';
import type { Style } from '../song/style';
import type { BarRange } from '../song/timeline';

/** Playback goes from the end of one bar to another bar than the next, as at a loop's end. */
export interface Jump {
  /** The played bar after which playback jumps. */
  fromBar: number;
  toBar: number;
  /** Semitones by which the key moves at the jump, so that pushes and approaches aim right. */
  keyShift: number;
  /** True for a commanded jump, which the band announces with a fill. */
  hasFill: boolean;
}

export interface ArrangeContext {
  song: Song;
  style: Style;
  /** The loop that is playing. No note moves before its start. */
  loop: BarRange | null;
  /** Zero-based pass of the loop; 0 when not looping. */
  loopIteration: number;
  /** The next jump: a loop's wrap or a commanded one. `null` plays on to the song's end. */
  jump: Jump | null;
}
