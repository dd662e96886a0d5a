import { createStore, type StoreApi } from 'zustand/vanilla';

/** The screens that a store action can lead to. */
export type RequestedScreen = 'Arrangement' | 'Import' | 'MidiDevices' | 'Paywall';

export interface NavigationState {
  /** The latest request, which the navigator carries out. Each call sets a new object. */
  request: { screen: RequestedScreen } | null;
  requestScreen(screen: RequestedScreen): void;
}

export type NavigationStore = StoreApi<NavigationState>;

export function createNavigationStore(): NavigationStore {
  return createStore<NavigationState>((set) => ({
    request: null,
    requestScreen: (screen) => set({ request: { screen } }),
  }));
}
