import type { Key } from '../../music/key';
import type { TimeSignature } from '../../music/timeSignature';
import { parseBarText } from '../../song/barText';
import type { ChordSlot } from '../../song/song';

/** `error` is a sentence in the user's words. */
export type TypedBars = { bars: ChordSlot[][] } | { error: string };

/** Parses `C | Am | F G`, written in `key`. Errors count bars from `firstBarNumber`. */
export function parseTypedBars(
  text: string,
  key: Key,
  timeSig: TimeSignature,
  firstBarNumber: number,
): TypedBars {
  const bars: ChordSlot[][] = [];
  for (const barText of text.split(/[|\n]/).filter((part) => part.trim() !== '')) {
    const result = parseBarText(barText, key, timeSig);
    if ('error' in result)
      return { error: `Bar ${firstBarNumber + bars.length}: ${result.error}.` };
    bars.push(result.chords);
  }
  return { bars };
}
