import { Fragment, type ReactElement } from 'react';

import { EmptyState } from '../components/EmptyState';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useAppStore, useStores } from '../hooks/useStores';

/** Mounts a song screen once the song is open, and anew for each song. */
export function OpenSongGuard({ children }: { children: ReactElement }): ReactElement {
  const stores = useStores();
  const status = useAppStore('song', (state) => state.status);
  const openCount = useAppStore('song', (state) => state.openCount);
  const songId = useAppStore('song', (state) => state.songId);
  const title = useAppStore(
    'songIndex',
    ({ songs }) => songs.find(({ id }) => id === songId)?.title,
  );
  if (status === 'open') return <Fragment key={openCount}>{children}</Fragment>;

  return (
    <Screen isFullWidth header={<ScreenHeader title={title ?? ''} />}>
      {status === 'loading' && <LoadingState label="Opening the song…" />}
      {status === 'error' && songId && (
        <EmptyState
          className="flex-1"
          icon="file-alert-outline"
          title="This song won’t open"
          message="Nothing has been deleted. Try again, or go back to your other songs."
          action={{ label: 'Try again', onPress: () => stores.song.getState().openSong(songId) }}
        />
      )}
    </Screen>
  );
}
