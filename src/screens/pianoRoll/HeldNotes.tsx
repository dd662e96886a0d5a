import { useEffect, useState, type ReactElement } from 'react';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { MIN_NOTE_WIDTH } from '../../components/pianoRoll/hitTesting';
import { NOTE_RADIUS } from '../../components/pianoRoll/NoteViews';
import type { Viewport } from '../../components/pianoRoll/viewport';
import { useStores } from '../../hooks/useStores';
import type { Pitch, Ticks } from '../../music/units';
import { useTheme } from '../../theme/ThemeProvider';

interface HeldNote {
  playedPitch: Pitch;
  /** In the song's own key, as it will be recorded. */
  pitch: Pitch;
  tick: Ticks;
}

interface HeldNotesProps {
  viewport: Viewport;
  playheadTick: SharedValue<number>;
}

function HeldNoteView({
  viewport,
  playheadTick,
  note,
}: HeldNotesProps & { note: HeldNote }): ReactElement {
  const { colors } = useTheme();
  const { frame, scrollX, scrollY, tickWidth, rowHeight } = viewport;
  // A note ends where a loop jumps back, so `endTick` never decreases.
  const endTick = useSharedValue(note.tick);
  useAnimatedReaction(
    () => playheadTick.get(),
    (tick) => endTick.set(Math.max(endTick.get(), tick)),
  );
  const positionStyle = useAnimatedStyle(() => ({
    left: note.tick * tickWidth.get() - scrollX.get(),
    top: (frame.highestPitch - note.pitch) * rowHeight.get() - scrollY.get(),
    width: Math.max(MIN_NOTE_WIDTH, (endTick.get() - note.tick) * tickWidth.get()),
    height: rowHeight.get(),
  }));
  return (
    <Animated.View
      testID={`held-note-${note.pitch}`}
      style={[
        { position: 'absolute', borderRadius: NOTE_RADIUS, backgroundColor: colors.recording },
        positionStyle,
      ]}
    />
  );
}

/** The notes of a live take that are still held. They join the song only when they are released. */
export function HeldNotes(props: HeldNotesProps): ReactElement {
  const { performance, transport, settings } = useStores();
  const { playheadTick } = props;
  const { isDrumKit } = props.viewport.frame;
  const [notes, setNotes] = useState<HeldNote[]>([]);

  useEffect(
    () =>
      performance.subscribe(({ heldPitches }, previous) => {
        if (heldPitches === previous.heldPitches) return;
        const { anchor, keyShift } = transport.getState();
        const latencyTicks = settings.getState().settings.latencyMs * anchor.ticksPerMs;
        const newNotes = heldPitches
          .filter((pitch) => !previous.heldPitches.includes(pitch))
          .map((pitch) => ({
            playedPitch: pitch,
            pitch: isDrumKit ? pitch : pitch - keyShift,
            tick: playheadTick.get() - latencyTicks,
          }));
        setNotes((oldNotes) => [
          ...oldNotes.filter(({ playedPitch }) => heldPitches.includes(playedPitch)),
          ...newNotes,
        ]);
      }),
    [performance, transport, settings, playheadTick, isDrumKit],
  );

  return (
    <>
      {notes.map((note) => (
        <HeldNoteView key={`${note.playedPitch} ${note.tick}`} {...props} note={note} />
      ))}
    </>
  );
}
