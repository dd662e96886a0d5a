import { MAX_BARS_PER_SECTION, MAX_LABEL_LENGTH, MAX_REPEAT_COUNT } from '../limits';
import { getRecord, type CreateId, type Section, type SectionType, type Song } from '../song';
import {
  addBarRecords,
  createEmptyBars,
  readBarContent,
  removeBarNotes,
  removeBarRecords,
} from './barContent';
import { insertItems, moveItem, refuseEdit, requireName, type SongEdit } from './songEdit';

export interface SectionChanges {
  type?: SectionType;
  /** Blank text removes the label. */
  label?: string | null;
  repeatCount?: number;
  barCount?: number;
}

function requireCount(count: number, maximum: number, message: string): number {
  if (!Number.isInteger(count) || count < 1 || count > maximum) refuseEdit(message);
  return count;
}

function requireBarCount(barCount: number): number {
  return requireCount(
    barCount,
    MAX_BARS_PER_SECTION,
    `A section holds 1 to ${MAX_BARS_PER_SECTION} bars.`,
  );
}

function insertSection(draft: Song, song: Song, section: Section, index: number): void {
  draft.sections[section.id] = section;
  draft.sectionOrder = insertItems(song.sectionOrder, index, [section.id]);
}

/** Removes the sections' own records, but not their bars. */
export function removeSectionRecords(draft: Song, song: Song, sectionIds: readonly string[]): void {
  if (sectionIds.length === 0) return;
  if (sectionIds.length === song.sectionOrder.length) refuseEdit('A song needs at least one bar.');
  for (const sectionId of sectionIds) delete draft.sections[sectionId];
  draft.sectionOrder = song.sectionOrder.filter((sectionId) => !sectionIds.includes(sectionId));
}

/** Inserts a section of empty bars at `index` of the section order. */
export function addSection(
  type: SectionType,
  barCount: number,
  index: number,
  createId: CreateId,
): SongEdit {
  return (draft, song) => {
    const barIds = addBarRecords(draft, createEmptyBars(requireBarCount(barCount)), 1, createId);
    insertSection(
      draft,
      song,
      { id: createId(), type, label: null, repeatCount: 1, barIds },
      index,
    );
  };
}

/** Inserts a copy, with its recorded notes, after the section. */
export function duplicateSection(sectionId: string, createId: CreateId): SongEdit {
  return (draft, song) => {
    const section = getRecord(song.sections, sectionId);
    const contents = section.barIds.map((barId) => readBarContent(song, barId));
    const barIds = addBarRecords(draft, contents, section.repeatCount, createId);
    const index = song.sectionOrder.indexOf(sectionId) + 1;
    insertSection(draft, song, { ...section, id: createId(), barIds }, index);
  };
}

export function deleteSection(sectionId: string): SongEdit {
  return (draft, song) => {
    removeSectionRecords(draft, song, [sectionId]);
    removeBarRecords(draft, getRecord(song.sections, sectionId).barIds);
  };
}

/** `toIndex` is the section's index after the move. */
export function moveSection(sectionId: string, toIndex: number): SongEdit {
  return (draft, song) => {
    draft.sectionOrder = moveItem(song.sectionOrder, sectionId, toIndex);
  };
}

/** Bars are added or removed at the end. Notes in removed bars or repeats are deleted. */
export function updateSection(
  sectionId: string,
  changes: SectionChanges,
  createId: CreateId,
): SongEdit {
  return (draft, song) => {
    const section = getRecord(song.sections, sectionId);
    const { type = section.type, label = section.label } = changes;
    const barCount = requireBarCount(changes.barCount ?? section.barIds.length);
    const repeatCount = requireCount(
      changes.repeatCount ?? section.repeatCount,
      MAX_REPEAT_COUNT,
      `A section plays 1 to ${MAX_REPEAT_COUNT} times.`,
    );
    const keptBarIds = section.barIds.slice(0, barCount);
    const newBars = createEmptyBars(barCount - keptBarIds.length);
    if (repeatCount < section.repeatCount) removeBarNotes(draft, song, keptBarIds, repeatCount);
    removeBarRecords(draft, section.barIds.slice(barCount));
    draft.sections[sectionId] = {
      id: sectionId,
      type,
      label: label?.trim() ? requireName(label, MAX_LABEL_LENGTH, 'label') : null,
      repeatCount,
      barIds: [...keptBarIds, ...addBarRecords(draft, newBars, repeatCount, createId)],
    };
  };
}
