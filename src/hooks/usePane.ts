import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

const LIBRARY_PANE_MIN_WINDOW_WIDTH = 768;
const WIDE_PANE_MIN_WIDTH = 600;
const SHORT_WINDOW_MAX_HEIGHT = 500;

export interface PaneBounds {
  /** Distance from the window's left edge, in points. */
  left: number;
  width: number;
}

export interface Pane extends PaneBounds {
  height: number;
  /** The pane is at least 600 pt wide. */
  isWide: boolean;
  /** The window is a phone in landscape. */
  isShort: boolean;
  /** The window is wide and tall enough for the Library to stay beside the song screens. */
  hasLibraryPane: boolean;
}

/** The horizontal bounds of the enclosing pane or sheet; `null` means the whole window. */
export const PaneContext = createContext<PaneBounds | null>(null);

/** Returns the size and breakpoints of the pane that the component is drawn in. */
export function usePane(): Pane {
  const { width: windowWidth, height } = useWindowDimensions();
  const { left, width } = useContext(PaneContext) ?? { left: 0, width: windowWidth };
  const isShort = height < SHORT_WINDOW_MAX_HEIGHT;
  return {
    left,
    width,
    height,
    isWide: width >= WIDE_PANE_MIN_WIDTH,
    isShort,
    hasLibraryPane: windowWidth >= LIBRARY_PANE_MIN_WINDOW_WIDTH && !isShort,
  };
}
