import type { StoreApi } from 'zustand/vanilla';
import type { StyleEdit } from '../../song/edits/styleEdits';
import type { Division } from '../../song/grid';
import type { SectionType } from '../../song/song';
import type { Style, StylePart } from '../../song/style';
import type { MergeOptions } from '../mergeOptions';
import type { ProgressionName } from './patternPreview';

/** The id of the transport's preview while the editor plays. */
export const STYLE_EDITOR_PREVIEW_ID = 'style-editor';

/** What the editor shows and plays. None of it is an edit. */
export interface StyleEditorView {
  partName: string;
  sectionType: SectionType;
  progression: ProgressionName;
  isSoloed: boolean;
  division: Division;
}

/** A state that Undo or Redo returns to, with the pattern that was showing when it was left. */
export interface StyleRevision extends Pick<StyleEditorView, 'partName' | 'sectionType'> {
  style: Style;
}

export interface StyleEditorState extends StyleEditorView {
  /** `null` while no style is open. It can be ahead of the stored style by one delayed save. */
  style: Style | null;
  undoRevisions: StyleRevision[];
  redoRevisions: StyleRevision[];

  /** Does nothing if the id is not a user style's. */
  openStyle(styleId: string): void;
  /** Stops the loop and writes what is not yet saved. */
  closeStyle(): void;
  setView(view: Partial<StyleEditorView>): void;
  /**
   * Applies and saves `edit` as one undo step, or as part of the last if `options` merge
   * them. Returns false if it was refused or led to the Paywall.
   */
  editStyle(edit: StyleEdit, options?: MergeOptions): boolean;
  undo(): void;
  redo(): void;
  togglePlayback(): void;
}

export type StyleEditorStore = StoreApi<StyleEditorState>;

/** The part that is showing: the one named, or the first once that has been removed. */
export function findShownPart({ style, partName }: StyleEditorState): StylePart | undefined {
  return style?.parts.find(({ part }) => part === partName) ?? style?.parts[0];
}
