import type { ReactNode, Ref } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { TimeSignature } from '../../music/timeSignature';
import type { Ticks } from '../../music/units';
import type { Division } from '../../song/grid';
import type { MenuAction } from '../ActionMenu';
import type { BarLabel, RollHandle } from './rollTypes';
import type { NoteEditor, NoteEditorOptions } from './useNoteEditor';
import type { Viewport } from './viewport';

export interface PianoRollProps extends NoteEditorOptions {
  ref?: Ref<RollHandle>;
  /** Identifies the track or pattern. A new value resets scroll and zoom, and keeps the clipboard. */
  contentKey: string;
  barCount: number;
  timeSig: TimeSignature;
  isDrumKit: boolean;
  color: string;
  /** Must be memoised. */
  getBarLabel(barIndex: number): BarLabel;
  /** Shown over the grid while there are no notes and no recording. */
  emptyMessage: string;
  /** The division of `grid`. */
  division: Division;
  onChangeDivision(division: Division): void;

  /** Draws the cursor as a column of this length. */
  cursorTicks?: Ticks;
  isRecording?: boolean;
  playheadTick: SharedValue<number> | null;
  followsPlayhead: boolean;
  /** Drawn over the notes, in a view as large as the visible note area. */
  renderOverlay?(viewport: Viewport): ReactNode;
  /** Called by a tap on the ruler. */
  onSeek(tick: Ticks): void;

  /** The start of the toolbar; in a short window it takes the place of the screen's header. */
  toolbarStart: ReactNode;
  toolbarEnd?: ReactNode;
  /** Further entries for the menu. */
  listMenuActions?(editor: NoteEditor): MenuAction[];
  /** Further controls for the selected notes. */
  renderNoteFields?(editor: NoteEditor): ReactNode;
}
