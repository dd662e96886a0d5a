import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useFocusedTransport } from '../../hooks/useFocusedTransport';
import { ChordSymbol } from '../chart/ChordSymbol';
import { useChordSpeller } from '../chart/useChordSpeller';
import { Text } from '../Text';

const GAP = 10;
const MIN_NEXT_WIDTH = 40;

/** The chord at the position and the next one, in whatever width is left. */
export function ChordReadout(): ReactElement {
  const chord = useFocusedTransport(({ currentChord }) => currentChord);
  const next = useFocusedTransport(useShallow(({ nextChord }) => nextChord));
  const isCountingIn = useFocusedTransport(({ status }) => status === 'countIn');
  const isLoading = useFocusedTransport(({ status }) => status === 'loading');
  const { spell } = useChordSpeller();
  const nextSpeller = useChordSpeller(next?.keyShift);
  const [width, setWidth] = useState(110);
  const nextWidth = Math.max(MIN_NEXT_WIDTH, 0.4 * (width - GAP));

  return (
    <View
      className="h-11 flex-1 flex-row items-center"
      style={{ gap: GAP }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <ChordSymbol
        spelling={spell(chord)}
        size={chord ? 32 : 20}
        maxWidth={width - GAP - nextWidth}
        color={chord ? 'textPrimary' : 'textSecondary'}
      />
      {isLoading || isCountingIn ? (
        <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1} className="shrink">
          {isLoading ? 'Loading sounds' : 'Count-in'}
        </Text>
      ) : (
        next && (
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
