import { C_MAJOR } from '../music/key';
import type { TimeSignature } from '../music/timeSignature';
import { parseBarText, type BarTextResult } from '../song/barText';
import type { ChordSlot } from '../song/song';
import { quoteText, type ProblemLog } from './importProblems';

/** Returns the chords of a bar string, relative to C. After logging an error, it returns none. */
type BarReader = (text: string, bar: { name: string; line: number }) => ChordSlot[];

export function createBarReader(timeSig: TimeSignature, problems: ProblemLog): BarReader {
  const resultsByText = new Map<string, BarTextResult>();
  return (text, { name, line }) => {
    const result = resultsByText.get(text) ?? parseBarText(text, C_MAJOR, timeSig);
    resultsByText.set(text, result);
    if ('chords' in result) return result.chords;
    // An error about one symbol starts with that symbol in quotes.
    const { error } = result;
    problems.addError(
      line,
      error.startsWith('"') ? `in ${name}, ${error}.` : `${name} is ${quoteText(text)}: ${error}.`,
    );
    return [];
  };
}
