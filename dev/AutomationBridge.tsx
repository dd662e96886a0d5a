import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';
import { Dimensions } from 'react-native';

import { useStores } from '../src/hooks/useStores';
import type { RouteParameters } from '../src/navigation/routes';
import type { Stores } from '../src/store/createStores';
import type { DevServices } from './createDevServices';
import { addSampleSongs, listSampleSongs } from './storage/addSampleSongs';

export interface Automation {
  services: DevServices;
  stores: Stores;
  navigation: NavigationProp<RouteParameters>;
  addSampleSongs(songCount: number): Promise<void>;
  listSampleSongs(songCount: number): void;
  /** Sets the `fontScale` that `useWindowDimensions` returns from the next render. It is 1 in a browser. */
  setFontScale(fontScale: number): void;
}

declare global {
  /** Defined by the dev entry once the first screen is shown. */
  var barline: Automation;
}

function setFontScale(fontScale: number): void {
  // `Dimensions.set` throws in a browser, and a resize replaces the window's object.
  const applyFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}

/** Exposes the running app as the global `barline`, for Playwright and the browser's console. */
export function AutomationBridge({ services }: { services: DevServices }): null {
  const stores = useStores();
  const navigation = useNavigation<NavigationProp<RouteParameters>>();
  useEffect(() => {
    globalThis.barline = {
      services,
      stores,
      navigation,
      addSampleSongs: (songCount) => addSampleSongs(services, stores, songCount),
      listSampleSongs: (songCount) => listSampleSongs(services, stores, songCount),
      setFontScale,
    };
  }, [services, stores, navigation]);
  return null;
}
