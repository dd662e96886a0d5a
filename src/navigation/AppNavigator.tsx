import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { usePane } from '../hooks/usePane';
import { useStores } from '../hooks/useStores';
import { LibraryPane } from '../screens/library/LibraryPane';
import { LibraryProvider } from '../screens/library/LibraryProvider';
import type { VisibleDocument } from '../store/navigationStore';
import { useTheme } from '../theme/ThemeProvider';
import { KeyboardShortcuts } from './KeyboardShortcuts';
import { RootStack } from './RootStack';
import type { RouteName, RouteParameters } from './routes';
import { ScreenLayer } from './ScreenLayer';
import { SplitView } from './SplitView';
import { useNavigationRequests } from './useNavigationRequests';

/** The screens that show a transport, and so the effect of a shortcut or a MIDI binding. */
const DOCUMENT_BY_ROUTE: Partial<Record<RouteName, VisibleDocument>> = {
  Arrangement: 'song',
  StylePicker: 'song',
  Mixer: 'song',
  PianoRoll: 'song',
  ReadingView: 'song',
  StyleEditor: 'style',
};

const NOTE_GRID_PANE_MIN_WINDOW_WIDTH = 1000;

function needsWholeWindow(routeName: RouteName, windowWidth: number): boolean {
  const hasNoteGrid = routeName === 'PianoRoll' || routeName === 'StyleEditor';
  return (
    routeName === 'ReadingView' || (hasNoteGrid && windowWidth < NOTE_GRID_PANE_MIN_WINDOW_WIDTH)
  );
}

/** The screens, with the Library pane and the host of all sheets. `children` are drawn over them. */
export function AppNavigator({ children }: { children?: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();
  const { width } = usePane();
  const navigation = useNavigationContainerRef<RouteParameters>();
  const [isReady, setIsReady] = useState(false);
  const [routeName, setRouteName] = useState<RouteName>('Library');
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  useNavigationRequests(navigation, isReady);

  const { setVisibleDocument } = useStores().navigation.getState();
  const visibleDocument = DOCUMENT_BY_ROUTE[routeName] ?? null;
  useEffect(() => {
    setVisibleDocument(visibleDocument);
    return () => setVisibleDocument(null);
  }, [setVisibleDocument, visibleDocument]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
      onStateChange={() => setRouteName(navigation.getCurrentRoute()?.name ?? 'Library')}
    >
      <BottomSheetModalProvider>
        <LibraryProvider>
          <ScreenLayer>
            <SplitView
              sidebar={<LibraryPane />}
              isSidebarHidden={needsWholeWindow(routeName, width)}
            >
              <RootStack />
            </SplitView>
          </ScreenLayer>
        </LibraryProvider>
        {visibleDocument && <KeyboardShortcuts key={routeName} />}
        {isReady && children}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
