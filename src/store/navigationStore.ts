import { createStore, type StoreApi } from 'zustand/vanilla';

/** The screens that a store action can lead to. */
export type RequestedScreen = 'Arrangement' | 'Import' | 'MidiDevices' | 'Paywall';

/** What a screen with a transport shows, and so what shortcuts and MIDI bindings may edit. */
export type VisibleDocument = 'song' | 'style';

export interface NavigationState {
  /** The latest request, which the navigator carries out. Each call sets a new object. */
  request: { screen: RequestedScreen } | null;
  /** `null` on every screen without a transport. */
  visibleDocument: VisibleDocument | null;
  requestScreen(screen: RequestedScreen): void;
  setVisibleDocument(visibleDocument: VisibleDocument | null): void;
}

export type NavigationStore = StoreApi<NavigationState>;

export function createNavigationStore(): NavigationStore {
  return createStore<NavigationState>((set) => ({
    request: null,
    visibleDocument: null,
    requestScreen: (screen) => set({ request: { screen } }),
    setVisibleDocument: (visibleDocument) => set({ visibleDocument }),
  }));
}
