import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useChordSpeller } from '../../components/chart/useChordSpeller';
import { ChordDiagram } from '../../components/chordDiagram/ChordDiagram';
import { useAppStore, useOpenSong } from '../../hooks/useStores';
import { findChordAtTick } from '../../song/timeline';
import { READING_GUTTER } from './readingLayout';

interface DiagramPanelProps {
  instrument: 'guitar' | 'piano';
  width: number;
  height: number;
}

/** Diagrams of the current and the next chord: side by side, or one above the other in a column. */
export function DiagramPanel({ instrument, width, height }: DiagramPanelProps): ReactElement {
  const song = useOpenSong();
  const chord = useAppStore('transport', ({ positionTick }) => findChordAtTick(song, positionTick));
  const next = useAppStore(
    'transport',
    useShallow(({ nextChord }) => nextChord),
  );
  const speller = useChordSpeller();
  const nextSpeller = useChordSpeller(next?.keyShift);
  const isColumn = height > width;
  const cardWidth = isColumn ? width - READING_GUTTER : (width - 3 * READING_GUTTER) / 2;
  const cardHeight = Math.min(cardWidth * 0.8, height / (isColumn ? 2 : 1) - READING_GUTTER);
  const card = { instrument, width: cardWidth, height: cardHeight };
  return (
    <View
      className={isColumn ? undefined : 'flex-row justify-center'}
      style={{ width, height, gap: READING_GUTTER }}
    >
      <ChordDiagram title="Now" chord={chord} speller={speller} {...card} />
      <ChordDiagram title="Next" chord={next?.chord} speller={nextSpeller} {...card} />
    </View>
  );
}
