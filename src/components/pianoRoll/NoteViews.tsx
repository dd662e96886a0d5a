import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { MAX_MIDI_VALUE } from '../../music/units';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_NOTE_WIDTH } from './hitTesting';
import { isSameNote } from './noteOperations';
import { NO_DELTA, type NoteDelta, type RollNote } from './rollTypes';
import type { DragPreview } from './useRollPan';
import { countRows, toPercent, type RollFrame } from './viewport';

export const NOTE_RADIUS = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    minWidth: MIN_NOTE_WIDTH,
    borderRadius: NOTE_RADIUS,
    borderWidth: 1,
  },
  selectedBlock: { borderWidth: 2, borderRightWidth: 5, zIndex: 1 },
  occasionalBlock: { opacity: 0.5 },
  stem: { position: 'absolute', bottom: 0, width: 4, marginLeft: 1, borderRadius: 2 },
  selectedStem: { zIndex: 1 },
});

/** What all the notes of a roll share. Must be memoised. */
export interface NoteLook {
  frame: RollFrame;
  color: string;
  preview: DragPreview;
  describeNote(note: RollNote): string;
  /** Called when a screen reader activates a note. */
  onActivate(noteId: string): void;
}

interface NoteViewProps {
  note: RollNote;
  look: NoteLook;
  /** A block on the grid, or a stem in the velocity lane. */
  shape: 'block' | 'stem';
  isSelected: boolean;
}

/** Relative to the bar in which `note` starts. */
function getPosition(
  shape: NoteViewProps['shape'],
  note: RollNote,
  delta: NoteDelta,
  frame: RollFrame,
): ViewStyle {
  'worklet';
  const left = toPercent((note.tick % frame.barTicks) + delta.tick, frame.barTicks);
  if (shape === 'stem') {
    return {
      left,
      height: toPercent(clamp(note.velocity + delta.velocity, 4, MAX_MIDI_VALUE), MAX_MIDI_VALUE),
    };
  }
  return {
    left,
    width: toPercent(Math.max(1, note.duration + delta.duration), frame.barTicks),
    top: toPercent(frame.highestPitch - note.pitch - delta.pitch, countRows(frame)),
    height: toPercent(1, countRows(frame)),
  };
}

/** Only selected notes can be dragged, so only they pay for an animated style. */
function DraggableView({
  note,
  look,
  shape,
  style,
  ...props
}: Omit<NoteViewProps, 'isSelected'> & ViewProps): ReactElement {
  const { frame } = look;
  const { delta, soleNoteId } = look.preview;
  const position = useAnimatedStyle(() => {
    const isDragged = (soleNoteId.get() ?? note.id) === note.id;
    return getPosition(shape, note, isDragged ? delta.get() : NO_DELTA, frame);
  });
  return <Animated.View style={[style, position]} {...props} />;
}

function NoteShape({ note, look, shape, isSelected }: NoteViewProps): ReactElement {
  const { colors } = useTheme();
  const isOccasional = note.isOptional === true || note.variation !== undefined;
  const props: ViewProps =
    shape === 'stem'
      ? {
          style: [
            styles.stem,
            isSelected && styles.selectedStem,
            { backgroundColor: isSelected ? colors.textPrimary : look.color },
          ],
        }
      : {
          accessible: true,
          role: 'button',
          'aria-label': look.describeNote(note),
          'aria-selected': isSelected,
          accessibilityActions: ACCESSIBILITY_ACTIONS,
          onAccessibilityAction: () => look.onActivate(note.id),
          style: [
            styles.block,
            isSelected && styles.selectedBlock,
            isOccasional && styles.occasionalBlock,
            {
              borderColor: isSelected ? colors.textPrimary : colors.background,
              backgroundColor: look.color,
            },
          ],
        };
  if (isSelected) return <DraggableView note={note} look={look} shape={shape} {...props} />;
  const position = getPosition(shape, note, NO_DELTA, look.frame);
  return <View {...props} cssInterop={false} style={[props.style, position]} />;
}

/** Every edit makes new note objects, so notes are compared by value. */
export const NoteView = memo(
  NoteShape,
  (first, second) =>
    first.look === second.look &&
    first.shape === second.shape &&
    first.isSelected === second.isSelected &&
    isSameNote(first.note, second.note),
);
