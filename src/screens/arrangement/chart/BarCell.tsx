import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { BarFace, describeBar } from '../../../components/chart/BarFace';
import { BarProgress } from '../../../components/chart/BarProgress';
import { useStores } from '../../../hooks/useStores';
import { getMeter } from '../../../music/timeSignature';
import type { ChordSlot, Section } from '../../../song/song';
import { HIGHLIGHT_OPACITY } from '../../../theme/accents';
import { applyOpacity } from '../../../theme/color';
import { useTheme } from '../../../theme/ThemeProvider';
import { useChartContext } from './ChartContext';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Bar options' }];

const styles = StyleSheet.create({
  cell: { borderRadius: 8, borderWidth: 1 },
  /** For the progress line. A rounded clip is slow to draw, so no other bar has one. */
  clipped: { overflow: 'hidden' },
  pressed: { opacity: 0.6 },
  dragged: { opacity: 0.3 },
});

interface BarCellProps {
  barId: string;
  /** One-based. */
  barNumber: number;
  chords: readonly ChordSlot[];
  sectionType: Section['type'];
  marker: 'playhead' | 'cursor' | null;
  isEdited: boolean;
  isDragged: boolean;
  isLooped: boolean;
  isSelected: boolean;
}

/** One bar. A screen holds dozens, so it has no subscription and skips NativeWind's wrapper. */
export const BarCell = memo(function BarCell(props: BarCellProps): ReactElement {
  const { barId, barNumber, chords, marker, isEdited, isDragged, isLooped, isSelected } = props;
  const { editor, transport } = useStores();
  const { colors, sectionColors } = useTheme();
  const { grid, speller, timeSig, openOverlay } = useChartContext();
  const sectionColor = sectionColors[props.sectionType];

  // The release of a press that picked the bar up is not also a tap.
  const wasPickedUpRef = useRef(false);
  useLayoutEffect(() => {
    if (isDragged) wasPickedUpRef.current = true;
  }, [isDragged]);

  function getStateStyle(): ViewStyle {
    if (isSelected)
      return {
        borderColor: sectionColor,
        backgroundColor: applyOpacity(sectionColor, HIGHLIGHT_OPACITY),
      };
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
      cssInterop={false}
      style={({ pressed }) => [
        styles.cell,
        { width: grid.barSize.width, height: grid.barSize.height },
        getStateStyle(),
        marker === 'playhead' && styles.clipped,
        pressed && styles.pressed,
        isDragged && styles.dragged,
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
          <BarProgress barTicks={getMeter(timeSig).barTicks} width={grid.barSize.width} />
        </View>
      )}
      {marker === 'cursor' && (
        <View className="absolute bottom-0 left-2 h-[3px] w-5 rounded-t-sm bg-primary" />
      )}
    </Pressable>
  );
});
