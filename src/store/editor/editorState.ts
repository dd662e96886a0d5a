import type { StoreApi } from 'zustand/vanilla';
import type { Chord } from '../../music/chord';
import type { BarClipboard } from '../../song/edits/barEdits';
import type { SectionChanges } from '../../song/edits/sectionEdits';
import type { ChordSlot, SectionType } from '../../song/song';
import type { OpenSongStore } from '../OpenSongState';
import type { NoticeStore } from '../noticeStore';
import type { TransportStore } from '../transport/transportState';

/** The slot that chord entry writes to. */
export interface EntrySlot {
  barId: string;
  beat: number;
  /** True when typing has filled a section's last bar, so that more text continues after it. */
  isAfterBar: boolean;
}

export interface EntryActions {
  openEntry(barId: string): void;
  closeEntry(): void;
  selectBeat(beat: number): void;
  /** At a section's end, this appends a bar to that section. */
  moveToNextBar(): void;
  moveToPreviousBar(): void;
  /**
   * Writes the entry slot; `null` is N.C. Changes are one undo step until the slot is left.
   * Does nothing while chord entry is closed.
   */
  enterChord(chord: Chord | null, options?: { shouldAudition?: boolean }): void;
  clearChord(): void;
  /** Appends `text` to the typed text. It opens chord entry at the cursor if the chart is visible. */
  startTyping(text?: string): void;
  stopTyping(): void;
  setTypedText(text: string): void;
  /** Fills successive bars from the entry slot as one undo step, and moves past them. */
  enterBars(bars: readonly ChordSlot[][]): boolean;
}

/** The selection itself is the transport's, which loops it and moves it with its bars. */
export interface SelectionActions {
  selectBar(barId: string): void;
  selectSection(sectionId: string): void;
  /** Selects from the bar that was selected first to `barId`. */
  extendSelection(barId: string): void;
  clearSelection(): void;
  copySelection(): void;
  deleteSelection(): void;
  /** Inserts the clipboard's bars, with their recorded notes. */
  pasteAfter(barId: string): void;
  insertBarAfter(barId: string): void;
  insertBarBefore(barId: string): void;
  /** Moves the bar one position, into the neighbouring section at a section's edge. */
  shiftBar(barId: string, direction: -1 | 1): void;
}

export interface SectionActions {
  /** An intro goes first, and other sections last but before the ending. Chord entry opens on it. */
  addSection(type: SectionType): void;
  duplicateSection(sectionId: string): void;
  updateSection(sectionId: string, changes: SectionChanges): void;
}

export interface EditorValues {
  /** `null` while chord entry is closed. */
  entry: EntrySlot | null;
  isTyping: boolean;
  /** Text that is not in the chart yet. It is kept while the song stays open. */
  typedText: string;
  /** Kept across songs. */
  clipboard: BarClipboard | null;
  isChartVisible: boolean;
}

export interface EditorState extends EditorValues, EntryActions, SelectionActions, SectionActions {
  /** Hiding the chart closes chord entry. */
  setChartVisible(isChartVisible: boolean): void;
}

export type EditorStore = StoreApi<EditorState>;

export interface EditorDependencies {
  notices: NoticeStore;
  song: OpenSongStore;
  transport: TransportStore;
}

export type EditorAccess = Pick<EditorStore, 'getState' | 'setState'>;
