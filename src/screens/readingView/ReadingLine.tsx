import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { BarFace, describeBar, type BarSize } from '../../components/chart/BarFace';
import { BarProgress } from '../../components/chart/BarProgress';
import { BAR_GAP, type BarRow } from '../../components/chart/chartRows';
import { getBarIndex, isWrittenBar } from '../../components/chart/position';
import { RepeatBadge } from '../../components/chart/RepeatBadge';
import { SectionTitle } from '../../components/chart/SectionTitle';
import type { ChordSpeller } from '../../components/chart/useChordSpeller';
import { useAppStore, useOpenSong } from '../../hooks/useStores';
import { getMeter } from '../../music/timeSignature';
import type { SectionSpan } from '../../song/timeline';
import { isBarInRange } from '../../store/editor/writtenRange';
import { HIGHLIGHT_OPACITY } from '../../theme/accents';
import { applyOpacity } from '../../theme/color';
import { useTheme } from '../../theme/ThemeProvider';
import { LABEL_HEIGHT, READING_GUTTER } from './readingLayout';

interface ReadingBarProps {
  span: SectionSpan;
  indexInSection: number;
  size: BarSize;
  speller: ChordSpeller;
}

function ReadingBar({ span, indexInSection, size, speller }: ReadingBarProps): ReactElement {
  const { colors, sectionColors } = useTheme();
  const timeSig = useOpenSong((song) => song.timeSig);
  const chords =
    useOpenSong((song) => song.bars[span.section.barIds[indexInSection] ?? ''])?.chords ?? [];
  const { barTicks } = getMeter(timeSig);
  const isCurrent = useAppStore('transport', ({ positionTick }) =>
    isWrittenBar(span, indexInSection, getBarIndex(positionTick, barTicks)),
  );
  const isLooped = useAppStore('transport', ({ loopRange }) =>
    isBarInRange(span, indexInSection, loopRange),
  );
  const barNumber = span.firstWrittenIndex + indexInSection + 1;
  const sectionColor = sectionColors[span.section.type];
  const idleBorderColor = isLooped ? applyOpacity(sectionColor, 0.45) : colors.outline;
  return (
    <View
      accessible
      role="img"
      aria-label={`${describeBar(barNumber, chords, speller)}${isCurrent ? ', current' : ''}`}
      className="overflow-hidden rounded-chip border"
      style={{
        width: size.width,
        height: size.height,
        borderColor: isCurrent ? colors.primary : idleBorderColor,
        backgroundColor: isCurrent ? applyOpacity(sectionColor, HIGHLIGHT_OPACITY) : colors.surface,
      }}
    >
      <BarFace
        barNumber={barNumber}
        chords={chords}
        timeSig={timeSig}
        speller={speller}
        size={size}
      />
      {isCurrent && <BarProgress barTicks={barTicks} width={size.width} height={5} />}
    </View>
  );
}

interface ReadingLineProps {
  line: BarRow;
  size: BarSize;
  speller: ChordSpeller;
  hasLabel: boolean;
}

export const ReadingLine = memo(function ReadingLine({
  line,
  hasLabel,
  ...bar
}: ReadingLineProps): ReactElement {
  const { span, firstIndex, barIds } = line;
  const barTicks = useOpenSong((song) => getMeter(song.timeSig).barTicks);
  return (
    <View style={{ paddingHorizontal: READING_GUTTER, paddingBottom: BAR_GAP }}>
      {hasLabel && (
        <View className="flex-row px-1" style={{ height: LABEL_HEIGHT }}>
          <SectionTitle
            section={span.section}
            repeatBadge={<RepeatBadge span={span} barTicks={barTicks} />}
          />
        </View>
      )}
      <View className="flex-row" style={{ gap: BAR_GAP }}>
        {barIds.map((_, column) => (
          <ReadingBar key={column} span={span} indexInSection={firstIndex + column} {...bar} />
        ))}
      </View>
    </View>
  );
});
