import { getMeter } from '../../music/timeSignature';
import { REPEAT_SYMBOL } from '../../song/barText';
import { DEFAULT_TIME_SIGNATURE } from '../assembleSong';
import { quoteText, type ProblemLog } from '../importProblems';
import { parseBarLine, type ChartItem } from './barLine';
import { parseChordLine, parseInlineChords } from './chordLine';
import { isChordToken, splitRepeatCount } from './chordTokens';
import type { ChartBuilder } from './createChartBuilder';
import { applyHeader, type Header, type HeaderDraft } from './headerLine';

/** What has been read of a chord sheet so far. */
export interface SheetState {
  problems: ProblemLog;
  draft: HeaderDraft;
  chart: ChartBuilder;
  /** The line being read, one-based. */
  line: number;
  /** The last line that added bars, for a repeat count on a later line. */
  lastChartLine: { line: number; startIndex: number } | null;
  hasUnbarredChords: boolean;
}

const JUMP_PATTERN =
  /\(?(?:\bD\. ?[CS]\.?(?: al (?:coda|fine|\w+ end(?:ing)?))?|\bD[CS] al (?:coda|fine)|\b(?:da capo|dal segno)(?: al (?:coda|fine))?|\b(?:to|al) coda\b|\bsegno\b|\uD834[\uDD0B\uDD0C]|[⊕§]|^fine$)\)?/gi;

/** Every sign holds one of these, and searching for them is far faster than the pattern. */
const JUMP_FRAGMENTS = ['d.', 'coda', 'fine', 'capo', 'segno', '\uD834', '⊕', '§'];

export function applySheetHeader(state: SheetState, header: Header): void {
  applyHeader(header, { ...state, hasBars: state.chart.bars.length > 0 });
}

/** Warns of each D.C., D.S. and coda sign in `text`, and returns `text` without them. */
export function removeJumpSigns(state: SheetState, text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!JUMP_FRAGMENTS.some((fragment) => lowerCaseText.includes(fragment))) return text;
  const warnOfSign = (sign: string): string => {
    state.problems.addWarning(
      state.line,
      `${quoteText(sign)} is not followed: the song plays straight through. Copy the sections that it repeats.`,
    );
    return '';
  };
  const remainder = text.replace(JUMP_PATTERN, warnOfSign);
  const chartText = text.includes('|')
    ? remainder.replace(/\(?\b(?:Fine|FINE|Coda|CODA)\b\)?/g, warnOfSign)
    : remainder;
  return chartText === text
    ? text
    : chartText
        .replace(/\[ ?\]|< ?>/g, '')
        .replace(/ +/g, ' ')
        .trim();
}

function addBar({ chart, line, problems }: SheetState, text: string): void {
  const previousText = chart.bars[chart.bars.length - 1]?.text ?? '';
  // On paper, the sign repeats a whole bar.
  if (text === REPEAT_SYMBOL && previousText.split(' ').filter(isChordToken).length > 1) {
    problems.addWarning(
      line,
      `% holds the last chord of ${quoteText(previousText)}. To repeat that whole bar, write it again.`,
    );
  }
  chart.addBar(text, line);
}

function applyItem(state: SheetState, item: ChartItem): void {
  const { chart, line } = state;
  switch (item.kind) {
    case 'bar':
      return addBar(state, item.text);
    case 'previousBars':
      return chart.bars.slice(-item.barCount).forEach((bar) => chart.addBar(bar.text, line));
    case 'repeatStart':
      return chart.startRepeat(line);
    case 'repeatEnd':
      return chart.endRepeat(item.playCount, line);
    case 'ending':
      return chart.startEnding(item.passNumbers, line);
    case 'timeSignature':
      return applySheetHeader(state, { name: 'time', value: item.text });
    case 'warning':
      return state.problems.addWarning(line, item.message);
  }
}

function parseItems(state: SheetState, text: string): ChartItem[] {
  const { chordBeatCount } = getMeter(state.draft.timeSig ?? DEFAULT_TIME_SIGNATURE);
  if (text.includes('|')) {
    const message = `${quoteText(text)} is read as lyrics, so it adds no bars.`;
    return parseBarLine(text, chordBeatCount) ?? [{ kind: 'warning', message }];
  }
  const { barTexts, warnings } =
    text.includes('[') && text.includes(']')
      ? parseInlineChords(text)
      : parseChordLine(text, chordBeatCount);
  state.hasUnbarredChords ||=
    barTexts.length > 0 && !barTexts.some((barText) => barText.includes(' '));
  return [
    ...barTexts.map((barText): ChartItem => ({ kind: 'bar', text: barText })),
    ...warnings.map((message): ChartItem => ({ kind: 'warning', message })),
  ];
}

/** A count after lyrics, or on a line of its own, repeats the chords above it. */
function repeatLastChartLine(state: SheetState, repeatCount: number): void {
  const { chart, lastChartLine, line, problems } = state;
  if (lastChartLine) {
    problems.addWarning(line, `the repeat is applied to the chords of line ${lastChartLine.line}.`);
  }
  chart.repeatBars(lastChartLine?.startIndex ?? chart.bars.length, repeatCount, line);
  state.lastChartLine = null;
}

/**
 * Reads a line of chords or lyrics. Returns false, having done nothing, when `mayBeTitle` and the
 * line adds no bar.
 */
export function readChartLine(state: SheetState, lineText: string, mayBeTitle: boolean): boolean {
  const { chart, line } = state;
  const { text, repeatCount } = splitRepeatCount(lineText);
  const items = parseItems(state, text);
  const hasChart = items.some((item) => item.kind !== 'warning');
  if (mayBeTitle && !hasChart) return false;

  const lastItem = items[items.length - 1];
  const isCountOfRepeatSign = lastItem?.kind === 'repeatEnd' && lastItem.playCount === null;
  if (isCountOfRepeatSign) lastItem.playCount = repeatCount;
  const startIndex = chart.bars.length;
  for (const item of items) applyItem(state, item);

  if (hasChart) state.lastChartLine = { line, startIndex };
  if (repeatCount === null || isCountOfRepeatSign) return true;
  if (hasChart) chart.repeatBars(startIndex, repeatCount, line);
  else repeatLastChartLine(state, repeatCount);
  return true;
}
