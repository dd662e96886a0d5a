import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Dimensions } from 'react-native';

import { App } from '../App';
import { useStores } from '../src/hooks/useStores';
import type { RouteName, RouteParameters } from '../src/navigation/routes';
import type { Song } from '../src/song/song';
import { createDocument } from '../src/song/undoRing';
import type { Stores } from '../src/store/createStores';
import { createTestServices, type TestServices } from './createTestServices';
import { flushPromises } from './createTestStores';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };

/** Long enough for the frame callbacks and zero-delay timers that follow an interaction. */
const SETTLE_MS = 40;

interface AppHandles {
  stores: Stores;
  navigation: NavigationProp<RouteParameters>;
}

interface RenderAppOptions {
  isPro?: boolean;
  /** Stored before launch, without being opened. */
  songs?: Song[];
  /** Stored before launch, then shown in the Arrangement. */
  openSong?: Song;
  /** The services of an earlier launch, to test a restart. */
  services?: TestServices;
  window?: typeof PHONE_WINDOW;
}

function HandleProbe({ onReady }: { onReady: (handles: AppHandles) => void }) {
  const stores = useStores();
  const navigation = useNavigation<AppHandles['navigation']>();
  useEffect(() => onReady({ stores, navigation }), [onReady, stores, navigation]);
  return null;
}

/** Runs `action`, then the promises, renders and timers that are due within `durationMs`. */
export async function runAndSettle(action?: () => unknown, durationMs = SETTLE_MS): Promise<void> {
  await act(async () => {
    await action?.();
    await flushPromises();
  });
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the topmost control with this accessibility label. */
export async function press(label: string | RegExp): Promise<void> {
  const control = screen.getAllByLabelText(label).at(-1)!;
  await runAndSettle(() => fireEvent.press(control));
}

/** Focuses the text field with this label, and replaces its text. */
export async function enterText(label: string | RegExp, text: string): Promise<void> {
  const field = screen.getByLabelText(label);
  await runAndSettle(() => {
    fireEvent(field, 'focus', { nativeEvent: { target: 1 } });
    fireEvent.changeText(field, text);
  });
}

export function resizeWindow(size: typeof PHONE_WINDOW): Promise<void> {
  const dimensions = { ...size, scale: 2, fontScale: 1 };
  return runAndSettle(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

/** Launches the whole app on fake services and fake timers. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { isPro, songs = [], openSong, services = createTestServices({ isPro }) } = options;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  for (const song of openSong ? [...songs, openSong] : songs) {
    await services.songStore.saveSong(createDocument(song), null);
  }
  await resizeWindow(options.window ?? PHONE_WINDOW);

  let handles: AppHandles | undefined;
  // `App` keeps one set of stores for each services object, and a launch needs a new set.
  const launchServices = { ...services };
  const element = (
    <App services={launchServices}>
      <HandleProbe onReady={(readyHandles) => void (handles = readyHandles)} />
    </App>
  );
  const { unmount } = render(element);
  await runAndSettle();
  if (!handles) throw new Error('the app did not reach its first screen');
  const { stores, navigation } = handles;
  if (openSong) await runAndSettle(() => stores.library.getState().showSong(openSong.id));

  return {
    services,
    stores,
    unmount,
    /** Mounts the app again in the same runtime, as Android does for a new activity. */
    async remount() {
      screen.unmount();
      render(element);
      await runAndSettle();
      return handles!.stores;
    },
    getRouteName: () => navigation.getState().routes.at(-1)!.name,
    navigate: <Name extends RouteName>(name: Name, params?: RouteParameters[Name]) =>
      runAndSettle(() => navigation.dispatch({ type: 'NAVIGATE', payload: { name, params } })),
  };
}
