import { getMeter } from '../music/timeSignature';
import type { Ticks } from '../music/units';
import { listSections, type ChordSlot, type Section, type Song } from './song';

/*
 * A *played* bar index counts from the song's start with repeats written out. A *written* bar
 * index counts the bars of the chart, each once. Both are zero-based.
 */

/** Played bars from `startBar` up to, but not including, `endBar`. */
export interface BarRange {
  startBar: number;
  endBar: number;
}

/** The played bars of a section, with all its repeats. */
export interface SectionSpan extends BarRange {
  section: Section;
  sectionIndex: number;
  firstWrittenIndex: number;
}

export interface Timeline {
  spans: SectionSpan[];
  barCount: number;
  writtenBarCount: number;
}

export interface PlayedBar {
  barIndex: number;
  barId: string;
  span: SectionSpan;
  indexInSection: number;
  repeatIndex: number;
  writtenIndex: number;
}

const timelineCache = new WeakMap<Song['sections'], { order: string[]; timeline: Timeline }>();

/** The same object is returned for as long as the song's form is unchanged. */
export function getTimeline(song: Song): Timeline {
  const cached = timelineCache.get(song.sections);
  if (cached?.order === song.sectionOrder) return cached.timeline;

  const timeline: Timeline = { spans: [], barCount: 0, writtenBarCount: 0 };
  listSections(song).forEach((section, sectionIndex) => {
    const { barCount: startBar, writtenBarCount: firstWrittenIndex } = timeline;
    timeline.barCount += section.barIds.length * section.repeatCount;
    timeline.writtenBarCount += section.barIds.length;
    timeline.spans.push({
      section,
      sectionIndex,
      startBar,
      endBar: timeline.barCount,
      firstWrittenIndex,
    });
  });
  timelineCache.set(song.sections, { order: song.sectionOrder, timeline });
  return timeline;
}

/** The played bar at `barIndex`, or `null` outside the song. */
export function findPlayedBar({ spans, barCount }: Timeline, barIndex: number): PlayedBar | null {
  if (barIndex < 0 || barIndex >= barCount) return null;
  let lowIndex = 0;
  let highIndex = spans.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((spans[middleIndex]?.endBar ?? 0) <= barIndex) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  const span = spans[lowIndex];
  if (!span) return null;
  const { barIds } = span.section;
  const indexInSection = (barIndex - span.startBar) % barIds.length;
  return {
    barIndex,
    barId: barIds[indexInSection] ?? '',
    span,
    indexInSection,
    repeatIndex: Math.floor((barIndex - span.startBar) / barIds.length),
    writtenIndex: span.firstWrittenIndex + indexInSection,
  };
}

/** Where `barId` plays in repeat `repeatIndex` of its section, or `null` if it never does. */
export function locateBar(timeline: Timeline, barId: string, repeatIndex = 0): PlayedBar | null {
  const span = timeline.spans.find(({ section }) => section.barIds.includes(barId));
  if (!span || repeatIndex >= span.section.repeatCount) return null;
  const { barIds } = span.section;
  return findPlayedBar(
    timeline,
    span.startBar + repeatIndex * barIds.length + barIds.indexOf(barId),
  );
}

/** Every bar id in chart order. */
export function listBarIds(song: Song): string[] {
  return listSections(song).flatMap((section) => section.barIds);
}

export function getSongTicks(song: Song): Ticks {
  return getTimeline(song).barCount * getMeter(song.timeSig).barTicks;
}

/** The chord that sounds at `tick`. `null` during N.C. and before the first chord. */
export function findChordAtTick(song: Song, tick: Ticks): ChordSlot['chord'] {
  const timeline = getTimeline(song);
  const { barTicks, chordBeatTicks } = getMeter(song.timeSig);
  const lastIndex = Math.min(Math.floor(tick / barTicks), timeline.barCount - 1);
  for (let barIndex = lastIndex; barIndex >= 0; barIndex--) {
    const barId = findPlayedBar(timeline, barIndex)?.barId ?? '';
    const startedSlots = song.bars[barId]?.chords.filter(
      (slot) => barIndex * barTicks + slot.beat * chordBeatTicks <= tick,
    );
    const slot = startedSlots?.[startedSlots.length - 1];
    if (slot) return slot.chord;
  }
  return null;
}
