import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StyleSummary } from '../song/style';
import type { EntitlementStore } from './entitlementStore';
import type { NavigationStore } from './navigationStore';
import type { NoticeStore } from './noticeStore';
import type { SongIndexStore } from './songIndexStore';

export const FREE_SONG_LIMIT = 3;

/** `newSong` covers New, Import, Duplicate and the copy of a demo. */
export type Feature = 'newSong' | 'proStyle' | 'midiExport' | 'mixerBindings' | 'myStyles';

/** The only module that decides what Free and Pro allow. */
export interface AccessState {
  isPro: boolean;
  allowed: Record<Feature, boolean>;
  /** The feature that led to the Paywall; `null` when the user opened it directly. */
  paywallReason: Feature | null;
  /**
   * Runs `action` now if `feature` is allowed. Otherwise opens the Paywall, and runs `action` if
   * the user gets Pro before leaving it. Returns whether `action` ran now.
   */
  requireFeature(feature: Feature, action: () => void): boolean;
  openPaywall(): void;
  /** Call when the Paywall is left, by any route. It runs or discards the pending action. */
  closePaywall(): void;
}

export type AccessStore = StoreApi<AccessState>;

export function isStyleLocked(
  style: StyleSummary,
  { allowed }: Pick<AccessState, 'allowed'>,
): boolean {
  return style.isUser ? !allowed.myStyles : style.isPro && !allowed.proStyle;
}

interface Dependencies {
  entitlement: EntitlementStore;
  songIndex: SongIndexStore;
  navigation: NavigationStore;
  notices: NoticeStore;
}

export function createAccessStore({
  entitlement,
  songIndex,
  navigation,
  notices,
}: Dependencies): AccessStore {
  let pendingAction: (() => void) | null = null;

  function decideAccess(): Pick<AccessState, 'isPro' | 'allowed'> {
    const { isPro } = entitlement.getState();
    const newSong = isPro || songIndex.getState().songs.length < FREE_SONG_LIMIT;
    return {
      isPro,
      allowed: {
        newSong,
        proStyle: isPro,
        midiExport: isPro,
        mixerBindings: isPro,
        myStyles: isPro,
      },
    };
  }

  function showPaywall(paywallReason: Feature | null, action: (() => void) | null): void {
    pendingAction = action;
    store.setState({ paywallReason });
    navigation.getState().requestScreen('Paywall');
  }

  /** The free limit cannot be checked against a list of songs that has not been read. */
  async function retryAfterCounting(action: () => void): Promise<void> {
    await songIndex.getState().loadSongs();
    if (songIndex.getState().status === 'ready') store.getState().requireFeature('newSong', action);
    else notices.getState().showReadError();
  }

  const store = createStore<AccessState>((_, get) => ({
    ...decideAccess(),
    paywallReason: null,

    requireFeature(feature, action) {
      if (feature === 'newSong' && !get().isPro && songIndex.getState().status !== 'ready') {
        void retryAfterCounting(action);
        return false;
      }
      const isAllowed = get().allowed[feature];
      if (isAllowed) action();
      else showPaywall(feature, action);
      return isAllowed;
    },

    openPaywall: () => showPaywall(null, null),

    closePaywall() {
      const action = pendingAction;
      pendingAction = null;
      if (get().isPro) action?.();
    },
  }));

  function updateAccess(): void {
    const access = decideAccess();
    const { isPro, allowed } = store.getState();
    if (access.isPro !== isPro || access.allowed.newSong !== allowed.newSong)
      store.setState(access);
  }

  entitlement.subscribe(updateAccess);
  songIndex.subscribe(updateAccess);
  return store;
}
