import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useFocusedTransport } from '../../hooks/useFocusedTransport';
import { ChordSymbol } from '../chart/ChordSymbol';
import { useChordSpeller } from '../chart/useChordSpeller';
import { Text } from '../Text';

const GAP = 10;
const MAX_CURRENT_WIDTH = 100;
const MIN_NEXT_WIDTH = 40;
/** Below this width, as in a tablet's narrowest split view, only the current chord is shown. */
const MIN_TWO_CHORD_WIDTH = 90;

/** The chord at the position and the next one, in whatever width is left. */
export function ChordReadout(): ReactElement {
  const chord = useFocusedTransport(({ currentChord }) => currentChord);
  const next = useFocusedTransport(useShallow(({ nextChord }) => nextChord));
  const isCountingIn = useFocusedTransport(({ status }) => status === 'countIn');
  const isLoading = useFocusedTransport(({ status }) => status === 'loading');
  const { spell } = useChordSpeller();
  const nextSpeller = useChordSpeller(next?.keyShift);
  const [width, setWidth] = useState(110);
  const nextWidth = width < MIN_TWO_CHORD_WIDTH ? 0 : Math.max(MIN_NEXT_WIDTH, 0.4 * (width - GAP));
  const currentWidth = Math.min(MAX_CURRENT_WIDTH, width - GAP - nextWidth);

  return (
    <View
      className="h-11 flex-1 flex-row items-center"
      style={{ gap: GAP }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {/* The fixed width keeps the next chord still while the current one changes. */}
      <View style={{ width: currentWidth }}>
        <ChordSymbol
          spelling={spell(chord)}
          size={chord ? 32 : 20}
          maxWidth={currentWidth}
          color={chord ? 'textPrimary' : 'textSecondary'}
        />
      </View>
      {isLoading || isCountingIn ? (
        // "Count-in" keeps its width, since it would otherwise break at the hyphen.
        <Text
          variant="caption"
          numberOfLines={2}
          maxFontSizeMultiplier={1}
          className={isLoading ? 'shrink' : 'shrink-0'}
        >
          {isLoading ? 'Loading sounds' : 'Count-in'}
        </Text>
      ) : (
        next &&
        nextWidth > 0 && (
          <View>
            <Text variant="eyebrow" maxFontSizeMultiplier={1} className="text-[10px]">
              Next
            </Text>
            <ChordSymbol
              spelling={nextSpeller.spell(next.chord)}
              size={17}
              maxWidth={nextWidth}
              color="textSecondary"
            />
          </View>
        )
      )}
    </View>
  );
}
