import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStores } from '../hooks/useStores';
import type { RequestedScreen } from '../store/navigationStore';
import type { RouteName, RouteParameters } from './routes';

type Navigation = NavigationContainerRef<RouteParameters>;

/** Makes the stack exactly `names`. A screen that is already in it stays mounted. */
function resetStack(navigation: Navigation, names: RouteName[]): void {
  const currentRoutes = navigation.getRootState()?.routes ?? [];
  navigation.reset({
    index: names.length - 1,
    routes: names.map((name) => ({
      name,
      key: currentRoutes.find((route) => route.name === name)?.key,
    })),
  });
}

function showScreen(navigation: Navigation, screen: RequestedScreen): void {
  if (screen === 'Arrangement') resetStack(navigation, ['Library', 'Arrangement']);
  else navigation.navigate(screen, undefined, { pop: true });
}

/** Carries out the stores' navigation requests, and leaves the song screens when the song closes. */
export function useNavigationRequests(navigation: Navigation, isReady: boolean): void {
  const stores = useStores();
  useEffect(() => {
    if (!isReady) return;
    // A file that launched the app requests Import before the navigator is ready.
    const { request: initialRequest } = stores.navigation.getState();
    if (initialRequest) showScreen(navigation, initialRequest.screen);
    return stores.navigation.subscribe(({ request }, previousState) => {
      if (request && request !== previousState.request) showScreen(navigation, request.screen);
    });
  }, [stores, navigation, isReady]);

  useEffect(
    () =>
      stores.song.subscribe(({ status }) => {
        if (status === 'closed' && navigation.isReady()) resetStack(navigation, ['Library']);
      }),
    [stores, navigation],
  );
}
