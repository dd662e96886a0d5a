import { createContext, useContext } from 'react';

import type { ChartGrid } from '../../../components/chart/chartRows';
import type { ChordSpeller } from '../../../components/chart/useChordSpeller';
import type { TimeSignature } from '../../../music/timeSignature';
import type { DragSession } from '../drag/useDragSession';
import type { OpenOverlay } from '../overlays/Overlay';

/** What every row of the chart shares. It changes only when the whole chart must be drawn again. */
export interface ChartContextValue {
  grid: ChartGrid;
  speller: ChordSpeller;
  timeSig: TimeSignature;
  drag: DragSession;
  openOverlay: OpenOverlay;
}

export const ChartContext = createContext<ChartContextValue | null>(null);

export function useChartContext(): ChartContextValue {
  const value = useContext(ChartContext);
  if (!value) throw new Error('useChartContext was called outside ChartContext');
  return value;
}
