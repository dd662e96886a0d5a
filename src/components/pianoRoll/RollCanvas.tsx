import { useImperativeHandle, useMemo, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useRecycledKeys } from '../../hooks/useRecycledKeys';
import { getMeter } from '../../music/timeSignature';
import { applyOpacity } from '../../theme/color';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../Text';
import { ScaledLayer } from './BarLayer';
import { BarGrid, BarNotes } from './BarViews';
import { groupNotesByBar, listNotesInArea, listStemNotes } from './noteOperations';
import type { NoteLook } from './NoteViews';
import { PitchRows } from './PitchRows';
import { getInitialView } from './rollLayout';
import { MarqueeView, Playhead } from './RollOverlays';
import type { PianoRollProps } from './PianoRollProps';
import type { RollNote } from './rollTypes';
import { RulerCell } from './RulerCell';
import { ScrollLayer } from './ScrollLayer';
import type { NoteEditor } from './useNoteEditor';
import { useRollGestures } from './useRollGestures';
import { useViewport } from './useViewport';
import { toPercent, type RollFrame, type Viewport } from './viewport';

interface RollCanvasProps {
  roll: PianoRollProps;
  frame: RollFrame;
  laneHeight: number;
  editor: NoteEditor;
  isSelecting: boolean;
  viewportRef: Ref<Viewport>;
  describeNote: NoteLook['describeNote'];
  onActivateNote: NoteLook['onActivate'];
}

/** The key column, ruler, notes and velocity lane, under one set of gestures. */
export function RollCanvas(props: RollCanvasProps): ReactElement {
  const {
    roll,
    frame,
    laneHeight,
    editor,
    isSelecting,
    viewportRef,
    describeNote,
    onActivateNote,
  } = props;
  const { notes, grid, color, cursorTick, cursorTicks } = roll;
  const { colors } = useTheme();
  const { viewport, layoutZooms, area } = useViewport(frame, grid.stepTicks, () =>
    getInitialView(roll, frame),
  );
  useImperativeHandle(viewportRef, () => viewport, [viewport]);

  const { startBar, endBar } = area;
  const notesInBars = useMemo(
    () =>
      listNotesInArea(notes, {
        ...frame,
        startTick: startBar * frame.barTicks,
        endTick: endBar * frame.barTicks,
      }),
    [notes, frame, startBar, endBar],
  );
  const { gesture, panAction, preview } = useRollGestures({
    viewport,
    grid,
    laneHeight,
    notes,
    mountedNotes: notesInBars,
    editor,
    isSelecting,
    onAudition: roll.onAudition,
    onSeek: roll.onSeek,
  });
  const look = useMemo(
    () => ({ frame, color, preview, describeNote, onActivate: onActivateNote }),
    [frame, color, preview, describeNote, onActivateNote],
  );

  const { selectedIds } = editor;
  const isInMountedRow = ({ id, pitch }: RollNote): boolean =>
    (pitch >= area.lowestPitch && pitch <= area.highestPitch) || selectedIds.has(id);
  const blocksByBar = groupNotesByBar(notesInBars.filter(isInMountedRow), frame.barTicks);
  const stemNotes = laneHeight > 0 ? listStemNotes(notesInBars, selectedIds) : [];
  const stemsByBar = groupNotesByBar(stemNotes, frame.barTicks);
  const barIndexes = Array.from(
    { length: Math.min(endBar, roll.barCount) - startBar },
    (_, index) => startBar + index,
  );
  const barKeys = useRecycledKeys(barIndexes);
  // A bar without notes has a layer too, so that a note moved into it does not wait in the queue.
  const blockKeys = useRecycledKeys(
    [...new Set([...blocksByBar.keys(), ...barIndexes])].sort((first, second) => first - second),
  );
  const barProps = { layoutZooms, look, selectedIds };
  const laneTop = frame.top + frame.height;
  const rowsStyle = { top: frame.top, height: frame.height };
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        testID="piano-roll"
        className="flex-1"
        style={{ pointerEvents: 'box-only' }}
      >
        <View aria-hidden className="absolute inset-x-0 overflow-hidden" style={rowsStyle}>
          <PitchRows
            viewport={viewport}
            lowestPitch={area.lowestPitch}
            highestPitch={area.highestPitch}
          />
        </View>
        <View
          aria-hidden
          className="absolute inset-x-0 justify-center overflow-hidden border-t border-outline"
          style={{ top: laneTop, height: laneHeight }}
        >
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.15}
            className="text-center"
            style={{ width: frame.left }}
          >
            VEL
          </Text>
        </View>
        <View className="absolute inset-y-0 right-0 overflow-hidden" style={{ left: frame.left }}>
          <ScrollLayer viewport={viewport} axis="time">
            {barIndexes.map((barIndex) => (
              <RulerCell
                key={barKeys.get(barIndex)}
                barIndex={barIndex}
                frame={frame}
                getBarLabel={roll.getBarLabel}
              />
            ))}
            {cursorTicks !== undefined && (
              <View
                testID="step-cursor"
                className="absolute inset-y-0"
                style={{
                  left: toPercent(cursorTick, frame.endTick),
                  width: toPercent(cursorTicks, frame.endTick),
                  backgroundColor: applyOpacity(
                    roll.isRecording ? colors.recording : colors.textPrimary,
                    roll.isRecording ? 0.22 : 0.08,
                  ),
                }}
              />
            )}
          </ScrollLayer>
          <ScaledLayer viewport={viewport} axes="time">
            {barIndexes.map((barIndex) => (
              <BarGrid
                key={barKeys.get(barIndex)}
                {...barProps}
                barIndex={barIndex}
                notes={stemsByBar.get(barIndex) ?? []}
                beatTicks={getMeter(roll.timeSig).chordBeatTicks}
                grid={area.hasSubdivisions ? grid : null}
              />
            ))}
          </ScaledLayer>
          <View className="absolute inset-x-0 overflow-hidden" style={rowsStyle}>
            <ScaledLayer viewport={viewport} axes="both">
              {[...blockKeys].map(([barIndex, key]) => (
                <BarNotes
                  key={key}
                  {...barProps}
                  barIndex={barIndex}
                  notes={blocksByBar.get(barIndex) ?? []}
                />
              ))}
            </ScaledLayer>
            {roll.renderOverlay?.(viewport)}
            <MarqueeView viewport={viewport} panAction={panAction} />
          </View>
          {roll.playheadTick && (
            <Playhead
              viewport={viewport}
              panAction={panAction}
              tick={roll.playheadTick}
              isFollowed={roll.followsPlayhead}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}
