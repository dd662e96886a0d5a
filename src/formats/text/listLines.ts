import { formatCount } from '../../song/formatCount';
import type { ProblemLog } from '../importProblems';
import { isPlainLyrics } from './chordLine';

const MAX_LINE_LENGTH = 10_000;
const MAX_LINE_COUNT = 20_000;

/** Characters outside plain lyrics, which cost tens of times more to read. 4,096 bars fit. */
const MAX_CHART_LENGTH = 100_000;

/** Starting a line or a directive costs about as much as reading this many characters. */
const MIN_STATEMENT_LENGTH = 20;

/** Words and the punctuation of prose. */
const PROSE_LINE_PATTERN = /^[A-Za-z ,.'!?;"-]*$/;

/** Anchored, because Hermes tests that several times faster than a search. */
const ASCII_PATTERN = /^[ -~]*$/;

function collapseSpaces(text: string): string {
  if (!text.includes('  ') && ASCII_PATTERN.test(text)) return text.trim();
  return text
    .replace(/[\u200B\u2060\uFEFF\u00AD]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function replaceGlyphs(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/♭/g, 'b')
    .replace(/♯/g, '#')
    .replace(/[│¦‖]/g, '|')
    .replace(/[×✕]/g, 'x')
    .replace(/[–—−]/g, '-')
    .replace(/\uD834\uDD06/g, '|:')
    .replace(/\uD834\uDD07/g, ':|')
    .replace(/【(.{1,30}?)】/g, '[$1]');
}

/** Full-width forms, accidentals and other bar line glyphs as ASCII, without markup. */
export function normalizeLine(text: string): string {
  const asciiText = ASCII_PATTERN.test(text) ? text : replaceGlyphs(text);
  const hasMarkup = asciiText.includes('[') || asciiText.includes('**');
  return (hasMarkup ? asciiText.replace(/\[\/?(?:ch|tab)\]|\*\*/g, '') : asciiText).trim();
}

/** What a line adds towards `MAX_CHART_LENGTH`. One character can normalize to 18. */
function getChartLength(text: string): number {
  if (text === '' || (PROSE_LINE_PATTERN.test(text) && isPlainLyrics(text))) return 0;
  return Math.max(text.normalize('NFKC').length, MIN_STATEMENT_LENGTH * text.split('{').length);
}

/** The lines that are not blank, with single spaces and their one-based numbers. */
export function listLines(text: string, problems: ProblemLog): { text: string; line: number }[] {
  const lines = text.replace(/\r\n?|[\u0085\u2028\u2029]/g, '\n').split('\n', MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) {
    problems.abortImport(
      null,
      `The text has more than ${formatCount(MAX_LINE_COUNT)} lines, the most that Barline reads.`,
    );
  }
  let chartLength = 0;
  return lines.flatMap((lineText, index) => {
    if (lineText.length > MAX_LINE_LENGTH) {
      problems.abortImport(
        index + 1,
        `the line has ${formatCount(lineText.length)} characters, but a line holds at most ${formatCount(MAX_LINE_LENGTH)}.`,
      );
    }
    const collapsedText = collapseSpaces(lineText);
    chartLength += getChartLength(collapsedText);
    if (chartLength > MAX_CHART_LENGTH) {
      problems.abortImport(
        index + 1,
        'the text has more chords and signs up to here than Barline reads. Import one song at a time.',
      );
    }
    return collapsedText ? { text: collapsedText, line: index + 1 } : [];
  });
}
