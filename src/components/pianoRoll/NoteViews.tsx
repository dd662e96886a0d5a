import { memo, type ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/vanilla/shallow';

import { MAX_MIDI_VALUE } from '../../music/units';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_NOTE_WIDTH } from './hitTesting';
import { NO_DELTA, type NoteDelta, type RollNote } from './rollTypes';
import { countRows, toPercent, type RollFrame } from './viewport';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** What all the notes of a roll share. Must be memoised. */
export interface NoteLook {
  frame: RollFrame;
  color: string;
  delta: SharedValue<NoteDelta>;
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

function getPosition(
  shape: NoteViewProps['shape'],
  note: RollNote,
  delta: NoteDelta,
  frame: RollFrame,
): ViewStyle {
  'worklet';
  const left = toPercent(note.tick + delta.tick, frame.endTick);
  if (shape === 'stem') {
    return {
      left,
      height: toPercent(clamp(note.velocity + delta.velocity, 4, MAX_MIDI_VALUE), MAX_MIDI_VALUE),
    };
  }
  return {
    left,
    width: toPercent(Math.max(1, note.duration + delta.duration), frame.endTick),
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
  const { delta, frame } = look;
  const position = useAnimatedStyle(() => getPosition(shape, note, delta.get(), frame));
  return <Animated.View style={[style, position]} {...props} />;
}

function NoteShape({ note, look, shape, isSelected }: NoteViewProps): ReactElement {
  const { colors } = useTheme();
  const isOccasional = note.isOptional === true || note.variation !== undefined;
  const blockProps: ViewProps = {
    accessible: true,
    role: 'button',
    'aria-label': shape === 'block' ? look.describeNote(note) : undefined,
    'aria-selected': isSelected,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: () => look.onActivate(note.id),
    style: {
      position: 'absolute',
      minWidth: MIN_NOTE_WIDTH,
      borderRadius: 6,
      borderWidth: isSelected ? 2 : 1,
      borderRightWidth: isSelected ? 5 : 1,
      borderColor: isSelected ? colors.textPrimary : colors.background,
      backgroundColor: look.color,
      opacity: isOccasional ? 0.5 : 1,
      zIndex: isSelected ? 1 : 0,
    },
  };
  const stemProps: ViewProps = {
    style: {
      position: 'absolute',
      bottom: 0,
      width: 4,
      marginLeft: 1,
      borderRadius: 2,
      backgroundColor: isSelected ? colors.textPrimary : look.color,
      zIndex: isSelected ? 1 : 0,
    },
  };
  const props = shape === 'block' ? blockProps : stemProps;
  if (isSelected) return <DraggableView note={note} look={look} shape={shape} {...props} />;
  return <View {...props} style={[props.style, getPosition(shape, note, NO_DELTA, look.frame)]} />;
}

/** Every edit makes new note objects, so notes are compared by value. */
export const NoteView = memo(
  NoteShape,
  ({ note: firstNote, ...first }, { note: secondNote, ...second }) =>
    shallow(first, second) && shallow(firstNote, secondNote),
);
