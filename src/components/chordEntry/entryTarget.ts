import type { Chord } from '../../music/chord';
import { getMeter, type TimeSignature } from '../../music/timeSignature';
import { getRecord, getSectionName, type ChordSlot, type Song } from '../../song/song';
import { findChordAtTick, getTimeline, locateBar } from '../../song/timeline';
import type { Stores } from '../../store/createStores';
import type { EntrySlot } from '../../store/editor/editorState';

/** What the sheet shows of the slot that it writes to. */
export interface EntryTarget extends EntrySlot {
  /** Differs from slot to slot. */
  slotKey: string;
  timeSig: TimeSignature;
  /** The written number, one-based. */
  barNumber: number;
  barStartTick: number;
  sectionName: string;
  /** The bars of the section that follow this one. */
  laterBarCount: number;
  chords: ChordSlot[];
  /** `undefined` while the slot is empty. */
  slot: ChordSlot | undefined;
  /** The slot's own chord, or the one that continues through it. */
  soundingChord: Chord | null;
}

export function findEntryTarget(song: Song, entry: EntrySlot): EntryTarget | null {
  const bar = locateBar(getTimeline(song), entry.barId);
  if (!bar) return null;
  const { barTicks, chordBeatTicks } = getMeter(song.timeSig);
  const { chords } = getRecord(song.bars, entry.barId);
  const barStartTick = bar.barIndex * barTicks;
  return {
    ...entry,
    slotKey: `${entry.barId}:${entry.beat}`,
    timeSig: song.timeSig,
    barNumber: bar.writtenIndex + 1,
    barStartTick,
    sectionName: getSectionName(bar.span.section),
    laterBarCount: bar.span.section.barIds.length - 1 - bar.indexInSection,
    chords,
    slot: chords.find(({ beat }) => beat === entry.beat),
    soundingChord: findChordAtTick(song, barStartTick + entry.beat * chordBeatTicks),
  };
}

/** The current target, for a handler whose rendered one may be deferred. */
export function readEntryTarget(stores: Pick<Stores, 'song' | 'editor'>): EntryTarget | null {
  const { song } = stores.song.getState();
  const { entry } = stores.editor.getState();
  return song && entry && findEntryTarget(song, entry);
}
