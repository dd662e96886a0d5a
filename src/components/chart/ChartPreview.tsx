import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CONCERT_DISPLAY } from '../../music/chordDisplay';
import { getRecord, getSongKey, type Song } from '../../song/song';
import { getTimeline } from '../../song/timeline';
import { Text } from '../Text';
import { BarFace, describeBar } from './BarFace';
import { BAR_GAP, formatBarCount, getChartGrid, listBarRows } from './chartRows';
import { SectionTitle } from './SectionTitle';
import { createChordSpeller } from './useChordSpeller';

const MAX_ROW_COUNT = 16;
const INITIAL_WIDTH = 320;

/** A read-only chart of the first lines of any song, at concert pitch. It does not scroll. */
export function ChartPreview({ song }: { song: Song }): ReactElement {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const { columnCount, barSize } = getChartGrid(width, useWindowDimensions().fontScale);
  const speller = createChordSpeller(getSongKey(song), CONCERT_DISPLAY);
  const rows = listBarRows(getTimeline(song), columnCount);
  const hiddenBarCount = rows.slice(MAX_ROW_COUNT).flatMap((row) => row.barIds).length;

  return (
    <View style={{ gap: BAR_GAP }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {rows.slice(0, MAX_ROW_COUNT).map(({ key, span, firstIndex, barIds }) => (
        <View key={key}>
          {firstIndex === 0 && (
            <View className="min-h-9 flex-row">
              <SectionTitle section={span.section} />
            </View>
          )}
          <View className="flex-row" style={{ gap: BAR_GAP }}>
            {barIds.map((barId, columnIndex) => {
              const barNumber = span.firstWrittenIndex + firstIndex + columnIndex + 1;
              const { chords } = getRecord(song.bars, barId);
              return (
                <View
                  key={barId}
                  accessible
                  role="img"
                  aria-label={describeBar(barNumber, chords, speller)}
                  className="rounded-chip border border-outline bg-surfaceRaised"
                  style={{ width: barSize.width, height: barSize.height }}
                >
                  <BarFace
                    barNumber={barNumber}
                    chords={chords}
                    timeSig={song.timeSig}
                    speller={speller}
                    size={barSize}
                  />
                </View>
              );
            })}
          </View>
        </View>
      ))}
      {hiddenBarCount > 0 && (
        <Text variant="meta" className="pt-2 text-center">
          {`and ${formatBarCount(hiddenBarCount)} more`}
        </Text>
      )}
    </View>
  );
}
