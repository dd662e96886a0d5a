import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaneContext, usePane } from '../hooks/usePane';

const NARROW_SIDEBAR_WIDTH = 300;
const SIDEBAR_WIDTH = 340;
const SIDEBAR_MIN_WINDOW_WIDTH = 1000;
/** Above this scale, the Library's two buttons are wider than the narrow sidebar. */
const NARROW_SIDEBAR_MAX_FONT_SCALE = 1.1;

interface PaneProps {
  left: number;
  width: number;
  /** The edge that meets the other pane, and so has no safe-area inset. */
  innerEdge: 'left' | 'right' | null;
  children: ReactNode;
}

function Pane({ left, width, innerEdge, children }: PaneProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bounds = useMemo(() => ({ left, width }), [left, width]);
  const paneInsets = useMemo(
    () => (innerEdge ? { ...insets, [innerEdge]: 0 } : insets),
    [insets, innerEdge],
  );
  return (
    <PaneContext value={bounds}>
      <SafeAreaInsetsContext value={paneInsets}>{children}</SafeAreaInsetsContext>
    </PaneContext>
  );
}

interface SplitViewProps {
  sidebar: ReactNode;
  isSidebarHidden: boolean;
  children: ReactNode;
}

/** Puts `sidebar` beside `children` in a wide window. `children` stay mounted at every width. */
export function SplitView({ sidebar, isSidebarHidden, children }: SplitViewProps): ReactElement {
  const { width, hasLibraryPane } = usePane();
  const insets = useSafeAreaInsets();
  const hasSidebar = hasLibraryPane && !isSidebarHidden;
  const { fontScale } = useWindowDimensions();
  const isNarrow = width < SIDEBAR_MIN_WINDOW_WIDTH && fontScale <= NARROW_SIDEBAR_MAX_FONT_SCALE;
  const contentWidth = isNarrow ? NARROW_SIDEBAR_WIDTH : SIDEBAR_WIDTH;
  const sidebarWidth = hasSidebar ? contentWidth + insets.left : 0;
  return (
    <View className="flex-1 flex-row bg-background">
      {hasSidebar && (
        <View className="border-r border-outline" style={{ width: sidebarWidth }}>
          <Pane left={0} width={sidebarWidth} innerEdge="right">
            {sidebar}
          </Pane>
        </View>
      )}
      <View className="flex-1">
        <Pane
          left={sidebarWidth}
          width={width - sidebarWidth}
          innerEdge={hasSidebar ? 'left' : null}
        >
          {children}
        </Pane>
      </View>
    </View>
  );
}
