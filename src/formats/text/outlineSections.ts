import type { TimeSignature } from '../../music/timeSignature';
import type { SectionOutline } from '../../song/createSong';
import { MAX_BARS_PER_SECTION, MAX_LABEL_LENGTH, MAX_REPEAT_COUNT } from '../../song/limits';
import { checkSongSize } from '../assembleSong';
import { createBarReader } from '../createBarReader';
import { quoteText, truncateText, type ProblemLog } from '../importProblems';
import { parseSectionName } from '../songValues';
import type { ChartBar, ChartBuilder, ChartSection } from './createChartBuilder';

/** Consecutive bars under one heading. */
interface BarRun {
  section: ChartSection;
  bars: readonly ChartBar[];
}

function groupBars(bars: readonly ChartBar[]): BarRun[] {
  const runs: { section: ChartSection; bars: ChartBar[] }[] = [];
  for (const bar of bars) {
    const lastRun = runs[runs.length - 1];
    if (lastRun?.section === bar.section) lastRun.bars.push(bar);
    else runs.push({ section: bar.section, bars: [bar] });
  }
  return runs;
}

/** A heading without chords, such as a second `[Chorus]`, stands for the earlier section. */
function fillEmptySections(chart: ChartBuilder, problems: ProblemLog): BarRun[] {
  const runs = groupBars(chart.bars);
  const headingCount = chart.sections.filter(({ name }) => name !== null).length;
  checkSongSize(
    { sectionCount: Math.max(runs.length, headingCount), playedBarCount: 0 },
    null,
    problems,
  );
  const filledSections = new Set(runs.map((run) => run.section));
  const getFullName = (name: string | null): string => name?.toLowerCase() ?? '';
  const getBaseName = (name: string | null): string => getFullName(name).replace(/ ?[\d(:].*/, '');
  for (const section of chart.sections) {
    const { name, line } = section;
    if (name === null || filledSections.has(section)) continue;
    const earlierRuns = runs
      .filter((run) => run.section.line < line && run.section.name !== null)
      .reverse();
    const source = [getFullName, getBaseName]
      .map((getName) => earlierRuns.find((run) => getName(run.section.name) === getName(name)))
      .find(Boolean);
    if (source) {
      runs.splice(earlierRuns[0] ? runs.indexOf(earlierRuns[0]) + 1 : 0, 0, {
        section: { ...section, passBarCount: source.section.passBarCount },
        bars: source.bars,
      });
    }
    const outcome = source
      ? `it plays those of ${quoteText(source.section.name ?? '')}`
      : 'it is left out';
    problems.addWarning(line, `${quoteText(name)} has no chords, so ${outcome}.`);
  }
  return runs;
}

/** Keeps a repeat of a whole section as its repeat count, and splits a run that is too long. */
function splitRun(
  { section, bars }: BarRun,
  problems: ProblemLog,
): { bars: readonly ChartBar[]; repeatCount: number }[] {
  const { passBarCount = bars.length, line } = section;
  const isPeriodic =
    bars.length % passBarCount === 0 &&
    bars.every((bar, index) => bar === bars[index % passBarCount]);
  const pass = isPeriodic ? bars.slice(0, passBarCount) : bars;
  const repeatCount = Math.max(1, section.repeatCount) * (bars.length / pass.length);
  checkSongSize({ sectionCount: 1, playedBarCount: pass.length * repeatCount }, line, problems);
  if (pass.length <= MAX_BARS_PER_SECTION && repeatCount <= MAX_REPEAT_COUNT)
    return [{ bars: pass, repeatCount }];

  const playedBars = Array.from({ length: repeatCount }, () => pass).flat();
  return Array.from(
    { length: Math.ceil(playedBars.length / MAX_BARS_PER_SECTION) },
    (_, index) => ({
      bars: playedBars.slice(index * MAX_BARS_PER_SECTION, (index + 1) * MAX_BARS_PER_SECTION),
      repeatCount: 1,
    }),
  );
}

export function outlineSections(
  chart: ChartBuilder,
  timeSig: TimeSignature,
  problems: ProblemLog,
): SectionOutline[] {
  // A bar that a repeat writes out is parsed, and its error reported, only once.
  const readBar = createBarReader(timeSig, problems);
  const slotsByBar = new Map(
    Array.from(new Set(chart.bars), (bar, index) => [
      bar,
      readBar(bar.text, { name: `bar ${index + 1}`, line: bar.line }),
    ]),
  );

  const size = { sectionCount: 0, playedBarCount: 0 };
  return fillEmptySections(chart, problems).flatMap((run) => {
    const { type, label } = parseSectionName(run.section.name ?? 'verse');
    return splitRun(run, problems).map(({ bars, repeatCount }) => {
      size.sectionCount += 1;
      size.playedBarCount += bars.length * repeatCount;
      checkSongSize(size, run.section.line, problems);
      return {
        type,
        label: label && truncateText(label, MAX_LABEL_LENGTH),
        repeatCount,
        bars: bars.map((bar) => slotsByBar.get(bar) ?? []),
      };
    });
  });
}
