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
  const access = createAccessStore({ entitlement, songIndex, navigation });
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

/** Reads the stored state. Unreadable storage gives a notice and leaves the defaults. */
export async function loadCoreStores(stores: CoreStores): Promise<void> {
  const results = await Promise.allSettled([
    stores.entitlement.getState().initialize(),
    stores.settings.getState().loadSettings(),
    stores.styles.getState().loadUserStyles(),
    stores.songIndex.getState().loadSongs(),
  ]);
  const hasFailed = results.some(({ status }) => status === 'rejected');
  if (hasFailed || stores.songIndex.getState().status === 'error') {
    stores.notices.getState().showNotice({
      kind: 'error',
      title: 'Your songs could not be read',
      message: 'Nothing has been changed. Free up some storage and try again.',
    });
  }
}
