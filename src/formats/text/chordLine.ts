import { quoteText } from '../importProblems';
import { isBeatMark, isChordLikeToken, isChordToken, splitChordTokens } from './chordTokens';

/** The bars of a line without bar lines. A lyric line has none. */
interface ChordLine {
  barTexts: string[];
  warnings: string[];
}

export const BRACKET_PATTERN = /\[([^[\]]*)\]/g;

/** Valid chords that are far more often words: `Go` and `Do` are diminished, `Ah` half-diminished. */
const WORD_PATTERN = /^[a-g][oh]$/i;

/** Chords that are also words, and prove nothing among other words. */
const AMBIGUOUS_PATTERN = /^(?:[a-z]+|A|Am|AM|E|Em|[A-G][oh]|[A-G]m[ai]|%)$/;

/** Every chord outside `AMBIGUOUS_PATTERN` matches this, and few lyric lines do. */
const CLEAR_CHORD_PATTERN = /[\d#/+^]|N\.?C|[A-G]b?(?:[^a-z]|$|m\b|m[ai][jn]|dim|aug|sus|alt)/;

/** A word that starts as no chord does. */
const PROSE_PATTERN = /(?:^| )(?:[i-mo-z]|[a-h][eilrtuwy])/i;

/** True for most lyric lines, which are not worth splitting into words. */
export function isPlainLyrics(text: string): boolean {
  return PROSE_PATTERN.test(text.replace(/\(.*/, '')) && !CLEAR_CHORD_PATTERN.test(text);
}

function describeOmission(text: string): string {
  return `${quoteText(text)} is not a chord that Barline knows, so it is left out.`;
}

/** One bar a chord, unless beat marks fill whole bars, as in `C / / / G / D /`. */
function groupIntoBars(tokens: readonly string[], beatCount: number): string[] {
  const hasWholeBars =
    tokens.length % beatCount === 0 && tokens.some((token) => token === '/' || token === '.');
  if (!hasWholeBars || tokens.includes('-')) return tokens.filter((token) => !isBeatMark(token));
  return Array.from({ length: tokens.length / beatCount }, (_, barIndex) =>
    tokens.slice(barIndex * beatCount, (barIndex + 1) * beatCount).join(' '),
  );
}

/** ChordPro's `[C]Amazing [G]grace`. */
export function parseInlineChords(text: string): ChordLine {
  const line: ChordLine = { barTexts: [], warnings: [] };
  for (const [bracketedText, content = ''] of text.matchAll(BRACKET_PATTERN)) {
    const { tokens, remarks } = splitChordTokens(content);
    const symbols = tokens.filter((token) => !isBeatMark(token));
    if (remarks.length === 0 && symbols.every(isChordToken)) line.barTexts.push(...symbols);
    else line.warnings.push(describeOmission(bracketedText));
  }
  return line;
}

/** A line of chords above lyrics, or a lyric line. `beatCount` is the beats in a bar. */
export function parseChordLine(text: string, beatCount: number): ChordLine {
  if (isPlainLyrics(text)) return { barTexts: [], warnings: [] };
  const { tokens, remarks } = splitChordTokens(text);
  const words = tokens.filter((token) => !isBeatMark(token));
  const chords = words.filter(isChordToken);
  const chordSet = new Set(chords);
  const otherWords = words.filter((word) => !chordSet.has(word));
  const clearChords = chords.filter((chord) => !AMBIGUOUS_PATTERN.test(chord));
  const proseCount = otherWords.filter((word) => !isChordLikeToken(word)).length;

  const isChordLine =
    proseCount === 0
      ? !words.every((word) => WORD_PATTERN.test(word))
      : clearChords.length > 0 && proseCount < words.length / 2;
  if (!isChordLine) {
    const [clearChord] = clearChords;
    const warning =
      clearChord &&
      `${quoteText(text)} is read as lyrics, so ${quoteText(clearChord)} is not played.`;
    return { barTexts: [], warnings: warning ? [warning] : [] };
  }
  return {
    barTexts: groupIntoBars(otherWords.length > 0 ? chords : tokens, beatCount),
    warnings: [...otherWords, ...remarks].map(describeOmission),
  };
}
