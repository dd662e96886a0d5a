import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { BarFace, describeBar } from '../../../components/chart/BarFace';
import { BarProgress } from '../../../components/chart/BarProgress';
import { getBarIndex, isWrittenBar } from '../../../components/chart/position';
import { useFocusedTransport } from '../../../hooks/useFocusedTransport';
import { useAppStore, useStores } from '../../../hooks/useStores';
import { getMeter } from '../../../music/timeSignature';
import type { ChordSlot } from '../../../song/song';
import type { SectionSpan } from '../../../song/timeline';
import { isBarInRange } from '../../../store/editor/writtenRange';
import { applyOpacity } from '../../../theme/color';
import { useTheme } from '../../../theme/ThemeProvider';
import { useChartContext } from './ChartContext';

const NO_CHORDS: ChordSlot[] = [];
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Bar options' }];

interface BarCellProps {
  barId: string;
  span: SectionSpan;
  indexInSection: number;
}

/** One bar. It subscribes to its own state, so a beat or an edit redraws no other bar. */
export const BarCell = memo(function BarCell({
  barId,
  span,
  indexInSection,
}: BarCellProps): ReactElement {
  const { editor, transport } = useStores();
  const { colors, sectionColors } = useTheme();
  const { grid, speller, timeSig, drag, openOverlay } = useChartContext();
  const { barTicks } = getMeter(timeSig);
  const chords = useAppStore('song', ({ song }) => song?.bars[barId]?.chords ?? NO_CHORDS);
  const isEdited = useAppStore('editor', ({ entry }) => entry?.barId === barId);
  const isDragged = useStore(
    drag.store,
    ({ item }) => item?.id === barId || item?.id === span.section.id,
  );
  const { marker, isLooped, isSelected } = useFocusedTransport(
    useShallow(({ status, positionTick, loopRange, selection }) => {
      const isCurrent = isWrittenBar(span, indexInSection, getBarIndex(positionTick, barTicks));
      return {
        marker: isCurrent && (status === 'playing' ? 'playhead' : 'cursor'),
        isLooped: isBarInRange(span, indexInSection, loopRange),
        isSelected: isBarInRange(span, indexInSection, selection),
      };
    }),
  );
  const barNumber = span.firstWrittenIndex + indexInSection + 1;
  const sectionColor = sectionColors[span.section.type];

  // The release of a press that picked the bar up is not also a tap.
  const wasPickedUpRef = useRef(false);
  useLayoutEffect(() => {
    if (isDragged) wasPickedUpRef.current = true;
  }, [isDragged]);

  function getStateStyle(): ViewStyle {
    if (isSelected)
      return { borderColor: sectionColor, backgroundColor: applyOpacity(sectionColor, 0.16) };
    if (isEdited || marker === 'playhead') {
      return { borderColor: colors.primary, backgroundColor: colors.surfaceActive };
    }
    if (isLooped) {
      return {
        borderColor: applyOpacity(sectionColor, 0.3),
        backgroundColor: applyOpacity(sectionColor, 0.08),
      };
    }
    return { borderColor: colors.outline, backgroundColor: colors.surfaceRaised };
  }

  function handlePress(): void {
    const wasPickedUp = wasPickedUpRef.current;
    wasPickedUpRef.current = false;
    if (wasPickedUp) return;
    if (transport.getState().selection) editor.getState().extendSelection(barId);
    else editor.getState().openEntry(barId);
  }

  return (
    <Pressable
      role="button"
      aria-label={describeBar(barNumber, chords, speller)}
      aria-selected={isSelected || isEdited}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => openOverlay({ kind: 'barMenu', barId })}
      onPressIn={() => {
        wasPickedUpRef.current = false;
      }}
      onPress={handlePress}
      className="overflow-hidden rounded-chip border active:opacity-60"
      style={[
        { width: grid.barSize.width, height: grid.barSize.height },
        getStateStyle(),
        isDragged && { opacity: 0.3 },
      ]}
    >
      <BarFace
        barNumber={barNumber}
        chords={chords}
        timeSig={timeSig}
        speller={speller}
        size={grid.barSize}
      />
      {marker === 'playhead' && (
        <View testID="playing-bar" className="absolute bottom-0 left-0 h-1 w-full">
          <BarProgress barTicks={barTicks} width={grid.barSize.width} />
        </View>
      )}
      {marker === 'cursor' && <View className="absolute bottom-0 left-0 h-[3px] w-3 bg-primary" />}
    </Pressable>
  );
});
