import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useAndroidBack } from '../hooks/useAndroidBack';
import { usePane } from '../hooks/usePane';
import { QueuedUnmount } from './QueuedMount';
import { SheetHandle } from './SheetHandle';

const SLIDE_TIMING = { duration: 220 };
/** A drag closes the sheet if its translation, extrapolated by its velocity, exceeds this. */
const CLOSE_DISTANCE = 100;
const VELOCITY_PROJECTION_SECONDS = 0.2;

const styles = StyleSheet.create({
  open: { flexShrink: 1 },
  closing: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});

interface DockedSheetProps {
  isOpen: boolean;
  /** Called by a drag down and by Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A sheet in the screen's own layout, so that what is above it stays whole and usable. */
export function DockedSheet(props: DockedSheetProps): ReactElement {
  return (
    <QueuedUnmount isPresent={props.isOpen} delayMs={SLIDE_TIMING.duration}>
      <SlidingSheet {...props} />
    </QueuedUnmount>
  );
}

function SlidingSheet({ isOpen, onClose, children }: DockedSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const closedOffset = usePane().height * 0.6;
  const offset = useSharedValue(closedOffset);
  // A closing sheet is positioned absolutely at its last `top`, so the layout above expands at once.
  const [top, setTop] = useState(0);
  useAndroidBack(isOpen, onClose);
  useEffect(() => {
    offset.set(withTiming(isOpen ? 0 : closedOffset, SLIDE_TIMING));
  }, [offset, isOpen, closedOffset]);

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
        .onEnd(({ translationY, velocityY }, isCompleted) => {
          const distance = translationY + velocityY * VELOCITY_PROJECTION_SECONDS;
          if (isCompleted && distance > CLOSE_DISTANCE) scheduleOnRN(onClose);
          else offset.set(withTiming(0, SLIDE_TIMING));
        }),
    [offset, onClose],
  );
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <View
      aria-hidden={!isOpen}
      style={isOpen ? styles.open : [styles.closing, { top }]}
      onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.y)}
    >
      <Animated.View style={[styles.open, slideStyle]}>
        <View
          className="shrink rounded-t-sheet border border-b-0 border-outline bg-surface"
          style={{ paddingBottom: insets.bottom }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <SheetHandle />
            </View>
          </GestureDetector>
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            {children}
          </ScrollView>
        </View>
        {/* Covers the controls of a closing sheet, without restyling each of them. */}
        {!isOpen && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </Animated.View>
    </View>
  );
}
