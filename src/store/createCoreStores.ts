import type { Services } from '../services/Services';
import { createAccessStore, type AccessStore } from './accessStore';
import { createBandStore, type BandStore } from './bandStore';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createLibraryStore, type LibraryStore } from './libraryStore';
import { createNavigationStore, type NavigationStore } from './navigationStore';
import { createNoticeStore, type NoticeStore } from './noticeStore';
import type { OpenSongStore } from './OpenSongState';
import { createOpenSongStore } from './openSongStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createSongIndexStore, type SongIndexStore } from './songIndexStore';
import { createStyleStore, type StyleStore } from './styleStore';

/** The stores that hold the user's data and rights. Feature stores are built on them. */
export interface CoreStores {
  notices: NoticeStore;
  navigation: NavigationStore;
  settings: SettingsStore;
  entitlement: EntitlementStore;
  songIndex: SongIndexStore;
  access: AccessStore;
  song: OpenSongStore;
  styles: StyleStore;
  band: BandStore;
  library: LibraryStore;
}

export function createCoreStores(services: Services): CoreStores {
  const notices = createNoticeStore();
  const navigation = createNavigationStore();
  const settings = createSettingsStore(services, notices);
  const entitlement = createEntitlementStore(services);
  const songIndex = createSongIndexStore(services);
  const access = createAccessStore({ entitlement, songIndex, navigation, notices });
  const song = createOpenSongStore(services, { notices, songIndex, access });
  const styles = createStyleStore(services, { notices, songIndex, song });
  const band = createBandStore(services, { notices, access, song, styles });
  const library = createLibraryStore(services, {
    notices,
    navigation,
    songIndex,
    access,
    song,
    styles,
  });
  return {
    notices,
    navigation,
    settings,
    entitlement,
    songIndex,
    access,
    song,
    styles,
    band,
    library,
  };
}

/** Resolves to whether the settings and the user styles have been read. */
async function loadSettingsAndStyles({ settings, styles }: CoreStores): Promise<boolean> {
  const reads = [settings.getState().loadSettings(), styles.getState().loadUserStyles()];
  return (await Promise.allSettled(reads)).every(({ status }) => status === 'fulfilled');
}

/** Reads the stored state. Unreadable storage gives a notice and leaves the defaults. */
export async function loadCoreStores(stores: CoreStores): Promise<void> {
  const { entitlement, songIndex, song, notices } = stores;
  const [isLoaded] = await Promise.all([
    loadSettingsAndStyles(stores),
    entitlement.getState().initialize(),
    songIndex.getState().loadSongs(),
  ]);
  if (!isLoaded || songIndex.getState().status === 'error') notices.getState().showReadError();
  if (isLoaded) return;
  // Both events follow a read of the storage, which may have recovered.
  const retryLoading = (): void => void loadSettingsAndStyles(stores);
  songIndex.subscribe(({ status }, previous) => status !== previous.status && retryLoading());
  song.subscribe(({ openCount }, previous) => openCount !== previous.openCount && retryLoading());
}
