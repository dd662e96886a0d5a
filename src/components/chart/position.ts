import type { Ticks } from '../../music/units';
import type { SectionSpan } from '../../song/timeline';

/** The played bar at `tick`. */
export function getBarIndex(tick: Ticks, barTicks: Ticks): number {
  return Math.floor(tick / barTicks);
}

/** True when the played bar `barIndex` is any repeat of the section's bar `indexInSection`. */
export function isWrittenBar(span: SectionSpan, indexInSection: number, barIndex: number): boolean {
  return (
    barIndex >= span.startBar &&
    barIndex < span.endBar &&
    (barIndex - span.startBar) % span.section.barIds.length === indexInSection
  );
}
