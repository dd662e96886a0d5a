import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { BAR_GAP } from '../../../components/chart/chartRows';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { usePlayheadTick } from '../../../hooks/usePlayheadTick';
import { useAppStore, useOpenSong } from '../../../hooks/useStores';
import { getSongTicks } from '../../../song/timeline';
import { listAudibleTracks } from '../../../song/tracks';
import { getTrackColor } from '../../../theme/accents';
import { applyOpacity } from '../../../theme/color';
import { useTheme } from '../../../theme/ThemeProvider';
import { useChartContext } from '../chart/ChartContext';
import { LaneGraph } from './LaneGraph';

const LABEL_WIDTH = 88;
const GRAPH_HEIGHT = 36;

function NowLine({ width }: { width: number }): ReactElement {
  const { colors } = useTheme();
  const tick = usePlayheadTick();
  const songTicks = useOpenSong(getSongTicks);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.min(1, Math.max(0, tick.get() / songTicks)) * width }],
  }));
  return (
    <Animated.View
      style={[
        { position: 'absolute', left: LABEL_WIDTH - 1, top: 0, bottom: 0, width: 2 },
        { backgroundColor: colors.recording },
        animatedStyle,
      ]}
    />
  );
}

/** One track under the chart. A style part leads to the Mixer, a recorded track to its Piano Roll. */
export const TrackLane = memo(function TrackLane({
  trackId,
}: {
  trackId: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const theme = useTheme();
  const { grid } = useChartContext();
  const track = useAppStore('band', ({ tracks }) => tracks.find(({ id }) => id === trackId));
  const isAudible = useAppStore('band', ({ tracks }) =>
    listAudibleTracks(tracks).some(({ id }) => id === trackId),
  );
  const isPlaying = useAppStore('transport', ({ status }) => status === 'playing');
  if (!track) return null;

  const color = getTrackColor(theme, track);
  const isRecorded = track.kind === 'recorded';
  const width = grid.columnCount * (grid.barSize.width + BAR_GAP) - BAR_GAP - LABEL_WIDTH;
  return (
    <Touchable
      accessibilityLabel={`${track.part} lane${isAudible ? '' : ', silent'}`}
      accessibilityHint={isRecorded ? 'Opens the piano roll' : 'Opens the mixer'}
      className="mx-4 h-11 flex-row items-center"
      onPress={() =>
        isRecorded ? navigation.navigate('PianoRoll', { trackId }) : navigation.navigate('Mixer')
      }
    >
      <Text
        variant="label"
        color={isAudible ? 'textPrimary' : 'textSecondary'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        className="pr-2 text-[12px]"
        style={{ width: LABEL_WIDTH }}
      >
        {track.part}
      </Text>
      <View
        className="overflow-hidden rounded-md"
        style={{
          width,
          height: GRAPH_HEIGHT,
          backgroundColor: applyOpacity(color, 0.12),
          opacity: isAudible ? 1 : 0.3,
        }}
      >
        <LaneGraph
          trackId={trackId}
          color={applyOpacity(color, 0.8)}
          width={width}
          height={GRAPH_HEIGHT}
        />
      </View>
      {isPlaying && <NowLine width={width} />}
    </Touchable>
  );
});
