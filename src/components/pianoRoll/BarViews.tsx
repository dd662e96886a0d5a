import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecycledKeys } from '../../hooks/useRecycledKeys';
import type { Ticks } from '../../music/units';
import type { Grid } from '../../song/grid';
import { applyOpacity } from '../../theme/color';
import { useTheme } from '../../theme/ThemeProvider';
import { QueuedMount } from '../QueuedMount';
import { BarLayer } from './BarLayer';
import { LANE_PADDING } from './hitTesting';
import { isSameNote } from './noteOperations';
import { NoteView, type NoteLook } from './NoteViews';
import type { RollNote } from './rollTypes';
import { useIsQueued, type QueueState } from './useIsQueued';
import type { LayoutZooms } from './useLayoutZooms';
import { toPercent } from './viewport';

const styles = StyleSheet.create({
  line: { position: 'absolute', bottom: 0, width: 1 },
  lane: { position: 'absolute', left: 0, right: 0, bottom: LANE_PADDING },
});

interface BarProps {
  layoutZooms: LayoutZooms;
  barIndex: number;
  /** Notes that start in this bar. */
  notes: readonly RollNote[];
  selectedIds: ReadonlySet<string>;
  look: NoteLook;
}

interface BarGridProps extends BarProps {
  beatTicks: Ticks;
  /** `null` draws only the beats. */
  grid: Grid | null;
}

/** Compares notes by value, so that an edit or a selection renders only the bars that it changes. */
function isSameBar(first: BarProps, second: BarProps): boolean {
  return (
    first.layoutZooms === second.layoutZooms &&
    first.barIndex === second.barIndex &&
    first.look === second.look &&
    first.notes.length === second.notes.length &&
    first.notes.every((note, index) => {
      const other = second.notes[index];
      const isSameSelection = first.selectedIds.has(note.id) === second.selectedIds.has(note.id);
      return other !== undefined && isSameSelection && isSameNote(note, other);
    })
  );
}

/** A recycled bar reuses its views, and a note that is added or removed changes no other's. */
function NoteViews({
  notes,
  selectedIds,
  look,
  shape,
}: BarProps & { shape: 'block' | 'stem' }): ReactElement[] {
  const keys = useRecycledKeys(notes.map(({ id }) => id));
  return notes.map((note) => (
    <NoteView
      key={keys.get(note.id)}
      note={note}
      look={look}
      shape={shape}
      isSelected={selectedIds.has(note.id)}
    />
  ));
}

function getLayerProps({ look, layoutZooms, barIndex, notes, selectedIds }: BarProps) {
  return {
    frame: look.frame,
    layoutZooms,
    barIndex,
    isRaised: notes.some(({ id }) => selectedIds.has(id)),
  };
}

const GridLayer = memo(
  function GridLayer(props: BarGridProps & QueueState): ReactElement {
    const { look, beatTicks, grid } = props;
    const { barTicks, top, height } = look.frame;
    const { colors } = useTheme();
    const beats = Array.from(
      { length: barTicks / beatTicks - 1 },
      (_, index) => (index + 1) * beatTicks,
    );
    const steps = grid?.offsets.filter((offset) => offset % beatTicks !== 0) ?? [];
    return (
      <BarLayer {...getLayerProps(props)} axes="time">
        {[0, ...beats, ...steps].map((offset) => (
          <View
            key={offset}
            cssInterop={false}
            style={[
              styles.line,
              {
                left: toPercent(offset, barTicks),
                top: offset === 0 ? 0 : top,
                backgroundColor:
                  offset === 0
                    ? colors.outlineStrong
                    : applyOpacity(colors.textPrimary, offset % beatTicks === 0 ? 0.11 : 0.04),
              },
            ]}
          />
        ))}
        <View cssInterop={false} style={[styles.lane, { top: top + height + LANE_PADDING }]}>
          <NoteViews {...props} shape="stem" />
        </View>
      </BarLayer>
    );
  },
  (first, second) =>
    second.isQueued ||
    (first.beatTicks === second.beatTicks &&
      first.grid === second.grid &&
      isSameBar(first, second)),
);

const NotesLayer = memo(
  function NotesLayer(props: BarProps & QueueState): ReactElement {
    return (
      <BarLayer {...getLayerProps(props)} axes="both">
        <NoteViews {...props} shape="block" />
      </BarLayer>
    );
  },
  (first, second) => second.isQueued || isSameBar(first, second),
);

/** One bar's lines from top to bottom, and the velocity stems of `notes`. */
export function BarGrid(props: BarGridProps): ReactElement {
  return (
    <QueuedMount>
      <GridLayer {...props} isQueued={useIsQueued(props.barIndex)} />
    </QueuedMount>
  );
}

export function BarNotes(props: BarProps): ReactElement {
  return (
    <QueuedMount>
      <NotesLayer {...props} isQueued={useIsQueued(props.barIndex)} />
    </QueuedMount>
  );
}
