import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { LibraryPane } from '../screens/library/LibraryPane';
import { useTheme } from '../theme/ThemeProvider';
import { RootStack } from './RootStack';
import type { RouteParameters } from './routes';
import { SplitView } from './SplitView';
import { useNavigationRequests } from './useNavigationRequests';

/** The screens, with the Library pane and the host of all sheets. `children` are drawn over them. */
export function AppNavigator({ children }: { children?: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();
  const navigation = useNavigationContainerRef<RouteParameters>();
  const [isReady, setIsReady] = useState(false);
  const [isReading, setIsReading] = useState(false);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  useNavigationRequests(navigation, isReady);

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
      onStateChange={() => setIsReading(navigation.getCurrentRoute()?.name === 'ReadingView')}
    >
      <BottomSheetModalProvider>
        <SplitView sidebar={<LibraryPane />} isSidebarHidden={isReading}>
          <RootStack />
        </SplitView>
        {isReady && children}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
