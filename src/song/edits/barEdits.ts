import { getMeter, type TimeSignature } from '../../music/timeSignature';
import { createNoteFit, fitNotes } from '../barNotes';
import { getChordCapacity } from '../barText';
import {
  getRecord,
  listSections,
  MissingRecordError,
  type ChordSlot,
  type CreateId,
  type Section,
  type Song,
} from '../song';
import {
  addBarRecords,
  createEmptyBars,
  readBarContent,
  removeBarNotes,
  removeBarRecords,
  type BarContent,
} from './barContent';
import { removeSectionRecords } from './sectionEdits';
import { insertItems, moveItem, refuseEdit, type SongEdit } from './songEdit';
import { fitChords } from './timeSignatureEdits';

/** A gap between bars: `index` 0 is before a section's first bar. */
export interface BarPosition {
  sectionId: string;
  index: number;
}

export interface BarClipboard {
  timeSig: TimeSignature;
  bars: BarContent[];
}

function getSectionOfBar(song: Song, barId: string): Section {
  const section = listSections(song).find(({ barIds }) => barIds.includes(barId));
  if (!section) throw new MissingRecordError(`no section holds barId "${barId}"`);
  return section;
}

function requireValidSlots(slots: readonly ChordSlot[], timeSig: TimeSignature): ChordSlot[] {
  const capacity = getChordCapacity(timeSig);
  const beats = new Set(slots.map((slot) => slot.beat));
  const isOutsideBar = slots.some((slot) => slot.beat >= getMeter(timeSig).chordBeatCount);
  if (slots.length > capacity || beats.size < slots.length || isOutsideBar) {
    refuseEdit(`A bar of ${timeSig} holds ${capacity} chords, at most one on each beat.`);
  }
  return [...slots].sort((first, second) => first.beat - second.beat);
}

function insertContents(
  draft: Song,
  song: Song,
  { sectionId, index }: BarPosition,
  contents: readonly BarContent[],
  createId: CreateId,
): void {
  const { barIds, repeatCount } = getRecord(song.sections, sectionId);
  const newBarIds = addBarRecords(draft, contents, repeatCount, createId);
  getRecord(draft.sections, sectionId).barIds = insertItems(barIds, index, newBarIds);
}

export function setBarChords(barId: string, slots: readonly ChordSlot[]): SongEdit {
  return (draft, song) => {
    getRecord(draft.bars, barId).chords = requireValidSlots(slots, song.timeSig);
  };
}

/** Writes successive bars from `firstBarId`. Past its section's end, bars are appended to it. */
export function fillBars(
  firstBarId: string,
  bars: readonly ChordSlot[][],
  createId: CreateId,
): SongEdit {
  return (draft, song) => {
    const { id: sectionId, barIds } = getSectionOfBar(song, firstBarId);
    const existingBarIds = barIds.slice(barIds.indexOf(firstBarId)).slice(0, bars.length);
    existingBarIds.forEach((barId, index) => setBarChords(barId, bars[index] ?? [])(draft, song));
    const appendedBars = bars
      .slice(existingBarIds.length)
      .map((slots) => ({ chords: requireValidSlots(slots, song.timeSig), notesByTrackId: {} }));
    if (appendedBars.length === 0) return;
    insertContents(draft, song, { sectionId, index: barIds.length }, appendedBars, createId);
  };
}

export function insertBars(position: BarPosition, barCount: number, createId: CreateId): SongEdit {
  return (draft, song) =>
    insertContents(draft, song, position, createEmptyBars(barCount), createId);
}

/** Deletes the bars with their notes. A section that loses all its bars is deleted too. */
export function deleteBars(barIds: readonly string[]): SongEdit {
  return (draft, song) => {
    const deletedIds = new Set(barIds);
    const emptiedSectionIds: string[] = [];
    for (const section of listSections(song)) {
      const keptBarIds = section.barIds.filter((barId) => !deletedIds.has(barId));
      if (keptBarIds.length === 0) emptiedSectionIds.push(section.id);
      else if (keptBarIds.length < section.barIds.length) {
        getRecord(draft.sections, section.id).barIds = keptBarIds;
      }
    }
    removeSectionRecords(draft, song, emptiedSectionIds);
    removeBarRecords(draft, barIds);
  };
}

/** `target.index` is the bar's index after the move. An emptied section is deleted. */
export function moveBar(barId: string, target: BarPosition): SongEdit {
  return (draft, song) => {
    const source = getSectionOfBar(song, barId);
    const { barIds, repeatCount } = getRecord(song.sections, target.sectionId);
    getRecord(draft.sections, target.sectionId).barIds = moveItem(barIds, barId, target.index);
    if (source.id === target.sectionId) return;
    if (repeatCount < source.repeatCount) removeBarNotes(draft, song, [barId], repeatCount);
    if (source.barIds.length === 1) removeSectionRecords(draft, song, [source.id]);
    else getRecord(draft.sections, source.id).barIds = source.barIds.filter((id) => id !== barId);
  };
}

export function copyBars(song: Song, barIds: readonly string[]): BarClipboard {
  return { timeSig: song.timeSig, bars: barIds.map((barId) => readBarContent(song, barId)) };
}

/** Inserts the copied bars, in the song's current key and time signature. */
export function pasteBars(
  position: BarPosition,
  clipboard: BarClipboard,
  createId: CreateId,
): SongEdit {
  return (draft, song) => {
    const noteFit = createNoteFit(clipboard.timeSig, song.timeSig);
    const contents = clipboard.bars.map(({ chords, notesByTrackId }) => ({
      chords: fitChords(chords, clipboard.timeSig, song.timeSig),
      notesByTrackId: Object.fromEntries(
        Object.entries(notesByTrackId).map(([trackId, notes]) => [
          trackId,
          fitNotes(notes, noteFit),
        ]),
      ),
    }));
    insertContents(draft, song, position, contents, createId);
  };
}
