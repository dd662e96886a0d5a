import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SongScreen } from '../../components/SongScreen';
import { usePane } from '../../hooks/usePane';
import { useOpenSong, useStores } from '../../hooks/useStores';
import { getInstrumentName } from '../../music/instruments';
import type { ScreenProps } from '../../navigation/routes';
import { HeaderActions } from './HeaderActions';
import { TrackRoll } from './TrackRoll';

/** Opening a track's piano roll arms the track, and arming another track shows that one. */
export function PianoRollScreen({ route, navigation }: ScreenProps<'PianoRoll'>): ReactElement {
  const { trackId } = route.params;
  const { performance } = useStores();
  const { isShort } = usePane();
  const track = useOpenSong(({ tracks }) => tracks[trackId]);
  const hasTrack = track !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (hasTrack) performance.getState().armTrack(trackId);
      return performance.subscribe(({ armedTrackId }, previous) => {
        if (armedTrackId === null || armedTrackId === previous.armedTrackId) return;
        navigation.setParams({ trackId: armedTrackId });
      });
    }, [performance, navigation, trackId, hasTrack]),
  );

  if (!track) {
    return (
      <SongScreen header={<ScreenHeader title="Piano roll" />}>
        <EmptyState
          className="flex-1"
          icon="music-note-off-outline"
          title="This track is no longer in the song"
          message="Undo or Redo can bring it back."
          action={{ label: 'Back to the song', onPress: navigation.goBack }}
        />
      </SongScreen>
    );
  }
  const header = (
    <ScreenHeader
      title={track.part}
      eyebrow={getInstrumentName({ program: track.instrument, isDrumKit: track.isDrumKit })}
      actions={<HeaderActions />}
    />
  );
  return (
    <SongScreen isCompact isFullWidth header={!isShort && header}>
      <TrackRoll track={track} />
    </SongScreen>
  );
}
