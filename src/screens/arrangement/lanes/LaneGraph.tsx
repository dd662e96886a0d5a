import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useAppStore, useOpenSong } from '../../../hooks/useStores';
import { getMeter } from '../../../music/timeSignature';
import type { Song } from '../../../song/song';
import type { Style } from '../../../song/style';
import { getTimeline } from '../../../song/timeline';
import { useTheme } from '../../../theme/ThemeProvider';
import { getBandSong, getLaneLevel } from './laneLevels';

const MIN_COLUMN_PITCH = 4;
const COLUMN_FILL = 0.62;
const COLUMNS_PER_PATH = 8;
const MIN_SECTION_WIDTH = 12;

interface LaneGraphProps {
  trackId: string;
  color: string;
  width: number;
  height: number;
}

interface LaneContentProps extends LaneGraphProps {
  song: Song;
  style: Style;
}

/** A whole number of columns for each bar where they fit, so that a steady rhythm looks steady. */
function countColumns(song: Song, width: number): number {
  const maxCount = Math.max(1, Math.floor(width / MIN_COLUMN_PITCH));
  const { beatCount, isCompound } = getMeter(song.timeSig);
  const { barCount } = getTimeline(song);
  const columnsPerBar = [beatCount * (isCompound ? 3 : 2), beatCount, 2, 1].find(
    (count) => count * barCount <= maxCount,
  );
  return columnsPerBar ? columnsPerBar * barCount : maxCount;
}

/** A few columns. React can pause a deferred render between these, so arranging blocks nothing. */
function LaneColumns(
  props: LaneContentProps & { firstIndex: number; columnCount: number },
): ReactElement {
  const { song, style, trackId, color, width, height, firstIndex, columnCount } = props;
  const pitch = width / columnCount;
  let path = '';
  for (
    let index = firstIndex;
    index < Math.min(columnCount, firstIndex + COLUMNS_PER_PATH);
    index++
  ) {
    const length = Math.round(getLaneLevel(song, style, trackId, index, columnCount) * height);
    if (length > 0)
      path += `M${((index + 0.5) * pitch).toFixed(1)} ${(height - length) / 2}v${length}`;
  }
  return <Path d={path} stroke={color} strokeWidth={pitch * COLUMN_FILL} />;
}

const LaneContent = memo(function LaneContent(props: LaneContentProps): ReactElement {
  const { colors } = useTheme();
  const { song, width, height } = props;
  const columnCount = countColumns(song, width);
  const { spans, barCount } = getTimeline(song);
  const dividers = spans
    .slice(1, spans.length * MIN_SECTION_WIDTH <= width ? undefined : 1)
    .map(({ startBar }) => `M${((startBar / barCount) * width).toFixed(1)} 0v${height}`);
  return (
    <Svg width={width} height={height}>
      {Array.from({ length: Math.ceil(columnCount / COLUMNS_PER_PATH) }, (_, index) => (
        <LaneColumns
          key={index}
          {...props}
          firstIndex={index * COLUMNS_PER_PATH}
          columnCount={columnCount}
        />
      ))}
      <Path d={dividers.join('')} stroke={colors.background} strokeWidth={2} />
    </Svg>
  );
});

function selectLaneSong(song: Song, trackId: string): Song {
  return song.tracks[trackId] ? song : getBandSong(song);
}

/** What one track plays through the song. It follows edits at low priority, and not while covered. */
export function LaneGraph({ trackId, ...props }: LaneGraphProps): ReactElement | null {
  const isFocused = useIsFocused();
  const visibleSong = useOpenSong((song) => (isFocused ? selectLaneSong(song, trackId) : null));
  const [lastSong, setLastSong] = useState(visibleSong);
  if (visibleSong && visibleSong !== lastSong) setLastSong(visibleSong);
  const song = useDeferredValue(lastSong, null);
  const style = useDeferredValue(useAppStore('band', (band) => band.style));
  const deferredTrackId = useDeferredValue(trackId);
  return (
    song && style && <LaneContent song={song} style={style} trackId={deferredTrackId} {...props} />
  );
}
