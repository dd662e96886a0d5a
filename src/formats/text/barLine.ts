import { quoteText } from '../importProblems';
import { BRACKET_PATTERN } from './chordLine';
import {
  isBeatMark,
  isChordLikeToken,
  isChordToken,
  splitChordTokens,
  splitRepeatCount,
} from './chordTokens';

export type ChartItem =
  | { kind: 'bar'; text: string }
  | { kind: 'previousBars'; barCount: number }
  | { kind: 'repeatStart' }
  /** `playCount` is `null` when no count is written. */
  | { kind: 'repeatEnd'; playCount: number | null }
  /** `passNumbers` is `[1]` for a first ending. */
  | { kind: 'ending'; passNumbers: number[] }
  | { kind: 'timeSignature'; text: string }
  | { kind: 'warning'; message: string };

/** `|`, `||`, `|]`, `|.`, `|:`, `:|` and `:||:`. */
const BAR_LINE_PATTERN = /((?:: ?)?\[?\|+(?:\]|\.$)?(?: ?:(?! ?\|))?)/;

/** `1.`, `[1`, `(2)`, `1,2.`, `2nd ending:` and iReal Pro's `N1`. */
const ENDING_PATTERN =
  /^[[(N]?([1-9](?:\.? ?[,&+-] ?[1-9])*)(?:st|nd|rd|th)?(?: ending| time)?(?:[.):\]]+|(?= [A-Ga-gN%])|$)/;

const TIME_SIGNATURE_PATTERN = /^\(?(\d{1,2}\/\d{1,2})\)?(?: |$)/;

/** The one-bar repeat sign, and the ways in which people type it. */
const BAR_REPEAT_PATTERN = /^(?:x|÷|\.\/\.|\uD834\uDD0E)$/;

const COUNT_PATTERN = /^\(?(?:x ?\d+|\d+ ?x)\)?(?= |$)/i;

/** True for a line that holds nothing but an ending's number. */
export function isEndingMark(text: string): boolean {
  return ENDING_PATTERN.exec(text)?.[0] === text;
}

/** In a ChordPro line, only the bracketed chords and the bar lines count. */
function removeLyrics(text: string): string {
  const hasInlineChord = Array.from(text.matchAll(BRACKET_PATTERN)).some(([, content = '']) =>
    isChordToken(content.trim()),
  );
  if (!hasInlineChord) return text;
  const marks = text.match(/\[[^[\]]*\]|:?\|+:?|(?:^| )[/.%](?= |$)/g) ?? [];
  return marks.join(' ').replace(BRACKET_PATTERN, '$1').replace(/ +/g, ' ');
}

/** iReal Pro writes repeats as braces, and double bar lines as brackets. */
function normalizeBarLines(text: string): string {
  return (
    text
      // The colon of `2nd ending: |` is no repeat sign.
      .replace(/^(\d[a-z ]*):/i, '$1.')
      .replace(/\{/g, '|:')
      .replace(/\}/g, ':|')
      .replace(/^\[ | \]$/g, '|')
  );
}

/** Lyrics that are written with bar lines, under the chords. */
function isLyricLine(text: string): boolean {
  const words = text.split(/[ |:]+/).filter((word) => word && !isBeatMark(word));
  const proseWords = words.filter(
    (word) => !isChordToken(word) && !isChordLikeToken(word) && /[A-Za-z][a-z]|[^ -~]/.test(word),
  );
  return proseWords.length > words.length / 2;
}

function parsePassNumbers(text: string): number[] {
  const numbers = (text.match(/\d/g) ?? []).map(Number);
  const [first = 1, last = first] = numbers;
  return text.includes('-') && last > first
    ? Array.from({ length: last - first + 1 }, (_, index) => first + index)
    : numbers;
}

/** `isBounded` is true between two bar lines, where even an empty cell is a bar. */
function parseCell(cell: string, isBounded: boolean, beatCount: number): ChartItem[] {
  const [timeMark, timeSignature] = TIME_SIGNATURE_PATTERN.exec(cell) ?? [];
  if (timeMark && timeSignature) {
    return [
      { kind: 'timeSignature', text: timeSignature },
      ...parseCell(cell.slice(timeMark.length), false, beatCount),
    ];
  }
  const [endingMark, passText] = ENDING_PATTERN.exec(cell) ?? [];
  const afterEnding = cell.slice(endingMark?.length).trim();
  // A bare number between bar lines is a Nashville number, which must be reported as no chord.
  if (endingMark && passText && !(isBounded && /^\d$/.test(cell))) {
    return [
      { kind: 'ending', passNumbers: parsePassNumbers(passText) },
      ...parseChords(afterEnding, false, beatCount),
    ];
  }
  return parseChords(cell, isBounded, beatCount);
}

function parseChords(cell: string, isBounded: boolean, beatCount: number): ChartItem[] {
  if (cell === '%%') return [{ kind: 'previousBars', barCount: 2 }];
  if (BAR_REPEAT_PATTERN.test(cell)) return [{ kind: 'previousBars', barCount: 1 }];
  const { tokens, remarks } = splitChordTokens(cell);
  const items: ChartItem[] = remarks.map((remark) => ({
    kind: 'warning',
    message: `${quoteText(remark)} is not a chord, so it is ignored.`,
  }));
  // A dash is a beat in `C - G -`, and only a separator in `C - G`.
  const isDashBeat = tokens.length === beatCount && (tokens.length > 3 || tokens[2] === '-');
  const text = tokens.map((token) => (token !== '-' ? token : isDashBeat ? '.' : '')).join(' ');
  if (tokens.length > 0 || isBounded) items.push({ kind: 'bar', text });
  return items;
}

/** Parses a line with bar lines, or returns `null` for lyrics. `beatCount` is the beats in a bar. */
export function parseBarLine(text: string, beatCount: number): ChartItem[] | null {
  const chart = normalizeBarLines(removeLyrics(text));
  if (isLyricLine(chart.replace(/\([^()]*\)|\d(st|nd|rd|th)( ending| time)?/g, ''))) return null;

  const items: ChartItem[] = [];
  // Cells are at even indexes, and the bar lines between them at odd ones.
  const tokens = chart.split(BAR_LINE_PATTERN).map((token) => token.trim());
  for (let index = 0; index < tokens.length; index += 2) {
    const [opening, closing] = [tokens[index - 1], tokens[index + 1]];
    let cell = tokens[index] ?? '';
    if (opening?.startsWith(':')) {
      const countMark = COUNT_PATTERN.exec(cell)?.[0] ?? '';
      items.push({ kind: 'repeatEnd', playCount: splitRepeatCount(countMark).repeatCount });
      cell = cell.slice(countMark.length).trim();
    }
    if (opening?.endsWith(':')) items.push({ kind: 'repeatStart' });
    const isBetweenRepeats = opening?.startsWith(':') || closing?.endsWith(':');
    const isBounded = opening !== undefined && closing !== undefined && !isBetweenRepeats;
    const isTwoBarRemainder = cell === '' && tokens[index - 2] === '%%';
    if (!isTwoBarRemainder) items.push(...parseCell(cell, isBounded, beatCount));
  }
  return items;
}
