import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppStore } from '../../hooks/useStores';
import { listAudibleTracks } from '../../song/tracks';
import { MixerStrip, type MixerStripHandlers } from './MixerStrip';

interface MixerStripListProps extends MixerStripHandlers {
  hasTwoColumns: boolean;
  isExpanded(trackId: string): boolean;
}

/** Subscribes to the tracks, so that a moving fader renders its own strip and not the screen. */
export function MixerStripList({
  hasTwoColumns,
  isExpanded,
  ...handlers
}: MixerStripListProps): ReactElement {
  const tracks = useAppStore('band', (state) => state.tracks);
  const audibleTracks = listAudibleTracks(tracks);
  return (
    <View className="flex-row flex-wrap">
      {tracks.map((track) => (
        <MixerStrip
          key={track.id}
          track={track}
          isAudible={audibleTracks.includes(track)}
          isExpanded={isExpanded(track.id)}
          isHalfWidth={hasTwoColumns}
          {...handlers}
        />
      ))}
    </View>
  );
}
