import { MAX_BAR_COUNT } from '../../song/limits';
import { checkSongSize } from '../assembleSong';
import type { ProblemLog } from '../importProblems';

export interface ChartSection {
  /** `null` for the bars before the first heading. */
  name: string | null;
  line: number;
  /** The count written in the heading. */
  repeatCount: number;
  /** Set when a repeat began at the section's first bar: the bars of one pass. */
  passBarCount?: number;
}

export interface ChartBar {
  text: string;
  line: number;
  section: ChartSection;
}

/** Collects a chart's bars in playing order, with its repeats and endings written out. */
export interface ChartBuilder {
  readonly bars: readonly ChartBar[];
  readonly sections: readonly ChartSection[];
  startSection(section: ChartSection): void;
  addBar(text: string, line: number): void;
  /** Plays the bars from `startIndex` on `playCount` times in all. */
  repeatBars(startIndex: number, playCount: number, line: number): void;
  startRepeat(line: number): void;
  endRepeat(playCount: number | null, line: number): void;
  startEnding(passNumbers: readonly number[], line: number): void;
  /** Warns of a repeat that is still open. */
  closeChart(): void;
}

interface Ending {
  /** The bars that every pass plays before its ending. */
  body: ChartBar[];
  startIndex: number;
  passCount: number;
  isFirst: boolean;
  /** False once its `:|` has led back through the body. */
  isOpen: boolean;
}

export function createChartBuilder(problems: ProblemLog): ChartBuilder {
  const bars: ChartBar[] = [];
  let section: ChartSection = { name: null, line: 1, repeatCount: 1 };
  const sections = [section];
  let sectionStartIndex = 0;
  /** Where `:|` goes back to: the open `|:`, else the section's start or the last repeat's end. */
  let repeatStartIndex = 0;
  let openRepeatLine: number | null = null;
  let ending: Ending | null = null;

  const appendBars = (added: readonly ChartBar[], count: number, line: number): void => {
    const playedBarCount = bars.length + added.length * count;
    if (playedBarCount > MAX_BAR_COUNT)
      checkSongSize({ sectionCount: 1, playedBarCount }, line, problems);
    for (let index = 0; index < count && added.length > 0; index++) bars.push(...added);
  };

  const repeatBars = (startIndex: number, playCount: number, line: number): void => {
    const repeatedBars = bars.slice(startIndex);
    if (repeatedBars.length === 0 || playCount < 1) {
      problems.addWarning(
        line,
        `the repeat ${playCount < 1 ? 'count is 0' : 'has no bars before it'}, so it is ignored.`,
      );
      return;
    }
    if (startIndex === sectionStartIndex) section.passBarCount = repeatedBars.length;
    appendBars(repeatedBars, playCount - 1, line);
  };

  const closeChart = (): void => {
    if (openRepeatLine !== null)
      problems.addWarning(
        openRepeatLine,
        'the repeat |: has no :| after it, so its bars play once.',
      );
    openRepeatLine = null;
  };

  const endRepeat = (playCount: number | null, line: number): void => {
    if (ending?.isOpen) {
      const passCount = Math.max(ending.passCount, ending.isFirst ? (playCount ?? 0) - 1 : 0);
      appendBars([...ending.body, ...bars.slice(ending.startIndex)], passCount - 1, line);
      appendBars(ending.body, 1, line);
      ending.isOpen = false;
    } else {
      repeatBars(repeatStartIndex, playCount ?? 2, line);
    }
    repeatStartIndex = bars.length;
    openRepeatLine = null;
  };

  return {
    bars,
    sections,
    repeatBars,
    endRepeat,
    closeChart,
    startSection(nextSection) {
      section = nextSection;
      sections.push(section);
      sectionStartIndex = bars.length;
      if (openRepeatLine !== null) return;
      repeatStartIndex = bars.length;
      if (ending?.isOpen) ending = null;
    },
    addBar: (text, line) => appendBars([{ text, line, section }], 1, line),
    startRepeat(line) {
      closeChart();
      repeatStartIndex = bars.length;
      openRepeatLine = line;
      ending = null;
    },
    startEnding(passNumbers, line) {
      const isFirst = passNumbers.includes(1);
      // People often leave out the `:|` between two endings.
      if (!isFirst && ending?.isOpen) endRepeat(null, line);
      const body = isFirst ? bars.slice(repeatStartIndex) : ending?.body;
      if (body)
        ending = {
          body,
          startIndex: bars.length,
          passCount: passNumbers.length,
          isFirst,
          isOpen: true,
        };
      else
        problems.addWarning(
          line,
          `ending ${passNumbers.join(', ')} has no first ending, so it simply plays next.`,
        );
    },
  };
}
