import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { BAR_GAP, type BarRow } from '../../../components/chart/chartRows';
import { getBarIndex, isWrittenBar } from '../../../components/chart/position';
import { useFocusedTransport } from '../../../hooks/useFocusedTransport';
import { useRecycledKeys } from '../../../hooks/useRecycledKeys';
import { useAppStore } from '../../../hooks/useStores';
import { getMeter } from '../../../music/timeSignature';
import type { Bar, ChordSlot } from '../../../song/song';
import { isBarInRange } from '../../../store/editor/writtenRange';
import { BarCell } from './BarCell';
import { useChartContext } from './ChartContext';
import { GUTTER } from './chartItems';

const NO_CHORDS: ChordSlot[] = [];

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: BAR_GAP, paddingHorizontal: GUTTER, paddingBottom: BAR_GAP },
});

/** Follows an edit in a render of its own, unless it also changed the key or the time signature. */
function useDeferredBars(barIds: readonly string[]): (Bar | undefined)[] {
  const context = useChartContext();
  const bars = useAppStore(
    'song',
    useShallow(({ song }) => barIds.map((barId) => song?.bars[barId])),
  );
  const deferredBars = useDeferredValue(bars);
  return useDeferredValue(context) === context ? deferredBars : bars;
}

/** One line of bars. It subscribes to its own state, so a beat or an edit redraws no other line. */
export function BarLine({ row }: { row: BarRow }): ReactElement {
  const { barIds, span, firstIndex } = row;
  const { timeSig, drag } = useChartContext();
  const cellKeys = useRecycledKeys(barIds);
  const bars = useDeferredBars(barIds);
  const editedId = useAppStore('editor', ({ entry }) => barIds.find((id) => id === entry?.barId));
  const draggedId = useStore(drag.store, ({ item }) =>
    [span.section.id, ...barIds].find((id) => id === item?.id),
  );
  const { markerColumn, isPlaying, loopRange, selection } = useFocusedTransport(
    useShallow((transport) => {
      const barIndex = getBarIndex(transport.positionTick, getMeter(timeSig).barTicks);
      const column = barIds.findIndex((_, index) =>
        isWrittenBar(span, firstIndex + index, barIndex),
      );
      return {
        markerColumn: column,
        isPlaying: column >= 0 && transport.status === 'playing',
        loopRange: transport.loopRange,
        selection: transport.selection,
      };
    }),
  );
  const marker = isPlaying ? 'playhead' : 'cursor';

  return (
    <View cssInterop={false} style={styles.line}>
      {barIds.map((barId, column) => (
        <BarCell
          key={cellKeys.get(barId)}
          barId={barId}
          barNumber={span.firstWrittenIndex + firstIndex + column + 1}
          chords={bars.find((bar) => bar?.id === barId)?.chords ?? NO_CHORDS}
          sectionType={span.section.type}
          marker={column === markerColumn ? marker : null}
          isEdited={barId === editedId}
          isDragged={barId === draggedId || span.section.id === draggedId}
          isLooped={isBarInRange(span, firstIndex + column, loopRange)}
          isSelected={isBarInRange(span, firstIndex + column, selection)}
        />
      ))}
    </View>
  );
}
