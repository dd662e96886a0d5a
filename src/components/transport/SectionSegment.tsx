import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '../Text';

const NAME_HEIGHT = 24;

const styles = StyleSheet.create({
  name: {
    position: 'absolute',
    top: 0,
    height: NAME_HEIGHT,
    paddingTop: 2,
    justifyContent: 'center',
  },
  line: { position: 'absolute', top: NAME_HEIGHT, height: 4, borderRadius: 2 },
  gap: { marginHorizontal: 1 },
});

interface SectionSegmentProps {
  /** Fractions of the song's length. */
  startFraction: number;
  endFraction: number;
  /** `null` where the name does not fit. */
  name: string | null;
  color: string;
  hasGap: boolean;
  isCurrent: boolean;
}

/** One section of the progress line. Without a name it is one view, as a long song has dozens. */
export const SectionSegment = memo(function SectionSegment(
  props: SectionSegmentProps,
): ReactElement {
  const { startFraction, endFraction, name, color, hasGap, isCurrent } = props;
  const bounds: ViewStyle = {
    left: `${100 * startFraction}%`,
    right: `${100 * (1 - endFraction)}%`,
  };
  const gap = hasGap && styles.gap;
  return (
    <>
      {name !== null && (
        <View style={[styles.name, gap, bounds]}>
          <Text
            variant="caption"
            color={isCurrent ? 'textPrimary' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            className="text-[10px]"
          >
            {name}
          </Text>
        </View>
      )}
      <View
        cssInterop={false}
        style={[
          styles.line,
          gap,
          bounds,
          { backgroundColor: color, opacity: isCurrent ? 1 : 0.42 },
        ]}
      />
    </>
  );
});
