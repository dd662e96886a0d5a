import { formatKeyName, type Key } from '../../music/key';
import { toAccidentalGlyphs } from '../../music/noteName';
import { getMeter, type TimeSignature } from '../../music/timeSignature';
import type { KeyCycle } from '../../playback/trainers';
import { formatQuantity } from '../../song/formatCount';
import { getSectionName, type Song } from '../../song/song';
import { isSameRange } from '../../playback/route';
import { findPlayedBar, getTimeline, type BarRange } from '../../song/timeline';
import type { IconName } from '../Icon';

export const KEY_CYCLE_LABELS: Record<KeyCycle, string> = {
  semitone: 'Semitone',
  fourth: '4ths',
  fifth: '5ths',
  random: 'Random',
};

/** The note value that the tempo counts. */
export function getBeatNote(timeSig: TimeSignature): { icon: IconName; name: string } {
  const { isCompound, denominator } = getMeter(timeSig);
  if (isCompound) return { icon: 'music-note-quarter-dotted', name: 'dotted quarter notes' };
  if (denominator === 2) return { icon: 'music-note-half', name: 'half notes' };
  return { icon: 'music-note-quarter', name: 'quarter notes' };
}

export function formatKey(key: Key): string {
  return toAccidentalGlyphs(formatKeyName(key));
}

export function describeCountIn(barCount: number): string {
  return barCount === 0 ? 'off' : formatQuantity(barCount, 'bar');
}

/** The bar numbers that the chart shows, after the section's name if `range` is one section. */
export function describeRange(song: Song, range: BarRange): string {
  const timeline = getTimeline(song);
  const span = timeline.spans.find((candidate) => isSameRange(candidate, range));
  const [first, last] = [range.startBar, range.endBar - 1].map(
    (barIndex) => (findPlayedBar(timeline, barIndex)?.writtenIndex ?? 0) + 1,
  );
  const barsText = first === last ? `Bar ${first}` : `Bars ${first}–${last}`;
  return span ? `${getSectionName(span.section)} · ${barsText.toLowerCase()}` : barsText;
}
