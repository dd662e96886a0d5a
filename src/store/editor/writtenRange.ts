import {
  findPlayedBar,
  type BarRange,
  type PlayedBar,
  type SectionSpan,
  type Timeline,
} from '../../song/timeline';

/**
 * The played bars for the written bars from `first` to `last`, both in their first repeat. A whole
 * section plays all its repeats, and a range that leaves a repeated section starts in its last.
 */
export function toPlayedRange(first: PlayedBar, last: PlayedBar): BarRange {
  const isOneSection = first.span === last.span;
  const startsSection = first.indexInSection === 0;
  const endsSection = last.indexInSection === last.span.section.barIds.length - 1;
  const lastRepeatStart = first.span.endBar - first.span.section.barIds.length;
  return {
    startBar:
      isOneSection || startsSection ? first.barIndex : lastRepeatStart + first.indexInSection,
    endBar: endsSection && (startsSection || !isOneSection) ? last.span.endBar : last.barIndex + 1,
  };
}

/** True if any repeat of the section's bar `indexInSection` lies in `range`. */
export function isBarInRange(
  span: SectionSpan,
  indexInSection: number,
  range: BarRange | null,
): boolean {
  if (!range) return false;
  const barCount = span.section.barIds.length;
  const firstBarIndex = span.startBar + indexInSection;
  const repeatIndex = Math.max(0, Math.ceil((range.startBar - firstBarIndex) / barCount));
  return firstBarIndex + repeatIndex * barCount < Math.min(range.endBar, span.endBar);
}

/** The written bars that `range` plays, in chart order, each in its first repeat. */
export function listRangeBars(timeline: Timeline, range: BarRange | null): PlayedBar[] {
  return timeline.spans.flatMap((span) =>
    span.section.barIds.flatMap((_, index) =>
      isBarInRange(span, index, range)
        ? (findPlayedBar(timeline, span.startBar + index) ?? [])
        : [],
    ),
  );
}
